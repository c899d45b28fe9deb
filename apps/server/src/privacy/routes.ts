import type { Router } from '../http/router.ts';
import type { Services } from '../services.ts';
import { eraseCustomers, findCustomerTasks } from './erase.ts';

export function privacyRoutes(route: Router, services: Services): void {
  route('GET /office/erasures/matches', async ({ query }) => ({
    tasks: await findCustomerTasks(services, query.customer),
  }));
  route('POST /office/erasures', async ({ body }) => ({ erased: await eraseCustomers(services, body.taskIds) }));
}
