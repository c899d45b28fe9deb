import { SERVER_MARK } from '@field-agent/contract/client';
import { SECOND } from '@field-agent/domain';
import { expect, test, vi } from 'vitest';
import { DELIVERED } from '../../../simulation/link.ts';
import { givenRoad } from './support/road.ts';

const BUSY_FOR_A_MINUTE = {
  status: 503,
  header: (name) => ({ [SERVER_MARK]: '1', 'retry-after': '60' })[name] ?? null,
  text: JSON.stringify({ code: 'unavailable' }),
};

function recordRequests({ link }, instead) {
  const seen = [];
  link.fateOf = ({ path }) => seen.push(/\w+(?=\?|$)/.exec(path)[0]) && { ...DELIVERED, instead };
  return seen;
}

test('sync, socket, position and queue all stay away for as long as a busy server asks', async () => {
  const road = await givenRoad();
  const task = await road.givenTask();
  const requests = recordRequests(road, BUSY_FOR_A_MINUTE);
  const openSocket = vi.spyOn(road.link, 'openSocket');

  await road.workUntil(task, 'started');
  road.server.sockets.emit('stopped');
  await road.time.pass(SECOND);
  await road.app.sync();
  expect(await road.app.reportPosition({ lat: 52.5, lng: 13.4 })).toBe(false);
  await road.time.pass(58 * SECOND);
  expect(requests).toEqual(['status', 'sync']);
  expect(openSocket).not.toHaveBeenCalled();

  road.link.fateOf = () => DELIVERED;
  await road.time.pass(65 * SECOND);
  expect((await road.officeTask(task)).status).toBe('started');
  expect(openSocket).toHaveBeenCalledOnce();
  expect(road.app.view.isReachable()).toBe(true);
});

test('a phone does not fetch its own step again, but does fetch what the office changed beside it', async () => {
  const road = await givenRoad();
  const task = await road.givenTask();
  await road.settle();
  const requests = recordRequests(road);

  await road.workUntil(task, 'picked_up');
  await road.settle();
  expect(requests).toEqual(['status', 'status', 'status']);

  await road.workUntil(task, 'delivered');
  await road.time.pass(40);
  await road.server.call('PATCH /office/tasks/{id}', { params: { id: task.id }, body: { dispatchNotes: 'Ring' } });
  await road.time.pass(2 * SECOND);
  expect(road.shown(task)).toMatchObject({ status: 'delivered', dispatchNotes: 'Ring' });
});
