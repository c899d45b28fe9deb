// What each release stored, in formats/VERSION, opens whole in this one.
import { cpSync, globSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { HOUR, STATUS_ORDER } from '@field-agent/domain';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { askOffice, sendQueue } from '../../../formats/observe.ts';
import { loadPhone } from '../../../formats/phone.ts';
import { Device } from '../../../simulation/device.ts';
import { PASSWORD, SimulatedServer } from '../../../simulation/server.ts';
import { Timeline } from '../../../simulation/timeline.ts';
import { restoredInstallation } from './support/backups.ts';
import { emptyFolder } from './support/server.ts';

const FORMATS = join(import.meta.dirname, '../../../formats');
const VERSIONS = globSync('*/expected.json', { cwd: FORMATS }).map(dirname);

async function tablesAndIndexes({ services }) {
  return (await sql`select sql from sqlite_master order by name`.execute(services.db.query)).rows;
}

test('the first release is among the kept ones', () => expect(VERSIONS).toContain('0.1.0'));

describe.each(VERSIONS)('what %s stored', (version) => {
  const folder = join(FORMATS, version);
  const { at, replies, sent } = JSON.parse(readFileSync(join(folder, 'expected.json'), 'utf8'));

  async function open(env) {
    const time = new Timeline(at);
    const server = new SimulatedServer(env, () => time.now, 'later');
    await server.start();
    onTestFinished(() => server.stop());
    return { time, server, device: new Device('later', time, server, () => 0.5) };
  }

  function openDatabase() {
    const DATA_DIR = emptyFolder();
    cpSync(join(folder, 'server'), DATA_DIR, { recursive: true });
    return open({ DATA_DIR });
  }

  const openBackup = async () => open(await restoredInstallation(join(folder, 'backup.jsonl.gz'), at));

  test('its database migrates to the tables of a new one, so no released migration has been edited', async () => {
    const [kept, fresh] = [await openDatabase(), await open({ DATA_DIR: emptyFolder() })];

    expect(await tablesAndIndexes(kept.server)).toEqual(await tablesAndIndexes(fresh.server));
  });

  describe.each([
    ['database', openDatabase],
    ['backup', openBackup],
  ])('its %s', (_, openKept) => {
    test('gives the same replies and files', async () => {
      const { server } = await openKept();

      expect(await askOffice(server, Object.keys(replies))).toMatchObject(replies);
    });

    test('still knows its passwords and runs its timers', async () => {
      const { server, time } = await openKept();
      const { id } = replies['/office/tasks'].tasks.find(({ kind }) => kind === 'on_demand');

      await server.call('POST /auth/login', { body: { identifier: 'rider-1@example.com', password: PASSWORD } });
      time.skip(HOUR);
      await server.runTimers();

      const { assignments } = await server.call('GET /office/tasks/{id}', { params: { id } });
      expect(assignments[0]).toMatchObject({ status: 'declined', endReason: 'expired' });
    });

    test("takes the phone's unsent work, in the same words, and then its proof in progress", async () => {
      const stage = await openKept();
      const { server, device, time } = stage;
      const { tasks } = replies['/office/tasks'];
      const [unsent, drafted] = [
        tasks.find((task) => task.templateId),
        tasks.find((task) => task.status === 'delivered'),
      ];
      const officeTask = ({ id }) => server.call('GET /office/tasks/{id}', { params: { id } });
      loadPhone(device, join(folder, 'phone'));

      expect(await sendQueue(stage)).toEqual({ sent: expect.arrayContaining(sent), left: [] });
      device.kill();
      await (await device.openApp()).step({ assignmentId: drafted.assignmentId, status: 'successful' });
      await time.pass(HOUR);

      expect((await officeTask(unsent)).events.map(({ status }) => status)).toEqual(STATUS_ORDER);
      expect((await officeTask(unsent)).proof).toMatchObject({
        signatureKey: expect.any(String),
        recipientName: 'Sample',
      });
      expect((await officeTask(drafted)).proof).toMatchObject({
        photoKeys: [expect.any(String)],
        notes: 'Half written',
      });
      expect(device.errors).toEqual([]);
    });
  });
});
