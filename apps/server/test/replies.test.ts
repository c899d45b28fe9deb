import { expect, test } from 'vitest';
import { callerAt } from './support/fleet.ts';
import { givenServer } from './support/server.ts';

test('short and long replies are compressed for those who ask, and for nobody else', async () => {
  const { url, givenAgent, givenTask } = await givenServer();
  const agent = await givenAgent();
  const task = await givenTask({ agent, customerName: 'Zoë 配達 🚲' });
  for (let count = 0; count < 5; count++) await givenTask({ agent, dispatchNotes: 'Ring twice. '.repeat(300) });
  const accepting = (encodings) => callerAt(url, agent.login.accessToken, undefined, { 'accept-encoding': encodings });

  for (const path of [`/tasks/${task.id}`, '/sync']) {
    const replies = await Promise.all(['br, gzip', 'identity', 'gzip;q=0'].map((each) => accepting(each).get(path)));
    expect(replies.map(({ headers }) => headers.get('content-encoding'))).toEqual(['gzip', null, null]);
    expect({ ...replies[0].body, serverTime: '' }).toEqual({ ...replies[1].body, serverTime: '' });
  }
});

test('a sync, which sends tasks as they are stored, holds exactly the fields of the contract', async () => {
  const { office, givenAgent, givenTask } = await givenServer();
  const agent = await givenAgent();
  const awkward = { agent, customerEmail: 'customer@example.com', customerName: `$& $' "tasks":[] \\ \n` };
  const edited = await givenTask({ ...awkward, status: 'picked_up' });
  await office.patch(`/office/tasks/${edited.id}`, { customerEmail: 'other@example.com', dispatchNotes: 'Ring' });
  await givenTask({ ...awkward, status: 'successful' });
  await givenTask(awkward);

  const { tasks } = (await agent.get('/sync')).body;

  expect(tasks).toHaveLength(3);
  for (const task of tasks) expect(task).toEqual((await agent.get(`/tasks/${task.id}`)).body);
});
