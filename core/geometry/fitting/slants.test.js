import assert from 'node:assert/strict';
import {describe, it} from 'node:test';

import fc from 'fast-check';

import {findingOn, pushNotch, unmeasuredOf} from '../editor.js';
import {roundArea} from '../measureArea.js';
import {ringAreaOf} from '../polygons.js';
import {sketchArea} from '../sketch/examples.js';
import {faceOf} from '../sketch/faces.js';
import {assertNear, metres, ring, SEEDED, sidesOf} from '../testing/shapes.js';
import {fitLengths} from './fitLengths.js';

const wall = (shape, lengths) => sketchArea('wall').outline(shape, lengths);
const faceAfter = steps => faceOf(steps.named(''));
const remarkOn = (...typed) => findingOn(faceAfter(wall(...typed)), 'm').text;

describe('a slanted edge', () => {
  // Each area is a rectangle with a triangle or a trapezium put on or taken off.
  for (const [name, shape, lengths, areaM2] of [
    ['two heights and a width', 'slope', [2.2, 2.5, 0.6], 3.5],
    ['a slope that was taped too', 'slope', [2.2, 2.5, 0.6, 2.97], 3.5],
    ['stairs that rise the other way', 'slope', [0.6, 2.5, 2.2, 2.97], 3.5],
    ['stairs drawn as a rectangle', 'rectangle', [2.97, 2.2, 2.5, 0.6], 3.5],
    ['a lean-to drawn as a rectangle', 'rectangle', [3.027, 2.4, 3, 2], 6.6],
    ['a triangle', 'triangle', [2, 3.5], 3.5],
    ['a steep gable', 'gable', [2.828, 2.828, 2.4, 4, 2.4], 13.6],
    ['a low gable', 'gable', [2.062, 2.062, 2.4, 4, 2.4], 10.6],
    ['a gable off centre', 'gable', [3, 4, 2, 5, 2], 16],
    ['a cut corner', 'cutCorner', [2.4, 4, 3, 3, 1.166], 11.7],
    ['a shallow bay', 'bay', [0.8, 0.693, 1.2, 0.693, 0.8, 3.5, 4, 3.5], 14.62],
    ['a deep bay', 'bay', [0.8, 0.8, 1.6, 0.8, 0.8, 3.5, 4, 3.5], 15.39],
  ]) {
    it(`takes its angle from the lengths: ${name}`, () => {
      const area = wall(shape, lengths).named('');
      const {netM2, fit} = faceOf(area);
      assert.deepEqual(
        [roundArea(netM2), fit.slip, unmeasuredOf(area)],
        [areaM2, null, []],
      );
      assert.ok(fit.bendDegrees < 0.1);
    });
  }

  it('leaves any wall under stairs level and upright', () =>
    fc.assert(
      fc.property(
        fc.tuple(metres(0.1, 3), metres(0.6, 5), metres(0.1, 3)),
        ([right, width, left]) => {
          const {netM2, corners} = faceAfter(
            wall('slope', [right, width, left]),
          );
          assertNear(netM2, (width * (left + right)) / 2);
          assertNear(corners[1].y, corners[2].y);
          assertNear(corners[0].x, corners[1].x);
        },
      ),
      SEEDED,
    ));

  it('works nothing out from an angle that was only drawn', () => {
    const roughIn = (...typed) => unmeasuredOf(wall(...typed).named(''));
    assert.deepEqual(roughIn('slope', [2.2, 2.5]), ['CD', 'DA']);
    assert.deepEqual(roughIn('gable', [null, null, 2.4, 4, 2.4]), ['AB', 'BC']);
  });

  it('says what angle it came to, and still gives the gap at the drawn angles', () => {
    assert.equal(
      remarkOn('slope', [2.2, 2.5, 0.6]),
      'The lengths put DA at 33°.',
    );
    const fit = fitLengths({
      points: ring(0, 0, 3, 4, 0, 4),
      lengths: [5, 4, 3],
    });
    assertNear(fit.gapM, Math.SQRT2);
    assert.equal(fit.missM, 0);
  });

  it('hides no slip', () => {
    for (const [shape, lengths, remark] of [
      ['slope', [1.2, 2.5, 0.6, 2.968], /Check AB: 2.20 m would/],
      ['slope', [2.2, 5.2, 0.6, 2.968], /Check BC: 2.50 m would/],
      ['slope', [2.2, 2.5, 0.6, 2.698], /Check DA: 2.968 m would/],
      ['cutCorner', [2.4, 4, 3, 5, 1.166], /Check DE: 3.00 m would/],
      ['gable', [2.5, 2.5, 2.4, 4, 2.04], /miss closing by 0.36 m/],
      ['bay', [0.8, 0.8, 1.6, 0.8, 0.8, 3.05, 4, 3.5], /closing by 0.45 m/],
      ['bay', [0.8, 0.8, 6.1, 0.8, 0.8, 3.5, 4, 3.5], /Check CD/],
      ['rectangle', [4, 3, 4.005, 2.8], /Check DA: 3.00 m would/],
      ['rectangle', [null, 2.2, 2.5, 0.6], /If AB slopes, type its length/],
    ]) {
      assert.match(remarkOn(shape, lengths), remark);
    }
  });

  it('gets a warning in a floor that was drawn square, until a diagonal vouches for it', () => {
    const floor = sketchArea().outline('rectangle', [2.1, 1.95, 2.13, 1.59]);
    const finding = () => findingOn(faceAfter(floor), 'm');
    assert.equal(finding().tone, 'warning');
    assert.match(
      finding().text,
      /If the room is square, one of them is mistyped/,
    );
    floor.type('diagonal:1:3', 2.866);
    assert.equal(finding().tone, 'info');
  });

  it('keeps a notch in it square', () => {
    const {edges} = faceAfter(
      wall('slope', [2.2, 2.5, 0.6])
        .edit((sketch, face) => pushNotch(sketch, face, face.edges[3], {}))
        .type('edge:1', 2.6),
    );
    for (let at = 3; at < 7; at++) {
      const [a, b] = [edges[at].along, edges[at + 1].along];
      assertNear(a.x * b.x + a.y * b.y, 0);
    }
  });

  it('does not swing far to close a room that is a little out of square', () => {
    const hall = ring(0, 0, 3, 0, 5, 2, 5, 4, 2, 4, 0, 2);
    for (const outM of [-0.03, 0.03]) {
      const lengths = sidesOf(hall).map((side, i) => side + (i === 1) * outM);
      const fit = fitLengths({points: hall, lengths});
      assertNear(ringAreaOf(fit.points), 16, 0.06);
      assert.equal(fit.slip, null);
    }
  });
});
