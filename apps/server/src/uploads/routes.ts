import { UPLOAD_LIMITS } from '@field-agent/contract';
import { receiveFile, type Router } from '../http/router.ts';
import type { Services } from '../services.ts';
import { readUpload, storeUpload } from './uploads.ts';

export function uploadRoutes(route: Router, services: Services): void {
  route('POST /uploads', async ({ caller, request }) => {
    const { bytes } = await receiveFile(request, UPLOAD_LIMITS.bytes);
    return storeUpload(services, caller.id, bytes);
  });
  route('GET /uploads/{key}', async ({ caller, params, reply }) => {
    const { bytes, contentType } = await readUpload(services, caller, params.key);
    void reply.type(contentType).header('x-content-type-options', 'nosniff');
    return bytes;
  });
}
