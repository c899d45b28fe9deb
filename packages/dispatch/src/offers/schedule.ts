import { MINUTE, VEHICLE_CAPACITY } from '@field-agent/domain';
import type { Market } from './market.ts';
import type { Outlook } from './outlook.ts';
import { metresBetween } from './spots.ts';
import { HALF_STOP, type Order, toTrip, type Trip } from './trips.ts';
import { WEIGHTS } from './weights.ts';

/** Further ahead than this, new orders will have overturned any plan. */
const MOST_TRIPS = 3;
/** The next minutes' orders are mostly known, so it is an agent's later minutes that unknown orders will miss. */
const PRICE_DOUBLES_AFTER = 60;

/** The trips pencilled in for one agent. An open trip that they already hold stays the first. */
export type Schedule = Outlook & {
  minutePrice: number;
  /** Metres from their `place` back to where orders come from. */
  remoteness: number;
  shiftEnd: number;
  /** Added for each order, so that an agent ranks behind those who are otherwise as good. */
  handicap: number;
  trips: Trip[];
  cost: number;
};

export type Way = { schedule: Schedule; trips: Trip[]; added: number };

export type Timing = { trip: Trip; free: number; ride: number; pickup: number };

export function toSchedule({ agent, speed, located, place, free, open }: Outlook, market: Market): Schedule {
  for (const order of open?.trip.orders ?? []) order.remoteness = market.metresFromDemand(order.to);
  const schedule = {
    agent,
    speed,
    located,
    place,
    free,
    open,
    minutePrice: market.minutePrice,
    remoteness: market.metresFromDemand(place),
    shiftEnd: ((agent.shiftEndsAt ?? Infinity) - market.now) / MINUTE,
    handicap: 0,
    trips: open ? [toTrip(open.trip, open.trip.orders, speed)] : [],
    cost: 0,
  };
  schedule.cost = costOf(schedule, schedule.trips);
  return schedule;
}

/** Time after the shift is no loss to later orders, so the far drops go to those who are about to go home. */
export function costOfAbsence({ minutePrice, shiftEnd, speed }: Schedule, free: number, remoteness: number): number {
  const away = Math.max(0, Math.min(shiftEnd, free + (WEIGHTS.rideBack * remoteness) / speed));
  return minutePrice * away * (1 + away / PRICE_DOUBLES_AFTER);
}

/** Infinite if a pickup would fall after the shift. Each trip's times are added to `timings`. */
export function costOf(schedule: Schedule, trips: Trip[], timings?: Timing[]): number {
  const { speed, shiftEnd, handicap } = schedule;
  let { place, free, open, remoteness } = schedule;
  let cost = open ? -handicap * open.trip.orders.length : 0;
  for (const trip of trips) {
    const metres = open ? 0 : metresBetween(place, trip.from);
    const ride = Math.ceil(metres / speed);
    if (open) free = open.arrival;
    const pickup = Math.max(trip.ready, free + ride + HALF_STOP);
    if (pickup > shiftEnd && trip.orders.length !== open?.trip.orders.length) return Infinity;
    timings?.push({ trip, free, ride, pickup });
    // Half of the rounding is given back, so that of two agents within one minute the nearer is ahead.
    const waited = Math.max(trip.ready, free + (ride + metres / speed) / 2 + HALF_STOP);
    for (const { after, due } of trip.drops) {
      cost += handicap + waited + after + WEIGHTS.late * Math.max(0, pickup + after - due);
    }
    cost += (WEIGHTS.riding * (metres + trip.metres)) / speed;
    free = pickup + trip.minutes;
    place = trip.to;
    remoteness = trip.remoteness;
    open = null;
  }
  return cost + costOfAbsence(schedule, free, remoteness);
}

export function setTrips(schedule: Schedule, trips: Trip[]): void {
  schedule.trips = trips;
  schedule.cost = costOf(schedule, trips);
}

/** An order can join a trip from its merchant that has room, or be a trip of its own. */
export function cheapestAddition(schedule: Schedule, alone: Trip): Way {
  const { trips, open, speed, agent } = schedule;
  const best = { schedule, trips, added: Infinity };

  function consider(at: number, replaced: number, trip: Trip): void {
    const changed = trips.slice(0, at);
    changed.push(trip);
    for (let next = trips[(at += replaced)]; next; next = trips[++at]) changed.push(next);
    const added = costOf(schedule, changed) - schedule.cost;
    if (added >= best.added) return;
    best.trips = changed;
    best.added = added;
  }

  for (let at = trips.length; at >= (open ? 1 : 0) && trips.length < MOST_TRIPS; at--) consider(at, 0, alone);
  trips.forEach((trip, at) => {
    if (trip.merchant !== alone.merchant || trip.orders.length >= VEHICLE_CAPACITY[agent.vehicle]) return;
    consider(at, 1, toTrip(trip, trip.orders.concat(alone.orders), speed));
  });
  return best;
}

export function without({ trips, speed }: Schedule, order: Order): Trip[] {
  const kept: Trip[] = [];
  for (const trip of trips) {
    const rest = trip.orders.filter((other) => other !== order);
    if (rest.length > 0) kept.push(rest.length === trip.orders.length ? trip : toTrip(trip, rest, speed));
  }
  return kept;
}
