// A job's status and next step, and finding jobs and customers.
export {billingOffersOn} from './billingOffers.js';
export {
  customerEdits,
  customerWithContact,
  findCustomers,
  hasCustomers,
  recentCustomers,
  restoringEdit,
} from './customers.js';
export {
  countByStatus,
  findJobs,
  isOngoing,
  leadingQuoteOf,
  overdueInvoicesIn,
  statusCountsIn,
} from './jobList.js';
export {withPosition} from './jobSite.js';
export {JOB_STATUSES, jobStatus} from './jobStatus.js';
export {COMMON_JOB_TYPES, jobTypeAfterRetitling} from './jobTypes.js';
export {
  billingLeftInWords,
  handoverWarning,
  mayDeleteJob,
  movesOpenTo,
  takeBackEdits,
} from './moves.js';
export {JOB_STAGES, nextStepOf} from './nextStep.js';
export {liveJobIdsAmong, settledOn} from './pastJobs.js';
