import type { Router } from '../http/router.ts';
import type { Services } from '../services.ts';
import { recordHandIn } from './entries.ts';
import { listCashEntries, listCashHolders } from './queries.ts';

export function cashRoutes(route: Router, services: Services): void {
  const { db } = services;
  route('GET /office/cash', async () => ({ agents: await listCashHolders(db, { withSettled: true }) }));
  route('GET /office/agents/{id}/cash', ({ params, query }) => listCashEntries(db, params.id, query));
  route('POST /office/agents/{id}/cash', ({ caller, params, body }) =>
    recordHandIn(services, params.id, body, caller.name),
  );
}
