// Keeps count of what the phones typed, apart from the rules that it checks. Every typed value is
// unique, so it can be looked for anywhere: in a field, in a clash or in a draft revision.
import {RECORD_TYPES, recordsIn} from '../../../core/records/index.js';

// What no screen shows, so a value that is only here has been lost.
const UNSHOWN = ['versions', 'removedItems', 'frozen'];

const valuesIn = value => {
  if (typeof value !== 'object' || value === null) {
    return String(value).split('\n');
  }
  return Object.entries(value)
    .filter(([name]) => !UNSHOWN.includes(name))
    .flatMap(([, inner]) => valuesIn(inner));
};

export const countTypedValues = () => {
  const typed = [];
  const withoutAnchor = new Set();
  const noting = make => () => {
    const value = make(typed.length + 1);
    typed.push(String(value));
    return value;
  };
  const values = {
    text: noting(count => `Typed ${count}`),
    price: noting(count => (100 * count + 7) / 100),
    length: noting(count => (1003 + 10 * count) / 1000),

    /** Runs `save`. Only if the phone takes it do its values count as typed, and `seen` as let go. */
    saving: async (seen, save) => {
      const count = typed.length;
      try {
        await save();
      } catch (error) {
        typed.length = count;
        throw error;
      }
      valuesIn(seen).forEach(value => withoutAnchor.add(value));
    },

    /** Those that are neither standing nor offered, and that nobody who saw them replaced. */
    lostFrom: recordIndex => {
      const records = Object.keys(RECORD_TYPES).map(type =>
        recordsIn(recordIndex, type),
      );
      const held = new Set(valuesIn(records));
      return typed.filter(
        value => !held.has(value) && !withoutAnchor.has(value),
      );
    },
  };
  return values;
};
