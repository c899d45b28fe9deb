import { hash } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { MINUTE, SECOND } from '@field-agent/domain';
import { AwsClient } from 'aws4fetch';
import type { BucketConfig } from '../config.ts';
import { errorMessage } from '../operator-error.ts';
import type { FileStore } from './file-store.ts';

/** S3 takes 10,000 parts, so an object can have 320 GB. Some compatible stores want all but the last of one size. */
export const PART_BYTES = 32_000_000;
const TIME_FOR = { file: 30 * SECOND, part: 10 * MINUTE };
const RETRY_WAITS = [100, 400, 1600];
const PASSING_CODES = new Set<string | undefined>(['InternalError', 'SlowDown', 'RequestTimeout']);

type Call = { method: string; path: string; body?: Buffer; timeout?: number };

type Bucket = FileStore & {
  /** The object appears whole or not at all. */
  putStream(key: string, chunks: AsyncIterable<Buffer>): Promise<void>;
  getStream(key: string): AsyncIterable<Uint8Array>;
};

/** A bucket of S3, or of a store that is compatible with it. */
export function openBucket({ url, ...credentials }: BucketConfig): Bucket {
  const client = new AwsClient({ ...credentials, service: 's3' });

  /** Tries again what AWS's own clients do: a broken connection, a 429, a 5xx, and an error inside a POST's 200. */
  async function send<Result>(
    { method, path, body, timeout }: Call,
    read: (response: Response) => Promise<Result>,
  ): Promise<Result> {
    // With the hash signed, the store refuses bytes that changed on the way.
    const headers = new Headers({ 'x-amz-content-sha256': hash('sha256', body ?? '') });
    // A bucket with Object Lock takes no upload without it.
    if (method === 'PUT') headers.set('content-md5', hash('md5', body ?? '', 'base64'));
    const signal = timeout ? AbortSignal.timeout(timeout) : undefined;
    for (let tries = 0; ; tries++) {
      try {
        const response = await fetch(
          await client.sign(`${url}/${path}`, { method, body, headers, redirect: 'manual', signal }),
        );
        if (!response.ok) throw new BucketError(url, response.status, await response.text());
        return await read(response);
      } catch (error) {
        const isAnswer = error instanceof BucketError;
        const wait = RETRY_WAITS[tries];
        if (isAnswer && !(wait && error.mayPass)) throw error;
        if (!wait || signal?.aborted)
          throw new Error(`${url} cannot be reached (${errorMessage((error as Error).cause ?? error)})`);
        await setTimeout(wait * (1 + Math.random()));
      }
    }
  }

  /** Success is the presence of the `wanted` element. */
  function post(path: string, body: string, wanted: string): Promise<string> {
    return send({ method: 'POST', path, body: Buffer.from(body), timeout: TIME_FOR.part }, async (response) => {
      const xml = await response.text();
      const value = element(wanted, xml);
      if (!value) throw new BucketError(url, response.status, xml);
      return value;
    });
  }

  function exchange(method: string, path: string, body?: Buffer): Promise<Buffer> {
    const call = { method, path, body, timeout: TIME_FOR.file };
    return send(call, async (response) => Buffer.from(await response.arrayBuffer()));
  }

  return {
    put: (key, bytes) => exchange('PUT', key, bytes).then(() => {}),
    get: (key) => exchange('GET', key),
    remove: (key) => exchange('DELETE', key).then(() => {}),
    async *getStream(key) {
      yield* await send({ method: 'GET', path: key }, async ({ body }) => body ?? []);
    },
    async putStream(key, chunks) {
      const upload = `${key}?uploadId=${encodeURIComponent(await post(`${key}?uploads`, '', 'UploadId'))}`;
      try {
        const parts: string[] = [];
        for await (const body of inParts(chunks)) {
          const number = parts.length + 1;
          const call = { method: 'PUT', path: `${upload}&partNumber=${number}`, body, timeout: TIME_FOR.part };
          const tag = await send(call, async ({ headers }) => headers.get('etag'));
          parts.push(`<Part><PartNumber>${number}</PartNumber><ETag>${tag}</ETag></Part>`);
        }
        await post(upload, `<CompleteMultipartUpload>${parts.join('')}</CompleteMultipartUpload>`, 'ETag');
      } catch (error) {
        // Parts are billed until their upload is aborted.
        await Promise.allSettled([exchange('DELETE', upload)]);
        throw error;
      }
    },
  };
}

class BucketError extends Error {
  code: string | undefined;
  mayPass: boolean;

  constructor(url: string, status: number, xml: string) {
    const [code, message] = [element('Code', xml), element('Message', xml)];
    // The message names the right region or address.
    const advice = message ? ` (${message.replace(/\.$/, '')})` : '';
    super(`${url} answered ${status} ${code ?? 'in a way that S3 does not'}${advice}`);
    this.code = code === 'NoSuchKey' ? 'ENOENT' : code;
    this.mayPass = status === 429 || status >= 500 || PASSING_CODES.has(code);
  }
}

function element(name: string, xml: string): string | undefined {
  return new RegExp(`<${name}>([^<]+)</${name}>`).exec(xml)?.[1];
}

/** Each part is valid until the next is asked for. */
async function* inParts(chunks: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
  const part = Buffer.alloc(PART_BYTES);
  let filled = 0;
  for await (let chunk of chunks) {
    while (filled + chunk.length > PART_BYTES) {
      chunk = chunk.subarray(chunk.copy(part, filled));
      yield part;
      filled = 0;
    }
    filled += chunk.copy(part, filled);
  }
  yield part.subarray(0, filled);
}
