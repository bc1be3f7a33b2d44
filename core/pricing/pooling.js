// The lines that a quote's choices give: each product pooled over its zones, and rounded up once.
import {lineSchema} from '../records/line.js';
import {packOf} from '../tiling/products.js';
import {memoizeByRef} from '../utils/memoizeByRef.js';
import {zoneAt} from './jobZones.js';
import {needOf, pool} from './needs.js';
import {pooledLine} from './newLines.js';
import {chargedPartsOf, lineIdOf, positionOf, settingsOf} from './parts.js';
import {withListedSizes} from './priceList.js';

const {source: BLANK_SOURCE, ...BLANK_LINE} = lineSchema.parse({
  id: 'blank',
  source: {kind: 'takeOff'},
});

// Cached by part, so that typing in a quote does not recalculate any quantities.
const measuresOf = memoizeByRef((part, zone, products) => {
  const seen = part.choices.lastSeen ?? zone;
  const last = needOf(part, seen);
  return {
    part,
    now: needOf(part, zone, products),
    before: seen?.isGone ? null : last,
    last,
  };
});

const isSupplied = ({slot, choices}) =>
  slot === 'tile' && choices.customerSupplies;

const productKeyOf = memoizeByRef((part, products) => {
  const product = withListedSizes(part.chosen, products);
  const pack =
    product.kind === 'labour' ? part.choices.id : packOf(product)?.detail;
  return [product.id, product.unit, pack, isSupplied(part)].join('|');
});

/** Gives `part => key`. Parts can share a line only if their keys are equal. */
export const poolKeysIn = ({products}, draft) => {
  const replacedBy = new Map();
  for (const {id, replaces} of [...draft.lines, ...(draft.parts ?? [])]) {
    replaces.forEach(each =>
      replacedBy.set(each, `${replacedBy.get(each) ?? ''} ${id}`),
    );
  }
  return part =>
    `${productKeyOf(part, products)}|${settingsOf(draft, part).optional}|${replacedBy.get(part.id)}`;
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
      members.push(measures);
    }
  }
  return [...pools.values()];
};

const measuredLineOf = (members, settings, id) => {
  const [parts, now, before, last] = ['part', 'now', 'before', 'last'].map(
    name => members.map(member => member[name]).filter(Boolean),
  );
  const needs = [now, before, last].find(some => some.length > 0);
  const line = pooledLine(needs, parts[0].chosen, isSupplied(parts[0]));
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
    parts,
    needs: now,
    measuredQty: now.length > 0 ? line.qty : null,
    seenQty: before.length > 0 ? pool(before).qty : 0,
  };
};

// Cached, because an edit leaves most lines unchanged.
const cachedLineOf = memoizeByRef((first, id, count, ...both) =>
  measuredLineOf(both.slice(0, count), both.slice(count), id),
);

/**
 * Returns `{line, parts, needs, measuredQty, seenQty}` for each pooled line. If one phone
 * adds a room to a line while another makes it optional, the line is split, and the later
 * half gets a new id.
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
    const settings = members.map(({part}) => settingsOf(draft, part));
    return cachedLineOf(
      members[0],
      id,
      members.length,
      ...members,
      ...settings,
    );
  });
};
