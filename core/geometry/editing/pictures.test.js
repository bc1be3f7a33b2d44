import assert from 'node:assert/strict';
import {describe, it} from 'node:test';

import fc from 'fast-check';

import {
  addPicture,
  blankSketch,
  draftOf,
  EDITOR_MOVES as moves,
  faceIn,
  openEditor,
  pictureOn,
  unmeasuredOf,
} from '../editor.js';
import {layOutPlan} from '../plan/layOutPlan.js';
import {sketchSchema} from '../sketch/schema.js';
import {areaM2Of} from '../sketch/zones.js';
import {assertNear, ring, SEEDED, sidesOf} from '../testing/shapes.js';
import {times, toRadians, towards, turnedBy} from '../vectors.js';

const L = ring(-2, -1.5, 2, -1.5, 2, 0.5, 1, 0.5, 1, 1.5, -2, 1.5);

const withPicture = () =>
  moves.editAndDeselect(
    {
      ...openEditor({surface: 'floor', faceId: 'main', sketch: blankSketch()}),
      lengthUnit: 'm',
    },
    addPicture,
    {key: 'plan-1', width: 1000, height: 1000},
  );

const tapped = (state, points) =>
  points.reduce(
    (now, at) => moves.placeCorner(now, {at, point: at, reachM: 0.05}),
    state,
  );

const typed = (state, text) =>
  moves.closeKeypad(moves.typeText(state, state.entry.key, text));

// The L is on the picture at `zoom` times its size, and turned by `degrees`.
const traced = (zoom = 1, degrees = 0) => {
  const ends = L.slice(0, 2).map(point =>
    turnedBy(times(point, zoom), towards(toRadians(degrees))),
  );
  return tapped(typed(tapped(withPicture(), ends), '4'), [...L, L[0]]);
};

describe('tracing a picture', () => {
  it('scales and straightens it from one length', () =>
    fc.assert(
      fc.property(
        fc.integer({min: 20, max: 180}),
        fc.integer({min: -10, max: 10}),
        (percent, degrees) => {
          const state = traced(percent / 100, degrees);
          const {widthM, turn} = pictureOn(faceIn(state));
          assertNear(widthM, 1000 / percent);
          assertNear(turn, -degrees);
          assert.equal(
            sketchSchema.safeParse(draftOf(state).sketch).error,
            undefined,
          );
        },
      ),
      {...SEEDED, numRuns: 20},
    ));

  it('counts its lengths as measured, and leaves it off the plan', () => {
    const area = draftOf(traced());
    assert.deepEqual([areaM2Of(area), unmeasuredOf(area)], [11, []]);
    assert.doesNotMatch(
      JSON.stringify(layOutPlan(area, {width: 300, height: 300})),
      /plan-1|~/,
    );
  });

  it('lets a typed length overrule, without rescaling the walls across it', () => {
    const sides = sidesOf(
      faceIn(typed(moves.openKeypad(traced(), 'edge:1'), '4.2')).points,
    );
    [4.2, 2, 1, 3].forEach((lengthM, i) =>
      assertNear(sides[[0, 1, 3, 5][i]], lengthM),
    );
  });

  it('refuses a mark that is off the picture, or too near the first', () => {
    assert.match(tapped(withPicture(), ring(9, 0)).note.text, /on the picture/);
    assert.match(
      tapped(withPicture(), ring(1, 0, 1.1, 0)).note.text,
      /too short/,
    );
  });
});
