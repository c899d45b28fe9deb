import type { Router } from '../http/router.ts';
import type { Services } from '../services.ts';
import { officeActor } from '../tasks/office/change.ts';
import { assignPlan, previewPlan } from './day-plan.ts';

export function dispatchRoutes(route: Router, services: Services): void {
  route('POST /office/plan/preview', async ({ body }) => ({ rounds: await previewPlan(services, body) }));
  route('POST /office/plan/assign', ({ caller, body }) => assignPlan(services, body, officeActor(caller)));
}
