// What sending needs to know of a draft's choices and overrides.
import {tilingOf} from './choices.js';
import {withItems} from './draftChanges.js';
import {entriesOf} from './draftLines.js';
import {remeasureSeen} from './remeasure.js';

/**
 * The lists to store when a draft is sent. Measurements are acknowledged, so that a
 * revision starts with no quantity marked as changed.
 */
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

/**
 * Reduces a draft's lists to their results, so that two copies that price the same compare
 * equal whatever their edit history.
 */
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
