import { MINUTE } from '@field-agent/domain';
import { expect, test } from 'vitest';
import { codeIn, givenServerWithChannels, NEW_PASSWORD, passwordIn, refusal, times } from './support/accounts.ts';
import { agentAt, callerAt, OFFICE_API_KEY, PASSWORD, succeeded } from './support/fleet.ts';

async function givenAgentWithMail() {
  const server = await givenServerWithChannels();
  const agent = await server.givenAgent();
  const identifier = agent.email;
  return {
    ...server,
    agent,
    logIn: (secret, from = server.stranger) => from.post('/auth/login', { identifier, ...secret }),
    async askForCode() {
      await succeeded(server.stranger.post('/auth/code', { identifier }));
      return codeIn(await server.mail.next());
    },
  };
}

test('a code works once, for ten minutes, and asking for one tells nothing', async () => {
  const { agent, stranger, logIn, askForCode, passTime, mail } = await givenAgentWithMail();
  const code = await askForCode();
  const replies = await times(3, () => logIn({ code }));
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);

  const late = await askForCode();
  await passTime(11 * MINUTE);
  expect(await logIn({ code: late })).toMatchObject(refusal(401, 'wrong_code'));

  const { status, body } = await stranger.post('/auth/code', { identifier: agent.email });
  expect(await stranger.post('/auth/code', { identifier: 'nobody@example.com' })).toMatchObject({ status, body });
  await mail.next();
  await passTime(0);
  expect(new Set(mail.mails.map(({ to }) => to))).toEqual(new Set([agent.email]));
});

test('one network gets five guesses and cannot spoil a code, and all together get fifteen', async () => {
  const { agent, office, strangerFrom, logIn, askForCode } = await givenAgentWithMail();
  const guessFrom = (host) => times(8, () => logIn({ code: 'wrong' }, strangerFrom(`192.0.2.${host}`)));

  const code = await askForCode();
  expect((await guessFrom(9)).filter(({ status }) => status === 401)).toHaveLength(5);
  expect((await logIn({ code }, strangerFrom('192.0.2.9'))).status).toBe(429);
  expect((await logIn({ code })).status).toBe(200);

  const spoiled = await askForCode();
  await times(3, guessFrom);
  expect((await logIn({ code: spoiled })).status).toBe(401);

  const fromOffice = await succeeded(office.post(`/office/agents/${agent.id}/code`));
  expect((await logIn({ code: fromOffice.code }, strangerFrom('192.0.2.9'))).status).toBe(200);
});

test('a code replaces a forgotten password, and survives a weak one', async () => {
  const { agent, stranger, logIn, askForCode } = await givenAgentWithMail();
  const code = await askForCode();
  const reset = (newPassword) => stranger.post('/auth/password', { identifier: agent.email, code, newPassword });

  expect((await reset('weak')).body.fields[0].field).toBe('newPassword');
  expect((await reset(NEW_PASSWORD)).status).toBe(200);

  expect((await reset('a-third-password-3')).status).toBe(401);
  expect((await agent.get('/me')).status).toBe(401);
  expect((await logIn({ password: PASSWORD })).status).toBe(401);
  expect((await logIn({ password: NEW_PASSWORD })).status).toBe(200);
});

test('a password change needs the current one or a code, and ends only the other logins', async () => {
  const { url, agent, stranger, logIn, askForCode } = await givenAgentWithMail();
  const other = agentAt(url, await succeeded(logIn({ password: PASSWORD })));
  const { closed } = await other.listen();
  const change = (body, caller = agent) => caller.post('/auth/password', { newPassword: NEW_PASSWORD, ...body });

  expect((await change({ currentPassword: PASSWORD }, stranger)).status).toBe(401);
  expect((await change({})).status).toBe(422);
  expect(await change({ currentPassword: 'not-it-1' })).toMatchObject(refusal(403, 'wrong_password'));
  expect((await change({ currentPassword: PASSWORD, newPassword: PASSWORD })).body.detail).toContain('must differ');
  expect((await change({ currentPassword: PASSWORD })).status).toBe(200);

  expect(await closed).toBe(4401);
  expect((await other.get('/me')).status).toBe(401);
  expect((await change({ code: await askForCode(), newPassword: PASSWORD })).status).toBe(200);
});

