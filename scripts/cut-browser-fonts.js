// `node scripts/cut-browser-fonts.js`: copies the app's typeface for the browser, with the
// Devanagari glyphs in files of their own. They are most of each font, and a browser validates
// the whole of a font file before it uses any of it.
import {mkdir, readdir, readFile, writeFile} from 'node:fs/promises';
import {create} from 'fontkit';
import subsetFont from 'subset-font';
import {inProject} from './support/root.js';

// Keep the Devanagari range the same as its `unicode-range` in web/fonts.css.
const PARTS = {
  '': /[^\u0900-\u097f]/gu,
  '-Devanagari': /[\u0900-\u097f]|\u200c|\u200d/gu,
};

const files = await readdir(inProject('src/assets/fonts'));

await mkdir(inProject('web/fonts'), {recursive: true});
for (const file of files.filter(name => name.endsWith('.ttf'))) {
  const whole = await readFile(inProject(`src/assets/fonts/${file}`));
  const letters = String.fromCodePoint(...create(whole).characterSet);
  for (const [part, wanted] of Object.entries(PARTS)) {
    await writeFile(
      inProject(`web/fonts/${file.replace('.ttf', `${part}.woff2`)}`),
      await subsetFont(whole, letters.match(wanted).join(''), {
        targetFormat: 'woff2',
      }),
    );
  }
}
