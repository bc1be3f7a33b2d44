// The order in which a phone sends its records to a server that was restored from a backup,
// so that each comes after the records that it refers to.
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

// A job is removed after its contents, and a customer after their jobs.
const rankOf = ({type}) => ['job', 'customer'].indexOf(type);

/**
 * The records to send, plus the removals of records that have not been restored since.
 * Removed members go first, so that they lose access before anything else arrives.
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
