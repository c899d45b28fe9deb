import { type Static, Type } from 'typebox';
import { accountProblems } from './accounts.ts';
import { cashProblems } from './cash.ts';
import { chatProblems } from './chat.ts';
import { dispatchProblems } from './dispatch.ts';
import { OneOf } from './fields.ts';
import { importProblems } from './imports.ts';
import { messageProblems } from './messages.ts';
import { officeTaskProblems } from './office-tasks.ts';
import { payProblems } from './pay.ts';
import { placeProblems } from './places.ts';
import { privacyProblems } from './privacy.ts';
import { staffProblems } from './staff.ts';
import { Receipt, taskProblems } from './tasks.ts';
import { teamProblems } from './teams.ts';
import { trackingProblems } from './tracking.ts';
import { uploadProblems } from './uploads.ts';
import { webhookProblems } from './webhooks.ts';

/** Every way the server says no: its stable code, its HTTP status and its title. */
export const PROBLEMS = {
  malformed_request: [400, 'The request cannot be read'],
  unauthenticated: [401, 'Log in first'],
  forbidden: [403, 'This account may not do that'],
  not_found: [404, 'Not found'],
  too_large: [413, 'The request is too large'],
  unsupported_media_type: [415, 'This content type is not accepted here'],
  invalid_fields: [422, 'Some fields are not valid'],
  rate_limited: [429, 'Too many tries, wait a moment'],
  internal_error: [500, 'The server failed, try again'],
  unavailable: [503, 'The server is busy, try again shortly'],
  storage_full: [507, "The server's disk is full, try again later"],
  ...accountProblems,
  ...taskProblems,
  ...officeTaskProblems,
  ...uploadProblems,
  ...payProblems,
  ...cashProblems,
  ...chatProblems,
  ...teamProblems,
  ...privacyProblems,
  ...staffProblems,
  ...dispatchProblems,
  ...placeProblems,
  ...importProblems,
  ...trackingProblems,
  ...webhookProblems,
  ...messageProblems,
} as const satisfies Record<string, readonly [status: number, title: string]>;

export type ProblemCode = keyof typeof PROBLEMS;

/** RFC 9457. */
export const Problem = Type.Object({
  type: Type.String(),
  title: Type.String(),
  status: Type.Integer(),
  code: Type.Unsafe<ProblemCode>(OneOf(Object.keys(PROBLEMS))),
  detail: Type.String(),
  fields: Type.Optional(Type.Array(Type.Object({ field: Type.String(), message: Type.String() }))),
  receipt: Type.Optional(Receipt),
});
export type Problem = Static<typeof Problem>;
