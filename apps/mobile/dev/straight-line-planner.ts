import { distanceMetres } from '@field-agent/domain';
import type { RoutePlanner } from '../src/features/map/route-planner';

export const straightLinePlanner: RoutePlanner = {
  route: async (from, to) => ({
    distance: distanceMetres(from, to),
    geometry: { type: 'LineString', coordinates: [from, to].map(({ lng, lat }) => [lng, lat]) },
  }),
};
