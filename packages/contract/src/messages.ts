import type { Endpoints } from './endpoint.ts';

export const messageProblems = {} as const;

export const messageEndpoints = {} as const satisfies Endpoints;
