import type { Point, Stop } from '@field-agent/domain';
import { useEffect, useState } from 'react';
import { routePlanner } from '../../../settings';
import type { Route } from './route-planner';

async function planThrough(points: Point[]): Promise<Route | undefined> {
  const legs = await Promise.all(
    points.flatMap((from, index) => {
      const to = points[index + 1];
      return to ? [routePlanner.route(from, to)] : [];
    }),
  );
  if (legs.length === 0) return undefined;
  return {
    distance: legs.reduce((sum, leg) => sum + leg.distance, 0),
    geometry: { type: 'LineString', coordinates: legs.flatMap((leg) => leg.geometry.coordinates) },
  };
}

/** The way through the stops that have a position, in their order. */
export function useRoute(stops: readonly Stop[]): Route | undefined {
  // As text, so that a new array of the same stops is not planned again.
  const way = JSON.stringify(stops.flatMap((stop) => stop.point ?? []));
  const [planned, setPlanned] = useState<{ way: string; route: Route | undefined }>();
  useEffect(() => {
    let wanted = true;
    planThrough(JSON.parse(way) as Point[]).then((route) => wanted && setPlanned({ way, route }), console.warn);
    return () => void (wanted = false);
  }, [way]);
  return planned?.way === way ? planned.route : undefined;
}
