import type { ProblemCode } from '@field-agent/contract';
import { NO_REPLY, readReply, REQUEST_TIMEOUT, type Result } from '@field-agent/contract/client';
import type { Channel } from './deliver.ts';
import type { Platform } from './platform.ts';
import type { SendingState } from './queue.ts';

/** 40 kbit/s. */
const SLOWEST_BYTES_PER_MILLISECOND = 5;
const FAULTS_OF_THE_FILE: readonly ProblemCode[] = ['not_an_image', 'too_many_pixels', 'too_large'];

type Uploaded = Result<{ key: string | null }>;

const LEFT_OUT: Uploaded = { kind: 'ok', value: { key: null } };

/** A file that is gone, or that the server turns away twice, gets no key, so that the rest of its proof can go. */
export async function uploadFile(
  platform: Platform,
  { server, withToken }: Channel,
  name: string,
  lastFailure: SendingState['lastFailure'],
): Promise<Uploaded> {
  const size = await platform.files.size(name);
  if (size === null) return LEFT_OUT;

  const result: Uploaded = await withToken(async (token) => {
    const { stop, ...watch } = watchProgress(platform, size);
    try {
      return readReply(await platform.files.upload(name, { url: `${server}/uploads`, token, ...watch }));
    } catch {
      return NO_REPLY;
    } finally {
      stop();
    }
  });
  const code = result.kind === 'refused' && result.problem.code;
  return code && code === lastFailure && FAULTS_OF_THE_FILE.includes(code) ? LEFT_OUT : result;
}

type Watch = { signal: AbortSignal; onProgress: () => void; stop: () => void };

/**
 * Aborts after ten seconds without progress. The system reports bytes as sent once they are in its buffer, and is silent
 * while that drains, so a transfer that has begun first gets the time that the file needs on the slowest link.
 */
function watchProgress({ setTimer, isOnline }: Platform, size: number): Watch {
  const abort = new AbortController();
  let mayBeDraining = false;
  let cancelDraining: (() => void) | undefined;
  let cancelTimeout = setTimer(() => abort.abort(), REQUEST_TIMEOUT);

  function waitAgain(): void {
    cancelTimeout();
    cancelTimeout = setTimer(() => (mayBeDraining && isOnline() ? waitAgain() : abort.abort()), REQUEST_TIMEOUT);
  }

  return {
    signal: abort.signal,
    onProgress() {
      mayBeDraining ||= !cancelDraining;
      cancelDraining ??= setTimer(() => (mayBeDraining = false), size / SLOWEST_BYTES_PER_MILLISECOND);
      waitAgain();
    },
    stop() {
      cancelTimeout();
      cancelDraining?.();
    },
  };
}
