// What a draft lacks, or points at and no longer has.
import {unpricedZonesOf, zoneAt} from '../jobZones.js';
import {needsIn, topUpIdOf} from './follow.js';

/** `[{zone, missing}]`: each zone that is priced, with the products chosen for it that no line has. */
export const partPricedZonesOf = (file, lines) => {
  const keysByTakeOff = new Map();
  for (const {source} of lines) {
    source?.takeOffIds.forEach(id =>
      keysByTakeOff.set(id, [...(keysByTakeOff.get(id) ?? []), source.key]),
    );
  }
  return file.takeOffs
    .filter(({id}) => keysByTakeOff.has(id))
    .map(takeOff => ({
      zone: zoneAt(file, takeOff),
      missing: needsIn(file, takeOff)
        .filter(({key}) => !keysByTakeOff.get(takeOff.id).includes(key))
        .map(need => need.product),
    }))
    .filter(({missing}) => missing.length > 0);
};

/** The zones that `others` have priced and `lines` have not. */
export const zonesPricedElsewhere = (file, lines, others) => {
  const nowhere = new Set(unpricedZonesOf(file, others));
  return unpricedZonesOf(file, lines).filter(zone => !nowhere.has(zone));
};

/** The optional extras that replace a line which has gone. */
export const strandedExtrasIn = lines => {
  const ids = new Set(lines.flatMap(({id}) => [id, topUpIdOf(id)]));
  return lines.filter(
    ({optional, replaces}) => optional && replaces.some(id => !ids.has(id)),
  );
};
