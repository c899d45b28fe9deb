import { constants, gzip, gzipSync } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import type { onSendHookHandler } from 'fastify';

const SHORTEST = 500;
/** Below this length, the trip to another thread takes longer than the work. */
const LONGEST_ON_THIS_THREAD = 16_000;
const OPTIONS = { level: constants.Z_BEST_SPEED };
/** Most of the time for a short text goes into setting up zlib's tables, so they are made to fit it. */
const SHORT_TEXT_OPTIONS = { ...OPTIONS, windowBits: 12, memLevel: 4, chunkSize: 2048 };

/** Riders pay for their own data, and a task shrinks to a third. */
export const compressText: onSendHookHandler = (request, reply, payload, done) => {
  const isWorthIt = typeof payload === 'string' && payload.length >= SHORTEST;
  if (!isWorthIt || !negotiate(request.headers['accept-encoding'] ?? '', ['gzip'])) return done();

  void reply.header('content-encoding', 'gzip').header('vary', 'accept-encoding');
  if (payload.length <= LONGEST_ON_THIS_THREAD) done(null, gzipSync(payload, SHORT_TEXT_OPTIONS));
  else gzip(payload, OPTIONS, done);
};
