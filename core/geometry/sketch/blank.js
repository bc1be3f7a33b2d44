// A sketch stores the rough drawing and the typed lengths separately. The real outline is
// always worked out from the two (outline.js), and is not stored in the sketch.
import {memoizeByRef} from '../../utils/memoizeByRef.js';
import {boundsOf, centreOf} from '../polygons.js';
import {distance, minus} from '../vectors.js';
import {newFeature} from './featureKinds.js';

const DEFAULT_TILING_HEIGHT_M = 2.4;

/** Makes a Corner. See schema.js. */
export const newCorner = (id, {x, y}, lengthM = null) => ({
  id,
  x,
  y,
  lengthM,
  riseM: 0,
});

export const cornersFrom = (points, firstId = 1) =>
  points.map((point, i) => ({
    ...newCorner(firstId + i, point),
    ...(point.isTraced && {isTraced: true}),
  }));

const CORNER_IDS_PER_ROOM = 10000;

/** Each joined room numbers its corners in a range of its own. */
export const firstCornerIdOf = ({id, doorway}) =>
  doorway ? Number(id.replace('face-', '')) * CORNER_IDS_PER_ROOM + 1 : 1;

const typedCornersFrom = points =>
  points.map((point, i) => ({
    ...newCorner(
      i + 1,
      point,
      distance(point, points[(i + 1) % points.length]),
    ),
    isGiven: true,
  }));

export const blankFace = id => ({
  id,
  name: '',
  corners: [],
  diagonals: [],
  features: [],
});

export const blankSketch = () => ({
  faces: [blankFace('main')],
  walls: [],
  tilingHeightM: DEFAULT_TILING_HEIGHT_M,
  ceilingM: null,
  nextId: 1,
});

/**
 * The position and corners of a drawn feature. Its corners are stored relative to its
 * centre.
 */
export const drawnFeatureFields = (points, toCorners = cornersFrom) => {
  const centre = centreOf(boundsOf(points));
  return {...centre, corners: toCorners(points.map(p => minus(p, centre)))};
};

// An area saved with points but no sketch has exact points, so its lengths count as typed.
const sketchFromPoints = memoizeByRef((points, cutouts) => ({
  ...blankSketch(),
  faces: [
    {
      ...blankFace('main'),
      corners: typedCornersFrom(points),
      features: cutouts.map((ring, i) =>
        newFeature('drawn', i + 1, drawnFeatureFields(ring, typedCornersFrom)),
      ),
    },
  ],
  nextId: cutouts.length + 1,
}));

const NONE = [];

export const sketchOf = area =>
  area.sketch ?? sketchFromPoints(area.points ?? NONE, area.cutouts ?? NONE);
