import type { Router } from '../http/router.ts';
import type { Services } from '../services.ts';
import { trackingLink } from './links.ts';
import { checkPin } from './pin.ts';
import { track } from './view.ts';

export function trackingRoutes(route: Router, services: Services): void {
  route('GET /tracking/{token}', ({ params }) => track(services, params.token));
  route('POST /tasks/{id}/pin', ({ caller, params, body }) => checkPin(services, caller.id, params.id, body.pin));
  route('GET /office/tasks/{id}/tracking-link', ({ params }) => trackingLink(services, params.id));
}
