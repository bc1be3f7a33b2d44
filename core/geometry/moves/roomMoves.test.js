import assert from 'node:assert/strict';
import {describe, it} from 'node:test';

import fc from 'fast-check';

import {
  addFeature,
  draftOf,
  EDITOR_MOVES as moves,
  faceIn,
  openEditor,
  pushNotch,
  removeCorner,
  removeDrawing,
  runsOf,
  sketchFaultOf,
} from '../editor.js';
import {facesOf, layOutPlan, sketchArea, zonesOf} from '../index.js';
import {roomModelOf} from '../sketch/roomModel.js';
import {sketchSchema} from '../sketch/schema.js';
import {halfTiledBathroom, threeRooms} from '../testing/rooms.js';
import {SEEDED} from '../testing/shapes.js';

const editorOn = built => ({
  ...openEditor({...built.named(''), faceId: 'main', trail: null}),
  lengthUnit: 'm',
});
const tapped = (state, x, y) =>
  moves.tapAt(state, null, {at: {x, y}, reachM: 0.2});
const floorOf = state => zonesOf(draftOf(state))[0];

describe('the plan', () => {
  const room = editorOn(sketchArea().outline('rectangle', [4, 3]));

  it('takes a door where a wall is touched, and is come back to', () => {
    const waiting = moves.pickWall(room, 'door');
    assert.equal(tapped(waiting, 2, 1.5), waiting);
    const placed = tapped(waiting, 1, 0.1);
    assert.deepEqual(
      [faceIn(placed).name, faceIn(placed).features[0].x],
      ['Door wall', 1],
    );
    const back = moves.leaveFeature(placed);
    assert.deepEqual(
      [faceIn(back).id, zonesOf(draftOf(back)).length],
      ['main', 1],
    );

    const removed = moves.removeChosen(tapped(back, 1, 0));
    assert.deepEqual(
      [faceIn(removed).id, floorOf(removed).thresholdM],
      ['main', 0],
    );
  });

  it('keeps a wall’s door when its tiling goes', () => {
    const tiled = editorOn(halfTiledBathroom());
    const bare = moves.tileWalls(tiled, faceIn(tiled), [], {
      heightM: 1.2,
      ceilingM: null,
    });
    assert.equal(floorOf(bare).thresholdM, 0.76);
  });

  it('keeps both sides of a doorway one width, and opens the room that is tapped', () => {
    const rooms = editorOn(threeRooms());
    const door = tapped(rooms, 3, 5);
    const wider = moves.setMeasure(door, `${door.chosen.featureId}:widthM`, 1);
    assert.deepEqual(
      [floorOf(wider).areaM2, floorOf(wider).skirtingM],
      [34.32, 30.5],
    );
    assert.equal(faceIn(tapped(rooms, 3, 6)).name, 'Hall');
    assert.match(moves.removeChosen(door).note.text, /stand apart/);
  });
});

describe('any room', () => {
  const pick = (items, at) => items[at % items.length];
  const onFloor = (state, at) =>
    moves.showFace(state, pick(draftOf(state).sketch.faces, at).id);
  const edgeIn = (state, at) => pick(faceIn(state).edges, at);
  const NEXT = {
    name: 'Next',
    alongM: 2,
    awayM: 1.5,
    doorM: 0.7,
    thicknessM: 0.1,
    firstName: 'First',
  };
  const STEPS = [
    (state, a, b) =>
      moves.placeOnWall(
        moves.pickWall(
          state,
          pick(['door', 'window', 'niche', 'boxing', 'stub', 'halfWall'], a),
        ),
        edgeIn(state, b).index,
      ),
    (state, a, b) =>
      moves.tileChosen(
        moves.editChosen(
          state,
          addFeature,
          pick(['bath', 'quadrant', 'pillar'], a),
        ),
        {
          [b % 2 ? 'isTiled' : 'tilesBehind']: true,
        },
      ),
    (state, a, b) =>
      moves.joinNextRoom(
        state,
        {index: edgeIn(state, a).index, at: null},
        {...NEXT, sharesFloor: b % 3 > 0},
      ),
    (state, a, b) =>
      moves.tileWalls(
        state,
        faceIn(state),
        faceIn(state)
          .edges.filter((_, i) => Math.floor(a / 2 ** i) % 2)
          .map(edge => edge.id),
        {heightM: pick([1.2, 2.4], b), ceilingM: null},
      ),
    (state, a, b) =>
      moves.editAndDeselect(state, pushNotch, edgeIn(state, a), {
        isAlcove: b % 2 > 0,
      }),
    (state, a) =>
      moves.editAndDeselect(state, removeCorner, edgeIn(state, a).index, 'm'),
    (state, a) =>
      moves.setMeasure(state, `rise:${edgeIn(state, a).id}:out`, 0.3),
    state => moves.stripRound(state),
    state =>
      faceIn(state).stored.doorway
        ? moves.editAndDeselect(state, removeDrawing)
        : state,
  ];

  it('can be measured, drawn and stored, whatever is done to it', () =>
    fc.assert(
      fc.property(
        fc.constantFrom(halfTiledBathroom, threeRooms),
        fc.array(fc.array(fc.nat(999), {minLength: 4, maxLength: 4}), {
          minLength: 2,
          maxLength: 7,
        }),
        (start, steps) => {
          const area = draftOf(
            steps.reduce(
              (state, [step, floor, a, b]) =>
                pick(STEPS, step)(onFloor(state, floor), a, b),
              editorOn(start()),
            ),
          );
          const zones = zonesOf(area);
          const drawn = facesOf(area).map(({id}) =>
            layOutPlan(area, {width: 320, height: 300, faceId: id}),
          );
          assert.doesNotMatch(
            JSON.stringify([zones, drawn, roomModelOf(area)], (_, value) =>
              typeof value === 'number' ? String(value) : value,
            ),
            /NaN|Infinity/,
          );
          if (!sketchFaultOf(area)) {
            assert.equal(sketchSchema.safeParse(area.sketch).error, undefined);
            const charged = runsOf(area).flatMap(run =>
              run.pieces.map(piece => piece.zoneId),
            );
            assert.deepEqual(
              charged.filter(id => !zones.some(zone => zone.id === id)),
              [],
            );
          }
        },
      ),
      {...SEEDED, numRuns: 60},
    ));
});
