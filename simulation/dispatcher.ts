import type { NewTask } from '@field-agent/contract';
import { formatAmount } from '@field-agent/domain';
import { chooseDemands, prepareCustomer } from './doorstep.ts';
import type { World } from './world.ts';

export const SAMPLE_ORDER = {
  kind: 'scheduled',
  pickupAddress: '1 Sample Square',
  pickupLat: 52.52,
  pickupLng: 13.4,
  customerAddress: '22 Example Street',
  dropLat: 52.51,
  dropLng: 13.43,
  fee: '7.50',
  currency: 'EUR',
} as const satisfies NewTask;

/** Without an agent it is an on-demand task, which the server offers by itself. */
export async function createTask(world: World, agentId?: string): Promise<void> {
  const { server, dice, taskIds } = world;
  const currency = dice.next() < 0.9 ? 'EUR' : 'JPY';
  const fee = formatAmount(dice.between(100, 2000), currency);
  const kind = agentId ? 'scheduled' : 'on_demand';
  const body = { ...SAMPLE_ORDER, ...chooseDemands(world, { kind, currency }), kind, agentId, fee, currency } as const;
  const task = await server.call('POST /office/tasks', { body });
  await prepareCustomer(world, task);
  taskIds.push(task.id);
  dice.count('Tasks');
}

/** Changes one open task under its agent's hands. */
export async function meddle({ server, dice, agents, taskIds }: World): Promise<void> {
  const params = { id: dice.pick(taskIds) ?? '' };
  const task = await server.call('GET /office/tasks/{id}', { params });
  if (task.endedAt !== null) return;

  const change = dice.oneOf({
    'Task edited': 0.4,
    'Task cancelled': 0.2,
    'Task reassigned': task.kind === 'scheduled' ? 0.4 : 0,
  });
  if (change === 'Task edited') {
    const customerAddress = `${dice.between(1, 999)} Example Avenue`;
    const fee = task.status === 'assigned' ? formatAmount(dice.between(100, 2000), task.currency) : task.fee;
    await server.call('PATCH /office/tasks/{id}', { params, body: { customerAddress, fee } });
  }
  if (change === 'Task cancelled') await server.call('POST /office/tasks/{id}/cancel', { params, body: {} });
  if (change === 'Task reassigned') {
    const agentId = dice.pick(agents.filter(({ agent }) => agent.id !== task.agentId))?.agent.id ?? '';
    const body = { agentId, handover: { address: '3 Sample Corner' } };
    await server.call('POST /office/tasks/{id}/assign', { params, body });
  }
}
