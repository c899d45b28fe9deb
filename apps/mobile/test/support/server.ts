import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fleetAt, OFFICE_API_KEY } from '../../../server/test/support/fleet.ts';
import { runCommand } from '../../../server/test/support/process.ts';
import { device, serverAddress } from './device';

/** One real server for a file's tests. None leaves an available agent, a waiting request or a setting to the next. */
export function givenServer() {
  const server = {};
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'field-agent-native-'));
  let command;

  beforeAll(async () => {
    command = runCommand({ DATA_DIR, PORT: '0', OFFICE_API_KEY });
    const { url } = await command.serving();
    serverAddress.builtInServer = url;
    Object.assign(server, fleetAt(url));
  });

  afterEach(async () => {
    const { office } = server;
    device.online = true;
    for (const { id, kind } of (await office.get('/office/tasks')).body.tasks)
      if (kind === 'on_demand') await office.post(`/office/tasks/${id}/cancel`, {});
    for (const { id, available } of (await office.get('/office/agents')).body.agents)
      if (available) await office.post(`/office/agents/${id}/deactivate`);
    await office.patch('/office/settings', { offerSeconds: 60 });
    await office.put('/office/signup-template', { name: 'Riders', fields: [] });
  });

  afterAll(async () => {
    await command.stop('SIGKILL');
    rmSync(DATA_DIR, { recursive: true });
  });
  return server;
}
