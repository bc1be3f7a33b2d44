import {jobsOfCustomer, recordIn, updateOf} from './books.js';
import {isSent} from './draftType.js';
import {applied, refused} from './outcomes.js';
import {contentsOfJob} from './relations.js';
import {RECORD_TYPES} from './types/index.js';

const tombstone = ({type, record}) => ({
  ...updateOf(type, record),
  removed: true,
});

const isSentDocument = ({type, record}) =>
  RECORD_TYPES[type].isDraft && isSent(record);

export const applyRemoval = (books, {type, recordId}) => {
  const record = recordIn(books, type, recordId);
  if (!record) {
    return applied();
  }
  if (type === 'business') {
    return refused(403, 'A business goes only with its account.');
  }
  if (RECORD_TYPES[type].isFact) {
    return refused(409, `A ${type} stays on record. Undo it instead.`);
  }
  if (type === 'customer' && jobsOfCustomer(books, recordId).length > 0) {
    return applied([updateOf(type, {...record, deleted: true})]);
  }
  const going = [
    ...(type === 'job' ? contentsOfJob(books, recordId) : []),
    {type, record},
  ];
  const sent = going.find(isSentDocument);
  return sent
    ? refused(409, `${sent.record.number} has been sent, so it must be kept.`)
    : applied(going.map(tombstone));
};
