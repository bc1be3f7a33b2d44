// What the tiler does to a draft's lines. Each gives the `DraftChanges` to save.
import {seenMeasureFields} from '../records/choiceFields.js';
import {choicesAsListed} from './choices.js';
import {combined, differenceOf} from './draftChanges.js';
import {entriesOf, isMeasured, isOutdated} from './draftLines.js';
import {zoneAt} from './jobZones.js';
import {isTopUp, topUpIdOf} from './minimumCharges.js';
import {
  asKept,
  asRemoved,
  byId,
  choicesBehind,
  lineIdOf,
  withEachProduct,
} from './parts.js';
import {priceOverrideOf, withSharedEffects} from './sharedEffects.js';

const idsOf = items => items.map(({id}) => id);

export const nextPositionIn = entries =>
  (entries.at(-1)?.line.position ?? 0) + 1;

// What an extra stores for the lines that it replaces.
const partsBehind = (entries, lineIds) =>
  lineIds.flatMap(id => {
    const {parts = []} = entries.find(({line}) => line.id === id) ?? {};
    return parts.length > 0 ? idsOf(parts) : id;
  });

/** Adds a line by hand, at the end unless it has a `position`. */
export const addedLine = (entries, line) => ({
  lines: [
    {
      position: nextPositionIn(entries),
      ...line,
      ...(line.replaces && {replaces: partsBehind(entries, line.replaces)}),
    },
  ],
});

// Once a line that a race has split is edited, each half keeps its id and what was typed on it.
const splitsKept = entries => {
  const split = entries.filter(
    ({line, parts}) => parts.length > 0 && lineIdOf(parts[0]) !== line.id,
  );
  const parts = split.flatMap(entry => entry.parts);
  const lineIds = new Map(
    split.flatMap(x => x.parts.map(({chosen}) => [chosen, x.line.id])),
  );
  const named = chosen =>
    lineIds.has(chosen) ? {...chosen, lineId: lineIds.get(chosen)} : chosen;
  return {
    choices: parts.map(({choices}) =>
      differenceOf(choices, withEachProduct(choices, named)),
    ),
    overrides: split.map(({line, override}) => ({...override, id: line.id})),
  };
};

const editedPooledLine = ({line, parts}, changed, listPrice, hasNewQty) => {
  const {description, category, optional, replaces} = changed;
  const {id, customerSupplies, source} = line;
  const after = {...line, ...changed};
  const isRepriced =
    after.unitPrice !== line.unitPrice ||
    after.cost !== line.cost ||
    listPrice !== source.listPrice;
  const isTyped = hasNewQty || isRepriced || description;
  return {
    overrides: [
      {
        id,
        ...(isRepriced && priceOverrideOf(after, listPrice)),
        ...(description && {wording: {text: description, customerSupplies}}),
        ...(category && {category}),
      },
    ],
    parts: parts.map(part => ({
      ...asKept(part),
      ...(isTyped && {typedFor: choicesBehind(part)}),
      ...(optional !== undefined && {optional}),
      ...(replaces && {replaces}),
    })),
    choices: parts.length === 1 ? [asKept(parts[0].choices)] : [],
  };
};

const editedHandLine = ({line}, changed, listPrice) => {
  const {id, source} = line;
  const isRelisted = listPrice !== (source?.listPrice ?? null);
  return {
    lines: [
      {
        id,
        ...changed,
        ...(isRelisted && {source: {kind: 'list', ...source, listPrice}}),
      },
    ],
  };
};

/**
 * Saves a line's `changed` fields. A quantity other than the measured one stays through a
 * remeasure, as a typed room does through a new name. A new measure beside a typed
 * quantity counts as seen, and so does a new `listed` price on the entry.
 */
export const editedLine = (entries, entry, changed) => {
  const {line, parts, measuredQty, listed} = entry;
  const {qty = line.qty, room = line.room, ...others} = changed;
  const isTyped = qty !== line.qty || isOutdated(entry);
  const fields = {
    ...others,
    ...(others.replaces && {replaces: partsBehind(entries, others.replaces)}),
  };
  const listPrice = listed?.unitPrice ?? line.source?.listPrice ?? null;
  if (!isMeasured(line)) {
    return combined(editedHandLine(entry, {...changed, ...fields}, listPrice));
  }
  const quantity = {
    qty: qty === measuredQty ? null : qty,
    measured: measuredQty,
    partIds: idsOf(parts),
  };
  const override = {
    id: line.id,
    ...(isTyped && {quantity}),
    ...(room !== line.room && {room}),
  };
  return parts.length > 0
    ? combined(
        splitsKept(entries),
        editedPooledLine(entry, fields, listPrice, isTyped),
        {overrides: [override]},
      )
    : combined(
        editedHandLine(entry, {...fields, ...(isTyped && {qty})}, listPrice),
        {overrides: [{...override, ...(isTyped && {seenQty: qty})}]},
      );
};

