// A job's measurements, as the zones that can each be priced.
import {zonesOf} from '../geometry/sketch/zones.js';
import {memoizeByRef} from '../utils/memoizeByRef.js';

const keyOf = (areaId, zoneId) => `${areaId} ${zoneId}`;

const placedZonesOf = memoizeByRef(area => {
  // A sketch that is unfinished or crossed has no faces, and nothing to price.
  const zones = zonesOf(area).filter(zone => zone.faces.length > 0);
  const room = area.room || area.name;
  return zones.map(zone => {
    const names = [area.name, zones.length > 1 && zone.name].filter(Boolean);
    return {
      ...zone,
      key: keyOf(area.id, zone.id),
      areaId: area.id,
      room,
      label: names.join(': ') || zone.name,
      placeInRoom: names.filter(name => name !== room).join(', '),
    };
  });
});

const zonesOfAreas = memoizeByRef(areas => areas.flatMap(placedZonesOf));

const zonesByKey = memoizeByRef(
  zones => new Map(zones.map(zone => [zone.key, zone])),
);

/** Every zone of every area, each with its `areaId`, `room` and a `label` to show. */
export const jobZonesOf = jobRecords => zonesOfAreas(jobRecords.areas);

export const zoneAt = (jobRecords, {areaId, zoneId}) =>
  zonesByKey(jobZonesOf(jobRecords)).get(keyOf(areaId, zoneId)) ?? null;
