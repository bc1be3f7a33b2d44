// Random square-cornered rooms, measured again by filling them with 100 mm cubes and counting
// the squares that are tiled and the sides of those squares that need trim.
import {describe, it} from 'node:test';

import fc from 'fast-check';

import {netAreaOf, total} from '../clipping.js';
import {ringContains} from '../polygons.js';
import {assertNear, SEEDED, steppedRoom} from '../testing/shapes.js';
import {sketchArea} from './examples.js';
import {faceOf} from './faces.js';
import {newFeature} from './featureKinds.js';
import {zonesOf} from './zones.js';

const CEILING = 12;
const cells = (min, max) => fc.integer({min, max});

// Every figure is in cells. Boxes and wall shapes are placed by shares of what room there is.
const rooms = fc.record({
  bays: fc.array(fc.tuple(cells(6, 10), cells(1, 3)), {
    minLength: 1,
    maxLength: 3,
  }),
  tiledTo: fc.oneof(cells(3, CEILING), fc.constant(CEILING)),
  box: fc.record({
    kind: fc.constantFrom('boxing', 'stub'),
    x: fc.oneof(fc.constant(0), cells(0, 25)),
    y: fc.oneof(fc.constant(0), cells(0, 8)),
    width: cells(1, 5),
    depth: cells(1, 5),
    height: fc.oneof(cells(1, CEILING), fc.constant(CEILING)),
  }),
  shapes: fc.array(
    fc.record({
      kind: fc.constantFrom('window', 'panel'),
      wall: cells(0, 7),
      left: cells(0, 6),
      low: cells(0, 8),
      width: cells(1, 8),
      height: cells(1, 10),
    }),
    {maxLength: 5},
  ),
});

const outlineOf = ({bays}) =>
  steppedRoom(bays.map(([width, by], i) => [width, i % 2 ? 10 + by : 10 - by]));

const inMetres = ({x, y}) => ({x: x / 10, y: y / 10});

const boxOf = room => {
  const {x, y, width, depth} = room.box;
  const across = total(room.bays.map(([each]) => each));
  return {
    ...room.box,
    x: Math.min(x, across - width),
    y: -Math.min(y, 7 - depth) - depth,
  };
};

const sketched = room => {
  const outline = outlineOf(room);
  const box = boxOf(room);
  const area = sketchArea()
    .outline(outline.map(inMetres))
    .walls(
      outline.map((_, i) => i + 1),
      room.tiledTo / 10,
    )
    .ceiling(CEILING / 10)
    .named('');
  const standing = newFeature(box.kind, 100, {
    ...inMetres({x: box.x + box.width / 2, y: box.y + box.depth / 2}),
    widthM: box.width / 10,
    depthM: box.depth / 10,
    heightM: box.height / 10,
  });
  const shapesOn = at =>
    room.shapes.flatMap(({kind, wall, left, low, width, height}, i) =>
      wall % outline.length === at
        ? newFeature(kind, i + 1, {
            ...inMetres({x: left + width / 2, y: -low - height / 2}),
            widthM: width / 10,
            depthM: height / 10,
          })
        : [],
    );
  const {faces, walls} = area.sketch;
  return {
    sketch: {
      ...area.sketch,
      faces: [{...faces[0], features: [standing]}],
      walls: walls.map((wall, at) => ({...wall, features: shapesOn(at)})),
    },
  };
};

const AXES = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];
const WAYS = AXES.flatMap(axis => [axis, axis.map(part => -part)]);
const stepped = (cell, way) => cell.map((part, i) => part + way[i]);
const reversed = way => way.map(part => -part);

const counted = room => {
  const outline = outlineOf(room);
  const box = boxOf(room);
  const isRoom = ([x, y, z]) =>
    z >= 0 && z < CEILING && ringContains(outline, {x: x + 0.5, y: y + 0.5});
  const isBox = ([x, y, z]) =>
    x >= box.x &&
    x < box.x + box.width &&
    y >= box.y &&
    y < box.y + box.depth &&
    z < box.height;
  const isAir = cell => isRoom(cell) && !isBox(cell);

  // What someone in `cell` sees one step along `way`: 'tiled', 'bare' or 'window'.
  const surface = (cell, way) => {
    const behind = stepped(cell, way);
    if (isRoom(behind)) {
      return box.kind === 'boxing' || behind[2] < room.tiledTo
        ? 'tiled'
        : 'bare';
    }
    if (way[2] !== 0) {
      return 'bare';
    }
    const spot = {x: cell[0] + 0.5 + way[0] / 2, y: cell[1] + 0.5 + way[1] / 2};
    const kinds = room.shapes
      .filter(({wall, left, low, width, height}) => {
        const [from, to] = [wall, wall + 1].map(
          at => outline[at % outline.length],
        );
        const isBetween = axis =>
          (spot[axis] - from[axis]) * (spot[axis] - to[axis]) <= 0;
        const along = Math.hypot(spot.x - from.x, spot.y - from.y);
        return (
          isBetween('x') &&
          isBetween('y') &&
          along > left &&
          along < left + width &&
          cell[2] >= low &&
          cell[2] < low + height
        );
      })
      .map(shape => shape.kind);
    if (kinds.includes('window')) {
      return 'window';
    }
    return kinds.length > 0 || cell[2] < room.tiledTo ? 'tiled' : 'bare';
  };

  const trimBeside = (cell, way, side) => {
    const next = stepped(cell, side);
    if (!isAir(next)) {
      return 0;
    }
    const round = stepped(next, way);
    if (isAir(round)) {
      // An outside corner, which the square round it counts too if that is tiled.
      return surface(round, reversed(side)) === 'tiled' ? 0.5 : 1;
    }
    return surface(next, way) === 'bare' ? 1 : 0;
  };

  const sums = {floor: 0, squares: 0, sides: 0};
  for (let x = 0; x < 30; x++) {
    for (let y = -13; y < 0; y++) {
      sums.floor += isAir([x, y, 0]);
      for (let z = 0; z < CEILING; z++) {
        const cell = [x, y, z];
        const tiled = WAYS.filter(
          way =>
            isAir(cell) &&
            !isAir(stepped(cell, way)) &&
            surface(cell, way) === 'tiled',
        );
        for (const way of tiled) {
          const across = WAYS.filter(side =>
            side.every((part, i) => !part || !way[i]),
          );
          sums.squares += 1;
          sums.sides += total(across.map(side => trimBeside(cell, way, side)));
        }
      }
    }
  }
  return sums;
};

// A box whose side runs on flush with a wall's shares a corner with it, which is counted for
// each. Such rooms are left out.
const isFlush = room => {
  const {x, y, width} = boxOf(room);
  return outlineOf(room)
    .slice(1, -3)
    .some(corner => corner.y === y && corner.x >= x && corner.x <= x + width);
};

describe('any room', () => {
  it('has the faces and the trim that a count of cells gives', () =>
    fc.assert(
      fc.property(
        rooms.filter(room => !isFlush(room)),
        room => {
          const area = sketched(room);
          const walls = zonesOf(area).filter(zone => zone.surface === 'wall');
          const {floor, squares, sides} = counted(room);
          assertNear(faceOf(area).netM2, floor / 100, 0.001);
          assertNear(
            total(walls.flatMap(zone => zone.faces.map(netAreaOf))),
            squares / 100,
            0.001,
          );
          assertNear(total(walls.map(zone => zone.trimM)), sides / 10, 0.01);
        },
      ),
      {...SEEDED, numRuns: 60},
    ));
});
