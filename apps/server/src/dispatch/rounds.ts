import { type Offer, planOffers, type Wait } from '@field-agent/dispatch';
import { SECOND } from '@field-agent/domain';
import type { Database } from '../db/database.ts';
import { type Loop, startLoop } from '../jobs/loop.ts';
import { Refusal } from '../refusal.ts';
import type { Needs } from '../services.ts';
import type { Change } from '../tasks/door.ts';
import type { Ledger } from '../tasks/ledger.ts';
import { agentForOffer, offer, SYSTEM } from '../tasks/moves.ts';
import type { TaskRow } from '../tasks/tables.ts';
import { Fleet, type FleetAgent } from './fleet.ts';
import { whyOffered, whyWaiting } from './reasons.ts';
import { inBatches, withPauses } from './slices.ts';
import { recentPickups, type Waiting, waitingTasks } from './waiting.ts';

const BETWEEN_ROUNDS = 5 * SECOND;
/** A burst of changes shares one round. */
const GATHER_FOR = 20;
/** Resting after a long round leaves most of the time to requests. */
const REST = { timesLastRound: 8, most: 400 };
const NEEDS_A_PERSON = new Set<Wait['why']>(['nobody_available', 'all_asked', 'shifts_end']);

type DispatchNeeds = Needs<'db' | 'door' | 'clock' | 'settings' | 'positions' | 'log'>;

const nodes = new WeakMap<Database, { fleet: Fleet; lastRound: Promise<unknown> }>();

export function startDispatching(needs: DispatchNeeds): Loop {
  let restsUntil = 0;
  const loop = startLoop(needs.log, 'A dispatch round', async () => {
    const began = performance.now();
    if (began < restsUntil) return restsUntil - began;
    // If another node is in mid-round it may have read too early, so try again soon.
    let rest = 100;
    await needs.db.onOneNode('dispatch', async () => {
      await runRound(needs);
      rest = BETWEEN_ROUNDS;
    });
    restsUntil = performance.now() + Math.min(REST.most, REST.timesLastRound * (performance.now() - began));
    return rest;
  });
  const wake = (): void => loop.wake(GATHER_FOR);
  needs.db.signals.on('dispatch', wake).on('settings', wake);
  return loop;
}

/** Rounds on one node take turns, so each sees the offers of the one before. */
export function runRound(needs: DispatchNeeds): Promise<void> {
  const node = nodes.get(needs.db) ?? { fleet: new Fleet(needs.db), lastRound: Promise.resolve() };
  const round = node.lastRound.then(() => dispatchOnce(needs, node.fleet));
  nodes.set(needs.db, { ...node, lastRound: Promise.allSettled([round]) });
  return round;
}

async function dispatchOnce(needs: DispatchNeeds, fleet: Fleet): Promise<void> {
  const { db, door, clock, settings, positions } = needs;
  if (settings.isPaused || settings.current.dispatchMode === 'manual') return;
  const now = clock();
  const tasks = await waitingTasks(needs, now);
  if (tasks.length === 0) return;

  await positions.flush();
  const agents = await fleet.read(now);
  const { offers, waits } = await withPauses(
    planOffers({
      now,
      tasks,
      agents: [...agents.values()],
      speeds: settings.current.vehicleSpeeds,
      recentPickups: await recentPickups(db),
    }),
  );

  const byId = new Map(tasks.map((task) => [task.id, task]));
  const offersSoFar = new Map<string, number>();
  await inBatches(offers, async (chosen) => {
    const [task, agent] = [byId.get(chosen.taskId), agents.get(chosen.agentId)];
    const earlier = offersSoFar.get(chosen.agentId) ?? 0;
    offersSoFar.set(chosen.agentId, earlier + 1);
    if (task && agent && (await door.submit(offerTo(agent, task, chosen, earlier)))) return;
    fleet.markChanged(chosen.agentId);
    db.signals.emit('dispatch', { kind: 'dispatch' });
  });
  const news = waits.flatMap((wait) => {
    const task = byId.get(wait.taskId);
    const reason = whyWaiting(wait, (id) => agents.get(id)?.name ?? '', now, Boolean(task?.row.teamId));
    return task && task.row.dispatchReason !== reason ? explain(task, reason, NEEDS_A_PERSON.has(wait.why)) : [];
  });
  await inBatches(news, door.submit);
}

/** The round read without locks, so the task may have been edited, offered or ended since. */
function ifUnchanged(ledger: Ledger, { row, timesOffered }: Waiting): TaskRow | undefined {
  const task = ledger.task(row.id);
  const same = task?.revision === row.revision && ledger.assignments(row.id).length === timesOffered;
  return same && task.status === 'unassigned' ? task : undefined;
}

/** False if the plan is out of date. This round's `earlier` offers to the agent each raise their counter by one. */
function offerTo(seen: FleetAgent, waiting: Waiting, chosen: Offer, earlier: number): Change<boolean> {
  return {
    taskId: waiting.id,
    agentId: seen.id,
    decide(ledger) {
      const task = ifUnchanged(ledger, waiting);
      if (!task) return false;
      const agent = agentForOffer(ledger, task, seen.id, waiting.isInTeam);
      if (agent instanceof Refusal || agent.changeCounter > seen.changeCounter + earlier) return false;
      ledger.changeTask(task, { missesForgivenAt: waiting.missesForgivenAt });
      offer(ledger, task, agent, SYSTEM, whyOffered(chosen, seen.name));
      return true;
    },
  };
}

function explain(waiting: Waiting, dispatchReason: string, nobody: boolean): Change<void> {
  return {
    taskId: waiting.id,
    decide(ledger) {
      const task = ifUnchanged(ledger, waiting);
      if (!task) return;
      const nobodyFoundAt = nobody ? (task.nobodyFoundAt ?? ledger.now) : null;
      ledger.changeTask(task, { dispatchReason, nobodyFoundAt, missesForgivenAt: waiting.missesForgivenAt });
    },
  };
}
