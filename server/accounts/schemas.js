import {z} from 'zod';
import {requiredEmail} from '../../core/index.js';

export const email = requiredEmail.toLowerCase();

export const secret = z
  .string()
  .trim()
  .regex(/^[\w.-]{1,200}$/, 'That is not a code from this server.');

export const signedIn = z.object({
  token: z.string(),
  refreshToken: z.string(),
  businessId: z.string(),
  role: z.enum(['owner', 'member']),
  userId: z.string(),
  email: z.string(),
});

export const done = z.object({message: z.string()});
