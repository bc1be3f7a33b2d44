import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  netRegionOf,
  regionAreaOf,
  regionWithin,
} from '../../geometry/clipping.js';
import {ringLengthOf} from '../../geometry/polygons.js';
import {avoidSlivers} from './avoidSlivers.js';
import {countTiles, layOutTiles, totalBy} from './layOut.js';
import {cornersOf, patternOn} from './pattern.js';
import {checkSpare} from './spare.js';
import {box, metres} from './testing/faces.js';
import {SET_OUT_STARTS, TILE_PATTERNS} from './tiling.js';

const between = (min, max) => fc.integer({min, max});
const choice = choices => fc.constantFrom(...choices.map(each => each.value));

// Round figures make edges fall exactly on joints, which is where clipping goes wrong.
const size = (min, max) =>
  fc.oneof(
    between(min, max),
    between(Math.ceil(min / 100), max / 100).map(n => n * 100),
  );

const star = fc
  .array(between(400, 1500), {minLength: 3, maxLength: 9})
  .map(radii =>
    metres(
      ...radii.map((radius, at) => {
        const angle = (2 * Math.PI * at) / radii.length;
        return [
          1500 + radius * Math.cos(angle),
          1500 + radius * Math.sin(angle),
        ];
      }),
    ),
  );
const anyBox = fc
  .tuple(size(0, 2000), size(0, 2000), size(50, 1500), size(50, 1500))
  .map(sides => box(...sides));
const room = fc
  .tuple(size(300, 3000), size(300, 3000))
  .map(sides => box(0, 0, ...sides));

const faces = fc.record({
  points: fc.oneof(star, room),
  cutouts: fc.array(anyBox, {maxLength: 3}),
});
const tilings = fc.record({
  tileWidthMm: size(150, 900),
  tileHeightMm: size(150, 900),
  jointMm: fc.constantFrom(0, 1.5, 3, 10),
  pattern: choice(TILE_PATTERNS),
  setOut: fc.option(
    fc.record({
      start: choice(SET_OUT_STARTS),
      turned: fc.boolean(),
      downMm: size(-500, 500),
      acrossMm: fc.record({main: size(-500, 500)}),
    }),
  ),
});

const always = (numRuns, ...property) =>
  fc.assert(fc.property(...property), {seed: 4, numRuns});

// The slow way, which shares nothing with the layout but the pattern: clip every tile nearby,
// with and without its half of the joints.
const clipEveryTile = (face, tiling) => {
  const {tiles, along, across, joint, toFace} = patternOn(face, tiling);
  const region = netRegionOf(face);
  const areaUnder = tile =>
    regionAreaOf(regionWithin(region, [cornersOf(tile).map(toFace)]));
  const clipped = [];
  for (let step = -60; step <= 60; step++) {
    for (let course = -40; course <= 40; course++) {
      for (const {x, y, halfX, halfY} of tiles) {
        const centre = {
          x: x + step * along.x + course * across.x,
          y: y + step * along.y + course * across.y,
        };
        const onFace = toFace(centre);
        if (Math.abs(onFace.x - 1.5) < 2.2 && Math.abs(onFace.y - 1.5) < 2.2) {
          const tileM2 = areaUnder({...centre, halfX, halfY});
          const cellM2 = areaUnder({
            ...centre,
            halfX: halfX + joint / 2,
            halfY: halfY + joint / 2,
          });
          clipped.push({tileM2, jointM2: cellM2 - tileM2});
        }
      }
    }
  }
  return clipped;
};

test('the pieces of any layout, with their joints, add up to the area', () => {
  always(250, faces, tilings, (face, tiling) => {
    const region = netRegionOf(face);
    const {pieces} = layOutTiles(face, tiling);
    const piecesM2 = totalBy(pieces, ({rings}) => regionAreaOf(rings));
    const jointsM2 = totalBy(clipEveryTile(face, tiling), tile => tile.jointM2);
    const missing = regionAreaOf(region) - piecesM2 - jointsM2;
    // An edge may graze a tile by 0.1 mm without cutting it.
    assert.ok(
      Math.abs(missing) <= totalBy(region, ringLengthOf) * 0.0001,
      `${missing} m² is unaccounted for`,
    );
  });
});

test('the tiles needed cover the pieces, at no more than two cuts to a tile', () => {
  always(500, faces, tilings, (face, tiling) => {
    const {pieces, touched, whole, cut, slivers, needed} = layOutTiles(
      face,
      tiling,
    );
    const tileM2 = (tiling.tileWidthMm * tiling.tileHeightMm) / 1e6;
    const piecesM2 = totalBy(pieces, ({rings}) => regionAreaOf(rings));
    assert.equal(pieces.length, touched);
    assert.ok(slivers <= cut);
    assert.ok(needed >= whole + cut / 2 && needed <= touched);
    assert.ok(needed * tileM2 * 1.002 >= piecesM2);
  });
});

test('a straight grid on a rectangle agrees with whole-number arithmetic', () => {
  always(
    500,
    size(100, 6000),
    size(100, 6000),
    size(100, 900),
    between(0, 5),
    (width, height, side, jointMm) => {
      const pitch = side + jointMm;
      const {touched, whole} = countTiles(
        [{points: box(0, 0, width, height), cutouts: []}],
        {tileWidthMm: side, tileHeightMm: side, jointMm},
      );
      const wholeIn = length => Math.floor((length + jointMm) / pitch);
      assert.equal(
        touched,
        Math.ceil(width / pitch) * Math.ceil(height / pitch),
      );
      assert.equal(whole, wholeIn(width) * wholeIn(height));
    },
  );
});

test('avoiding slivers gives fewer of them, or changes nothing', () => {
  always(40, faces, tilings, (face, tiling) => {
    const better = avoidSlivers([face], tiling);
    assert.ok(
      better === tiling ||
        countTiles([face], better).slivers < countTiles([face], tiling).slivers,
    );
  });
});

test('the safe order is the fewest boxes with 5 % spare', () => {
  always(500, between(1, 5000), between(1, 50), (needed, tilesPerBox) => {
    const {safeOrder} = checkSpare({needed, ordered: 0, tilesPerBox});
    const isEnough = ordered => (ordered - needed) * 100 >= ordered * 5;
    assert.equal(safeOrder % tilesPerBox, 0);
    assert.ok(isEnough(safeOrder) && !isEnough(safeOrder - tilesPerBox));
  });
});
