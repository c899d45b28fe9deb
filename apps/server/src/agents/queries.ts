import type { Agent, ReplyOf } from '@field-agent/contract';
import { isUnderWay, STATUS_ORDER, toIso } from '@field-agent/domain';
import { expressionBuilder, type ExpressionWrapper, type SqlBool } from 'kysely';
import type { Reader, Transaction } from '../db/database.ts';
import { prepared } from '../db/prepared.ts';
import type { Tables } from '../db/tables.ts';
import { type Paging, readPage, unknownCursor } from '../http/paging.ts';
import { notFound } from '../refusal.ts';
import { announceAgent, MISSES_BEFORE_UNAVAILABLE } from './locks.ts';
import type { AgentRow } from './tables.ts';

export async function insertAgent(
  tx: Transaction,
  agent: Pick<AgentRow, 'id' | 'timeZone' | 'templateId' | 'templateAnswers'>,
): Promise<void> {
  await tx.insertRows('agents', [
    {
      ...agent,
      language: 'en',
      photoKey: null,
      vehicleType: 'bike',
      vehiclePlate: '',
      vehicleColour: '',
      available: 0,
      missedRequests: 0,
      idleSince: tx.now,
      shiftEndsAt: null,
      changeCounter: 1,
      version: 1,
    },
  ]);
  announceAgent(tx, agent.id);
}

export async function getAgent(db: Reader, id: string): Promise<Agent> {
  const [row] = await selectById(db, id);
  if (!row) throw notFound('agent');
  return toAgent(row);
}

const selectAgents = ({ query }: Reader) =>
  query
    .selectFrom('agents')
    .innerJoin('users', 'users.id', 'agents.id')
    .leftJoin('positions', 'positions.agentId', 'agents.id')
    .selectAll('agents')
    .select(['state', 'name', 'email', 'phone', 'inviteExpiresAt', 'createdAt', 'lat', 'lng', 'at'])
    .select((eb) =>
      eb
        .selectFrom('pushTokens')
        .select('token')
        .whereRef('pushTokens.agentId', '=', 'agents.id')
        .orderBy('registeredAt', 'desc')
        // With a bound limit, SQLite would prepare the statement anew at each call.
        .limit(eb.lit(1))
        .as('pushToken'),
    )
    .orderBy('agents.id');
const selectById = prepared((db, id: string) => selectAgents(db).where('agents.id', '=', id));

/** With the newest version in each of their other lists, so that a sync begins with one query. */
export const agentWithCounters = prepared((db, agentId: string) => {
  const newestIn = (table: 'payLines' | 'statements' | 'cashEntries' | 'chatMessages') =>
    db.query
      .selectFrom(table)
      .select(({ fn, lit }) => fn.coalesce(fn.max('version'), lit(0)).as('newest'))
      .where('agentId', '=', agentId)
      .$asScalar();
  return selectAgents(db)
    .select([newestIn('payLines').as('newestPayLine'), newestIn('statements').as('newestStatement')])
    .select([newestIn('cashEntries').as('newestCash'), newestIn('chatMessages').as('newestChat')])
    .where('agents.id', '=', agentId);
});

/** Where somebody went off duty may be their home, so the office sees a position only while this holds. */
export function isOnDuty(db: Reader): ExpressionWrapper<Tables, 'agents', SqlBool> {
  const holders = db.query
    .selectFrom('assignments')
    .select('assignments.agentId')
    .where('endedAt', 'is', null)
    .where('status', 'in', STATUS_ORDER.filter(isUnderWay));
  const eb = expressionBuilder<Tables, 'agents'>();
  return eb.or([eb('available', '=', 1), eb('agents.id', 'in', holders)]);
}

/** As the office sees them. */
export async function listAgents(db: Reader, ids: string[]): Promise<Agent[]> {
  const rows = await selectAgents(db).select(isOnDuty(db).as('onDuty')).where(db.isAnyOf('agents.id', ids)).execute();
  return rows.map((row) => toAgent(row.onDuty ? row : { ...row, lat: null, lng: null, at: null }));
}

export async function pageOfAgents(db: Reader, { limit, after = '' }: Paging): Promise<ReplyOf<'GET /office/agents'>> {
  const agents = db.query.selectFrom('agents').select('id');
  if (after && !(await agents.where('id', '=', after).executeTakeFirst())) throw unknownCursor();
  const { rows, next } = await readPage(agents.where('id', '>', after).orderBy('id'), { limit }, ({ id }) => id);
  return {
    agents: await listAgents(
      db,
      rows.map(({ id }) => id),
    ),
    next,
  };
}

export async function getAgentForOffice(db: Reader, id: string): Promise<Agent> {
  const [agent] = await listAgents(db, [id]);
  if (!agent) throw notFound('agent');
  return agent;
}

/** A browser's subscription is stored with the secret that its pushes are encrypted with. */
function withoutKeys(pushToken: string): string {
  return /^\{"endpoint":"([^"]+)"/.exec(pushToken)?.[1] ?? pushToken;
}

export function toAgent(row: Awaited<ReturnType<typeof selectById>>[number]): Agent {
  return {
    id: row.id,
    authUserId: row.id,
    state: row.state,
    name: row.name,
    email: row.email,
    phone: row.phone,
    mustChangePassword: row.inviteExpiresAt !== null,
    inviteExpiresAt: toIso(row.inviteExpiresAt),
    photoUrl: row.photoKey && `/uploads/${row.photoKey}`,
    vehicleType: row.vehicleType,
    vehiclePlate: row.vehiclePlate,
    vehicleColour: row.vehicleColour,
    available: row.available === 1,
    unavailableReason: row.missedRequests >= MISSES_BEFORE_UNAVAILABLE && !row.available ? 'missed_requests' : null,
    shiftEndsAt: toIso(row.shiftEndsAt),
    timeZone: row.timeZone,
    language: row.language,
    lastLat: row.lat,
    lastLng: row.lng,
    lastPositionAt: toIso(row.at),
    pushToken: row.pushToken && withoutKeys(row.pushToken),
    templateId: row.templateId,
    templateAnswers: JSON.parse(row.templateAnswers) as Agent['templateAnswers'],
    createdAt: toIso(row.createdAt),
    version: row.version,
  };
}
