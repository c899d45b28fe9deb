import type { Task } from '@field-agent/contract';
import type { AvailableAgent, HeldTask } from '@field-agent/dispatch';
import { dropOf, isUnderWay, MINUTE, pickupOf, SECOND } from '@field-agent/domain';
import type { Database } from '../db/database.ts';
import { parseAssignment } from '../tasks/assignments.ts';
import { inSlices } from './slices.ts';

/** Makes good a lost signal. */
const READ_ALL_EVERY = MINUTE;
/** Another node stores a position up to a second after its time, so now and then the read reaches back. */
const POSITIONS_LAG = 2 * SECOND;

/** `changeCounter` tells whether anything has happened to the agent since this was read. */
export type FleetAgent = AvailableAgent & { name: string; changeCounter: number };

/** This node's copy of the available agents. A round reads only those who changed or moved since the last. */
export class Fleet {
  readonly #db: Database;
  readonly #agents = new Map<string, FleetAgent>();
  readonly #changed = new Set<string>();
  #allReadAt = -Infinity;
  #positionsReadAt = 0;
  #reachedBackAt = 0;

  constructor(db: Database) {
    this.#db = db;
    db.signals
      .on('agent', ({ agentId }) => this.markChanged(agentId))
      .on('access', ({ userId }) => this.markChanged(userId))
      .on('missed', () => (this.#allReadAt = -Infinity));
  }

  markChanged(agentId: string): void {
    this.#changed.add(agentId);
  }

  async read(now: number): Promise<ReadonlyMap<string, FleetAgent>> {
    if (Math.abs(now - this.#allReadAt) >= READ_ALL_EVERY) await this.#markAll(now);
    const ids = [...this.#changed];
    this.#changed.clear();
    try {
      await inSlices(ids, (slice) => this.#readAgents(slice));
    } catch (error) {
      for (const id of ids) this.markChanged(id);
      throw error;
    }
    await this.#readPositions(now);
    return this.#agents;
  }

  async #markAll(now: number): Promise<void> {
    const available = await this.#db.query.selectFrom('agents').select('id').where('available', '=', 1).execute();
    for (const { id } of [...available, ...this.#agents.values()]) this.markChanged(id);
    this.#allReadAt = this.#positionsReadAt = this.#reachedBackAt = now;
  }

  async #readAgents(ids: string[]): Promise<void> {
    const db = this.#db;
    const agents = await db.query
      .selectFrom('agents')
      .innerJoin('users', 'users.id', 'agents.id')
      .leftJoin('positions', 'positions.agentId', 'agents.id')
      .select(['agents.id', 'name', 'vehicleType', 'idleSince', 'shiftEndsAt', 'changeCounter', 'lat', 'lng', 'at'])
      .where(db.isAnyOf('agents.id', ids))
      .where('available', '=', 1)
      .where('state', '=', 'approved')
      .execute();
    const assignments = await db.query
      .selectFrom('assignments')
      .select('task')
      .where(db.isAnyOf('agentId', ids))
      .where('endedAt', 'is', null)
      .execute();
    // A scheduled task keeps its agent busy only once they have started it.
    const present = assignments
      .map(parseAssignment)
      .filter(({ kind, status }) => kind === 'on_demand' || isUnderWay(status))
      .sort((a, b) => (a.assignmentId < b.assignmentId ? -1 : 1));
    const held = Map.groupBy(present, (task) => task.agentId);

    for (const id of ids) this.#agents.delete(id);
    for (const { id, name, vehicleType: vehicle, idleSince, shiftEndsAt, changeCounter, lat, lng, at } of agents) {
      const position = lat === null || lng === null || at === null ? null : { lat, lng, at };
      const tasks = held.get(id)?.map(toHeldTask) ?? [];
      this.#agents.set(id, { id, name, vehicle, idleSince, shiftEndsAt, changeCounter, position, held: tasks });
    }
  }

  async #readPositions(now: number): Promise<void> {
    const reachesBack = now - this.#reachedBackAt >= POSITIONS_LAG;
    const since = Math.min(now, reachesBack ? this.#reachedBackAt - POSITIONS_LAG : this.#positionsReadAt);
    const moved = await this.#db.query.selectFrom('positions').selectAll().where('at', '>=', since).execute();
    for (const { agentId, lat, lng, at } of moved) {
      const agent = this.#agents.get(agentId);
      if (agent) agent.position = { lat, lng, at };
    }
    this.#positionsReadAt = now;
    if (reachesBack) this.#reachedBackAt = now;
  }
}

function toHeldTask(task: Task): HeldTask {
  return {
    id: task.id,
    pickup: pickupOf(task),
    drop: dropOf(task).point,
    serviceVisit: task.serviceVisit,
    readyAt: task.readyAt === null ? null : Date.parse(task.readyAt),
    scheduledStart: Date.parse(task.scheduledStart),
    scheduledEnd: Date.parse(task.scheduledEnd),
    status: task.status,
    statusAt: Date.parse(task.events.at(-1)?.at ?? task.updatedAt),
  };
}
