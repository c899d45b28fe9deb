import { UPLOAD_LIMITS } from '@field-agent/contract';
import { JPEG_QUALITIES, PROOF_LIMITS } from '@field-agent/domain';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { Refusal } from '../refusal.ts';
import { askWorker } from '../workers/start.ts';
import { fitted } from './fitted.ts';
import type { DecodedHeic } from './heic-worker.ts';

// Only the decoders that phones need, so that a file never reaches those for SVG, TIFF and the rest.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp', 'Heif'].map((format) => `VipsForeignLoad${format}Buffer`) });
sharp.cache(false);

export type Image = { bytes: Buffer; contentType: string };

/** Upright, within the size limits and with no metadata. A PNG, such as a signature, stays one if it fits. */
export async function normaliseImage(original: Buffer): Promise<Image> {
  const { format, compression, width, height } = await readHeader(original).catch(refuseImage);
  if (width * height > UPLOAD_LIMITS.pixels) {
    throw new Refusal('too_many_pixels', `${width} × ${height} is more than ${UPLOAD_LIMITS.pixels / 1e6} megapixels`);
  }
  const upright =
    compression === 'hevc' ? await decodeHeic(original) : sharp(original, { failOn: 'error' }).autoOrient();
  return encode(fitted(upright), format === 'png').catch(refuseImage);
}

async function readHeader(original: Buffer): Promise<Metadata> {
  return sharp(original, { limitInputPixels: false }).metadata();
}

function refuseImage(error: unknown): never {
  throw error instanceof Refusal ? error : new Refusal('not_an_image');
}

/** A worker that dies is the server's fault, not the photo's, so that is no refusal. */
async function decodeHeic(original: Buffer): Promise<Sharp> {
  const { pixels } = await askWorker<DecodedHeic>(new URL('heic-worker.ts', import.meta.url), original);
  if (!pixels) throw new Refusal('not_an_image');
  const { width, height, channels } = pixels.info;
  return sharp(pixels.data, { raw: { width, height, channels } });
}

async function encode(image: Sharp, preferPng: boolean): Promise<Image> {
  if (preferPng) {
    const bytes = await image.clone().png().toBuffer();
    if (bytes.length <= PROOF_LIMITS.photoBytes) return { bytes, contentType: 'image/png' };
  }
  for (const quality of JPEG_QUALITIES) {
    const bytes = await image
      .clone()
      .flatten({ background: 'white' })
      .jpeg({ quality: quality * 100 })
      .toBuffer();
    if (bytes.length <= PROOF_LIMITS.photoBytes) return { bytes, contentType: 'image/jpeg' };
  }
  throw new Refusal('too_large', 'The image cannot be made smaller than 1.5 MB');
}
