// Lines follow their measurements. A draft stores each quantity as the tiler
// last saw it, and today's is derived, so the difference is the change to show.
import {less, lineTotalOf, sumOf} from '../../money/index.js';
import {jobFileIn, perFile} from '../../records/books.js';
import {CALCULATORS, measureOf} from '../calculators.js';
import {zoneAt} from '../jobZones.js';
import {needsOf, pool} from '../needs.js';
import {sharedRoomOf, sharesOf} from './newLines.js';

// Kept per take-off and zone, so that typing in a quote measures nothing again.
const needsByZone = perFile(takeOff => perFile(zone => needsOf(takeOff, zone)));

export const needsIn = (file, takeOff) => {
  const zone = takeOff && zoneAt(file, takeOff);
  return zone ? needsByZone(takeOff)(zone) : [];
};

/** The needs that a take-off line pools today. */
export const needsBehind = (file, {key, takeOffIds}) =>
  file.takeOffs
    .filter(takeOff => takeOffIds.includes(takeOff.id))
    .flatMap(takeOff => needsIn(file, takeOff))
    .filter(need => need.key === key);

const qtyIn = (zone, source) => {
  if (source.kind === 'area') {
    return zone.areaM2;
  }
  const {answer, qtyOf, measure} = CALCULATORS[source.calculator] ?? {};
  const result = answer?.({
    ...source.figures,
    [measure]: measureOf(zone, measure),
  });
  return !result || result.problem ? null : qtyOf(result);
};

/** Today's `{qty, room, sharedBy}`, or null once the area has gone. */
const measureAgain = (file, source) => {
  if (source.kind === 'takeOff') {
    const needs = needsBehind(file, source);
    return needs.length > 0
      ? {
          qty: pool(needs).qty,
          room: sharedRoomOf(needs),
          sharedBy: sharesOf(needs),
        }
      : null;
  }
  const zone = zoneAt(file, source);
  return zone && {qty: qtyIn(zone, source), room: zone.room};
};

export const isMeasured = ({source}) =>
  Boolean(source && (source.kind === 'takeOff' || source.areaId));

/** Whether an entry's quantity was typed beside another measure than today's. */
export const isOutdated = ({line: {qty, source}, measuredQty}) =>
  source?.measuredWhenTyped != null &&
  measuredQty != null &&
  ![source.measuredWhenTyped, qty].includes(measuredQty);

const follow = (file, stored) => {
  const linked = isMeasured(stored);
  const now = linked ? measureAgain(file, stored.source) : null;
  const measuredQty = now?.qty ?? null;
  const isRenamed = now && now.room !== stored.room && !stored.source.fixedRoom;
  const named = isRenamed ? {...stored, room: now.room} : stored;
  const {sharedBy = null} = now ?? stored;
  const line = sharedBy || stored.sharedBy ? {...named, sharedBy} : named;
  const moved =
    measuredQty !== null &&
    measuredQty !== stored.qty &&
    !stored.source.fixedQty;
  return {
    line: moved ? {...line, qty: measuredQty} : line,
    measuredQty,
    wasQty: moved ? stored.qty : null,
    isAdrift: linked && measuredQty === null,
  };
};

const followerFor = perFile(areas =>
  perFile(takeOffs => perFile(line => follow({areas, takeOffs}, line))),
);

const TOP_UP = {kind: 'minimum', areaId: null, zoneId: null, listPrice: null};

export const topUpIdOf = lineId => `${lineId.slice(0, 96)}.min`;

// A rate's minimum applies once to the document, however many areas use the rate.
const topUpsOf = lines => {
  const byRate = new Map();
  for (const line of lines) {
    if (line.source?.minimumCharge && !line.optional) {
      byRate.set(line.sourceId, [...(byRate.get(line.sourceId) ?? []), line]);
    }
  }
  const topUps = new Map();
  for (const rated of byRate.values()) {
    const last = rated[rated.length - 1];
    const earned = sumOf(rated.map(lineTotalOf));
    const unitPrice = less(last.source.minimumCharge, earned);
    if (earned > 0 && unitPrice > 0) {
      topUps.set(last.id, {
        ...last,
        id: topUpIdOf(last.id),
        description: `To minimum charge: ${last.description}`.slice(0, 2000),
        qty: 1,
        unit: 'each',
        unitPrice,
        cost: null,
        replaces: [],
        source: {...last.source, ...TOP_UP},
      });
    }
  }
  return topUps;
};

export const isTopUp = line => line.source?.kind === 'minimum';

/**
 * Each line with how it stands: `{line, measuredQty, wasQty, isAdrift}`.
 * `wasQty` is set when a remeasure has moved it; `isAdrift` when its area has gone.
 */
export const followLines = (file, stored) => {
  const followOne = followerFor(file.areas)(file.takeOffs);
  const entries = stored.filter(line => !isTopUp(line)).map(followOne);
  const topUps = topUpsOf(entries.map(entry => entry.line));
  return entries.flatMap(entry => {
    const line = topUps.get(entry.line.id);
    return line
      ? [entry, {line, measuredQty: null, wasQty: null, isAdrift: false}]
      : [entry];
  });
};

/** A draft's lines as they would be sent now. */
export const draftLinesOf = (books, draft) =>
  followLines(jobFileIn(books, draft.jobId), draft.lines).map(
    entry => entry.line,
  );

/** The lines that a remeasure has moved or left adrift. On a sent quote they call for a revision. */
export const remeasuredIn = (file, {lines}) =>
  followLines(file, lines).filter(
    entry => entry.wasQty !== null || entry.isAdrift,
  );
