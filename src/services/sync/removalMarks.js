// The device keeps a key, `removed/<type>/<id>`, for each record that it saw
// removed. They are read only to tell a server that was restored from a backup.
import {isRecordType} from '../../../core/records/index.js';

/** The `[key, value]` pairs to store with a pulled page. */
export const removalMarksOf = page =>
  page
    .filter(({removed}) => removed)
    .map(({type, id}) => [`removed/${type}/${id}`, true]);

export const readRemovals = async store =>
  (await store.keysIn('removed'))
    .map(key => key.split('/'))
    .map(([, type, id]) => ({type, id, removed: true}))
    .filter(({type}) => isRecordType(type));
