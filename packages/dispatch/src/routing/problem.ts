// oxlint-disable typescript/no-non-null-assertion -- Stops index the tables that numbered them.
import { distanceMetres, type Point } from '@field-agent/domain';
import { STOP_MINUTES } from '../travel.ts';

/** A route costs its minutes of riding, plus these for each minute late and each minute until its last stop. */
export const LATE_WEIGHT = 1000;
export const FINISH_WEIGHT = 0.25;

/** The start counts as a stop that ends at minute 0. */
export const START_BEGINS: number = -STOP_MINUTES;

/** One task's stops, by number: `first` comes before `second`, on the same route. With a `rider`, on theirs. */
export type Job = {
  first: number;
  second: number | null;
  rider: Rider | undefined;
  /** The only routes that may take it, and how many stops each of them may then have. */
  team?: { routes: number[]; mostStopsEach: number };
};

export type Rider = { start: number; metresPerMinute: number; shiftEnd: number };

/** Places are numbered, the stops first and then the riders' starts. Times are minutes from setting out. */
export type Problem = {
  metres: Float64Array[];
  opens: number[];
  due: number[];
  jobs: Job[];
  riders: Rider[];
  mostStopsEach: number;
  /** Stops looked at so far. Unlike time, this ends a search at the same point on every machine. */
  effort: number;
};

export function lastStop({ first, second }: Job): number {
  return second ?? first;
}

/** From the beginning of one stop to reaching the next. Stops at one place share their time. */
export function legMinutes(ride: number): number {
  return ride > 0 ? STOP_MINUTES + ride : 0;
}

/** A rider whose start is unknown is no distance from anywhere, so their route begins where that is best. */
export function distanceTable(places: readonly (Point | null)[]): Float64Array[] {
  const table = places.map(() => new Float64Array(places.length));
  places.forEach((from, row) => {
    if (!from) return;
    for (let column = 0; column < row; column++) {
      const to = places[column];
      if (to) table[row]![column] = table[column]![row] = distanceMetres(from, to);
    }
  });
  return table;
}
