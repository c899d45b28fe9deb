// Cash, PINs, barcodes, chat and teams: what the office asks for, what agents do about it, and what must hold after.
import assert from 'node:assert/strict';
import type { ChatMessage, NewTask, OfficeTask } from '@field-agent/contract';
import {
  cashDue,
  type CashPaid,
  formatAmount,
  type Money,
  needsScan,
  parcelsOf,
  type TaskStatus,
  totalsByCurrency,
} from '@field-agent/domain';
import type { ShownTask } from '@field-agent/sync';
import type { App, Device } from './device.ts';
import type { World } from './world.ts';

export class Doorsteps {
  teamId = '';
  /** By task: what its customer's page shows, and what they pay. */
  readonly pins: Map<string, string> = new Map();
  readonly payments: Map<string, CashPaid> = new Map();
  /** Every movement of cash, since the first day. */
  readonly cash: (Money & { agentId: string })[] = [];
  /** By their text. */
  readonly messages: Map<string, { agentId: string; confirmed: boolean }> = new Map();
}

const TEAM_SIZE = 3;
const STRICT = {
  id: 'strict',
  name: 'Strict',
  serviceVisit: false,
  requires: {
    pin: true,
    scan: true,
    recipientName: true,
    fields: [{ key: 'floor', label: 'Floor', type: 'number' as const, required: true }],
  },
};

export async function setUpDoorsteps({ server, agents, doorsteps }: World): Promise<void> {
  await server.call('PATCH /office/settings', { body: { chatEnabled: true, taskTemplates: [STRICT] } });
  const agentIds = agents.slice(0, TEAM_SIZE).map(({ agent }) => agent.id);
  doorsteps.teamId = (await server.call('POST /office/teams', { body: { name: 'North', agentIds } })).id;
}

export function chooseDemands(
  { dice, doorsteps }: World,
  { kind, currency }: Pick<OfficeTask, 'kind' | 'currency'>,
): Partial<NewTask> {
  const barcodes = [`A${dice.between(1, 1e6)}`, `B${dice.between(1, 1e6)}`];
  return {
    ...(dice.oneOf({ 'Tasks with cash': 0.3 }) && { cashToCollect: formatAmount(dice.between(500, 9000), currency) }),
    ...(kind === 'scheduled' && dice.oneOf({ 'Tasks with PIN and scans': 0.2 }) && { templateId: STRICT.id, barcodes }),
    ...(kind === 'on_demand' && dice.oneOf({ 'Tasks of a team': 0.5 }) && { teamId: doorsteps.teamId }),
  };
}

export async function prepareCustomer({ server, dice, doorsteps }: World, task: OfficeTask): Promise<void> {
  const due = cashDue(task);
  if (due) doorsteps.payments.set(task.id, dice.next() < 0.8 ? due : { ...due, amount: '3', reason: 'No change' });
  if (!task.requires?.pin) return;
  const { url } = await server.call('GET /office/tasks/{id}/tracking-link', { params: { id: task.id } });
  const { pin = '' } = await server.call('GET /tracking/{token}', { params: { token: url.split('/').at(-1) ?? '' } });
  doorsteps.pins.set(task.id, pin);
}

export async function meetDemands(
  { dice, doorsteps }: World,
  app: App,
  task: ShownTask,
  status: TaskStatus,
): Promise<void> {
  const { id, assignmentId } = task;
  if (needsScan(task, status)) await app.changeDraft(assignmentId, () => ({ scanned: parcelsOf(task) }));
  if (status !== 'successful') return;
  const cash = doorsteps.payments.get(id);
  if (cash) await app.changeDraft(assignmentId, () => ({ cash }));
  const right = doorsteps.pins.get(id);
  if (!right) return;
  const misheard = dice.oneOf({ 'PINs misheard': 0.25 }) ? dice.between(1, 9) : 0;
  const pin = `${(Number(right[0]) + misheard) % 10}${right.slice(1)}`;
  await app.changeDraft(assignmentId, () => ({ pin, recipientName: 'Sample Neighbour', answers: { floor: '2' } }));
  if (dice.next() < 0.5) await app.checkPin(task, pin);
}

export async function chatOnTheRoad({ dice, doorsteps }: World, app: App, agentId: string): Promise<void> {
  if (dice.next() > 0.04) return;
  const [text, message] = [`message ${doorsteps.messages.size}.`, { agentId, confirmed: false }];
  doorsteps.messages.set(text, message);
  message.confirmed = (await app.writeToDispatch(text, app.view.currentTasks()[0])).kind === 'queued';
  dice.count('Messages to dispatch');
  await app.markChatRead();
}

