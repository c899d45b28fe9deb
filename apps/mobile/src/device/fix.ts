import { type Point, SECOND } from '@field-agent/domain';

export type Fix = { point: Point; at: number };

/** While on duty. */
export const FIX_EVERY: number = 20 * SECOND;
