import { createHash, randomBytes } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';

export function createRandomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** For random tokens, which cannot be guessed. It is also PKCE's S256 transformation. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** For passwords and short codes: salted argon2id. */
export function hashSecret(secret: string): Promise<string> {
  return hash(secret.normalize('NFKC'));
}

/** Takes as long without a `secretHash` as with one, so that timing reveals no account. */
export async function verifySecret(
  secretHash: string | null | undefined,
  secret: string,
): Promise<boolean> {
  if (secretHash) return verify(secretHash, secret.normalize('NFKC'));
  await hashSecret(secret);
  return false;
}
