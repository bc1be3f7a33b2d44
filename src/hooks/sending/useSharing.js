// Handing a sent quote or invoice to the share sheet, and noting that it went.
import {useState} from 'react';
import {activityEdit, sharingOf} from '~core/quotes';
import {jobRecordsIn, recordIn} from '~core/records';
import {
  correctionInWords,
  finishedMessage,
  linkInWords,
  messageFor,
  withFiguresOf,
} from '~core/sending';
import {useDeviceState} from '~hooks/device/useDeviceState';
import {useDocumentFile} from '~hooks/documents/useDocumentFile';
import {useEdits} from '~hooks/records/useEdits';
import {useLatestIndex} from '~hooks/records/useRecordIndex';
import {todayIn} from '~hooks/records/useToday';
import {copyText} from '~native/clipboard';
import {share} from '~native/share';
import {newId} from '~utils/newId';
import {notify} from '~utils/notify';
import {useWasSent} from './useWasSent';

// A browser with no share sheet leaves the rest to the tiler.
export const manualShareText = ({file, message}) => {
  if (!file) {
    return 'Message copied. Paste it into a text or an email.';
  }
  return message
    ? 'PDF downloaded and message copied, ready for an email.'
    : 'PDF downloaded.';
};

export const useSharing = (type, id) => {
  const latestIndex = useLatestIndex();
  const {commit} = useEdits();
  const makeFile = useDocumentFile();
  const wasSent = useWasSent();
  // The tiler's own wording waits here until a share sheet has taken it.
  const [unshared, keepUnshared] = useDeviceState(`message:${id}`, null);
  const [pdfFault, setPdfFault] = useState(null);

  // A send changes the number and link under a running action, so read them afresh.
  const latest = (recordId = id) => {
    const recordIndex = latestIndex();
    const record = recordIn(recordIndex, type, recordId);
    const today = todayIn(recordIndex);
    const usual = messageFor(recordIndex, type, recordId, today);
    return {
      record,
      usual,
      today,
      jobRecords: jobRecordsIn(recordIndex, record.jobId),
    };
  };

  const note = (record, kind, message = '') =>
    commit([
      activityEdit(
        record,
        kind,
        newId(),
        Boolean(record.link) && message.includes(record.link),
      ),
    ]);

  const handOver = async (record, kind, content) => {
    const {byHand, ...outcome} = await share(content).catch(() => {
      notify('The share sheet did not open. Try again.', {tone: 'error'});
      return {};
    });
    const shared = await wasSent(outcome);
    if (shared) {
      await note(record, kind, content.message);
    }
    if (shared && byHand) {
      notify(manualShareText(content), {tone: 'success'});
    }
    return {shared, byHand};
  };

  const pdfOf = async recordId => {
    setPdfFault(null);
    try {
      return {pdf: await makeFile(type, recordId)};
    } catch (error) {
      setPdfFault(error.message);
      return null;
    }
  };

  const shareFileAlone = async (recordId = id) => {
    const {record} = latest(recordId);
    const made = await pdfOf(recordId);
    if (made?.pdf) {
      await handOver(record, 'shared', {file: made.pdf});
    }
  };

  /** `written` is `{message, number, total}`: the words, and the figures that they were written for. */
  const shareDocument = async (recordId = id, written = unshared) => {
    const {record, usual, jobRecords, today} = latest(recordId);
    // Words that asked for an answer do not go with a quote that has had one.
    const words =
      written && !usual.isClosed
        ? withFiguresOf(usual, written)
        : usual.message;
    const {isRenumbered, isShared} = sharingOf(jobRecords, record);
    const message = [
      isRenumbered && isShared && correctionInWords(record),
      finishedMessage(jobRecords, record, words, today),
    ]
      .filter(Boolean)
      .join('\n\n');
    keepUnshared(written ?? undefined);

    const made = await pdfOf(recordId);
    if (!made) {
      return;
    }
    if (!made.pdf) {
      await copyText(message);
      notify('Save the PDF from the print dialog. The message is copied.');
      return;
    }
    const content = {file: made.pdf, message, subject: usual.subject};
    const {shared, byHand} = await handOver(record, 'shared', content);
    if (shared) {
      keepUnshared(undefined);
    }
    if (shared && !byHand) {
      // WhatsApp can keep the message and lose the file, or the other way about.
      notify('Shared. The message is copied too.', {
        tone: 'success',
        action: {
          label: 'PDF missing?',
          onPress: () => shareFileAlone(recordId),
        },
      });
    }
  };

  const shareWords = (kind, wordsFor) => {
    const now = latest();
    const content = {message: wordsFor(now), subject: now.usual.subject};
    return handOver(now.record, kind, content);
  };

  return {
    pdfFault,
    shareDocument,
    shareAgain: () => shareDocument(),
    shareFileAlone: () => shareFileAlone(),
    shareLink: () =>
      shareWords(
        'link_shared',
        ({jobRecords, record, usual, today}) =>
          `${usual.subject}. ${linkInWords(jobRecords, record, today)}`,
      ),
    shareReminder: ({message, number}) =>
      shareWords('reminded', ({jobRecords, record, usual, today}) =>
        finishedMessage(
          jobRecords,
          record,
          withFiguresOf(usual, {message, number}),
          today,
        ),
      ),
    markShared: () => {
      setPdfFault(null);
      keepUnshared(undefined);
      return note(latest().record, 'shared');
    },
    dismissRenumbering: () => note(latest().record, 'renumbering_seen'),
  };
};
