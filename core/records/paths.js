// A path names a part of a record that has its own version: a field ('notes'), an item of a
// list ('lines/l1') or a field of one ('lines/l1/qty'). `rules` are the record's type.

/** Fields that the user does not type. They never clash: the later value just wins. */
const UNVERSIONED = new Set([
  'id',
  'createdAt',
  'updatedAt',
  'position',
  'reviewRequestedAt',
  'reviewCustomerId',
  'isExample',
  'positions',
  'movedTo',
  'lastSeen',
  'seenQty',
]);

export const isVersioned = name => !UNVERSIONED.has(name);

const groupOf = ({together}, name) =>
  Object.keys(together).find(group => together[group].includes(name));

const own = (holder, name) =>
  holder && Object.hasOwn(holder, name) ? holder[name] : undefined;

/** The paths that a change's `fields` write. */
export const pathsIn = (rules, fields) => {
  const paths = new Set();
  for (const name of Object.keys(fields).filter(isVersioned)) {
    if (!own(rules.lists, name)) {
      paths.add(groupOf(rules, name) ?? name);
      continue;
    }
    for (const {remove, ...patch} of fields[name] ?? []) {
      const item = `${name}/${patch.id}`;
      paths.add(item);
      Object.keys(patch)
        .filter(isVersioned)
        .forEach(field => paths.add(`${item}/${field}`));
    }
  }
  return [...paths];
};

export const isItemPath = path => path.split('/').length === 2;

export const valueAtPath = (rules, record, path) => {
  const [name, itemId, field] = path.split('/');
  if (itemId) {
    const item = record[name].find(({id}) => id === itemId);
    return field ? own(item, field) : item;
  }
  const group = own(rules.together, name);
  return group
    ? Object.fromEntries(group.map(each => [each, record[each]]))
    : own(record, name);
};

export const defaultAtPath = (rules, path) => {
  const [name, , field] = path.split('/');
  return field
    ? own(rules.lists[name].defaults, field)
    : valueAtPath(rules, rules.defaults, name);
};

/** The `fields` of a change that writes `value` at a path. For an item, no value removes it. */
export const fieldsForPath = (rules, path, value) => {
  const [name, id, field] = path.split('/');
  if (id) {
    const patch = field ? {[field]: value} : (value ?? {remove: true});
    return {[name]: [{...patch, id}]};
  }
  return own(rules.together, name) ? value : {[name]: value};
};
