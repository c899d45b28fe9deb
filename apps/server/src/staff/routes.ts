import type { Router } from '../http/router.ts';
import type { Services } from '../services.ts';
import { listAudit } from './audit.ts';
import { listKeys, makeKey, revokeKey } from './keys.ts';
import { changeStaff, inviteStaff, inviteStaffAgain, listStaff, removeStaff } from './members.ts';

export function staffRoutes(route: Router, services: Services): void {
  route('GET /office/staff', async () => ({ staff: await listStaff(services) }));
  route('POST /office/staff', ({ body }) => inviteStaff(services, body));
  route('PATCH /office/staff/{id}', ({ params, body }) => changeStaff(services, params.id, body));
  route('POST /office/staff/{id}/invite', ({ params }) => inviteStaffAgain(services, params.id));
  route('DELETE /office/staff/{id}', ({ params }) => removeStaff(services, params.id));
  route('GET /office/keys', async () => ({ keys: await listKeys(services) }));
  route('POST /office/keys', ({ body, caller }) => makeKey(services, body, caller.name));
  route('DELETE /office/keys/{id}', ({ params }) => revokeKey(services, params.id));
  route('GET /office/audit', ({ query }) => listAudit(services, query));
}
