// Updates the tiled walls when the floor gains or loses corners. Each new piece of wall is
// tiled like the original, and doors and windows keep their place in the room.
import {SKETCH_LIMITS} from '../limits.js';
import {TOO_MANY_CUTOUTS} from '../measureArea.js';
import {before} from '../polygons.js';
import {wallOptionsOf} from '../sketch/defaults.js';
import {faceOf} from '../sketch/faces.js';
import {shapeOfFeature} from '../sketch/featureKinds.js';
import {WALL_SIDES, wallIdOf, wallsRaisedFrom} from '../sketch/walls.js';
import {anchorAt, spotOf, withoutAnchor} from './anchors.js';
import {featureOn} from './changes.js';

const isTiled = part => wallOptionsOf(part.wall).isTiled;

const isStrip = feature => shapeOfFeature(feature) === 'strip';

const wallOn = (sketch, floor, edgeId) =>
  wallsRaisedFrom(sketch, floor.stored).find(wall => wall.edgeId === edgeId);

// A strip runs all along the wall, so each new piece has it too.
const piecesLike = (wall, edgeIds) =>
  edgeIds.map(edgeId => ({
    ...wall,
    ...(wall.name && {name: ''}),
    edgeId,
    features: wall.features.filter(isStrip),
  }));

// Anchors a feature between two corners. A hold from the top of the tiling is dropped,
// because the wall that it moves to may be tiled to a different height.
const anchoredBetween = (sketch, floor, edge, from, to) => feature => {
  const face = faceOf({sketch}, wallIdOf(edge.id));
  const placed = featureOn(face, feature.id);
  return {
    ...feature,
    ...face.toRough(placed),
    holds: feature.holds.filter(({edgeId}) => edgeId !== WALL_SIDES.top),
    kept: anchorAt(spotOf(placed, floor, edge), edge, from, to),
  };
};

/** The walls once `edge` has gained the corners `added`. */
export const splitWalls = (sketch, floor, edge, added) => {
  const whole = wallOn(sketch, floor, edge.id);
  if (!whole) {
    return sketch.walls;
  }
  const keep = anchoredBetween(sketch, floor, edge, edge.from, edge.to);
  const features = whole.features.map(feature =>
    isStrip(feature) || feature.kept ? feature : keep(feature),
  );
  return [
    ...sketch.walls.filter(wall => wall !== whole),
    {...whole, features},
    ...piecesLike(
      whole,
      added.map(corner => corner.id),
    ),
  ];
};

/** The walls after dragging an edge has added the short edges `ids` at its ends. */
export const steppedWalls = (sketch, floor, {edgeId, ids = []} = {}) => {
  const wall = ids.length > 0 && wallOn(sketch, floor, edgeId);
  return wall ? [...sketch.walls, ...piecesLike(wall, ids)] : sketch.walls;
};

const isSameStrip = (a, b) =>
  isStrip(a) &&
  isStrip(b) &&
  (a.id === b.id || (a.zoneId === b.zoneId && a.y === b.y));

/** `{walls, note}` once the corner at `index` has gone, or `{problem}`. */
export const joinWalls = (sketch, floor, index) => {
  const edges = [before(floor.edges, index), floor.edges[index]];
  const [{from}, {to, id: goneId}] = edges;
  const isAnchoredToCorner = ({kept: anchor}) =>
    [anchor?.from, anchor?.to].includes(goneId);
  const parts = edges
    .map(edge => ({edge, wall: wallOn(sketch, floor, edge.id)}))
    .filter(part => part.wall)
    .sort((a, b) => isTiled(b) - isTiled(a) || b.edge.lengthM - a.edge.lengthM);
  const features = parts
    .flatMap(({edge, wall}) =>
      wall.features.map(feature =>
        isStrip(feature) || (feature.kept && !isAnchoredToCorner(feature))
          ? feature
          : anchoredBetween(sketch, floor, edge, from, to)(feature),
      ),
    )
    .filter((each, i, all) => !all.slice(0, i).some(a => isSameStrip(a, each)));
  if (features.length > SKETCH_LIMITS.cutouts) {
    return {problem: TOO_MANY_CUTOUTS};
  }
  const others = sketch.walls
    .filter(wall => !parts.some(part => part.wall === wall))
    .map(wall => ({
      ...wall,
      features: wall.features.map(each =>
        isAnchoredToCorner(each) ? withoutAnchor(each) : each,
      ),
    }));
  if (!parts.length) {
    return {
      walls:
        wallsRaisedFrom(sketch, floor.stored).length > 0
          ? others
          : sketch.walls,
    };
  }
  const moved = features.filter(each => !isStrip(each)).map(each => each.name);
  return {
    walls: [...others, {...parts[0].wall, edgeId: from.id, features}],
    note: [
      parts.filter(isTiled).length === 1 && 'All of the joined wall is tiled.',
      moved.length && `Moved to the joined wall: ${moved.join(', ')}.`,
    ]
      .filter(Boolean)
      .join(' '),
  };
};
