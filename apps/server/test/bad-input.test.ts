import { api } from '@field-agent/contract';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { callerAt, fileForm, OFFICE_API_KEY, PASSWORD } from './support/fleet.ts';
import { brokenValues, oddValues, ordinaryValue } from './support/schema-inputs.ts';
import { givenServer } from './support/server.ts';

const SEED = Number(process.env.BAD_INPUT_SEED ?? 1);
const RUNS = Number(process.env.BAD_INPUT_RUNS ?? 15);

/** Calls `check` for each endpoint that takes input, with a caller who may use it and an open task to name. */
async function forEachEndpoint(check) {
  const { url, givenAgent, givenTask, officeTask } = await givenServer();
  let [agent, task] = [];
  for (const [route, endpoint] of Object.entries(api)) {
    const parts = ['params', 'query', 'body'].filter((part) => typeof endpoint[part] === 'object');
    if (parts.length === 0 && !endpoint.body) continue;
    if ((await agent?.get('/sync'))?.status !== 200) agent = await givenAgent();
    task &&= await officeTask(task);
    if (task?.status !== 'accepted' || task.agentId !== agent.id) task = await givenTask({ agent, status: 'accepted' });

    const [method, path] = route.split(' ');
    const texts = [
      [/^id$/, path.includes('/agents/') ? agent.id : task.id],
      [/agentId/i, agent.id],
      [/taskId/i, task.id],
      [/email|identifier/i, 'sample@example.com'],
      [/phone/i, '+493023125003'],
      [/password/i, PASSWORD],
    ];
    const known = (name) => texts.find(([pattern]) => pattern.test(name))?.[1];
    const tokens = { owner: OFFICE_API_KEY, dispatcher: OFFICE_API_KEY, hand_in: agent.login.handInToken };
    const token = tokens[endpoint.access[0]] ?? agent.login.accessToken;
    const ordinary = Object.fromEntries(parts.map((part) => [part, ordinaryValue(endpoint[part], known)]));
    const pathOf = ({ params, query }) =>
      `${path.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(params[name]))}?${new URLSearchParams(query)}`;

    await check({
      route,
      endpoint,
      parts,
      known,
      send: (input) =>
        callerAt(url, token).send(method, pathOf({ ...ordinary, ...input }), { ...ordinary, ...input }.body),
      sendRaw: (type, body) =>
        fetch(url + pathOf(ordinary), {
          method,
          body,
          headers: { authorization: `Bearer ${token}`, 'content-type': type },
        }),
    });
    // A required field would turn away the agents that later endpoints need.
    if (route === 'PUT /office/signup-template') await callerAt(url, token).put(path, { name: 'Riders', fields: [] });
  }
}

test('input that breaks a schema gets a 4xx that names the field', async () => {
  await forEachEndpoint(async ({ route, endpoint, parts, known, send }) => {
    for (const part of parts) {
      for (const [value, field] of brokenValues(endpoint[part], known, part !== 'body')) {
        const { status, body } = await send({ [part]: value });
        const label = `${route} with ${part} ${JSON.stringify(value).slice(0, 200)}`;
        expect
          .soft({ status, detail: body.detail }, label)
          .toEqual({ status: 422, detail: expect.stringContaining(field) });
      }
    }
  });
});

test('a body that cannot be read gets a 4xx with the cause', async () => {
  const unreadable = [
    ['application/json', '{"name": "cut of'],
    ['application/json', '{"__proto__": {"role": "owner"}}'],
    ['application/json', '['.repeat(20_000) + ']'.repeat(20_000)],
    ['application/xml', '<task/>'],
    ['multipart/form-data', 'no boundary'],
    [
      'multipart/form-data; boundary=x',
      '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut of',
    ],
  ];
  await forEachEndpoint(async ({ route, endpoint, sendRaw }) => {
    for (const [type, text] of endpoint.body ? unreadable : []) {
      const { status, detail } = await (await sendRaw(type, text)).json();
      expect.soft(`${status} ${detail}`, `${route} with ${type} ${text.slice(0, 20)}`).toMatch(/^4\d\d \w/);
    }
  });
});

test(`odd input within a schema never makes the server fail (seed ${SEED})`, async () => {
  await forEachEndpoint(async ({ route, endpoint, parts, known, send }) => {
    const inputs = fc.record({
      ...Object.fromEntries(parts.map((part) => [part, oddValues(endpoint[part], known)])),
      ...(endpoint.body === 'file' && { body: fc.uint8Array().map((bytes) => fileForm(bytes)) }),
    });
    for (const input of await fc.sample(inputs, { seed: SEED, numRuns: endpoint.body === 'file' ? 2 : RUNS })) {
      expect.soft((await send(input)).status, `${route} with ${JSON.stringify(input).slice(0, 600)}`).toBeLessThan(500);
    }
  });
});
