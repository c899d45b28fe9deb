import { UPLOAD_LIMITS } from '@field-agent/contract';
import { SECOND } from '@field-agent/domain';
import type { FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import pLimit, { type LimitFunction } from 'p-limit';
import type { Caller } from '../accounts/callers.ts';
import { consumeFile } from '../http/router.ts';
import { openScratchFile } from '../operations/data-dir.ts';
import { Refusal } from '../refusal.ts';
import type { Needs } from '../services.ts';
import { storeUpload } from './uploads.ts';

/** A phone that loses its signal closes nothing, and its next try must not wait behind that one. */
const LONGEST_SILENCE = 30 * SECOND;

type Receiver = (caller: Caller, request: FastifyRequest) => Promise<{ key: string }>;

/** A file waits on disk, so any number of slow phones can send at once without using memory. */
export function createReceiver(needs: Needs<'config' | 'db' | 'files' | 'clock' | 'settings'>): Receiver {
  const beingStored = pLimit(16);
  // What waits on disk is in no quota yet, so unapproved accounts take turns.
  const allUnapproved = pLimit(20);
  const eachUnapproved = new LRUCache<string, LimitFunction>({ max: 1000, memoMethod: () => pLimit(1) });

  const receive: Receiver = async (caller, request) => {
    if (request.raw.destroyed) throw new Refusal('malformed_request', 'The upload was broken off');
    // An original must not outlast a crash, since its metadata may hold a location.
    await using spool = await openScratchFile(needs.config.dataDir);
    const silence = setTimeout(() => request.raw.destroy(), LONGEST_SILENCE);
    await consumeFile(request, UPLOAD_LIMITS.bytes, (part) => {
      request.raw.on('data', () => silence.refresh());
      return spool.writeFile(part.file);
    }).finally(() => clearTimeout(silence));
    return await beingStored(storeUpload, needs, caller.id, async () => {
      const { size } = await spool.stat();
      return (await spool.read(Buffer.alloc(size), 0, size, 0)).buffer;
    });
  };

  return (caller, request) =>
    caller.isUnapproved
      ? eachUnapproved.memo(caller.id)(() => allUnapproved(receive, caller, request))
      : receive(caller, request);
}
