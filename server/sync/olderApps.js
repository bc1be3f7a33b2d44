// Where an app and this server are too far apart to sync safely, the app gets a 503. Every release
// keeps its queue on that, whereas a 400 or 409 would make it put the work back.
import {
  FORMAT_HEADER,
  outdatedSide,
  UPDATE_MESSAGES,
} from '../../core/index.js';
import {Refusal} from '../errors.js';

const updateNeeded = side =>
  new Refusal(503, UPDATE_MESSAGES[side], {update: side});

/** An onRequest hook. A request that names no format is a plain one, or is from 0.1.0. */
export const requireSafeFormat = async ({headers}) => {
  const side = outdatedSide(Number(headers[FORMAT_HEADER]));
  if (side) {
    throw updateNeeded(side);
  }
};

// 0.1.0 joins its own marks with dots. They cannot show what it had seen of today's versions.
const hasPackedBase = ({type, base}) =>
  ['quote', 'business'].includes(type) &&
  typeof base === 'string' &&
  base.includes('.');

/** Holds a push with anything that only 0.1.0's app would send, and that could now go wrong. */
export const holdOlderAppsPush = ({headers, query, body}) => {
  if (
    !headers[FORMAT_HEADER] &&
    query.since &&
    body.changes.some(hasPackedBase)
  ) {
    throw updateNeeded('app');
  }
};
