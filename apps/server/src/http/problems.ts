import type { ProblemCode } from '@field-agent/contract';
import { API_VERSION, SERVER_MARK } from '@field-agent/contract/client';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { RateLimited } from '../accounts/limits.ts';
import { Refusal } from '../refusal.ts';
import { RETRY_AFTER_SECONDS } from './overload.ts';
import { refusalFor } from './validation.ts';

const POSTGRES_DISK_FULL = '53100';
const DISK_FULL = new Set(['ENOSPC', 'EDQUOT', 'SQLITE_FULL', POSTGRES_DISK_FULL]);
const NO_FREE_POSTGRES_CONNECTION = 'timeout exceeded when trying to connect';
const CODES_BY_STATUS: Record<number, ProblemCode> = {
  404: 'not_found',
  413: 'too_large',
};

export function sendProblem(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
  const { problem } = toRefusal(error);
  const isBusy = problem.code === 'unavailable';
  // A line for each request that is turned away would add to the load.
  if (problem.status >= 500 && !(isBusy && error instanceof Refusal))
    request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
  if (isBusy) void reply.header('retry-after', RETRY_AFTER_SECONDS);
  if (error instanceof RateLimited) void reply.header('retry-after', error.retryAfterSeconds);
  void reply
    .code(problem.status)
    .header(SERVER_MARK, API_VERSION)
    .type('application/problem+json')
    .send(JSON.stringify(problem));
}

function toRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  if (error.validation) return refusalFor(error.validation);
  if (DISK_FULL.has(error.code)) return new Refusal('storage_full');
  if (error.code === 'SQLITE_BUSY' || error.message === NO_FREE_POSTGRES_CONNECTION) return new Refusal('unavailable');
  const { statusCode = 500 } = error;
  if (statusCode >= 500) return new Refusal('internal_error');
  if (statusCode === 415)
    return new Refusal('unsupported_media_type', 'Send the header Content-Type: application/json');
  return new Refusal(CODES_BY_STATUS[statusCode] ?? 'malformed_request', error.message);
}
