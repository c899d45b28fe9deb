import { expect, test, vi } from 'vitest';
import { givenStaff, passwordIn, refusal, times } from './support/accounts.ts';
import { callerAt, PASSWORD, SAMPLE_TASK, succeeded } from './support/fleet.ts';
import { runCommand } from './support/process.ts';
import { givenServer } from './support/server.ts';

test('a change of role and a removal hold at once', async () => {
  const server = await givenServer();
  const [owner, member] = [await givenStaff(server, 'owner'), await givenStaff(server, 'dispatcher')];
  const { closed } = await member.listen();

  expect((await member.get('/office/staff')).status).toBe(403);
  await succeeded(owner.patch(`/office/staff/${member.id}`, { role: 'owner' }));
  expect((await member.get('/office/staff')).body.staff).toHaveLength(2);

  await succeeded(owner.delete(`/office/staff/${member.id}`));
  expect(await closed).toBe(4401);
  expect((await member.get('/office/me')).status).toBe(401);
});

test('the last owner stays, even when two step down together', async () => {
  const server = await givenServer();
  const { office } = server;
  const owners = await times(2, (index) => givenStaff(server, 'owner', `owner${index}@example.com`));
  await succeeded(
    office.post('/office/staff', { name: 'Sample Invitee', email: 'invitee@example.com', role: 'owner' }),
  );

  const replies = await times(2, (index) => office.patch(`/office/staff/${owners[index].id}`, { role: 'dispatcher' }));

  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200, 409]));
  const { id } = owners[replies.findIndex(({ status }) => status === 409)];
  expect(await office.delete(`/office/staff/${id}`)).toMatchObject(refusal(409, 'last_owner'));
  expect(await office.post(`/office/staff/${id}/invite`)).toMatchObject(refusal(409, 'last_owner'));
});

test('an API key has its role until it is revoked, which closes its socket', async () => {
  const { url, office } = await givenServer();
  const { id, key } = await succeeded(office.post('/office/keys', { name: 'Sample shop', role: 'dispatcher' }));
  const shop = callerAt(url, key);
  const { messages, closed } = await shop.listen();

  expect(messages[0].title).toBe('Ready');
  expect((await shop.post('/office/tasks', SAMPLE_TASK)).status).toBe(201);
  expect((await shop.get('/office/keys')).status).toBe(403);

  await succeeded(office.delete(`/office/keys/${id}`));
  expect(await closed).toBe(4401);
  expect((await shop.get('/office/tasks')).status).toBe(401);
  expect((await office.get('/office/keys')).body.keys).toEqual([]);
});

test('the audit log says who changed what, and nothing about a customer', async () => {
  const server = await givenServer();
  const dispatcher = await givenStaff(server, 'dispatcher');
  const task = await succeeded(dispatcher.post('/office/tasks', SAMPLE_TASK));
  await succeeded(dispatcher.patch(`/office/tasks/${task.id}`, { fee: '9.00', customerAddress: '5 Example Lane' }));
  await dispatcher.patch(`/office/tasks/${task.id}`, { fee: '9.001' });
  await dispatcher.get(`/office/tasks/${task.id}`);
  const audit = (query) => succeeded(server.office.get(`/office/audit?${query}`));

  const { entries } = await audit(`subjectId=${task.id}`);

  const about = { actorName: 'Sample dispatcher', subjectName: task.serviceCode };
  expect(entries).toMatchObject([
    { ...about, action: 'PATCH /office/tasks/{id}', fields: ['customerAddress', 'fee: 9.00'] },
    { ...about, action: 'POST /office/tasks' },
  ]);
  expect(JSON.stringify(entries)).not.toMatch(/Sample Customer|Example|\+4930|: 52\.51/);

  await times(50, () => dispatcher.post('/office/tasks', SAMPLE_TASK));
  const first = await audit(`actorId=${dispatcher.id}&limit=50`);
  const second = await audit(`actorId=${dispatcher.id}&after=${first.next}`);
  expect(second).toMatchObject({
    next: null,
    entries: [...entries, { action: 'POST /auth/password' }, { action: 'POST /office/login' }],
  });
});

test('no change is made without its audit entry, and one that breaks off keeps it', async () => {
  const { office, services } = await givenServer();
  const { db, settings } = services();
  const renameTable = (from, to) => db.query.schema.alterTable(from).renameTo(to).execute();

  await renameTable('audit', 'away');
  expect((await office.post('/office/tasks', SAMPLE_TASK)).status).toBe(500);
  await renameTable('away', 'audit');
  expect((await office.get('/office/tasks')).body.tasks).toEqual([]);

  await succeeded(office.patch('/office/settings', { offerSeconds: 30 }));
  vi.spyOn(settings, 'reload').mockRejectedValue(new Error('Cut off after the commit'));
  expect((await office.patch('/office/settings', { offerSeconds: 45 })).status).toBe(500);
  expect((await office.get('/office/audit')).body.entries).toMatchObject([
    { fields: ['offerSeconds: 45'], finished: false },
    { fields: ['offerSeconds: 30'], finished: true },
  ]);
});

test('an owner who has lost their password gets back in from the command line', async () => {
  const server = await givenServer();
  const owner = await givenStaff(server, 'owner');
  const reset = (email) => runCommand(server.env, ['reset-password', email]).exited;
  const logIn = (password) => server.stranger.post('/office/login', { identifier: owner.email, password });

  const [done, mistyped] = await Promise.all([reset('Owner@Example.com'), reset('ownr@example.com')]);

  expect(mistyped).toMatchObject({ code: 1, stderr: expect.stringContaining('The staff are owner@example.com') });
  expect((await logIn(PASSWORD)).status).toBe(401);
  expect((await logIn(passwordIn({ text: done.stdout }))).body.mustChangePassword).toBe(true);
  expect((await server.stranger.post('/auth/refresh', { refreshToken: owner.login.refreshToken })).status).toBe(401);
});

test.for(['true', 'false'])('dryRun=%s keeps no change out of the audit log', async (dryRun) => {
  const { office, givenAgent } = await givenServer();
  const { id } = await givenAgent();

  await succeeded(office.post(`/office/agents/${id}/code?dryRun=${dryRun}`));

  const { entries } = await succeeded(office.get(`/office/audit?subjectId=${id}`));
  expect(entries[0]).toMatchObject({ action: 'POST /office/agents/{id}/code', finished: true });
});
