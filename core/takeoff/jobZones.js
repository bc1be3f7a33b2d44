// A job's measurements, as the zones that can each be priced.
import {zonesOf} from '../geometry/index.js';
import {perFile} from '../records/books.js';

const placedZonesOf = perFile(area =>
  zonesOf(area).map(zone => ({
    ...zone,
    areaId: area.id,
    room: area.room || area.name,
  })),
);

const zonesOfAreas = perFile(areas => areas.flatMap(placedZonesOf));

/** Every zone of every area, each with its `areaId` and `room`. */
export const jobZonesOf = file => zonesOfAreas(file.areas);

export const zoneAt = (file, {areaId, zoneId}) =>
  jobZonesOf(file).find(zone => zone.areaId === areaId && zone.id === zoneId) ??
  null;

/** Two phones may each have priced a zone; the later one stands. */
export const takeOffAt = (file, {areaId, zoneId}) =>
  file.takeOffs.findLast(
    takeOff => takeOff.areaId === areaId && takeOff.zoneId === zoneId,
  ) ?? null;
