import { toIso } from '@field-agent/domain';
import type { Router } from '../http/router.ts';
import type { Services } from '../services.ts';
import { readSyncPage } from './pages.ts';

export function syncRoutes(route: Router, services: Services): void {
  route('GET /sync', ({ caller, query }) => readSyncPage(services, caller.id, query.after));
  route('GET /time', () => ({ serverTime: toIso(services.clock()) }));
}
