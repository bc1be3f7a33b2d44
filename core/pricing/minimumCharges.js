// A top-up is the line that brings the work at one labour rate up to its minimum charge.
import {less, lineTotalOf, sumOf} from '../money/index.js';

const TOP_UP = {
  kind: 'minimum',
  areaId: null,
  zoneId: null,
  listPrice: null,
  partIds: [],
};

export const topUpIdOf = lineId => `${lineId.slice(0, 96)}.min`;

export const isTopUp = line => line.source?.kind === 'minimum';

/** Top-ups by the id of the line that each follows. A minimum applies once, however many areas use the rate. */
export const topUpsOf = lines => {
  const byRate = new Map();
  for (const line of lines) {
    if (line.source?.minimumCharge && !line.optional) {
      byRate.set(line.sourceId, [...(byRate.get(line.sourceId) ?? []), line]);
    }
  }
  const topUps = new Map();
  for (const rated of byRate.values()) {
    const last = rated[rated.length - 1];
    const earned = sumOf(rated.map(lineTotalOf));
    const unitPrice = less(last.source.minimumCharge, earned);
    if (earned > 0 && unitPrice > 0) {
      topUps.set(last.id, {
        ...last,
        id: topUpIdOf(last.id),
        description: `To minimum charge: ${last.description}`.slice(0, 2000),
        qty: 1,
        unit: 'each',
        unitPrice,
        cost: null,
        replaces: [],
        source: {...last.source, ...TOP_UP},
      });
    }
  }
  return topUps;
};
