import {z} from 'zod';
import {LIMITS} from '../limits.js';

/** Route options for a body of records, which may be gzipped. The limit counts it unzipped. */
export const recordsBodyOptions = {
  bodyLimit: LIMITS.recordsBodyBytes,
  decompress: {globalDecompression: true},
};

export const recordFields = z.looseObject({});

export const numberField = z
  .string()
  .regex(/^[\w-]{1,40}$/, 'Give a number such as Q-0001.');

export const changeResult = z.object({
  id: z.string(),
  status: z.literal([200, 400, 403, 409]),
  message: z.string().optional(),
});
