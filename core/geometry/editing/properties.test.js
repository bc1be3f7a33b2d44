import assert from 'node:assert/strict';
import {describe, it} from 'node:test';

import fc from 'fast-check';

import {netAreaOf, total} from '../clipping.js';
import {
  recordStep,
  redoStep,
  sketchFaultOf,
  startHistory,
  undoStep,
} from '../editor.js';
import {layOutPlan} from '../plan/layOutPlan.js';
import {sketchArea} from '../sketch/examples.js';
import {faceOf, facesOf} from '../sketch/faces.js';
import {sketchSchema} from '../sketch/schema.js';
import {solidsOn} from '../sketch/solids.js';
import {zonesOf} from '../sketch/zones.js';
import {editedAreas} from '../testing/anyEdits.js';
import {
  assertNear,
  metres,
  SEEDED,
  sidesOf,
  steppedRooms,
} from '../testing/shapes.js';

const forAnyEdits = check =>
  fc.assert(fc.property(editedAreas, check), {...SEEDED, numRuns: 80});

describe('any sketch', () => {
  it('keeps its typed lengths, in whatever order they were typed', () =>
    fc.assert(
      fc.property(
        steppedRooms,
        fc.array(fc.tuple(fc.nat(), metres(-0.03, 0.03)), {
          minLength: 14,
          maxLength: 14,
        }),
        (room, draws) => {
          const taped = sidesOf(room).map((side, i) => side + draws[i][1]);
          const typedIn = order =>
            order
              .reduce(
                (steps, i) => steps.type(`edge:${i + 1}`, taped[i]),
                sketchArea().outline(room.map(({x, y}) => ({x: x * 1.4, y}))),
              )
              .named('');
          const inTurn = typedIn([...taped.keys()]);
          const shuffled = typedIn(
            [...taped.keys()].sort((a, b) => draws[a][0] - draws[b][0]),
          );
          assert.deepEqual(shuffled, inTurn);
          sidesOf(shuffled.points).forEach((side, i) =>
            assertNear(side, taped[i]),
          );
        },
      ),
      {...SEEDED, numRuns: 50},
    ));

  it('draws each typed length at that length, after any edits', () =>
    forAnyEdits(areas =>
      areas.forEach(area => {
        const {fit, edges, stored} = faceOf(area);
        stored.corners.forEach(({lengthM}, i) => {
          if (lengthM !== null && !fit.problem) {
            assertNear(edges[i].lengthM, lengthM);
          }
        });
      }),
    ));

  it('is restored exactly by undo and redo', () =>
    forAnyEdits(areas => {
      const copies = JSON.parse(JSON.stringify(areas));
      const figuresOf = area =>
        facesOf(area).map(face => [face.netM2, face.perimeterM]);
      let history = areas.slice(1).reduce(recordStep, startHistory(areas[0]));
      for (const copy of [...copies].reverse()) {
        assert.equal(JSON.stringify(history.present), JSON.stringify(copy));
        assert.deepEqual(figuresOf(history.present), figuresOf(copy));
        history = undoStep(history);
      }
      assert.equal(areas.reduce(redoStep, history).present, areas.at(-1));
    }));

  it('can be stored, and its zones add up to it', () =>
    forAnyEdits(areas => {
      const area = areas.at(-1);
      if (!sketchFaultOf(area)) {
        assert.deepEqual(sketchSchema.safeParse(area.sketch).error, undefined);
        assertNear(
          total(zonesOf(area).flatMap(zone => zone.faces.map(netAreaOf))),
          total(
            facesOf(area).map(
              face =>
                face.netM2 +
                total(solidsOn(area, face).map(solid => solid.areaM2)),
            ),
          ),
          0.001,
        );
      }
    }));

  it('has labels that are apart and on a 320-wide page, at any zoom', () =>
    forAnyEdits(areas => {
      const page = {width: 320, height: 300, fontSize: 12, featureId: 1};
      for (const view of [
        undefined,
        {scale: 8, x: 150, y: 150},
        {scale: 900, x: 40, y: 40},
      ]) {
        const {labels} = layOutPlan(areas.at(-1), {...page, view});
        labels.forEach((a, i) => {
          assert.ok(
            Math.abs(a.x - 160) + a.width / 2 <= 160 &&
              Math.abs(a.y - 150) + a.height / 2 <= 150,
          );
          labels
            .slice(0, i)
            .forEach(b =>
              assert.ok(
                Math.abs(a.x - b.x) >= (a.width + b.width) / 2 ||
                  Math.abs(a.y - b.y) >= (a.height + b.height) / 2,
              ),
            );
        });
      }
    }));

  it('shows or lists every one of its lengths', () =>
    forAnyEdits(areas => {
      const {labels, unplaced} = layOutPlan(areas.at(-1), {
        width: 320,
        height: 300,
      });
      const {edges, diagonals} = faceOf(areas.at(-1));
      const lengths = labels.filter(
        ({kind}) => kind === 'edge' || kind === 'diagonal',
      );
      assert.equal(
        lengths.length + unplaced.length,
        edges.length + diagonals.length,
      );
    }));
});
