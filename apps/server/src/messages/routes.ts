import type { Router } from '../http/router.ts';
import type { Services } from '../services.ts';
import { webPushKeys } from './channels/web-push.ts';
import { registerPushToken, reportPermissions } from './devices.ts';
import { agentDevice, messageHealth, sendTestLetter, sendTestPush } from './health.ts';

export function messageRoutes(route: Router, services: Services): void {
  const { iosAppUrl, androidAppUrl } = services.config;
  route('PUT /me/push-token', ({ caller, body }) => registerPushToken(services, caller, body));
  route('GET /push/web-key', async () => ({ publicKey: (await webPushKeys(services.db)).publicKey }));
  route('GET /app-links', () => ({ ios: iosAppUrl ?? null, android: androidAppUrl ?? null }));
  route('PUT /me/device', ({ caller, body }) => reportPermissions(services, caller.id, body));
  route('GET /office/agents/{id}/device', ({ params }) => agentDevice(services, params.id));
  route('POST /office/agents/{id}/device/test', ({ params }) => sendTestPush(services, params.id));
  route('GET /office/channels', () => messageHealth(services));
  route('POST /office/channels/test', ({ body }) => sendTestLetter(services, body));
}
