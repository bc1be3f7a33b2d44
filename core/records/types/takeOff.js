import {idField, withDefault} from '../fields.js';
import {jobRecordType} from '../jobRecordType.js';

export const takeOff = jobRecordType({
  shelf: 'takeOffs',
  refs: {areaId: 'area'},
  fields: {areaId: idField, zoneId: withDefault(idField, 'main')},
});
