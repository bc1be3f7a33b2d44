// The fields that the server set (order, number, link and so on) on a record that a phone offers
// back after a restore. An invalid one is left out, so that the server sets it again.
import {z} from 'zod';
import {
  idField,
  instantField,
  orderOfVersion,
  stampsIn,
} from '../../core/records/index.js';
import {linkToken, tokenIn} from '../records/links.js';
import {numberField, recordFields} from './schemas.js';

const lenient = schema => schema.optional().catch(undefined);

const position = lenient(z.int().min(1));

const stamp = z.object({
  order: z.int().min(0),
  changeId: z.string().optional(),
});

const historySchema = z.object({
  version: z.string(),
  versions: z.record(z.string(), stamp),
  clashes: z
    .array(
      z.looseObject({
        id: z.string(),
        path: z.string(),
        written: stamp,
        displaced: stamp,
      }),
    )
    .optional(),
  removedItems: z
    .record(
      z.string(),
      z.object({item: z.looseObject({id: idField}), removed: stamp}),
    )
    .optional(),
});

/** The record's versions and clashes. Edits that are still queued are compared with them. */
const historyOf = (fields, restoredAt) => {
  const {data} = historySchema.safeParse(fields);
  const isPast = order => order <= restoredAt;
  return data &&
    isPast(orderOfVersion(data.version)) &&
    stampsIn(data).every(({order}) => isPast(order))
    ? data
    : undefined;
};

const stampsSchema = z.object({
  order: position,
  sentOrder: position,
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
    history: historyOf(fields, restoredAt),
    order: ifPast(stamps.order),
    sentOrder: ifPast(stamps.sentOrder),
  };
};
