// What can be done with a job's quotes, from any screen.
import {StackActions, useNavigation} from '@react-navigation/native';
import {useConfirm} from '~context/ConfirmContext';
import {
  decisionEdit,
  decisionOn,
  draftQuoteOf,
  draftRevisionOf,
  jobFileIn,
  newQuoteFields,
  quoteCopyEdit,
  reopeningEdits,
  revisionEdit,
  sentFamilyOf,
  undoEdit,
} from '~core';
import {newId} from '~utils/newId';
import {notify} from '~utils/notify';
import {useLatestBooks} from './useBooks';
import {useEdits} from './useEdits';
import {usePreferences} from './usePreferences';

export const useQuoteActions = () => {
  const books = useLatestBooks();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const {add, commit, remove} = useEdits();
  const {lengthUnit} = usePreferences();

  // From one quote to another is a step sideways, so Back still leads to the job.
  const openQuote = quoteId => {
    const {routes, index} = navigation.getState();
    if (routes[index].name === 'QuoteEditor') {
      navigation.dispatch(StackActions.replace('QuoteEditor', {quoteId}));
    } else {
      navigation.navigate('QuoteEditor', {quoteId});
    }
  };

  const openNew = async edit => {
    const isSaved = await commit([edit]);
    if (isSaved) {
      openQuote(edit.recordId);
    }
    return isSaved;
  };

  const decide = async (quote, answer) => {
    const id = newId();
    const corrects = decisionOn(jobFileIn(books(), quote.jobId), quote)?.id;
    const isSaved = await commit([
      decisionEdit(quote, {...answer, corrects: corrects ?? null}, id),
    ]);
    if (isSaved) {
      const undo = () => commit([undoEdit({id, jobId: quote.jobId})]);
      notify(`${quote.number} ${answer.outcome}.`, {
        tone: answer.outcome === 'accepted' ? 'success' : 'info',
        action: {label: 'Undo', onPress: undo},
      });
    }
    return isSaved;
  };

  return {
    openQuote,
    decide,

    /** Opens the job's draft, or starts one. */
    startQuote: async jobId => {
      const id =
        draftQuoteOf(jobFileIn(books(), jobId))?.id ??
        (await add('quote', newQuoteFields(books(), jobId, lengthUnit)));
      if (id) {
        openQuote(id);
      }
    },

    /** Opens the draft revision, or starts one from the version sent last. */
    reviseQuote: async quote => {
      const {quotes} = jobFileIn(books(), quote.jobId);
      const draft = draftRevisionOf(quotes, quote);
      const last = sentFamilyOf(quotes, quote).at(-1);
      return draft
        ? openQuote(draft.id)
        : openNew(revisionEdit('quote', last, newId()));
    },

    copyQuote: async (quote, job) => {
      if (await openNew(quoteCopyEdit(books(), quote, job.id, newId))) {
        notify(`Copied to ${job.title}. Check its quantities.`, {
          tone: 'success',
        });
      }
    },

    reopen: quote =>
      commit(now => reopeningEdits(jobFileIn(now, quote.jobId), quote)),

    withdraw: async quote =>
      (await confirm({
        title: `Withdraw ${quote.number}?`,
        message:
          'The customer’s page will say so, and it can no longer be accepted there.',
        confirmLabel: 'Withdraw',
        danger: true,
      })) && decide(quote, {outcome: 'withdrawn'}),

    deleteDraft: async quote => {
      const isSure = await confirm({
        title: 'Delete this draft?',
        message: 'Its lines go with it. The job’s areas are kept.',
        confirmLabel: 'Delete',
        danger: true,
      });
      if (isSure && (await remove('quote', quote.id))) {
        navigation.goBack();
      }
    },
  };
};
