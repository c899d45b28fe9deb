// Times here are minutes from now. A ride is reckoned in whole minutes, rounded up.
import { MINUTE } from '@field-agent/domain';
import { metresPerMinute, STOP_MINUTES, VISIT_MINUTES } from '../travel.ts';
import type { DispatchTask, Round } from './round.ts';
import { metresBetween, type Spot, toSpot } from './spots.ts';

/** Goods change hands half-way through a stop. */
export const HALF_STOP: number = STOP_MINUTES / 2;

export type Order = {
  id: string;
  /** Orders with the same merchant can share a trip. */
  merchant: string;
  from: Spot | null;
  to: Spot | null;
  ready: number;
  due: number;
  workMinutes: number;
  /** Metres from the drop back to where orders come from. */
  remoteness: number;
};

/** One pickup and its drops. `drops` and `minutes` count from the pickup. */
export type Trip = {
  merchant: string;
  from: Spot | null;
  to: Spot | null;
  ready: number;
  orders: Order[];
  drops: { after: number; due: number }[];
  minutes: number;
  metres: number;
  remoteness: number;
};

export function toOrder(task: DispatchTask, { now, speeds }: Round): Order {
  const { id, pickup, serviceVisit } = task;
  const to = task.drop && toSpot(task.drop);
  const from = pickup ? pickup.point && toSpot(pickup.point) : to;
  const place = pickup && `${pickup.address} ${pickup.point?.lat} ${pickup.point?.lng}`;
  const carrying = pickup ? metresBetween(from, to) / metresPerMinute('car', speeds) : 0;
  return {
    id,
    merchant: place && !serviceVisit ? place : id,
    from,
    to,
    ready: Math.max(((task.readyAt ?? -Infinity) - now) / MINUTE, (task.scheduledStart - now) / MINUTE - carrying),
    due: (task.scheduledEnd - now) / MINUTE,
    workMinutes: serviceVisit ? VISIT_MINUTES : 0,
    remoteness: 0,
  };
}

export function nearestFirst(from: Spot | null, orders: readonly Order[]): Order[] {
  if (orders.length < 2) return orders.slice();
  const next = orders.reduce((a, b) => (metresBetween(from, b.to) < metresBetween(from, a.to) ? b : a));
  const rest = orders.filter((order) => order !== next);
  return [next, ...nearestFirst(next.to, rest)];
}

export function toTrip({ merchant, from }: Order | Trip, orders: readonly Order[], speed: number): Trip {
  const inTurn = nearestFirst(from, orders);
  const trip: Trip = {
    merchant,
    from,
    to: from,
    ready: 0,
    orders: inTurn,
    drops: [],
    minutes: HALF_STOP,
    metres: 0,
    remoteness: 0,
  };
  for (const { to, ready, due, workMinutes, remoteness } of inTurn) {
    const metres = metresBetween(trip.to, to);
    const after = trip.minutes + Math.ceil(metres / speed) + HALF_STOP;
    trip.drops.push({ after, due });
    trip.minutes = after + workMinutes + HALF_STOP;
    trip.metres += metres;
    trip.ready = Math.max(trip.ready, ready);
    trip.to = to;
    trip.remoteness = remoteness;
  }
  return trip;
}
