import { join } from 'node:path';
import { succeeded } from '../apps/server/test/support/fleet.ts';
import { runCommand } from '../apps/server/test/support/process.ts';
import { expectAccessible } from './support/axe.ts';
import { openConsole } from './support/desk.ts';
import { expect, test } from './support/fixtures.ts';

test('the owner sees where backups go, and resumes the server after a restore', async ({ server, desk }) => {
  await openConsole(desk, server, 'settings/backups');
  await expect(desk.getByText('Backups are on the same disk as the data')).toBeVisible();
  const DATA_DIR = join((await succeeded(server.office.get('/office/backups'))).place, '..');
  const [archive, restored] = [join(DATA_DIR, 'fleet.jsonl.gz'), { DATA_DIR: join(DATA_DIR, 'restored') }];
  await runCommand({ DATA_DIR }, ['backup', archive]).exited;
  await desk.reload();
  await expect(desk.getByRole('region', { name: 'Latest backups' })).toContainText(archive);

  await server.kill();
  await runCommand(restored, ['restore', archive]).exited;
  await server.startAgain(restored);
  await desk.reload();
  const banner = desk.getByRole('alert').filter({ hasText: 'Offers and messages are paused' });
  await expect(banner).toBeVisible();
  await expectAccessible(desk);
  await banner.getByRole('button', { name: 'Resume' }).click();
  await desk.getByRole('dialog').getByRole('button', { name: 'Resume' }).click();
  await expect(banner).toBeHidden();
  const status = await succeeded(server.office.get('/office/backups'));
  expect(status.restoredFrom).toBeNull();

  // The command's clock cannot be moved, so this reply stands for two days without a backup.
  const failed = { at: new Date().toISOString(), failure: 'The disk is full' };
  await desk.route('**/office/backups', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { ...status, overdue: true, backups: [failed] } }),
  );
  await desk.reload();
  await expect(desk.getByRole('row', { name: /Failed: The disk is full/ })).toBeVisible();
  await desk.getByRole('alert').filter({ hasText: 'There is no backup yet' }).getByLabel('Hide for now').click();
  await expect(desk.getByText('There is no backup yet')).toBeHidden();
});
