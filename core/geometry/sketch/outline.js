// Works out the real outline from the drawn corners and their typed lengths.

/**
 * @typedef {object} Outline
 * @property {{id: number, letter: string, x: number, y: number}[]} corners Fitted.
 * @property {Edge[]} edges
 * @property {Ring} points The corners, and the points along any curves.
 * @property {Fit} fit
 * @property {(point: Point) => Point} toTrue From the rough drawing to the fitted outline.
 * @property {(point: Point) => Point} toRough The reverse.
 */

/**
 * @typedef {object} Edge
 * @property {number} id The id of the corner that it starts from.
 * @property {string} name
 * @property {'typed' | 'workedOut' | 'traced' | 'drawn'} state Whether its length was typed, follows
 *   from other typed lengths, or is only an estimate from the drawing.
 * @property {Point} from
 * @property {Point} to
 * @property {Point} inward The unit vector into the room.
 * @property {number} lengthM
 * @example {id: 1, name: 'AB', state: 'typed', from: {x: 0, y: 0}, to: {x: 2.4, y: 0},
 *   inward: {x: 0, y: 1}, lengthM: 2.4, ...}
 */

import {memoizeByRef} from '../../utils/memoizeByRef.js';
import {arcPoints} from '../curves.js';
import {fitLengths} from '../fitting/fitLengths.js';
import {ringFault} from '../measureArea.js';
import {
  after,
  boundsOf,
  cornerLetter,
  edgeName,
  signedAreaOf,
  spanName,
} from '../polygons.js';
import {directionOf, distance} from '../vectors.js';

/**
 * `start` and `along` run clockwise however the outline was drawn, so that they
 * go from left to right for someone who stands inside and faces the edge.
 */
export const edgesOf = (points, describe) => {
  const sense = signedAreaOf(points) < 0 ? -1 : 1;
  return points.map((from, index) => {
    const to = after(points, index);
    const start = sense > 0 ? from : to;
    const along = directionOf(start, sense > 0 ? to : from);
    const {id, name, state, riseM = 0} = describe(index);
    return {
      id,
      index,
      name,
      state,
      riseM,
      from,
      to,
      start,
      along,
      inward: {x: -along.y, y: along.x},
      lengthM: distance(from, to),
      curve: riseM ? arcPoints(from, to, riseM * sense) : [],
    };
  });
};

export const stateOfEdge = (corner, index, fit) => {
  if (corner.lengthM !== null) {
    return 'typed';
  }
  if (fit.workedOut?.includes(index)) {
    return 'workedOut';
  }
  return corner.isTraced ? 'traced' : 'drawn';
};

const faultOf = (fit, edges, points) => {
  if (fit.problem) {
    const edge = edges[fit.slip?.edge];
    return edge
      ? {
          problem: `${fit.problem} Check ${edge.name} first.`,
          edges: [edge.index],
        }
      : {problem: fit.problem, edges: []};
  }
  const edgeAt = edges.flatMap(edge => [edge, ...edge.curve.map(() => edge)]);
  const fault = ringFault(points, 'The outline', at => edgeAt[at].name);
  if (fault && fit.slip) {
    const {name, index} = edges[fit.slip.edge];
    const problem = `These lengths make the outline cross itself. The likeliest slip is ${name}.`;
    return {problem, edges: [index]};
  }
  return fault && {...fault, edges: fault.edges.map(at => edgeAt[at].index)};
};

const mapping = (from, to) => point => ({
  x: to.left + ((point.x - from.left) * to.width) / (from.width || 1),
  y: to.top + ((point.y - from.top) * to.height) / (from.height || 1),
});

export const outlineOf = memoizeByRef((drawn, typedDiagonals) => {
  const indexOf = id => drawn.findIndex(corner => corner.id === id);
  const diagonals = typedDiagonals.map(({from, to, lengthM}) => ({
    from: indexOf(from),
    to: indexOf(to),
    name: spanName(indexOf(from), indexOf(to)),
    lengthM,
  }));
  const fit = fitLengths({
    points: drawn,
    lengths: drawn.map(corner => corner.lengthM),
    isToScale: drawn.some(corner => corner.isTraced),
    diagonals,
  });
  const corners = (fit.points ?? drawn).map(({x, y}, i) => ({
    id: drawn[i].id,
    letter: cornerLetter(i),
    x,
    y,
  }));
  const edges = edgesOf(corners, index => ({
    id: drawn[index].id,
    name: edgeName(index, drawn.length),
    state: stateOfEdge(drawn[index], index, fit),
    riseM: drawn[index].riseM,
  }));
  const points = edges.flatMap(edge => [edge.from, ...edge.curve]);
  const [rough, fitted] = [boundsOf(drawn), boundsOf(corners)];
  return {
    corners,
    edges,
    points,
    diagonals,
    fit,
    scale: fit.scale ?? 1,
    bounds: boundsOf(points),
    fault: faultOf(fit, edges, points),
    // Features are stored on the rough drawing, so they follow it as it is fitted.
    toTrue: mapping(rough, fitted),
    toRough: mapping(fitted, rough),
  };
});
