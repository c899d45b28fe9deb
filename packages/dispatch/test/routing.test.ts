import { distanceMetres, MINUTE, toIso, USUAL_SPEEDS } from '@field-agent/domain';
import { describe, expect, test } from 'vitest';
import { timeOf } from '../../../bench/dispatch/day.ts';
import { madeUpAgents, madeUpTasks, nearestNeighbourMetres, TOWN_CENTRE } from '../../../bench/dispatch/made-up.ts';
import { orderStops, planDay } from '../src/index.ts';
import { exactRoute } from '../src/routing/exact.ts';
import { timeRoute } from '../src/routing/route.ts';
import { stopsLeft, toProblem } from '../src/routing/stops.ts';

const now = timeOf(0);
const SPEED = (USUAL_SPEEDS.van * 1000) / 60;
const order = (tasks, position = TOWN_CENTRE) =>
  orderStops({ position, now, vehicle: 'van', speeds: USUAL_SPEEDS, tasks });
const named = (stops) => stops.map(({ kind, task }) => `${kind} ${task.id}`);
const plan = (tasks, agents) => planDay({ startsAt: now, speeds: USUAL_SPEEDS, agents, tasks });

function costOf(stops) {
  let [place, clock, cost, work] = [TOWN_CENTRE, -4, 0, 0];
  for (const { point, opensAt, dueAt, kind, task } of stops) {
    const ride = distanceMetres(place, point) / SPEED;
    clock = Math.max(0, clock + work + (ride && ride + 4), (opensAt - now) / MINUTE);
    cost += ride + 1000 * Math.max(0, clock - (dueAt - now) / MINUTE);
    place = point;
    work = kind === 'drop' && task.serviceVisit ? 30 : 0;
  }
  return cost + clock / 4;
}

function leastOfEveryOrder(left, done = []) {
  if (left.length === 0) return costOf(done);
  const possible = left.filter(
    (stop) => stop.kind === 'pickup' || !left.some((other) => other !== stop && other.task === stop.task),
  );
  return Math.min(
    ...possible.map((next) =>
      leastOfEveryOrder(
        left.filter((stop) => stop !== next),
        [...done, next],
      ),
    ),
  );
}

function expectEachStopOncePickupsFirst(rounds, tasks) {
  expect(rounds.flatMap(named).sort()).toEqual(named(tasks.flatMap(stopsLeft)).sort());
  for (const stops of rounds) {
    const early = stops.filter(
      ({ kind, task }, at) => kind === 'pickup' && !stops.slice(at + 1).some((stop) => stop.task === task),
    );
    expect(early).toEqual([]);
  }
}

