import type { Endpoints } from './endpoint.ts';

export const importProblems = {} as const;

export const importEndpoints = {} as const satisfies Endpoints;
