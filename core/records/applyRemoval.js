import {isSent} from './draftType.js';
import {applied, refused} from './outcomes.js';
import {jobsOfCustomer, recordIn, updateOf} from './recordIndex.js';
import {contentsOfJob} from './relations.js';
import {RECORD_TYPES} from './types/index.js';
import {REMOVED, stampsIn} from './versions.js';

const tombstone = ({type, record}, {stamp}) => ({
  ...updateOf(type, {
    ...record,
    versions: {...record.versions, [REMOVED]: stamp},
  }),
  removed: true,
});

const isSentDocument = ({type, record}) =>
  RECORD_TYPES[type].isDraft && isSent(record);

/** The record and all that is in it, as `{type, record}`. A customer with jobs is only archived. */
export const recordsRemovedWith = (recordIndex, type, record) => [
  ...(type === 'job' ? contentsOfJob(recordIndex, record.id) : []),
  ...(type === 'customer'
    ? jobsOfCustomer(recordIndex, record.id).map(job => ({
        type: 'job',
        record: job,
      }))
    : []),
  {type, record},
];

/**
 * Removes a record and its contents. It is refused if another phone has written to
 * any of them unseen.
 */
export const applyRemoval = (recordIndex, {type, recordId}, write) => {
  const record = recordIn(recordIndex, type, recordId);
  if (!record) {
    return applied();
  }
  if (type === 'business') {
    return refused(403, 'A business goes only with its account.');
  }
  if (RECORD_TYPES[type].isEvent) {
    return refused(409, `A ${type} stays on record. Undo it instead.`);
  }
  const affected = recordsRemovedWith(recordIndex, type, record);
  const sent = affected.find(isSentDocument);
  if (sent) {
    return refused(
      409,
      `${sent.record.number} has been sent, so it must be kept.`,
    );
  }
  if (!affected.flatMap(each => stampsIn(each.record)).every(write.hasSeen)) {
    return refused(
      409,
      'Another phone has worked on it since you last synced, so it has been kept.',
    );
  }
  return applied(
    type === 'customer' && affected.length > 1
      ? [updateOf(type, {...record, deleted: true})]
      : affected.map(each => tombstone(each, write)),
  );
};
