import assert from 'node:assert/strict';
import {describe, it} from 'node:test';

import fc from 'fast-check';

import {
  describeFeature,
  draftOf,
  EDITOR_MOVES as moves,
  faceIn,
  featureMeasures,
  findingOn,
  openEditor,
  pendingTypingOf,
  resumeTyping,
  sketchFaultOf,
  sketchOf,
} from '../editor.js';
import {layOutPlan} from '../plan/layOutPlan.js';
import {boundsOf, rectanglePoints} from '../polygons.js';
import {sketchArea} from '../sketch/examples.js';
import {faceOf} from '../sketch/faces.js';
import {areaM2Of, zonesOf} from '../sketch/zones.js';
import {assertNear, metres, SEEDED} from '../testing/shapes.js';

const editorOn = area => ({
  ...openEditor({surface: 'floor', faceId: 'main', sketch: sketchOf(area)}),
  lengthUnit: 'm',
});

const typed = (state, key, ...texts) =>
  texts.reduce(
    (now, text) =>
      moves.typeNextLength(moves.typeText(now, now.entry.key, text)),
    moves.openKeypad(state, key),
  );

const room = (...lengths) => sketchArea().outline('rectangle', lengths);
const wallOf = heightM => room(4, 3).walls([1], heightM).on('wall-1');
const warningOn = (steps, faceId) =>
  findingOn(faceOf(steps.named(''), faceId), 'm')?.text;

describe('the keypad', () => {
  const blank = editorOn(room().named(''));

  it('takes a length that cannot close, so that the wrong one can be reached', () => {
    const open = typed(blank, 'edge:1', '26.2', '1.87', '2.62', '1.87');
    const {key, text} = findingOn(faceIn(open), 'm');
    assert.match(text, /cannot close: AB/);
    assert.ok(sketchFaultOf(draftOf(open)));
    const {labels} = layOutPlan(draftOf(open), {width: 390, height: 400});
    assert.equal(labels.find(label => label.key === key).text, '26.20 m');
    assert.equal(areaM2Of(draftOf(typed(open, key, '2.62'))), 4.9);
  });

  it('undoes the text first, and then goes back a length at a time', () => {
    const three = typed(blank, 'edge:1', '4', '3', '4..');
    const two = moves.undo(three);
    assert.deepEqual([two.typing, areaM2Of(draftOf(two))], [{}, 12]);
    const one = moves.undo(two);
    assert.equal(one.entry.key, 'edge:2');
    assert.equal(faceIn(one).edges[1].state, 'drawn');
  });

  it('resumes stored typing, unless its wall has gone', () => {
    const typing = moves.typeText(typed(blank, 'edge:1', '4'), 'edge:2', '29');
    const stored = JSON.parse(JSON.stringify(pendingTypingOf(typing)));
    const resumed = resumeTyping(blank, stored);
    assert.deepEqual(pendingTypingOf(resumed), stored);
    assert.equal(resumeTyping(blank, {...stored, faceId: 'wall-1'}), blank);
  });

  it('keeps a calculator’s rectangle square, whichever side is typed', () => {
    const given = editorOn({points: rectanglePoints(2.4, 1.5)});
    for (const key of ['edge:1', 'edge:3']) {
      const once = typed(given, key, '2.5');
      assert.equal(areaM2Of(draftOf(once)), 3.75);
      assert.equal(areaM2Of(draftOf(typed(once, 'edge:4', '2'))), 5);
    }
  });
});

describe('sizing a cut-out', () => {
  it('keeps it in the room, wherever it stands', () =>
    fc.assert(
      fc.property(
        fc.array(metres(0.01, 1.2), {minLength: 2, maxLength: 2}),
        fc.array(metres(0.1, 1.8), {minLength: 2, maxLength: 2}),
        ([x, y], [widthM, depthM]) => {
          const steps = room(2.62, 1.87)
            .add('box', {'gap:4': x, 'gap:1': y})
            .type('1:gap:4', null)
            .type('1:gap:1', null)
            .type('1:widthM', widthM)
            .type('1:depthM', depthM);
          const [{areaM2}] = faceOf(steps.named('')).deductions;
          assertNear(areaM2, widthM * depthM, 1e-4);
        },
      ),
      {...SEEDED, numRuns: 40},
    ));

  it('leaves a window’s sill where it is', () => {
    for (const heightM of [1.2, 2.4]) {
      const area = wallOf(heightM).add('window', {depthM: 1.4}).named('');
      const {features, bounds} = faceOf(area, 'wall-1');
      assertNear(bounds.bottom - boundsOf(features[0].points).bottom, 0.9);
    }
  });

  it('asks where a rectangle is before how deep it is', () => {
    const area = wallOf(2.4).add('box').named('');
    const face = faceOf(area, 'wall-1');
    const keys = featureMeasures(area.sketch, face, face.features[0]).map(
      ({key}) => key,
    );
    assert.deepEqual([keys[2], keys.at(-1)], ['1:gap:4', '1:returnM']);
  });

  it('asks about a size that is probably mistyped', () => {
    for (const [steps, faceId, text] of [
      [wallOf(1.2).ceiling(24), 'wall-1', /ceiling is 24.00 m high/],
      [wallOf(23), 'wall-1', /is 23.00 m high/],
      [wallOf(2.4).add('window', {depthM: 10}), 'wall-1', /10.00 m high/],
      [wallOf(2.4).add('window', {widthM: 10}), 'wall-1', /10.00 m wide/],
      [wallOf(2.4).add('box', {returnM: 1.2}), 'wall-1', /1.20 m deep/],
      [room(4, 3).add('bath', {heightM: 5.5}), 'main', /5.50 m high/],
      [room(4, 3).add('box', {widthM: 4, depthM: 3}), 'main', /leave nothing/],
      [room(4, 3).add('box', {widthM: 4.5}), 'main', /runs past the end/],
    ]) {
      assert.match(warningOn(steps, faceId), text);
    }
  });
});

describe('zones of one name', () => {
  it('join on the walls, and are told apart from the floor’s', () => {
    const area = room(4, 3)
      .add('enclosure')
      .walls([1, 2], 2.4)
      .on('wall-1')
      .add('enclosure')
      .on('wall-2')
      .add('panel')
      .edit((sketch, face) =>
        describeFeature(sketch, face, face.features.at(-1).id, {
          name: 'shower',
        }),
      )
      .named('');
    assert.deepEqual(
      zonesOf(area)
        .map(({name, areaM2}) => [name, areaM2])
        .filter(([name]) => /^Shower/.test(name)),
      [
        ['Shower floor', 0.81],
        ['Shower walls', 3.16],
      ],
    );
  });
});
