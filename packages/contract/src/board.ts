import type { Endpoints } from './endpoint.ts';

export const boardProblems = {} as const;

export const boardEndpoints = {} as const satisfies Endpoints;
