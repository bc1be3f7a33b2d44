// Finding things as people type them: in any case, with or without accents,
// and with a phone number or postcode spaced any way.
import {phoneDigits} from '../records/fields.js';
import {phoneReadings} from './phoneNumbers.js';

// Letters that Unicode does not split into a plain letter and a mark.
const PLAIN = {ł: 'l', ø: 'o', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe'};
const IS_ASCII = /^[\s -~]*$/;
// A number copied from a phone's contacts can contain invisible text direction marks.
const INVISIBLE = /[\u00ad\u200e\u200f\u202a-\u202e]/g;
const PHONE_IN_TEXT = /(?:^|\s)[+(]*\d[\d\s().\u2010-\u2015-]{2,}(?=[\s,]|$)/;
const FEWEST_DIGITS = 3;

export const foldText = text => {
  const lower = text.toLowerCase();
  const plain = IS_ASCII.test(lower)
    ? lower
    : lower
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/[łøđıßæœ]/g, letter => PLAIN[letter]);
  return plain.replace(/['‘’]/g, '');
};

export const wordsOf = text =>
  foldText(text)
    .split(/[\s,.;:/()&-]+/)
    .filter(Boolean);

/** What `matcherFor` looks in. With its spaces gone, "bs15ab" finds "BS1 5AB". */
export const searchKeyOf = (...texts) =>
  foldText(texts.filter(Boolean).join('|')).replace(/\s+/g, '');

// A number may be saved with its country code and searched for without it, or the other way round.
const phoneFormsOf = text =>
  phoneReadings(phoneDigits(text))
    .map(({national}) => national)
    .filter(form => form.length > FEWEST_DIGITS);

const soughtWordsOf = text => foldText(text).split(/[\s,|]+/);

/** Returns a test that is true for a search key containing every word of `query`. */
export const matcherFor = query => {
  const words = soughtWordsOf(query);
  const visible = query.replace(INVISIBLE, '');
  const [phone = ''] = PHONE_IN_TEXT.exec(visible) ?? [];
  const phoneForms = phoneFormsOf(phone);
  const otherWords = soughtWordsOf(visible.replace(PHONE_IN_TEXT, ' '));
  return key => {
    const isIn = part => key.includes(part);
    return (
      words.every(isIn) || (phoneForms.some(isIn) && otherWords.every(isIn))
    );
  };
};
