// What sending needs to know of a draft's choices and overrides.
import {tilingOf} from './choices.js';
import {withItems} from './draftChanges.js';
import {entriesOf} from './draftLines.js';
import {remeasureSeen} from './remeasure.js';

/** The lists that a draft keeps when it is sent. Its revision starts with nothing shown as moved. */
export const listsAsSent = (basis, draft) => {
  const {choices, parts, overrides} = draft;
  return {
    ...(choices && {
      parts,
      choices: withItems(choices, remeasureSeen(basis, draft).choices),
    }),
    overrides: overrides.map(override => ({...override, seenQty: null})),
  };
};

/** A draft's lists as what they come to, so that two copies compare equal whatever their history. */
export const pricingOf = (basis, draft) => {
  const entries = entriesOf(basis, draft);
  const needs = entries.flatMap(entry => entry.needs);
  const byPart = valueOf =>
    Object.fromEntries(needs.map(need => [need.part.id, valueOf(need)]));
  return {
    lines: entries.map(({line: {position, sharedBy, source, ...line}}) => line),
    choices: byPart(({part}) => tilingOf(part.choices)),
    parts: byPart(({amount}) => Number(amount)),
    overrides: null,
  };
};
