// What has happened to a sent quote or invoice on its way to the customer.
import {gatherFromJobs} from '../records/acrossJobs.js';
import {isReplaced} from './revisions.js';

export const activitiesOn = (jobRecords, record) =>
  jobRecords.activities.filter(({documentId}) => documentId === record.id);

export const activityEdit = (record, kind, recordId, withLink = false) => ({
  type: 'activity',
  recordId,
  fields: {
    jobId: record.jobId,
    documentId: record.id,
    number: record.number,
    kind,
    withLink,
  },
});

/**
 * What is still to do after a send.
 *
 * isShared      a share sheet took it, or the customer opened it
 * isRenumbered  its number was taken, and that has been neither put right nor dismissed
 * lacksLink     it went out before there was a link for the customer
 */
export const sharingOf = (jobRecords, record) => {
  const all = activitiesOn(jobRecords, record);
  const happened = (...kinds) =>
    all.some(
      ({kind, number}) => kinds.includes(kind) && number === record.number,
    );
  return {
    isShared: all.some(({kind}) => kind !== 'renumbering_seen'),
    isRenumbered:
      Boolean(record.formerNumber) && !happened('shared', 'renumbering_seen'),
    lacksLink:
      Boolean(record.link && record.linkIsPublic) &&
      !all.some(({kind, withLink}) => withLink || kind === 'opened'),
  };
};

/** Every `{type, record}` whose customer may hold a copy with the wrong number. */
export const renumberedIn = gatherFromJobs(jobRecords =>
  [
    ['quote', jobRecords.quotes],
    ['invoice', jobRecords.invoices],
  ].flatMap(([type, records]) =>
    records
      .filter(
        record =>
          record.formerNumber &&
          !isReplaced(records, record) &&
          sharingOf(jobRecords, record).isRenumbered,
      )
      .map(record => ({type, record})),
  ),
);
