// Measures and breaks text with the embedded fonts' own widths. The printer is
// given finished lines, so a page holds the same on every phone and server.
import {FACES} from './faces.generated.js';
import {TYPE} from './styles.js';

// A character that our fonts lack is drawn by the device, so it is given more
// room than it can need: letters first, then ideographs and emoji.
const UNKNOWN_LETTER = 850;
const UNKNOWN_SYMBOL = 1400;
const FIRST_SYMBOL = 0x2190;

// Kerning tightens real words, but can loosen a run such as WWW.
const KERNING_ALLOWANCE = 1.06;

const widthTables = {};

/** Widths by UTF-16 code. */
const widthsIn = face => {
  if (!widthTables[face]) {
    const {characters, widths} = FACES[face];
    const table = new Uint16Array(0x10000)
      .fill(UNKNOWN_LETTER)
      .fill(UNKNOWN_SYMBOL, FIRST_SYMBOL);
    widths.forEach((width, at) => (table[characters.charCodeAt(at)] = width));
    widthTables[face] = table;
  }
  return widthTables[face];
};

export const textWidth = (style, text) => {
  const {face, size, tracking} = TYPE[style];
  const widths = widthsIn(face);
  let total = 0;
  for (let at = 0; at < text.length; at++) {
    total += widths[text.charCodeAt(at)];
  }
  return (total / 1000 + tracking * text.length) * size;
};

export const paragraphsOf = text =>
  text
    .normalize('NFC')
    .trim()
    .split(/\r\n|[\n\r\v\f\u0085\u2028\u2029]/);

/** The parts of a word that is longer than a line, such as a web address. */
const piecesOf = (style, word, width) => {
  const pieces = [''];
  let used = 0;
  for (const character of word) {
    const needed = textWidth(style, character) * KERNING_ALLOWANCE;
    if (used > 0 && used + needed > width) {
      pieces.push('');
      used = 0;
    }
    pieces[pieces.length - 1] += character;
    used += needed;
  }
  return pieces;
};

const breakParagraph = (style, paragraph, width) => {
  const space = textWidth(style, ' ');
  const lines = [];
  let room = 0;
  for (const word of paragraph.trim().split(/[ \t]+/)) {
    const needed = textWidth(style, word);
    if (space + needed <= room) {
      lines[lines.length - 1] += ` ${word}`;
      room -= space + needed;
    } else {
      lines.push(...(needed > width ? piecesOf(style, word, width) : [word]));
      room = needed > width ? 0 : width - needed;
    }
  }
  return lines;
};

export const breakLines = (style, text, width) =>
  paragraphsOf(text).flatMap(paragraph =>
    breakParagraph(style, paragraph, width),
  );

/**
 * For text that must stay in one piece, such as an address: blank lines go, and
 * more than `most` lines run on, so that no field can outgrow a page.
 */
export const tidyLines = (text, most) => {
  const lines = paragraphsOf(text ?? '')
    .map(line => line.trim())
    .filter(Boolean);
  return lines.join(lines.length > most ? ', ' : '\n');
};

const MOST_REPEATED = 48;

/** A name as it is repeated at the top of later pages. */
export const shortened = name => {
  const characters = [...name];
  return characters.length > MOST_REPEATED
    ? `${characters.slice(0, MOST_REPEATED).join('')}…`
    : name;
};
