import { DAY } from '@field-agent/domain';
import { expect, test } from 'vitest';
import { readPastedList } from '../src/agents/pasted-list.ts';
import { givenServerWithChannels, NEW_PASSWORD, passwordIn, refusal } from './support/accounts.ts';
import { agentAt, PASSWORD, succeeded } from './support/fleet.ts';
import { givenServer } from './support/server.ts';

const [name, email, phone] = ['Sample Rider 1', 'rider@example.com', '+12025550101'];

test("an invite's password arrives by mail, and opens nothing until it is replaced", async () => {
  const { url, office, stranger, mail } = await givenServerWithChannels();
  const invited = await office.post('/office/agents', { name, email: ' Rider@Example.com' });
  const message = await mail.next();
  const password = passwordIn(message);

  expect(invited).toMatchObject({
    status: 201,
    body: { state: 'approved', invite: { channel: 'mail', password: null, text: null } },
  });
  expect(message).toMatchObject({ to: email, text: expect.stringContaining(`${url}/install`) });

  const agent = agentAt(url, await succeeded(stranger.post('/auth/login', { identifier: email, password })));
  expect((await agent.get('/me')).body.mustChangePassword).toBe(true);
  expect(await agent.get('/sync')).toMatchObject(refusal(403, 'password_change_required'));
  expect((await agent.post('/auth/password', { newPassword: password })).status).toBe(422);

  await succeeded(agent.post('/auth/password', { currentPassword: password, newPassword: NEW_PASSWORD }));
  expect((await agent.get('/sync')).body.agent.mustChangePassword).toBe(false);
  expect((await stranger.post('/auth/login', { identifier: email, password })).status).toBe(401);
});

test('an invite by SMS expires, and inviting again replaces it', async () => {
  const { office, stranger, sms, passTime } = await givenServerWithChannels();
  const logIn = (message) => stranger.post('/auth/login', { identifier: phone, password: passwordIn(message) });
  const { id } = await succeeded(office.post('/office/agents', { name, phone: '(202) 555-0101' }));
  const first = await sms.next();

  await passTime(8 * DAY);
  expect(first.to).toBe(phone);
  expect(await logIn(first)).toMatchObject(refusal(401, 'invite_expired'));

  await succeeded(office.post(`/office/agents/${id}/invite`));
  expect((await logIn(await sms.next())).status).toBe(200);
  expect(await logIn(first)).toMatchObject(refusal(401, 'wrong_credentials'));
});

test('with no channel set up, the office gets the invite and a code to pass on', async () => {
  const { office, stranger } = await givenServer();
  const { id, invite } = await succeeded(office.post('/office/agents', { name, email }));
  const { code } = await succeeded(office.post(`/office/agents/${id}/code`));
  const logIn = (secret) => stranger.post('/auth/login', { identifier: email, ...secret });

  expect(invite).toMatchObject({ channel: null, password: passwordIn(invite) });
  expect(await stranger.post('/auth/code', { identifier: email })).toMatchObject({
    status: 202,
    body: { channelReady: false },
  });
  expect((await logIn({ password: ` ${invite.password.toUpperCase()} ` })).status).toBe(200);
  expect((await logIn({ code: code.replace(/\d{4}/g, '$& ') })).body.agent.mustChangePassword).toBe(false);
  expect((await logIn({ code })).status).toBe(401);
  expect((await logIn({ password: invite.password })).status).toBe(401);
});

test.each([{ email }, { email, phone: '+12025550199' }])(
  'signing up as %o captures no later invite',
  async (addresses) => {
    const { url, office, stranger } = await givenServer();
    const squatter = agentAt(
      url,
      await succeeded(stranger.post('/auth/signup', { name, password: PASSWORD, ...addresses })),
    );

    expect((await office.post(`/office/agents/${squatter.id}/invite`)).body.code).toBe('agent_not_approved');
    const invited = await succeeded(office.post('/office/agents', { name, email }));

    expect(invited).toMatchObject({ email, phone: null });
    expect(invited.id).not.toBe(squatter.id);
    expect((await office.get(`/office/agents/${squatter.id}`)).body).toMatchObject({
      email: null,
      state: addresses.phone ? 'pending' : 'deactivated',
    });
    expect((await stranger.post('/auth/login', { identifier: email, password: PASSWORD })).status).toBe(401);
    expect(await office.post('/office/agents', { name, email })).toMatchObject(refusal(409, 'account_exists'));
  },
);

test('correcting a mistyped address voids the invite that went there', async () => {
  const { url, office, stranger } = await givenServer();
  const { id, invite } = await succeeded(office.post('/office/agents', { name, email: 'ridr@example.com', phone }));
  const logIn = () => stranger.post('/auth/login', { identifier: phone, password: invite.password });
  const wrongPerson = agentAt(url, await succeeded(logIn()));
  const edit = { email, vehicleType: 'van', shiftEndsAt: '2030-03-02T17:00:00.000Z' };

  expect((await office.patch(`/office/agents/${id}`, edit)).body).toMatchObject({ ...edit, phone });

  expect((await wrongPerson.post('/auth/password', { newPassword: NEW_PASSWORD })).status).toBe(401);
  expect((await logIn()).status).toBe(401);
  expect((await office.get('/office/board/agents')).body.agents).toMatchObject([{ mustChangePassword: true }]);
});

