import { createHash, randomBytes } from 'node:crypto';

const SECRET_BYTE_LENGTH = 32;

export function generateSecret(): string {
  return randomBytes(SECRET_BYTE_LENGTH).toString('base64url');
}

/** A fast hash is enough for a generated secret, which cannot be guessed. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}
