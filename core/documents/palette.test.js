import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';

import {brandPalette, contrastBetween, parseColour} from './palette.js';
import {BRAND_COLOURS} from './suggestions.js';

test('contrast is the WCAG ratio', () => {
  assert.equal(contrastBetween('#000000', '#FFFFFF'), 21);
  assert.equal(contrastBetween('#FFFFFF', '#767676').toFixed(2), '4.54');
});

test('text is readable in any brand colour', () => {
  const colours = fc
    .integer({min: 0, max: 0xffffff})
    .map(rgb => `#${rgb.toString(16).padStart(6, '0')}`);
  fc.assert(
    fc.property(colours, colour => {
      const {paper, tint, brand, onBrand, accent, ink, muted} =
        brandPalette(colour);
      const pairs = [paper, tint].flatMap(ground =>
        [accent, ink, muted].map(text => [text, ground]),
      );
      [[onBrand, brand], ...pairs].forEach(pair =>
        assert.ok(contrastBetween(...pair) >= 4.5, pair.join(' on ')),
      );
      assert.ok(contrastBetween(brand, paper) >= 1.2);
    }),
    {
      seed: 5,
      numRuns: 1000,
      examples: [
        ['#FFFFFF'],
        ['#000000'],
        ['#FFFF00'],
        ['#7A7A7A'],
        ['#FF0000'],
      ],
    },
  );
});

test('a colour that is already readable is printed exactly', () => {
  BRAND_COLOURS.forEach(({value}) =>
    assert.equal(brandPalette(value).brand, value),
  );
});

test('a colour code is read as people paste it', () => {
  for (const typed of ['#aabbcc', ' AABBCC ', '#abc']) {
    assert.deepEqual(parseColour(typed), {value: '#AABBCC'});
  }
  for (const typed of ['', 'green', '#12345', '#123456;}']) {
    assert.match(parseColour(typed).problem, /such as #/);
  }
});
