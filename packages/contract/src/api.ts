import type { Static, TSchema } from 'typebox';
import { accountEndpoints } from './accounts.ts';
import { agentEndpoints } from './agents.ts';
import { boardEndpoints } from './board.ts';
import { cashEndpoints } from './cash.ts';
import { chatEndpoints } from './chat.ts';
import { dispatchEndpoints } from './dispatch.ts';
import { importEndpoints } from './imports.ts';
import { messageEndpoints } from './messages.ts';
import { officeTaskEndpoints } from './office-tasks.ts';
import { operationEndpoints } from './operations.ts';
import { payEndpoints } from './pay.ts';
import { placeEndpoints } from './places.ts';
import { privacyEndpoints } from './privacy.ts';
import { settingsEndpoints } from './settings.ts';
import { staffEndpoints } from './staff.ts';
import { syncEndpoints } from './sync.ts';
import { taskEndpoints } from './tasks.ts';
import { teamEndpoints } from './teams.ts';
import { trackingEndpoints } from './tracking.ts';
import { uploadEndpoints } from './uploads.ts';
import { webhookEndpoints } from './webhooks.ts';

/** In the order of the reference, and under its headings. */
export const SUBJECTS = {
  Tasks: officeTaskEndpoints,
  Tracking: trackingEndpoints,
  Webhooks: webhookEndpoints,
  Imports: importEndpoints,
  Board: boardEndpoints,
  Planning: dispatchEndpoints,
  Places: placeEndpoints,
  Agents: agentEndpoints,
  Teams: teamEndpoints,
  Pay: payEndpoints,
  Cash: cashEndpoints,
  Chat: chatEndpoints,
  Accounts: accountEndpoints,
  Steps: taskEndpoints,
  Sync: syncEndpoints,
  Uploads: uploadEndpoints,
  Messages: messageEndpoints,
  Settings: settingsEndpoints,
  Staff: staffEndpoints,
  Privacy: privacyEndpoints,
  Operations: operationEndpoints,
};

type Merged<Each> = (Each extends unknown ? (each: Each) => void : never) extends (all: infer All) => void
  ? { [Key in keyof All]: All[Key] }
  : never;

export type Api = Merged<(typeof SUBJECTS)[keyof typeof SUBJECTS]>;

/** Every endpoint. Validation, access, OpenAPI and the client's types all come from here. */
export const api = Object.assign({}, ...Object.values(SUBJECTS)) as Api;

export type Route = keyof Api;

type Part<R extends Route, Key extends 'params' | 'query' | 'body'> =
  Api[R] extends Record<Key, infer Schema extends TSchema>
    ? Api[R] extends Record<Key, 'file'>
      ? Record<Key, FormData>
      : Record<Key, Static<Schema>>
    : unknown;

export type RequestOf<R extends Route> = Part<R, 'params'> & Part<R, 'query'> & Part<R, 'body'>;
export type BodyOf<R extends Route> = RequestOf<R> extends { body: infer Body } ? Body : never;
export type QueryOf<R extends Route> = RequestOf<R> extends { query: infer Query } ? Query : never;
export type ReplyOf<R extends Route> = Api[R]['reply'] extends 'bytes' ? Blob : Static<Api[R]['reply']>;
