// Which areas a quote shows, and what it freezes of each: its drawing, and the
// tile on each zone.
import * as z from 'zod';

import {idField, textField} from '../records/fields.js';
import {area} from '../records/types/area.js';
import {choicesAsListed, tilingOf} from '../pricing/choices.js';
import {unpricedZonesOf} from '../pricing/gaps.js';
import {jobZonesOf, zoneAt} from '../pricing/jobZones.js';
import {choicesAt} from '../pricing/priceZone.js';
import {isMeasured} from '../pricing/handLines.js';
import {tilingSchema} from '../tiling/setout/tiling.js';

const MOST_PLANS = 200;

const {jobId, createdAt, ...drawing} = area.fields;

const zoneTiling = z.object({
  zoneId: idField,
  tileName: textField(),
  tiling: tilingSchema,
});

export const plansSchema = z
  .array(
    z.object({
      area: z.object(drawing),
      tilings: z.array(zoneTiling).max(MOST_PLANS).default([]),
      leftOut: z.array(idField).max(MOST_PLANS).default([]),
    }),
  )
  .max(MOST_PLANS, `A quote can show up to ${MOST_PLANS} areas.`)
  .default([]);

const tilingsOn = (jobRecords, draft, {id: areaId}, leftOut, products) =>
  jobZonesOf(jobRecords)
    .filter(zone => zone.areaId === areaId && !leftOut.includes(zone.id))
    .map(zone => choicesAt(jobRecords, draft, {areaId, zoneId: zone.id}))
    .filter(choices => choices?.tile && choices.tiling)
    .map(choices => ({
      zoneId: choices.zoneId,
      tileName: choices.tile.name,
      tiling: tilingOf(choicesAsListed(choices, products)),
    }));

// When two phones edit one sketch, the losing copy's name gets this mark.
// The customer should not see it.
const VERSION_MARK = / \(other version\)/g;
const withoutVersionMark = name => name.replace(VERSION_MARK, '');
const isOtherVersion = ({name}) => withoutVersionMark(name) !== name;

const plainName = name => name.trim().toLowerCase();

/**
 * For a draft with all its lines: `[{area, isShown, leftOut}]` for each area with something to draw, in the order
 * of the quote's rooms. Unless the tiler says otherwise, a quote shows those that
 * its lines are for, and a quote whose lines name none shows them all. `leftOut`
 * has the ids of the zones that go unpriced in an area whose others are priced.
 */
export const planChoicesOf = (jobRecords, draft) => {
  const {lines, showsPlan = {}} = draft;
  const zones = jobZonesOf(jobRecords);
  const unpriced = new Set(unpricedZonesOf(jobRecords, draft));
  // A calculator's line does not price its zone, but the customer should see what it was for.
  lines
    .filter(isMeasured)
    .forEach(({source}) => unpriced.delete(zoneAt(jobRecords, source)));
  const typedRooms = new Set(
    lines.filter(line => !isMeasured(line)).map(line => plainName(line.room)),
  );
  typedRooms.delete('');
  const choices = jobRecords.areas.flatMap(each => {
    const own = zones.filter(zone => zone.areaId === each.id);
    if (own.length === 0) {
      return [];
    }
    const without = own.filter(zone => unpriced.has(zone));
    const isPriced = without.length < own.length;
    const isSpare = !isPriced && isOtherVersion(each);
    return {
      area: each,
      room: plainName(own[0].room),
      isSpare,
      isQuoted:
        isPriced || (!isSpare && typedRooms.has(plainName(own[0].room))),
      leftOut: isPriced ? without.map(zone => zone.id) : [],
    };
  });
  const namesNone = !choices.some(({isQuoted}) => isQuoted);
  const rooms = [...new Set(lines.map(line => plainName(line.room)))];
  const placeOf = ({room}) =>
    rooms.includes(room) ? rooms.indexOf(room) : rooms.length;
  choices.sort((a, b) => placeOf(a) - placeOf(b));
  return choices.map(({isQuoted, isSpare, room, ...choice}) => ({
    ...choice,
    isShown: showsPlan[choice.area.id] ?? (namesNone ? !isSpare : isQuoted),
  }));
};

export const plansOf = (jobRecords, draft, products) =>
  planChoicesOf(jobRecords, draft)
    .filter(({isShown}) => isShown)
    .map(({area: each, leftOut}) => ({
      area: {...each, name: withoutVersionMark(each.name)},
      tilings: tilingsOn(jobRecords, draft, each, leftOut, products),
      leftOut,
    }));
