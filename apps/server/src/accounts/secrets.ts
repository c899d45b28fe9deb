import { hash, randomBytes } from 'node:crypto';
import { isAcceptablePassword } from '@field-agent/domain';
import * as argon2 from '@node-rs/argon2';
import pLimit from 'p-limit';
import { invalidField } from '../refusal.ts';

export function newToken(): string {
  return randomBytes(32).toString('base64url');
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

export async function isPassword(password: string, passwordHash: string | undefined): Promise<boolean> {
  if (passwordHash) return inTurn(() => argon2.verify(passwordHash, password.normalize()));
  // Takes as long as a real check, so the delay does not tell who has an account.
  await inTurn(() => argon2.hash(password));
  return false;
}
