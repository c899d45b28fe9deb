import { crc32 } from 'node:zlib';
import type { SyncPage } from '@field-agent/contract';
import { toIso } from '@field-agent/domain';
import { agentWithCounters, toAgent } from '../agents/queries.ts';
import { cashBetween } from '../cash/queries.ts';
import { chatBetween, chatForAgent } from '../chat/queries.ts';
import type { Reader } from '../db/database.ts';
import { prepared } from '../db/prepared.ts';
import { toStoredPayLine } from '../pay/lines.ts';
import { statementsBetween } from '../pay/statements.ts';
import { invalidField, notFound } from '../refusal.ts';
import type { Needs } from '../services.ts';
import { describeBusiness } from '../settings/business.ts';
import { jsonForAgent, type StoredAssignment } from '../tasks/assignments.ts';

/** A page is a range of the agent's change counter. Each value is in at most one row, which bounds its size. */
const VERSIONS_PER_PAGE = 1000;

/** The phone has every row whose version is above `oldest` and up to `newest`, and the business of that checksum. */
type Cursor = { epoch: string; newest: number; oldest: number; business: number };

type Rows = Pick<SyncPage, 'payLines' | 'statements' | 'cash' | 'chat'> & { tasks: StoredAssignment[] };

/** Most pages hold no pay, cash or chat, and the newest versions spare them those queries. */
type Counters = {
  id: string;
  newestPayLine: number;
  newestStatement: number;
  newestCash: number;
  newestChat: number;
};

/** Each of its tasks is JSON already. */
type Page = Omit<SyncPage, 'tasks'> & { tasks: string[] };

const openAssignments = prepared(({ query }, agentId: string) =>
  query
    .selectFrom('assignments')
    .select(['task', 'endedAt'])
    .where('agentId', '=', agentId)
    .where('endedAt', 'is', null),
);
const assignmentsBetween = prepared(({ query }, agentId: string, above: number, upTo: number) =>
  query
    .selectFrom('assignments')
    .select(['task', 'endedAt'])
    .where('agentId', '=', agentId)
    .where('version', '>', above)
    .where('version', '<=', upTo)
    .orderBy('version'),
);
const payLinesBetween = prepared(({ query }, agentId: string, above: number, upTo: number) =>
  query
    .selectFrom('payLines')
    .selectAll()
    .where('agentId', '=', agentId)
    .where('version', '>', above)
    .where('version', '<=', upTo),
);

export async function readSyncPage(
  needs: Needs<'db' | 'clock' | 'settings' | 'config'>,
  agentId: string,
  after?: string,
): Promise<Page> {
  const { db, clock, settings } = needs;
  const epoch = shortEpoch(settings);
  const given = after ? parseCursor(after) : undefined;
  // Read before the rows: whatever commits in between has a higher version, and comes with the next page.
  const [counters] = await agentWithCounters(db, agentId);
  if (!counters) throw notFound('agent');
  const { changeCounter, version } = counters;
  const known = given?.epoch === epoch && given.newest <= changeCounter ? given : undefined;

  const business = describeBusiness(needs);
  const checksum = crc32(JSON.stringify(business));
  const next: Cursor = { newest: changeCounter, oldest: changeCounter, ...known, epoch, business: checksum };
  const agent = !known || version > known.newest ? toAgent(counters) : undefined;
  let rows: Rows;
  if (known && known.newest < changeCounter) {
    next.newest = Math.min(changeCounter, known.newest + VERSIONS_PER_PAGE);
    rows = await rowsBetween(db, counters, known.newest, next.newest);
  } else {
    const upTo = next.oldest;
    next.oldest = Math.max(0, upTo - VERSIONS_PER_PAGE);
    rows = await historyBetween(db, counters, next.oldest, upTo, { withOpenTasks: !known });
  }

  return {
    ...rows,
    tasks: rows.tasks.map((task) => jsonForAgent(task, clock())),
    chat: rows.chat && (await chatForAgent(db, agentId, rows.chat, clock())),
    agent,
    business: known?.business === checksum ? undefined : business,
    cursor: [next.epoch, next.newest, next.oldest, next.business].join('.'),
    more: next.newest < changeCounter || next.oldest > 0,
    restored: given !== undefined && !known,
    epoch,
    serverTime: toIso(clock()),
  };
}

function parseCursor(text: string): Cursor {
  const [, epoch, ...numbers] = /^([\w-]+)\.(\d{1,15})\.(\d{1,15})\.(\d{1,15})$/.exec(text) ?? [];
  if (epoch === undefined) throw invalidField('after', 'is not a cursor that this server gave');
  const [newest = 0, oldest = 0, business = 0] = numbers.map(Number);
  return { epoch, newest, oldest: Math.min(oldest, newest), business };
}

async function rowsBetween(db: Reader, counters: Counters, above: number, upTo: number): Promise<Rows> {
  if (upTo <= above) return { tasks: [], payLines: [], statements: [] };
  const { id: agentId, newestPayLine, newestStatement, newestCash, newestChat } = counters;
  return {
    payLines: newestPayLine > above ? (await payLinesBetween(db, agentId, above, upTo)).map(toStoredPayLine) : [],
    statements: newestStatement > above ? await statementsBetween(db, agentId, above, upTo) : [],
    cash: newestCash > above ? await cashBetween(db, agentId, above, upTo) : undefined,
    chat: newestChat > above ? await chatBetween(db, agentId, above, upTo) : undefined,
    // Last, so that the bulk of a page is not held in memory while other queries wait.
    tasks: await assignmentsBetween(db, agentId, above, upTo),
  };
}

/** The first page leads with every open task, however old. Later ones leave them out. */
async function historyBetween(
  db: Reader,
  counters: Counters,
  above: number,
  upTo: number,
  { withOpenTasks }: { withOpenTasks: boolean },
): Promise<Rows> {
  const { tasks, ...pay } = await rowsBetween(db, counters, above, upTo);
  const ended = tasks.filter((task) => task.endedAt !== null);
  if (!withOpenTasks) return { tasks: ended, ...pay };

  const open = above === 0 ? tasks.filter((task) => task.endedAt === null) : await openAssignments(db, counters.id);
  return { tasks: [...open, ...ended], ...pay };
}

export function shortEpoch({ epoch }: { epoch: string }): string {
  return epoch.slice(-12);
}
