import type { Agent, Role } from '@field-agent/contract';
import { primary, required, type SchemaTools } from '../db/schema.ts';

export type UserRow = {
  id: string;
  /** One person may ride and dispatch with the same address, so each side has its own accounts. */
  side: 'app' | 'office';
  role: Exclude<Role, 'hand_in'>;
  state: Agent['state'];
  name: string;
  email: string | null;
  phone: string | null;
  passwordHash: string;
  createdAt: number;
};

export type TokenRow = {
  hash: string;
  kind: 'access' | 'refresh' | 'hand_in';
  /** The tokens of one login share it. */
  loginId: string;
  userId: string;
  expiresAt: number;
};

export type AccountTables = { users: UserRow; tokens: TokenRow; setupTokens: { hash: string } };

export async function createAccountTables({ schema, key }: SchemaTools): Promise<void> {
  await schema
    .createTable('users')
    .addColumn('id', key, primary)
    .addColumn('side', 'text', required)
    .addColumn('role', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('email', key)
    .addColumn('phone', key)
    .addColumn('passwordHash', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addUniqueConstraint('usersByEmail', ['email', 'side'])
    .addUniqueConstraint('usersByPhone', ['phone', 'side'])
    .execute();
  await schema
    .createTable('tokens')
    .addColumn('hash', key, primary)
    .addColumn('kind', 'text', required)
    .addColumn('loginId', key, required)
    .addColumn('userId', key, required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema.createIndex('tokensByUser').on('tokens').columns(['userId', 'loginId']).execute();
  await schema.createTable('setupTokens').addColumn('hash', key, primary).execute();
}
