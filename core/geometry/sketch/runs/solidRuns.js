// The edges of boxing, stub walls and bath panels.
import {after} from '../../polygons.js';
import {cross, directionOf, distance} from '../../vectors.js';
import {kindOfFeature} from '../featureKinds.js';

// The sine of 30°. A smaller turn is no corner, as between the facets of a round pillar.
const CORNER_FROM = 0.5;
const MEETS_M = 0.003;

const tiledHeightOf = ({baseM, topM}) => topM - baseM;

/** How two sides of a solid meet: at a 'corner', 'straight' on, or not at all (null). */
export const jointBetween = (side, next) => {
  if (distance(side.to, next.from) > MEETS_M) {
    return null;
  }
  const turn = cross(
    directionOf(side.from, side.to),
    directionOf(next.from, next.to),
  );
  return turn > CORNER_FROM ? 'corner' : 'straight';
};

/** The sides of a solid, joined where they carry straight on with the same tiling: `{...side, lines}`. */
export const facetsOf = ({sides}) =>
  sides.reduce((facets, side, i) => {
    const last = facets.at(-1);
    const isAlike =
      last &&
      jointBetween(sides[i - 1], side) === 'straight' &&
      ['baseM', 'topM', 'zoneId'].every(field => last[field] === side[field]);
    return isAlike
      ? [
          ...facets.slice(0, -1),
          {
            ...last,
            lengthM: last.lengthM + side.lengthM,
            lines: [...last.lines, side],
          },
        ]
      : [...facets, {...side, lines: [side]}];
  }, []);

const uprightLengthAt = (side, next) => {
  const joint = jointBetween(side, next);
  if (joint === 'corner') {
    const shared =
      Math.min(side.topM, next.topM) - Math.max(side.baseM, next.baseM);
    return tiledHeightOf(side) + tiledHeightOf(next) - Math.max(shared, 0);
  }
  const [low, high] = side.topM < next.topM ? [side, next] : [next, side];
  return joint ? high.topM - Math.max(low.topM, high.baseM) : 0;
};

export const solidPiecesOf = (solid, floor, ceilingM) => {
  const {feature, sides} = solid;
  const piece = (kind, key, words, {zoneId, lengthM, lines}) => ({
    kind,
    key: `solid-${feature.id}:${key}`,
    name: `${feature.name}: ${words}`,
    zoneId,
    lengthM,
    lines: lines.map(({from, to}) => ({faceId: floor.id, from, to})),
  });
  const facets = facetsOf(solid);
  const tiled = facets.filter(facet => tiledHeightOf(facet) > 0);
  const {build} = kindOfFeature(feature);
  return [
    ...sides.flatMap((side, i) => {
      const next = after(sides, i);
      const lengthM = uprightLengthAt(side, next);
      const {zoneId} = side.topM >= next.topM ? side : next;
      const lines = [{from: side.to, to: side.to}];
      return lengthM > MEETS_M
        ? piece('trim', 'corners', 'corners', {zoneId, lengthM, lines})
        : [];
    }),
    // A bath's panels finish under its rim.
    ...tiled
      .filter(facet => build !== 'panels' && facet.topM < ceilingM)
      .map(facet => piece('trim', 'top', 'top edges', facet)),
    ...tiled.map(facet => piece('silicone', 'foot', 'along the foot', facet)),
    ...facets
      .filter(facet => build === 'wall' && facet.topM === 0)
      .map(facet =>
        piece('skirting', 'foot', 'along the foot', {
          ...facet,
          zoneId: floor.zoneId,
        }),
      ),
  ];
};
