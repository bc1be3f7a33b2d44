// Edits to a draft's lines. Each returns the `DraftChanges` to save.
import {combined, differenceOf, idsOf} from './draftChanges.js';
import {isMeasured} from './handLines.js';
import {isTopUp, topUpIdOf} from './minimumCharges.js';
import {priceOverrideOf} from './overrides.js';
import {asKept, choicesBehind, lineIdOf, withEachProduct} from './parts.js';
import {isOutdated} from './remeasure.js';

export const nextPositionIn = entries =>
  (entries.at(-1)?.line.position ?? 0) + 1;

// Converts line ids to the part ids that an extra stores in `replaces`.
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

// If two phones' edits have split a pooled line, store each half's id and override, so that
// they stay separate lines after this edit.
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
 * Saves a line's `changed` fields. A typed quantity survives a remeasure, and a typed room
 * survives renaming the area. Saving also acknowledges the current measured quantity and
 * the entry's `listed` price, which clears their warnings.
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

export const unmeasured = ({source}) =>
  source && {
    kind: 'list',
    listPrice: source.listPrice,
    minimumCharge: source.minimumCharge,
    pack: source.pack,
  };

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
