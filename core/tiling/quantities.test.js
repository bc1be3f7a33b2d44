import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  adhesiveQuantity,
  groutKgPerM2,
  groutQuantity,
  levellerQuantity,
  rectangleQuantity,
  tileQuantity,
  trimQuantity,
} from './quantities.js';

const tiling = (areaM2, tileWidthMm, tileHeightMm, jointMm, rest) => ({
  areaM2,
  tileWidthMm,
  tileHeightMm,
  jointMm,
  ...rest,
});

test('tiles and boxes for known rooms', () => {
  const cases = [
    [11, 300, 300, 0, 10, 8, 135, 17],
    [17.2, 600, 300, 2, 10, 8, 105, 14],
    [3.37, 330, 330, 3, 15, 9, 35, 4],
    [18.8, 600, 600, 3, 10, 3, 57, 19],
    [2.16, 200, 100, 2, 20, 25, 126, 6],
    [0, 200, 100, 2, 20, 25, 0, 0],
  ];
  for (const [m2, w, h, joint, waste, tilesPerBox, tiles, boxes] of cases) {
    const rest = {wastePercent: waste, tilesPerBox, boxPrice: 10};
    assert.deepEqual(tileQuantity(tiling(m2, w, h, joint, rest)), {
      tiles,
      boxes,
      cost: boxes * 10,
    });
  }
});

test('an exact fit takes no extra tile', () => {
  assert.equal(tileQuantity(tiling(18, 600, 600, 0)).tiles, 55);
  assert.equal(tileQuantity(tiling(9, 300, 300, 0)).tiles, 110);
});

test('tile counts agree with whole-number arithmetic', () => {
  const up = (top, bottom) => (top + bottom - 1n) / bottom;
  // Round sizes make exact fits, where floating point goes wrong, common.
  const side = fc.oneof(
    fc.integer({min: 5, max: 1200}),
    fc.constantFrom(100, 200, 300, 600),
  );
  fc.assert(
    fc.property(
      fc.oneof(
        fc.nat(250000),
        fc.nat(100).map(n => n * 900),
      ),
      side,
      side,
      fc.oneof(fc.nat(100), fc.constant(0)),
      fc.nat(50),
      fc.integer({min: 1, max: 100}),
      (hundredths, w, h, jointTenths, wastePercent, tilesPerBox) => {
        const tiles = up(
          BigInt(hundredths * (100 + wastePercent)) * 10000n,
          BigInt((w * 10 + jointTenths) * (h * 10 + jointTenths)),
        );
        const rest = {wastePercent, tilesPerBox};
        assert.deepEqual(
          tileQuantity(tiling(hundredths / 100, w, h, jointTenths / 10, rest)),
          {
            tiles: Number(tiles),
            boxes: Number(up(tiles, BigInt(tilesPerBox))),
            cost: 0,
          },
        );
      },
    ),
    {seed: 1, numRuns: 2000},
  );
});

test('a figure out of range is named', () => {
  const cases = [
    ['wastePercent', 51, /Waste must be between 0 and 50 %/],
    ['wastePercent', -1, /Waste/],
    ['tileWidthMm', 0, /tile width/],
    ['tilesPerBox', 0, /Tiles per box/],
    ['tilesPerBox', 2.5, /whole number/],
    ['areaM2', -1, /area/],
    ['areaM2', NaN, /area/],
    ['areaM2', Infinity, /area/],
    ['boxPrice', -1, /price/],
  ];
  for (const [field, value, message] of cases) {
    const answer = tileQuantity(tiling(11, 300, 300, 0, {[field]: value}));
    assert.equal(answer.field, field);
    assert.match(answer.problem, message);
    assert.doesNotMatch(answer.problem, /NaN|Infinity/);
  }
  assert.ok(tileQuantity().problem);
  assert.equal(groutKgPerM2(tiling(1, 0, 100, 2)).field, 'tileWidthMm');
});

test("grout coverage matches makers' tables", () => {
  const small = tiling(1, 100, 100, 2, {tileThicknessMm: 7});
  const wide = tiling(1, 150, 150, 5, {tileThicknessMm: 5, density: 1.75});
  assert.equal(groutKgPerM2(small), 0.448);
  assert.equal(groutKgPerM2(wide).toFixed(2), '0.58');
});

test('bags and lengths round up, and an exact fit does not', () => {
  const grout = {tileThicknessMm: 9, bagKg: 5, bagPrice: 14};
  assert.deepEqual(groutQuantity(tiling(17.2, 600, 300, 2, grout)), {
    kg: 2.72,
    bags: 1,
    cost: 14,
  });
  const adhesive = (areaM2, kgPerM2) =>
    adhesiveQuantity({areaM2, kgPerM2, bagKg: 20}).bags;
  assert.equal(adhesive(18.8, 6.6), 7);
  assert.equal(adhesive(50, 4), 11);
  assert.equal(levellerQuantity({areaM2: 18.8, depthMm: 3, bagKg: 20}).bags, 5);
  assert.equal(trimQuantity({edgeM: 5.6, trimLengthM: 2.5}).lengths, 3);
  assert.equal(trimQuantity({edgeM: 8.4, trimLengthM: 2.8}).lengths, 3);
});

test('a rectangle rounds once, to 0.01 m²', () => {
  assert.deepEqual(
    rectangleQuantity({lengthM: 1.15, widthM: 0.7, m2Price: 50}),
    {
      areaM2: 0.81,
      perimeterM: 3.7,
      cost: 40.5,
    },
  );
});
