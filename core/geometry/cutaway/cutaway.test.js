import assert from 'node:assert/strict';
import {describe, it} from 'node:test';

import fc from 'fast-check';

import {cutawayShapeAt, layOutCutaway} from '../editor.js';
import {boundsOf, centreOf, ringContains} from '../polygons.js';
import {exampleAreas, sketchArea} from '../sketch/examples.js';
import {faceOf} from '../sketch/faces.js';
import {roomModelOf} from '../sketch/roomModel.js';
import {editedAreas} from '../testing/anyEdits.js';
import {halfTiledBathroom} from '../testing/rooms.js';
import {metres, SEEDED} from '../testing/shapes.js';
import {stepFrom} from '../vectors.js';
import {cameraAt, SHADOW_PER_M} from './camera.js';
import {cutawaySvg} from './cutawaySvg.js';
import {piecesOf} from './pieces.js';

const PAGE = {width: 360, height: 400};
const VIEWPOINTS = [0, 1, 2, 3];

const bathroom = halfTiledBathroom().named('Bathroom');
const from = viewpoint => layOutCutaway(bathroom, {...PAGE, viewpoint});

// Walks the line of sight down to a spot on the floor, and gives the first fitting that it enters.
const fittingInFrontOf = (spot, solids, {toward}) => {
  for (let z = 2; z > 0; z -= 0.001) {
    const at = stepFrom(spot, toward, z * SHADOW_PER_M);
    const hit = solids.find(
      ({heightM, points}) => z < heightM && ringContains(points, at),
    );
    if (hit) {
      return hit.featureId;
    }
  }
  return null;
};

describe('the cutaway', () => {
  it('shows two walls from each corner, and so all four in turn', () =>
    assert.deepEqual(
      VIEWPOINTS.map(viewpoint =>
        from(viewpoint)
          .labels.map(label => label.key)
          .sort(),
      ),
      [
        ['wall-1', 'wall-4'],
        ['wall-3', 'wall-4'],
        ['wall-2', 'wall-3'],
        ['wall-1', 'wall-2'],
      ],
    ));

  it('starts from the corner that faces the shower', () =>
    assert.deepEqual(layOutCutaway(bathroom, PAGE), from(3)));

  it('keeps the door and the window in sight from every corner', () => {
    for (const viewpoint of VIEWPOINTS) {
      const openings = from(viewpoint).shapes.filter(({look}) =>
        ['opening', 'window', 'ghost'].includes(look),
      );
      assert.deepEqual(openings.map(shape => shape.faceId).sort(), [
        'wall-3',
        'wall-4',
      ]);
    }
  });

  it('opens the wall or fitting under a tap', () => {
    const cutaway = from(3);
    const tapOn = shape =>
      cutawayShapeAt(cutaway, centreOf(boundsOf(shape.points)));
    const bath = faceOf(bathroom).features.find(({kind}) => kind === 'bath');
    assert.equal(
      tapOn(cutaway.shapes.find(({look}) => look === 'niche')).faceId,
      'wall-2',
    );
    assert.equal(
      tapOn(cutaway.shapes.findLast(({featureId}) => featureId === bath.id))
        .featureId,
      bath.id,
    );
    assert.equal(cutawayShapeAt(cutaway, {x: 1, y: 1}), null);
  });

  it('paints last whatever a line of sight meets first', () =>
    fc.assert(
      fc.property(
        fc.array(
          fc.tuple(
            metres(0.2, 0.9),
            metres(0.2, 3),
            metres(0, 1),
            metres(0.3, 1.8),
          ),
          {minLength: 4, maxLength: 4},
        ),
        fc.constantFrom(...VIEWPOINTS),
        (boxes, viewpoint) => {
          const steps = sketchArea().outline('rectangle', [4, 4]);
          boxes.forEach(([widthM, depthM, y, heightM], i) =>
            steps.add('box', {widthM, 'gap:4': i, 'gap:1': y, depthM, heightM}),
          );
          const model = roomModelOf(steps.named(''));
          const camera = cameraAt(viewpoint);
          const shapes = piecesOf(model, camera).map(piece => ({
            ...piece,
            points: piece.points.map(camera.project),
          }));
          const spots = Array.from({length: 36}, (_, i) => ({
            x: 0.31 + 0.67 * (i % 6),
            y: 0.29 + 0.67 * Math.floor(i / 6),
          }));
          const wrong = spots.filter(
            spot =>
              cutawayShapeAt({shapes}, camera.project(spot)).featureId !==
              fittingInFrontOf(spot, model.solids, camera),
          );
          // The walk can step over the very corner of a box.
          assert.ok(wrong.length <= 1, JSON.stringify(wrong));
        },
      ),
      {...SEEDED, numRuns: 15},
    ));

  it('stays on its page, for any sketch', () =>
    fc.assert(
      fc.property(
        editedAreas,
        fc.constantFrom(...VIEWPOINTS),
        (areas, viewpoint) => {
          const {shapes = []} =
            layOutCutaway(areas.at(-1), {...PAGE, viewpoint}) ?? {};
          return shapes.every(({points}) =>
            points.every(
              ({x, y}) =>
                x >= 0 && x <= PAGE.width && y >= 0 && y <= PAGE.height,
            ),
          );
        },
      ),
      {...SEEDED, numRuns: 30},
    ));

  it('is an SVG in the caller’s colours, or null for a wall sketched alone', () => {
    const svg = cutawaySvg(bathroom, {...PAGE, colours: {tile: '#123456'}});
    assert.match(
      svg,
      /^<svg [^>]*viewBox="0 0 360 400"><path d="M[^>]*fill="#123456" fill-opacity="1"/,
    );
    assert.doesNotMatch(svg, /NaN|undefined/);
    assert.equal(cutawaySvg(exampleAreas().splashback, PAGE), null);
  });
});
