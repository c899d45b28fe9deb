import { type BodyOf, PLAN_LIMITS, type PlannedRound } from '@field-agent/contract';
import type { DayAgent } from '@field-agent/dispatch';
import { HOUR, toIso, toPoint } from '@field-agent/domain';
import { dayBounds } from '../days.ts';
import type { Reader } from '../db/database.ts';
import { invalidField, Refusal } from '../refusal.ts';
import type { Needs } from '../services.ts';
import { findTemplate } from '../tasks/details.ts';
import type { Change } from '../tasks/door.ts';
import type { Actor } from '../tasks/moves.ts';
import { assignTask } from '../tasks/office/assign.ts';
import { type Membership, readMembership } from '../teams/membership.ts';
import { askWorker } from '../workers/start.ts';
import type { DayToPlan } from './plan-worker.ts';

const MOST_PLANS_AT_ONCE = 2;
/** An older position says little about where a round will begin. */
const POSITION_HOLDS_FOR = 2 * HOUR;

let plansUnderWay = 0;

export async function previewPlan(
  needs: Needs<'db' | 'settings' | 'clock'>,
  { day, agentIds }: BodyOf<'POST /office/plan/preview'>,
): Promise<PlannedRound[]> {
  const tasks = await tasksToPlan(needs, day, agentIds);
  const startsAt = Math.max(needs.clock(), tasks[0] ? Date.parse(tasks[0].scheduledStart) : 0);
  const agents = await agentsToPlan(needs.db, agentIds, startsAt);
  const toPlan: DayToPlan = { startsAt, speeds: needs.settings.current.vehicleSpeeds, agents, tasks };

  if (plansUnderWay >= MOST_PLANS_AT_ONCE) throw new Refusal('planner_busy');
  plansUnderWay++;
  try {
    return await askWorker<PlannedRound[]>(new URL('plan-worker.ts', import.meta.url), toPlan);
  } finally {
    plansUnderWay--;
  }
}

export async function assignPlan(
  { db, door }: Needs<'db' | 'door'>,
  { rounds }: BodyOf<'POST /office/plan/assign'>,
  actor: Actor,
): Promise<{ assigned: number }> {
  const taskIds = rounds.flatMap((round) => round.taskIds);
  checkSize(taskIds.length);
  if (new Set(taskIds).size < taskIds.length) throw invalidField('rounds', 'name a task more than once');
  const isInTeam = await readMembership(
    db,
    'agentId',
    rounds.map(({ agentId }) => agentId),
  );
  const changes = rounds.flatMap((round) =>
    round.taskIds.map((id) => assignIfFree(id, round.agentId, actor, isInTeam)),
  );
  await db.write(async (tx) => {
    const refusal = (await door.within(tx, changes)).find((result) => result instanceof Refusal);
    if (refusal) throw refusal;
  });
  return { assigned: changes.length };
}

/** A task that the agent has already is left alone, which makes a repeat harmless. */
function assignIfFree(taskId: string, agentId: string, actor: Actor, isInTeam: Membership): Change<undefined> {
  const change = assignTask(taskId, { agentId, assignmentId: null }, actor, isInTeam);
  return {
    ...change,
    decide: (ledger) => (ledger.task(taskId)?.agentId === agentId ? undefined : change.decide(ledger)),
  };
}

function checkSize(tasks: number): void {
  if (tasks > PLAN_LIMITS.tasks) throw new Refusal('plan_too_large', `A plan holds up to ${PLAN_LIMITS.tasks} tasks`);
}

/** Earliest first. A task belongs to the day on which its window begins, as on the board. Other teams' tasks are left out. */
async function tasksToPlan(
  { db, settings }: Needs<'db' | 'settings'>,
  day: string,
  agentIds: string[],
): Promise<DayToPlan['tasks']> {
  const { from, until } = dayBounds(day, settings.current.timeZone);
  const rows = await db.query
    .selectFrom('tasks')
    .selectAll()
    .where('endedAt', 'is', null)
    .where('kind', '=', 'scheduled')
    .where((eb) => eb.or([eb('agentId', 'is', null), db.isAnyOf('agentId', agentIds)]))
    .where('status', '!=', 'delivered')
    .where('scheduledStart', '>=', from)
    .where('scheduledStart', '<', until)
    .where((eb) => {
      const theirTeams = db.query
        .selectFrom('teamMembers')
        .select('teamMembers.teamId')
        .where(db.isAnyOf('teamMembers.agentId', agentIds));
      return eb.or([eb('teamId', 'is', null), eb('agentId', 'is not', null), eb('teamId', 'in', theirTeams)]);
    })
    .orderBy('scheduledStart')
    .orderBy('id')
    .limit(PLAN_LIMITS.tasks + 1)
    .execute();
  checkSize(rows.length);
  const isInTeam = await readMembership(db, 'agentId', agentIds);
  return rows.map((row) => ({
    ...row,
    serviceVisit: findTemplate(settings.current, row.templateId)?.serviceVisit ?? false,
    among: row.teamId && !row.agentId ? agentIds.filter((agentId) => isInTeam(row, agentId)) : undefined,
    status: row.status === 'unassigned' ? 'assigned' : row.status,
    scheduledStart: toIso(row.scheduledStart),
    scheduledEnd: toIso(row.scheduledEnd),
    readyAt: toIso(row.readyAt),
  }));
}

async function agentsToPlan(db: Reader, ids: string[], startsAt: number): Promise<DayAgent[]> {
  const rows = await db.query
    .selectFrom('agents')
    .innerJoin('users', 'users.id', 'agents.id')
    .leftJoin('positions', 'positions.agentId', 'agents.id')
    .select(['agents.id', 'name', 'state', 'vehicleType', 'shiftEndsAt', 'lat', 'lng', 'at'])
    .where(db.isAnyOf('agents.id', ids))
    .execute();
  return ids.map((id) => {
    const row = rows.find((each) => each.id === id);
    if (!row) throw invalidField('agentIds', 'names an agent who does not exist');
    if (row.state !== 'approved') throw new Refusal('agent_not_approved', `${row.name} is not approved`);
    return {
      id,
      vehicle: row.vehicleType,
      position: (row.at ?? 0) + POSITION_HOLDS_FOR > startsAt ? toPoint(row.lat, row.lng) : null,
      shiftEndsAt: (row.shiftEndsAt ?? 0) > startsAt ? row.shiftEndsAt : null,
    };
  });
}
