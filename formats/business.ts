// A small business that has one of everything which is stored.
import type { AgentLogin, NewTask, OfficeTask } from '@field-agent/contract';
import { DAY, HOUR, SECOND, STATUS_ORDER, type TaskStatus, toIso } from '@field-agent/domain';
import type { App, Device } from '../simulation/device.ts';
import { SAMPLE_ORDER } from '../simulation/dispatcher.ts';
import { pictureOf } from '../simulation/pictures.ts';
import { ADDRESS, type SimulatedServer } from '../simulation/server.ts';
import type { Timeline } from '../simulation/timeline.ts';

export type Stage = { time: Timeline; server: SimulatedServer; device: Device };

type Assigned = OfficeTask & { assignmentId: string };

const CUSTOMER = {
  customerName: 'Sample Customer 客',
  customerPhone: '+493023125002',
  customerEmail: 'customer@example.com',
  dispatchNotes: 'Ring "twice".\nThird floor 🚲',
};
const FIELD = { key: 'licence', label: 'Licence no.', type: 'text', required: false } as const;

/** Leaves the phone offline, with unsent work of each kind and a proof in progress. */
export async function runBusiness(stage: Stage): Promise<AgentLogin> {
  const { time, server, device } = stage;
  const login = await setUp(server);
  const app = await device.openApp();
  await app.signIn(ADDRESS, login);
  const { order, work, photograph } = roundOf(stage, app, login.agent.id);
  const agent = { id: login.agent.id };

  const paid = await order({ cashToCollect: '19.90', externalId: 'order-1' });
  await app.changeDraft(paid.assignmentId, () => ({
    cash: { amount: '19.90', currency: 'EUR' },
    notes: 'At the desk',
  }));
  await work(paid, 'successful');
  const failed = await order({ fee: '500', currency: 'JPY' });
  await work(failed, 'started');
  await app.changeDraft(failed.assignmentId, () => ({ failureReason: 'Wrong address' }));
  await app.step({ assignmentId: failed.assignmentId, status: 'failed' });
  const cancelled = await order({});
  await work(cancelled, 'successful');
  await server.call('POST /office/tasks/{id}/cancel', { params: { id: cancelled.id }, body: { reason: 'Not wanted' } });
  await app.writeToDispatch('On my way');
  await time.pass(HOUR);
  await server.call('POST /office/agents/{id}/adjustments', {
    params: agent,
    body: { amount: '-1.25', reason: 'Bag' },
  });
  await server.call('POST /office/agents/{id}/cash', { params: agent, body: { amount: '10.00' } });
  const lastDay = toIso(time.now).slice(0, 10);
  await time.pass(DAY);
  await server.call('POST /office/paydays', { body: { lastDay } });

  const [unsent, drafted] = [await order({ templateId: 'signed' }), await order({})];
  await work(drafted, 'delivered');
  await server.call('GET /office/tasks/{id}/tracking-link', { params: { id: drafted.id } });
  await server.call('POST /office/agents/{id}/chat', { params: agent, body: { text: 'Use the side door' } });
  await Promise.all([app.setDuty({ available: true }), time.pass(SECOND)]);
  await order({ kind: 'on_demand' });
  await order({ agentId: undefined });

  device.link.isOnline = false;
  const signature = await photograph();
  await app.changeDraft(unsent.assignmentId, () => ({
    signature,
    recipientName: 'Sample',
    answers: { licence: 'A1' },
  }));
  await work(unsent, 'successful');
  const photos = [await photograph()];
  await app.changeDraft(drafted.assignmentId, () => ({ photos, notes: 'Half written' }));
  await app.editProfile({ edit: { vehiclePlate: 'B-SA 1' }, photo: await photograph() });
  await app.markChatRead();
  await app.writeToDispatch('No signal here');
  return login;
}

async function setUp(server: SimulatedServer): Promise<AgentLogin> {
  const requires = { signature: true, recipientName: true, fields: [FIELD] };
  await server.call('PATCH /office/settings', {
    body: {
      name: 'Sample Couriers',
      timeZone: 'Europe/Berlin',
      region: 'DE',
      currency: 'EUR',
      chatEnabled: true,
      taskTemplates: [{ id: 'signed', name: 'Signed for', serviceVisit: false, baseFee: '4.00', requires }],
    },
  });
  await server.call('PUT /office/signup-template', { body: { name: 'Riders', fields: [FIELD] } });
  const place = { address: SAMPLE_ORDER.pickupAddress, lat: SAMPLE_ORDER.pickupLat, lng: SAMPLE_ORDER.pickupLng };
  await server.call('POST /office/merchants', { body: { name: 'Sample Pharmacy', ...place } });
  await server.call('PUT /office/address-pins', { body: place });
  await server.call('POST /office/staff', {
    body: { name: 'Sample Owner', email: 'owner@example.com', role: 'owner' },
  });
  await server.call('POST /office/keys', { body: { name: 'Sample shop', role: 'dispatcher' } });
  await server.call('POST /office/webhooks', { body: { url: 'http://127.0.0.1:9/events' } });
  const login = await server.addAgent(1);
  await server.call('POST /office/teams', { body: { name: 'North', agentIds: [login.agent.id] } });
  return login;
}

function roundOf({ time, server, device }: Stage, app: App, agentId: string) {
  async function photograph(): Promise<string> {
    const name = `${device.newId()}.png`;
    await app.keepFile(name, pictureOf(name));
    return name;
  }

  async function order(fields: Partial<NewTask>): Promise<Assigned> {
    const task = await server.call('POST /office/tasks', {
      body: { ...SAMPLE_ORDER, ...CUSTOMER, agentId, ...fields },
    });
    await time.pass(10 * SECOND);
    return task as Assigned;
  }

  async function work({ assignmentId }: Assigned, last: TaskStatus): Promise<void> {
    const steps: readonly TaskStatus[] = STATUS_ORDER;
    for (const status of steps.slice(1, steps.indexOf(last) + 1)) {
      const photos = status === 'successful' ? [await photograph()] : undefined;
      if (photos) await app.changeDraft(assignmentId, () => ({ photos }));
      const recorded = await app.step({ assignmentId, status, position: { lat: 52.515, lng: 13.41 } });
      if (recorded.kind !== 'queued') throw new Error(`${status} was refused: ${recorded.code}`);
    }
  }

  return { photograph, order, work };
}
