import {fileURLToPath} from 'node:url';

/** An absolute path from one that is relative to the project's folder. */
export const inProject = (path = '') =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));
