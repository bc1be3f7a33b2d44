// A job's measurements, as the zones that can each be priced.
import {zonesOf} from '../geometry/sketch/zones.js';
import {perFile} from '../records/books.js';

const keyOf = (areaId, zoneId) => `${areaId} ${zoneId}`;

const placedZonesOf = perFile(area => {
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

const zonesOfAreas = perFile(areas => areas.flatMap(placedZonesOf));

const zonesByKey = perFile(
  zones => new Map(zones.map(zone => [zone.key, zone])),
);

/** Every zone of every area, each with its `areaId`, `room` and a `label` to show. */
export const jobZonesOf = file => zonesOfAreas(file.areas);

export const zoneAt = (file, {areaId, zoneId}) =>
  zonesByKey(jobZonesOf(file)).get(keyOf(areaId, zoneId)) ?? null;
