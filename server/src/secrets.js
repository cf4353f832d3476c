import { hash, randomBytes } from 'node:crypto';

/** Returns 32 random bytes in hexadecimal. */
export function generateSecret() {
  return randomBytes(32).toString('hex');
}

export function hashSecret(secret) {
  return hash('sha256', secret);
}
