import assert from 'node:assert/strict';
import {describe, it} from 'node:test';

import {
  addCorner,
  describeFeature,
  findingOn,
  pushNotch,
  runRoundWalls,
} from '../editor.js';
import {measureArea} from '../measureArea.js';
import {boundsOf, rectanglePoints} from '../polygons.js';
import {assertNear} from '../testing/shapes.js';
import {exampleAreas, sketchArea} from './examples.js';
import {faceOf} from './faces.js';
import {areaM2Of, topEdgeOf, zonesOf} from './zones.js';

const figuresOf = area =>
  zonesOf(area).map(({name, areaM2, trimM}) => [name, areaM2, trimM]);
const room = () => sketchArea().outline('rectangle', [2.4, 1.9]);
const wall = (heightM = 2) =>
  sketchArea('wall').outline('rectangle', [3, heightM]);

describe('worked jobs', () => {
  const {bathroom, kitchen, splashback} = exampleAreas();

  it('a bathroom with a bath, door, window and niche', () => {
    assert.deepEqual(figuresOf(bathroom), [
      ['Floor', 3.37, 0],
      ['Walls', 17.2, 5.6],
    ]);
    assert.equal(areaM2Of(bathroom), 3.37);
    assert.equal(measureArea(bathroom).areaM2, 3.37);
  });

  it('a kitchen that is out of square', () => {
    assert.equal(areaM2Of(kitchen), 18.8);
    assert.equal(
      findingOn(faceOf(kitchen), 'm').text,
      'Out of square by 73 mm. Corners bend by up to 1.5°.',
    );
  });

  it('a splashback on two walls, with sockets that are only drawn', () =>
    assert.deepEqual(figuresOf(splashback), [['Walls', 2.16, 4.8]]));
});

