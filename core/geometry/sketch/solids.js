// Things that stand on a floor and can be tiled: a bath's panels, boxing, a bench, a stub
// wall or a pillar. A side counts only where no wall or other fitting covers it.

/**
 * @typedef {object} Solid
 * @property {Feature} feature
 * @property {number} heightM
 * @property {string} zoneId The zone of its top, and of its sides unless they say otherwise.
 * @property {SolidSide[]} sides Clockwise round it, whether tiled or not.
 * @property {Outline[]} tops Its tiled top, as `{points, cutouts}` on the floor plan.
 * @property {number} areaM2 All that is tiled on it.
 * @example {feature, heightM: 1, zoneId: 'walls', sides, tops: [{points, cutouts: []}],
 *   areaM2: 1.12}
 */

/**
 * @typedef {object} SolidSide
 * @property {Point} from
 * @property {Point} to
 * @property {number} lengthM
 * @property {number} baseM Below this height a neighbour covers it.
 * @property {number} topM It is tiled up to here, which is `baseM` if it is bare.
 * @property {string} zoneId
 * @example {from, to, lengthM: 0.6, baseM: 0, topM: 1, zoneId: 'walls'}
 */

import {memoizeByRef} from '../../utils/memoizeByRef.js';
import {netAreaOf, regionOf, regionWithin, total} from '../clipping.js';
import {ringContains} from '../polygons.js';
import {sidesOfRing, stretchesAlong} from '../stretches.js';
import {sketchOf} from './blank.js';
import {ceilingOf} from './defaults.js';
import {wallsOn} from './faces.js';
import {kindOfFeature, shapeOfFeature} from './featureKinds.js';
import {AGAINST_M, standingHeightOf, zoneBehind} from './walls.js';

const JUST_INSIDE_M = 0.0005;

const partOn = (wall, feature) =>
  wall.features.find(
    each => each.floorFeatureId === feature.id && each.role === 'cutout',
  );

/** Boxing and stub walls are tiled when the walls are, until the tiler says otherwise. */
export const isSolidTiled = (feature, walls) =>
  feature.isTiled ??
  (kindOfFeature(feature).tiledWithWalls === true &&
    walls.some(wall => wall.isTiled));

// A bench within a shower takes the shower's tile. A bath's panels and a stub wall bound it.
const zoneAround = (feature, walls) =>
  kindOfFeature(feature).build !== 'box'
    ? null
    : walls
        .flatMap(wall => {
          const hidden = partOn(wall, feature);
          return wall.features.filter(
            patch =>
              hidden &&
              patch.role === 'zone' &&
              shapeOfFeature(patch) !== 'strip' &&
              ringContains(patch.points, hidden),
          );
        })
        .at(-1);

const solidOf = (feature, floor, walls, sketch) => {
  const ceilingM = ceilingOf(sketch);
  const heightOf = each => standingHeightOf(each, ceilingM);
  const heightM = heightOf(feature);
  const {build} = kindOfFeature(feature);
  const isTiled = isSolidTiled(feature, walls);
  const zoneId = zoneAround(feature, walls)?.zoneId ?? 'walls';
  const besideM =
    walls.find(wall => wall.isTiled && partOn(wall, feature))?.bounds.height ??
    sketch.tilingHeightM;
  const followsWalls = build === 'wall';
  const tiledToM = isTiled
    ? Math.min(heightM, followsWalls ? besideM : Infinity)
    : 0;
  const others = floor.features.filter(
    each => each !== feature && each.role === 'cutout',
  );

  const faceAt = (inside, outside) => {
    if (![inside, outside].every(point => ringContains(floor.points, point))) {
      return null;
    }
    const beside = others.filter(each => ringContains(each.points, outside));
    const baseM = Math.max(0, ...beside.map(heightOf));
    const shower =
      build !== 'panels' &&
      feature.isTiled !== false &&
      beside.find(each => each.tilesBehind);
    return (
      baseM < heightM && {
        baseM,
        topM: shower ? heightM : Math.max(baseM, tiledToM),
        zoneId: shower ? zoneBehind(shower).zoneId : zoneId,
      }
    );
  };
  const [ring] = regionOf([feature.points]);
  const rings = [floor.points, ...others.map(each => each.points)];
  const sides = sidesOfRing(ring)
    .flatMap(side =>
      stretchesAlong(
        side,
        [JUST_INSIDE_M, JUST_INSIDE_M - AGAINST_M],
        rings,
        faceAt,
      ),
    )
    .map(({value, ...side}) => ({...side, ...value}));

  const hasTop =
    build !== 'panels' && tiledToM >= heightM && heightM < ceilingM;
  // Where two of one height overlap, the earlier one has the top.
  const isOver = each =>
    heightOf(each) > heightM ||
    (heightOf(each) === heightM && each.id < feature.id);
  const tops = (
    hasTop ? regionWithin([ring], regionOf([floor.points])) : []
  ).map(points => ({
    points,
    cutouts: others.filter(isOver).map(each => each.points),
  }));
  const areaM2 =
    total(sides.map(side => side.lengthM * (side.topM - side.baseM))) +
    total(tops.map(netAreaOf));
  return {feature, heightM, zoneId, sides, tops, areaM2};
};

const solidsOnFloor = memoizeByRef((floor, sketch) => {
  const built = floor.features.filter(
    feature =>
      feature.role === 'cutout' &&
      kindOfFeature(feature).build &&
      standingHeightOf(feature, ceilingOf(sketch)) > 0,
  );
  if (floor.fault || floor.surface !== 'floor' || built.length === 0) {
    return [];
  }
  const walls = wallsOn({sketch}, floor);
  return built.map(feature => solidOf(feature, floor, walls, sketch));
});

/** The Solids that stand on one face of an area. */
export const solidsOn = (area, face) => solidsOnFloor(face, sketchOf(area));
