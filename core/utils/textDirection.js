// Figures that follow Hebrew or Arabic letters take their direction: "שרה, 3 × £50" is
// drawn with the 3 to the left of the name. Wrapping the name in Unicode's invisible
// isolate characters prevents that.
const LETTER = '[\\u0590-\\u08ff\\ufb1d-\\ufdff\\ufe70-\\ufefc]';
const OUR_WORDING = 'A-Za-z·£€$';
// A browser takes a line's direction from its first letter, even an isolated one.
const LEFT_TO_RIGHT_MARK = '\u200e';

const RIGHT_TO_LEFT = new RegExp(LETTER);
const MIXED = new RegExp(`[${OUR_WORDING}]`);
const RUN = new RegExp(`${LETTER}(?:[^${OUR_WORDING}\\n]*${LETTER})?`, 'g');

/** A name that is to go into a sentence. */
export const isolated = name =>
  RIGHT_TO_LEFT.test(name) ? `\u2068${name}\u2069` : name;

/** A sentence that may have such names in it. Text that is all in such a script is left alone. */
export const withNamesIsolated = text =>
  RIGHT_TO_LEFT.test(text) && MIXED.test(text)
    ? `${LEFT_TO_RIGHT_MARK}${text.replace(RUN, isolated)}`
    : text;
