// Nodes in this process, so that the test holds their clocks. They share only the database.
import { setTimeout } from 'node:timers/promises';
import { DAY, MINUTE } from '@field-agent/domain';
import { expect, test } from 'vitest';
import { backUpIfDue } from '../../src/backups/nightly.ts';
import { runDueJobs } from '../../src/jobs/runner.ts';
import { NEVER_STOPPED } from '../support/backups.ts';
import { agentAt, succeeded } from '../support/fleet.ts';
import { givenServer } from '../support/server.ts';
import { givenLogins } from './nodes.ts';

test('accept and expiry meet on two nodes 500 times, and each task has at most one agent', async () => {
  let now = Date.now();
  // At the deadline, one node is still in the request's last millisecond.
  const accepting = await givenServer({}, () => now - 1);
  const expiring = await givenServer(accepting.env, () => now);
  for (const { office } of [accepting, expiring])
    await succeeded(office.patch('/office/settings', { dispatchMode: 'manual' }));
  const agents = (await givenLogins(accepting.env, 20)).map((login) => agentAt(accepting.url, login));
  const endings = new Set();

  async function request(agent) {
    await succeeded(agent.patch('/me', { available: true }));
    return { agent, task: await expiring.givenTask({ kind: 'on_demand', agent }) };
  }
  async function accept({ agent, task }, index) {
    await setTimeout(index);
    return agent.step(task, 'accepted');
  }
  async function check({ agent, task }, answer) {
    const decided = await expiring.officeTask(task);
    const shown = await succeeded(agent.get(`/tasks/${task.id}`));
    const events = shown.events.map(({ status }) => status);
    endings.add(
      JSON.stringify([answer.body.code ?? answer.status, events, decided.status, decided.agentId === agent.id]),
    );
  }

  for (let round = 0; round < 25; round++) {
    const requests = await Promise.all(agents.map(request));
    now += MINUTE;
    const answering = requests.map(accept);
    // Either side gets the head start in turn, on a fast machine and on a slow one.
    await (round % 2 ? answering[0] : setTimeout(round));
    await runDueJobs(expiring.services());
    const answers = await Promise.all(answering);
    await Promise.all(requests.map((each, index) => check(each, answers[index])));
  }

  expect(endings).toEqual(
    new Set([
      JSON.stringify([200, ['assigned', 'accepted'], 'accepted', true]),
      JSON.stringify(['request_expired', ['assigned', 'declined'], 'unassigned', false]),
    ]),
  );
});

test('while one node is in a dispatch round, another starts none', async () => {
  const one = await givenServer();
  const other = await givenServer(one.env);
  await other.givenAgent({ available: true });
  let task;

  while (!task) {
    await one.services().db.onOneNode('dispatch', async () => {
      task = await other.givenTask({ kind: 'on_demand' });
      await setTimeout(1000);
      expect(await other.officeTask(task)).toMatchObject({ status: 'unassigned' });
    });
  }

  await expect.poll(() => other.officeTask(task)).toMatchObject({ status: 'assigned' });
});

test("one node makes the night's backup", async () => {
  const first = await givenServer();
  const nodes = [first, await givenServer(first.env), await givenServer(first.env)];
  for (const node of nodes) await node.passTime(2 * DAY);
  const allLook = () => Promise.all(nodes.map((node) => backUpIfDue(node.services(), NEVER_STOPPED)));

  await allLook();
  await allLook();

  expect((await first.office.get('/office/backups')).body.backups).toMatchObject([{ failure: null }]);
});
