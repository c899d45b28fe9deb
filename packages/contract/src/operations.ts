import { Type } from 'typebox';
import type { Endpoints } from './endpoint.ts';
import { OneOf } from './fields.ts';

export const operationEndpoints = {
  'GET /health': {
    summary: 'Whether the server is up',
    access: 'public',
    reply: Type.Object({ status: OneOf(['ok']) }),
  },
} as const satisfies Endpoints;
