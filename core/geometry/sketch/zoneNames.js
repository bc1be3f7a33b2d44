// Zones are priced by name, so no two in an area may read the same.

/** "Shower" and "shower " are one name. */
export const isSameName = (a, b) =>
  a.trim().toLowerCase() === b.trim().toLowerCase();

const namesakesOf = (zone, zones) =>
  zones.filter(other => isSameName(other.name, zone.name));

const withSurface = (zone, _, zones) =>
  zone.id !== 'main' &&
  namesakesOf(zone, zones).some(other => other.surface !== zone.surface)
    ? {
        ...zone,
        name: `${zone.name} ${zone.surface === 'wall' ? 'walls' : 'floor'}`,
      }
    : zone;

const withNumber = (zone, _, zones) => {
  const place = namesakesOf(zone, zones).indexOf(zone) + 1;
  return place > 1 ? {...zone, name: `${zone.name} ${place}`} : zone;
};

/** Two zones called "Shower" become "Shower floor" and "Shower walls", or are numbered. */
export const withDistinctNames = zones =>
  zones.map(withSurface).map(withNumber);
