import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { api } from '@field-agent/contract';
import { expect, onTestFinished, test } from 'vitest';
import { givenStaff } from './support/accounts.ts';
import { agentAt, callerAt, SAMPLE_TASK, succeeded } from './support/fleet.ts';
import { givenServer } from './support/server.ts';

/** What is served outside the contract: the socket, which is tested below, and pages that hold no data. */
const OUTSIDE_THE_CONTRACT =
  /^GET \/(events|openapi\.json|install|track\/\{token\}|(app|console|pages)(\/|\/\*)?|docs(\/.*)?)?$/;

// Said again here, so that opening an endpoint up takes two edits.
const OPEN_TO_ANYBODY =
  /^(POST \/(auth\/(signup|login|code|password|refresh)|office\/(setup|login))|GET \/(business|signup-template|support|health|ready|time|app-links|push\/web-key|tracking\/\{token\}))$/;
const OWNERS_ALONE =
  /^\w+ \/office\/(staff|keys|audit|webhook|erasures|paydays|resume)|^(?!GET)\w+ \/office\/(settings|signup-template)|^DELETE \/office\/agents/;

test('every route that is served declares its access', async () => {
  const served = [];
  const watch = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => {
      for (const each of [method].flat())
        served.push(`${each === 'HEAD' ? 'GET' : each} ${url.replace(/:(\w+)/g, '{$1}')}`);
    });
  subscribe('fastify.initialization', watch);
  onTestFinished(() => void unsubscribe('fastify.initialization', watch));

  await givenServer();

  expect(served).toEqual(expect.arrayContaining(Object.keys(api)));
  expect(served.filter((route) => !api[route]?.access.length && !OUTSIDE_THE_CONTRACT.test(route))).toEqual([]);
  for (const [route, { access }] of Object.entries(api)) {
    expect.soft(access === 'public', route).toBe(OPEN_TO_ANYBODY.test(route));
    if (OWNERS_ALONE.test(route)) expect.soft(access, route).toEqual(['owner']);
    if (route.includes(' /office/')) expect.soft(String(access), route).not.toMatch(/agent|hand_in/);
    if (route.startsWith('GET')) expect.soft(access, route).not.toContain('hand_in');
  }
});

test("every route and the socket admit only their roles, and show no agent another's task or file", async () => {
  const server = await givenServer();
  const { url, office, stranger, givenAgent, givenTask } = server;
  const holder = await givenAgent();
  const task = await givenTask({ agent: holder, status: 'accepted' });
  const key = await holder.upload();
  const deactivated = await givenAgent();
  await succeeded(office.post(`/office/agents/${deactivated.id}/deactivate`));
  const { email, invite } = await succeeded(
    office.post('/office/agents', { name: 'Sample Rider', email: 'invited@example.com' }),
  );
  const invited = agentAt(
    url,
    await succeeded(stranger.post('/auth/login', { identifier: email, password: invite.password })),
  );
  const callers = [
    ['nobody', stranger],
    ['an unapproved agent', await givenAgent({ approved: false }), 'agent'],
    ['another agent', await givenAgent(), 'agent'],
    ["an agent with an invite's password", invited, 'agent'],
    ['a deactivated agent', callerAt(url, deactivated.login.accessToken)],
    ["a deactivated agent's hand-in token", callerAt(url, deactivated.login.handInToken), 'hand_in'],
    ['a dispatcher', await givenStaff(server, 'dispatcher'), 'dispatcher'],
    ['the owner', await givenStaff(server, 'owner'), 'owner'],
  ] as const;
  const endsTheLogin = ['DELETE /me', 'POST /auth/logout'];
  const routes = [...Object.keys(api).filter((route) => !endsTheLogin.includes(route)), ...endsTheLogin];

  function verdictFor(route, caller, role) {
    const { access } = api[route];
    if (access === 'public') return 'admitted';
    if (!role) return 'unauthenticated';
    if (!access.includes(role)) return 'forbidden';
    return caller === invited && !['GET /me', 'POST /auth/logout'].includes(route)
      ? 'password_change_required'
      : 'admitted';
  }

  for (let [who, caller, role] of callers) {
    const isOffice = role === 'dispatcher' || role === 'owner';
    const { messages } = await caller.listen();
    expect
      .soft(messages[0]?.title === 'Ready', `the socket, as ${who}`)
      .toBe(isOffice || (role === 'agent' && caller !== invited));
    const { id } = await givenTask({ agent: holder });
    if (isOffice) await expect.poll(() => JSON.stringify(messages)).toContain(id);

    for (const route of routes) {
      const [method, pattern] = route.split(' ');
      const path = pattern
        .replace('tasks/{id}', `tasks/${task.id}`)
        .replace('{key}', key)
        .replace(/\{\w+\}/g, 'unknown');
      const { status, body } = await caller.send(
        method,
        path,
        route.endsWith('/pin') ? { pin: '0000' } : route.startsWith('POST /tasks/') ? { status: 'started' } : undefined,
      );

      const label = `${route}, as ${who}`;
      const verdict = status === 401 || status === 403 ? body.code : 'admitted';
      expect.soft(verdict, label).toBe(verdictFor(route, caller, role));
      expect.soft(status, label).toBeLessThan(500);
      if (!isOffice) expect.soft(JSON.stringify(body), label).not.toContain(SAMPLE_TASK.customerAddress);
      if (!isOffice && verdict === 'admitted' && api[route].params) expect.soft(status, label).toBe(404);
      if (status === 200 && endsTheLogin.includes(route)) role = undefined;
    }
    if (!isOffice) expect.soft(JSON.stringify(messages), `the socket, as ${who}`).not.toContain(id);
  }
});
