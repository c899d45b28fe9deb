import {
  Agent,
  type Endpoint,
  OfficeTask,
  Problem,
  type ProblemCode,
  PROBLEMS,
  Proof,
  StatusEvent,
  SUBJECTS,
  Task,
} from '@field-agent/contract';
import { API_VERSION } from '@field-agent/contract/client';
import type { TObject } from 'typebox';

const GENERAL_PROBLEMS: ProblemCode[] = [
  'malformed_request',
  'password_change_required',
  'too_large',
  'unsupported_media_type',
  'rate_limited',
  'internal_error',
  'unavailable',
  'storage_full',
];

const INTRODUCTION = `
Send \`Authorization: Bearer\` with an access token or an API key. Times are ISO 8601, and money is a decimal string.

The WebSocket at \`/events\` takes \`{"token": "…"}\` as its first message, then says when there is something to fetch.

Errors are RFC 9457 problems. Branch on their \`code\`, which is stable; each endpoint lists its own.
Any request may also get one of these:

${GENERAL_PROBLEMS.map((code) => `- ${PROBLEMS[code][0]} ${describeProblem(code)}`).join('\n')}`;

/** These are written once, so a generated client has one type for each. */
const NAMED_SCHEMAS = { Agent, Task, OfficeTask, StatusEvent, Proof, Problem };

export function describeApi(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [subject, endpoints] of Object.entries(SUBJECTS)) {
    for (const [route, endpoint] of Object.entries<Endpoint>(endpoints)) {
      const [method = '', path = ''] = route.split(' ');
      const operation = { operationId: operationId(method, path), tags: [subject], ...describeEndpoint(endpoint) };
      paths[path] = { ...paths[path], [method.toLowerCase()]: operation };
    }
  }
  return {
    openapi: '3.1.0',
    info: {
      title: 'Field Agent Delivery',
      version: API_VERSION,
      description: INTRODUCTION,
      license: { name: 'MIT', identifier: 'MIT' },
    },
    tags: Object.keys(SUBJECTS).map((name) => ({ name })),
    paths: withReferences(paths),
    components: { schemas: NAMED_SCHEMAS, securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
  };
}

function withReferences(paths: object): unknown {
  const names = new Map<unknown, string>(Object.entries(NAMED_SCHEMAS).map(([name, schema]) => [schema, name]));
  const refer = (_: string, value: unknown): unknown =>
    names.has(value) ? { $ref: `#/components/schemas/${names.get(value)}` } : value;
  return JSON.parse(JSON.stringify(paths, refer));
}

/** `POST /office/tasks/{id}/assign` is `postOfficeTasksByIdAssign`. */
function operationId(method: string, path: string): string {
  return (
    method.toLowerCase() + path.replaceAll('{', 'by-').replace(/\W+(\w?)/g, (_, letter: string) => letter.toUpperCase())
  );
}

function describeEndpoint(endpoint: Endpoint): object {
  const { summary, description = '', access, params, query, body, reply, statuses = [200] } = endpoint;
  const content = reply === 'bytes' ? { '*/*': {} } : { 'application/json': { schema: reply } };
  return {
    summary,
    description: `${description}\n\nAccess: ${access === 'public' ? 'anybody' : access.join(', ')}.`.trim(),
    security: access === 'public' ? [] : [{ bearer: [] }],
    parameters: [...describeParameters('path', params), ...describeParameters('query', query)],
    requestBody: body && { required: true, content: describeBody(body) },
    responses: {
      ...Object.fromEntries(statuses.map((status) => [status, { description: 'Success', content }])),
      ...describeProblems(endpoint),
    },
  };
}

function describeParameters(place: 'path' | 'query', parameters: object = {}): object[] {
  const { properties = {}, required = [] } = parameters as { properties?: TObject['properties']; required?: string[] };
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

function describeBody(body: NonNullable<Endpoint['body']>): object {
  if (body !== 'file') return { 'application/json': { schema: body } };
  const file = { type: 'string', format: 'binary' };
  return { 'multipart/form-data': { schema: { type: 'object', required: ['file'], properties: { file } } } };
}

function describeProblems({ access, params, query, body, problems = [] }: Endpoint): object {
  const codes: ProblemCode[] = [...problems];
  if (access !== 'public') codes.push('unauthenticated', 'forbidden');
  if (params) codes.push('not_found');
  if (query ?? body) codes.push('invalid_fields');
  const content = { 'application/problem+json': { schema: Problem } };
  return Object.fromEntries(
    [...Map.groupBy(codes, (code) => PROBLEMS[code][0])].map(([status, sharing]) => [
      status,
      { description: sharing.map(describeProblem).join('\n\n'), content },
    ]),
  );
}

function describeProblem(code: ProblemCode): string {
  return `\`${code}\`: ${PROBLEMS[code][1]}`;
}
