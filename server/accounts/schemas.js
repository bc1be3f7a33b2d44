import {z} from 'zod';

export const email = z
  .string('Enter your email.')
  .trim()
  .toLowerCase()
  .max(254, 'That email is too long.')
  .pipe(z.email('Enter an email like name@example.com.'));

export const password = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(200, 'Use at most 200 characters.');

export const newPassword = password.min(8, 'Use at least 8 characters.');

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
