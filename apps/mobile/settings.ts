// What a build is told by its environment. Expo writes these values into the bundle.
import { straightLinePlanner } from './dev/straight-line-planner';
import type { RoutePlanner } from './src/features/map/route-planner';

const ROUTE_PLANNERS: Record<string, RoutePlanner> = { 'straight-line': straightLinePlanner };

function plannerNamed(name: string): RoutePlanner {
  const planner = ROUTE_PLANNERS[name];
  if (planner) return planner;
  throw new Error(`EXPO_PUBLIC_ROUTE_PLANNER is "${name}". Use one of: ${Object.keys(ROUTE_PLANNERS).join(', ')}.`);
}

export const routePlanner: RoutePlanner = plannerNamed(process.env.EXPO_PUBLIC_ROUTE_PLANNER || 'straight-line');

export const mapboxToken: string | undefined = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
