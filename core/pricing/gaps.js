// What a draft lacks, has twice, or points at and no longer has.
import isEqual from 'fast-deep-equal';
import {remember} from '../geometry/remember.js';
import {isFeatureZone} from '../geometry/sketch/zones.js';
import {jobZonesOf, zoneAt} from './jobZones.js';
import {topUpIdOf} from './minimumCharges.js';
import {isNeededIn} from './needs.js';
import {chargedPartsOf, isRemoved, partsOf, settingsOf} from './parts.js';

// Trim that has no edge to go on gives no line.
const zonesWithLines = (file, draft) =>
  chargedPartsOf(draft).reduce(
    (found, part) =>
      found.has(part.choices) || !isNeededIn(zoneAt(file, part.choices), part)
        ? found
        : found.add(part.choices),
    new Set(),
  );

// A calculator's line is one material, which does not price its zone.
const pricedZonesOf = (file, ...drafts) =>
  new Set(
    drafts
      .flatMap(draft => [
        ...zonesWithLines(file, draft),
        ...draft.lines.map(x => x.source).filter(x => x?.kind === 'area'),
      ])
      .map(place => zoneAt(file, place)),
  );

/** The zones that have neither choices nor an area × rate line on this draft. */
export const unpricedZonesOf = (file, draft) => {
  const priced = pricedZonesOf(file, draft);
  return jobZonesOf(file).filter(zone => !priced.has(zone));
};

const quotedZonesOf = remember(file => pricedZonesOf(file, ...file.quotes));

/** Whether any of the job's quotes prices the zone. */
export const isZonePriced = (file, place) =>
  quotedZonesOf(file).has(zoneAt(file, place));

/** The unpriced zones that `others` have priced. */
export const zonesPricedElsewhere = (file, draft, others) => {
  const priced = pricedZonesOf(file, ...others);
  return unpricedZonesOf(file, draft).filter(zone => priced.has(zone));
};

/** The unpriced zones, such as a feature strip, that take their m² out of a priced surface. */
export const zonesCutFromPriced = (file, draft) => {
  const priced = [...pricedZonesOf(file, draft)].filter(Boolean);
  return unpricedZonesOf(file, draft).filter(
    zone =>
      isFeatureZone(zone) &&
      priced.some(
        other =>
          !isFeatureZone(other) &&
          other.areaId === zone.areaId &&
          other.surface === zone.surface,
      ),
  );
};

/** `[{zone, missing}]`: each zone that is priced, with the products whose lines were removed. */
export const partPricedZonesOf = (file, draft) => {
  const charged = zonesWithLines(file, draft);
  const leftOut = partsOf(draft).filter(x => isRemoved(settingsOf(draft, x)));
  return [...charged]
    .map(choices => {
      const zone = zoneAt(file, choices);
      const missing = leftOut
        .filter(part => part.choices === choices && isNeededIn(zone, part))
        .map(part => part.chosen);
      return {zone, missing};
    })
    .filter(({missing}) => missing.length > 0);
};

/** The needs of the lines that are in the total, for one zone. */
export const needsCharged = (entries, {areaId, zoneId}) =>
  entries
    .flatMap(({line, needs}) => (line.optional ? [] : needs))
    .filter(({zone}) => zone.areaId === areaId && zone.id === zoneId);

/** The area × rate lines whose rate their zone's choices charge already. */
export const linesChargedTwice = entries =>
  entries
    .map(entry => entry.line)
    .filter(
      ({source, sourceId, optional}) =>
        source?.kind === 'area' &&
        !optional &&
        needsCharged(entries, source).some(x => x.product.id === sourceId),
    );

/** What a typed length of trim is checked against after a remeasure. */
export const edgesOf = ({perimeterM, trimM}) => [perimeterM, trimM];

/** The needs of an entry whose length of trim was typed before their zone was remeasured. */
export const outdatedEdgesOf = ({needs = []}) =>
  needs.filter(
    ({product: {typedAgainst}, zone}) =>
      typedAgainst && !isEqual(typedAgainst, edgesOf(zone)),
  );

/** The optional extras that replace a line which has gone. */
export const strandedExtrasIn = lines => {
  const ids = new Set(lines.flatMap(({id}) => [id, topUpIdOf(id)]));
  return lines.filter(
    ({optional, replaces}) => optional && replaces.some(id => !ids.has(id)),
  );
};
