import type { Point } from '@field-agent/domain';

/** As GeoJSON orders them. */
export type Coordinates = [lng: number, lat: number];

export type Route = {
  /** In metres. */
  distance: number;
  geometry: { type: 'LineString'; coordinates: Coordinates[] };
};

export interface RoutePlanner {
  route(from: Point, to: Point): Promise<Route>;
}
