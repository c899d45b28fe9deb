import type { SyncPage } from '@field-agent/contract';
import { toIso } from '@field-agent/domain';
import type { Router, Written } from '../http/router.ts';
import type { Services } from '../services.ts';
import { readSyncPage, shortEpoch } from './pages.ts';

export function syncRoutes(route: Router, services: Services): void {
  route('GET /sync', async ({ caller, query, reply }) => {
    const { tasks, ...page } = await readSyncPage(services, caller.id, query.after);
    // Tasks are stored as the JSON that goes out. Reading and writing it again would be most of this endpoint's work.
    const rest = String(reply.serializeInput({ ...page, tasks: [] }, '2xx'));
    void reply.type('application/json; charset=utf-8');
    return rest.replace('"tasks":[]', () => `"tasks":[${tasks.join()}]`) as Written<SyncPage>;
  });
  route('GET /time', () => ({ serverTime: toIso(services.clock()), epoch: shortEpoch(services.settings) }));
}
