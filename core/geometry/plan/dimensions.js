// The lengths shown on a drawing. Each has a line to sit on, and the key of its Measure.
import {formatLength, lengthFigure} from '../formatLength.js';
import {boundsOf} from '../polygons.js';
import {shapeOfFeature} from '../sketch/featureKinds.js';
import {gapsOf} from '../sketch/gaps.js';
import {WALL_SIDES} from '../sketch/walls.js';
import {between, cross, directionOf, stepFrom} from '../vectors.js';

/**
 * Millimetres have no unit, as on builders' drawings. A length that is only drawn is
 * rounded and marked "~".
 */
export const dimensionText = (lengthM, unit, state) => {
  const isRough = state === 'drawn';
  const shown = isRough ? Math.round(lengthM * 100) / 100 : lengthM;
  const text = unit === 'mm' ? lengthFigure(shown, unit) : formatLength(shown);
  return isRough ? `~${text}` : text;
};

const edgeDimension = (key, edge) => {
  const bulge = end => stepFrom(end, edge.inward, -edge.riseM);
  return {
    key,
    name: edge.name,
    kind: 'edge',
    state: edge.state,
    lengthM: edge.lengthM,
    from: edge.riseM ? bulge(edge.from) : edge.from,
    to: edge.riseM ? bulge(edge.to) : edge.to,
    outward: {x: -edge.inward.x, y: -edge.inward.y},
  };
};

const acrossDimension = (key, kind, from, to, fields) => {
  const along = directionOf(from, to);
  return {key, kind, from, to, outward: {x: along.y, y: -along.x}, ...fields};
};

export const diagonalKey = (face, {from, to}) =>
  `diagonal:${face.corners[from].id}:${face.corners[to].id}`;

// A diagonal that spans a notched wall lies on top of the wall's pieces. Its label shows
// its name, so that it is not read as one piece's length.
const liesAlongWall = ({corners, edges}, {from, to}) => {
  const along = directionOf(corners[from], corners[to]);
  return [from, to].some(at => Math.abs(cross(edges[at].along, along)) < 0.05);
};

export const outlineDimensions = face => {
  if (face.floorEdge) {
    const side = id => face.edges.find(edge => edge.id === id);
    return [
      {...edgeDimension('width', side(WALL_SIDES.floor)), name: 'Width'},
      {...edgeDimension('height', side(WALL_SIDES.left)), name: 'Height'},
    ];
  }
  return [
    ...face.edges.map(edge => ({
      ...edgeDimension(`edge:${edge.id}`, edge),
      // The two differ only while the typed lengths cannot close.
      lengthM: face.stored.corners[edge.index].lengthM ?? edge.lengthM,
    })),
    ...face.diagonals.map(span =>
      acrossDimension(
        diagonalKey(face, span),
        'diagonal',
        face.corners[span.from],
        face.corners[span.to],
        {
          name: span.name,
          showsName: liesAlongWall(face, span),
          state: 'typed',
          lengthM: span.lengthM,
        },
      ),
    ),
  ];
};

/** The lines on which a preset feature's width and depth are labelled. */
const sizeLinesOf = ({points, ...feature}) => {
  const shape = shapeOfFeature(feature);
  if (shape === 'round') {
    return {widthM: [points[0], points[Math.floor(points.length / 2)]]};
  }
  const [first, second] = points;
  const last = points[points.length - 1];
  return shape === 'strip'
    ? {depthM: [between(first, second, 0.25), between(last, points[2], 0.25)]}
    : {widthM: [first, second], depthM: [last, first]};
};

export const sizeDimensions = feature => {
  const {width, height} = boundsOf(feature.points);
  const sides =
    feature.edges?.map(edge =>
      edgeDimension(`${feature.id}:edge:${edge.id}`, edge),
    ) ??
    Object.entries(sizeLinesOf(feature)).map(([field, [from, to]]) =>
      acrossDimension(`${feature.id}:${field}`, 'size', from, to, {
        state: 'typed',
        lengthM: feature[field],
      }),
    );
  return sides.map(side => ({
    ...side,
    kind: 'size',
    roomM: Math.abs(side.outward.x) > 0.7 ? width : height,
  }));
};

/** A feature's distances from the edges that it faces. */
export const gapDimensions = (face, feature) =>
  gapsOf(face, feature)
    .filter(({gapM}) => gapM > 0.0005)
    .map(({edge, gapM, isHeld, from, to}) =>
      acrossDimension(`${feature.id}:gap:${edge.id}`, 'gap', from, to, {
        state: isHeld ? 'typed' : 'loose',
        lengthM: isHeld ? gapM : Math.round(gapM * 100) / 100,
      }),
    );
