import type { RandomAdapter } from '../../types/adapters';

const BASE64URL_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
/** 6 random bits per character, 144 in all. */
const TOKEN_LENGTH = 24;

/** A share token or device id. */
export function createToken(random: RandomAdapter): string {
  const bytes = random.getRandomBytes(TOKEN_LENGTH);
  return Array.from(bytes, (byte) => BASE64URL_ALPHABET[byte % 64]).join('');
}
