import type * as Native from './compress';
import { redraw } from './redraw';

const read = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

export const compress: typeof Native.compress = async (original, quality) => {
  const { uri } = await redraw(original, quality).catch(() => redrawHeic(original, quality));
  return { uri, bytes: (await read(uri)).size };
};

/** Only Safari reads HEIC, yet many Android phones save it. The decoder is large, so it runs only when needed. */
async function redrawHeic(uri: string, quality: number): ReturnType<typeof redraw> {
  const { heicTo } = await import('heic-to/csp');
  const decoded = URL.createObjectURL(await heicTo({ blob: await read(uri), type: 'image/jpeg', quality: 0.95 }));
  return redraw(decoded, quality).finally(() => URL.revokeObjectURL(decoded));
}
