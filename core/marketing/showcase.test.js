import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  fillShowcase,
  placeInShowcase,
  SHOWCASE_LAYOUTS,
  showcaseCaptionFor,
  suggestedLayoutFor,
  suggestedPhotoIds,
} from './showcase.js';

const photosOf = kinds =>
  kinds.map((kind, at) => ({id: `${kind}-${at}`, kind}));
const idsIn = filled => Object.values(filled).map(photo => photo?.id);

test('a post starts from the newest finished work, and keeps one photo from before', () => {
  const photos = photosOf([
    'before',
    'before',
    'progress',
    ...Array(6).fill('after'),
  ]);
  assert.deepEqual(suggestedPhotoIds(photos), [
    'after-8',
    'after-7',
    'after-6',
    'after-5',
    'after-4',
    'before-1',
  ]);
  assert.equal(suggestedLayoutFor(photos), 'beforeAfter');
  assert.equal(suggestedLayoutFor(photos.slice(2)), 'grid');
  assert.equal(suggestedLayoutFor(photos.slice(0, 3)), 'single');
});

test('before and after go by kind, or else by age', () => {
  for (const [kinds, expected] of [
    [
      ['after', 'progress', 'before'],
      ['before-2', 'after-0'],
    ],
    [
      ['progress', 'progress', 'progress'],
      ['progress-0', 'progress-2'],
    ],
  ]) {
    const newestFirst = photosOf(kinds).reverse();
    assert.deepEqual(idsIn(fillShowcase('beforeAfter', newestFirst)), expected);
  }
});

test('any photo can go in any place, and none is ever shown twice', () => {
  const kinds = fc.array(fc.constantFrom('before', 'progress', 'after'), {
    minLength: 1,
    maxLength: 6,
  });
  const layouts = fc.constantFrom(...Object.keys(SHOWCASE_LAYOUTS));
  const moves = fc.array(fc.tuple(fc.nat(), fc.nat()), {minLength: 1});
  fc.assert(
    fc.property(kinds.map(photosOf), layouts, moves, (picked, layout, taps) => {
      const places = SHOWCASE_LAYOUTS[layout].flat();
      let filled = fillShowcase(layout, picked);
      for (const [where, which] of taps) {
        const place = places[where % places.length];
        const {id} = picked[which % picked.length];
        filled = fillShowcase(
          layout,
          picked,
          placeInShowcase(filled, place, id),
        );
        const shown = idsIn(filled).filter(Boolean);
        assert.equal(filled[place].id, id);
        assert.equal(new Set(shown).size, shown.length);
        assert.equal(shown.length, Math.min(places.length, picked.length));
      }
    }),
    {seed: 1},
  );
});

test('a caption with no type or town takes nothing from the title or the address', () => {
  const job = {
    title: 'Ann’s hall',
    siteAddress: '1 Example Road',
    jobType: '',
    town: '',
  };
  assert.match(
    showcaseCaptionFor(job, {name: 'Example Tiling'}),
    /^Our latest job, tiled by Example Tiling\. /,
  );
});
