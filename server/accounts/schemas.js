import {z} from 'zod';
import {requiredEmail} from '../../core/records/index.js';

// A mail program would read these as a list or a display name, and so post a sign-in
// link to some other mailbox than the account's.
const NOT_ONE_ADDRESS = /[,;:<>()[\]\\"\p{C}]/u;

export const email = requiredEmail
  .toLowerCase()
  .refine(
    text => !NOT_ONE_ADDRESS.test(text),
    'Enter one email address, with nothing around it.',
  );

export const secret = z
  .string()
  .trim()
  .regex(/^[\w.-]{1,2000}$/, 'That is not a code from this server.');

export const signedIn = z.object({
  token: z.string(),
  refreshToken: z.string(),
  businessId: z.string(),
  role: z.enum(['owner', 'member']),
  userId: z.string(),
  email: z.string(),
});

export const done = z.object({message: z.string()});
