import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';

import {sumOf} from '../../money/pennies.js';
import {adjustmentsOn} from '../editor.js';
import {roundArea} from '../measureArea.js';
import {rectanglePoints} from '../polygons.js';
import {sketchArea} from './examples.js';
import {faceOf} from './faces.js';

const signed = face =>
  adjustmentsOn(face).map(({areaM2, sign}) => sign * areaM2);

test('a cut-out gives way by a hundredth, so that the gross and the net stay true', () => {
  const face = faceOf({
    points: rectanglePoints(2.45, 2),
    cutouts: [rectanglePoints(1.7, 0.75)],
  });
  assert.deepEqual(
    [roundArea(face.grossM2), ...signed(face), roundArea(face.netM2)],
    [4.9, -1.27, 3.63],
  );
});

test('the figures beside any net area add up to it, each within a hundredth', () => {
  const metres = (min, max) => fc.integer({min, max}).map(mm => mm / 1000);
  const feature = fc.record({
    kind: fc.constantFrom('door', 'window', 'niche'),
    widthM: metres(300, 1200),
  });
  fc.assert(
    fc.property(
      fc.tuple(metres(1500, 5000), metres(2100, 2600)),
      fc.array(feature, {maxLength: 4}),
      (size, features) => {
        const wall = features.reduce(
          (drawn, {kind, widthM}) => drawn.add(kind, {widthM}),
          sketchArea('wall').outline('rectangle', size),
        );
        const face = faceOf(wall.named(''));
        assert.equal(
          sumOf([roundArea(face.grossM2), ...signed(face)]),
          roundArea(face.netM2),
        );
        const exact = [...face.deductions, ...face.returns];
        adjustmentsOn(face).forEach(({areaM2}, at) =>
          assert.ok(Math.abs(areaM2 - exact[at].areaM2) < 0.01),
        );
      },
    ),
    {seed: 1},
  );
});
