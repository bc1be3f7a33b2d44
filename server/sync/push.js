import {applyChange} from '../../core/index.js';
import {insertNew} from '../database/batches.js';
import {picturesOf} from '../photos/pictureFiles.js';
import {isId} from '../records/reader.js';
import {writeBooks} from '../records/writer.js';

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

/** Applies changes in order, in one transaction. One that was applied before is passed over. */
export const pushChanges = async (
  {db, settings},
  {businessId, role},
  changes,
) => {
  if (changes.length === 0) {
    return [];
  }
  const removedPhotos = [];
  const verdicts = await writeBooks(db, businessId, async writer => {
    const applied = await appliedAmong(writer, changes);
    await writer.loadFor(changes.filter(({id}) => !applied.has(id)));
    const taken = [];
    const results = changes.map(change => {
      const {id} = change;
      if (applied.has(id)) {
        return {id, status: 200};
      }
      const {status, message, updates} = applyChange(
        writer.books,
        change,
        writer.contextFor(role),
      );
      if (status === 200) {
        writer.take(updates);
        removedPhotos.push(
          ...updates.filter(({type, removed}) => type === 'photo' && removed),
        );
        applied.add(id);
        taken.push({businessId, id});
      }
      return {id, status, message};
    });
    await insertNew(writer.db, 'appliedChanges', taken);
    return results;
  });
  // Only after the commit, since a file cannot be rolled back.
  const pictures = picturesOf(settings.dataDir, businessId);
  await Promise.all(removedPhotos.map(({id}) => pictures.removePhoto(id)));
  return verdicts;
};
