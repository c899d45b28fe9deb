import { api, type Api, type Endpoint, type ReplyOf, type RequestOf, type Route } from '@field-agent/contract';
import { SERVER_MARK } from '@field-agent/contract/client';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Caller, Callers } from '../accounts/callers.ts';
import { invalidField, Refusal } from '../refusal.ts';

type Call<R extends Route> = Omit<RequestOf<R>, Api[R] extends { body: 'file' } ? 'body' : never> & {
  caller: Api[R]['access'] extends 'public' ? undefined : Caller;
  request: FastifyRequest;
  reply: FastifyReply;
};

type Answer<R extends Route> = Api[R]['reply'] extends 'bytes' ? Buffer | NodeJS.ReadableStream | string : ReplyOf<R>;

/** Serves an endpoint of the contract, which gives its access, its validation and its reply's fields. */
export type Router = <R extends Route>(route: R, handle: (call: Call<R>) => Answer<R> | Promise<Answer<R>>) => void;

export function createRouter(app: FastifyInstance, callers: Callers): Router {
  app.decorateRequest('caller', undefined);

  return <R extends Route>(route: R, handle: (call: Call<R>) => unknown) => {
    const { access, params, query, body, reply: replySchema, statuses }: Endpoint = api[route];
    const [method = '', path = ''] = route.split(' ');
    const takesJson = body !== undefined && body !== 'file';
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
        void reply.header(SERVER_MARK, '1').header('cache-control', 'no-store');
        if (access === 'public') return;
        const token = /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
        const caller = token ? await callers.identify(token) : undefined;
        if (!caller) throw new Refusal('unauthenticated', token ? 'The token is not valid, or has expired' : undefined);
        if (!access.includes(caller.role)) throw new Refusal('forbidden');
        request.setDecorator('caller', caller);
      },
      preValidation(request, _, done) {
        if (takesJson) request.body ??= {};
        done();
      },
      async handler(request, reply) {
        void reply.code(statuses?.[0] ?? 200);
        const caller = request.getDecorator('caller');
        return handle({
          params: request.params,
          query: request.query,
          body: request.body,
          caller,
          request,
          reply,
        } as never);
      },
    });
  };
}

/** The part named `file` of a multipart request. */
export async function receiveFile(
  request: FastifyRequest,
  mostBytes: number,
): Promise<{ bytes: Buffer; name: string }> {
  if (!request.isMultipart())
    throw new Refusal('unsupported_media_type', 'Send multipart/form-data with a part named file');
  try {
    const part = await request.file({ limits: { fileSize: mostBytes, files: 1, fields: 10 } });
    if (part?.fieldname === 'file') return { bytes: await part.toBuffer(), name: part.filename };
  } catch (error) {
    throw error instanceof request.server.multipartErrors.RequestFileTooLargeError
      ? new Refusal('too_large', `The file is larger than ${mostBytes / 1_000_000} MB`)
      : new Refusal('malformed_request', 'The multipart form is broken or incomplete');
  }
  throw invalidField('file', 'is required');
}
