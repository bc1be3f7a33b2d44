// The phone that the app runs on in a test: what its user will answer, and what the app did to it.
import {mkdirSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

const defaults = () => ({
  isConnected: true,
  /** Says which requests a poor signal loses, from the path and `{method, body}`. */
  drops: () => false,
  /** Makes the server answer every write as it does on a full disk. */
  isServerFull: false,
  isStorageFull: false,
  /** Says which of AsyncStorage's databases fail, by name, for a reason other than space. */
  isDamaged: () => false,
  allowed: {camera: true, location: true},
  /** While this is false, taking a photo never resolves. */
  hasCameraStarted: true,
  position: {latitude: 53.8008, longitude: -1.5491},
  /** What the user picks from the library: `{bytes, type, fileName, width, height}`. None is a cancel. */
  library: [],
  /** What the user picks in Android's calendar, as a Date. Null is a cancel. */
  day: null,
  cancelsShares: false,
  /** Android reports a share as cancelled unless the chosen app returns a result. */
  chosenAppAnswers: true,
  failsToPrint: false,
  /** The link that the app was started by. */
  startingLink: null,
  clipboard: '',
  /** Each `{message, subject, fileName, type, text}`. A PDF's `text` is that of the HTML that was printed. */
  shares: [],
  databases: new Map(),
});

export const device = defaults();

const disk = mkdtempSync(join(tmpdir(), 'tiling-phone-'));
export const folders = {
  cache: join(disk, 'cache'),
  documents: join(disk, 'documents'),
  // Where libraries leave their output, and where Android's share sheet may not read.
  elsewhere: join(disk, 'elsewhere'),
};

export const removeDisk = () => rmSync(disk, {recursive: true, force: true});

export const wipeDevice = () => {
  Object.assign(device, defaults());
  removeDisk();
  Object.values(folders).forEach(folder =>
    mkdirSync(folder, {recursive: true}),
  );
};
