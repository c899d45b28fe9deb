import type { TSchema } from 'typebox';
import type { ProblemCode } from './problems.ts';

/** `hand_in` is what is left of an ended login: it reads nothing, and can only hand in recorded work. */
export type Role = 'agent' | 'hand_in' | 'dispatcher' | 'owner';

export const AGENT = ['agent'] as const;
export const OFFICE = ['dispatcher', 'owner'] as const;
export const OWNER = ['owner'] as const;

export type Endpoint = {
  summary: string;
  description?: string;
  access: 'public' | readonly Role[];
  /** Open to a login that has yet to replace its invite's password. */
  beforePasswordChange?: true;
  /** A POST that only calculates or marks as read, which the audit log leaves out. */
  changesNothing?: true;
  params?: TSchema;
  query?: TSchema;
  /** `file` is a multipart form with one part, named `file`. */
  body?: TSchema | 'file';
  /** `bytes` is anything but JSON, such as an image. */
  reply: TSchema | 'bytes';
  /** The statuses of success, the usual one first. 200 when left out. */
  statuses?: readonly number[];
  /** Refusals particular to this endpoint. */
  problems?: readonly ProblemCode[];
};

export type Endpoints = Record<`${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`, Endpoint>;
