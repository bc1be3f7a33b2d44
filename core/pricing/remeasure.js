// Finds the quantities that a remeasure or a price list edit has changed since they were last seen.
import isEqual from 'fast-deep-equal';
import {seenMeasureFields} from '../records/choiceFields.js';
import {isSent} from '../records/draftType.js';
import {choicesAsListed} from './choices.js';
import {combined, differenceOf} from './draftChanges.js';
import {entriesOf} from './draftLines.js';
import {zoneAt} from './jobZones.js';
import {byId} from './parts.js';

/** Whether the measured quantity has changed since the tiler typed over it. */
export const isOutdated = ({line: {qty, source}, measuredQty}) =>
  source?.measuredWhenTyped != null &&
  measuredQty != null &&
  ![source.measuredWhenTyped, qty].includes(measuredQty);

/**
 * Whether the product's size, pack or coverage has changed in the price list since the
 * tiler last saw it.
 */
export const isResized = ({needs}) =>
  needs.some(
    ({product, part}) => product.kind !== 'labour' && product !== part.chosen,
  );

const againstSent = quote => entry => {
  const {line, measuredQty} = entry;
  const sentQty = byId(quote.lines).get(line.id)?.qty ?? 0;
  const hasMoved = measuredQty !== null && line.qty !== sentQty;
  return {...entry, wasQty: hasMoved ? sentQty : null};
};

/**
 * The entries whose quantity has changed or whose area was deleted. On a sent quote, they
 * mean that it needs a revision.
 */
export const remeasuredIn = (basis, quote) =>
  entriesOf(basis, quote)
    .map(isSent(quote) ? againstSent(quote) : entry => entry)
    .filter(entry => entry.wasQty !== null || entry.isAdrift);

/** What a typed length of trim is checked against after a remeasure. */
export const edgesOf = ({perimeterM, trimM}) => [perimeterM, trimM];

/** The needs of an entry whose length of trim was typed before their zone was remeasured. */
export const outdatedEdgesOf = ({needs = []}) =>
  needs.filter(
    ({product: {typedAgainst}, zone}) =>
      typedAgainst && !isEqual(typedAgainst, edgesOf(zone)),
  );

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

/**
 * Acknowledges today's measurements and product sizes, so that no line shows its previous
 * quantity any more.
 */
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
