import {accessSync, constants} from 'node:fs';
import {delimiter, join} from 'node:path';

const NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
  'chrome.exe',
];

// Installers on macOS and Windows put nothing on PATH.
const INSTALLED = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

const canRun = path => {
  try {
    accessSync(path, constants.X_OK);
    return true;
  } catch {
    return false;
  }
};

/** The path of Chromium or Chrome, or undefined. */
export const findChromium = (searchPath = process.env.PATH ?? '') => {
  const folders = searchPath.split(delimiter).filter(Boolean);
  return [
    ...NAMES.flatMap(name => folders.map(folder => join(folder, name))),
    ...INSTALLED,
  ].find(canRun);
};
