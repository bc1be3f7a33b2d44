// Returns: the inner sides of a reveal or niche, which are tiled and edged with trim.
import {total} from '../clipping.js';
import {ringContains} from '../polygons.js';
import {between, cross, minus, stepFrom} from '../vectors.js';
import {edgesOf} from './outline.js';

const JUST_OUTSIDE_M = 1e-4;

/**
 * Where the line from `from` to `to` crosses each edge, as a fraction of its length, or NaN
 * if it does not.
 */
export const sharesAcross = (from, to, points) => {
  const along = minus(to, from);
  return points.map((corner, i) => {
    const side = minus(points[(i + 1) % points.length], corner);
    const reach = minus(corner, from);
    const onSide = cross(reach, along) / cross(along, side);
    return onSide >= 0 && onSide <= 1
      ? cross(reach, side) / cross(along, side)
      : NaN;
  });
};

// Only a side with tiled wall beside it counts. That leaves out the foot of a
// door, and the part of a window that is above the tiling.
const tiledLengthOf = ({from, to, inward, lengthM}, wall) => {
  const [a, b] = [from, to].map(end => stepFrom(end, inward, -JUST_OUTSIDE_M));
  const inner = sharesAcross(a, b, wall).filter(at => at > 0 && at < 1);
  const stops = [0, ...inner.sort((x, y) => x - y), 1];
  return total(
    stops
      .slice(1)
      .map((stop, i) =>
        ringContains(wall, between(a, b, (stop + stops[i]) / 2))
          ? (stop - stops[i]) * lengthM
          : 0,
      ),
  );
};

const isSill = side => side.inward.y < -0.7;

export const returnsOf = (wall, features) =>
  features
    .filter(({role, returnM}) => returnM > 0 && role !== 'marker')
    .map(feature => {
      const lengthM = total(
        edgesOf(feature.points, () => ({}))
          .filter(side => feature.hasSill || !isSill(side))
          .map(side => tiledLengthOf(side, wall)),
      );
      return {
        feature,
        name: `${feature.name} ${feature.role === 'niche' ? 'sides' : 'reveal'}`,
        lengthM,
        areaM2: lengthM * feature.returnM,
      };
    })
    .filter(({lengthM}) => lengthM > 0.001);
