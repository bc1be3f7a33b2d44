import isEqual from 'fast-deep-equal';
import * as z from 'zod';

import {SKETCH_LIMITS} from '../../geometry/limits.js';
import {outlineProblem, TOO_MANY_CUTOUTS} from '../../geometry/measureArea.js';
import {areaFieldsOf, sketchFaultOf} from '../../geometry/sketch/faces.js';
import {pointSchema, sketchSchema} from '../../geometry/sketch/schema.js';
import {choiceField, optional, textField, withDefault} from '../fields.js';
import {jobRecordType} from '../jobRecordType.js';

const {outlinePoints, cutouts} = SKETCH_LIMITS;

const outline = z
  .array(pointSchema)
  .max(outlinePoints, `An outline has up to ${outlinePoints} points.`);

const isRedrawnByPoints = (record, before) =>
  before &&
  record.sketch === before.sketch &&
  !isEqual([record.points, record.cutouts], [before.points, before.cutouts]);

// `points` and `cutouts` are recalculated from the sketch, so they cannot disagree with it.
// A change that sets only new points discards the sketch.
const normalise = (record, before) => {
  if (!record.sketch) {
    return record;
  }
  return isRedrawnByPoints(record, before)
    ? {...record, sketch: null}
    : {...record, ...areaFieldsOf(record)};
};

const problem = record => {
  const isMeasured = record.points.length + record.cutouts.length > 0;
  const [field, message] = record.sketch
    ? ['sketch', sketchFaultOf(record)?.problem]
    : ['points', isMeasured && outlineProblem(record)];
  return message ? `${field}: ${message}` : null;
};

export const area = jobRecordType({
  collection: 'areas',
  ignored: ['areaM2'],
  together: {sketch: ['surface', 'points', 'cutouts', 'sketch']},
  fields: {
    name: textField(),
    room: textField(),
    surface: withDefault(choiceField(['floor', 'wall']), 'floor'),
    points: withDefault(outline, []),
    cutouts: withDefault(z.array(outline).max(cutouts, TOO_MANY_CUTOUTS), []),
    sketch: optional(sketchSchema),
  },
  normalise,
  problem,
});
