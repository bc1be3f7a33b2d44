import assert from 'node:assert/strict';
import {describe, it} from 'node:test';

import {removeFeature} from '../editing/features.js';
import {addStripRound} from '../editing/room.js';
import {halfTiledBathroom, stairs, threeRooms} from '../testing/rooms.js';
import {assertNear} from '../testing/shapes.js';
import {sketchArea} from './examples.js';
import {faceOf, facesOf} from './faces.js';
import {roomModelOf} from './roomModel.js';
import {overlapOfRooms} from './joinedRooms.js';
import {lengthOn, runsOf} from './runs/index.js';
import {sketchSchema} from './schema.js';
import {areaM2Of, zonesOf} from './zones.js';

const figuresOf = built =>
  zonesOf(built.named('')).map(({name, areaM2, trimM}) => [
    name,
    areaM2,
    trimM,
  ]);
const room = (heightM = 2.4) =>
  sketchArea().outline('rectangle', [4, 3]).walls([1, 2, 3, 4], heightM);
const STUB = {widthM: 1.2, depthM: 0.1, 'gap:4': 0, 'gap:1': 1};

// What 0.1.0 stored has none of the fields that came later.
const asStoredBefore = built => {
  const later = ['ceilingM', 'mayRise'];
  const text = JSON.stringify(built.named(''), (key, value) =>
    later.includes(key) ? undefined : value,
  );
  return {named: () => JSON.parse(text)};
};

describe('a half-tiled bathroom with a full-height shower', () => {
  const area = halfTiledBathroom().named('Bathroom');

  it('gives its areas and its trim', () => {
    assert.deepEqual(figuresOf(halfTiledBathroom()), [
      ['Floor', 4.4, 0],
      ['Walls', 9.64, 12.09],
      ['Shower walls', 4.96, 4.2],
    ]);
    assert.equal(lengthOn(runsOf(area), 'trim'), 16.29);
    assert.deepEqual(sketchSchema.parse(area.sketch), area.sketch);
  });

  it('names each wall for what is on it', () =>
    assert.deepEqual(
      facesOf(area).map(face => face.name),
      ['Floor', 'Bath wall', 'Shower wall', 'Door wall', 'Window wall'],
    ));

  it('loses only the run that is turned off', () => {
    const changed = halfTiledBathroom()
      .lengths('trim:wall-1:top', false)
      .named('');
    assert.equal(lengthOn(runsOf(changed), 'trim'), 14.19);
  });

  it('is modelled with its walls, openings and fittings', () => {
    const {ceilingM, walls, solids} = roomModelOf(area);
    const heightsOf = ({points}) =>
      [...new Set(points.map(({z}) => Number(z.toFixed(3))))].sort();
    assert.equal(ceilingM, 2.4);
    assert.deepEqual(
      walls.map(wall =>
        wall.patches.map(patch => [
          patch.kind ?? patch.role,
          ...heightsOf(patch),
        ]),
      ),
      [
        [
          ['tiling', 0, 1.2],
          ['panel', 0, 2.4],
        ],
        [
          ['tiling', 0, 1.2],
          ['panel', 0, 2.4],
          ['niche', 0.85, 1.15],
        ],
        [
          ['tiling', 0, 1.2],
          ['door', 0, 2],
        ],
        [
          ['tiling', 0, 1.2],
          ['window', 0.9, 1.9],
        ],
      ],
    );
    assert.deepEqual(
      solids.map(({kind, heightM, patches}) => [kind, heightM, patches.length]),
      [
        ['bath', 0.55, 2],
        ['tray', 0, 0],
        ['boxing', 1, 4],
      ],
    );
  });
});

describe('the ceiling', () => {
  const shower = () =>
    room(1.2).on('wall-1').add('enclosure', {widthM: 1, depthM: 2.4});

  it('lets a zone rise above the tiling', () =>
    assert.deepEqual(figuresOf(shower()).slice(1), [
      ['Walls', 15.6, 13],
      ['Shower', 2.4, 1.2],
    ]));

  it('is 2.4 m until it is typed, or as high as the tiling', () => {
    const trimOf = built => figuresOf(built)[1][2];
    assert.deepEqual(
      [room(2.3), room(2.3).ceiling(2.3), room(2.6), room(2.4).ceiling(3)].map(
        trimOf,
      ),
      [14, 0, 0, 14],
    );
  });

  it('changes no m² of a room stored by 0.1.0', () => {
    assert.deepEqual(
      figuresOf(asStoredBefore(shower())).map(([, areaM2]) => areaM2),
      [12, 15.6, 1.2],
    );
    assert.deepEqual(figuresOf(asStoredBefore(room(2.2)))[1], [
      'Walls',
      30.8,
      0,
    ]);
    assert.deepEqual(figuresOf(asStoredBefore(room(2.1)))[1], [
      'Walls',
      29.4,
      14,
    ]);
  });

  it('tops a shower in a room with no other tiling', () => {
    const built = sketchArea()
      .outline('rectangle', [3, 2])
      .add('tray')
      .tile({tilesBehind: true});
    assert.deepEqual(figuresOf(built)[1], ['Shower walls', 4.8, 4.8]);
    assert.deepEqual(figuresOf(built.ceiling(2))[1], ['Shower walls', 4, 4]);
  });
});

