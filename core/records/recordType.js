import {patchesField} from './keyedLists.js';
import {HISTORY_FIELDS} from './versions.js';

// Generic code gives these fields a special meaning, so they are refused on a type that
// does not define them.
const RESERVED = new Set([
  'jobId',
  'revisionOf',
  'frozen',
  'number',
  'storageKey',
  'logoKey',
]);

const DERIVED_IN_ITEMS = new Set(['lineTotal']);

const shapeOf = fields => {
  const defaults = {};
  const required = [];
  for (const [name, schema] of Object.entries(fields)) {
    const blank = schema.safeParse(undefined);
    if (blank.success) {
      defaults[name] = blank.data;
    } else {
      required.push(name);
    }
  }
  return {fields, defaults, required};
};

const mapValues = (object, map) =>
  Object.fromEntries(
    Object.entries(object).map(([name, value]) => [name, map(value, name)]),
  );

/**
 * Describes one type of record to `applyChange`.
 *
 * fields      zod schemas by name; one with no default is required
 * lists       {field: the zod object of one item}, for lists that merge by id (keyedLists.js)
 * ignored     derived or server-set fields, dropped from a change without complaint
 * parent      {field, type}: the record that it belongs to
 * collection  its list in the job's records, for a record whose parent is a job
 * refs        {field: type}: other records of the same job that it names
 * writers     'team' (the default), 'owner' or 'server'
 * isEvent     only ever added; an `undo` takes it back
 * isServerSigned (fields) => whether the server saw it happen, and so alone may write it
 * staysRemoved  an edit does not bring it back
 * texts       fields that show both phones' lines after a clash
 * marks       fields of a list's items that take a new version at each write, and never clash
 * moreClashes (before, record, paths, write) => the record, with any clashes between different fields
 * together    {path: fields} that make one value, and so share a version
 * normalise   (record, before) => the record to store
 * problem     (record, recordIndex) => why the whole record is refused, or null
 */
export const recordType = ({fields, lists = {}, ignored = [], ...rest}) => ({
  writers: 'team',
  refs: {},
  texts: [],
  marks: [],
  together: {},
  ...rest,
  ...shapeOf({...mapValues(lists, () => patchesField), ...fields}),
  lists: mapValues(lists, ({shape}, name) => ({
    name,
    ...shapeOf(shape),
    ignored: DERIVED_IN_ITEMS,
  })),
  reserved: RESERVED,
  ignored: new Set([
    'id',
    'businessId',
    'order',
    ...HISTORY_FIELDS,
    ...ignored,
  ]),
});
