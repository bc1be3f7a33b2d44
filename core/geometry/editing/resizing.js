// Typing a feature's size. It grows away from the walls, and upwards from its sill.
import {gapsOf} from '../sketch/gaps.js';
import {gapBetween, placeFeature} from '../sketch/placing.js';
import {boundsOf} from '../polygons.js';
import {stepFrom} from '../vectors.js';
import {featureOn, withFeature} from './changes.js';

export const resizeFeature = (sketch, face, id, size) => {
  const before = featureOn(face, id);
  const stored = face.stored.features.find(feature => feature.id === id);
  const pointsAt = centre =>
    placeFeature({...stored, ...size, ...face.toRough(centre)}, face.outline)
      .points;
  const isOnWall = face.surface === 'wall';
  const sillDropM = isOnWall
    ? boundsOf(pointsAt(before)).bottom - boundsOf(before.points).bottom
    : 0;
  const centre = gapsOf(face, before)
    // A window or door may rise above the tiling.
    .filter(({edge}) => !(isOnWall && edge.inward.y > 0.5))
    // The nearest edge comes last, so it is the one that holds if both cannot.
    .sort((a, b) => b.gapM - a.gapM)
    .reduce(
      (at, {edge}) =>
        stepFrom(at, edge.inward, Math.max(0, -gapBetween(pointsAt(at), edge))),
      {x: before.x, y: before.y - sillDropM},
    );
  return {
    sketch: withFeature(sketch, face, id, {
      ...size,
      ...(stored.zoneId && {mayRise: true}),
      ...face.toRough(centre),
    }),
  };
};
