// The faults that S3 documents and a real store cannot be made to show. `npm run test:cluster` runs on a real one.
import { Readable } from 'node:stream';
import { expect, onTestFinished, test } from 'vitest';
import { openBucket } from '../src/uploads/bucket.ts';
import { startStandIn } from './support/inbox.ts';

const BREAK = {};

const error = (status, code, message = 'Sample.') => ({
  status,
  body: `<Error><Code>${code}</Code><Message>${message}</Message></Error>`,
});

/** Gives each request the next of `replies`, or breaks its connection. */
async function givenBucket(replies) {
  const store = await startStandIn(({ method, url, socket }, body) => {
    const reply = replies.shift();
    if (reply === BREAK) socket.destroy();
    return { message: `${method} ${url} ${body}`, reply: { status: 200, ...reply } };
  });
  onTestFinished(() => store.stop());
  return { store, bucket: openBucket({ url: `${store.url}/fleet`, accessKeyId: 'id', secretAccessKey: 'secret' }) };
}

test('an archive outlives a broken connection, a request to slow down and an error inside a 200', async () => {
  const { store, bucket } = await givenBucket([
    { body: '<UploadId>u</UploadId>' },
    BREAK,
    error(503, 'SlowDown'),
    { headers: { etag: '"first"' } },
    error(200, 'InternalError'),
    { body: '<ETag>whole</ETag>' },
  ]);

  await bucket.putStream('archive', Readable.from(Buffer.from('rows')));

  const part = 'PUT /fleet/archive?uploadId=u&partNumber=1 rows';
  const completion = expect.stringMatching(/^POST .*<PartNumber>1<\/PartNumber><ETag>"first"/);
  expect(store.received).toEqual(['POST /fleet/archive?uploads ', part, part, part, completion, completion]);
});

test('an upload carries the checksum that a bucket with Object Lock asks for', async () => {
  const store = await startStandIn(({ headers }) => ({ message: headers['content-md5'], reply: { status: 200 } }));
  onTestFinished(() => store.stop());

  await openBucket({ url: store.url, accessKeyId: 'id', secretAccessKey: 'secret' }).put('photo', Buffer.from('abc'));

  expect(store.received).toEqual(['kAFQmDzST7DWlj99KOF/cg==']);
});

test("a refusal is final and gives the store's own words, and a lasting fault ends after four tries", async () => {
  const wrongRegion = error(400, 'AuthorizationHeaderMalformed', "Expecting 'eu-central-1'.");
  const { store, bucket } = await givenBucket([wrongRegion, error(404, 'NoSuchKey'), ...Array(4).fill(BREAK)]);

  await expect(bucket.get('photo')).rejects.toThrow("400 AuthorizationHeaderMalformed (Expecting 'eu-central-1')");
  await expect(bucket.get('photo')).rejects.toMatchObject({ code: 'ENOENT' });
  await expect(bucket.get('photo')).rejects.toThrow('cannot be reached');
  expect(store.received).toHaveLength(6);
});
