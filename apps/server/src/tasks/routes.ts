import type { Router } from '../http/router.ts';
import type { Services } from '../services.ts';
import { getOwnTask } from './assignments.ts';
import { takeStep } from './take-step.ts';

export function taskRoutes(route: Router, services: Services): void {
  route('GET /tasks/{id}', ({ caller, params }) => getOwnTask(services, caller.id, params.id));
  // The two differ only in who may call them, and in how much of the answer their schemas let out.
  for (const endpoint of ['POST /tasks/{id}/status', 'POST /tasks/{id}/hand-in'] as const) {
    route(endpoint, ({ caller, params, body }) =>
      takeStep(services, { ...body, agentId: caller.id, taskId: params.id }),
    );
  }
}
