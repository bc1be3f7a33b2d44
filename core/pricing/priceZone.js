// What a zone's choices would do to a draft quote, and the changes that save them.
import {lineTotalOf, priceLines, sumOf} from '../money/index.js';
import {zoneChoicesSchema} from '../records/choiceFields.js';
import {MAX_LINES, TOO_MANY_LINES} from '../records/line.js';
import {BLANKS, combined, differenceOf, withChanges} from './draftChanges.js';
import {entriesOf} from './draftLines.js';
import {nextPositionIn} from './editing.js';
import {zoneAt} from './jobZones.js';
import {isTopUp} from './minimumCharges.js';
import {workingOf} from './needs.js';
import {isTypedOn} from './overrides.js';
import {
  asKept,
  chargedPartsOf,
  choicesIdOf,
  firstLineIdOf,
  isAt,
  lineIdOf,
  partIdOf,
  partsOf,
  positionOf,
  settingsOf,
  withEachProduct,
  withPlaces,
} from './parts.js';
import {freeIdLike, poolKeysIn} from './pooling.js';
import {edgesOf, lastSeenOf} from './remeasure.js';
import {withSharedEffects} from './sharedEffects.js';

const NOTHING_CHOSEN = 'Choose a tile, labour or a material first.';

/** A zone's choices on this quote, even if it has been taken off; else on the job's latest quote that has any. */
export const choicesAt = ({quotes}, quote, place) =>
  quote.choices.find(isAt(place)) ??
  quotes.flatMap(x => x.choices).findLast(isAt(place)) ??
  null;

export const isZoneOn = (quote, place) =>
  chargedPartsOf(quote).some(part => isAt(place)(part.choices));

/** The entries that a zone is on, by the id of its part. */
const entriesByPart = (entries, choicesId) =>
  new Map(
    entries.flatMap(entry =>
      entry.parts
        .filter(part => part.choices.id === choicesId)
        .map(part => [part.id, entry]),
    ),
  );

/**
 * Assigns each product in `choices` to a line: its current one, or else one that it can be
 * pooled with, or else a new one.
 */
const placedOnLines = (entries, choices, keyOf) => {
  const own = entriesByPart(entries, choices.id);
  const placeOf = ({parts: [part]}) => ({
    lineId: lineIdOf(part),
    position: positionOf(part),
  });
  const places = new Map(
    entries
      .filter(({parts}) => parts.length > 0)
      .reverse()
      .map(entry => [keyOf(entry.parts[0]), placeOf(entry)]),
  );
  const taken = new Set(entries.map(({line}) => line.id));
  let position = nextPositionIn(entries);
  return withPlaces(choices, (chosen, slot) => {
    const part = {id: partIdOf(choices, slot), slot, choices, chosen};
    const key = keyOf(part);
    const entry = own.get(part.id);
    // Switching to the customer's own tiles must not lose what was typed on their line.
    const isSole =
      entry?.parts.length === 1 && entry.line.sourceId === chosen.id;
    if (
      entry &&
      (keyOf(entry.parts[0]) === key || (isSole && isTypedOn(entry)))
    ) {
      return placeOf(entry);
    }
    if (!places.has(key)) {
      const lineId = isSole
        ? entry.line.id
        : freeIdLike(firstLineIdOf(choices, chosen), id => taken.has(id));
      taken.add(lineId);
      places.set(key, {lineId, position: position++});
    }
    return places.get(key);
  });
};

const zoneChoicesFrom = (fields, id, zone) => {
  const choices = zoneChoicesSchema.parse({...fields, id, isRemoved: false});
  const {trim} = choices;
  const {tileWidthMm, tileHeightMm, ...tiling} = choices.tiling ?? {};
  return {
    ...withEachProduct(choices, ({isExample, ...product}) => product),
    tiling: choices.tiling && tiling,
    lastSeen: lastSeenOf(zone),
    ...(trim && {
      trim: {...trim, typedAgainst: trim.edgeM === null ? null : edgesOf(zone)},
    }),
  };
};

const changesFor = (basis, quote, fields) => {
  const {areaId, zoneId} = fields;
  const entries = entriesOf(basis, quote);
  const stored = quote.choices.find(isAt(fields));
  const id = stored?.id ?? choicesIdOf(fields);
  const before = stored ?? {...BLANKS.choices, id};
  // If no tile is chosen, keep the stored pattern and waste, since another phone
  // may have chosen a tile.
  const {tiling, wastePercent, isWasteTyped} = before;
  const wanted = {
    ...zoneChoicesFrom(fields, id, zoneAt(basis, fields)),
    ...(!fields.tile && {tiling, wastePercent, isWasteTyped}),
  };
  const charged = entriesByPart(entries, id);
  const parts = partsOf({choices: [wanted]}).flatMap(part => {
    const was = charged.get(part.id)?.line;
    if (!stored || was?.sourceId === part.chosen.id) {
      return [];
    }
    // A different tile in place of an optional one stays optional. A removed part that is
    // added again does not.
    const afresh = {optional: false, replaces: []};
    return {
      ...(!was && differenceOf(settingsOf(quote, part), afresh)),
      ...asKept(part),
    };
  });
  const keyOf = poolKeysIn(basis, withChanges(quote, {parts}));
  const placed = placedOnLines(entries, wanted, keyOf);
  const item = {...differenceOf(before, placed), ...asKept(before), areaId};
  return withSharedEffects(
    basis,
    quote,
    combined({choices: [item], parts}),
    ({zone}) => zone.areaId === areaId && zone.id === zoneId,
  );
};

/**
 * Previews pricing a zone. `fields` are its `areaId`, `zoneId` and choices. Returns
 * `{changes, rows, total, subtotal}` or `{problem}`. `rows` are the zone's entries, each
 * with its `working`. `total` is their sum, and `subtotal` is the whole quote's.
 */
export const priceZone = (basis, quote, fields) => {
  const changes = changesFor(basis, quote, fields);
  const entries = entriesOf(basis, withChanges(quote, changes));
  const own = new Set(entriesByPart(entries, changes.choices[0].id).values());
  if (own.size === 0 || entries.length > MAX_LINES) {
    return {problem: own.size === 0 ? NOTHING_CHOSEN : TOO_MANY_LINES};
  }
  const rows = entries
    .filter((x, at) => own.has(isTopUp(x.line) ? entries[at - 1] : x))
    .map(x => ({...x, working: x.needs.length > 0 ? workingOf(x.needs) : ''}));
  const lines = entries.map(x => x.line).filter(line => !line.optional);
  return {
    changes,
    rows,
    total: sumOf(rows.map(row => lineTotalOf(row.line))),
    subtotal: priceLines({lines, discount: quote.discount}).subtotal,
  };
};

/** The lines with something typed on them that these `rows` would take off the quote. */
export const typedLinesDropped = (basis, quote, {changes, rows}) =>
  [...entriesByPart(entriesOf(basis, quote), changes.choices[0].id).values()]
    .filter(entry => entry.parts.length === 1 && isTypedOn(entry))
    .map(entry => entry.line)
    .filter(({id}) => !rows.some(({line}) => line.id === id));
