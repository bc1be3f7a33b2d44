import {
  applyChange,
  withImpliedBase,
  writeCursor,
} from '../../core/records/index.js';
import {insertNew} from '../database/batches.js';
import {LIMITS} from '../limits.js';
import {picturesOf} from '../photos/pictureFiles.js';
import {isId} from '../records/reader.js';
import {writeRecords} from '../records/writer.js';

const appliedAmong = async ({db, businessId}, changes) => {
  const ids = changes.map(({id}) => id).filter(isId);
  if (ids.length === 0) {
    return new Set();
  }
  const rows = await db
    .selectFrom('appliedChanges')
    .select('id')
    .where('businessId', '=', businessId)
    .where('id', 'in', ids)
    .execute();
  return new Set(rows.map(({id}) => id));
};

const applyInOrder = async (writer, role, {changes, cursor}) => {
  const {businessId, counter: position} = writer;
  const applied = await appliedAmong(writer, changes);
  await writer.loadFor(changes.filter(({id}) => !applied.has(id)));
  const taken = [];
  let hasRepeat = false;
  const results = changes.map(change => {
    const {id} = change;
    if (applied.has(id)) {
      hasRepeat = true;
      return {id, status: 200};
    }
    const {status, message, updates} = applyChange(
      writer.recordIndex,
      withImpliedBase(change, cursor?.wholeAt, () => [...applied]),
      writer.contextFor(role),
    );
    if (status === 200) {
      writer.stage(updates);
      applied.add(id);
      taken.push(change);
    }
    return {id: typeof id === 'string' ? id : null, status, message};
  });
  await insertNew(
    writer.db,
    'appliedChanges',
    taken.map(({id}) => ({businessId, id})),
  );
  return {results, writer, position, hasRepeat};
};

// A phone that was up to date needs only the records that this push changed, so they go in the
// reply and it skips the pull.
const pageAfter = ({writer, position, hasRepeat}, cursor) => {
  const hadAll = cursor?.position === position && cursor.wholeAt === position;
  const made = writer.staged();
  const fitsPage =
    made.length <= LIMITS.pageRecords && writer.savedSize <= LIMITS.pageBytes;
  if (!hadAll || hasRepeat || !fitsPage) {
    return undefined;
  }
  const {counter} = writer;
  return {
    records: made.map(({type, id, fields, removed}) =>
      removed ? {type, id, removed} : {type, id, fields},
    ),
    cursor: writeCursor({...cursor, position: counter, wholeAt: counter}),
    more: false,
  };
};

/** Applies changes in order, in one transaction. One that was applied before is passed over. */
export const pushChanges = async (
  {db, settings},
  {businessId, role},
  {changes, cursor},
) => {
  if (changes.length === 0) {
    return {results: []};
  }
  const pushed = await writeRecords(db, businessId, writer =>
    applyInOrder(writer, role, {changes, cursor}),
  );
  await picturesOf(settings.dataDir, businessId).dropRemovedPhotos(
    pushed.writer.staged(),
  );
  return {results: pushed.results, page: pageAfter(pushed, cursor)};
};
