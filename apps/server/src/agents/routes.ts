import type { Router } from '../http/router.ts';
import type { Services } from '../services.ts';
import { approveAgent, changeOwnProfile } from './profile.ts';
import { getAgent, listAgents } from './queries.ts';

export function agentRoutes(route: Router, services: Services): void {
  route('GET /me', ({ caller }) => getAgent(services.db, caller.id));
  route('PATCH /me', ({ caller, body }) => changeOwnProfile(services, caller.id, body));
  route('PUT /me/position', ({ caller, body }) => {
    services.positions.report(caller.id, body);
    return {};
  });
  route('GET /office/agents', async () => ({ agents: await listAgents(services.db) }));
  route('GET /office/agents/{id}', ({ params }) => getAgent(services.db, params.id));
  route('POST /office/agents/{id}/approve', ({ params }) => approveAgent(services, params.id));
}
