// Returns: the inner sides of a reveal or niche, which are tiled and edged with trim.
import {regionContains, total} from '../clipping.js';
import {stretchesAlong} from '../stretches.js';
import {edgesOf} from './outline.js';
import {stepFrom} from '../vectors.js';

const JUST_OUTSIDE_M = 1e-4;

// Only a side with tiled wall beside it counts. That leaves out the foot of a
// door, and the part of a window that is above the tiling.
const tiledStretchesOf = ({start, along, lengthM}, tiled) =>
  stretchesAlong(
    {from: start, to: stepFrom(start, along, lengthM)},
    [-JUST_OUTSIDE_M],
    tiled,
    point => regionContains(tiled, point),
  );

const isSill = side => side.inward.y < -0.7;

/** `tiled` is the region of the wall that is tiled, before any cut-outs. */
export const returnsOf = (tiled, features) =>
  features
    .filter(({role, returnM}) => returnM > 0 && role !== 'marker')
    .map(feature => {
      const stretches = edgesOf(feature.points, () => ({}))
        .filter(side => feature.hasSill || !isSill(side))
        .flatMap(side => tiledStretchesOf(side, tiled));
      const lengthM = total(stretches.map(stretch => stretch.lengthM));
      return {
        feature,
        name: `${feature.name} ${feature.role === 'niche' ? 'sides' : 'reveal'}`,
        stretches,
        lengthM,
        areaM2: lengthM * feature.returnM,
      };
    })
    .filter(({lengthM}) => lengthM > 0.001);
