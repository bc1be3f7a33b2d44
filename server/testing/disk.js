// Steps in between the server and its disk, for the length of one test.
import files from 'node:fs/promises';
import {syncBuiltinESMExports} from 'node:module';

/** `replacement(original, ...args)` takes the place of one call in node:fs/promises. Gives the way to undo that. */
export const interceptFiles = (t, name, replacement) => {
  const original = files[name];
  const setTo = call => {
    files[name] = call;
    syncBuiltinESMExports();
  };
  setTo((...args) => replacement(original, ...args));
  t.after(() => setTo(original));
  return () => setTo(original);
};

/** Each file written under `folder` gets its first byte, and then ENOSPC. Gives `makeRoom`. */
export const fillDisk = (t, folder) =>
  interceptFiles(t, 'writeFile', async (writeFile, path, bytes, options) => {
    if (!path.startsWith(folder)) {
      return writeFile(path, bytes, options);
    }
    await writeFile(path, bytes.slice(0, 1));
    throw Object.assign(new Error('no space left on device'), {code: 'ENOSPC'});
  });

/** The names of the files at any depth. */
export const filesUnder = async folder =>
  (await files.readdir(folder, {recursive: true, withFileTypes: true}))
    .filter(entry => entry.isFile())
    .map(({name}) => name)
    .sort();
