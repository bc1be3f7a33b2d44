// The PDF printer, the share sheet and the clipboard. The "PDF" holds the HTML that it was given.
import {readFileSync, writeFileSync} from 'node:fs';
import {basename, join} from 'node:path';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {fileURLToPath} from 'node:url';
import {Platform} from 'react-native';
import {device, folders} from '../device';

let isPrinting = false;

export const HtmlToPdf = {
  convert: async ({html, fileName}) => {
    if (!html || fileName.length < 3 || fileName.includes('/')) {
      throw new Error('Invalid html or file name');
    }
    if (device.failsToPrint) {
      throw new Error('PDF_CONVERSION_ERROR');
    }
    if (isPrinting) {
      throw new Error('CONVERSION_IN_PROGRESS');
    }
    isPrinting = true;
    await nextTurn();
    isPrinting = false;
    const filePath = join(folders.elsewhere, `${fileName}.pdf`);
    writeFileSync(filePath, html);
    return {filePath, numberOfPages: '1'};
  },
};

const textOfHtml = html =>
  html
    .replace(/<style[\s\S]*?<\/style>|<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();

const attachmentAt = (uri, type) => {
  const path = fileURLToPath(uri);
  if (Platform.OS === 'android' && !path.startsWith(folders.cache)) {
    throw new Error(`Failed to find configured root that contains ${path}`);
  }
  const content = readFileSync(path, 'utf8');
  return {
    fileName: basename(path),
    bytes: readFileSync(path),
    type,
    ...(type === 'application/pdf' && {
      html: content,
      text: textOfHtml(content),
    }),
  };
};

// On iOS `open` resolves at once, but the sheet takes up to half a second more to close.
const SLIDE_MS = 500;
let sheetClosesAt = 0;

export const isShareSheetUp = () => Date.now() < sheetClosesAt;

export const RNShare = {
  getConstants: () => ({}),
  isBase64File: async url => url.startsWith('data:'),
  open: async ({url, urls = [url], type, message, subject}) => {
    if (!urls[0] && !message) {
      throw new Error('No `url` or `message` to share');
    }
    const attachment = urls[0] && attachmentAt(urls[0], type);
    if (!device.cancelsShares) {
      device.shares.push({message, subject, ...attachment});
    }
    sheetClosesAt = Date.now() + (Platform.OS === 'ios' ? SLIDE_MS : 0);
    const isResultKnown = Platform.OS === 'ios' || device.chosenAppAnswers;
    return {success: !device.cancelsShares && isResultKnown, message: ''};
  },
};

export const RNCClipboard = {
  addListener: () => {},
  removeListeners: () => {},
  setString: text => {
    if (typeof text !== 'string') {
      throw new Error(
        'Expected argument 0 of method "setString" to be a string',
      );
    }
    device.clipboard = text;
  },
};
