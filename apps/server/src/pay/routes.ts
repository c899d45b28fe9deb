import type { Router } from '../http/router.ts';
import type { Services } from '../services.ts';
import { sumEarnings } from './lines.ts';

export function payRoutes(route: Router, services: Services): void {
  route('GET /office/agents/{id}/earnings', async ({ params, query }) => ({
    totals: await sumEarnings(services, params.id, query),
  }));
}
