// Each record type's fields, the record index, and merging.
export {applyChange, MAX_CHANGES_PER_PUSH} from './applyChange.js';
export {alteredFields, baseForEdit, withImpliedBase} from './changeBases.js';
export {
  newPasswordField,
  parseServerAddress,
  passwordField,
} from './credentials.js';
export {readCursor, writeCursor} from './cursor.js';
export {describeChange} from './describeChange.js';
export {isSent} from './draftType.js';
export {activeEvents, isUndone, undoEdit} from './events.js';
export {
  firstProblem,
  idField,
  instantField,
  longTextField,
  MAX_NAME_LENGTH,
  percentField,
  phoneField,
  priceField,
  requiredEmail,
  requiredText,
  signedField,
  withoutFieldName,
} from './fields.js';
export {
  FORMAT,
  FORMAT_HEADER,
  outdatedSide,
  UPDATE_MESSAGES,
} from './format.js';
export {inBatches} from './inBatches.js';
export {
  letterheadOf,
  letterheadSchema,
  placeOfRegistration,
} from './letterhead.js';
export {lineSchema} from './line.js';
export {holdsLostWrites, withWritesSince} from './mergeCopies.js';
export {clashesIn, clashesOn, isJoinedText} from './openClashes.js';
export {
  businessIn,
  customerJobRecordsIn,
  EMPTY_RECORD_INDEX,
  isRecordType,
  jobRecordsIn,
  jobsOfCustomer,
  recordIn,
  recordsByJobIn,
  recordsIn,
  updateOf,
  withRecords,
} from './recordIndex.js';
export {inRecoveryOrder, withRemovals} from './recoveryOrder.js';
export {contentsOfJob, contextOf, parentOf} from './relations.js';
export {sentDocumentOf} from './sentDocument.js';
export {parseSignInLink} from './signInLink.js';
export {COUNTERS} from './types/business.js';
export {RECORD_TYPES} from './types/index.js';
export {PICTURE_LIMITS, sitePhotosOf} from './types/photo.js';
export {
  baseOf,
  baseWith,
  orderOfVersion,
  PENDING_ORDER,
  readBase,
  stampsIn,
} from './versions.js';
