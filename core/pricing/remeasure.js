// What a remeasure, or a change in the list, has moved since the tiler last looked.
import isEqual from 'fast-deep-equal';
import {seenMeasureFields} from '../records/choiceFields.js';
import {isSent} from '../records/draftType.js';
import {choicesAsListed} from './choices.js';
import {combined, differenceOf} from './draftChanges.js';
import {entriesOf} from './draftLines.js';
import {zoneAt} from './jobZones.js';
import {byId} from './parts.js';

/** Whether an entry's quantity was typed beside another measure than today's. */
export const isOutdated = ({line: {qty, source}, measuredQty}) =>
  source?.measuredWhenTyped != null &&
  measuredQty != null &&
  ![source.measuredWhenTyped, qty].includes(measuredQty);

/** Whether the list has changed an entry's size, pack or coverage since that was last seen. */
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

/** The entries that have moved or are adrift. On a sent quote they call for a revision. */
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
