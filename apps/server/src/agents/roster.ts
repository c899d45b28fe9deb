import type { AgentGroup, QueryOf, ReplyOf } from '@field-agent/contract';
import type { UserRow } from '../accounts/tables.ts';
import type { Reader } from '../db/database.ts';
import { plain } from '../plain-text.ts';
import { listAgents } from './queries.ts';

const PAGE = 50;

const alphabet = new Intl.Collator('en', { numeric: true });

/** Matches and sorts here, because the two databases disagree on letter case and accents. */
export async function searchRoster(
  db: Reader,
  { text: search = '', group, page: wanted = 1 }: QueryOf<'GET /office/roster'>,
): Promise<ReplyOf<'GET /office/roster'>> {
  const everyone = await db.query
    .selectFrom('users')
    .innerJoin('agents', 'agents.id', 'users.id')
    .select(['users.id', 'name', 'email', 'phone', 'vehiclePlate', 'state', 'inviteExpiresAt'])
    .where('state', '!=', 'deleted')
    .execute();
  // A number typed the local way starts with a 0 that E.164 leaves out.
  const words = plain(search)
    .replace(/^\W*0+(?=\d\d)/, '')
    .split(/[\s()-]+/)
    .filter(Boolean);
  const matches = ({ name, email, phone, vehiclePlate }: (typeof everyone)[number]): boolean => {
    const text = plain([name, email, phone, vehiclePlate].join(' '));
    return words.every((word) => text.includes(word));
  };
  const found = words.length > 0 ? everyone.filter(matches) : everyone;

  const counts = { pending: 0, invited: 0, active: 0, deactivated: 0 };
  for (const agent of found) counts[groupOf(agent)]++;
  const shown = found
    .filter((agent) => (group ? groupOf(agent) === group : agent.state !== 'deactivated'))
    .sort(
      (a, b) =>
        Number(b.state === 'pending') - Number(a.state === 'pending') ||
        alphabet.compare(a.name, b.name) ||
        (a.id < b.id ? -1 : 1),
    );
  const pages = Math.max(1, Math.ceil(shown.length / PAGE));
  const page = Math.min(wanted, pages);
  const ids = shown.slice((page - 1) * PAGE, page * PAGE).map(({ id }) => id);
  const agents = (await listAgents(db, ids)).sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  return { agents, page, pages, counts };
}

function groupOf({ state, inviteExpiresAt }: Pick<UserRow, 'state' | 'inviteExpiresAt'>): AgentGroup {
  if (state === 'approved') return inviteExpiresAt === null ? 'active' : 'invited';
  return state === 'pending' ? state : 'deactivated';
}
