import { hash, randomBytes, randomInt } from 'node:crypto';
import { isAcceptablePassword } from '@field-agent/domain';
import * as argon2 from '@node-rs/argon2';
import pLimit from 'p-limit';
import { invalidField } from '../refusal.ts';

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

// No other token holds a dot.
const KEY_PREFIX = 'key.';

export function newApiKey(): string {
  return KEY_PREFIX + newToken();
}

export function isApiKey(token: string): boolean {
  return token.startsWith(KEY_PREFIX);
}

function randomText(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

export function newCode(digits: number): string {
  return randomText('0123456789', digits);
}

/** 79 random bits, so it is stored like a token. It has no characters that look alike. */
export function newInvitePassword(): string {
  const password = Array.from({ length: 4 }, () => randomText('abcdefghjkmnpqrstuvwxyz23456789', 4)).join('-');
  return isAcceptablePassword(password) ? password : newInvitePassword();
}

/** Tokens are long and random, so a fast hash is enough. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

// A burst of logins must leave threads and cores for files and status steps.
const inTurn = pLimit(1);

export async function hashNewPassword(field: string, password: string): Promise<string> {
  if (!isAcceptablePassword(password))
    throw invalidField(field, 'needs at least 8 characters, with a letter and a digit');
  return inTurn(() => argon2.hash(password.normalize()));
}

export async function isPassword(password: string, passwordHash: string | null | undefined): Promise<boolean> {
  if (passwordHash) return inTurn(() => argon2.verify(passwordHash, password.normalize()));
  // Takes as long as a real check, so the delay does not tell who has an account.
  await inTurn(() => argon2.hash(password));
  return false;
}
