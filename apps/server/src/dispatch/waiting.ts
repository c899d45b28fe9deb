import { RECENT_TASKS, type WaitingTask } from '@field-agent/dispatch';
import { dropOf, MINUTE, pickupOf, type Point, toPoint } from '@field-agent/domain';
import type { Reader } from '../db/database.ts';
import type { Needs } from '../services.ts';
import type { AssignmentRow, TaskRow } from '../tasks/tables.ts';
import { type Membership, readMembership } from '../teams/membership.ts';
import { inSlices } from './slices.ts';

const ASK_AGAIN_AFTER = 2 * MINUTE;

export type Waiting = WaitingTask & {
  row: TaskRow;
  timesOffered: number;
  missesForgivenAt: number;
  isInTeam: Membership;
};

type Asked = Pick<AssignmentRow, 'agentId' | 'endedAt' | 'endReason'>;

/** The on-demand tasks that have no agent, oldest first. */
export async function waitingTasks({ db, settings }: Needs<'db' | 'settings'>, now: number): Promise<Waiting[]> {
  const unassigned = await db.query
    .selectFrom('tasks')
    .select('id')
    .where('endedAt', 'is', null)
    .where('kind', '=', 'on_demand')
    .where('agentId', 'is', null)
    .execute();
  const visits = new Set(settings.current.taskTemplates.filter((each) => each.serviceVisit).map(({ id }) => id));
  const waiting: Waiting[] = [];
  await inSlices(unassigned.map(({ id }) => id).sort(), async (ids) => {
    const rows = await db.query.selectFrom('tasks').selectAll().where(db.isAnyOf('id', ids)).orderBy('id').execute();
    const asked = await db.query
      .selectFrom('assignments')
      .select(['taskId', 'agentId', 'endedAt', 'endReason'])
      .where(db.isAnyOf('taskId', ids))
      .execute();
    const askedFor = Map.groupBy(asked, (each) => each.taskId);
    const isInTeam = await readMembership(db, 'teamId', [...new Set(rows.flatMap(({ teamId }) => teamId ?? []))]);
    for (const row of rows.filter(({ status }) => status === 'unassigned')) {
      const { id, readyAt, scheduledStart, scheduledEnd } = row;
      waiting.push({
        id,
        pickup: pickupOf(row),
        drop: dropOf(row).point,
        serviceVisit: visits.has(row.templateId ?? ''),
        readyAt,
        scheduledStart,
        scheduledEnd,
        row,
        timesOffered: askedFor.get(id)?.length ?? 0,
        isInTeam,
        ...whoIsOut(row, askedFor.get(id) ?? [], isInTeam, now),
      });
    }
  });
  return waiting;
}

/** Who declined is never asked again. Who only missed the request is, once it has gone two minutes without an offer. */
function whoIsOut(
  task: TaskRow,
  asked: Asked[],
  isInTeam: Membership,
  now: number,
): Pick<Waiting, 'excludedAgentIds' | 'missesForgivenAt'> {
  const lastAsked = Math.max(0, ...asked.map(({ endedAt }) => endedAt ?? now));
  const forgives = (task.nobodyFoundAt ?? lastAsked) + ASK_AGAIN_AFTER <= now;
  const missesForgivenAt = forgives ? lastAsked : task.missesForgivenAt;
  const out = asked.filter(({ endReason, endedAt }) => endReason !== 'expired' || (endedAt ?? 0) > missesForgivenAt);
  const outIds = new Set(out.map(({ agentId }) => agentId));
  const withOutsiders = { has: (agentId: string) => outIds.has(agentId) || !isInTeam(task, agentId) };
  return { missesForgivenAt, excludedAgentIds: task.teamId === null ? outIds : withOutsiders };
}

export async function recentPickups(db: Reader): Promise<Point[]> {
  const rows = await db.query
    .selectFrom('tasks')
    .select(['kind', 'pickupLat', 'pickupLng'])
    .orderBy('id', 'desc')
    .limit(RECENT_TASKS)
    .execute();
  return rows.filter(({ kind }) => kind === 'on_demand').flatMap((row) => toPoint(row.pickupLat, row.pickupLng) ?? []);
}
