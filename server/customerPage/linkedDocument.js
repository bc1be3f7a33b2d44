// The sent quote or invoice that a link points to, with its current status.
import {dayAt} from '../../core/calendar/index.js';
import {businessIn, jobRecordsIn, recordIn} from '../../core/records/index.js';
import {quoteOrInvoicePrintable} from '../../core/sending/index.js';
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

export const linkedDocumentIn = (recordIndex, {businessId, type, recordId}) => {
  const record = recordIn(recordIndex, type, recordId);
  const {timeZone} = businessIn(recordIndex);
  const today = dayAt(Date.now(), timeZone);
  return {
    businessId,
    type,
    record,
    timeZone,
    today,
    jobRecords: jobRecordsIn(recordIndex, record.jobId),
    printable: quoteOrInvoicePrintable(recordIndex, type, recordId, today),
  };
};
