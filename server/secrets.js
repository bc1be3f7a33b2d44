import {createHash, randomBytes} from 'node:crypto';

/** 192 random bits that are safe in a URL. */
export const newSecret = () => randomBytes(24).toString('base64url');

/** What is stored in place of a secret. Secrets are random, so a fast hash is enough. */
export const digestOf = secret =>
  createHash('sha256').update(secret).digest('base64url');
