import assert from 'node:assert/strict';
import {describe, it} from 'node:test';

import fc from 'fast-check';

import * as editor from '../editor.js';
import {rectanglePoints as box} from '../polygons.js';
import {sketchArea} from '../sketch/examples.js';
import {faceOf, facesOf} from '../sketch/faces.js';
import {sketchSchema} from '../sketch/schema.js';
import {zonesOf} from '../sketch/zones.js';
import {editedAreas} from '../testing/anyEdits.js';
import {assertNear, metres, SEEDED} from '../testing/shapes.js';

const DOOR_M2 = 0.8 * 1.981;

const withDoor = (gaps, points = box(4, 3)) =>
  sketchArea()
    .outline(points, [4, 3])
    .walls([1, 2, 3, 4], 2.4)
    .on('wall-1')
    .add('door', {widthM: 0.8, ...gaps})
    .on('main');

const notch = isAlcove => (sketch, face) =>
  editor.pushNotch(sketch, face, face.edges[0], {isAlcove});

const without = id => (sketch, face) =>
  editor.removeCorner(
    sketch,
    face,
    face.corners.findIndex(corner => corner.id === id),
    'm',
  );

/** The wall that the only feature of this kind is on, and its middle's distance along the room from A. */
const whereIs = (steps, kind) => {
  const area = steps.named('');
  const found = facesOf(area).flatMap(({id, features, floorEdge}) =>
    features
      .filter(feature => feature.kind === kind)
      .map(({x}) => ({
        wallId: id,
        x:
          floorEdge.start.x + floorEdge.along.x * x - faceOf(area).corners[0].x,
      })),
  );
  assert.equal(found.length, 1);
  return found[0];
};

const wallsM2 = steps => zonesOf(steps.named(''))[1].areaM2;

