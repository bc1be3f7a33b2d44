// The order in which a phone offers its records to a server that was restored
// from a backup, so that each comes after everything that it names.
import {RECORD_TYPES} from './types/index.js';

const depthOf = type => {
  const {parent} = RECORD_TYPES[type];
  return parent ? depthOf(parent.type) + 1 : 0;
};

const placeOf = ({fields}) => fields.sentOrder ?? fields.order;

/** Takes and gives records as pull has them, `{type, id, fields}`. */
export const inRecoveryOrder = records =>
  [...records].sort(
    (a, b) => depthOf(a.type) - depthOf(b.type) || placeOf(a) - placeOf(b),
  );

// A parent goes after what was in it.
const rankOf = ({type}) => ['job', 'customer'].indexOf(type);

/**
 * The records to offer, with the removals of those that have not come back
 * since. Removed members go first, so that they see none of the rest.
 */
export const withRemovals = (records, removals) => {
  const held = new Set(records.map(({type, id}) => `${type}/${id}`));
  const gone = removals
    .filter(({type, id}) => !held.has(`${type}/${id}`))
    .sort((a, b) => rankOf(a) - rankOf(b));
  return [
    ...gone.filter(({type}) => type === 'member'),
    ...records,
    ...gone.filter(({type}) => type !== 'member'),
  ];
};
