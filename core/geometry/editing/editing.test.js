import assert from 'node:assert/strict';
import {describe, it} from 'node:test';

import * as editor from '../editor.js';
import {layOutPlan} from '../plan/layOutPlan.js';
import {rectanglePoints as box} from '../polygons.js';
import {sketchArea} from '../sketch/examples.js';
import {faceOf} from '../sketch/faces.js';
import {areaM2Of} from '../sketch/zones.js';
import {assertNear, ring, sidesOf, steppedRoom} from '../testing/shapes.js';

const {addCorner, dragCorner, dragEdge, dragFeature, pushNotch, removeCorner} =
  editor;
const SQUARE = {snap: 90, reachM: 0.1};

const room = lengths => sketchArea().outline(box(4, 3), lengths);
const m2 = steps => areaM2Of(steps.named(''));
const dragging =
  (drag, grip, x, y, options = SQUARE) =>
  (sketch, face) =>
    drag(sketch, face, grip, {x, y}, options);

const traced = (taps, snap = 90, closingReachM) =>
  editor.closeTrail(
    taps.reduce(
      (trail, at) =>
        editor.extendTrail(
          trail,
          editor.nextCorner(trail, at, {snap, reachM: 0.2}).point,
        ).trail,
      [],
    ),
    snap,
    closingReachM,
  );

const assertCorners = (points, expected) => {
  assert.equal(points.length, expected.length);
  points.forEach((point, i) =>
    assertNear(editor.distance(point, expected[i]), 0),
  );
};

describe('tracing', () => {
  const L = ring(0, 0, 4, 0, 4, 2, 3, 2, 3, 3, 0, 3);

  it('squares up rough taps, and closes square', () => {
    assertCorners(
      traced(ring(0, 0, 4, 0.3, 3.7, 2, 3, 2.2, 3.2, 3, 0.6, 2.8)),
      L,
    );
    assertCorners(traced(ring(0, 0, 4, 0.3, 3.7, 2, 3, 2.2, 3.2, 3)), L);
    assertCorners(traced(ring(0, 0, 4, 0.1, 4.1, 3)), box(4, 3));
  });

  it('makes no corner of a start in the middle of a wall, or of a second thought', () => {
    assertCorners(
      traced(ring(1, 0, 3, 0, 4, 0, 4, 3, 0, 3, 0, 0.4)),
      ring(4, 0, 4, 3, 0, 3, 0, 0),
    );
  });

  it('takes 45° and free corners when asked', () => {
    assertCorners(
      traced(ring(0, 0, 3, 0, 4.1, 0.9, 4, 3, 0, 3), 45),
      ring(0, 0, 3, 0, 4, 1, 4, 3, 0, 3),
    );
    const free = ring(0, 0, 4, 0.7, 2.5, 3);
    assertCorners(traced(free, 0), free);
  });

  it('keeps a plain slope, whichever edge it is and however the shape is closed', () => {
    const underStairs = ring(0, 1.6, 2.5, 0, 2.5, 2.2, 0, 2.2);
    assertCorners(
      traced(ring(0, 1.6, 2.5, 0, 2.6, 2.2, 0.1, 2.3)),
      underStairs,
    );
    assertCorners(traced(ring(2.5, 0, 2.6, 2.2, 0, 2.3, 0.1, 1.6), 90, 0.2), [
      ...underStairs.slice(1),
      underStairs[0],
    ]);
    const gable = ring(0, 1.2, 2, 0, 4, 1.2, 4, 3, 0, 3);
    assertCorners(
      traced(ring(0, 1.2, 2, 0, 4, 1.3, 4.1, 3, 0.1, 3.1), 90, 0.2),
      gable,
    );
  });

  it('squares up a short edge that a finger missed by its own width', () => {
    assertCorners(
      traced(ring(0, 0, 4, 0, 4, 2.6, 3.6, 2.85, 3.85, 3, 0, 3), 90, 0.2),
      ring(0, 0, 4, 0, 4, 2.6, 3.6, 2.6, 3.6, 3, 0, 3),
    );
  });

  it('lines up with an earlier corner, and shows which', () => {
    const {point, guides} = editor.nextCorner(
      box(4, 3).slice(0, 3),
      {x: 0.05, y: 3.2},
      SQUARE,
    );
    assertCorners([point, guides[0].from], ring(0, 3, 0, 0));
  });

  it('refuses a corner past the limit', () => {
    const full = steppedRoom(
      Array.from({length: 99}, (_, i) => [0.2, 2 + (i % 2)]),
    );
    assert.match(
      editor.extendTrail(full, {x: 0, y: 5}).problem,
      /up to 200 corners/,
    );
    const crowded = sketchArea().outline(full);
    assert.throws(
      () => crowded.edit((s, face) => addCorner(s, face, face.edges[0])),
      /up to 200 corners/,
    );
  });
});

