// The lines that a quote's choices give: each product pooled over its zones, and rounded up once.
import {remember} from '../geometry/remember.js';
import {lineSchema} from '../records/line.js';
import {packOf} from '../tiling/products.js';
import {zoneAt} from './jobZones.js';
import {needOf, pool} from './needs.js';
import {pooledLine} from './newLines.js';
import {chargedPartsOf, lineIdOf, positionOf, settingsOf} from './parts.js';
import {withListedSizes} from './priceList.js';

const {source: BLANK_SOURCE, ...BLANK_LINE} = lineSchema.parse({
  id: 'blank',
  source: {kind: 'takeOff'},
});

// Kept per part, so that typing in a quote measures nothing again.
const measuresOf = remember((part, zone, products) => {
  const seen = part.choices.lastSeen ?? zone;
  const last = needOf(part, seen);
  return {
    now: needOf(part, zone, products),
    before: seen?.isGone ? null : last,
    last,
  };
});

const isSupplied = ({slot, choices}) =>
  slot === 'tile' && choices.customerSupplies;

/** Gives `part => key`. Parts can share a line only if their keys are equal. */
export const poolKeysIn = ({products}, draft) => {
  const extras = [...draft.lines, ...(draft.parts ?? [])].filter(
    ({replaces}) => replaces.length > 0,
  );
  return part => {
    const product = withListedSizes(part.chosen, products);
    return JSON.stringify([
      product.id,
      product.unit,
      product.kind === 'labour' ? part.choices.id : packOf(product)?.detail,
      isSupplied(part),
      settingsOf(draft, part).optional,
      extras.filter(x => x.replaces.includes(part.id)).map(({id}) => id),
    ]);
  };
};

export const freeIdLike = (id, isTaken, count = 1) => {
  const candidate = count === 1 ? id : `${id.slice(0, 92)}_${count}`;
  return isTaken(candidate) ? freeIdLike(id, isTaken, count + 1) : candidate;
};

const poolsOf = (basis, draft) => {
  const keyOf = poolKeysIn(basis, draft);
  const pools = new Map();
  for (const part of chargedPartsOf(draft)) {
    const zone = zoneAt(basis, part.choices);
    const measures = measuresOf(part, zone, basis.products);
    if (measures.now || measures.last) {
      const key = `${lineIdOf(part)} ${keyOf(part)}`;
      const members = pools.get(key) ?? [];
      pools.set(key, members);
      members.push({part, ...measures});
    }
  }
  return [...pools.values()];
};

const measuredLineOf = (draft, members, id) => {
  const [parts, now, before, last] = ['part', 'now', 'before', 'last'].map(
    name => members.map(member => member[name]).filter(Boolean),
  );
  const needs = [now, before, last].find(some => some.length > 0);
  const line = pooledLine(needs, parts[0].chosen, isSupplied(parts[0]));
  const settings = parts.map(part => settingsOf(draft, part));
  return {
    line: {
      ...BLANK_LINE,
      ...line,
      id,
      position: Math.min(...parts.map(positionOf)),
      optional: settings[0].optional,
      replaces: settings.flatMap(({replaces}) => replaces),
      source: {
        ...BLANK_SOURCE,
        ...line.source,
        partIds: parts.map(part => part.id),
      },
    },
    parts: parts.map((part, at) => ({...part, settings: settings[at]})),
    needs: now,
    measuredQty: now.length > 0 ? line.qty : null,
    seenQty: before.length > 0 ? pool(before).qty : 0,
  };
};

/**
 * Each `{line, parts, needs, measuredQty, seenQty}`. If one phone adds a room to a line
 * that another makes optional, the two cannot share it, and the later pool gets a new id.
 */
export const pooledLinesOf = (basis, draft, takenIds) => {
  const pools = poolsOf(basis, draft);
  const named = new Set(pools.map(([{part}]) => lineIdOf(part)));
  const taken = new Set(takenIds);
  return pools.map(members => {
    const own = lineIdOf(members[0].part);
    const id = freeIdLike(
      own,
      other => taken.has(other) || (other !== own && named.has(other)),
    );
    taken.add(id);
    return measuredLineOf(draft, members, id);
  });
};
