import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';

import {breakLines, textWidth} from '../type/measure.js';
import {figure, text} from './boxes.js';
import {paginate} from './paginate.js';

const ROOM = {width: 300, firstRoom: 300, laterRoom: 500};

const block = (name, height, more) => ({box: figure(name, height), ...more});
const namesOn = pages =>
  pages.map(page => page.map(({content}) => />([^<]*)</.exec(content)[1]));

test('every block is placed once, in order, within its page and beside its partner', () => {
  const blocks = fc.array(
    fc.record({
      height: fc.integer({min: 1, max: 220}),
      space: fc.nat(24),
      keep: fc.boolean(),
    }),
    {maxLength: 60, size: 'max'},
  );
  fc.assert(
    fc.property(blocks, shapes => {
      // Only pairs are kept together, and any pair fits a page.
      const given = shapes.map(({height, space, keep}, at) =>
        block(String(at), height, {space, keep: keep && at % 2 === 0}),
      );
      const pages = paginate(given, ROOM);
      const names = namesOn(pages).map(page => page.map(Number));
      assert.deepEqual(
        names.flat(),
        shapes.map((_, at) => at),
      );
      names.forEach((page, number) => {
        const used = page.reduce(
          (sum, at, place) =>
            sum + shapes[at].height + pages[number][place].space,
          0,
        );
        assert.ok(used <= (number === 0 ? ROOM.firstRoom : ROOM.laterRoom));
        assert.ok(number === names.length - 1 || !given[page.at(-1)]?.keep);
      });
    }),
    {seed: 5},
  );
});

test('totals take the last row with them, under its repeated heading', () => {
  const carry = [figure('head', 20)];
  const blocks = [
    block('one', 140, {carry}),
    block('two', 140, {carry}),
    block('totals', 60, {clings: true}),
  ];
  assert.deepEqual(namesOn(paginate(blocks, ROOM)), [
    ['one'],
    ['head', 'two', 'totals'],
  ]);
});

test('a paragraph leaves no single line on either page', () => {
  const paragraph = {box: text('body', 'a\nb\nc\nd'), splits: true};
  const after = used => namesOn(paginate([block('x', used), paragraph], ROOM));
  assert.deepEqual(after(300 - 18), [['x'], ['a', 'b', 'c', 'd']]);
  assert.deepEqual(after(300 - 3 * 18), [
    ['x', 'a', 'b'],
    ['c', 'd'],
  ]);
});

test('breaking lines loses nothing, and no line is too wide', () => {
  fc.assert(
    fc.property(
      fc.string({unit: 'grapheme', maxLength: 300, size: 'max'}),
      fc.integer({min: 40, max: 600}),
      (words, width) => {
        const lines = breakLines('body', words, width);
        const unspaced = value => value.replace(/[\s\u0085]/g, '');
        assert.equal(
          unspaced(lines.join('')),
          unspaced(words.normalize('NFC')),
        );
        lines.forEach(line =>
          assert.ok(textWidth('body', line) <= width + 1e-6),
        );
      },
    ),
    {seed: 5},
  );
});
