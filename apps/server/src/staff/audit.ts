import { setImmediate } from 'node:timers/promises';
import { api, type Endpoint, type QueryOf, type ReplyOf, type Route } from '@field-agent/contract';
import { toIso } from '@field-agent/domain';
import type { AuditRow } from '../accounts/tables.ts';
import type { Transaction } from '../db/database.ts';
import { readPage } from '../http/paging.ts';
import { Refusal } from '../refusal.ts';
import type { Needs } from '../services.ts';

const HARMLESS_FORMATS = new Set(['decimal', 'currency', 'region', 'time-zone', 'date', 'date-time']);

type Actor = { id: string; name: string };
type Asked = { params: unknown; query: unknown; body: unknown };
type FieldSchema = { type?: string | string[]; format?: string; enum?: unknown };
type Auditor = (actor: Actor, route: Route, request: Asked, change: () => unknown) => Promise<unknown>;

export function isAudited(route: Route): boolean {
  const { access, changesNothing }: Endpoint = api[route];
  return /^(?!GET)\w+ \/office\//.test(route) && access !== 'public' && !changesNothing;
}

/**
 * Commits the entry before the change begins, so that neither a crash nor a change of many commits can leave it out.
 * Entries that wait at the same moment share a commit.
 */
export function createAuditor({ db, clock, newId, log }: Needs<'db' | 'clock' | 'newId' | 'log'>): Auditor {
  const waiting: ((tx: Transaction) => Promise<unknown>)[] = [];
  let next: Promise<void> | undefined;

  async function commit(): Promise<void> {
    await setImmediate();
    next = undefined;
    const writes = waiting.splice(0);
    await db.write(async (tx) => {
      for (const write of writes) await write(tx);
    });
  }

  function inNextCommit(write: (typeof waiting)[number]): Promise<void> {
    waiting.push(write);
    return (next ??= commit());
  }

  // The change has its outcome by then, and the reply must not say otherwise.
  const close: typeof inNextCommit = (write) =>
    inNextCommit(write).catch((err: unknown) => log.error({ err }, 'Could not close an audit entry'));

  return async ({ id: actorId, name: actorName }, action, { params, query, body }, change) => {
    if (isDryRun(api[action], query)) return change();
    const [id, subjectId] = [newId(), idOf(params)];
    const fields = JSON.stringify(describeFields(api[action], body));
    const entry: AuditRow = { id, at: clock(), actorId, actorName, action, subjectId, fields, finished: 0 };
    await inNextCommit((tx) => tx.insertRows('audit', [entry]));
    try {
      const answer = await change();
      await close((tx) => tx.updateRows('audit', [{ id, subjectId: subjectId ?? idOf(answer), finished: 1 }]));
      return answer;
    } catch (error) {
      if (error instanceof Refusal) await close((tx) => tx.query.deleteFrom('audit').where('id', '=', id).execute());
      throw error;
    }
  };
}

/** For what staff do without an office token, which the router cannot put a name to. */
export function auditWithin(
  tx: Transaction,
  { newId }: Needs<'newId'>,
  { id: actorId, name: actorName }: Actor,
  action: Route,
  subjectId: string | null,
): Promise<void> {
  return tx.insertRows('audit', [
    { id: newId(), at: tx.now, actorId, actorName, action, subjectId, fields: '[]', finished: 1 },
  ]);
}

/** An endpoint with no dry run passes over that parameter, and makes its change. */
function isDryRun({ query: schema }: Endpoint, query: unknown): boolean {
  return 'dryRun' in fieldsOf(schema) && (query as { dryRun?: boolean }).dryRun === true;
}

function fieldsOf(schema: unknown): Record<string, FieldSchema> {
  return (schema as { properties?: Record<string, FieldSchema> } | undefined)?.properties ?? {};
}

function idOf(holder: unknown): string | null {
  return (holder as { id?: string } | undefined)?.id ?? null;
}

/** Free text and coordinates may be personal or secret, so the log only names those fields. */
function describeFields({ body: schema }: Endpoint, body: unknown): string[] {
  return Object.entries(fieldsOf(schema)).flatMap(([name, { type, format = '', enum: choices }]) => {
    const value = (body as Record<string, string | number | boolean | null | undefined>)[name];
    if (value === undefined) return [];
    const isCountOrFlag = [type].flat().some((each) => each === 'boolean' || each === 'integer');
    return isCountOrFlag || choices || HARMLESS_FORMATS.has(format) || name === 'agentId' ? `${name}: ${value}` : name;
  });
}

export async function listAudit(
  { db }: Needs<'db'>,
  { limit, after, actorId, subjectId }: QueryOf<'GET /office/audit'>,
): Promise<ReplyOf<'GET /office/audit'>> {
  let select = db.query
    .selectFrom('audit')
    // Names are looked up now and not stored, so that a deleted account leaves none behind.
    .leftJoin('users', 'users.id', 'audit.subjectId')
    .leftJoin('tasks', 'tasks.id', 'audit.subjectId')
    .leftJoin('apiKeys', 'apiKeys.id', 'audit.subjectId')
    .selectAll('audit')
    .select((eb) => eb.fn.coalesce('users.name', 'tasks.serviceCode', 'apiKeys.name').as('subjectName'));
  if (after) select = select.where('audit.id', '<', after);
  if (actorId) select = select.where('actorId', '=', actorId);
  if (subjectId) select = select.where('subjectId', '=', subjectId);
  const { rows, next } = await readPage(select.orderBy('audit.id', 'desc'), { limit }, ({ id }) => id);

  const endpoints: Record<string, Endpoint> = api;
  const entries = rows.map((row) => ({
    ...row,
    at: toIso(row.at),
    summary: endpoints[row.action]?.summary ?? row.action,
    fields: JSON.parse(row.fields) as string[],
    finished: row.finished === 1,
  }));
  return { entries, next };
}
