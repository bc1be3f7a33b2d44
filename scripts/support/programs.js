// Finds the outside programs that some test suites need. It runs before anything is installed.
import {existsSync, readdirSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {findChromium} from '../../server/printing/findChromium.js';

const onPath = (name, otherFolders = []) =>
  [...(process.env.PATH ?? '').split(delimiter), ...otherFolders]
    .flatMap(folder => [join(folder, name), join(folder, `${name}.exe`)])
    .find(existsSync);

export const chromiumProgram = () =>
  process.env.CHROMIUM_PATH || findChromium();

/** Chromium's headless shell uses less CPU than the full browser, so it is preferred where it is installed. */
export const headlessShellOrChromium = () =>
  process.env.CHROMIUM_PATH ||
  onPath('chromium-headless-shell') ||
  findChromium();

export const pdfTextProgram = () => onPath('pdftotext');

// Debian keeps PostgreSQL's server programs off the PATH.
const DEBIAN_POSTGRES = '/usr/lib/postgresql';

export const postgresProgram = name =>
  onPath(
    name,
    existsSync(DEBIAN_POSTGRES)
      ? readdirSync(DEBIAN_POSTGRES).map(version =>
          join(DEBIAN_POSTGRES, version, 'bin'),
        )
      : [],
  );
