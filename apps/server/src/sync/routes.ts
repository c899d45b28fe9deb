import { toIso } from '@field-agent/domain';
import type { Router } from '../http/router.ts';
import type { Services } from '../services.ts';
import { readSyncPage, shortEpoch } from './pages.ts';

export function syncRoutes(route: Router, services: Services): void {
  route('GET /sync', async ({ caller, query, reply }) => {
    const { tasks, ...page } = await readSyncPage(services, caller.id, query.after);
    // Tasks are stored as the JSON that goes out. Reading and writing it again would be most of this endpoint's work.
    void reply
      .type('application/json; charset=utf-8')
      .serializer((rest) =>
        String(reply.serializeInput(rest, '2xx')).replace('"tasks":[]', () => `"tasks":[${tasks.join()}]`),
      );
    return { ...page, tasks: [] };
  });
  route('GET /time', () => ({ serverTime: toIso(services.clock()), epoch: shortEpoch(services.settings) }));
}
