// What the server once stamped on a record that a phone offers back after a restore.
// A stamp that makes no sense is left out, and so is made afresh.
import {z} from 'zod';
import {idField, instantField} from '../../core/index.js';
import {linkToken, tokenIn} from '../records/links.js';
import {numberField, recordFields} from './schemas.js';

const lenient = schema => schema.optional().catch(undefined);

const position = lenient(z.int().min(1));

const stampsSchema = z.object({
  order: position,
  sentOrder: position,
  version: lenient(idField),
  sendId: lenient(idField),
  sentAt: lenient(instantField),
  number: lenient(numberField),
  frozen: lenient(recordFields),
  link: lenient(z.string().transform(tokenIn).pipe(linkToken)),
});

export const stampsOf = (fields, {restoredAt}) => {
  const stamps = stampsSchema.parse(fields);
  const ifPast = at => (at <= restoredAt ? at : undefined);
  return {
    ...stamps,
    order: ifPast(stamps.order),
    sentOrder: ifPast(stamps.sentOrder),
  };
};
