import type { Router } from '../http/router.ts';
import type { Services } from '../services.ts';
import { officeActor } from '../tasks/office/change.ts';
import { confirmAddressChange, requestAddressChange } from './addresses.ts';
import { deleteAccount } from './deletion.ts';
import { editAgent, inviteAgain, inviteAgent, inviteList, makeSignInCode } from './office.ts';
import { changeOwnProfile } from './profile.ts';
import { getAgent, getAgentForOffice, pageOfAgents } from './queries.ts';
import { searchRoster } from './roster.ts';
import { approveAgent, deactivateAgent } from './standing.ts';

export function agentRoutes(route: Router, services: Services): void {
  route('GET /me', ({ caller }) => getAgent(services.db, caller.id));
  route('PATCH /me', ({ caller, body }) => changeOwnProfile(services, caller.id, body));
  route('DELETE /me', ({ caller }) => deleteAccount(services, caller.id));
  route('POST /me/identifier', ({ caller, body }) => requestAddressChange(services, caller.id, body.identifier));
  route('POST /me/identifier/confirm', ({ caller, body }) => confirmAddressChange(services, caller.id, body.code));
  route('PUT /me/position', ({ caller, body }) => {
    services.positions.report(caller.id, body);
    return {};
  });

  route('GET /office/agents', ({ query }) => pageOfAgents(services.db, query));
  route('GET /office/roster', ({ query }) => searchRoster(services.db, query));
  route('POST /office/agents', ({ body }) => inviteAgent(services, body));
  route('POST /office/invites', ({ body }) => inviteList(services, body.list));
  route('GET /office/agents/{id}', ({ params }) => getAgentForOffice(services.db, params.id));
  route('PATCH /office/agents/{id}', ({ params, body }) => editAgent(services, params.id, body));
  route('DELETE /office/agents/{id}', ({ params }) => deleteAccount(services, params.id));
  route('POST /office/agents/{id}/invite', ({ params }) => inviteAgain(services, params.id));
  route('POST /office/agents/{id}/code', ({ params }) => makeSignInCode(services, params.id));
  route('POST /office/agents/{id}/approve', ({ params }) => approveAgent(services, params.id));
  route('POST /office/agents/{id}/deactivate', ({ params, caller }) =>
    deactivateAgent(services, params.id, officeActor(caller)),
  );
}
