import { readdirSync } from 'node:fs';
import { request } from 'node:http';
import { UPLOAD_LIMITS } from '@field-agent/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { refusal, times } from './support/accounts.ts';
import { callerAt, fileForm, sampleImage } from './support/fleet.ts';
import { givenServer } from './support/server.ts';

test('a photo is stored upright, within 1,600 px and without its metadata', async () => {
  const agent = await (await givenServer()).givenAgent();
  const sideways = sampleImage({ width: 4000, height: 3000 })
    .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
    .withMetadata({ orientation: 6 });

  const key = await agent.upload(await sideways.jpeg().toBuffer());

  const stored = await sharp((await agent.get(`/uploads/${key}`)).body).metadata();
  expect(stored).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
  expect(stored.exif).toBeUndefined();
});

test('a repeat gives the same key, which only its agent and the office can read', async () => {
  const { givenAgent, office, stranger } = await givenServer();
  const [agent, other] = [await givenAgent(), await givenAgent()];
  const signature = await sampleImage().png().toBuffer();

  const key = await agent.upload(signature);

  expect(await agent.upload(signature)).toBe(key);
  expect(await other.upload(signature)).not.toBe(key);
  expect((await office.get(`/uploads/${key}`)).headers.get('content-type')).toBe('image/png');
  expect((await other.get(`/uploads/${key}`)).status).toBe(404);
  expect((await stranger.get(`/uploads/${key}`)).status).toBe(401);
});

test.each(['plain text', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'])(
  '%s is no photo, whatever its name',
  async (text) => {
    const agent = await (await givenServer()).givenAgent();

    expect(await agent.post('/uploads', fileForm(text, 'photo.jpg'))).toMatchObject({
      status: 422,
      body: { code: 'not_an_image' },
    });
  },
);

test('a file that is too large, has too many pixels or is cut off is refused with its cause', async () => {
  const { givenAgent, env } = await givenServer();
  const agent = await givenAgent();
  const photo = await sampleImage({ width: 400, height: 300 }).jpeg().toBuffer();
  const vast = Buffer.from(photo);
  const frameHeader = vast.indexOf(Buffer.from([0xff, 0xc0]));
  for (const offset of [5, 7]) vast.writeUInt16BE(30_000, frameHeader + offset);
  const upload = (bytes) => agent.post('/uploads', fileForm(bytes));

  expect(await upload(Buffer.concat([photo], UPLOAD_LIMITS.bytes + 1))).toMatchObject(refusal(413, 'too_large'));
  expect(await upload(vast)).toMatchObject(refusal(422, 'too_many_pixels'));
  expect(await upload(photo.subarray(0, 200))).toMatchObject(refusal(422, 'not_an_image'));
  expect(await upload('')).toMatchObject(refusal(422, 'not_an_image'));
  expect(readdirSync(env.DATA_DIR).join()).not.toContain('scratch');
});

const shade = (index) =>
  sampleImage({ width: index + 1 })
    .png()
    .toBuffer();

test('unapproved accounts cannot fill the disk, alone or together', async () => {
  const { url, office, givenAgent, services } = await givenServer();
  const [first, second] = await times(2, () => givenAgent({ approved: false }));
  const upload = async (caller, index) => caller.post('/uploads', fileForm(await shade(index)));

  const burst = await times(14, (index) => upload(first, index));
  expect(burst.filter(({ status }) => status === 201)).toHaveLength(10);
  expect(
    (
      await upload(
        first,
        burst.findIndex(({ status }) => status === 201),
      )
    ).status,
  ).toBe(201);

  await services().db.query.updateTable('uploads').set({ bytes: 100_000_000 }).execute();
  expect(await upload(second, 0)).toMatchObject(refusal(429, 'upload_quota'));
  expect((await upload(await givenAgent(), 0)).status).toBe(201);

  await office.post(`/office/agents/${first.id}/deactivate`);
  expect((await upload(callerAt(url, first.login.handInToken), 20)).status).toBe(429);
  expect((await upload(second, 0)).status).toBe(201);
});

test('uploads that break off leave their turn to the next', async () => {
  const { url, givenAgent } = await givenServer();
  const agent = await givenAgent({ approved: false });
  const headers = {
    authorization: `Bearer ${agent.login.accessToken}`,
    'content-type': 'multipart/form-data; boundary=x',
  };
  const stalled = [1, 2].map(() => request(`${url}/uploads`, { method: 'POST', headers }).on('error', () => {}));
  for (const upload of stalled)
    upload.write('--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nthe start');
  for (const vehicleColour of ['Red', 'Blue']) await agent.patch('/me', { vehicleColour });

  for (const upload of stalled.toReversed()) upload.destroy();

  expect((await agent.post('/uploads', fileForm(await shade(0)))).status).toBe(201);
});
