// An invoice that hides its line prices. A VAT invoice must still give a quantity,
// a price and a rate for all that it charges, so the job or each room is billed as
// one item, which lists the lines that it `includes`.
import {isUnpriced, linesByRoom, NO_ROOM} from '../pricing/rooms.js';
import {sharedOut} from '../pricing/sharedLines.js';
import {lineSchema} from '../records/line.js';

const WORK_ROOM = 'The work';

const lumpSum = (description, {lines, subtotal}, {changes: variations}) => ({
  ...lineSchema.parse({id: lines[0].id, unit: 'each'}),
  description,
  unitPrice: subtotal,
  room: variations.length > 0 ? WORK_ROOM : '',
  includes: lines,
});

/** An invoice's own lines, in as much detail as its customer is to see. */
export const linesShownOn = document => {
  const {detail = 'lines', lines, linesTotal, job, kind} = document;
  if (detail === 'lines' || kind !== 'final' || lines.length === 0) {
    return lines;
  }
  if (detail === 'total') {
    return [lumpSum(job.title, {lines, subtotal: linesTotal}, document)];
  }
  const rooms = linesByRoom(sharedOut(lines).filter(line => !isUnpriced(line)));
  const nameless = rooms.length > 1 ? NO_ROOM : job.title;
  return rooms.map(each => lumpSum(each.room || nameless, each, document));
};
