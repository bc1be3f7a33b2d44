/**
 * Describes one type of record to `applyChange`.
 *
 * fields      zod schemas by name; one with no default is required
 * ignored     derived or server-set fields, dropped from a change without complaint
 * parent      {field, type}: the record that it belongs to
 * shelf       its list in the job's file, for a record whose parent is a job
 * refs        {field: type}: other records of the same job that it names
 * writers     'team' (the default), 'owner' or 'server'
 * isFact      only ever added; an `undo` takes it back
 * isWitnessed (fields) => whether the server saw it happen, and so alone may write it
 * staysRemoved  an edit does not bring it back
 * guard       what happens when two phones change the same field (clashes.js)
 * settle      (record, before) => the record to store
 * problem     (record, books) => why the whole record is refused, or null
 */
export const recordType = ({fields, ignored = [], ...rest}) => {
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
  return {
    writers: 'team',
    refs: {},
    ...rest,
    fields,
    defaults,
    required,
    ignored: new Set([
      'id',
      'businessId',
      'order',
      'version',
      'joined',
      ...ignored,
    ]),
  };
};
