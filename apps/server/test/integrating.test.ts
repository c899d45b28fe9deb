import { PROBLEMS } from '@field-agent/contract';
import { expect, test } from 'vitest';
import { OFFICE_API_KEY, SAMPLE_TASK } from './support/fleet.ts';
import { givenServer } from './support/server.ts';

test('the reference has every problem code, one name for each operation, and one type for a task', async () => {
  const { body } = await (await givenServer()).stranger.get('/openapi.json');
  const operations = Object.values(body.paths).flatMap(Object.values);
  const described = body.info.description + JSON.stringify(operations);

  expect(Object.keys(PROBLEMS).filter((code) => !described.includes(`\`${code}\``))).toEqual([]);
  expect(new Set(operations.map(({ operationId }) => operationId)).size).toBe(operations.length);
  expect(body.paths['/office/tasks/{id}/assign'].post).toMatchObject({
    operationId: 'postOfficeTasksByIdAssign',
    responses: { 200: { content: { 'application/json': { schema: { $ref: '#/components/schemas/OfficeTask' } } } } },
  });
});

test("a first try's mistakes are each told how to mend them", async () => {
  const { url, office } = await givenServer();
  const headers = { authorization: `Bearer ${OFFICE_API_KEY}` };
  const asForm = await fetch(`${url}/office/tasks`, { method: 'POST', headers, body: new URLSearchParams('kind=x') });
  const mistyped = await office.post('/office/tasks', { ...SAMPLE_TASK, fee: 7.5, dropLat: '52.5', externalId: 7 });

  expect((await asForm.json()).detail).toContain('Content-Type: application/json');
  expect(mistyped.body.detail.split('; ')).toEqual([
    'dropLat must be a number or null',
    'fee must be a decimal string such as "7.50"',
    'externalId must be a string or null',
  ]);
  expect((await office.get('/me')).body.detail).toBe('This needs the role agent, and the token has owner');
  expect((await office.get('/office/tasks?after=2')).body.fields).toMatchObject([{ field: 'after' }]);
});

test("a task is found by the caller's own id, or by its service code", async () => {
  const { office, givenTask } = await givenServer();
  const [first, second] = [await givenTask({ externalId: '#1' }), await givenTask({ externalId: '#10' })];
  const found = async (query) => (await office.get(`/office/tasks?${query}`)).body.tasks.map(({ id }) => id);

  expect(await found('externalId=%231')).toEqual([first.id]);
  expect(await found(`serviceCode=${second.serviceCode}`)).toEqual([second.id]);
  expect(await found('externalId=none')).toEqual([]);
});