describe("an agent's stops", () => {
  test.for([
    { tasks: 7 },
    { tasks: 7, window: 45, spread: 90 },
    { tasks: 7, window: 0 },
    { tasks: 7, window: 90, spread: 120, visits: true },
    { tasks: 4, pickups: 'own', window: 90, spread: 120, visits: true },
    { tasks: 4, pickups: 'own', window: 60, spread: 120 },
    { tasks: 4, pickups: 'depot', window: 60, spread: 60 },
  ])('are in the best of all orders: %o', (shape) => {
    for (let seed = 0; seed < 8; seed++) {
      const stops = order(
        madeUpTasks(seed, shape).map((task, at) => ({ ...task, serviceVisit: shape.visits && at % 3 > 0 })),
      );
      expect(costOf(stops)).toBeCloseTo(leastOfEveryOrder(stops), 4);
    }
  });

  test.for([
    [{ tasks: 12, window: 90, spread: 120 }, 1e-6],
    [{ tasks: 6, pickups: 'own' }, 1e-6],
    [{ tasks: 16 }, 0.02],
    [{ tasks: 16, window: 120, spread: 200 }, 0.02],
    [{ tasks: 7, pickups: 'own' }, 0.02],
  ])('come close to the exact order: %o', ([shape, gap]) => {
    for (let seed = 0; seed < 6; seed++) {
      const tasks = madeUpTasks(seed, shape);
      const start = { position: TOWN_CENTRE, metresPerMinute: SPEED, shiftEndsAt: null };
      const { problem } = toProblem(tasks.map(stopsLeft), [start], now);
      const cost = costOf(order(tasks));
      const exact = exactRoute(problem, { ...timeRoute(problem, problem.riders[0], []), cost: cost + 1 });
      expect(Math.abs(cost / exact.cost - 1)).toBeLessThan(gap);
    }
  });

  test('keep each pickup before its drop on a long round', () => {
    const tasks = madeUpTasks(1, { tasks: 50, pickups: 'own' });
    expectEachStopOncePickupsFirst([order(tasks, null)], tasks);
  });

  test('leave out what is done, begin with a missing proof, and find a place for stops without coordinates', () => {
    const [ended, carried, delivered, noDrop, noPickup] = madeUpTasks(1, { tasks: 5, pickups: 'own' });
    const stops = order([
      { ...ended, status: 'cancelled' },
      { ...carried, status: 'picked_up' },
      { ...delivered, status: 'delivered' },
      { ...noDrop, dropLat: null, dropLng: null },
      { ...noPickup, pickupLat: null, pickupLng: null },
    ]);

    expect(named(stops).sort()).toEqual(['drop t1', 'drop t2', 'drop t3', 'drop t4', 'pickup t3', 'pickup t4']);
    expect(named(stops).join()).toMatch(/^drop t2,.*pickup t4,drop t4.*,drop t3$/);
    expect(stops.at(-1).metres).toBeNull();
    expect(order([])).toEqual([]);
  });

  test('begin with a visit that is being worked, and fill a wait with one that has no coordinates', () => {
    const [working, unpinned, afternoon] = madeUpTasks(1, { tasks: 3, window: 480 }).map((task) => ({
      ...task,
      serviceVisit: true,
    }));
    const nowhere = { dropLat: null, dropLng: null };
    const stops = order([
      { ...afternoon, scheduledStart: toIso(timeOf(300)), scheduledEnd: toIso(timeOf(360)) },
      { ...unpinned, ...nowhere },
      { ...working, ...nowhere, status: 'picked_up' },
    ]);

    expect(named(stops)).toEqual(['drop t0', 'drop t1', 'drop t2']);
    expect(stops.at(-1).expectedAt).toBe(timeOf(300));
  });

  test("put all of tomorrow's after today's", () => {
    const tomorrow = { scheduledStart: toIso(timeOf(1440)), scheduledEnd: toIso(timeOf(2000)) };
    const tasks = madeUpTasks(2, { tasks: 6, pickups: 'depot', window: 600 });
    const stops = order(tasks.map((task, at) => (at % 2 ? task : { ...task, ...tomorrow })));
    expect(stops.map(({ dueAt }) => dueAt)).toEqual([...Array(6).fill(timeOf(600)), ...Array(6).fill(timeOf(2000))]);
  });
});

describe("a day's plan", () => {
  test('is even, and at least 15% shorter than going to the nearest stop each time', () => {
    const [tasks, agents] = [madeUpTasks(1, { tasks: 120 }), madeUpAgents(6, 'homes')];
    const rounds = plan(tasks, agents);

    expect(Math.max(...rounds.map(({ stops }) => stops.length))).toBeLessThanOrEqual(21);
    expect(rounds.reduce((sum, { metres }) => sum + metres, 0)).toBeLessThan(
      0.85 * nearestNeighbourMetres(tasks, agents),
    );
  });

  test('keeps to windows and shifts, leaves held tasks with their agent, and shares out those without coordinates', () => {
    const nowhere = {
      pickupLat: null,
      pickupLng: null,
      dropLat: null,
      dropLng: null,
      scheduledEnd: toIso(timeOf(900)),
    };
    const changes = [{ agentId: 'a1' }, { agentId: 'a2' }, { ...nowhere, agentId: 'a2' }, nowhere];
    const tasks = madeUpTasks(1, { tasks: 20, pickups: 'own', window: 120, spread: 300 }).map((task, at) => ({
      ...task,
      ...changes[at],
    }));
    const agents = madeUpAgents(4, 'homes');
    agents[0].shiftEndsAt = timeOf(180);

    const rounds = plan(tasks, agents).map(({ stops }) => stops);

    expectEachStopOncePickupsFirst(rounds, tasks);
    expect(rounds.flat().filter(({ late, expectedAt, opensAt }) => late || expectedAt < opensAt)).toEqual([]);
    expect(rounds[0].findLast(({ point }) => point).expectedAt).toBeLessThanOrEqual(timeOf(180));
    expect(named(rounds[1])).toContain('drop t0');
    expect(named(rounds[2])).toEqual(expect.arrayContaining(['drop t1', 'drop t2']));
  });
});
