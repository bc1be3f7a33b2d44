// Reads PDFs back with Poppler's tools.
import {execFileSync} from 'node:child_process';
import {
  chromiumProgram,
  pdfTextProgram,
} from '../../../scripts/support/programs.js';

/** The options of a test that prints and reads a PDF. */
export const needsPrinting = {
  skip:
    !(chromiumProgram() && pdfTextProgram()) && 'needs Chromium and Poppler',
};

export const poppler = (program, args, bytes) =>
  execFileSync(program, args, {input: bytes, maxBuffer: 64e6});

/** Each page's text, as it is laid out. */
export const pdfPages = bytes =>
  String(poppler('pdftotext', ['-layout', '-', '-'], bytes))
    .split('\f')
    .slice(0, -1);

const tableRows = output =>
  String(output)
    .trim()
    .split('\n')
    .slice(2)
    .map(line => line.trim().split(/\s+/));

/** `{name, isEmbedded}` for each font. */
export const pdfFonts = bytes =>
  tableRows(poppler('pdffonts', ['-'], bytes)).map(cells => ({
    name: cells[0].replace(/^\w{6}\+/, ''),
    isEmbedded: cells.at(-5) === 'yes',
  }));

/** Each picture's pixels, and how densely it is printed across and down. */
export const pdfPictures = bytes =>
  tableRows(poppler('pdfimages', ['-list', '-'], bytes)).map(cells => ({
    width: Number(cells[3]),
    height: Number(cells[4]),
    acrossPpi: Number(cells.at(-4)),
    downPpi: Number(cells.at(-3)),
  }));
