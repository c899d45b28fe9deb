import { readFileSync, rmSync } from 'node:fs';
import { Readable } from 'node:stream';
import { DAY, HOUR, MINUTE, STATUS_ORDER } from '@field-agent/domain';
import { expect, test } from 'vitest';
import { restore } from '../../../apps/server/src/backups/restore.ts';
import { readConfig } from '../../../apps/server/src/config.ts';
import { givenArchive } from '../../../apps/server/test/support/backups.ts';
import { PASSWORD } from '../../../simulation/server.ts';
import { givenRoad, history } from './support/road.ts';

/** Backs up now. The returned function replaces the server with that backup. */
async function backUp({ env, time, server }) {
  const archive = readFileSync(await givenArchive(env, time.now));
  return async () => {
    await server.stop();
    rmSync(env.DATA_DIR, { recursive: true });
    await restore(readConfig(env), () => Readable.from(archive), time.now);
    await server.start();
  };
}

async function expectLateEvidence({ server }, task, agent) {
  const { db, files } = server.services;
  const rows = await db.query
    .selectFrom('lateEvidence')
    .selectAll()
    .where('taskId', '=', task.id)
    .orderBy('id')
    .execute();
  const actions = rows.filter(({ agentId }) => agentId === agent.id).map(({ action }) => JSON.parse(action));
  expect(actions.map(({ status }) => status)).toEqual(STATUS_ORDER.slice(1));
  expect(await files.get(actions.at(-1).proof.photoKeys[0])).not.toHaveLength(0);
}

test("after a restore, today's work arrives again, and as late evidence where the task is gone", async () => {
  const road = await givenRoad(undefined, { DATABASE_URL: '', S3_URL: '' });
  const known = await road.givenTask();
  const goBack = await backUp(road);
  await road.workUntil(known, 'successful');
  const lost = await road.givenTask('successful');
  await road.settle();

  await goBack();
  await road.time.pass(2 * MINUTE);

  expect(history(await road.officeTask(known))).toEqual(STATUS_ORDER);
  await expectLateEvidence(road, lost, road.agent);
  expect(road.app.view.payLines()).toMatchObject([{ taskId: known.id }]);
});

test('work done under a login that the backup lacks waits past two days for the next login', async () => {
  const road = await givenRoad(undefined, { DATABASE_URL: '', S3_URL: '' });
  const task = await road.givenTask();
  const goBack = await backUp(road);
  await road.signIn(road.agent);
  await road.settle();
  await road.workUntil(task, 'successful');
  await road.settle();
  await road.restartApp();
  await road.time.pass(HOUR + MINUTE);

  road.device.kill();
  await goBack();
  await road.time.pass(3 * DAY);
  await road.restartApp();
  await road.time.pass(HOUR + MINUTE);
  await road.signIn(road.agent);
  await road.time.pass(2 * MINUTE);

  expect(history(await road.officeTask(task))).toEqual(STATUS_ORDER);
});

test('work of an agent whose approval the backup lacks arrives once they are approved again', async () => {
  const road = await givenRoad(undefined, { DATABASE_URL: '', S3_URL: '' });
  const body = { name: 'Sample Rider 2', email: 'rider-2@example.com', password: PASSWORD };
  const { agent } = await road.server.call('POST /auth/signup', { body });
  const approve = () => road.server.call('POST /office/agents/{id}/approve', { params: { id: agent.id } });
  await road.signIn(agent);
  const goBack = await backUp(road);
  await approve();
  const task = await road.givenTask('successful', { agentId: agent.id });
  await road.settle();

  await goBack();
  await road.time.pass(2 * MINUTE);
  await approve();
  await road.time.pass(3 * MINUTE);

  await expectLateEvidence(road, task, agent);
});

test("work of an account that the backup lacks goes to that agent's new one, and to nobody else's", async () => {
  const road = await givenRoad(undefined, { DATABASE_URL: '', S3_URL: '' });
  const goBack = await backUp(road);
  const { agent } = await road.server.addAgent(2);
  await road.signIn(agent);
  const task = await road.givenTask('delivered', { agentId: agent.id });
  await road.settle();
  road.link.isOnline = false;
  await road.workUntil(task, 'successful');

  await goBack();
  await road.goOnline();
  await road.signIn((await road.server.addAgent(3)).agent);
  await road.time.pass(2 * MINUTE);
  const rejoined = (await road.server.addAgent(2)).agent;
  await road.signIn(rejoined);
  await road.time.pass(3 * MINUTE);

  await expectLateEvidence(road, task, rejoined);
});

test('a PIN that was confirmed after the backup still completes its task', async () => {
  const road = await givenRoad(undefined, { DATABASE_URL: '', S3_URL: '' });
  const taskTemplates = [{ id: 'pin', name: 'PIN', serviceVisit: false, requires: { pin: true } }];
  await road.server.call('PATCH /office/settings', { body: { taskTemplates } });
  const task = await road.givenTask('delivered', { templateId: 'pin' });
  await road.settle();
  const goBack = await backUp(road);
  const { pin } = await road.server.services.db.query.selectFrom('tasks').select('pin').executeTakeFirst();
  await road.app.changeDraft(task.assignmentId, () => ({ pin }));
  await Promise.all([road.app.checkPin(task, pin), road.settle()]);
  expect(road.shown(task).pinConfirmed).toBe(true);
  await road.workUntil(task, 'successful');
  await road.settle();

  await goBack();
  await road.time.pass(2 * MINUTE);

  expect((await road.officeTask(task)).status).toBe('successful');
});
