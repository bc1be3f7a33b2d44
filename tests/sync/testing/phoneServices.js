// What a workspace asks of a phone, under Node. A file's name and its URI are both its path.
import {existsSync, readFileSync} from 'node:fs';
import {copyFile, readFile, rm, writeFile} from 'node:fs/promises';

export {idAsTheAppMakes as newId} from './device.js';

export const keepFile = (name, uri) => copyFile(uri, name);
export const saveBytes = writeFile;
export const fileBytes = async name =>
  new Uint8Array(await readFile(name)).buffer;
export const hasFile = async name => existsSync(name);
export const fileUri = async name => name;
export const removeFile = name => rm(name, {force: true});

export const fileDataUri = async (name, type) =>
  `data:${type};base64,${await readFile(name, 'base64')}`;

export const uploadPart = async (name, type) =>
  new Blob([readFileSync(name)], {type});

/** The test says when to sync. */
export const watchSyncTriggers = () => () => {};
