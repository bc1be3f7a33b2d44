// A page of changed records. Their stored JSON goes into the reply unparsed.
import {writeCursor} from '../../core/records/index.js';
import {LIMITS} from '../limits.js';
import {recordsOf} from '../records/reader.js';

// Ids and types hold nothing that JSON would escape.
const entryOf = ({type, id, removed, fields}) =>
  `{"type":"${type}","id":"${id}",${removed ? '"removed":true' : `"fields":${fields}`}}`;

/** How many of the rows fit a page. The first always does. */
const countThatFit = (rows, bytes) => {
  let count = 0;
  for (let size = 0; count < rows.length && size < bytes; count++) {
    size += rows[count].size;
  }
  return Math.min(count, LIMITS.pageRecords);
};

const readPage = async (db, {businessId, counter}, after, bytes) => {
  const changed = recordsOf(db, businessId)
    .where('version', '>', after)
    .orderBy('version');
  const sizes = await changed
    .select(['version', 'size'])
    .limit(LIMITS.pageRecords + 1)
    .execute();
  const count = countThatFit(sizes, Math.min(bytes, LIMITS.pageBytes));
  const more = count < sizes.length;
  const last = sizes[count - 1]?.version ?? after;
  const rows = await changed
    .select(['type', 'id', 'removed', 'fields'])
    .where('version', '<=', last)
    .execute();
  return {rows, more, position: more ? last : Math.max(last, counter)};
};

/** How many records a pull has given up to `position`, on all of its pages, and of how many. */
const progressOf = async (db, {businessId}, {wholeAt}, position) => {
  // A phone that fetches everything again starts from before what it had.
  const start = position < wholeAt ? 0 : wholeAt;
  const {done, total} = await recordsOf(db, businessId)
    .where('version', '>', start)
    .select(({fn}) => [
      fn.countAll().filterWhere('version', '<=', position).as('done'),
      fn.countAll().as('total'),
    ])
    .executeTakeFirst();
  return {done: Number(done), total: Number(total)};
};

/** A phone on a weak connection asks for a page of fewer `bytes`. */
export const pullPage = async (db, caller, cursor, bytes = Infinity) => {
  const {rows, more, position} =
    cursor.position === caller.counter
      ? {rows: [], more: false, position: cursor.position}
      : await readPage(db, caller, cursor.position, bytes);
  const next = writeCursor({
    ...cursor,
    position,
    wholeAt: more ? cursor.wholeAt : position,
  });
  const progress = more
    ? `,"progress":${JSON.stringify(await progressOf(db, caller, cursor, position))}`
    : '';
  return `{"records":[${rows.map(entryOf).join(',')}],"cursor":"${next}","more":${more}${progress}}`;
};
