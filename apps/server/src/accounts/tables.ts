import type { Agent, Role, Staff } from '@field-agent/contract';
import { type Flag, primary, required, type SchemaTools } from '../db/schema.ts';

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
  kind: 'access' | 'refresh' | 'hand_in';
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

export async function createAccountTables({ schema, key }: SchemaTools): Promise<void> {
  await schema
    .createTable('users')
    .addColumn('id', key, primary)
    .addColumn('side', 'text', required)
    .addColumn('role', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('stateSince', 'bigint', required)
    .addColumn('wasApproved', 'integer', required)
    .addColumn('name', 'text', required)
    .addColumn('email', key)
    .addColumn('phone', key)
    .addColumn('passwordHash', 'text')
    .addColumn('inviteExpiresAt', 'bigint')
    .addColumn('createdAt', 'bigint', required)
    .addUniqueConstraint('usersByEmail', ['email', 'side'])
    .addUniqueConstraint('usersByPhone', ['phone', 'side'])
    .execute();
  await schema.createIndex('usersByState').on('users').columns(['side', 'state']).execute();
  await schema
    .createTable('tokens')
    .addColumn('hash', key, primary)
    .addColumn('kind', 'text', required)
    .addColumn('loginId', key, required)
    .addColumn('userId', key, required)
    .addColumn('expiresAt', 'bigint', required)
    .addColumn('loginEndedAt', 'bigint')
    .execute();
  await schema.createIndex('tokensByUser').on('tokens').columns(['userId', 'loginId']).execute();
  await schema.createTable('setupTokens').addColumn('hash', key, primary).execute();
  await schema
    .createTable('codes')
    .addColumn('userId', key, required)
    .addColumn('kind', 'text', required)
    .addColumn('hash', key, required)
    .addColumn('address', 'text', required)
    .addColumn('wrongGuesses', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .addPrimaryKeyConstraint('codesByUser', ['userId', 'kind'])
    .execute();
  await schema
    .createTable('rateLimits')
    .addColumn('key', key, primary)
    .addColumn('used', 'integer', required)
    .addColumn('resetsAt', 'bigint', required)
    .execute();
  await schema.createIndex('rateLimitsByReset').on('rateLimits').column('resetsAt').execute();
  await schema
    .createTable('apiKeys')
    .addColumn('id', key, primary)
    .addColumn('hash', key, (column) => column.notNull().unique())
    .addColumn('name', 'text', required)
    .addColumn('role', 'text', required)
    .addColumn('ending', 'text', required)
    .addColumn('byName', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('revokedAt', 'bigint')
    .execute();
  await schema
    .createTable('audit')
    .addColumn('id', key, primary)
    .addColumn('at', 'bigint', required)
    .addColumn('actorId', key, required)
    .addColumn('actorName', 'text', required)
    .addColumn('action', 'text', required)
    .addColumn('subjectId', key)
    .addColumn('fields', 'text', required)
    .execute();
  await schema.createIndex('auditByActor').on('audit').columns(['actorId', 'id']).execute();
  await schema.createIndex('auditBySubject').on('audit').columns(['subjectId', 'id']).execute();
}
