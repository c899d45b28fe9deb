import type { Role } from '@field-agent/contract';
import { MINUTE } from '@field-agent/domain';
import { LRUCache } from 'lru-cache';
import type { Needs } from '../services.ts';
import { hashToken } from './secrets.ts';

/** For an agent, `id` is also the agent's id. */
export type Caller = { id: string; name: string; role: Role; loginId: string; expiresAt: number };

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
  const known = new LRUCache<string, Caller>({ max: 50_000, ttl: MINUTE });
  let revocations = 0;

  db.signals.on('access', ({ userId }) => {
    revocations++;
    const revoked = [...known.entries()].filter(([, caller]) => caller.id === userId);
    for (const [tokenHash] of revoked) known.delete(tokenHash);
  });
  db.signals.on('missed', () => {
    revocations++;
    known.clear();
  });

  async function lookUp(tokenHash: string): Promise<Caller | undefined> {
    const revocationsBefore = revocations;
    const row = await db.query
      .selectFrom('tokens')
      .innerJoin('users', 'users.id', 'tokens.userId')
      .select(['id', 'name', 'role', 'kind', 'loginId', 'expiresAt'])
      .where('hash', '=', tokenHash)
      .where('kind', '!=', 'refresh')
      .executeTakeFirst();
    if (!row) return undefined;
    const { kind, ...user } = row;
    const caller: Caller = { ...user, role: kind === 'hand_in' ? kind : user.role };
    // A revocation that passed this query must not be undone by remembering its result.
    if (revocations === revocationsBefore) known.set(tokenHash, caller);
    return caller;
  }

  return {
    async identify(token) {
      const tokenHash = hashToken(token);
      if (tokenHash === officeKeyHash) return OFFICE_KEY_CALLER;
      const caller = known.get(tokenHash) ?? (await lookUp(tokenHash));
      return caller && caller.expiresAt > clock() ? caller : undefined;
    },
  };
}
