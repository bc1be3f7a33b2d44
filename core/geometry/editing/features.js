// Edits that add, move and change the features on a face.
import {SKETCH_LIMITS} from '../limits.js';
import {TOO_MANY_CUTOUTS} from '../measureArea.js';
import {cornersFrom, drawnFeatureFields} from '../sketch/blank.js';
import {facesOf} from '../sketch/faces.js';
import {newFeature} from '../sketch/featureKinds.js';
import {placeFeature} from '../sketch/placing.js';
import {SMALLEST_FEATURE_M} from '../sketch/schema.js';
import {isSameName} from '../sketch/zoneNames.js';
import {plus, times} from '../vectors.js';
import {withoutAnchor} from './anchors.js';
import {featureOn, withFace, withFeature} from './changes.js';
import {placeAtUsualSpot, snapFeature} from './snapping.js';

const TOUCH_M = 0.002;

const storedOn = (face, id) =>
  face.stored.features.find(each => each.id === id);

// Zones with the same name on the same surface share an id, so a shower can span two walls.
const zoneIdFor = (sketch, face, {name, zoneId}) =>
  (face.floorEdge ? sketch.walls : sketch.faces)
    .flatMap(each => each.features)
    .find(other => other.role === 'zone' && isSameName(other.name, name))
    ?.zoneId ?? zoneId;

export const withNewFeature = (sketch, face, feature) => {
  if (face.stored.features.length >= SKETCH_LIMITS.cutouts) {
    return {problem: TOO_MANY_CUTOUTS};
  }
  const added = {
    ...withoutAnchor(feature),
    id: sketch.nextId,
    zoneId: feature.zoneId && zoneIdFor(sketch, face, feature),
  };
  return {
    sketch: withFace({...sketch, nextId: added.id + 1}, face, {
      features: [...face.stored.features, added],
    }),
    featureId: added.id,
  };
};

export const addFeature = (sketch, face, kind) => {
  const feature = newFeature(kind, sketch.nextId);
  if (kind === 'enclosure' && face.surface === 'wall') {
    feature.depthM = Math.max(face.bounds.height, SMALLEST_FEATURE_M);
  }
  return withNewFeature(sketch, face, placeAtUsualSpot(face, feature));
};

export const addDrawnFeature = (sketch, face, kind, points) => {
  const drawn = drawnFeatureFields(points, about =>
    cornersFrom(
      about.map((point, i) => ({
        ...points[i],
        ...times(point, 1 / face.scale),
      })),
    ),
  );
  const feature = newFeature(kind, sketch.nextId, drawn);
  return withNewFeature(sketch, face, {
    ...feature,
    ...snapFeature(face, feature, drawn, TOUCH_M),
  });
};

export const duplicateFeature = (sketch, face, id) =>
  withNewFeature(
    sketch,
    face,
    placeAtUsualSpot(face, {...storedOn(face, id), runsRound: false}),
  );

/** A strip that runs round the room goes from every wall. */
export const removeFeature = (sketch, face, id) => {
  const {runsRound, zoneId} = storedOn(face, id);
  const without = (holder, isGone) => ({
    features: holder.features.filter(each => !isGone(each)),
  });
  const isSameStrip = each => each.runsRound && each.zoneId === zoneId;
  return {
    sketch: runsRound
      ? {
          ...sketch,
          walls: sketch.walls.map(wall => ({
            ...wall,
            ...without(wall, isSameStrip),
          })),
        }
      : withFace(
          sketch,
          face,
          without(face.stored, each => each.id === id),
        ),
    note: sketch.faces.some(({doorway}) =>
      [doorway?.doorId, doorway?.fromDoorId].includes(id),
    )
      ? 'Without their doorway the rooms stand apart. Undo joins them again.'
      : null,
  };
};

export const dragFeature = (sketch, face, {featureId}, shift, {reachM}) => {
  const at = plus(featureOn(face, featureId), shift);
  const stored = storedOn(face, featureId);
  const rest = snapFeature(face, stored, at, reachM);
  return {
    sketch: withFeature(sketch, face, featureId, rest),
    points: placeFeature({...stored, ...rest}, face.outline).points,
    note: stored.holds.some(hold => hold.distanceM > 0)
      ? `${stored.name} has left the distance that was typed. Undo puts it back.`
      : null,
  };
};

/** Changes a feature's fields, starting from the position where it is now shown. */
export const changeFeature = (sketch, face, id, fields) => ({
  sketch: withFeature(sketch, face, id, {
    ...face.toRough(featureOn(face, id)),
    ...fields,
  }),
});

const withinOneTurn = degrees => ((degrees % 360) + 360) % 360;

export const turnFeature = (sketch, face, id, degrees) =>
  changeFeature(sketch, face, id, {turn: withinOneTurn(degrees)});

// A zone can be made of several features. Renaming one renames them all, and joins
// them to any zone that already has the name.
const withZoneNamed = (sketch, zoneId, fields) => {
  const rename = holder => ({
    ...holder,
    features: holder.features.map(feature =>
      feature.zoneId === zoneId ? {...feature, ...fields} : feature,
    ),
  });
  return {
    ...sketch,
    faces: sketch.faces.map(rename),
    walls: sketch.walls.map(rename),
  };
};

/** Sets any of `name`, `turn`, `hasSill` and `isDeducted`. */
export const describeFeature = (sketch, face, id, details) => {
  const {isDeducted, turn, ...fields} = details;
  const changed = changeFeature(sketch, face, id, {
    ...fields,
    ...(turn !== undefined && {turn: withinOneTurn(turn)}),
    ...(isDeducted !== undefined && {role: isDeducted ? 'cutout' : 'marker'}),
  });
  const {zoneId} = storedOn(face, id);
  const {name} = fields;
  if (!zoneId || !name) {
    return changed;
  }
  const named = {name, zoneId: zoneIdFor(sketch, face, {name, zoneId})};
  return {sketch: withZoneNamed(changed.sketch, zoneId, named)};
};

/** Copies a strip onto every other wall, at the same height from the floor. */
export const runRoundWalls = (area, face, id) => {
  const strip = storedOn(face, id);
  const above = face.bounds.bottom - featureOn(face, id).y;
  const sketch = facesOf(area)
    .filter(
      wall =>
        wall.surface === 'wall' &&
        wall.isTiled &&
        wall.id !== face.id &&
        !wall.fault,
    )
    .reduce((grown, wall) => {
      const at = wall.toRough({x: 0, y: wall.bounds.bottom - above});
      const fields = {...strip, ...at, holds: []};
      const old = wall.features.find(each => each.zoneId === strip.zoneId);
      return old
        ? withFeature(grown, wall, old.id, {...fields, id: old.id})
        : (withNewFeature(grown, wall, fields).sketch ?? grown);
    }, area.sketch);
  return {sketch};
};
