import assert from 'node:assert/strict';
import {describe, it} from 'node:test';

import fc from 'fast-check';

import {netAreaOf, netRegionOf, regionAreaOf} from './clipping.js';
import {arcPoints, circlePoints} from './curves.js';
import {measureArea} from './measureArea.js';
import {rectanglePoints as box, ringAreaOf} from './polygons.js';
import {
  assertNear,
  metres,
  ring,
  SEEDED,
  starRooms,
  steppedRooms,
} from './testing/shapes.js';
import {plus, towards, turnedBy} from './vectors.js';

const ROOM = box(4, 3);
const areaLess = (...cutouts) => measureArea({points: ROOM, cutouts}).areaM2;

const cutouts = fc.array(
  fc
    .tuple(starRooms(0.2, 1.5), metres(-4, 4), metres(-4, 4))
    .map(([points, x, y]) => points.map(point => plus(point, {x, y}))),
  {maxLength: 5},
);
const rooms = fc.record({points: fc.oneof(starRooms(), steppedRooms), cutouts});

describe('measureArea', () => {
  it('measures an L', () => {
    const points = ring(0, 0, 4, 0, 4, 2, 3, 2, 3, 3, 0, 3);
    assert.deepEqual(measureArea({points}), {areaM2: 11, perimeterM: 14});
  });

  it('takes off only floor that is there, and only once', () => {
    assert.equal(areaLess(box(1, 1, 1, 1), box(1, 1, 1.5, 1)), 10.5);
    assert.equal(areaLess(box(1, 1, 3.5, 1)), 11.5);
    assert.equal(areaLess(box(1, 1), box(1, 1, 1, 0)), 10);
    assert.equal(areaLess(box(2, 2, 1, 1), box(1, 1, 1.5, 1.5).reverse()), 8);
    assert.equal(areaLess(box(1, 1, 4, 0), box(1, 1, 9, 9)), 12);
    assert.equal(areaLess(box(6, 5, -1, -1)), 0);
  });

  it('rounds a half up, whatever floating point makes of it', () => {
    assert.equal(measureArea({points: box(1.005, 1)}).areaM2, 1.01);
    assert.equal(measureArea({points: box(2.35, 1.9)}).areaM2, 4.47);
  });

  for (const [fault, points, message] of [
    [
      'a bow tie',
      ring(0, 0, 4, 3, 4, 0, 0, 3),
      /crosses itself where AB meets CD/,
    ],
    ['a straight line', ring(0, 0, 2, 0, 4, 0), /crosses itself/],
    ['a spike', ring(0, 0, 4, 0, 6, 0, 4, 0, 4, 3), /crosses itself/],
    [
      'a corner on a wall',
      ring(0, 0, 4, 0, 4, 3, 2, 0, 0, 3),
      /crosses itself/,
    ],
    ['two corners', ring(0, 0, 4, 0), /at least 3 corners/],
    ['a 9 mm edge', box(4, 0.009), /edge BC must be between 0.01 m and 50 m/],
    ['a 51 m edge', box(51, 3), /edge AB must be between/],
    ['a missing figure', ring(0, 0, 4, NaN, 4, 3), /at corner 2/],
    ['no points', undefined, /at least 3 corners/],
    [
      'too many points',
      Array(1001).fill({x: 0, y: 0}),
      /more than 1000 points/,
    ],
  ]) {
    it(`refuses ${fault}`, () =>
      assert.match(measureArea({points}).problem, message));
  }

  it('takes edges at both limits, and up to fifty cut-outs', () => {
    assert.equal(measureArea({points: box(50, 0.01)}).areaM2, 0.5);
    const many = Array.from({length: 51}, (_, i) => box(0.05, 1, i * 0.07, 1));
    assert.equal(areaLess(...many.slice(1)), 9.5);
    assert.match(
      measureArea({points: ROOM, cutouts: many}).problem,
      /up to 50 cut-outs/,
    );
  });

  it('names a cut-out that crosses itself', () => {
    const crossed = [box(1, 1), ring(1, 1, 2, 2, 2, 1, 1, 2)];
    assert.match(
      measureArea({points: ROOM, cutouts: crossed}).problem,
      /^Cut-out 2 crosses/,
    );
  });

  it('does not change with rotation, direction or starting corner', () =>
    fc.assert(
      fc.property(
        rooms,
        metres(0, 7),
        fc.boolean(),
        fc.nat(20),
        (room, angle, isReversed, start) => {
          const redrawn = points => {
            const turned = points.map(point => turnedBy(point, towards(angle)));
            const at = start % points.length;
            const shifted = [...turned.slice(at), ...turned.slice(0, at)];
            return isReversed ? shifted.reverse() : shifted;
          };
          const other = {
            points: redrawn(room.points),
            cutouts: room.cutouts.map(redrawn).reverse(),
          };
          assertNear(netAreaOf(other), netAreaOf(room), 5e-4);
          assertNear(measureArea(other).areaM2, netAreaOf(room), 0.0055);
        },
      ),
      SEEDED,
    ));

  it('agrees with clipping every cut-out at once', () =>
    fc.assert(
      fc.property(rooms, room =>
        assertNear(netAreaOf(room), regionAreaOf(netRegionOf(room)), 5e-4),
      ),
      SEEDED,
    ));
});

describe('curves', () => {
  it('enclose the area of the true arc', () => {
    const [from, to] = ring(0, 0, 4, 0);
    assertNear(ringAreaOf([from, ...arcPoints(from, to, 2), to]), 2 * Math.PI);
    // Radius 2.5, so the segment is the sector less a 4 × 1.5 triangle.
    const segment = 2.5 ** 2 * Math.asin(0.8) - 3;
    assertNear(ringAreaOf([from, ...arcPoints(from, to, -1), to]), segment);
    assertNear(ringAreaOf(circlePoints(3)), Math.PI * 1.5 ** 2);
  });
});
