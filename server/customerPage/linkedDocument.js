// The sent quote or invoice that a link points to, with its current status.
import {
  businessIn,
  dayAt,
  jobFileIn,
  printableOf,
  recordIn,
} from '../../core/index.js';
import {Refusal} from '../errors.js';
import {findLink} from '../records/links.js';

export const linkFor = async (db, token) => {
  const link = await findLink(db, token);
  if (!link) {
    throw new Refusal(
      404,
      'Check that the whole link was copied, or ask your tiler to send it again.',
    );
  }
  return link;
};

export const linkedDocumentIn = (books, {businessId, type, recordId}) => {
  const record = recordIn(books, type, recordId);
  const {timeZone} = businessIn(books);
  const today = dayAt(Date.now(), timeZone);
  return {
    businessId,
    type,
    record,
    timeZone,
    today,
    file: jobFileIn(books, record.jobId),
    printable: printableOf(books, type, recordId, today),
  };
};
