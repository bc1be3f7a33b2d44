import assert from 'node:assert/strict';
import {describe, it} from 'node:test';

import fc from 'fast-check';

import {measureArea} from '../measureArea.js';
import {rectanglePoints as box, ringAreaOf} from '../polygons.js';
import {
  assertNear,
  metres,
  ring,
  SEEDED,
  sidesOf,
  starRooms,
  steppedRooms,
} from '../testing/shapes.js';
import {distance} from '../vectors.js';
import {fitLengths} from './fitLengths.js';

const ROUGH_L = ring(0, 0, 5, 0, 5, 3, 3, 3, 3, 4.4, 0, 4.4);
const KITCHEN = [5.2, 3.001, 2.26, 1.56, 3.001, 4.52];

const assertSides = (points, lengths) =>
  sidesOf(points).forEach((side, i) => assertNear(side, lengths[i] ?? side));

describe('fitLengths', () => {
  it('scales the whole sketch by the first length', () => {
    const {points, gapM} = fitLengths({points: ROUGH_L, lengths: [null, 1.5]});
    assertSides(points, [2.5, 1.5, 1, 0.7, 1.5, 2.2]);
    assert.equal(gapM, 0);
  });

  it('gives the slack to untyped edges, and says which of them follow', () => {
    const fit = fitLengths({points: ROUGH_L, lengths: [4, 2, 1, 1]});
    assertSides(fit.points, [4, 2, 1, 1, 3, 3]);
    assert.deepEqual([fit.workedOut, fit.bendDegrees], [[4, 5], 0]);
    assert.deepEqual(
      fitLengths({points: ROUGH_L, lengths: [4, 2, 1]}).workedOut,
      [4],
    );
  });

  it('keeps every length of a room that is out of square', () => {
    const fit = fitLengths({points: ROUGH_L, lengths: KITCHEN});
    assertSides(fit.points, KITCHEN);
    assertNear(fit.gapM, Math.hypot(0.061, 0.041));
    assertNear(ringAreaOf(fit.points), 20.27, 0.01);
    assert.ok(fit.bendDegrees < 1);
    assert.equal(fit.slip, null);
  });

  it('shares the bending out evenly', () => {
    const fit = fitLengths({points: box(4, 3), lengths: [4.06, 3, 4, 3]});
    const [a, b, c, d] = fit.points;
    assertNear(distance(a, c), distance(b, d));
    assertNear(fit.bendDegrees, (Math.asin(0.01) * 180) / Math.PI);
  });

  it('pins the true shape by its diagonals', () => {
    const diagonals = [
      {from: 1, to: 3, lengthM: 3.753},
      {from: 0, to: 3, lengthM: 4.271},
      {from: 5, to: 3, lengthM: 3.345},
    ];
    const {points} = fitLengths({points: ROUGH_L, lengths: KITCHEN, diagonals});
    ring(0, 0, 5.2, 0, 5.26, 3, 3, 3.04, 3, 4.6, 0, 4.52).forEach((corner, i) =>
      assertNear(distance(points[i], corner), 0, 0.003),
    );
  });

  it('works a side out from a diagonal', () => {
    const diagonals = [{from: 0, to: 2, lengthM: 5}];
    const fit = fitLengths({points: box(2, 2), lengths: [4], diagonals});
    assertSides(fit.points, [4, 3, 4, 3]);
    assert.deepEqual(fit.workedOut, [1, 2, 3]);
  });

  it('lets spare diagonals disagree a little, but not a lot', () => {
    const withSecond = lengthM =>
      fitLengths({
        points: box(4, 3),
        lengths: [4, 3, 4, 3],
        diagonals: [
          {from: 0, to: 2, lengthM: 5},
          {from: 1, to: 3, lengthM},
        ],
      });
    assertSides(withSecond(5.01).points, [4, 3, 4, 3]);
    assertNear(withSecond(5.01).diagonalMissM, 0.005, 1e-4);
    assert.match(
      withSecond(5.3).problem,
      /cannot close with the diagonals AC, BD/,
    );
  });

  it('points at a typo', () => {
    for (const [edge, slipped] of [
      [0, 2.5],
      [1, 0.3],
      [2, 6.22],
      [3, 5.16],
      [5, 5.42],
    ]) {
      const lengths = KITCHEN.map((lengthM, i) =>
        i === edge ? slipped : lengthM,
      );
      const {slip} = fitLengths({points: ROUGH_L, lengths});
      assert.equal(slip.edge, edge);
      assertNear(slip.lengthM, KITCHEN[edge], 0.07);
    }
  });

  it('refuses lengths that cannot close, and what is not a length', () => {
    const problemOf = fields =>
      fitLengths({points: box(4, 3), ...fields}).problem;
    assert.match(problemOf({lengths: [40, 3, 4, 3]}), /cannot close: AB/);
    assert.match(problemOf({lengths: [4, 3, 10, 3]}), /cannot close: CD/);
    assert.match(
      problemOf({lengths: [4, 3], diagonals: [{from: 0, to: 2, lengthM: 8}]}),
      /cannot close/,
    );
    for (const odd of [0, -1, 51, NaN, '3']) {
      assert.match(problemOf({lengths: [4, odd]}), /Edge BC must be between/);
    }
    assert.match(problemOf({lengths: 4}), /one length, or null/);
    assert.match(
      problemOf({diagonals: [{from: 0, to: 9, lengthM: 5}]}),
      /two corners/,
    );
    assert.match(fitLengths().problem, /at least 3 corners/);
  });

  it('stays square for any true lengths, however roughly the room was drawn', () =>
    fc.assert(
      fc.property(
        steppedRooms,
        metres(0.3, 3),
        metres(0.3, 3),
        fc.nat(2 ** 14),
        (room, across, down, typed) => {
          const points = room.map(({x, y}) => ({
            x: x ** 1.3 * across,
            y: y * down,
          }));
          const lengths = sidesOf(room).map((side, i) =>
            Math.floor(typed / 2 ** i) % 2 ? side : null,
          );
          const fit = fitLengths({points, lengths});
          assertSides(fit.points, lengths);
          assert.deepEqual([fit.gapM, fit.bendDegrees], [0, 0]);
        },
      ),
      SEEDED,
    ));

  it('finds any freehand room again from its sides and diagonals', () =>
    fc.assert(
      fc.property(starRooms(4, 4.2), room => {
        const points = room.map(({x, y}, i) => ({
          x: x * 0.5 + 0.02 * Math.sin(i * 7),
          y: y * 0.55,
        }));
        const diagonals = room.slice(2, -1).map((corner, i) => ({
          from: 0,
          to: i + 2,
          lengthM: distance(room[0], corner),
        }));
        const fit = fitLengths({points, lengths: sidesOf(room), diagonals});
        assertNear(measureArea(fit).areaM2, ringAreaOf(room), 0.0051);
      }),
      SEEDED,
    ));

  it('keeps any lengths that can close at all', () =>
    fc.assert(
      fc.property(
        steppedRooms,
        fc.array(metres(0.3, 9), {minLength: 14, maxLength: 14}),
        (points, typed) => {
          const lengths = typed.slice(0, points.length);
          const spare =
            lengths.reduce((sum, each) => sum + each) -
            2 * Math.max(...lengths);
          fc.pre(spare > 0.05);
          assertSides(fitLengths({points, lengths}).points, lengths);
        },
      ),
      SEEDED,
    ));
});
