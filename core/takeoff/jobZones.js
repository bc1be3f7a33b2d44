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

export const isFromTakeOff = (line, takeOffId) =>
  Boolean(line.source?.takeOffIds.includes(takeOffId));

/** The take-off behind these lines for a zone, or else the zone's latest. */
export const takeOffAt = (file, lines, {areaId, zoneId}) => {
  const here = file.takeOffs.filter(
    takeOff => takeOff.areaId === areaId && takeOff.zoneId === zoneId,
  );
  const isBehind = ({id}) => lines.some(line => isFromTakeOff(line, id));
  return here.findLast(isBehind) ?? here.at(-1) ?? null;
};

/** The zones that no line has been measured from. */
export const unpricedZonesOf = (file, lines) => {
  const sources = lines.map(line => line.source).filter(Boolean);
  const takenOff = new Set(sources.flatMap(source => source.takeOffIds));
  const priced = new Set(
    [...sources, ...file.takeOffs.filter(({id}) => takenOff.has(id))].map(
      ({areaId, zoneId}) => keyOf(areaId, zoneId),
    ),
  );
  return jobZonesOf(file).filter(zone => !priced.has(zone.key));
};

const unquotedZonesOf = perFile(
  file =>
    new Set(
      unpricedZonesOf(
        file,
        file.quotes.flatMap(quote => quote.lines),
      ),
    ),
);

/** Whether any of the job's quotes has a line that was measured from the zone. */
export const isZonePriced = (file, place) =>
  !unquotedZonesOf(file).has(zoneAt(file, place));