describe('walls', () => {
  it('follow a remeasured floor, and the bath stays in its corner', () => {
    const area = room()
      .add('bath')
      .walls([1, 4], 2)
      .type('edge:1', 3)
      .named('');
    assert.deepEqual(figuresOf(area), [
      ['Floor', 4.51, 0],
      ['Walls', 8.48, 4.9],
    ]);
  });

  it('warn of a window that runs past their end, and not of one above them', () => {
    const walled = room()
      .walls([1], 1.2)
      .on('wall-1')
      .add('window', {widthM: 1, 'gap:4': 0.6, 'gap:3': 1});
    const finding = () => findingOn(faceOf(walled.named(''), 'wall-1'), 'm');
    assert.equal(finding(), null);
    walled
      .on('main')
      .edit((sketch, face) => addCorner(sketch, face, face.edges[0]));
    assert.match(finding().text, /^Window runs past the end of Window wall/);
    assert.equal(finding().tone, 'warning');
  });

  it('stand a shower on the floor, and warn when it rises above the ceiling', () => {
    const showerOn = heightM =>
      faceOf(
        room()
          .walls([1], heightM)
          .ceiling(heightM)
          .on('wall-1')
          .add('enclosure', {depthM: 2})
          .named(''),
        'wall-1',
      );
    const full = showerOn(2.4);
    const {left, top, bottom} = boundsOf(full.features[0].points);
    [left, top, bottom].forEach((at, i) => assertNear(at, [0, 0.4, 2.4][i]));
    assert.equal(findingOn(full, 'm'), null);
    const {tone, text} = findingOn(showerOn(1.2), 'm');
    assert.equal(tone, 'warning');
    assert.match(text, /^Shower rises above the ceiling on Shower wall/);
  });

  it('leave a door and a shower out of the length along a strip', () => {
    const area = room()
      .walls([1], 2.4)
      .on('wall-1')
      .add('strip')
      .add('enclosure')
      .add('door', {widthM: 0.8, 'gap:4': 1.2})
      .named('');
    const edges = zonesOf(area).slice(1).map(topEdgeOf);
    assert.deepEqual(edges, [1.5, 0.7, 0.9]);
  });

  it('take a new window at the usual sill, however high they are tiled', () => {
    const area = room().walls([1], 1.2).on('wall-1').add('window').named('');
    assertNear(faceOf(area, 'wall-1').deductions[0].areaM2, 0.27);
  });

  it('keep a door where it stood, and a strip all along, when they gain a notch', () => {
    for (const [gap, wallId] of [
      ['gap:4', 'wall-1'],
      ['gap:2', 'wall-8'],
    ]) {
      const area = sketchArea()
        .outline('rectangle', [4, 3])
        .walls([1], 2.4)
        .on('wall-1')
        .add('door', {widthM: 0.8, [gap]: 0.1})
        .add('strip')
        .on('main')
        .edit((sketch, face) => pushNotch(sketch, face, face.edges[0], {}))
        .type('edge:1', 1)
        .type('edge:6', 2)
        .named('');
      const kindsOn = id => faceOf(area, id).features.map(({kind}) => kind);
      assert.deepEqual(kindsOn(wallId), ['door', 'strip']);
      assert.deepEqual(kindsOn('wall-6'), ['strip']);
      assertNear(faceOf(area, wallId).deductions[0].areaM2, 0.8 * 1.981);
    }
  });

  it('are hidden by a bath only where it stands against them', () => {
    const area = room().add('bath', {'gap:4': 0.3}).walls([1, 4], 2).named('');
    assertNear(faceOf(area, 'wall-1').netM2, 4.8 - 1.7 * 0.55);
    assertNear(faceOf(area, 'wall-4').netM2, 3.8);
  });

  it('are seen from inside, whichever way round the floor was drawn', () => {
    const area = sketchArea()
      .outline(rectanglePoints(3, 2).reverse())
      .add('bath')
      .walls([1, 2, 3, 4], 2)
      .named('');
    assert.equal(zonesOf(area)[1].areaM2, 18.68);
    assertNear(faceOf(area, 'wall-1').features[0].points[0].x, 0);
    assert.deepEqual(
      faceOf(area, 'wall-1').corners.map(corner => corner.letter),
      ['', '', 'A', 'B'],
    );
  });

  it('each take their own height, and a window stays where it is', () => {
    const area = room()
      .walls([1, 2], 2.4)
      .on('wall-1')
      .add('window', {returnM: 0.2, 'gap:3': 1})
      .type('height', 1.2)
      .named('');
    // The tiling reaches 0.2 up the window: its sill, and 0.2 of each side.
    assertNear(faceOf(area, 'wall-1').netM2, 2.4 * 1.2 - 0.9 * 0.2 + 1.3 * 0.2);
    assertNear(faceOf(area, 'wall-2').netM2, 1.9 * 2.4);
  });

  it('are as long as their curve', () => {
    const area = sketchArea()
      .outline('rectangle', [2, 3])
      .type('rise:1:out', 1)
      .walls([1], 2)
      .named('');
    assert.deepEqual(figuresOf(area), [
      ['Floor', 7.57, 0],
      ['Walls', 6.28, 7.142],
    ]);
  });

  it('give a door three sides of reveal, and a window three without its sill', () => {
    const door = wall(2.4).add('door', {widthM: 0.8, depthM: 2, returnM: 0.1});
    assert.deepEqual(figuresOf(door.named('')), [['Wall', 6.08, 4.8]]);
    const window = wall()
      .add('window', {returnM: 0.1})
      .edit((sketch, face) =>
        describeFeature(sketch, face, 1, {hasSill: false}),
      );
    assert.deepEqual(figuresOf(window.named('')), [['Wall', 5.39, 5.9]]);
  });
});

describe('zones', () => {
  it('run round every wall as one, less the door', () => {
    const area = room()
      .walls([1, 2, 3, 4], 2)
      .on('wall-3')
      .add('door', {widthM: 0.8, depthM: 2})
      .on('wall-1')
      .add('strip')
      .edit((sketch, face) =>
        runRoundWalls({surface: 'floor', sketch}, face, 2),
      )
      .named('');
    assert.deepEqual(figuresOf(area).slice(1), [
      ['Walls', 14.82, 7.8],
      ['Feature strip', 0.78, 0],
    ]);
    assert.equal(zonesOf(area)[2].faces.length, 4);
  });

  it('share an overlap out once, and take a niche with them', () => {
    const area = wall()
      .add('strip')
      .add('enclosure')
      .add('niche', {'gap:4': 0.1, 'gap:3': 1.4})
      .named('');
    assert.deepEqual(figuresOf(area), [
      ['Wall', 3.99, 2.1],
      ['Feature strip', 0.21, 0],
      ['Shower', 1.96, 2.7],
    ]);
    assert.equal(areaM2Of(area), 6.16);
  });
});

describe('presets', () => {
  it('take off their true areas', () => {
    const takenBy = kind =>
      faceOf(room().add(kind).named('')).deductions[0].areaM2;
    assertNear(takenBy('pillar'), Math.PI * 0.15 ** 2);
    assertNear(takenBy('quadrant'), 0.81 - 0.55 ** 2 * (1 - Math.PI / 4));
  });

  it('are dropped clear of each other', () =>
    assert.equal(areaM2Of(room().add('bath').add('tray').named('')), 2.41));
});
