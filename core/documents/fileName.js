// Names for shared files. They hold users' text, which must never become a path.
import {referenceOf} from './head.js';

// Sixty characters of four bytes each still fit a file system's 255 bytes.
const MOST_CHARACTERS = 60;
const UNSAFE =
  // eslint-disable-next-line no-control-regex
  /[\s\u0000-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069"#%*/:<>?[\\\]^`{|}]+/g;

export const fileNameOf = (wanted, extension) => {
  const words = wanted
    .replace(new RegExp(`\\.${extension}$`), '')
    .replace(UNSAFE, ' ');
  const stem = [...words.replace(/^[. ]+/, '')]
    .filter(character => !/^[\ud800-\udfff]$/.test(character))
    .slice(0, MOST_CHARACTERS)
    .join('')
    .replace(/[. ]+$/, '');
  return `${stem || 'Document'}.${extension}`;
};

/** "Quote Q-0001 Fern Tiling.pdf". A document with no number gives a `fileMark` in its place. */
export const documentFileName = printable =>
  fileNameOf(
    `${referenceOf(printable)} ${printable.fileMark ?? ''} ${printable.document.business.name}`,
    'pdf',
  );
