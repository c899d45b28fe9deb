import type { Outlook } from './outlook.ts';
import type { Round } from './round.ts';
import { metresBetween, type Spot, toSpot } from './spots.ts';
import { WEIGHTS } from './weights.ts';

/** What an agent's time and place are worth to the orders that have yet to come. */
export type Market = { now: number; minutePrice: number; metresFromDemand(spot: Spot | null): number };

/** Further than this from every pickup, one place is as bad as another. */
const TOWN_METRES = 15_000;

export function marketOf({ now, recentPickups }: Round, fleet: Outlook[], dueSoon: number): Market {
  const pickups = recentPickups.map(toSpot);
  const load = fleet.reduce((sum, { agent }) => sum + agent.held.length, dueSoon) / fleet.length;
  const pull = (metres: number): number => Math.exp(-Math.min(metres, TOWN_METRES) / WEIGHTS.reach);
  let w = pickups.map((at) =>
    WEIGHTS.scarce ? (0.3 + fleet.reduce((s, o) => s + pull(metresBetween(o.place, at)), 0)) ** -WEIGHTS.scarce : 1,
  );
  const total = w.reduce((a, b) => a + b, 0);
  return {
    now,
    minutePrice: WEIGHTS.agentTime * Math.min(load, WEIGHTS.cap) ** WEIGHTS.power,
    // A mean in which the nearer pickups count for more.
    metresFromDemand(spot) {
      if (!spot || pickups.length === 0) return 0;
      const mean = pickups.reduce((sum, at, i) => sum + (w[i] ?? 0) * pull(metresBetween(spot, at)), 0) / total;
      return -WEIGHTS.reach * Math.log(mean);
    },
  };
}
