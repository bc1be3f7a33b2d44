// Invoices, credit notes, variations, payments and balances.
export {PAYMENT_METHODS} from '../records/types/payment.js';
export {
  balanceOn,
  balancesOf,
  owedBesideInWords,
  signedAmountOf,
} from './balances.js';
export {activeFinalOf, billsIn, isBilled, isCreditNote} from './bills.js';
export {contractorTermsOf} from './contractorTerms.js';
export {
  cancellationFields,
  creditEffectInWords,
  creditNoteFields,
  draftCreditLike,
  excessCreditFields,
  excessOn,
  isCancellation,
} from './creditNotes.js';
export {
  agreedLinesFields,
  depositToBill,
  draftFinalOf,
  earlyInvoiceFields,
  finalInvoiceFields,
  hasMoreToBill,
  invoiceNameOf,
  invoiceRevisionEdit,
  newVatRateFor,
  withdrawalFields,
} from './drafts.js';
export {
  differenceInWords,
  dueDateProblem,
  duplicateFinalOf,
  INVOICE_WARNINGS,
  leftInWords,
  missingDetailsOf,
  needsSterling,
  portionProblem,
  variationProblems,
} from './invoiceChecks.js';
export {
  invoiceStatus,
  isAwaitingPayment,
  outstandingOn,
  paidAmountOf,
} from './invoiceStatus.js';
export {
  creditsNote,
  invoiceNotesOf,
  invoiceTitleOf,
  invoiceTotalRows,
} from './invoiceWording.js';
export {
  agreedWorkOf,
  isBilledOver,
  jobAccountOf,
  priceVariationsOn,
} from './jobAccount.js';
export {
  balancesToPay,
  creditMoveEdits,
  creditOfferedFor,
  duplicatePaymentsOn,
  partsOf,
  paymentCheckEdit,
  paymentEdits,
  paymentHistoryOf,
  paymentInWords,
  paymentProblems,
  paymentWarning,
  reversalOf,
  spreadOver,
} from './payments.js';
export {invoiceProgressOf, relativesOf} from './progress.js';
export {hasOldBankDetails} from './reminder.js';
export {overdueOn, payableOn, releaseDaysOf, retainedOn} from './retention.js';
export {balanceRowsOf, jobTotalRowsOf} from './summaries.js';
export {
  formatSums,
  invoicesToCheckIn,
  invoicesToCheckOn,
  quotedIn,
  takingsIn,
  takingsOf,
} from './takings.js';
export {invoiceTimelineOf} from './timeline.js';
export {oldVatInWords} from './todaysVat.js';
export {variationEdit} from './variationPrintable.js';
export {
  agreementInWords,
  takingBackInWords,
  variationsOn,
} from './variations.js';
