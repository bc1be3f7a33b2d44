// "Opened" on the tiler's timeline: a person's visit, once a day at most.
import {activityEdit} from '../../core/quotes/index.js';
import {commitSigned} from '../records/signedRecords.js';
import {writeRecords} from '../records/writer.js';

// Chat apps and mail scanners fetch a link to draw its preview, and say who they are.
const PREVIEWER =
  /bot\b|crawl|spider|preview|whatsapp|facebookexternalhit|scanner|proxy/i;

const isCustomer = ({method, headers, query}) =>
  method === 'GET' &&
  query.own === undefined &&
  /^Mozilla\//.test(headers['user-agent']) &&
  !PREVIEWER.test(headers['user-agent']) &&
  !headers['sec-purpose']?.includes('prefetch');

export const recordVisit = async (
  request,
  {businessId, record, jobRecords, today},
) => {
  const id = `opened-${today}-${record.id.slice(-80)}`;
  if (
    isCustomer(request) &&
    !jobRecords.activities.some(each => each.id === id)
  ) {
    await writeRecords(request.server.db, businessId, writer =>
      commitSigned(request.server, writer, activityEdit(record, 'opened', id)),
    );
  }
};
