// The kinds of form field: the keypad that each needs, how a saved value is shown in it
// (`show`), and how typed text is parsed (`read`).

/**
 * @typedef {object} FieldDescription
 * One field of a form. The other files in this folder describe each form's fields by name.
 * @property {string} label
 * @property {string} [kind] A key of KINDS. The default is 'text'.
 * @property {object} [schema] A zod schema that the parsed value must pass.
 * @property {boolean} [optional] Whether it may be left blank, giving `blank` or null.
 * @property {(typed: object) => boolean} [when] Whether it is shown, given the form's text.
 * @example {label: 'VAT rate', kind: 'amount', suffix: '%', schema: percentField}
 */

import {amountText, parseAmount} from '~core/money';

const asIs = {show: value => value ?? null, read: value => ({value})};
const words = input => ({
  input,
  show: value => value ?? '',
  read: value => ({value}),
});
const exact = {autoCapitalize: 'none', autoCorrect: false};

const number = (inputMode, minDecimals) => ({
  input: {inputMode, selectTextOnFocus: true},
  show: value => (value == null ? '' : amountText(value, minDecimals)),
  read: (text, {prefix, suffix, inPennies}) =>
    parseAmount(text, {sign: prefix, unit: suffix, inPennies}),
  isNumber: true,
});

const KINDS = {
  text: words({}),
  name: words({autoCapitalize: 'words', autoCorrect: false}),
  multiline: words({multiline: true}),
  email: words({...exact, inputMode: 'email'}),
  phone: words({inputMode: 'tel'}),
  url: words({...exact, inputMode: 'url'}),
  password: words({...exact, secureTextEntry: true}),
  lines: {
    input: {multiline: true, autoCorrect: false},
    show: lines => (lines ?? []).join('\n'),
    read: text => ({
      value: text
        .split('\n')
        .map(line => line.trim())
        .filter(Boolean),
    }),
  },
  amount: number('decimal'),
  money: number('decimal', 2),
  whole: number('numeric'),
  choice: asIs,
  chips: asIs,
  segments: asIs,
  day: asIs,
  switch: {...asIs, show: Boolean},
  picked: asIs,
};

// The number pads have no minus key on iOS.
const SIGNED_KEYPAD = {keyboardType: 'numbers-and-punctuation'};

const kindOf = field => KINDS[field.kind ?? 'text'];

export const keypadOf = field =>
  field.signed ? SIGNED_KEYPAD : kindOf(field).input;

export const typedOf = (field, value) =>
  field.format && value != null
    ? field.format(value)
    : kindOf(field).show(value);

/**
 * Parses typed text and checks it against the field's schema: `{value}`, or `{problem, offers}`.
 */
export const readField = (field, typed) => {
  const kind = kindOf(field);
  const isBlank = typed === null || (kind.isNumber && typed.trim() === '');
  if (isBlank) {
    const missing = kind.isNumber ? 'Enter a number.' : 'Choose one.';
    return field.optional
      ? {value: field.blank ?? null}
      : {problem: field.missing ?? missing};
  }
  const read = field.parse ? field.parse(typed) : kind.read(typed, field);
  if (read.problem || !field.schema) {
    return read;
  }
  const {data, error} = field.schema.safeParse(read.value);
  return error ? {problem: error.issues[0].message} : {value: data};
};

export const isShown = (field, typed) => field.when?.(typed) ?? true;

/** A whole form's `values` and `problems`, by field name. Hidden fields are left out. */
export const readFields = (fields, typed, check) => {
  const values = {};
  const problems = {};
  Object.entries(fields).forEach(([name, field]) => {
    if (isShown(field, typed)) {
      const given = typed[name] === undefined ? typedOf(field) : typed[name];
      const {value, problem, offers} = readField(field, given);
      if (problem) {
        problems[name] = {type: 'rule', message: problem, offers};
      } else {
        values[name] = value;
      }
    }
  });
  if (check && Object.keys(problems).length === 0) {
    Object.entries(check(values) || {})
      .filter(([, message]) => message)
      .forEach(([name, message]) => {
        problems[name] = {type: 'rule', message};
      });
  }
  return {values, problems, isValid: Object.keys(problems).length === 0};
};
