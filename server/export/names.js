// Names for the files and folders in an export, which must unzip on any system.
import {recordIn} from '../../core/records/index.js';

// A mark or a joiner is part of its word: without its vowel signs, "शर्मा" is another name.
const WORD = /[\p{L}\p{N}-](?:[\p{L}\p{M}\p{N}-]|\p{Join_Control})*/gu;

// Most systems allow 255 bytes, and a folder's name holds two of these.
const LONGEST_BYTES = 100;

const graphemes = new Intl.Segmenter();

export const plainName = text => {
  const words = text.normalize().match(WORD) ?? [];
  let name = '';
  for (const {segment} of graphemes.segment(words.join(' '))) {
    if (Buffer.byteLength(name + segment) > LONGEST_BYTES) {
      break;
    }
    name += segment;
  }
  return name.trim();
};

/** A folder for each of these jobs, by id, such as "Bathroom - Ann Example". No two are the same. */
export const jobFolderNames = (recordIndex, jobIds) => {
  const uses = new Map();
  const nameOf = jobId => {
    const {title, customerId} = recordIn(recordIndex, 'job', jobId);
    const customer = recordIn(recordIndex, 'customer', customerId);
    const name = `${plainName(title) || 'Job'} - ${plainName(customer?.name ?? '') || 'Customer'}`;
    // Windows and macOS ignore case.
    const key = name.toUpperCase();
    uses.set(key, (uses.get(key) ?? 0) + 1);
    return uses.get(key) === 1 ? name : `${name} (${uses.get(key)})`;
  };
  return new Map([...new Set(jobIds)].map(id => [id, nameOf(id)]));
};
