import {choiceField} from '../fields.js';
import {jobRecordType} from '../jobRecordType.js';

/**
 * A job status that the tiler sets by hand. The other statuses follow from quotes,
 * invoices and payments.
 */
export const move = jobRecordType({
  collection: 'moves',
  isEvent: true,
  fields: {to: choiceField(['in_progress', 'complete', 'lost'])},
});
