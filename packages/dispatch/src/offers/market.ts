import type { Round } from './round.ts';
import { metresBetween, type Spot, toSpot } from './spots.ts';
import { WEIGHTS } from './weights.ts';

/** What an agent's time and place are worth to the orders that have yet to come. */
export type Market = { now: number; minutePrice: number; metresFromDemand(spot: Spot | null): number };

/** Further than this from every pickup, one place is as bad as another. */
const TOWN_METRES = 15_000;
const REACH_METRES = 4000;
const HIGHEST_LOAD = 2;

export function marketOf({ now, agents, recentPickups }: Round, waiting: number): Market {
  const pickups = recentPickups.map(toSpot);
  const load = agents.reduce((sum, { held }) => sum + held.length, waiting) / agents.length;
  return {
    now,
    minutePrice: WEIGHTS.agentTime * Math.min(load, HIGHEST_LOAD),
    // A mean in which the nearer pickups count for more.
    metresFromDemand(spot) {
      if (!spot || pickups.length === 0) return 0;
      let pull = 0;
      for (const at of pickups) pull += Math.exp(-Math.min(metresBetween(spot, at), TOWN_METRES) / REACH_METRES);
      return -REACH_METRES * Math.log(pull / pickups.length);
    },
  };
}
