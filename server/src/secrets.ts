import { hash, randomBytes } from 'node:crypto';

export function computeHash(value: string): Buffer {
  return hash('sha256', value, 'buffer');
}

/** 128 random bits as 22 base64url characters. */
export function createRandomKey(): string {
  return randomBytes(16).toString('base64url');
}
