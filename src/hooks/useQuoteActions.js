// What can be done with a job's quotes, from any screen.
import {useConfirm} from '~context/ConfirmContext';
import {
  answerInWords,
  decisionEdit,
  decisionOn,
  draftQuoteOf,
  draftRevisionOf,
  jobFileIn,
  newQuoteFields,
  quoteCopyEdit,
  reopeningEdits,
  revisionEdit,
  undoEdit,
  versionToReviseOf,
} from '~core';
import {newId} from '~utils/newId';
import {notify} from '~utils/notify';
import {useLatestBooks} from './useBooks';
import {useDraftEditor} from './useDraftEditor';
import {useEdits} from './useEdits';
import {usePreferences} from './usePreferences';

export const useQuoteActions = () => {
  const books = useLatestBooks();
  const confirm = useConfirm();
  const {commit} = useEdits();
  const {open, openDraft, deleteDraft} = useDraftEditor('quote');
  const {lengthUnit} = usePreferences();

  const decisionNowOn = quote =>
    decisionOn(jobFileIn(books(), quote.jobId), quote);

  /**
   * `seen` is the decision that the tiler had on show. Overruling one that has come since asks
   * first. Gives false if the answer could not be saved.
   */
  const decide = async (quote, answer, seen = null) => {
    const id = newId();
    const latest = decisionNowOn(quote);
    const corrects = latest?.id;
    const isMeant =
      !latest ||
      latest.id === seen?.id ||
      (await confirm({
        title: `${quote.number} has just been ${latest.outcome}`,
        message: `${answerInWords(jobFileIn(books(), quote.jobId), quote)} Your answer would take its place.`,
        confirmLabel: `Mark ${answer.outcome}`,
        cancelLabel: 'Keep theirs',
        danger: true,
      }));
    if (!isMeant) {
      return true;
    }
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
    openQuote: open,
    deleteDraft,
    decide,

    /** Opens the job's draft, or starts one. */
    startQuote: jobId =>
      openDraft(
        newQuoteFields(books(), jobId, lengthUnit),
        draftQuoteOf(jobFileIn(books(), jobId)),
      ),

    /** Opens the draft revision, or starts one. */
    reviseQuote: quote => {
      const file = jobFileIn(books(), quote.jobId);
      return openDraft(
        revisionEdit('quote', versionToReviseOf(file, quote)).fields,
        draftRevisionOf(file.quotes, quote),
      );
    },

    copyQuote: async (quote, job) => {
      if (
        await openDraft(quoteCopyEdit(books(), quote, job.id, newId).fields)
      ) {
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
  };
};
