// The prebuilt sharp cannot decode HEIC. This decoder can, but takes a second of its thread.
import decode from 'heic-decode';
import { answer, takeOrder } from '../workers/in-worker.ts';

export type DecodedHeic = { pixels?: { width: number; height: number; data: Uint8ClampedArray } };

const buffer = await takeOrder<Uint8Array>();
answer({ pixels: await decode({ buffer }).catch(() => undefined) } satisfies DecodedHeic);
