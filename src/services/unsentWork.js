// What an account's store holds that the server does not: queued changes, refused changes,
// typing that was never saved, and pictures that are not uploaded. It is read from the store
// itself, so it covers other tabs and accounts that are not open.
import {emptyCache, filesIn, removeFile} from '~native/files';
import {countOf} from '~utils/countOf';
import {folderOf, storageOf} from './deviceMemory';
import {openDeviceStore} from './sync/deviceStore';

// The device state keys that hold unsaved typing. The others are settings, such as the last
// payment method.
const TYPING = /^(typing|sketch|message):/;

// `sync` holds the cursor and is cleared first. If the records went but the cursor stayed,
// they would never be fetched again.
const SYNCED_SECTIONS = ['sync', 'record', 'removed'];

const storeOf = account => openDeviceStore(storageOf(account));

/** Counts it over these accounts' stores, as `{queued, pictures, refused, typing}`. */
export const unsentWorkIn = async accounts => {
  const counts = {queued: 0, pictures: 0, refused: 0, typing: 0};
  for (const account of accounts) {
    const store = await storeOf(account);
    const {kept} = await store.read('kept');
    counts.queued += (await store.keysIn('queue')).length;
    counts.pictures += (await store.keysIn('upload')).length;
    counts.refused += (await store.keysIn('refused')).length;
    counts.typing += kept.filter(
      ([key, value]) => value && TYPING.test(key),
    ).length;
  }
  return counts;
};

/** A line for each kind that there is, or '' for none. */
export const unsentWorkInWords = ({queued, pictures, refused, typing}) =>
  [
    queued && `${countOf(queued, 'change')} not yet synced`,
    pictures && `${countOf(pictures, 'photo')} not uploaded`,
    refused && `${countOf(refused, 'change')} that the server turned down`,
    typing &&
      `${countOf(typing, 'form')} or ${typing === 1 ? 'sketch' : 'sketches'} not saved`,
  ]
    .filter(Boolean)
    .map(line => `• ${line}`)
    .join('\n');

export const cursorIn = async account => {
  const [progress] = await (await storeOf(account)).get(['sync/progress']);
  return progress?.cursor;
};

/** Removes the records and pictures that came from the server. The next sign-in fetches them again. */
export const keepOnlyUnsentWork = async account => {
  const store = await storeOf(account);
  for (const section of SYNCED_SECTIONS) {
    await store.remove(await store.keysIn(section));
  }
  const folder = folderOf(account);
  const unsent = (await store.read('upload')).upload.map(([key]) => key);
  for (const name of await filesIn(folder)) {
    if (!unsent.some(key => name.startsWith(`${folder}/${key}.`))) {
      await removeFile(name);
    }
  }
  await emptyCache();
};
