import {FIGURES} from '../../takeoff/figures.js';
import {choiceFields} from '../choiceFields.js';
import {idField, withDefault} from '../fields.js';
import {jobRecordType} from '../jobRecordType.js';

/** One zone's tile, materials and labour. */
export const takeOff = jobRecordType({
  shelf: 'takeOffs',
  refs: {areaId: 'area'},
  fields: {
    areaId: idField,
    zoneId: withDefault(idField, 'main'),
    ...choiceFields,
    spareBoxes: withDefault(FIGURES.spareBoxes, 0),
  },
});
