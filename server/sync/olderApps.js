// Where an app and this server are too far apart to sync safely, the app gets a 503. Every release
// keeps its queue on that, whereas a 400 or 409 would make it put the work back.
import {predatesCeilings} from '../../core/geometry/index.js';
import {
  isOldDocument,
  isOldPricing,
  lacksWhatItBills,
} from '../../core/migrations/index.js';
import {hasDerivedLines} from '../../core/pricing/index.js';
import {
  FORMAT_HEADER,
  jobRecordsIn,
  outdatedSide,
  recordIn,
  UPDATE_MESSAGES,
} from '../../core/records/index.js';
import {freeze} from '../../core/sending/index.js';
import {Refusal} from '../errors.js';

const updateNeeded = side =>
  new Refusal(503, UPDATE_MESSAGES[side], {update: side});

/** An onRequest hook. A request that names no format is a plain one, or is from 0.1.0. */
export const requireSafeFormat = async ({headers}) => {
  const side = outdatedSide(Number(headers[FORMAT_HEADER]));
  if (side) {
    throw updateNeeded(side);
  }
};

// 0.1.0 joins its own marks with dots. They cannot show what it had seen of today's versions.
const hasPackedBase = ({type, base}) =>
  ['quote', 'business'].includes(type) &&
  typeof base === 'string' &&
  base.includes('.');

/** Holds a push with anything that only 0.1.0's app would send, and that could now go wrong. */
export const holdOlderAppsPush = ({headers, query, body}) => {
  const isUnsafe = change =>
    isOldPricing(change) || (query.since && hasPackedBase(change));
  if (!headers[FORMAT_HEADER] && body.changes.some(isUnsafe)) {
    throw updateNeeded('app');
  }
};

/**
 * Holds 0.1.0's offer of its records after a restore, if its drafts would lose their take-offs, or
 * if it has a sent document that the backup lacks. Only the updated app can say what that one bills.
 */
export const holdOlderAppsOffer = async ({headers, body}, writer) => {
  if (headers[FORMAT_HEADER]) {
    return;
  }
  const documents = body.records.filter(
    ({fields}) => fields?.frozen && isOldDocument(fields.frozen),
  );
  await writer.load(documents);
  const isMissing = ({type, id, fields}) => {
    const stored = writer.stored(type, id)?.fields;
    return !stored?.frozen || stored.sendId !== fields.sendId;
  };
  if (body.records.some(isOldPricing) || documents.some(isMissing)) {
    throw updateNeeded('app');
  }
};

const hasRoomModel = ({sketch}) => sketch && !predatesCeilings(sketch);

/**
 * 0.1.0 sees only a draft's hand-typed lines, so a document that it froze would leave out the rest.
 * It would freeze a room without its ceiling and fittings. Nor does it record what a document
 * bills, which the job's price may depend on.
 */
export const holdOlderAppsSend = async ({headers, body}, writer, type, id) => {
  if (headers[FORMAT_HEADER] || !body?.document) {
    return;
  }
  await writer.loadJobOf(type, id);
  const stored = recordIn(writer.recordIndex, type, id);
  if (!stored || (body.id && body.id === stored.sendId)) {
    return;
  }
  const old =
    isOldDocument(body.document) && freeze(type, body.document).document;
  const jobRecords = jobRecordsIn(writer.recordIndex, stored.jobId);
  if (
    hasDerivedLines(stored) ||
    (old?.plans?.length > 0 && jobRecords.areas.some(hasRoomModel)) ||
    (old && lacksWhatItBills(type, jobRecords, stored, old))
  ) {
    throw updateNeeded('app');
  }
};
