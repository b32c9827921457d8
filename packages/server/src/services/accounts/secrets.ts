// Generates and hashes passwords, tokens and codes.

import { INVITE_CODE_LENGTH, RESET_CODE_LENGTH } from '@highbeam/shared';
import * as argon2 from 'argon2';
import { hash, randomBytes, randomInt } from 'node:crypto';
import pLimit from 'p-limit';

// Argon2id with 19 MiB and two passes. Each hash records its own parameters.
const ARGON2_OPTIONS = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };
const TOKEN_BYTE_COUNT = 32;
// Omits 0, 1, I, L and O, which are easily misread.
const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const RESET_CODE_ALPHABET = '0123456789';

// Argon2 shares libuv's four threads with DNS lookups. Leaving two free keeps a
// burst of sign-ins from timing out new database connections.
const limitConcurrency = pLimit(2);

/** Hashes a low-entropy secret: a password or a reset code. */
export function hashSecret(secret: string): Promise<string> {
  return limitConcurrency(() => argon2.hash(secret, ARGON2_OPTIONS));
}

/** Costs one hash even without `storedHash`, so timing reveals no account. */
export async function verifySecret(
  storedHash: string | undefined,
  secret: string
): Promise<boolean> {
  if (storedHash !== undefined) {
    return limitConcurrency(() => argon2.verify(storedHash, secret));
  }
  await hashSecret(secret);
  return false;
}

export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

/** A token has 256 random bits, so a fast unsalted hash is sufficient. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

function generateCode(alphabet: string, length: number): string {
  const pickCharacter = () => alphabet[randomInt(alphabet.length)];
  return Array.from({ length }, pickCharacter).join('');
}

export function generateInviteCode(): string {
  return generateCode(INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH);
}

export function generateResetCode(): string {
  return generateCode(RESET_CODE_ALPHABET, RESET_CODE_LENGTH);
}
