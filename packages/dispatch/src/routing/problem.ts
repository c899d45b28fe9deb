import { distanceMetres, type Point } from '@field-agent/domain';
import { STOP_MINUTES } from '../travel.ts';

/** A route costs its minutes of riding, plus these for each minute late and each minute until its last stop. */
export const LATE_WEIGHT = 1000;
export const FINISH_WEIGHT = 0.25;

/** The start counts as a stop that ends at minute 0. */
export const START_BEGINS: number = -STOP_MINUTES;

/** A stop or a rider's start. Times are minutes from setting out. */
export type Place = {
  index: number;
  /** To each place, by its index. */
  metres: Float64Array;
  opens: number;
  due: number;
  /** Minutes of work that no other stop at this place shares. */
  work: number;
};

/** One task's stops: `first` comes before `second`, on the same route. With a `rider`, on theirs. */
export type Job = {
  first: Place;
  second: Place | null;
  rider: Rider | undefined;
  /** The only routes that may take it, and how many stops each of them may then have. */
  team?: { routes: number[]; mostStopsEach: number };
};

export type Rider = { start: Place; metresPerMinute: number; shiftEnd: number };

export type Problem = {
  /** In the order of their indexes, which come before those of the riders' starts. */
  stops: Place[];
  jobs: Job[];
  riders: Rider[];
  mostStopsEach: number;
  /** Stops looked at so far. Unlike time, this ends a search at the same point on every machine. */
  effort: number;
};

export function lastStop({ first, second }: Job): Place {
  return second ?? first;
}

/** From the beginning of one stop to reaching the next. Stops at one place share their time. */
export function legMinutes(ride: number): number {
  return ride > 0 ? STOP_MINUTES + ride : 0;
}

export function metresBetween(from: Place, to: Place): number {
  return from.metres[to.index] ?? 0;
}

/**
 * Gives a function that adds one of `count` places.
 * A rider whose start is unknown is no distance from anywhere, so their route begins where that is best.
 */
export function createPlaces(count: number): (point: Point | null, opens: number, due: number, work: number) => Place {
  const known: { point: Point; place: Place }[] = [];
  let index = 0;
  return (point, opens, due, work) => {
    const place = { index: index++, metres: new Float64Array(count), opens, due, work };
    if (!point) return place;
    for (const other of known) {
      place.metres[other.place.index] = other.place.metres[place.index] = distanceMetres(point, other.point);
    }
    known.push({ point, place });
    return place;
  };
}
