// The calls that other programs may rely on.
import assert from 'node:assert/strict';
import {test} from 'node:test';

import {rectanglePoints} from './geometry/polygons.js';
import * as core from './index.js';

const ROOM = rectanglePoints(4, 3);
const TILE = {tileWidthMm: 300, tileHeightMm: 300};
const NOTCH = [
  {x: 3, y: 2},
  {x: 5, y: 2},
  {x: 5, y: 4},
  {x: 3, y: 4},
];

const CALLS = {
  measureArea: {
    required: {points: ROOM},
    optional: {cutouts: [NOTCH]},
    gives: {areaM2: 11, perimeterM: 14},
  },
  fitLengths: {
    required: {points: ROOM},
    optional: {lengths: [4, 3, 4.02, null]},
    gives: {gapM: 0.02},
  },
  tileQuantity: {
    required: {areaM2: 11, ...TILE},
    optional: {jointMm: 0, wastePercent: 10, tilesPerBox: 8, boxPrice: 19.99},
    gives: {tiles: 135, boxes: 17, cost: 339.83},
  },
  groutKgPerM2: {
    required: {...TILE, tileThicknessMm: 8, jointMm: 3},
    optional: {density: 1.6},
    gives: 0.256,
  },
  priceLines: {
    required: {
      lines: [
        {qty: 12, unitPrice: 25},
        {qty: -1, unitPrice: 25},
      ],
    },
    optional: {vatRate: 20},
    gives: {subtotal: 275, vat: 55, total: 330},
  },
};

const NONSENSE = [NaN, -Infinity, 'wide', true, [[null]], Object.create(null)];

const toMillionths = value => Number(value.toFixed(6));

for (const [name, {required, optional, gives}] of Object.entries(CALLS)) {
  const call = core[name];
  const whole = {...required, ...optional};

  test(`${name} gives its figures`, () => {
    const answer = call(whole);
    const figures = Object.keys(gives).map(key => [
      key,
      toMillionths(answer[key]),
    ]);
    assert.deepEqual(
      typeof gives === 'number' ? answer : Object.fromEntries(figures),
      gives,
    );
  });

  test(`${name} takes null for what may be left out`, () => {
    const nulls = Object.keys(optional).map(key => [key, null]);
    assert.equal(call(required).problem, undefined);
    assert.deepEqual(
      call({...required, ...Object.fromEntries(nulls)}),
      call(required),
    );
  });

  test(`${name} answers nonsense with a problem`, () => {
    const inEachField = Object.keys(whole).flatMap(key =>
      NONSENSE.map(value => ({...whole, [key]: value})),
    );
    for (const given of [undefined, null, ...NONSENSE, ...inEachField]) {
      assert.match(call(given).problem, /\w+ \w+/);
    }
  });
}

test('priceLines gives each line its total, and never guesses at a discount', () => {
  const {lines} = CALLS.priceLines.required;
  assert.deepEqual(
    core.priceLines({lines}).lines.map(({lineTotal}) => lineTotal),
    [300, -25],
  );
  assert.match(
    core.priceLines({lines, discount: {kind: '%', value: 10}}).problem,
    /discount/,
  );
});

test('the package exports its documented names, and no others', () => {
  assert.deepEqual(Object.keys(core), [
    'EMPTY_RECORD_INDEX',
    'avoidSlivers',
    'checkSpare',
    'countTiles',
    'documentFileName',
    'documentHtml',
    'drawSetOut',
    'fitLengths',
    'groutKgPerM2',
    'inRecoveryOrder',
    'jointsOf',
    'layOutTiles',
    'markup',
    'measureArea',
    'parseAmount',
    'parseLength',
    'priceLines',
    'printableFor',
    'sketchArea',
    'tileQuantity',
    'withRecords',
    'zonesOf',
  ]);
});

test('typed text gives a value, and anything else a problem', () => {
  assert.deepEqual(core.parseLength('2400mm'), {value: 2.4});
  assert.deepEqual(core.parseAmount('£1,250.50'), {value: 1250.5});
  for (const given of [undefined, null, '', [12], ...NONSENSE]) {
    assert.match(core.parseLength(given).problem, /^Type a length/);
    assert.match(core.parseAmount(given).problem, /^Type a number/);
  }
});
