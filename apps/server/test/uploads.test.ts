import sharp from 'sharp';
import { expect, test } from 'vitest';
import { fileForm, sampleImage } from './support/fleet.ts';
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
