import type { MultipartFile } from '@fastify/multipart';
import {
  api,
  type Api,
  type Endpoint,
  type ReplyOf,
  type RequestOf,
  type Role,
  type Route,
} from '@field-agent/contract';
import { API_VERSION, SERVER_MARK } from '@field-agent/contract/client';
import fastJson, { type Schema } from 'fast-json-stringify';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Caller, Callers } from '../accounts/callers.ts';
import { spend } from '../accounts/limits.ts';
import { invalidField, Refusal } from '../refusal.ts';
import type { Needs } from '../services.ts';
import { createAuditor, isAudited } from '../staff/audit.ts';
import { compressText } from './compression.ts';
import { createLanes, laneOf } from './overload.ts';

type Call<R extends Route> = Omit<RequestOf<R>, Api[R] extends { body: 'file' } ? 'body' : never> & {
  caller: Api[R]['access'] extends 'public' ? undefined : Caller;
  request: FastifyRequest;
  reply: FastifyReply;
};

/** A reply that its endpoint has written as JSON itself. */
export type Written<Reply> = string & { holds: Reply };

type Answer<R extends Route> = Api[R]['reply'] extends 'bytes'
  ? Buffer | NodeJS.ReadableStream | string
  : ReplyOf<R> | Written<ReplyOf<R>>;

/** Serves an endpoint of the contract, which gives its access, its validation and its reply's fields. */
export type Router = <R extends Route>(route: R, handle: (call: Call<R>) => Answer<R> | Promise<Answer<R>>) => void;

export function createRouter(app: FastifyInstance, needs: Needs<'callers' | 'db' | 'clock' | 'newId' | 'log'>): Router {
  app.decorateRequest('caller', undefined);
  const audit = createAuditor(needs);
  const inLane = createLanes(app.server);

  return <R extends Route>(route: R, handle: (call: Call<R>) => unknown) => {
    const endpoint: Endpoint = api[route];
    const { access, beforePasswordChange, params, query, body, reply: replySchema, statuses } = endpoint;
    const [method = '', path = ''] = route.split(' ');
    const takesJson = body !== undefined && body !== 'file';
    const addsRows = access !== 'public' && ['POST', 'PATCH'].includes(method) && route !== 'POST /auth/logout';
    const audited = isAudited(route);

    async function serve(request: FastifyRequest, reply: FastifyReply): Promise<void> {
      void reply.code(statuses?.[0] ?? 200);
      const caller = request.getDecorator<Caller>('caller');
      if (addsRows && caller.isUnapproved) await needs.db.write((tx) => spend(tx, 'writesByUnapproved', caller.id));
      const call = {
        params: request.params,
        query: request.query,
        body: request.body,
        caller,
        request,
        reply,
      } as never;
      const answer = await (audited ? audit(caller, route, request, () => handle(call)) : handle(call));
      // Sent from here: the promises that waited for a turn are old by now, and would keep it until a full collection.
      void reply.send(answer);
    }

    app.route({
      method,
      url: path.replace(/\{(\w+)\}/g, ':$1'),
      schema: {
        ...(params && { params }),
        ...(query && { querystring: query }),
        ...(takesJson && { body }),
        ...(replySchema !== 'bytes' && { response: { '2xx': replySchema } }),
      },
      // Before the body is read, so a stranger's upload costs nothing.
      async onRequest(request, reply) {
        void reply.header(SERVER_MARK, API_VERSION).header('cache-control', 'no-store');
        if (access === 'public') return;
        request.setDecorator('caller', await admit(needs.callers, request, access, beforePasswordChange));
      },
      preValidation(request, _, done) {
        if (takesJson) request.body ??= {};
        // A form is not read into the body, so its fields would be lost without a word.
        done(
          takesJson && request.isMultipart()
            ? new Refusal('unsupported_media_type', 'Send application/json')
            : undefined,
        );
      },
      // After the body is read, so a slow sender takes nobody's place.
      handler(request, reply) {
        const lane = laneOf(route, request.query);
        const serving = lane ? inLane(lane, () => serve(request, reply)) : serve(request, reply);
        serving.catch((error: unknown) => void reply.send(error));
      },
      serializerCompiler: ({ schema }) => serializerFor(schema as Schema),
      onSend: compressText,
    });
  };
}

/** Compiled at its first use, since most endpoints are rare and each would cost memory and time at start. */
function serializerFor(schema: Schema): (answer: unknown) => string {
  let serialize: ((answer: unknown) => string) | undefined;
  return (answer) => (serialize ??= fastJson(schema))(answer);
}

/** The caller of a request, if they have one of the roles. */
export async function admit(
  callers: Callers,
  request: FastifyRequest,
  roles: readonly Role[],
  beforePasswordChange = false,
): Promise<Caller> {
  const token = /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const caller = token ? await callers.identify(token) : undefined;
  if (!caller) throw new Refusal('unauthenticated', token ? 'The token is not valid, or has expired' : undefined);
  if (!roles.includes(caller.role))
    throw new Refusal('forbidden', `This needs the role ${roles.join(' or ')}, and the token has ${caller.role}`);
  if (caller.mustChangePassword && !beforePasswordChange) throw new Refusal('password_change_required');
  return caller;
}

/** The part named `file` of a multipart request. */
export function receiveFile(request: FastifyRequest, mostBytes: number): Promise<{ bytes: Buffer; name: string }> {
  return consumeFile(request, mostBytes, async (part) => ({ bytes: await part.toBuffer(), name: part.filename }));
}

export async function consumeFile<Result>(
  request: FastifyRequest,
  mostBytes: number,
  consume: (part: MultipartFile) => Promise<Result>,
): Promise<Result> {
  if (!request.isMultipart())
    throw new Refusal('unsupported_media_type', 'Send multipart/form-data with a part named file');
  const { RequestFileTooLargeError } = request.server.multipartErrors;
  try {
    const part = await request.file({ limits: { fileSize: mostBytes, files: 1, fields: 10, fieldSize: 100_000 } });
    if (part?.fieldname === 'file') {
      const result = await consume(part);
      if (part.file.truncated) throw new RequestFileTooLargeError();
      return result;
    }
  } catch (error) {
    // A fault of the disk is the server's, and the phone must try again.
    if ((error as NodeJS.ErrnoException).syscall === 'write') throw error;
    throw error instanceof RequestFileTooLargeError
      ? new Refusal('too_large', `The file is larger than ${mostBytes / 1_000_000} MB`)
      : new Refusal('malformed_request', 'The multipart form is broken or incomplete');
  }
  throw invalidField('file', 'is required');
}
