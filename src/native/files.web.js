// Files kept in the browser's IndexedDB, where they outlast a reload with no network.
import {openDatabase} from './database';

const STORE = 'files';
const withDatabase = openDatabase('tiling-quotes-files', db =>
  db.createObjectStore(STORE),
);

// An object URL holds its bytes in memory until it is revoked, so each file gets only one.
const objectUrls = new Map();

const forget = name => {
  URL.revokeObjectURL(objectUrls.get(name));
  objectUrls.delete(name);
};

const blobOf = async (name, type) => {
  const bytes = await withDatabase(db => db.get(STORE, name));
  if (!bytes) {
    throw new Error(`The file ${name} is not on this device.`);
  }
  return new Blob([bytes], {type});
};

// Bytes are stored in place of a Blob, which Safari refuses in a private window.
export const saveBytes = async (name, arrayBuffer) => {
  await withDatabase(db => db.put(STORE, arrayBuffer, name));
  forget(name);
};

export const keepFile = async (name, uri) =>
  saveBytes(name, await (await fetch(uri)).arrayBuffer());

export const hasFile = async name =>
  (await withDatabase(db => db.count(STORE, name))) > 0;

export const fileUri = async name => {
  const blob = objectUrls.has(name) ? null : await blobOf(name);
  if (!objectUrls.has(name)) {
    objectUrls.set(name, URL.createObjectURL(blob));
  }
  return objectUrls.get(name);
};

export const fileBytes = async name => (await blobOf(name)).arrayBuffer();

export const fileDataUri = async (name, mimeType) => {
  const blob = await blobOf(name, mimeType);
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
};

export const uploadPart = async (name, type) =>
  new File([await blobOf(name)], name.split('/').pop(), {type});

export const removeFile = async name => {
  await withDatabase(db => db.delete(STORE, name));
  forget(name);
};

const keysInside = name => IDBKeyRange.bound(`${name}/`, `${name}/\uffff`);

export const filesIn = name =>
  withDatabase(db => db.getAllKeys(STORE, keysInside(name)));

export const removeFolder = async name => {
  const inside = keysInside(name);
  await withDatabase(db => db.delete(STORE, inside));
  [...objectUrls.keys()].filter(key => inside.includes(key)).forEach(forget);
};

/** A browser keeps no copy of what is picked or shared. */
export const emptyCache = async () => {};
