import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they encode an accented letter.
const normalizePassword = (password) => password.normalize('NFKC');

export function hashPassword(password) {
  return hash(normalizePassword(password));
}

/** Without a `passwordHash`, takes as long as a real check and returns false. */
export async function verifyPassword(password, passwordHash) {
  if (passwordHash) return verify(passwordHash, normalizePassword(password));
  await hashPassword(password);
  return false;
}
