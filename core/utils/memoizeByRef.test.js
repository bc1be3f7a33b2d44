import assert from 'node:assert/strict';
import {test} from 'node:test';

import {memoizeByRef} from './memoizeByRef.js';

test('a result is reused until the object or another argument changes', () => {
  const scaled = memoizeByRef(({width}, scale) => ({width: width * scale}));
  const tile = {width: 300};
  const first = scaled(tile, 2);
  assert.equal(scaled(tile, 2), first);
  assert.notEqual(scaled({...tile}, 2), first);
  assert.deepEqual(scaled(tile, 3), {width: 900});
  assert.deepEqual(scaled(tile), {width: NaN});
});

test('the index and list that `map` passes do not spoil the cache', () => {
  const copyOf = memoizeByRef(tile => ({...tile}));
  const tile = {width: 300};
  const [first, second] = [tile, tile].map(copyOf);
  assert.equal(second, first);
  assert.equal(copyOf(tile), first);
});