export async function mindTheDesk({ server, dice, agents, doorsteps }: World): Promise<void> {
  const agentId = dice.pick(agents)?.agent.id ?? '';
  const params = { id: agentId };
  const errand = dice.oneOf({ 'Messages from dispatch': 0.4, 'Cash hand-ins': 0.1 });
  if (errand === 'Messages from dispatch') {
    const text = `message ${doorsteps.messages.size}.`;
    doorsteps.messages.set(text, { agentId, confirmed: true });
    await server.call('POST /office/agents/{id}/chat', { params, body: { text } });
  }
  if (errand === 'Cash hand-ins') {
    await server.call('POST /office/agents/{id}/cash', { params, body: { amount: '20', currency: 'EUR' } });
    doorsteps.cash.push({ agentId, amount: '-20', currency: 'EUR' });
  }
}

export function checkDoors({ doorsteps, agents }: World, tasks: OfficeTask[]): void {
  const team = agents.slice(0, TEAM_SIZE).map(({ agent }) => agent.id);
  for (const {
    id,
    serviceCode,
    status,
    teamId,
    barcodes,
    events,
    assignments,
    lateEvidence,
    pinConfirmed,
    proof,
  } of tasks) {
    assert.ok(!teamId || assignments.every(({ agentId }) => team.includes(agentId)), `${serviceCode} left its team`);
    if (status === 'successful' && doorsteps.pins.has(id)) {
      assert.ok(pinConfirmed, `${serviceCode} succeeded without its PIN`);
      assert.deepEqual(
        events.flatMap((event) => event.barcodes ?? []),
        [barcodes, barcodes].flat(),
      );
    }
    const paid = doorsteps.payments.get(id);
    const completions = [...assignments, ...lateEvidence].filter((each) => each.status === 'successful');
    const keptCash = [
      ...assignments.filter((each) => each.status === 'failed' && proof?.cash),
      ...lateEvidence.filter((each) => each.proof?.cash),
    ];
    for (const agentId of new Set([...completions, ...keptCash].map((each) => each.agentId)))
      if (paid) doorsteps.cash.push({ ...paid, agentId });
  }
}

export async function checkCash({ server, doorsteps }: World, agentId: string, app: App | undefined): Promise<void> {
  const held = (totals: Money[] = []): Money[] => totals.filter(({ amount }) => Number(amount) !== 0);
  const expected = held(totalsByCurrency(doorsteps.cash.filter((each) => each.agentId === agentId)));
  const { agents } = await server.call('GET /office/cash', {});
  assert.deepEqual(
    held(agents.find((each) => each.agentId === agentId)?.totals),
    expected,
    "The office's cash is wrong",
  );
  if (app) assert.deepEqual(held(app.view.cash().held), expected, "The phone's cash is wrong");
}

export async function checkChat(
  { server, doorsteps }: World,
  agentId: string,
  app: App | undefined,
  devices: Device[],
): Promise<void> {
  const thread: ChatMessage[] = [];
  for (let after: string | null | undefined; after !== null;) {
    const page = await server.call('GET /office/agents/{id}/chat', { params: { id: agentId }, query: { after } });
    thread.unshift(...page.messages.reverse());
    after = page.next;
  }
  // On a phone that changed hands, a message waits for its agent's next login there.
  const queued = devices.flatMap(({ queue }) => [...(queue.tables.get('actions')?.values() ?? [])]).join();
  for (const [text, message] of doorsteps.messages) {
    const { length } = thread.filter((each) => each.text === text);
    const isOwn = message.agentId === agentId;
    assert.ok(length <= Number(isOwn), `"${text}" is in a thread ${length} times`);
    assert.ok(!isOwn || !message.confirmed || length === 1 || queued.includes(text), `"${text}" is lost`);
  }
  if (!app) return;
  const withheld = new Set(app.view.chat().flatMap(({ id, taskId, text }) => (taskId && !text ? id : [])));
  assert.deepEqual(
    app.view.chat().map(({ text, isRead }) => [text, isRead]),
    thread.map(({ id, text, readAt }) => [withheld.has(id) ? '' : text, readAt !== null]),
    'The phone and the office differ on the thread',
  );
}
