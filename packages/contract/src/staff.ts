import type { Endpoints } from './endpoint.ts';

export const staffProblems = {} as const;

export const staffEndpoints = {} as const satisfies Endpoints;
