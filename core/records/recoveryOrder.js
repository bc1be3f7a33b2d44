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