describe('an opening', () => {
  it('ends on the piece that the typed notch puts there, not the one that was first drawn', () => {
    const steps = withDoor({'gap:4': 1.6})
      .edit(notch(false))
      .type('edge:1', 3)
      .type('edge:5', 0.3)
      .type('edge:6', 0.5);
    assert.equal(whereIs(steps, 'door').wallId, 'wall-1');
    assertNear(whereIs(steps, 'door').x, 2);
    assert.equal(wallsM2(steps), 33.46);
  });

  it('moves with a chimney breast once it has been placed on it', () => {
    const steps = withDoor({'gap:4': 1.6})
      .edit(notch(false))
      .type('edge:6', 1.4)
      .on('wall-6')
      .type('1:gap:4', 0.3)
      .on('main')
      .type('edge:1', 0.5);
    assert.equal(whereIs(steps, 'door').wallId, 'wall-6');
    assertNear(whereIs(steps, 'door').x, 1.2);
  });

  it('goes to the joined wall when the notch that it was put on is removed, and says so', () => {
    const steps = sketchArea()
      .outline(box(4, 3), [4, 3])
      .edit(notch(true))
      .type('edge:1', 1)
      .type('edge:6', 1.5)
      .walls([1, 5, 6, 7, 8, 2, 3, 4], 2.4)
      .on('wall-6')
      .add('door', {widthM: 0.8, 'gap:4': 0.2})
      .on('main');
    const area = steps.named('');
    assert.match(
      without(6)(area.sketch, faceOf(area)).note,
      /Moved to the joined wall: Door\./,
    );
    [6, 8, 5, 7].forEach(id => steps.edit(without(id)));
    assertNear(whereIs(steps, 'door').x, 1.6);
    assert.equal(wallsM2(steps), 32.02);
  });

  it('keeps its distance from the end that it was measured from', () => {
    const steps = withDoor({'gap:2': 0.1}).edit(notch(false));
    [5, 6, 7, 8].forEach(id => steps.edit(without(id)));
    assertNear(whereIs(steps.type('edge:1', 5), 'door').x, 4.5);
  });

  it('stays put when half of its wall is stepped out, and the step is tiled', () => {
    const steps = withDoor({'gap:2': 0.6})
      .edit((sketch, face) => editor.addCorner(sketch, face, face.edges[0]))
      .edit((sketch, face) =>
        editor.releaseMeasures({sketch}, face, ['diagonal:1:2']),
      )
      .edit((sketch, face) =>
        editor.dragEdge(sketch, face, {index: 0}, {x: 0, y: -1}, {reachM: 0}),
      );
    assertNear(whereIs(steps, 'door').x, 3);
    assert.equal(wallsM2(steps), 36.82);
  });

  it('stays put on a wall drawn alone when the edge that held it tilts', () => {
    const steps = sketchArea('wall')
      .outline('l', [4, 2, 1, 1])
      .add('window', {'gap:2': 2, 'gap:1': 0.4});
    const spot = () => faceOf(steps.named('')).features[0];
    const {x, y} = spot();
    steps.edit(without(3));
    assertNear(editor.distance(spot(), {x, y}), 0);
  });

  it('keeps its place through any notch, typed in any order and removed in any order', () =>
    fc.assert(
      fc.property(
        fc.record({
          gapKey: fc.constantFrom('gap:2', 'gap:4'),
          gapM: metres(0, 3.2),
          points: fc.constantFrom(
            box(4, 3),
            box(4, 3).map(({x, y}) => ({x, y: -y})),
          ),
          isAlcove: fc.boolean(),
          sizes: fc.tuple(metres(0.2, 2), metres(0.1, 1), metres(0.2, 1.7)),
          typing: fc.shuffledSubarray([0, 1, 2], {minLength: 3}),
          removing: fc.shuffledSubarray([5, 6, 7, 8], {minLength: 4}),
        }),
        ({gapKey, gapM, points, isAlcove, sizes, typing, removing}) => {
          const steps = withDoor({[gapKey]: gapM}, points)
            .on('wall-1')
            .add('strip')
            .on('main');
          const {x} = whereIs(steps, 'door');
          steps.edit(notch(isAlcove));
          typing.forEach(at => steps.type(`edge:${[1, 5, 6][at]}`, sizes[at]));
          assertNear(whereIs(steps, 'door').x, x);
          assert.match(whereIs(steps, 'door').wallId, /^wall-[168]$/);

          removing.forEach(id => steps.edit(without(id)));
          assertNear(whereIs(steps, 'door').x, x);
          const joined = faceOf(steps.named(''), 'wall-1');
          assertNear(joined.netM2, 4 * 2.4 - DOOR_M2);
          assert.equal(joined.features.length, 2);
        },
      ),
      {...SEEDED, numRuns: 60},
    ));

  it('is still on one wall, at its height, after any reshaping of any room', () => {
    const reshapes = [
      (sketch, face, at) => editor.removeCorner(sketch, face, at, 'm'),
      (sketch, face, at) => editor.addCorner(sketch, face, face.edges[at]),
      (sketch, face, at) => editor.pushNotch(sketch, face, face.edges[at], {}),
      (sketch, face, index) =>
        editor.dragEdge(sketch, face, {index}, {x: 0.3, y: 0.3}, {reachM: 0}),
    ];
    const windowsIn = area =>
      facesOf(area)
        .flatMap(({features, bounds}) =>
          features
            .filter(({kind}) => kind === 'window')
            .map(({id, y}) => `${id} at ${(bounds.bottom - y).toFixed(3)}`),
        )
        .sort();
    fc.assert(
      fc.property(
        editedAreas,
        fc.array(fc.tuple(fc.constantFrom(...reshapes), fc.nat()), {
          minLength: 6,
        }),
        (areas, run) => {
          const {edges, fault} = faceOf(areas.at(-1));
          fc.pre(!fault);
          const steps = sketchArea()
            .edit(() => areas.at(-1))
            .walls(
              edges.map(edge => edge.id),
              2.4,
            );
          edges.forEach(({id}) => steps.on(`wall-${id}`).add('window'));
          let area = steps.named('');
          const windows = windowsIn(area);
          for (const [reshape, n] of run) {
            const floor = faceOf(area);
            const {sketch = area.sketch} = reshape(
              area.sketch,
              floor,
              n % floor.edges.length,
            );
            area = {sketch};
            assert.deepEqual(windowsIn(area), windows);
          }
          assert.deepEqual(
            sketchSchema.parse(area.sketch).walls,
            area.sketch.walls,
          );
        },
      ),
      {...SEEDED, numRuns: 40},
    );
  });
});
