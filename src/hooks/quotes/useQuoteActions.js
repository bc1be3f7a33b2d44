// What can be done with a job's quotes, from any screen.
import {useConfirm} from '~context/ConfirmContext';
import {
  decisionEdit,
  decisionOn,
  draftQuoteOf,
  draftRevisionOf,
  newQuoteFields,
  quoteCopyEdit,
  reopeningEdits,
  revisionEdit,
  versionToReviseOf,
} from '~core/quotes';
import {jobRecordsIn, undoEdit} from '~core/records';
import {answerInWords} from '~core/sending';
import {usePreferences} from '~hooks/device/usePreferences';
import {useDraftEditor} from '~hooks/documents/useDraftEditor';
import {useEdits} from '~hooks/records/useEdits';
import {useLatestIndex} from '~hooks/records/useRecordIndex';
import {newId} from '~utils/newId';
import {notify} from '~utils/notify';

export const useQuoteActions = () => {
  const recordIndex = useLatestIndex();
  const confirm = useConfirm();
  const {commit} = useEdits();
  const {open, openDraft, deleteDraft} = useDraftEditor('quote');
  const {lengthUnit} = usePreferences();

  const decisionNowOn = quote =>
    decisionOn(jobRecordsIn(recordIndex(), quote.jobId), quote);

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
        message: `${answerInWords(jobRecordsIn(recordIndex(), quote.jobId), quote)} Your answer would take its place.`,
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
        newQuoteFields(recordIndex(), jobId, lengthUnit),
        draftQuoteOf(jobRecordsIn(recordIndex(), jobId)),
      ),

    /** Opens the draft revision, or starts one. */
    reviseQuote: quote => {
      const jobRecords = jobRecordsIn(recordIndex(), quote.jobId);
      return openDraft(
        revisionEdit('quote', versionToReviseOf(jobRecords, quote)).fields,
        draftRevisionOf(jobRecords.quotes, quote),
      );
    },

    copyQuote: async (quote, job) => {
      if (
        await openDraft(
          quoteCopyEdit(recordIndex(), quote, job.id, newId).fields,
        )
      ) {
        notify(`Copied to ${job.title}. Check its quantities.`, {
          tone: 'success',
        });
      }
    },

    reopen: quote =>
      commit(now => reopeningEdits(jobRecordsIn(now, quote.jobId), quote)),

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
