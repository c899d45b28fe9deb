import { hash } from 'node:crypto';
import { MINUTE, SECOND } from '@field-agent/domain';
import { AwsClient } from 'aws4fetch';
import type { BucketConfig } from '../config.ts';
import { errorMessage } from '../operator-error.ts';
import type { FileStore } from './file-store.ts';

/** S3 takes 10,000 parts, so an object can have 320 GB. Some compatible stores want all but the last of one size. */
export const PART_BYTES = 32_000_000;
const TIME_FOR = { file: 30 * SECOND, part: 10 * MINUTE };

type Bucket = FileStore & {
  /** The object appears whole or not at all. */
  putStream(key: string, chunks: AsyncIterable<Buffer>): Promise<void>;
  getStream(key: string): AsyncIterable<Uint8Array>;
};

/** A bucket of S3, or of a store that is compatible with it. */
export function openBucket({ url, ...credentials }: BucketConfig): Bucket {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 3 });

  async function send(method: string, path: string, body?: Buffer, timeout?: number): Promise<Response> {
    const response = await client
      .fetch(`${url}/${path}`, {
        method,
        body,
        // With the hash signed, the store refuses bytes that changed on the way.
        headers: { 'x-amz-content-sha256': hash('sha256', body ?? '') },
        redirect: 'manual',
        signal: timeout ? AbortSignal.timeout(timeout) : undefined,
      })
      .catch((error: Error) => {
        throw new Error(`${url} cannot be reached (${errorMessage(error.cause ?? error)})`);
      });
    if (!response.ok) throw failure(response.status, await response.text());
    return response;
  }

  function failure(status: number, xml: string): Error {
    const code = element('Code', xml);
    const error = new Error(`${url} answered ${status} ${code ?? 'in a way that S3 does not'}`);
    return Object.assign(error, { code: code === 'NoSuchKey' ? 'ENOENT' : code });
  }

  /** S3 may answer a POST with 200 and an error inside, so success is the presence of the `wanted` element. */
  async function post(path: string, body: string, wanted: string): Promise<string> {
    const response = await send('POST', path, Buffer.from(body), TIME_FOR.part);
    const xml = await response.text();
    const value = element(wanted, xml);
    if (!value) throw failure(response.status, xml);
    return value;
  }

  async function exchange(method: string, path: string, body?: Buffer): Promise<Buffer> {
    return Buffer.from(await (await send(method, path, body, TIME_FOR.file)).arrayBuffer());
  }

  return {
    put: (key, bytes) => exchange('PUT', key, bytes).then(() => {}),
    get: (key) => exchange('GET', key),
    remove: (key) => exchange('DELETE', key).then(() => {}),
    async *getStream(key) {
      yield* (await send('GET', key)).body ?? [];
    },
    async putStream(key, chunks) {
      const upload = `${key}?uploadId=${encodeURIComponent(await post(`${key}?uploads`, '', 'UploadId'))}`;
      try {
        const parts: string[] = [];
        for await (const part of inParts(chunks)) {
          const number = parts.length + 1;
          const { headers } = await send('PUT', `${upload}&partNumber=${number}`, part, TIME_FOR.part);
          parts.push(`<Part><PartNumber>${number}</PartNumber><ETag>${headers.get('etag')}</ETag></Part>`);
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
