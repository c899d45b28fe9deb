import type { Router } from '../http/router.ts';
import type { Services } from '../services.ts';
import { getOwnTask } from './assignments.ts';
import { handInStep, takeStep } from './take-step.ts';

export function taskRoutes(route: Router, services: Services): void {
  route('GET /tasks/{id}', ({ caller, params }) => getOwnTask(services, caller.id, params.id));
  route('POST /tasks/{id}/status', ({ caller, params, body }) =>
    takeStep(services, { ...body, agentId: caller.id, taskId: params.id }),
  );
  route('POST /tasks/{id}/hand-in', ({ caller, params, body }) =>
    handInStep(services, caller, { ...body, agentId: caller.id, taskId: params.id }),
  );
}