test('the agents are listed a page at a time', async () => {
  const { office } = await givenServer();
  const list = Array.from({ length: 101 }, (_, index) => `rider${index}@example.com`).join('\n');
  const ids = (await succeeded(office.post('/office/invites', { list }))).agents.map(({ id }) => id);

  const first = await succeeded(office.get('/office/agents'));
  const last = await succeeded(office.get(`/office/agents?after=${first.next}`));

  expect([first.agents.length, last.next]).toEqual([100, null]);
  expect([...first.agents, ...last.agents].map(({ id }) => id)).toEqual(ids.sort());
  expect((await office.get('/office/agents?limit=1')).body.agents).toHaveLength(1);
  expect((await office.get('/office/agents?after=unknown')).body.fields).toMatchObject([{ field: 'after' }]);
});

test('a pasted list invites each person once, names its bad lines, and can be searched', async () => {
  const { office } = await givenServer();
  const riders = Array.from({ length: 60 }, (_, index) => `Sample Rider ${index + 1}\trider${index + 1}@example.com`);
  const list = ['Name\tEmail', 'Sample Ánother\t(202) 555-0101', '', 'Sample Typo\trider@example', ...riders].join(
    '\r\n',
  );
  const names = async (query) => (await office.get(`/office/roster?${query}`)).body.agents.map((agent) => agent.name);

  const first = await succeeded(office.post('/office/invites', { list }));
  const second = await succeeded(office.post('/office/invites', { list }));

  expect(first.agents).toHaveLength(61);
  expect(first.rejected).toMatchObject([{ line: 4, message: 'email is not a valid email address' }]);
  expect(second.agents).toEqual([]);
  expect((await names('page=2'))[0]).toBe('Sample Rider 50');
  expect(await names('text=another SAMPLE')).toEqual(['Sample Ánother']);
  expect(await names('text=(202) 555-0101')).toEqual(['Sample Ánother']);
  expect(await names('group=pending')).toEqual([]);
});

const EXTRA_COLUMN = expect.stringContaining('More than one column');

test.each([
  ['Sample Rider 1, rider@example.com', [{ name, email }]],
  ['rider@example.com;Sample Rider 1;+49 151 2345-6789', [{ name, email, phone: '+49 151 2345-6789' }]],
  ['"Sample Rider 1","rider@example.com",""', [{ name, email }]],
  ['First name\tLast name\tPhone\nSample\tRider 1\t(202) 555-0101\n\t\t', [{ name, phone: '(202) 555-0101' }]],
  ['12. Sample Rider 1 - 0151 23456789', [{ name, phone: '0151 23456789' }]],
  ['Sample Rider 12 0151 23456789', [{ name: 'Sample Rider 12', phone: '0151 23456789' }]],
  ['Sample Rider 1, 20 12 34 56', [{ name, phone: '20 12 34 56' }]],
  ['Sample Rider 1 \u202a+49\u00a0151\u201123456789\u202c', [{ name, phone: '+49 151-23456789' }]],
  ['Sample Rider 1 <rider@example.com>, "Rider, Two" <two@example.com>', [{ name, email }, { name: 'Rider Two' }]],
  ['rider@example.com; two@example.com', [{ name: email }, { email: 'two@example.com' }]],
  ['Sample Rider 1, a@example.com, b@example.com', [{ message: 'More than one email address' }]],
  ['Given name\t\tSurname\t\tE-mail address\nSample\t\tRider 1\t\trider@example.com', [{ name, email }]],
  ['first_name,last_name,email\nSample Ann,Rider,rider@example.com', [{ name: 'Sample Ann Rider' }]],
  ['Rider, Sample <rider@example.com>', [{ name: 'Rider Sample', email }]],
  ['Sample, Van, rider@example.com', [{ message: EXTRA_COLUMN }]],
  ['Name;Vehicle;Email\nSample;Van;rider@example.com', [{ message: EXTRA_COLUMN }]],
  ['First name;Last name;Vehicle;Email\nSample;;Van;rider@example.com', [{ message: EXTRA_COLUMN }]],
  ['"Rider Two, Sample";rider@example.com', [{ name: 'Rider Two Sample', email }]],
  ['Sample "Sam" Rider (north), rider@example.com', [{ name: 'Sample Sam Rider north', email }]],
  ['Sample Rider 1, rider@example.com, Van', [{ message: EXTRA_COLUMN }]],
  ['Sample\t(202) 555-0101\tVan', [{ message: EXTRA_COLUMN }]],
  ['Sample Rider 1\tVan\trider@example.com', [{ message: EXTRA_COLUMN }]],
  ['Sample;Rider;Van;rider@example.com', [{ message: EXTRA_COLUMN }]],
  ['"rider@example.com","Sample Rider 1","Van"', [{ message: EXTRA_COLUMN }]],
  ['Sample Rider 1', [{ message: 'No email address or number' }]],
])('the pasted line %j is understood', (line, entries) => {
  expect(readPastedList(line)).toMatchObject(entries);
});
