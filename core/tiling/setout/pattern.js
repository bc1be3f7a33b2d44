// Every pattern is one or two tiles repeated on a lattice: `along` steps to the next tile of a
// course and `across` to the next course. In the pattern's own frame every tile is upright, and
// the first is centred on the origin.
import {boundsOf} from '../../geometry/polygons.js';
import {faceIdOf, hasSetOut, setOutOf} from './tiling.js';

/** An edge that reaches less than a tenth of a millimetre into a tile does not cut it. */
export const GRAZE_M = 0.0001;

const bond =
  (stagger, degrees = 0) =>
  (width, height, joint) => ({
    degrees,
    along: {x: width + joint, y: 0},
    across: {x: (width + joint) * stagger, y: height + joint},
    tiles: [{x: 0, y: 0, halfX: width / 2, halfY: height / 2}],
  });

const herringbone = (width, height, joint) => {
  const long = Math.max(width, height);
  const short = Math.min(width, height);
  return {
    degrees: 45,
    along: {x: short + joint, y: short + joint},
    across: {x: long + joint, y: -long - joint},
    tiles: [
      {x: 0, y: 0, halfX: long / 2, halfY: short / 2},
      {
        x: (short - long) / 2,
        y: (short + long) / 2 + joint,
        halfX: short / 2,
        halfY: long / 2,
      },
    ],
  };
};

const MOTIFS = {
  straight: bond(0),
  brick_half: bond(1 / 2),
  brick_third: bond(1 / 3),
  diagonal: bond(0, 45),
  herringbone,
};

// The tiler's rule: put a tile's middle on the centre line, unless that leaves less than
// half a tile at the edges. In that case put a joint there.
const centred = (least, most, size, joint) => {
  const pitch = size + joint;
  const edgeCut = ((most - least - size) / 2 - joint) % pitch;
  const isNarrow = edgeCut > GRAZE_M && edgeCut < size / 2 + GRAZE_M;
  return (least + most + (isNarrow ? pitch : 0)) / 2;
};

// The centre of the first tile. A diagonal pattern centres it on the starting point, so
// that the walls get half tiles.
const firstCentre = (face, start, squareSize, joint) => {
  const {left, top, right, bottom} = boundsOf(face.points);
  if (start === 'centre') {
    return squareSize
      ? {
          x: centred(left, right, squareSize.x, joint),
          y: centred(top, bottom, squareSize.y, joint),
        }
      : {x: (left + right) / 2, y: (top + bottom) / 2};
  }
  const {x, y} = squareSize || {x: 0, y: 0};
  return {
    x: start.endsWith('left') ? left + x / 2 : right - x / 2,
    y: start.startsWith('top') ? top + y / 2 : bottom - y / 2,
  };
};

/** The tiling's lattice as it lies on a face, in metres. */
export const patternOn = (face, tiling) => {
  const setOut = setOutOf(tiling);
  const width = tiling.tileWidthMm / 1000;
  const height = tiling.tileHeightMm / 1000;
  const joint = (tiling.jointMm ?? 0) / 1000;
  const motif = MOTIFS[(hasSetOut(tiling) && tiling.pattern) || 'straight'](
    width,
    height,
    joint,
  );

  const angle = ((motif.degrees + (setOut.turned ? 90 : 0)) * Math.PI) / 180;
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  const size = setOut.turned ? {x: height, y: width} : {x: width, y: height};
  const isSquareOn = motif.degrees === 0;
  const start = firstCentre(face, setOut.start, isSquareOn && size, joint);
  const originX = start.x + (setOut.acrossMm[faceIdOf(face)] ?? 0) / 1000;
  // A reveal does not follow the wall's courses. Its tiles start whole at its front edge.
  const originY = face.isReturn
    ? firstCentre(face, 'top_left', isSquareOn && size, joint).y
    : start.y + setOut.downMm / 1000;
  const slantedRepeat = (Math.max(width, height) + joint) * Math.SQRT2;

  return {
    ...motif,
    joint,
    shortSide: Math.min(width, height),
    cellM2: (width + joint) * (height + joint),
    isSquareOn,
    origin: {x: originX, y: originY},
    /** The distance in each direction after which the pattern's cuts repeat. */
    repeat: isSquareOn
      ? {x: size.x + joint, y: size.y + joint}
      : {x: slantedRepeat, y: slantedRepeat},
    toPattern: ({x, y}) => ({
      x: (x - originX) * cos + (y - originY) * sin,
      y: (y - originY) * cos - (x - originX) * sin,
    }),
    toFace: ({x, y}) => ({
      x: originX + x * cos - y * sin,
      y: originY + x * sin + y * cos,
    }),
  };
};

/** A tile's corners, clockwise on the screen. */
export const cornersOf = ({x, y, halfX, halfY}) => [
  {x: x - halfX, y: y - halfY},
  {x: x + halfX, y: y - halfY},
  {x: x + halfX, y: y + halfY},
  {x: x - halfX, y: y + halfY},
];
