// Freezing, numbering and sending a quote or invoice, and its message.
export {discountForTotal} from './allInTotal.js';
export {applySend, hasContact, sendProblem} from './applySend.js';
export {
  documentOf,
  freeze,
  freezeDraft,
  quoteOrInvoicePrintable,
} from './freezing.js';
export {followMovedSends, isLateEdit, lateEditAsRevision} from './lateEdits.js';
export {
  correctionInWords,
  DEFAULT_MESSAGES,
  finishedMessage,
  linkInWords,
  MESSAGE_FIELDS,
  messageFor,
  reminderFor,
  templateProblem,
  withFiguresOf,
} from './messages.js';
export {counterProblemOn} from './numbering.js';
export {
  keepingEdits,
  mayPick,
  takingEdits,
  unpickingEdits,
} from './pickClash.js';
export {answerInWords, lacksTraderAddress} from './quoteWarnings.js';
export {changeListOf, revisionNoteOf} from './revisionNote.js';
export {sendWarnings} from './sendWarnings.js';
