import {firstProblem} from './fields.js';
import {RECORD_TYPES} from './types/index.js';

/** A change's fields as they are to be stored, or `{problem}` naming one. */
export const checkFields = (type, given, {isNew}) => {
  const {fields: schemas, required, ignored} = RECORD_TYPES[type];
  const names = Object.keys(given).filter(name => !ignored.has(name));
  const missing = isNew ? required.filter(name => !(name in given)) : [];
  const fields = {};
  for (const name of [...missing, ...names]) {
    if (!Object.hasOwn(schemas, name)) {
      return {problem: `${name.slice(0, 60)}: A ${type} has no such field.`};
    }
    const checked = schemas[name].safeParse(given[name]);
    if (!checked.success) {
      return {problem: firstProblem(checked.error, name)};
    }
    fields[name] = checked.data;
  }
  return {fields};
};
