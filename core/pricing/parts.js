// A part is one product in one zone, such as the hall's adhesive. A line pools parts.
import {partSchema} from '../records/choiceFields.js';
import {memoizeByRef} from '../utils/memoizeByRef.js';

/** In the order of their lines. Each item of preparation is a slot of its own. */
const SLOTS = [
  'labour',
  'preparation',
  'tile',
  'leveller',
  'adhesive',
  'grout',
  'trim',
];

// Ids are derived from the area and zone, so that two offline phones make the same ones.
export const choicesIdOf = ({areaId, zoneId}) =>
  `${areaId.slice(-40)}.${zoneId.slice(-20)}`;

export const slotOf = partId => partId.slice(partId.lastIndexOf(':') + 1);

const preparationSlotOf = ({id}) => `_${id.slice(-36).replace(/:/g, '_')}`;

/** `choices` with each product passed through `change(product, slot)`, which may give null. */
export const withEachProduct = (choices, change) => {
  const next = {...choices};
  for (const slot of SLOTS) {
    next[slot] =
      slot === 'preparation'
        ? choices.preparation
            .map(work => change(work, preparationSlotOf(work)))
            .filter(Boolean)
        : choices[slot] && change(choices[slot], slot);
  }
  return next;
};

export const partIdOf = (choices, slot) => `${choices.id}:${slot}`;

export const byId = memoizeByRef(items => new Map(items.map(x => [x.id, x])));

export const asRemoved = ({id}) => ({id, isRemoved: true});

/** Puts a zone or a part on the quote, or keeps it there if another phone removes it meanwhile. */
export const asKept = ({id}) => ({id, isRemoved: false});

/** The fields of its zone's choices that decide which line a part is on. */
export const choicesBehind = ({slot, choices}) => {
  const name = SLOTS.includes(slot) ? slot : 'preparation';
  const {customerSupplies} = choices;
  return {[name]: choices[name], ...(slot === 'tile' && {customerSupplies})};
};

export const NO_SETTINGS = partSchema.parse({id: 'none'});

export const settingsOf = (draft, part) =>
  byId(draft.parts).get(part.id) ?? NO_SETTINGS;

const chosenIn = memoizeByRef(choices => {
  const parts = [];
  withEachProduct(choices, (chosen, slot) =>
    parts.push({id: partIdOf(choices, slot), slot, choices, chosen}),
  );
  return parts;
});

/**
 * Every part of the zones on a draft, including removed parts. An invoice has none.
 *
 * @typedef {object} Part
 * @example {id: 'hall.main:grout', slot: 'grout', choices: ZoneChoices, chosen:
 *   ChosenProduct}
 */
export const partsOf = ({choices = []}) =>
  choices.filter(each => !each.isRemoved).flatMap(each => chosenIn(each));

const chargedIn = memoizeByRef((choices, parts) =>
  partsOf({choices}).filter(part => !settingsOf({parts}, part).isRemoved),
);

export const chargedPartsOf = ({choices, parts}) =>
  choices ? chargedIn(choices, parts) : [];

/** Labour is billed zone by zone, and a material is pooled. */
export const firstLineIdOf = (choices, {id, kind}) =>
  kind === 'labour' ? `${id.slice(-28)}.${choices.id}` : id.slice(-80);

export const lineIdOf = ({choices, chosen}) =>
  chosen.lineId ?? firstLineIdOf(choices, chosen);

// If two phones priced one zone, the winning `positions` may lack a product that only the
// other phone chose. That product goes last.
export const positionOf = ({choices: {positions}, slot}) =>
  positions[slot] ?? Math.max(0, ...Object.values(positions));

/** `choices` with each product on the line that `placeOf(product, slot)` gives as `{lineId, position}`. */
export const withPlaces = (choices, placeOf) => {
  const positions = {};
  const placed = withEachProduct(choices, (chosen, slot) => {
    const place = placeOf(chosen, slot);
    if (!place) {
      return chosen;
    }
    positions[slot] = place.position;
    return {...chosen, lineId: place.lineId};
  });
  return {...placed, positions};
};

export const isAt = place => choices =>
  choices.areaId === place.areaId && choices.zoneId === place.zoneId;
