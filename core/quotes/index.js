// A quote's drafts, extras, answers, status and follow-up.
export {
  acceptanceInWords,
  acceptanceOf,
  answerProblem,
  decisionEdit,
  extrasAgreedFor,
  quotedWorkOf,
  reopeningEdits,
  totalsWithExtras,
  worthOf,
} from './acceptance.js';
export {activityEdit, renumberedIn, sharingOf} from './activities.js';
export {
  acceptedVersionOf,
  answerOn,
  isLostSince,
  overruledDecisionOn,
  signedDecisionOn,
} from './answers.js';
export {depositAskedOn} from './deposit.js';
export {formatMoment} from './documentTimeline.js';
export {
  draftQuoteOf,
  laterVersionOf,
  newQuoteFields,
  quoteCopyEdit,
  quoteNameOf,
  quoteToReviseOf,
  unansweredQuoteOf,
  versionToReviseOf,
} from './drafts.js';
export {EARLY_START_REQUEST, earlyStartWarning} from './earlyStart.js';
export {extrasOfferedIn, extrasProblem, withExtraToggled} from './extras.js';
export {
  expiryInWords,
  followUpInWords,
  freshOnlineAnswers,
  lastChasedInWords,
  onlineStatusOf,
  quotesAwaitingReply,
} from './followUp.js';
export {planChoicesOf} from './plans.js';
export {
  acceptedQuoteOf,
  acceptedQuotesOf,
  decisionOn,
  quotesReplacedBy,
  quoteStatus,
  successorOf,
} from './quoteStatus.js';
export {quoteEdits, quoteToPriceIn} from './quoteToPrice.js';
export {
  draftFieldsOf,
  draftRevisionOf,
  isReplaced,
  revisionEdit,
  sentFamilyOf,
} from './revisions.js';
export {
  lessInHand,
  materialsToOmit,
  shoppingListOf,
  shoppingText,
  toggledTicks,
} from './shoppingList.js';
export {extendedSignature, isSignature, SIGNATURE_BOX} from './signature.js';
export {
  decisionDetailOf,
  decisionInWords,
  quoteTimelineOf,
} from './timeline.js';
