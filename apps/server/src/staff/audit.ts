import { setImmediate } from 'node:timers/promises';
import { api, type Endpoint, type QueryOf, type ReplyOf, type Route } from '@field-agent/contract';
import { toIso } from '@field-agent/domain';
import type { AuditRow } from '../accounts/tables.ts';
import type { Transaction } from '../db/database.ts';
import { readPage } from '../http/paging.ts';
import type { Needs } from '../services.ts';

const HARMLESS_FORMATS = new Set(['decimal', 'currency', 'region', 'time-zone', 'date', 'date-time']);

type Actor = { id: string; name: string };
type Asked = { params: unknown; query: unknown; body: unknown };
type FieldSchema = { type?: string | string[]; format?: string; enum?: unknown };
type Auditor = (actor: Actor, route: Route, request: Asked, answer: unknown) => Promise<void>;

export function isAudited(route: Route): boolean {
  const { access, changesNothing }: Endpoint = api[route];
  return /^(?!GET)\w+ \/office\//.test(route) && access !== 'public' && !changesNothing;
}

/** Records an office write before its reply goes out. Entries that wait at the same moment share a commit. */
export function createAuditor({ db, clock, newId, log }: Needs<'db' | 'clock' | 'newId' | 'log'>): Auditor {
  const waiting: AuditRow[] = [];
  let next: Promise<void> | undefined;

  async function commit(): Promise<void> {
    await setImmediate();
    next = undefined;
    const entries = waiting.splice(0);
    // The change itself is made, so its reply must not say otherwise.
    await db
      .write((tx) => tx.insertRows('audit', entries))
      .catch((err: unknown) => log.error({ err, entries }, 'Could not write to the audit log'));
  }

  return async (actor, route, { params, query, body }, answer) => {
    if ((query as { dryRun?: boolean }).dryRun) return;
    const subjectId = idOf(params) ?? idOf(answer) ?? null;
    const fields = JSON.stringify(describeFields(api[route], body));
    waiting.push({
      id: newId(),
      at: clock(),
      actorId: actor.id,
      actorName: actor.name,
      action: route,
      subjectId,
      fields,
    });
    await (next ??= commit());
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
  return tx.insertRows('audit', [{ id: newId(), at: tx.now, actorId, actorName, action, subjectId, fields: '[]' }]);
}

function idOf(holder: unknown): string | undefined {
  return (holder as { id?: string } | undefined)?.id;
}

/** Free text and coordinates may be personal or secret, so the log only names those fields. */
function describeFields({ body: schema }: Endpoint, body: unknown): string[] {
  const { properties = {} } = (schema ?? {}) as { properties?: Record<string, FieldSchema> };
  return Object.entries(properties).flatMap(([name, { type, format = '', enum: choices }]) => {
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
  }));
  return { entries, next };
}
