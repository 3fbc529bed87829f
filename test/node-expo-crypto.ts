import { type BinaryToTextEncoding, createHash } from 'node:crypto';

// The part of expo-crypto that the app and expo-auth-session use, over Node's implementation.

export { getRandomValues, randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'sha256' };
export const CryptoEncoding = { BASE64: 'base64', HEX: 'hex' };

export async function digestStringAsync(
  algorithm: string,
  data: string,
  options: { encoding: BinaryToTextEncoding },
): Promise<string> {
  return createHash(algorithm).update(data).digest(options.encoding);
}