test('a new address holds once its code is entered, and that code logs nobody in', async () => {
  const { agent, givenAgent, logIn, mail, sms } = await givenAgentWithMail();
  const [colleague, squatter] = [await givenAgent(), await givenAgent({ approved: false })];
  const confirm = (code) => agent.post('/me/identifier/confirm', { code });

  await succeeded(agent.post('/me/identifier', { identifier: '202 555 0101' }));
  const code = codeIn(await sms.next());
  expect((await agent.get('/me')).body.phone).toBeNull();
  expect((await logIn({ code })).status).toBe(401);
  expect((await confirm(code)).body).toMatchObject({ email: agent.email, phone: '+12025550101' });

  expect((await agent.post('/me/identifier', { identifier: colleague.email })).status).toBe(409);
  await succeeded(agent.post('/me/identifier', { identifier: squatter.email }));
  expect((await confirm(codeIn(await mail.next()))).body.email).toBe(squatter.email);
});

test('no token, code or password reaches the log, or stays in the database', async () => {
  const { url, agent, office, stranger, mail, logs, logIn, askForCode, services, passTime } =
    await givenAgentWithMail();
  mail.refuseNext(451);
  await succeeded(office.post('/office/agents', { name: 'Sample Rider', email: 'invited@example.com' }));
  await expect.poll(async () => (await office.get('/office/channels')).body.failures).toHaveLength(1);
  await passTime(30 * MINUTE);
  const invitePassword = passwordIn(await mail.next());
  const sent = await askForCode();
  const { code } = await succeeded(office.post(`/office/agents/${agent.id}/code`));
  const { key } = await succeeded(office.post('/office/keys', { name: 'Sample shop', role: 'owner' }));
  const { accessToken, refreshToken, handInToken } = await succeeded(logIn({ code: sent }));
  await logIn({ password: NEW_PASSWORD });
  await logIn({ password: PASSWORD, misspelt: true });
  await callerAt(url, key).listen();
  await stranger.post('/auth/refresh', { refreshToken });
  await stranger.get(`/nowhere/${accessToken}?token=${accessToken}`);
  await passTime(0);

  const { query } = services().db;
  const tables = await query.introspection.getTables();
  const stored = JSON.stringify(
    await Promise.all(tables.map(({ name }) => query.selectFrom(name).selectAll().execute())),
  );
  await query.schema.dropTable('codes').execute();
  expect(
    (await stranger.post('/auth/password', { identifier: agent.email, code, newPassword: NEW_PASSWORD })).status,
  ).toBe(500);

  const secrets = [
    PASSWORD,
    NEW_PASSWORD,
    OFFICE_API_KEY,
    invitePassword,
    code,
    key,
    accessToken,
    refreshToken,
    handInToken,
  ];
  expect(logs.join()).toContain('Request failed');
  expect(secrets.filter((secret) => logs.join().includes(secret) || stored.includes(secret))).toEqual([]);
  expect(logs.join()).not.toMatch(new RegExp(`\\b${sent}\\b`));
});

test("whoever signed up with somebody else's address is out once its holder logs in by code", async () => {
  const { stranger, givenAgent, mail } = await givenServerWithChannels();
  const squatter = await givenAgent({ approved: false });
  const identifier = squatter.email;
  await stranger.post('/auth/code', { identifier });

  await succeeded(stranger.post('/auth/login', { identifier, code: codeIn(await mail.next()) }));

  expect((await squatter.get('/me')).status).toBe(401);
  expect((await stranger.post('/auth/login', { identifier, password: PASSWORD })).status).toBe(401);
});
