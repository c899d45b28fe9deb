import type { Endpoints } from './endpoint.ts';

export const webhookProblems = {} as const;

export const webhookEndpoints = {} as const satisfies Endpoints;
