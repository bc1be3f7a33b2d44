// Adds per-field versions. 0.1.0 had versions only for some texts and for sketches, packed
// into one string: the ends of their last change ids, joined by dots. Its `joined` field
// named the texts merged from two phones.

const MARKED = {
  area: ['sketch'],
  business: ['intro', 'terms', 'quoteMessage', 'invoiceMessage'],
  customer: ['notes'],
  job: ['notes'],
  quote: ['scope', 'exclusions'],
};

const marksIn = (type, version) =>
  type === 'area' ? [version] : (version?.split('.') ?? []);

export const withFieldVersions = record => {
  const {type, asOf} = record;
  if (record.fields.versions) {
    return record;
  }
  const {version, joined = {}, ...fields} = record.fields;
  const marks = marksIn(type, version);
  // 0.1.0 did not record when each field was written, so treat all as written at `asOf`.
  const versions = {'*': {order: asOf}};
  (MARKED[type] ?? []).forEach((name, at) => {
    versions[name] = marks[at]
      ? {order: asOf, changeId: marks[at]}
      : {order: 0};
  });
  const clashes = Object.entries(fields.number ? {} : joined).map(
    ([path, {theirs, after}]) => {
      versions[path] = {order: asOf, changeId: after};
      const [written, displaced] = [{order: asOf}, versions[path]];
      return {
        id: `${path} `,
        path,
        written,
        displaced,
        value: theirs ?? '',
        isJoined: true,
      };
    },
  );
  return {
    ...record,
    fields: {
      ...fields,
      version: `v${asOf}`,
      versions,
      ...(clashes.length > 0 && {clashes}),
    },
  };
};

// A change with no fields only marks its record as in use. It is based on the
// previous such change.
const onlyMarksUse = ({fields}) => fields && Object.keys(fields).length === 0;

const sharesField = (one, other) =>
  (onlyMarksUse(one) && onlyMarksUse(other)) ||
  Object.keys(one.fields ?? {}).some(
    name => name !== 'updatedAt' && name in (other.fields ?? {}),
  );

const hasMarkedField = ({type, fields}) =>
  MARKED[type]?.some(name => name in fields);

// For a versioned text, the change's old base tells which earlier changes the user had seen.
const baseOf = (change, earlier, asOf) => {
  const {base, recordId, remove} = change;
  const idsOf = changes => changes.map(({id}) => id);
  if (remove) {
    return {version: `v${asOf}`, after: idsOf(earlier)};
  }
  const [first, ...later] = earlier.filter(each => each.recordId === recordId);
  const own = first ? [first] : [];
  if (base === undefined || !hasMarkedField(change)) {
    const related = later.filter(each => sharesField(each, change));
    return {version: `v${asOf}`, after: idsOf([...own, ...related])};
  }
  const marks = base ? [base, ...base.split('.')].filter(Boolean) : [];
  const isMarked = ({id}) => marks.some(mark => id.endsWith(mark));
  const last = later.findLast(each => sharesField(each, change));
  const isVersion = mark => /^v\d+$/.test(mark);
  return {
    version:
      [...own, ...later, change]
        .flatMap(each => each.base?.split?.('.') ?? [])
        .findLast(isVersion) ?? null,
    after: [
      ...new Set([
        ...marks.filter(mark => !isVersion(mark)),
        ...idsOf([...own, ...later.filter(isMarked), ...(last ? [last] : [])]),
      ]),
    ],
  };
};

/** Gives each queued change the base that today's app would have recorded. */
export const withBases = (queue, asOf) => {
  const changes = queue.map(({body}) => body);
  return queue.map((entry, at) =>
    entry.kind === 'send' || entry.body.base?.after
      ? entry
      : {
          ...entry,
          body: {
            ...entry.body,
            base: baseOf(entry.body, changes.slice(0, at), asOf),
          },
        },
  );
};