const SEEN = [
  'areaM2',
  'trimM',
  'room',
  'placeInRoom',
  ...Object.keys(seenMeasureFields),
];

export const lastSeenOf = zone => ({
  ...Object.fromEntries(SEEN.map(name => [name, zone[name]])),
  isGone: false,
});

/** Takes today's measurements and listed sizes as seen, so that no line shows what it was. */
export const remeasureSeen = (basis, draft) =>
  combined({
    choices: (draft.choices ?? []).map(choices => {
      const zone = zoneAt(basis, choices);
      const {lastSeen} = choices;
      return differenceOf(choices, {
        ...choicesAsListed(choices, basis.products),
        lastSeen: zone
          ? lastSeenOf(zone)
          : lastSeen && {...lastSeen, isGone: true},
      });
    }),
    overrides: entriesOf(basis, draft)
      .filter(({parts, wasQty}) => parts.length === 0 && wasQty !== null)
      .map(({line}) => ({id: line.id, seenQty: line.qty})),
  });

const unmeasured = ({source}) =>
  source && {
    kind: 'list',
    listPrice: source.listPrice,
    minimumCharge: source.minimumCharge,
    pack: source.pack,
  };

const leftOut = (parts, isLeftOut) => ({
  parts: parts.map(isLeftOut ? asRemoved : asKept),
});

/** Keeps lines whose area has gone, as lines that follow no area. */
export const keptLines = (entries, adrift) =>
  combined(
    ...adrift.flatMap(({line, parts}) => [
      addedLine(entries, {
        ...line,
        source: {...unmeasured(line), partIds: idsOf(parts)},
      }),
      leftOut(parts, true),
      {
        overrides: [
          {
            id: line.id,
            quantity: null,
            price: null,
            wording: null,
            room: null,
            category: null,
            movedTo: null,
          },
        ],
      },
    ]),
  );

/** The copy sits under its original, and keeps the quantity that it was copied at. */
export const duplicatedLine = (entries, line, id) => {
  const next = entries.find(each => each.line.position > line.position)?.line;
  return addedLine(entries, {
    ...line,
    id,
    position: next ? (line.position + next.position) / 2 : line.position + 1,
    source: unmeasured(line),
  });
};

const withUndo = changeFor => ({
  changes: changeFor(true),
  undo: changeFor(false),
});

/**
 * `{changes, undo}`. An extra that replaced one of the lines no longer does. Where their zone
 * has been deleted it leaves the pooled lines too, so that it is unpriced if it comes back.
 */
export const removedLines = (basis, draft, ids) => {
  const entries = entriesOf(basis, draft);
  const removed = entries.filter(({line}) => ids.includes(line.id));
  const parts = removed.flatMap(entry => entry.parts);
  const deletedZones = parts
    .map(part => part.choices)
    .filter(choices => !zoneAt(basis, choices));
  const pooledElsewhere = entries
    .flatMap(entry => (entry.isAdrift ? [] : entry.parts))
    .filter(part => deletedZones.includes(part.choices));
  const byHand = removed
    .filter(entry => entry.parts.length === 0)
    .map(({line}) => byId(draft.lines).get(line.id));
  const gone = [...ids, ...idsOf(parts)];
  return withUndo(isRemoved => {
    const released = extras =>
      extras
        .filter(
          x => !gone.includes(x.id) && x.replaces.some(id => gone.includes(id)),
        )
        .map(({id, replaces}) => ({
          id,
          replaces: replaces.filter(
            each => !(isRemoved && gone.includes(each)),
          ),
        }));
    return combined(
      {lines: isRemoved ? byHand.map(({id}) => ({id, remove: true})) : byHand},
      leftOut(parts, isRemoved),
      pooledElsewhere.length > 0 &&
        withSharedEffects(basis, draft, leftOut(pooledElsewhere, isRemoved)),
      {lines: released(draft.lines), parts: released(draft.parts ?? [])},
    );
  });
};

/** `{changes, undo}` that drop the minimum charge behind a top-up line. */
export const waivedMinimum = (entries, topUp) =>
  withUndo(isWaived => ({
    overrides: entries
      .filter(({line}) => line.sourceId === topUp.sourceId && !isTopUp(line))
      .map(({line, override}) => ({
        id: line.id,
        minimumCharge: isWaived ? 0 : (override.minimumCharge ?? null),
      })),
  }));

/** Lines for another job: new ids, and no tie to this job's areas. */
export const linesForAnotherJob = (lines, newId) => {
  const kept = lines.filter(line => !isTopUp(line));
  const ids = new Map(kept.map(line => [line.id, newId()]));
  kept.forEach(({id}) => ids.set(topUpIdOf(id), topUpIdOf(ids.get(id))));
  return kept.map(({lineTotal, ...line}) => ({
    ...line,
    id: ids.get(line.id),
    replaces: line.replaces.filter(id => ids.has(id)).map(id => ids.get(id)),
    source: unmeasured(line),
  }));
};
