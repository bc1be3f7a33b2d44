// Finds problems in a draft: unpriced zones, double charges, and references to
// lines that are gone.
import {isFeatureZone} from '../geometry/sketch/zones.js';
import {ZONE_MEASURES} from '../tiling/zoneMeasures.js';
import {memoizeByRef} from '../utils/memoizeByRef.js';
import {jobZonesOf, zoneAt} from './jobZones.js';
import {topUpIdOf} from './minimumCharges.js';
import {isNeededIn} from './needs.js';
import {chargedPartsOf, partsOf, settingsOf} from './parts.js';

// The zones that produce at least one line. Trim with no edge to cover produces none.
const zonesWithLines = (jobRecords, draft) =>
  new Set(
    chargedPartsOf(draft)
      .filter(part => isNeededIn(zoneAt(jobRecords, part.choices), part))
      .map(part => part.choices),
  );

// A calculator's line covers only one material, so it does not make its zone count as priced.
const pricedZonesOf = (jobRecords, ...drafts) =>
  new Set(
    drafts
      .flatMap(draft => [
        ...zonesWithLines(jobRecords, draft),
        ...draft.lines.map(x => x.source).filter(x => x?.kind === 'area'),
      ])
      .map(place => zoneAt(jobRecords, place)),
  );

/** The zones that have neither choices nor an area × rate line on this draft. */
export const unpricedZonesOf = (jobRecords, draft) => {
  const priced = pricedZonesOf(jobRecords, draft);
  return jobZonesOf(jobRecords).filter(zone => !priced.has(zone));
};

const quotedZonesOf = memoizeByRef(jobRecords =>
  pricedZonesOf(jobRecords, ...jobRecords.quotes),
);

/** Whether any of the job's quotes prices the zone. */
export const isZonePriced = (jobRecords, place) =>
  quotedZonesOf(jobRecords).has(zoneAt(jobRecords, place));

/** The unpriced zones that `others` have priced. */
export const zonesPricedElsewhere = (jobRecords, draft, others) => {
  const priced = pricedZonesOf(jobRecords, ...others);
  return unpricedZonesOf(jobRecords, draft).filter(zone => priced.has(zone));
};

/**
 * The unpriced zones, such as a feature strip, whose m² are deducted from a priced floor or wall.
 */
export const zonesCutFromPriced = (jobRecords, draft) => {
  const priced = [...pricedZonesOf(jobRecords, draft)].filter(Boolean);
  return unpricedZonesOf(jobRecords, draft).filter(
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
export const partPricedZonesOf = (jobRecords, draft) => {
  const charged = zonesWithLines(jobRecords, draft);
  const leftOut = partsOf(draft).filter(x => settingsOf(draft, x).isRemoved);
  return [...charged]
    .map(choices => {
      const zone = zoneAt(jobRecords, choices);
      const missing = leftOut
        .filter(part => part.choices === choices && isNeededIn(zone, part))
        .map(part => part.chosen);
      return {zone, missing};
    })
    .filter(({missing}) => missing.length > 0);
};

/** The zone's lengths, as keys of ZONE_MEASURES, that no chosen product is priced by. */
export const unpricedLengthsIn = (zone, {trim, preparation}) =>
  Object.keys(ZONE_MEASURES).filter(
    measure =>
      measure !== 'steps' &&
      zone[measure] > 0 &&
      !(measure === 'trimM' && trim) &&
      !preparation.some(work => work.follows === measure),
  );

/**
 * `[{zone, lengths}]` for each priced zone that has unpriced lengths. A line that names
 * one, such as "Silicone sealant" at a typed quantity, is taken to cover it.
 */
export const unpricedLengthsOf = (jobRecords, draft) => {
  const wording = [
    ...draft.lines.map(line => line.description),
    ...chargedPartsOf(draft).flatMap(({slot, chosen}) =>
      slot === 'trim' || chosen.follows ? [] : chosen.name,
    ),
  ].join(' ');
  const isNamed = measure => ZONE_MEASURES[measure].words.test(wording);
  return [...zonesWithLines(jobRecords, draft)]
    .map(choices => {
      const zone = zoneAt(jobRecords, choices);
      return {
        zone,
        lengths: unpricedLengthsIn(zone, choices).filter(
          each => !isNamed(each),
        ),
      };
    })
    .filter(({lengths}) => lengths.length > 0);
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

/** The optional extras that replace a line which has gone. */
export const strandedExtrasIn = lines => {
  const ids = new Set(lines.flatMap(({id}) => [id, topUpIdOf(id)]));
  return lines.filter(
    ({optional, replaces}) => optional && replaces.some(id => !ids.has(id)),
  );
};
