import type { Endpoints } from './endpoint.ts';

export const trackingProblems = {} as const;

export const trackingEndpoints = {} as const satisfies Endpoints;
