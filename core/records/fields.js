// The kinds of field that records are made of. Forms and the server check
// with these same schemas, so every message is written for the tiler.
import * as z from 'zod';

import {formatQuantity} from '../money/format.js';
import {MAX_AMOUNT} from '../money/parseAmount.js';

export const MAX_NAME_LENGTH = 200;
const MAX_TEXT_LENGTH = 20000;

const string = (max, missing) =>
  z
    .string({error: issue => (issue.input == null ? missing : 'Give text.')})
    .max(max, `Keep this to ${formatQuantity(max)} characters.`);

export const idField = z
  .string({error: 'Give an id.'})
  .regex(/^[\w.:-]{1,100}$/, 'An id is 1 to 100 letters, digits or - _ . :');

/** Gives `fallback` for a field that is left out or cleared with null. */
export const withDefault = (schema, fallback) =>
  schema.nullish().transform(value => value ?? fallback);

export const optional = schema => withDefault(schema, null);

export const textField = (max = MAX_NAME_LENGTH) =>
  withDefault(string(max).trim(), '');

/** Not trimmed, because it saves while it is still being typed. */
export const longTextField = withDefault(string(MAX_TEXT_LENGTH), '');

export const requiredText = (missing, max = MAX_NAME_LENGTH) =>
  string(max, missing).trim().min(1, missing);

export const numberField = (min, max, unit = '') => {
  const range = `Enter a number from ${formatQuantity(min)} to ${formatQuantity(max)}${unit}.`;
  return z.number({error: range}).min(min, range).max(max, range);
};

export const wholeField = (min, max) =>
  numberField(min, max).int('Enter a whole number.');

export const percentField = numberField(0, 100, ' %');
export const priceField = numberField(0, MAX_AMOUNT);
export const signedField = numberField(-MAX_AMOUNT, MAX_AMOUNT);

export const flagField = withDefault(
  z.boolean({error: 'Give true or false.'}),
  false,
);

export const choiceField = values =>
  z.enum(values, {error: `Choose one of: ${values.join(', ')}.`});

export const dayField = z.iso.date({error: 'Give a date as YYYY-MM-DD.'});

export const instantField = z.iso.datetime({
  offset: true,
  error: 'Give an ISO date and time.',
});

const blankAsNull = schema =>
  optional(schema).transform(value => (value === '' ? null : value));

export const optionalText = (max = MAX_NAME_LENGTH) =>
  blankAsNull(string(max).trim());

const EMAIL_PROBLEM = 'Enter an email address, such as name@example.com.';
const isEmail = text =>
  z.regexes.unicodeEmail.test(text) && /@.+\../.test(text);

export const requiredEmail = string(254, EMAIL_PROBLEM)
  .trim()
  .refine(isEmail, EMAIL_PROBLEM);

export const emailField = optionalText(254).refine(
  text => text === null || isEmail(text),
  EMAIL_PROBLEM,
);

/** "+44 (0)7700 900-123" becomes "00447700900123". */
export const phoneDigits = text =>
  text
    .replace(/[\s\u00ad\u200e\u200f\u202a-\u202e.\u2010-\u2015-]/g, '')
    .replace(/^(\(?(?:\+|00)\d+\)?)\(0\)/, '$1')
    .replace(/[()]/g, '')
    .replace(/^\+/, '00');

export const phoneField = blankAsNull(string(60).transform(phoneDigits)).refine(
  digits => digits === null || /^\d{3,20}$/.test(digits),
  'Enter a phone number in digits, such as 07700 900123.',
);

// Adds "https://" to a link typed without it, as a browser's address bar shows it.
const withScheme = text =>
  /^[a-z\d-]+(\.[a-z\d-]+)+(\/|$)/i.test(text ?? '') ? `https://${text}` : text;

export const webLinkField = optionalText(2000)
  .transform(withScheme)
  .refine(
    text => text === null || /^https?:\/\/[^\s/]+\.\S+$/i.test(text),
    'Enter a link that starts with https://',
  );

/** Strips the "fieldName: " prefix from a problem, for showing to the user. */
export const withoutFieldName = problem => problem.replace(/^[\w.]+: /, '');

/** The first of zod's errors, as "field: message". */
export const firstProblem = (error, ...prefix) => {
  const [{path, message}] = error.issues;
  const field = [...prefix, ...path].join('.');
  return field ? `${field}: ${message}` : message;
};
