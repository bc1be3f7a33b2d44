// Doors and windows as the floor plan shows them. Each is stored once, on its wall.

/**
 * @typedef {object} Opening
 * @property {number} id The feature's id.
 * @property {'door' | 'window'} kind
 * @property {string} name
 * @property {string} faceId The wall that it is stored on.
 * @property {Edge} edge
 * @property {Point} from With `to`, its ends on the floor plan, clockwise round the room.
 * @property {Point} to
 * @example {id: 4, kind: 'door', name: 'Door', faceId: 'wall-3', edge,
 *   from: {x: 2.7, y: 2.3}, to: {x: 1.94, y: 2.3}}
 */

import {memoizeByRef} from '../../utils/memoizeByRef.js';
import {boundsOf} from '../polygons.js';
import {clamp} from '../vectors.js';
import {ceilingOf} from './defaults.js';
import {placeFeature} from './placing.js';
import {
  planPointAt,
  wallHeightOf,
  wallIdOf,
  wallOutlineOf,
  wallsRaisedFrom,
} from './walls.js';

export const isOpening = ({kind}) => kind === 'door' || kind === 'window';

/** The Openings in the walls of one floor. */
export const openingsOf = memoizeByRef((floor, sketch) =>
  floor.edges.flatMap(edge => {
    const wall = wallsRaisedFrom(sketch, floor.stored).find(
      each => each.edgeId === edge.id,
    );
    return (wall?.features ?? []).filter(isOpening).map(feature => {
      const outline = wallOutlineOf(
        edge,
        wallHeightOf(wall, sketch, ceilingOf(sketch)),
      );
      const {left, right} = boundsOf(placeFeature(feature, outline).points);
      const [from, to] = [left, right].map(x =>
        planPointAt(edge, clamp(x, 0, outline.bounds.width)),
      );
      const {id, kind, name} = feature;
      return {id, kind, name, faceId: wallIdOf(edge.id), edge, from, to};
    });
  }),
);
