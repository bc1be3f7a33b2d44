// Taking lines, zones and minimum charges off a draft.
import {combined, idsOf} from './draftChanges.js';
import {entriesOf} from './draftLines.js';
import {addedLine, unmeasured} from './editing.js';
import {zoneAt} from './jobZones.js';
import {isTopUp} from './minimumCharges.js';
import {asKept, asRemoved, byId, isAt} from './parts.js';
import {withSharedEffects} from './sharedEffects.js';

const leftOut = (parts, isLeftOut) => ({
  parts: parts.map(isLeftOut ? asRemoved : asKept),
});

const withUndo = changeFor => ({
  changes: changeFor(true),
  undo: changeFor(false),
});

/**
 * Removes lines, and returns `{changes, undo}`. Extras stop replacing them. If their zone
 * was deleted, it is taken off the other pooled lines too, so that it is fully unpriced if
 * it is restored.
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
  const isGone = id => gone.includes(id);
  const replacing = extras =>
    extras.filter(x => !isGone(x.id) && x.replaces.some(isGone));
  return withUndo(isRemoved => {
    const released = ({id, replaces}) => ({
      id,
      replaces: isRemoved ? replaces.filter(each => !isGone(each)) : replaces,
    });
    return combined(
      {lines: isRemoved ? byHand.map(({id}) => ({id, remove: true})) : byHand},
      leftOut(parts, isRemoved),
      pooledElsewhere.length > 0 &&
        withSharedEffects(basis, draft, leftOut(pooledElsewhere, isRemoved)),
      {
        lines: replacing(draft.lines).map(released),
        parts: replacing(draft.parts ?? []).map(released),
      },
    );
  });
};

/** `{changes, undo}` that remove a zone's own lines, and its share of the pooled lines. */
export const zoneTakenOff = (basis, quote, place) => {
  const choices = quote.choices.find(isAt(place));
  return {
    changes: withSharedEffects(basis, quote, {choices: [asRemoved(choices)]}),
    undo: {choices: [asKept(choices)]},
  };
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

/** Turns lines whose area was deleted into plain lines, with a fixed quantity. */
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
