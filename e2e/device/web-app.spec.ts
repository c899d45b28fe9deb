import { once } from 'node:events';
import { createServer } from 'node:http';
import { QRCodeSVG } from 'qrcode.react';
import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import sharp from 'sharp';
import { button, logIn, openTask, shown, taskRow } from '../support/app.ts';
import { test as base, expect, PHONE } from '../support/fixtures.ts';

const test = base.extend({
  /** A phone whose browser runs the service worker. */
  async installed({ browser }, use) {
    const context = await browser.newContext({ ...PHONE, serviceWorkers: 'allow' });
    await use(await context.newPage());
    await context.close();
  },
});

const untilControlled = (page) =>
  expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');

async function listen(answer) {
  const server = createServer(answer).listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

test('the app can be installed, takes a push, and opens with no server', async ({ server, installed }) => {
  const agent = await server.givenAgent({ available: true });
  const task = await server.givenTask({ agent, status: 'accepted' });
  const devTools = await installed.context().newCDPSession(installed);
  await logIn(installed, server, agent);
  await expect(shown(installed, 'Dispatch can see your position')).toBeVisible();
  await expect.poll(async () => (await agent.get('/me')).body.lastLat).toBe(PHONE.geolocation.latitude);
  await untilControlled(installed);

  const { errors, data } = await devTools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(JSON.parse(data)).toMatchObject({ display: 'standalone' });
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  const push = {
    title: 'Task changed',
    body: '',
    tag: 'a',
    data: { kind: 'edited', agentId: agent.id, taskId: task.id },
  };
  const [worker] = installed.context().serviceWorkers();
  await worker.evaluate(async (payload) => {
    const dispatch = (type, fields) =>
      new Promise((waitUntil) => self.dispatchEvent(Object.assign(new Event(type), { waitUntil, ...fields })));
    let notification;
    self.registration.showNotification = async (_title, options) => (notification = { ...options, close() {} });
    await dispatch('push', { data: { json: () => payload } });
    // Only a real tap may focus the window.
    await dispatch('notificationclick', { notification }).catch(() => {});
  }, push);
  await expect(button(installed, 'Start')).toBeVisible();

  await server.kill();
  await devTools.send('Network.clearBrowserCache');
  await installed.goto(`${server.url}/app/`);
  await openTask(installed, task);
  await expect(installed.getByTestId('pin')).toHaveCount(2);
  await expect(installed.getByTestId('route')).toBeVisible();
  const kept = await installed.evaluate(async () => {
    const cache = await caches.open((await caches.keys())[0]);
    return (await cache.keys()).map(({ url }) => url).join();
  });
  for (const file of [/heic-to-\w+\.js/, /request\.\w+\.wav/, /Overpass\w+\.\w+\.ttf/]) expect(kept).toMatch(file);
});

test('a new version waits until the app has been closed', async ({ server, installed }) => {
  let version = 1;
  const front = await listen(async (request, response) => {
    const reply = await fetch(server.url + request.url);
    response.writeHead(reply.status, { 'content-type': reply.headers.get('content-type') ?? '' });
    response.write(await reply.bytes());
    response.end(request.url === '/app/sw.js' ? `// ${version}` : '');
  });
  const isWaiting = () =>
    installed.evaluate(async () => Boolean((await navigator.serviceWorker.getRegistration('/app/')).waiting));
  await installed.goto(`${front}/app/log-in`);
  await untilControlled(installed);
  await installed.getByLabel('Email or mobile number').fill('half-typed');

  version = 2;
  await installed.evaluate(async () => (await navigator.serviceWorker.ready).update());
  await expect.poll(isWaiting).toBe(true);
  await expect(installed.getByLabel('Email or mobile number')).toHaveValue('half-typed');

  await installed.goto(`${front}/health`);
  await expect.poll(isWaiting).toBe(false);
  await installed.goto(`${front}/app/log-in`);
  await expect(button(installed, 'Log in')).toBeVisible();
});

test('the pins stand on the right spots of the street map', async ({ server, phone }) => {
  const spots = {
    type: 'MultiPoint',
    coordinates: [
      [13.4, 52.52],
      [13.43, 52.51],
    ],
  };
  const style = {
    version: 8,
    sources: { spots: { type: 'geojson', data: spots, attribution: 'Sample map data' } },
    layers: [{ id: 'spots', type: 'circle', source: 'spots', paint: { 'circle-radius': 24, 'circle-color': 'red' } }],
  };
  const maps = await listen((_, response) =>
    response.setHeader('access-control-allow-origin', '*').end(JSON.stringify(style)),
  );
  await server.kill();
  await server.startAgain({ MAP_STYLE_URL: maps });
  const agent = await server.givenAgent();
  const task = await server.givenTask({ agent, status: 'accepted' });
  await logIn(phone, server, agent);
  await taskRow(phone, task).click();
  await phone.getByText('Sample map data').scrollIntoViewIfNeeded();

  await expect(phone.getByTestId('pin')).toHaveCount(2);
  for (const pin of await phone.getByTestId('pin').all()) {
    await expect(async () => {
      const { x, y } = await pin.boundingBox();
      const around = await phone.screenshot({ clip: { x: x - 3, y: y - 3, width: 42, height: 42 } });
      const pixels = await sharp(around).resize(42, 42).removeAlpha().raw().toBuffer();
      const sides = [21, 21 * 42, 21 * 42 + 41, 41 * 42 + 21].map((at) => pixels.toString('hex', at * 3, at * 3 + 3));
      expect(sides).toEqual(Array(4).fill('ff0000'));
    }).toPass({ timeout: 30_000 });
  }
});

test("a QR code is read with nothing but the server's own files", async ({ server, phone }) => {
  const code = renderToStaticMarkup(
    createElement(QRCodeSVG, { value: 'https://fleet.example.com', size: 300, marginSize: 4 }),
  );
  const png = await sharp(Buffer.from(code)).png().toBuffer();
  await phone.addInitScript(
    (src) => {
      delete window.BarcodeDetector;
      navigator.mediaDevices.getUserMedia = async () => {
        const canvas = Object.assign(document.createElement('canvas'), { width: 300, height: 300 });
        const image = Object.assign(new Image(), { src });
        setInterval(() => canvas.getContext('2d').drawImage(image, 0, 0), 100);
        return canvas.captureStream();
      };
    },
    `data:image/png;base64,${png.toString('base64')}`,
  );
  const origins = new Set();
  phone.on('request', (request) => origins.add(new URL(request.url()).origin));

  await phone.goto(`${server.url}/app/join`);
  await button(phone, 'Scan the QR code').click();
  await expect(phone.getByLabel('Server address')).toHaveValue('https://fleet.example.com');
  expect([...origins]).toEqual([server.url]);
});
