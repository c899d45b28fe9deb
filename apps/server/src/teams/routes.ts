import type { Router } from '../http/router.ts';
import type { Services } from '../services.ts';
import { addTeam, changeTeam, listTeams, removeTeam } from './teams.ts';

export function teamRoutes(route: Router, services: Services): void {
  route('GET /office/teams', async () => ({ teams: await listTeams(services) }));
  route('POST /office/teams', ({ body }) => addTeam(services, body));
  route('PATCH /office/teams/{id}', ({ params, body }) => changeTeam(services, params.id, body));
  route('DELETE /office/teams/{id}', ({ params }) => removeTeam(services, params.id));
}
