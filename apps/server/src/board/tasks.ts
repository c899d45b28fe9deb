import { BoardTask, type QueryOf, type ReplyOf } from '@field-agent/contract';
import { localDate, toIso } from '@field-agent/domain';
import { type SelectQueryBuilder, sql } from 'kysely';
import { dayBounds } from '../days.ts';
import type { Reader } from '../db/database.ts';
import type { Tables } from '../db/tables.ts';
import type { Needs } from '../services.ts';
import type { TaskRow } from '../tasks/tables.ts';

const MOST_OF_A_KIND = 10_000;

const COLUMNS = Object.keys(BoardTask.properties) as (keyof BoardTask)[];

type BriefRow = Pick<TaskRow, keyof BoardTask>;

export function briefTasks(db: Reader, ids: string[] | undefined): SelectQueryBuilder<Tables, 'tasks', BriefRow> {
  const all = db.query.selectFrom('tasks').select(COLUMNS);
  return ids ? all.where(db.isAnyOf('id', ids)) : all;
}

export function toBoardTask(row: BriefRow): BoardTask {
  return {
    ...row,
    scheduledStart: toIso(row.scheduledStart),
    scheduledEnd: toIso(row.scheduledEnd),
    nobodyFoundAt: toIso(row.nobodyFoundAt),
    failureOpen: row.failureOpen === 1,
    updatedAt: toIso(row.updatedAt),
    endedAt: toIso(row.endedAt),
    erasedAt: toIso(row.erasedAt),
  };
}

export async function boardTasks(
  { db, settings, clock }: Needs<'db' | 'settings' | 'clock'>,
  { day, ids }: QueryOf<'GET /office/board/tasks'>,
): Promise<ReplyOf<'GET /office/board/tasks'>> {
  const { timeZone } = settings.current;
  const { from, until } = dayBounds(day ?? localDate(clock(), timeZone), timeZone);

  const tasks = briefTasks(db, ids?.split(',')).limit(MOST_OF_A_KIND + 1);
  const open = tasks.where('endedAt', 'is', null).orderBy('scheduledStart');
  const ended = tasks.where('endedAt', '>=', from).where('endedAt', '<', until).orderBy('endedAt', 'desc');
  const kinds = day
    ? [open.where('scheduledStart', '>=', from).where('scheduledStart', '<', until), ended]
    : [open, ended, tasks.where('failureOpen', '=', sql.lit(1))];

  // Open tasks are read first, so one that ends meanwhile is read twice rather than never. The later row stands.
  const found: BriefRow[][] = [];
  for (const kind of kinds) found.push(await kind.execute());
  const byId = new Map(found.flatMap((rows) => rows.slice(0, MOST_OF_A_KIND)).map((row) => [row.id, row]));
  return { tasks: Array.from(byId.values(), toBoardTask), more: found.some((rows) => rows.length > MOST_OF_A_KIND) };
}
