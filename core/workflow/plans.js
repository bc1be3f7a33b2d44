// What a quote freezes of each area: its drawing, and the tile on each zone.
import * as z from 'zod';

import {idField, textField} from '../records/fields.js';
import {area} from '../records/types/area.js';
import {takeOffAt} from '../takeoff/jobZones.js';
import {tilingSchema} from '../takeoff/setout/tiling.js';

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
    }),
  )
  .max(MOST_PLANS, `A quote can show up to ${MOST_PLANS} areas.`)
  .default([]);

const tilingsOn = (file, {id: areaId}) =>
  file.takeOffs
    .filter(each => each.areaId === areaId && each === takeOffAt(file, each))
    .filter(({tiling}) => tiling)
    .map(({zoneId, tile, tiling}) => ({
      zoneId,
      tileName: tile?.name ?? '',
      tiling,
    }));

export const plansOf = file =>
  file.areas.map(each => ({area: each, tilings: tilingsOn(file, each)}));
