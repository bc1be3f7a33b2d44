// `node scripts/cut-browser-fonts.js`: copies the app's typeface for the browser, without
// its Devanagari. That is most of each file, and a browser checks all of a file at every start.
import {mkdir, readdir, readFile, writeFile} from 'node:fs/promises';
import {create} from 'fontkit';
import subsetFont from 'subset-font';
import {inProject} from './support/root.js';

const files = await readdir(inProject('src/assets/fonts'));

await mkdir(inProject('web/fonts'), {recursive: true});
for (const file of files.filter(name => name.endsWith('.ttf'))) {
  const whole = await readFile(inProject(`src/assets/fonts/${file}`));
  const letters = String.fromCodePoint(...create(whole).characterSet);
  await writeFile(
    inProject(`web/fonts/${file.replace('.ttf', '.woff2')}`),
    await subsetFont(whole, letters.replace(/\p{Script=Devanagari}/gu, ''), {
      targetFormat: 'woff2',
    }),
  );
}
