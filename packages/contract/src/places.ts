import type { Endpoints } from './endpoint.ts';

export const placeProblems = {} as const;

export const placeEndpoints = {} as const satisfies Endpoints;
