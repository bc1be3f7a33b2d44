import * as z from 'zod';

import {area} from '../records/types/area.js';

const {jobId, createdAt, ...drawing} = area.fields;

export const plansSchema = z
  .array(z.object({area: z.object(drawing)}))
  .max(200)
  .default([]);

/** The job's areas, as a document freezes them. */
export const plansOf = file => file.areas.map(each => ({area: each}));
