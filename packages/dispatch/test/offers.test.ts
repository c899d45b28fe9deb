import { USUAL_SPEEDS } from '@field-agent/domain';
import { expect, test } from 'vitest';
import { pointOf, timeOf } from '../../../bench/dispatch/day.ts';
import { madeUpDay } from '../../../bench/dispatch/made-up.ts';
import { decideAtOnce, nearest, product, simulateDay } from '../../../bench/dispatch/simulate.ts';

const now = timeOf(0);
/** Everything lies along one street, with the merchant at metre 0. */
const at = (x) => pointOf({ x, y: 1000 });

const task = (id, rest) => ({
  id,
  pickup: { address: 'Sample Pharmacy', point: at(0) },
  drop: at(2000),
  serviceVisit: false,
  readyAt: null,
  scheduledStart: now,
  scheduledEnd: timeOf(60),
  excludedAgentIds: new Set(),
  ...rest,
});
const agent = (id, x, rest) => ({
  id,
  vehicle: 'scooter',
  position: x === null ? null : { ...at(x), at: now },
  idleSince: now,
  shiftEndsAt: null,
  held: [],
  ...rest,
});
const carryingTo = (x) => ({ held: [task('held', { drop: at(x), status: 'picked_up', statusAt: timeOf(-10) })] });
const decide = (tasks, agents) => decideAtOnce({ now, tasks, agents, speeds: USUAL_SPEEDS, recentPickups: [at(0)] });
const chosen = (tasks, agents) => decide(tasks, agents).offers.map((offer) => offer.agentId);

test.for([
  ['is nearer', agent('other', 900), agent('right', 400)],
  ['is nearer by a few steps', agent('other', 200), agent('right', 100)],
  ['is further but faster', agent('other', 3000, { vehicle: 'bike' }), agent('right', 3500, { vehicle: 'car' })],
  ['has waited longer', agent('other', 500), agent('right', 500, { idleSince: timeOf(-5) })],
  [
    'has waited longer, when nobody has a position',
    agent('other', null),
    agent('right', null, { idleSince: timeOf(-5) }),
  ],
  ['is about to finish next door', agent('other', 6000), agent('right', 300, carryingTo(200))],
  ['is free, while the nearer has far to go', agent('other', 100, carryingTo(9000)), agent('right', 3000)],
  [
    'is far, while the nearer position is stale',
    agent('other', 0, { position: { ...at(0), at: timeOf(-30) } }),
    agent('right', 25_000),
  ],
  ['can be there before their shift ends', agent('other', 2000, { shiftEndsAt: timeOf(5) }), agent('right', 4000)],
])('a ready task goes at once to the agent who %s', ([, other, right]) => {
  expect(chosen([task('t')], [other, right])).toEqual(['right']);
  expect(chosen([task('t')], [right, other])).toEqual(['right']);
});

test('tasks are matched together, so the first does not take the only agent near the second', () => {
  const tasks = [
    task('first'),
    task('second', { pickup: { address: 'Sample Bakery', point: at(2000) }, drop: at(5000) }),
  ];
  tasks[0].drop = at(-4000);
  expect(decide(tasks, [agent('between', 900), agent('outside', -1200)]).offers).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ taskId: 'first', agentId: 'outside' }),
      expect.objectContaining({ taskId: 'second', agentId: 'between' }),
    ]),
  );
});

test('a task is held back until its agent has to set out', () => {
  const agents = [agent('a', 1500)];
  expect(decide([task('t', { readyAt: timeOf(20) })], agents)).toEqual({
    offers: [],
    waits: [{ taskId: 't', why: 'too_early' }],
  });
  expect(chosen([task('t', { scheduledStart: timeOf(180) })], agents)).toEqual([]);
  expect(chosen([task('t', { readyAt: timeOf(7) })], agents)).toEqual(['a']);
});

test('orders from one merchant share a trip, as far as the vehicle has room', () => {
  const tasks = ['1', '2', '3', '4', '5'].map((id) => task(id));
  expect(chosen(tasks, [agent('a', 500, { vehicle: 'bike' })])).toHaveLength(3);
  expect(chosen(tasks, [agent('a', 500, { vehicle: 'car' })])).toHaveLength(5);
});

test('a rush at one merchant is all offered in one round while agents are free', () => {
  const tasks = Array.from({ length: 200 }, (_, index) => task(`t${index}`, { drop: at(index * 40 - 4000) }));
  const agents = Array.from({ length: 300 }, (_, index) => agent(`a${index}`, index * 30));
  expect(new Set(decide(tasks, agents).offers.map((offer) => offer.taskId)).size).toBe(200);
});

test('tasks without coordinates are shared out among agents without positions', () => {
  const tasks = ['1', '2'].map((id) => task(id, { pickup: { address: `Shop ${id}`, point: null }, drop: null }));
  expect(chosen(tasks, [agent('a', null), agent('b', null)]).sort()).toEqual(['a', 'b']);
});

test.for([
  ['nobody_available', []],
  ['all_asked', [agent('asked', 0)]],
  ['shifts_end', [agent('asked', 0), agent('a', 5000, { shiftEndsAt: timeOf(5) })]],
  ['agent_busy', [agent('asked', 0), agent('a', 0, carryingTo(9000))]],
])('a task that waits says why: %s', ([why, agents]) => {
  expect(decide([task('t', { excludedAgentIds: new Set(['asked']) })], agents)).toMatchObject({
    offers: [],
    waits: [{ why }],
  });
});

test("a busy made-up day has under half of nearest-agent's avoidable delay, with less riding", () => {
  const day = madeUpDay(1, { orders: 150, restaurants: 10, couriers: 25, minutes: 180, side: 6000 });
  const [ours, usual] = [product, nearest].map((dispatch) => simulateDay(day, dispatch));
  expect(ours.undelivered).toBe(0);
  expect(ours.avoidableDelay).toBeLessThan(usual.avoidableDelay / 2);
  expect(ours.metresPerOrder).toBeLessThan(usual.metresPerOrder);
});

test('among agents without positions, the busy do not crowd out the idle', () => {
  const times = (length, make) => Array.from({ length }, (_, index) => make(index));
  const fullTrip = (id) => times(4, (index) => task(`${id} ${index}`, { status: 'accepted', statusAt: now }));
  const busy = times(20, (index) => agent(`busy ${index}`, null, { idleSince: timeOf(-30), held: fullTrip(index) }));
  const idle = times(5, (index) => agent(`idle ${index}`, null));
  const ready = times(5, (index) => task(`ready ${index}`));

  expect(chosen(ready, [...busy, ...idle])).toEqual(times(5, () => expect.stringContaining('idle')));
});
