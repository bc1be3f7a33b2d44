import assert from 'node:assert/strict';
import {test} from 'node:test';

import {boxesOverlap} from '../geometry/plan/labelBoard.js';
import {layOutPlan} from '../geometry/plan/layOutPlan.js';
import {boxAround, viewThrough} from '../geometry/plan/view.js';
import {rectanglePoints} from '../geometry/polygons.js';
import {sketchArea} from '../geometry/sketch/examples.js';
import {faceOf} from '../geometry/sketch/faces.js';
import {clearedLabels} from './sections/planLabels.js';

// A strip 200 wide and 10 deep on the page, with its middle at 100, 105.
const view = viewThrough({x: 0, y: 0}, {x: 0, y: 0}, 100);
const face = {features: [{id: 1, points: rectanglePoints(2, 0.1, 0, 1)}]};
const nameAt = y => ({key: 'name:1', text: 'Strip', x: 100, y});
const blockAt = y => ({key: 'edge:1', x: 100, y, width: 40, height: 12});

const heightOfName = (...labels) =>
  clearedLabels({labels, view}, face).find(({text}) => text === 'Strip')?.y;

test('a name on a plan is never struck through by its own outline', () => {
  assert.equal(heightOfName(nameAt(122)), 122);
  assert.equal(heightOfName(nameAt(105)), 93);
  assert.equal(heightOfName(nameAt(105), blockAt(90)), 118);
  assert.equal(heightOfName(nameAt(105), blockAt(90), blockAt(120)), undefined);
});

test('a strip is named on its own tiles, and never in the doorway or shower that it runs past', () => {
  for (const kind of ['door', 'enclosure']) {
    const area = sketchArea('wall')
      .outline('rectangle', [4, 2.35, 4, 2.35])
      .add('strip')
      .add(kind, {'gap:4': 1.6})
      .named('Bathroom');
    const plan = layOutPlan(area, {width: 500, height: 320});
    const name = plan.labels.find(({text}) => text === 'Feature strip');
    const {points} = faceOf(area).features.at(-1);
    assert.equal(name.detail, '0.10 high');
    assert.equal(boxesOverlap(name, boxAround(plan.view, points)), false);
  }
});
