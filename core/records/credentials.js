// What signing in takes, checked alike by the form and the server.
import * as z from 'zod';

export const passwordField = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(200, 'Use at most 200 characters.');

export const newPasswordField = passwordField.min(
  8,
  'Use at least 8 characters.',
);
