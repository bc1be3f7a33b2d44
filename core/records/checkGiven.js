import {firstProblem} from './fields.js';

const isPlainName = name =>
  /^[a-z]\w{0,59}$/i.test(name) && !(name in Object.prototype);

/**
 * Checks some of a record's or an item's fields, and gives `{fields}` as they are to be stored, or
 * `{problem}` naming one. A field that this release does not know is kept as it is.
 */
export const checkGiven = (shape, given, {isNew, prefix = []}) => {
  const {fields: schemas, required, ignored} = shape;
  const names = Object.keys(given).filter(name => !ignored?.has(name));
  const missing = isNew ? required.filter(name => !(name in given)) : [];
  const fields = {};
  for (const name of [...missing, ...names]) {
    if (Object.hasOwn(schemas, name)) {
      const checked = schemas[name].safeParse(given[name]);
      if (!checked.success) {
        return {problem: firstProblem(checked.error, ...prefix, name)};
      }
      fields[name] = checked.data;
    } else if (isPlainName(name) && !shape.reserved?.has(name)) {
      fields[name] = given[name];
    } else {
      const where = [...prefix, name.slice(0, 60)].join('.');
      return {problem: `${where}: There is no such field here.`};
    }
  }
  return {fields};
};
