// The prebuilt sharp cannot decode HEIC. This decoder can, but takes a second of its thread and hundreds of MB.
import decode from 'heic-decode';
import sharp, { type OutputInfo } from 'sharp';
import { answer, takeOrder } from '../workers/inside.ts';
import { fitted } from './fitted.ts';

export type DecodedHeic = { pixels?: { data: Buffer; info: OutputInfo } };

async function shrink(buffer: Uint8Array): Promise<DecodedHeic['pixels']> {
  const { width, height, data } = await decode({ buffer });
  const whole = sharp(data, { raw: { width, height, channels: 4 } });
  return fitted(whole).raw().toBuffer({ resolveWithObject: true });
}

answer({ pixels: await shrink(await takeOrder()).catch(() => undefined) } satisfies DecodedHeic);