describe('things that add faces', () => {
  it('a stub wall adds both sides and its end', () =>
    assert.deepEqual(figuresOf(room().add('stub', STUB)), [
      ['Floor', 11.88, 0],
      ['Walls', 39.36, 4.8],
    ]));

  it('a half wall adds its top too', () =>
    assert.deepEqual(figuresOf(room().add('stub', {...STUB, heightM: 1}))[1], [
      'Walls',
      36.12,
      4.5,
    ]));

  it('a stub wall is tiled no higher than the room', () =>
    assert.deepEqual(figuresOf(room(1.2).add('stub', STUB))[1], [
      'Walls',
      19.68,
      18.8,
    ]));

  it('a stub wall hides the end of the bath beside it', () => {
    const built = room()
      .add('bath')
      .tile({isTiled: true})
      .add('stub', {widthM: 0.1, depthM: 0.7, 'gap:1': 0, 'gap:4': 1.7});
    // 33.6 less 1.32 and 0.24 hidden; the bath's side 0.935; the stub's 3.6 less 0.385.
    assert.equal(figuresOf(built)[1][1], 36.19);
  });

  it('a round pillar adds its girth, and needs no trim', () => {
    const [, [, areaM2, trimM]] = figuresOf(
      room().add('pillar').tile({isTiled: true}),
    );
    assertNear(areaM2, 33.6 + Math.PI * 0.3 * 2.4, 0.011);
    assert.equal(trimM, 0);
  });
});

describe('a strip round the room', () => {
  it('moves, and goes, on every wall at once', () => {
    const built = room()
      .edit(addStripRound)
      .type('1:depthM', 0.2)
      .type('1:gap:3', 1.5);
    assert.deepEqual(figuresOf(built)[2], ['Feature strip', 2.8, 0]);
    assertNear(faceOf(built.named(''), 'wall-3').features[0].y, 0.8);
    built.edit((sketch, face) => removeFeature(sketch, face, 1));
    assert.equal(figuresOf(built).length, 2);
  });
});

describe('one floor through three rooms', () => {
  it('is one face, with its doorways, skirting and thresholds', () => {
    const area = threeRooms().named('Ground floor');
    const [floor, ...others] = zonesOf(area);
    assert.deepEqual(
      [
        floor.areaM2,
        floor.skirtingM,
        floor.thresholdM,
        floor.faces.length,
        others.length,
      ],
      [34.3, 30.9, 3.3, 1, 0],
    );
    assert.equal(areaM2Of(area), 34.3);
    assert.deepEqual(sketchSchema.parse(area.sketch), area.sketch);
  });

  it('takes a threshold where the tile changes', () => {
    const zones = zonesOf(threeRooms({sharesFloor: false}).named(''));
    assert.deepEqual(
      zones.map(({name, areaM2, thresholdM}) => [name, areaM2, thresholdM]),
      [
        ['Floor', 32.88, 4],
        ['WC floor', 1.42, 0],
      ],
    );
  });

  it('is queried where one room lies on another', () => {
    assert.equal(overlapOfRooms(threeRooms().named('')), null);
    assert.match(
      overlapOfRooms(threeRooms({alongM: 5}).named('')).text,
      /^WC overlaps Kitchen/,
    );
  });

  it('takes a movement joint at least every 8 m', () => {
    // The kitchen and the hall are 9.1 m from end to end, so their doorway takes one.
    assert.equal(zonesOf(threeRooms().named(''))[0].movementM, 0.8);
    const movementOf = lengths =>
      zonesOf(sketchArea().outline('rectangle', lengths).named(''))[0]
        .movementM;
    assert.deepEqual(
      [
        [8, 3],
        [17, 3],
        [9, 9],
      ].map(movementOf),
      [0, 6, 18],
    );
  });
});

describe('stairs and counts', () => {
  it('a flight gives treads, risers and nosing', () => {
    const [{name, areaM2, trimM, steps, faces}] = zonesOf(stairs().named(''));
    assert.deepEqual(
      [name, areaM2, trimM, steps, faces.length],
      ['Stairs', 5.27, 11.7, 13, 26],
    );
  });

  it('a count multiplies every area and length', () =>
    assert.deepEqual(figuresOf(halfTiledBathroom().count(6)), [
      ['Floor', 26.4, 0],
      ['Walls', 57.84, 72.54],
      ['Shower walls', 29.76, 25.2],
    ]));
});
