import { distanceMetres, type Point } from '@field-agent/domain';

export { orderStops } from './routing/order-stops.ts';
export type { OrderedStop } from './routing/stops.ts';

export type WaitingTask = { id: string; firstStop: Point | null; excludedAgentIds: ReadonlySet<string> };
export type AvailableAgent = { id: string; position: Point | null; openTasks: number };
export type Offer = { taskId: string; agentId: string };

/** Gives each task, in turn, to the nearest of the agents who have least to do. */
export function planOffers(tasks: readonly WaitingTask[], agents: readonly AvailableAgent[]): Offer[] {
  const fleet = agents.map((agent) => ({ ...agent }));
  return tasks.flatMap((task) => {
    const distance = ({ position }: AvailableAgent): number =>
      position && task.firstStop ? distanceMetres(position, task.firstStop) : Number.MAX_VALUE;
    const [chosen] = fleet
      .filter((agent) => !task.excludedAgentIds.has(agent.id))
      .sort((a, b) => a.openTasks - b.openTasks || distance(a) - distance(b));
    if (!chosen) return [];
    chosen.openTasks += 1;
    return [{ taskId: task.id, agentId: chosen.id }];
  });
}
