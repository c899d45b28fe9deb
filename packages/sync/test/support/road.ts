// The real sync package and the real server, on the simulation's clock, network and phone.
import { SECOND, STATUS_ORDER } from '@field-agent/domain';
import { expect, onTestFinished } from 'vitest';
import { emptyInstallation } from '../../../../apps/server/test/support/server.ts';
import { Device } from '../../../../simulation/device.ts';
import { SAMPLE_ORDER } from '../../../../simulation/dispatcher.ts';
import { pictureOf } from '../../../../simulation/pictures.ts';
import { ADDRESS, PASSWORD, SimulatedServer } from '../../../../simulation/server.ts';
import { Timeline } from '../../../../simulation/timeline.ts';

export const history = (task) => task.events.map((event) => event.status);

/** A signed-in agent in Berlin, and their office. */
export async function givenRoad(start = '2026-10-20T08:00:00Z', settings = {}) {
  const env = { ...(await emptyInstallation()), ...settings };
  const time = new Timeline(Date.parse(start));
  const server = new SimulatedServer(env, () => time.now);
  await server.start();
  onTestFinished(() => server.stop());
  const device = new Device('phone', time, server, () => 0.5);
  const login = await server.addAgent(1);

  const road = {
    env,
    time,
    server,
    device,
    link: device.link,
    agent: login.agent,
    app: await device.openApp(),
    settle: () => time.pass(10 * SECOND),
    officeTask: ({ id }) => server.call('GET /office/tasks/{id}', { params: { id } }),
    shown: ({ assignmentId }) => road.app.view.task(assignmentId),
    async earnings(day) {
      const request = { params: { id: login.agent.id }, query: { from: day, to: day } };
      return (await server.call('GET /office/agents/{id}/earnings', request)).totals;
    },
    async signIn({ email }) {
      await road.app.signIn(
        ADDRESS,
        await server.call('POST /auth/login', { body: { identifier: email, password: PASSWORD } }),
      );
    },
    async givenTask(status = 'accepted', fields = {}) {
      const task = await server.call('POST /office/tasks', {
        body: { ...SAMPLE_ORDER, agentId: login.agent.id, ...fields },
      });
      await time.pass(SECOND);
      await road.workUntil(task, status);
      await time.pass(SECOND);
      return task;
    },
    async addPicture({ assignmentId }, { isSignature = false, padding = 0, bytes } = {}) {
      const name = `${device.newId()}.png`;
      await road.app.keepFile(name, bytes ?? pictureOf(name, padding));
      await road.app.changeDraft(assignmentId, ({ photos }) =>
        isSignature ? { signature: name } : { photos: [...photos, name] },
      );
      return name;
    },
    /** Taps each step up to `last`. A proof gets a photo unless it has one. */
    async workUntil(task, last) {
      const { assignmentId } = task;
      const next = STATUS_ORDER.indexOf(road.shown(task).status) + 1;
      for (const status of STATUS_ORDER.slice(next, STATUS_ORDER.indexOf(last) + 1)) {
        if (status === 'successful' && road.app.view.draft(assignmentId).photos.length === 0)
          await road.addPicture(task);
        expect((await road.app.step({ assignmentId, status })).kind).toBe('queued');
      }
    },
    async restartApp() {
      device.kill();
      road.app = await device.openApp();
      await time.pass(0);
    },
    async goOnline() {
      device.link.isOnline = true;
      road.app.resume();
      await road.settle();
    },
    /** Until the returned function is called. */
    failStorage(store, { isWrite }) {
      device.beforeAccess = (access) => {
        if (access.store === store && access.isWrite === isWrite) throw new Error('The storage failed');
      };
      return () => (device.beforeAccess = () => {});
    },
  };
  await road.app.signIn(ADDRESS, login);
  await time.pass(SECOND);
  return road;
}
