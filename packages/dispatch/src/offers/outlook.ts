import { hasReached, MINUTE } from '@field-agent/domain';
import { metresPerMinute } from '../travel.ts';
import type { AvailableAgent, Round } from './round.ts';
import { metresBetween, type Spot, toSpot } from './spots.ts';
import { HALF_STOP, nearestFirst, type Order, toOrder, toTrip, type Trip } from './trips.ts';

const STALE_AFTER = 10 * MINUTE;

/** Where and when an agent will be done with what they hold. */
export type Outlook = {
  agent: AvailableAgent;
  speed: number;
  /** Their position is known, and not stale. */
  located: boolean;
  place: Spot | null;
  free: number;
  /** Their last trip, while it is not picked up and more orders can join it. */
  open: { trip: Trip; arrival: number } | null;
};

export function outlookOf(agent: AvailableAgent, round: Round): Outlook {
  const { position, held } = agent;
  const located = position !== null && round.now - position.at <= STALE_AFTER;
  const speed = metresPerMinute(agent.vehicle, round.speeds);
  const outlook: Outlook = { agent, speed, located, place: located ? toSpot(position) : null, free: 0, open: null };
  if (held.length > 0) {
    outlook.free = located ? (position.at - round.now) / MINUTE : -Infinity;
    followHeldTasks(outlook, round);
  }
  return outlook;
}

function followHeldTasks(outlook: Outlook, round: Round): void {
  const { agent, speed } = outlook;
  const carried: Order[] = [];
  const trips: Trip[] = [];
  for (const task of agent.held) {
    const order = toOrder(task, round);
    const pickedUp = hasReached(task.status, 'picked_up');
    const last = trips[trips.length - 1];
    if (pickedUp || !outlook.located) {
      outlook.free = Math.max(outlook.free, (task.statusAt - round.now) / MINUTE + (pickedUp ? HALF_STOP : 0));
    }
    if (task.status === 'delivered') continue;
    if (pickedUp) carried.push(order);
    else if (last?.merchant === order.merchant) trips[trips.length - 1] = toTrip(last, [...last.orders, order], speed);
    else trips.push(toTrip(order, [order], speed));
  }

  const arrived = agent.held.find((task) => task.status === 'arrived_merchant');
  if (arrived && carried.length === 0 && trips[0]?.orders.some((order) => order.id === arrived.id)) {
    outlook.place = trips[0].from;
    outlook.free = (arrived.statusAt - round.now) / MINUTE;
  }

  const arrivalAt = (spot: Spot | null): number => outlook.free + Math.ceil(metresBetween(outlook.place, spot) / speed);
  for (const { to, workMinutes } of nearestFirst(outlook.place, carried)) {
    outlook.free = Math.max(0, arrivalAt(to) + HALF_STOP + workMinutes) + HALF_STOP;
    outlook.place = to;
  }
  for (const trip of trips) {
    outlook.open = { trip, arrival: arrivalAt(trip.from) };
    outlook.free = Math.max(trip.ready, outlook.open.arrival + HALF_STOP) + trip.minutes;
    outlook.place = trip.to;
  }
  outlook.free = Math.max(0, outlook.free);
}
