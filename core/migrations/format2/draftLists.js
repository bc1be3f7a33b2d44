// 0.1.0 stored a draft's pooled lines, and each zone's choices in a `takeOff` record that they
// named. This turns the two into a draft's lists, with the same figures.
import {total} from '../../geometry/clipping.js';
import {roundLength} from '../../geometry/measureArea.js';
import {boundsOf} from '../../geometry/polygons.js';
import {lineTotalOf, sumOf} from '../../money/index.js';
import {withItems} from '../../pricing/draftChanges.js';
import {entriesOf} from '../../pricing/draftLines.js';
import {edgesOf, lastSeenOf} from '../../pricing/remeasure.js';
import {zoneAt} from '../../pricing/jobZones.js';
import {isTopUp} from '../../pricing/minimumCharges.js';
import {needOf} from '../../pricing/needs.js';
import {
  byId,
  choicesIdOf,
  NO_SETTINGS,
  partIdOf,
  partsOf,
  withPlaces,
} from '../../pricing/parts.js';
import {zoneChoicesSchema} from '../../records/choiceFields.js';
import {overrideSchema} from '../../records/line.js';
import {packOf} from '../../tiling/products.js';
import {isPooled, zoneIdIn} from './oldLines/pools.js';

/** 0.1.0 could not tell a typed coverage from a listed one, so any that differs counts as typed. */
export const withTypedCoverage = (choices, products) => {
  const {adhesive} = choices;
  const listed = products.get(adhesive?.id);
  return listed &&
    listed.kgPerM2 !== adhesive.kgPerM2 &&
    !('typedKgPerM2' in adhesive)
    ? {
        ...choices,
        adhesive: {
          ...adhesive,
          kgPerM2: listed.kgPerM2 ?? adhesive.kgPerM2,
          typedKgPerM2: adhesive.kgPerM2,
        },
      }
    : choices;
};

// The key by which 0.1.0 pooled products, which it stored as a line's `source.key`.
const oldKeyOf = ({chosen, choices, slot}, takeOffId) =>
  (chosen.kind === 'labour'
    ? [chosen.id, chosen.unit, zoneIdIn(takeOffId)]
    : [
        chosen.id,
        chosen.unit,
        packOf(chosen)?.detail,
        slot === 'tile' && choices.customerSupplies,
      ]
  ).join('|');

const choicesOfTakeOff = (takeOff, basis) => {
  const known = Object.keys(zoneChoicesSchema.shape).map(x => [x, takeOff[x]]);
  const {tileWidthMm, tileHeightMm, ...tiling} = takeOff.tiling ?? {};
  const {trim} = takeOff;
  const zone = zoneAt(basis, takeOff);
  return zoneChoicesSchema.parse({
    ...withTypedCoverage(Object.fromEntries(known), basis.products),
    id: choicesIdOf(takeOff),
    tiling: takeOff.tiling && tiling,
    trim:
      trim && zone && trim.edgeM !== null
        ? {typedAgainst: edgesOf(zone), ...trim}
        : trim,
    lastSeen: zone && lastSeenOf(zone),
  });
};

/** One take-off for each zone: the one that the lines name, else the latest. */
const takeOffsFor = (lines, takeOffs) => {
  const named = new Set(lines.flatMap(({source}) => source.takeOffIds));
  const isBehind = ({id}) => named.has(id);
  const zones = new Map(takeOffs.map(each => [choicesIdOf(each), each]));
  takeOffs.filter(isBehind).forEach(each => zones.set(choicesIdOf(each), each));
  const chosen = new Set(zones.values());
  return takeOffs.filter(each => chosen.has(each));
};

/** The lists before any override. A line whose zones have all gone becomes one that was added by hand. */
const plainListsOf = (lines, takeOffs, basis) => {
  const pooled = lines.filter(isPooled);
  const zones = takeOffsFor(pooled, takeOffs).map(takeOff => {
    const choices = choicesOfTakeOff(takeOff, basis);
    const own = pooled.filter(x => x.source.takeOffIds.includes(takeOff.id));
    const parts = partsOf({choices: [choices]}).map(part => ({
      ...part,
      line: own.find(x => x.source.key === oldKeyOf(part, takeOff.id)),
      isNeeded: Boolean(needOf(part, zoneAt(basis, takeOff))),
    }));
    return {choices, parts};
  });
  const all = zones.flatMap(zone => zone.parts);
  const derived = new Set(all.filter(x => x.isNeeded).map(x => x.line));
  const isOn = ({line}) => Boolean(line) && derived.has(line);
  const lineOf = new Map(all.filter(isOn).map(({id, line}) => [id, line]));
  const partsBehind = ids =>
    ids.flatMap(id => {
      const parts = [...lineOf].filter(([, line]) => line.id === id);
      return parts.length > 0 ? parts.map(([partId]) => partId) : id;
    });
  const settingsOf = part =>
    isOn(part)
      ? (part.line.optional || part.line.replaces.length > 0) && {
          optional: part.line.optional,
          replaces: partsBehind(part.line.replaces),
        }
      : (part.isNeeded || part.line) && {isRemoved: true};
  const placed = choices => (chosen, slot) => {
    const line = lineOf.get(partIdOf(choices, slot));
    return line && {lineId: line.id, position: line.position};
  };
  const pricedParts = zones.flatMap(x => (x.parts.some(isOn) ? x.parts : []));
  return {
    lines: lines
      .filter(line => !derived.has(line))
      .map(({lineTotal, ...line}) => ({
        ...line,
        replaces: partsBehind(line.replaces),
      })),
    choices: zones.map(({choices, parts}) => ({
      ...withPlaces(choices, placed(choices)),
      isRemoved: !parts.some(isOn),
    })),
    parts: pricedParts
      .filter(settingsOf)
      .map(part => ({...NO_SETTINGS, id: part.id, ...settingsOf(part)})),
    overrides: [],
  };
};

