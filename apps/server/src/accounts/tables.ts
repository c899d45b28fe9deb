import type { Agent, Role, Staff } from '@field-agent/contract';
import type { Flag } from '../db/schema.ts';

export type UserRow = {
  id: string;
  /** One person may ride and dispatch with the same address, so each side has its own accounts. */
  side: 'app' | 'office';
  role: Exclude<Role, 'hand_in'>;
  state: Agent['state'];
  stateSince: number;
  /** Until then nobody has vouched for the addresses. */
  wasApproved: Flag;
  name: string;
  email: string | null;
  phone: string | null;
  /** Null when only a code lets them in. */
  passwordHash: string | null;
  /** Set while the password is an invite's. */
  inviteExpiresAt: number | null;
  createdAt: number;
};

export type TokenRow = {
  hash: string;
  /** A `device` token opens nothing. It only shows that its holder has logged in before. */
  kind: 'access' | 'refresh' | 'hand_in' | 'device';
  /** The tokens of one login share it. */
  loginId: string;
  userId: string;
  expiresAt: number;
  /** Only of a hand-in token, which outlives its login. */
  loginEndedAt?: number | null;
};

/** A user has at most one code of each kind. */
export type CodeRow = {
  userId: string;
  kind: 'sent' | 'from_office' | 'new_address';
  hash: string;
  /** Where it was sent. */
  address: string;
  wrongGuesses: number;
  expiresAt: number;
};

type ApiKeyRow = {
  id: string;
  hash: string;
  name: string;
  role: Staff['role'];
  ending: string;
  byName: string;
  createdAt: number;
  revokedAt: number | null;
};

export type AuditRow = {
  id: string;
  at: number;
  actorId: string;
  actorName: string;
  action: string;
  subjectId: string | null;
  /** JSON. */
  fields: string;
  finished: Flag;
};

export type AccountTables = {
  users: UserRow;
  tokens: TokenRow;
  setupTokens: { hash: string };
  codes: CodeRow;
  rateLimits: { key: string; used: number; resetsAt: number };
  apiKeys: ApiKeyRow;
  audit: AuditRow;
};
