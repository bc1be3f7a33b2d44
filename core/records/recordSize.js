// Android cannot read a stored value of 2 MB or more, so one such record would stop the app from
// opening. A queued send holds both a draft and its document, so each may use under half of that.
const MAX_RECORD_BYTES = 900000;

// An upper bound on the UTF-8 size: each non-ASCII character is counted as three bytes.
const bytesIn = text => text.length + 2 * text.replace(/[ -~]+/g, '').length;

// A shortcut: no type has a hundred fields, so a record with only small ones is
// well under the limit.
const isSmall = field =>
  typeof field === 'string'
    ? field.length <= 1000
    : !field || typeof field !== 'object';

/** Why a record or a frozen document is too large to keep, or null. */
export const sizeProblem = (type, value) => {
  if (Object.values(value).every(isSmall)) {
    return null;
  }
  const text = JSON.stringify(value);
  return text.length * 3 > MAX_RECORD_BYTES && bytesIn(text) > MAX_RECORD_BYTES
    ? `This ${type} holds more than ${MAX_RECORD_BYTES / 1000} kB. Shorten it, or split it in two.`
    : null;
};

// Unknown fields are stored unchecked, and very deep ones would overflow the stack when read.
const MAX_DEPTH = 32;

const isDeeperThan = (depth, value) =>
  typeof value === 'object' &&
  value !== null &&
  (depth === 0 ||
    Object.values(value).some(inner => isDeeperThan(depth - 1, inner)));

export const depthProblem = value =>
  isDeeperThan(MAX_DEPTH, value)
    ? `This is nested more than ${MAX_DEPTH} deep.`
    : null;