// The override that keeps an old line's figures. `entry` is the line by today's rules.
// `asChosen` is the same, but with product sizes as chosen and not as listed today.
const overrideOfPooled = (old, entry, asChosen, isDraft) => {
  const {unitPrice, cost, customerSupplies, source} = old;
  const {line, parts} = entry;
  const partIds = parts.map(part => part.id);
  const qty = asChosen.measuredQty;
  const quantity = source.fixedQty
    ? {qty: old.qty, measured: source.measuredWhenTyped, partIds}
    : isDraft && qty !== line.qty && {qty, measured: qty, partIds};
  const isRepriced =
    unitPrice !== line.unitPrice ||
    cost !== line.cost ||
    source.listPrice !== line.source.listPrice;
  return {
    ...(quantity && {quantity}),
    ...(isRepriced && {
      price: {unitPrice, cost, listPrice: source.listPrice, customerSupplies},
    }),
    ...(old.description !== line.description && {
      wording: {text: old.description, customerSupplies},
    }),
    ...(source.fixedRoom && {room: old.room}),
    ...(old.category !== line.category && {category: old.category}),
  };
};

// Today the minimum charge comes from the price list. Keep the stored one as an override
// only if it was waived, or if using the list's would change the total.
const minimumOverrides = (oldLines, entries) => {
  const earnedBy = rateId =>
    sumOf(
      entries
        .map(x => x.line)
        .filter(x => x.sourceId === rateId && !x.optional && !isTopUp(x))
        .map(lineTotalOf),
    );
  return entries.flatMap(({line}) => {
    const [was, is] = [byId(oldLines).get(line.id), line].map(
      each => each?.source?.minimumCharge ?? 0,
    );
    return !isTopUp(line) &&
      was !== is &&
      (was === 0 || earnedBy(line.sourceId) < Math.max(was, is))
      ? {id: line.id, minimumCharge: was}
      : [];
  });
};

// 0.1.0's trim went round reveals and niches alone, and today's takes every exposed edge.
const withOldTrim = (lists, basis) => ({
  ...lists,
  choices: lists.choices.map(choices => {
    const faces = zoneAt(basis, choices)?.faces ?? [];
    const reveals = faces.filter(face => face.isReturn);
    const edgeM = roundLength(
      total(reveals.map(face => boundsOf(face.points).width)),
    );
    return choices.trim?.edgeM === null && edgeM > 0
      ? {...choices, trim: {...choices.trim, edgeM}}
      : choices;
  }),
});

const NO_OVERRIDE = overrideSchema.parse({id: 'none'});

/** `{lines, choices, parts, overrides}` for 0.1.0's `lines` and the job's take-offs, oldest first. */
export const listsOf = (stored, takeOffs, basis, {isDraft}) => {
  const oldLines = stored.filter(line => !isTopUp(line));
  const lists = plainListsOf(oldLines, takeOffs, basis);
  const asChosen = new Map(
    entriesOf({areas: basis.areas}, withOldTrim(lists, basis)).map(x => [
      x.line.id,
      x,
    ]),
  );
  const typed = entriesOf(basis, lists).flatMap(entry => {
    const {id} = entry.line;
    const old = entry.parts.length > 0 && byId(oldLines).get(id);
    const override = old
      ? overrideOfPooled(old, entry, asChosen.get(id) ?? entry, isDraft)
      : {};
    return Object.keys(override).length > 0
      ? {...NO_OVERRIDE, ...override, id}
      : [];
  });
  const entries = entriesOf(basis, {...lists, overrides: typed});
  return {
    ...lists,
    overrides: withItems(
      typed,
      minimumOverrides(oldLines, entries),
      NO_OVERRIDE,
    ),
  };
};

/**
 * The reverse conversion, to `{lines, takeOffs}`. It is needed because a 0.1.0 app can pull
 * a migrated draft while it still has old-style patches to that draft in its queue.
 */
export const oldFormOf = (draft, basis) => {
  const takeOffIdOf = ({areaId, zoneId}) =>
    `${areaId.slice(-70)}.${zoneId}:pulled`;
  const lines = entriesOf(basis, draft).map(({line, parts}) => {
    const takeOffIds = parts.map(part => takeOffIdOf(part.choices));
    const key = parts.length > 0 && oldKeyOf(parts[0], takeOffIds[0]);
    const {partIds, takeOffIds: untied, ...source} = line.source ?? {};
    return {
      ...line,
      source: line.source && {...source, ...(key && {key, takeOffIds})},
    };
  });
  return {
    lines: lines.filter(line => !isTopUp(line)),
    takeOffs: (draft.choices ?? []).map(each => ({
      ...each,
      id: takeOffIdOf(each),
    })),
  };
};
