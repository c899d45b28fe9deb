import type { SyncPage } from '@field-agent/contract';
import { toIso, withholdWhenDue } from '@field-agent/domain';
import { getAgent } from '../agents/queries.ts';
import type { Reader } from '../db/database.ts';
import { toStoredPayLine } from '../pay/lines.ts';
import { statementsBetween } from '../pay/statements.ts';
import { invalidField } from '../refusal.ts';
import type { Needs } from '../services.ts';
import { describeBusiness } from '../settings/business.ts';
import { parseAssignment } from '../tasks/assignments.ts';

/** A page is a range of the agent's change counter. Each value is in at most one row, which bounds its size. */
const VERSIONS_PER_PAGE = 1000;

/** The phone has every row whose version is above `oldest` and up to `newest`. */
type Cursor = { epoch: string; newest: number; oldest: number; settingsVersion: number };

type Rows = Pick<SyncPage, 'tasks' | 'payLines' | 'statements'>;

export async function readSyncPage(
  needs: Needs<'db' | 'clock' | 'settings' | 'config'>,
  agentId: string,
  after?: string,
): Promise<SyncPage> {
  const { db, clock, settings } = needs;
  const epoch = settings.epoch.slice(-12);
  const given = after ? parseCursor(after) : undefined;
  // Read before the rows: whatever commits in between has a higher version, and comes with the next page.
  const { changeCounter, version } = await db.query
    .selectFrom('agents')
    .select(['changeCounter', 'version'])
    .where('id', '=', agentId)
    .executeTakeFirstOrThrow();
  const known = given?.epoch === epoch && given.newest <= changeCounter ? given : undefined;

  const next: Cursor = {
    newest: changeCounter,
    oldest: changeCounter,
    ...known,
    epoch,
    settingsVersion: settings.version,
  };
  const business = known?.settingsVersion === settings.version ? undefined : describeBusiness(needs);
  let rows: Rows;
  if (known && known.newest < changeCounter) {
    next.newest = Math.min(changeCounter, known.newest + VERSIONS_PER_PAGE);
    rows = await rowsBetween(db, agentId, known.newest, next.newest);
  } else {
    const upTo = next.oldest;
    next.oldest = Math.max(0, upTo - VERSIONS_PER_PAGE);
    rows = await historyBetween(db, agentId, next.oldest, upTo, { withOpenTasks: !known });
  }

  return {
    ...rows,
    tasks: rows.tasks.map((task) => withholdWhenDue(task, clock())),
    agent: !known || version > known.newest ? await getAgent(db, agentId) : undefined,
    business,
    cursor: [next.epoch, next.newest, next.oldest, next.settingsVersion].join('.'),
    more: next.newest < changeCounter || next.oldest > 0,
    restored: given !== undefined && !known,
    epoch,
    serverTime: toIso(clock()),
  };
}

function parseCursor(text: string): Cursor {
  const [, epoch, ...numbers] = /^([\w-]+)\.(\d{1,15})\.(\d{1,15})\.(\d{1,15})$/.exec(text) ?? [];
  if (epoch === undefined) throw invalidField('after', 'is not a cursor that this server gave');
  const [newest = 0, oldest = 0, settingsVersion = 0] = numbers.map(Number);
  return { epoch, newest, oldest: Math.min(oldest, newest), settingsVersion };
}

async function rowsBetween(db: Reader, agentId: string, above: number, upTo: number): Promise<Rows> {
  if (upTo <= above) return { tasks: [], payLines: [], statements: [] };
  const assignments = db.query.selectFrom('assignments').select('task').where('agentId', '=', agentId);
  const payLines = db.query.selectFrom('payLines').selectAll().where('agentId', '=', agentId);
  return {
    tasks: (
      await assignments.where('version', '>', above).where('version', '<=', upTo).orderBy('version').execute()
    ).map(parseAssignment),
    payLines: (await payLines.where('version', '>', above).where('version', '<=', upTo).execute()).map(toStoredPayLine),
    statements: await statementsBetween(db, agentId, above, upTo),
  };
}

/** The first page leads with every open task, however old. Later ones leave them out. */
async function historyBetween(
  db: Reader,
  agentId: string,
  above: number,
  upTo: number,
  { withOpenTasks }: { withOpenTasks: boolean },
): Promise<Rows> {
  const { tasks, ...pay } = await rowsBetween(db, agentId, above, upTo);
  const ended = tasks.filter((task) => task.endedAt !== null);
  if (!withOpenTasks) return { tasks: ended, ...pay };

  const open = db.query
    .selectFrom('assignments')
    .select('task')
    .where('agentId', '=', agentId)
    .where('endedAt', 'is', null);
  const openTasks =
    above === 0 ? tasks.filter((task) => task.endedAt === null) : (await open.execute()).map(parseAssignment);
  return { tasks: [...openTasks, ...ended], ...pay };
}
