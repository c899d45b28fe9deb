import type { Router } from '../http/router.ts';
import type { Services } from '../services.ts';
import { createReceiver } from './receive.ts';
import { readUpload } from './uploads.ts';

export function uploadRoutes(route: Router, services: Services): void {
  const receive = createReceiver(services);
  route('POST /uploads', ({ caller, request }) => receive(caller, request));
  route('GET /uploads/{key}', async ({ caller, params, reply }) => {
    const { bytes, contentType } = await readUpload(services, caller, params.key);
    void reply.type(contentType).header('x-content-type-options', 'nosniff');
    return bytes;
  });
}
