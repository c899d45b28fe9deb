import { EARTH_RADIUS_METRES, type Point, RADIANS_PER_DEGREE } from '@field-agent/domain';

/** Metres from the Earth's centre. A round measures millions of distances, and these need no trigonometry. */
export type Spot = { x: number; y: number; z: number };

/** Taken for a ride with an end that has no coordinates. */
const UNKNOWN_METRES = 3000;

export function toSpot({ lat, lng }: Point): Spot {
  const fromAxis = EARTH_RADIUS_METRES * Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    x: fromAxis * Math.cos(lng * RADIANS_PER_DEGREE),
    y: fromAxis * Math.sin(lng * RADIANS_PER_DEGREE),
    z: EARTH_RADIUS_METRES * Math.sin(lat * RADIANS_PER_DEGREE),
  };
}

export function metresBetween(from: Spot | null, to: Spot | null): number {
  if (!from || !to) return UNKNOWN_METRES;
  const x = from.x - to.x;
  const y = from.y - to.y;
  const z = from.z - to.z;
  return Math.sqrt(x * x + y * y + z * z);
}
