import {choiceField} from '../fields.js';
import {jobRecordType} from '../jobRecordType.js';

/** A step that the tiler marks by hand; documents make the others. */
export const move = jobRecordType({
  collection: 'moves',
  isEvent: true,
  fields: {to: choiceField(['in_progress', 'complete', 'lost'])},
});
