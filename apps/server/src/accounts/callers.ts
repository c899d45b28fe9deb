import type { Role } from '@field-agent/contract';
import { MINUTE } from '@field-agent/domain';
import { LRUCache } from 'lru-cache';
import type { Reader } from '../db/database.ts';
import type { Needs } from '../services.ts';
import { hashToken, isApiKey } from './secrets.ts';

/** For an agent, `id` is also the agent's id. An API key is its own login. */
export type Caller = {
  id: string;
  name: string;
  role: Role;
  loginId: string;
  expiresAt: number;
  mustChangePassword?: boolean;
  isUnapproved?: boolean;
};

export type Callers = { identify(token: string): Promise<Caller | undefined> };

const OFFICE_KEY_CALLER: Caller = {
  id: 'office-api-key',
  name: 'API key',
  role: 'owner',
  loginId: '',
  expiresAt: Infinity,
};

export function createCallers({ db, clock, config }: Needs<'db' | 'clock' | 'config'>): Callers {
  const officeKeyHash = config.officeApiKey && hashToken(config.officeApiKey);
  const hashesByUser = new Map<string, Set<string>>();
  const known = new LRUCache<string, Caller>({
    max: 50_000,
    ttl: MINUTE,
    dispose({ id }, tokenHash) {
      const hashes = hashesByUser.get(id);
      if (hashes?.delete(tokenHash) && hashes.size === 0) hashesByUser.delete(id);
    },
  });
  let revocations = 0;

  db.signals.on('access', ({ userId }) => {
    revocations++;
    for (const tokenHash of hashesByUser.get(userId) ?? []) known.delete(tokenHash);
  });
  db.signals.on('missed', () => {
    revocations++;
    known.clear();
  });

  async function lookUp(token: string, tokenHash: string): Promise<Caller | undefined> {
    const revocationsBefore = revocations;
    const caller = await (isApiKey(token) ? findKey : findLogin)(db, tokenHash);
    // A revocation that passed this query must not be undone by remembering its result.
    if (caller && revocations === revocationsBefore) {
      known.set(tokenHash, caller);
      hashesByUser.set(caller.id, (hashesByUser.get(caller.id) ?? new Set<string>()).add(tokenHash));
    }
    return caller;
  }

  return {
    async identify(token) {
      const tokenHash = hashToken(token);
      if (tokenHash === officeKeyHash) return OFFICE_KEY_CALLER;
      const caller = known.get(tokenHash) ?? (await lookUp(token, tokenHash));
      return caller && caller.expiresAt > clock() ? caller : undefined;
    },
  };
}

async function findLogin(db: Reader, tokenHash: string): Promise<Caller | undefined> {
  const row = await db.query
    .selectFrom('tokens')
    .innerJoin('users', 'users.id', 'tokens.userId')
    .select(['id', 'name', 'role', 'kind', 'loginId', 'expiresAt', 'inviteExpiresAt', 'wasApproved'])
    .where('hash', '=', tokenHash)
    .where('kind', 'in', ['access', 'hand_in'])
    .executeTakeFirst();
  if (!row) return undefined;
  const { kind, inviteExpiresAt, wasApproved, ...login } = row;
  const user = { ...login, isUnapproved: !wasApproved };
  return kind === 'hand_in' ? { ...user, role: kind } : { ...user, mustChangePassword: inviteExpiresAt !== null };
}

async function findKey(db: Reader, tokenHash: string): Promise<Caller | undefined> {
  const key = await db.query
    .selectFrom('apiKeys')
    .select(['id', 'name', 'role'])
    .where('hash', '=', tokenHash)
    .where('revokedAt', 'is', null)
    .executeTakeFirst();
  return key && { ...key, loginId: key.id, expiresAt: Infinity };
}
