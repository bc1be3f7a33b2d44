import {execFileSync} from 'node:child_process';

/** A PDF's text as it is laid out, with a form feed after each page. */
export const pdfText = bytes =>
  execFileSync('pdftotext', ['-layout', '-', '-'], {
    input: bytes,
    encoding: 'utf8',
  });
