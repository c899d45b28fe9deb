import type { Endpoints } from './endpoint.ts';

export const dispatchProblems = {} as const;

export const dispatchEndpoints = {} as const satisfies Endpoints;
