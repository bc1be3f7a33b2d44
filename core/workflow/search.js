// Finding things as people type them: in any case, with or without accents,
// and with a phone number or postcode spaced any way.
import {phoneDigits} from '../records/fields.js';

// Letters that Unicode does not split into a plain letter and a mark.
const PLAIN = {ł: 'l', ø: 'o', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe'};
const IS_ASCII = /^[\s -~]*$/;
const LOOKS_LIKE_PHONE = /^[+(]*\d[\d\s().-]{2,}$/;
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

/** What `matcherFor` looks in. With its spaces gone, "bs15ab" finds "BS1 5AB". */
export const searchKeyOf = (...texts) =>
  foldText(texts.filter(Boolean).join('|')).replace(/\s+/g, '');

// A number may be saved with its country code and sought without, or the other way round.
const phoneFormsOf = query => {
  const digits = phoneDigits(query);
  const bare = digits.replace(/^0+/, '');
  const national = digits.startsWith('00')
    ? [1, 2, 3].map(codeLength => `|0${bare.slice(codeLength)}`)
    : [];
  return [bare, ...national].filter(form => form.length > FEWEST_DIGITS);
};

/** A test of a search key, true where every word of `query` is in it. */
export const matcherFor = query => {
  const sought = query.trim();
  const words = foldText(sought).split(/[\s,|]+/);
  const phones = LOOKS_LIKE_PHONE.test(sought) ? phoneFormsOf(sought) : [];
  return key => {
    const isIn = part => key.includes(part);
    return words.every(isIn) || phones.some(isIn);
  };
};
