// Cuts the documents' typefaces down to the characters that they print, and
// records each character's width, which is what pagination measures with.
// Run it after changing the faces or ranges: node scripts/cut-document-fonts.js
import {readFile, writeFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {create} from 'fontkit';
import subsetFont from 'subset-font';

const LATIN = [
  [0x20, 0x7e],
  [0xa0, 0x17f],
  [0x218, 0x21b],
  [0x2010, 0x2015],
  [0x2018, 0x201e],
  [0x2022, 0x2022],
  [0x2026, 0x2026],
  [0x2032, 0x2033],
  [0x20a0, 0x20bf],
  [0x2122, 0x2122],
  [0x2212, 0x2212],
];
const WELSH = [
  [0x1e80, 0x1e85],
  [0x1ef2, 0x1ef3],
];
const CHARACTERS = [...LATIN, ...WELSH].flatMap(([from, to]) =>
  Array.from({length: to - from + 1}, (_, at) =>
    String.fromCodePoint(from + at),
  ),
);

const SOURCES = {
  regular: 'inter/400Regular/Inter_400Regular.ttf',
  strong: 'inter/600SemiBold/Inter_600SemiBold.ttf',
  serif: 'newsreader/500Medium/Newsreader_500Medium.ttf',
};

const require = createRequire(import.meta.url);

const cut = async source => {
  const whole = await readFile(require.resolve(`@expo-google-fonts/${source}`));
  const font = create(whole);
  const covered = CHARACTERS.filter(character =>
    font.hasGlyphForCodePoint(character.codePointAt(0)),
  );
  // Figures may be set plain or tabular, so a character counts at its widest.
  const widthOf = character =>
    Math.max(
      font.layout(character).advanceWidth,
      /\d/.test(character) ? font.layout(character, ['tnum']).advanceWidth : 0,
    );
  const woff2 = await subsetFont(whole, covered.join(''), {
    targetFormat: 'woff2',
    keepFeatures: ['kern', 'tnum'],
    noHinting: true,
  });
  return {
    characters: covered.join(''),
    widths: covered.map(character =>
      Math.ceil((widthOf(character) * 1000) / font.unitsPerEm),
    ),
    woff2: woff2.toString('base64'),
  };
};

const faces = await Promise.all(
  Object.entries(SOURCES).map(
    async ([name, source]) =>
      `  ${name}: ${JSON.stringify(await cut(source))},`,
  ),
);

await writeFile(
  new URL('../core/documents/type/faces.generated.js', import.meta.url),
  `/* eslint-disable */
// Made by scripts/cut-document-fonts.js. Widths are thousandths of an em.
// Inter and Newsreader, under the SIL Open Font License: see OFL.txt.
export const FACES = {
${faces.join('\n')}
};
`,
);
