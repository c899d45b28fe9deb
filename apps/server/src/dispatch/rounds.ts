import { type AvailableAgent, planOffers } from '@field-agent/dispatch';
import { MINUTE, nextStop, SECOND, toPoint } from '@field-agent/domain';
import type { Reader } from '../db/database.ts';
import { type Loop, startLoop } from '../jobs/loop.ts';
import { Refusal } from '../refusal.ts';
import type { Needs } from '../services.ts';
import type { Change } from '../tasks/door.ts';
import { agentForOffer, offer, SYSTEM } from '../tasks/moves.ts';
import type { TaskRow } from '../tasks/tables.ts';

const ASK_AGAIN_AFTER = 2 * MINUTE;
const BETWEEN_ROUNDS = 5 * SECOND;
/** A burst of changes shares one round. */
const GATHER_FOR = 20;

type DispatchNeeds = Needs<'db' | 'door' | 'clock' | 'settings' | 'positions' | 'log'>;

export function startDispatching(needs: DispatchNeeds): Loop {
  const loop = startLoop(needs.log, 'A dispatch round', async () => {
    // If another node is in mid-round it may have read too early, so try again soon.
    let rest = 100;
    await needs.db.onOneNode('dispatch', async () => {
      await runRound(needs);
      rest = BETWEEN_ROUNDS;
    });
    return rest;
  });
  needs.db.signals.on('dispatch', () => loop.wake(GATHER_FOR));
  return loop;
}

export async function runRound({ db, door, clock, settings, positions }: DispatchNeeds): Promise<void> {
  if (settings.current.dispatchMode === 'manual') return;
  const rows = await db.query
    .selectFrom('tasks')
    .selectAll()
    .where('endedAt', 'is', null)
    .where('kind', '=', 'on_demand')
    .where('agentId', 'is', null)
    .orderBy('createdAt')
    .execute();
  if (rows.length === 0) return;

  await positions.flush();
  const tasks = rows.map((task) => forgiveMissesWhenDue(task, clock()));
  const asked = await agentsAlreadyAsked(db, tasks);
  const waiting = tasks.map((task) => ({
    id: task.id,
    firstStop: nextStop({ ...task, status: 'assigned' }).point,
    excludedAgentIds: asked(task),
  }));
  const chosen = new Map(
    planOffers(waiting, await availableAgents(db)).map(({ taskId, agentId }) => [taskId, agentId]),
  );
  const changed = tasks.filter((task) => chosen.has(task.id) || task.nobodyFoundAt === null);
  await Promise.all(changed.map((task) => door.submit(offerOrFlag(task, chosen.get(task.id)))));
}

function forgiveMissesWhenDue(task: TaskRow, now: number): TaskRow {
  const { nobodyFoundAt } = task;
  return nobodyFoundAt !== null && nobodyFoundAt + ASK_AGAIN_AFTER <= now
    ? { ...task, missesForgivenAt: nobodyFoundAt }
    : task;
}

async function agentsAlreadyAsked(db: Reader, tasks: TaskRow[]): Promise<(task: TaskRow) => Set<string>> {
  const rows = await db.query
    .selectFrom('assignments')
    .select(['taskId', 'agentId', 'endedAt', 'endReason'])
    .where(
      db.isAnyOf(
        'taskId',
        tasks.map((task) => task.id),
      ),
    )
    .execute();
  const byTask = Map.groupBy(rows, (row) => row.taskId);
  return ({ id, missesForgivenAt }) => {
    const standing = byTask
      .get(id)
      ?.filter((row) => row.endReason !== 'expired' || (row.endedAt ?? 0) > missesForgivenAt);
    return new Set(standing?.map((row) => row.agentId));
  };
}

async function availableAgents(db: Reader): Promise<AvailableAgent[]> {
  const rows = await db.query
    .selectFrom('agents')
    .innerJoin('users', 'users.id', 'agents.id')
    .leftJoin('positions', 'positions.agentId', 'agents.id')
    .select(['agents.id', 'lat', 'lng'])
    .select((eb) =>
      eb
        .selectFrom('assignments')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('assignments.agentId', '=', 'agents.id')
        .where('endedAt', 'is', null)
        .as('openTasks'),
    )
    .where('available', '=', 1)
    .where('state', '=', 'approved')
    .orderBy('idleSince')
    .orderBy('agents.id')
    .execute();
  return rows.map(({ id, lat, lng, openTasks }) => ({ id, position: toPoint(lat, lng), openTasks: openTasks ?? 0 }));
}

function offerOrFlag({ id, missesForgivenAt }: TaskRow, agentId: string | undefined): Change<void> {
  return {
    taskId: id,
    agentId,
    decide(ledger) {
      // The round read without locks, so the task or the agent may have moved on.
      const task = ledger.task(id);
      if (task?.status !== 'unassigned') return;
      if (agentId === undefined) {
        ledger.changeTask(task, { nobodyFoundAt: ledger.now, dispatchReason: 'No available agent is left to ask.' });
        return;
      }
      const agent = agentForOffer(ledger, task, agentId);
      if (agent instanceof Refusal) return;
      ledger.changeTask(task, { missesForgivenAt });
      offer(ledger, task, agent, SYSTEM, 'The nearest available agent.');
    },
  };
}