describe('dragging', () => {
  it('moves a wall square to itself, and a corner with both its walls', () => {
    assert.equal(m2(room().edit(dragging(dragEdge, {index: 1}, 1, 0.7))), 15);
    assert.equal(m2(room().edit(dragging(dragCorner, {index: 2}, 1, 1))), 20);
  });

  it('moves only the corner when the snap is off', () => {
    const free = {snap: 0, reachM: 0.1};
    assert.equal(
      m2(room().edit(dragging(dragCorner, {index: 2}, 1, 0.05, free))),
      13.5,
    );
  });

  it('never changes a typed length', () => {
    assert.throws(
      () => room([4]).edit(dragging(dragEdge, {index: 1}, 1, 0)),
      /AB was typed, so it holds/,
    );
    assert.equal(
      m2(room([4]).edit(dragging(dragCorner, {index: 2}, 1, 1))),
      16,
    );
  });

  it('leaves the room its size when a typed length is unlocked', () => {
    const unlock = (sketch, face) =>
      editor.releaseMeasures({sketch}, face, ['edge:1']);
    assert.equal(m2(room([2]).edit(unlock)), 3);
  });

  it('steps half of a split wall out', () => {
    const split = room().edit((s, face) => addCorner(s, face, face.edges[0]));
    assert.equal(m2(split.edit(dragging(dragEdge, {index: 0}, 0, -1))), 14);
  });

  it('snaps a cut-out into a corner, where it then stays', () => {
    const area = room([4, 3])
      .add('island')
      .edit(dragging(dragFeature, {featureId: 1}, 1.04, 1.12))
      .type('edge:1', 5)
      .named('');
    assertCorners(faceOf(area).features[0].points, box(1.8, 0.9, 3.2, 2.1));
  });

  it('says when a cut-out leaves a typed distance', () => {
    const area = room([4, 3]).add('island', {'gap:1': 0.5}).named('');
    const {note} = dragging(
      dragFeature,
      {featureId: 1},
      0,
      1,
    )(area.sketch, faceOf(area));
    assert.match(note, /Island has left the distance that was typed/);
  });

  it('reshapes a cut-out that was drawn', () => {
    const drawn = room([8]).edit((s, face) =>
      editor.addDrawnFeature(s, face, 'drawn', box(1, 1, 2, 2)),
    );
    assert.equal(m2(drawn), 47);
    assert.equal(
      m2(drawn.edit(dragging(dragEdge, {index: 1, featureId: 1}, 1, 0))),
      46,
    );
    assert.equal(m2(drawn.type('1:edge:1', 3).type('1:edge:2', 0.5)), 46.5);
  });
});

describe('reshaping', () => {
  const notch = isAlcove => (s, face) =>
    pushNotch(s, face, face.edges[0], {isAlcove});

  it('keeps a typed wall its length across a notch or an alcove', () => {
    for (const [isAlcove, areaM2] of [
      [false, 11.64],
      [true, 12.36],
    ]) {
      const steps = room([4, 3]).edit(notch(isAlcove));
      steps
        .type('edge:1', 1)
        .type('edge:5', 0.3)
        .type('edge:6', 1.2)
        .type('edge:7', 0.3);
      assertNear(sidesOf(faceOf(steps.named('')).corners)[4], 1.8);
      assert.equal(m2(steps), areaM2);
    }
  });

  it('names the whole length of a notched wall, and no other', () => {
    const area = room([4, 3])
      .edit(notch(false))
      .type('diagonal:1:3', 5)
      .named('');
    const {labels} = layOutPlan(area, {width: 600, height: 500});
    assert.deepEqual(
      labels.filter(({kind}) => kind === 'diagonal').map(({text}) => text),
      ['AF 4.00 m', '5.00 m'],
    );
  });

  it('keeps the walls that were worked out, through a notch and its removal', () => {
    const steps = room([4, 3])
      .edit(notch(false))
      .type('edge:1', 3)
      .type('edge:5', 0.15)
      .type('edge:6', 0.3);
    assertNear(faceOf(steps.named('')).netM2, 11.955);
    for (let count = 0; count < 4; count++) {
      steps.edit((s, face) => removeCorner(s, face, 1, 'm'));
    }
    assertNear(faceOf(steps.named('')).netM2, 12);
  });

  it('warns of a room that has become shorter than its bath', () => {
    const steps = room([3, 2]).add('bath');
    const finding = () => editor.findingOn(faceOf(steps.named('')), 'm');
    assert.equal(finding(), null);
    steps.type('edge:1', 1.3);
    assert.match(finding().text, /^Bath runs past the end of the room/);
  });

  it('tiles the sides of a notch in a tiled wall', () => {
    const {sketch} = room().walls([1], 2).edit(notch(false)).named('');
    assert.equal(sketch.walls.length, 5);
  });

  it('says which typed lengths went with a corner', () => {
    const area = room([4, 3]).named('');
    const {note, sketch} = removeCorner(area.sketch, faceOf(area), 1, 'm');
    assert.equal(note, 'Gone with the corner: AB (4.00 m), BC (3.00 m).');
    assert.equal(areaM2Of({sketch}), 6);
    assert.match(
      removeCorner(sketch, faceOf({sketch}), 0).problem,
      /at least 3/,
    );
  });

  it('gives a wall its length back when an added corner is removed', () => {
    const area = room([4])
      .edit((s, face) => addCorner(s, face, face.edges[0]))
      .edit((s, face) => removeCorner(s, face, 1))
      .named('');
    assert.equal(area.sketch.faces[0].corners[0].lengthM, 4);
  });

  it('waits until a typo has been put right', () => {
    const slipped = room([4, 3, 1.4, 3]);
    for (const edit of [
      notch(true),
      dragging(dragEdge, {index: 0}, 0, 1),
      (s, face) => removeCorner(s, face, 0),
    ]) {
      assert.throws(() => slipped.edit(edit), /Check CD before reshaping/);
    }
  });

  it('marks the edges that cross', () => {
    const crossed = sketchArea()
      .outline('u')
      .edit(dragging(dragEdge, {index: 2}, 0, 2.5));
    const {tone, edges} = editor.findingOn(faceOf(crossed.named('')), 'm');
    assert.deepEqual([tone, edges], ['error', [1, 6, 3, 6]]);
  });

  it('refuses a cut-out past the limit', () => {
    const full = Array.from({length: 50}).reduce(
      steps => steps.add('box'),
      room(),
    );
    assert.throws(() => full.add('box'), /up to 50 cut-outs/);
  });
});
