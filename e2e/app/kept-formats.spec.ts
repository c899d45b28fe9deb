// What each release's web app stored in a browser, in formats/VERSION, opens whole in this one.
import { cpSync, globSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { STATUS_ORDER } from '@field-agent/domain';
import { loadBrowser } from '../../formats/browser.ts';
import { SimulatedServer } from '../../simulation/server.ts';
import { button, openTask, takeStep } from '../support/app.ts';
import { test as base, expect } from '../support/fixtures.ts';

// The server runs in this process, where it turns off most of sharp's formats. So no other file shares the worker.
const test = base.extend({ ownWorker: [({}, use) => use(), { scope: 'worker', auto: true }] });

const FORMATS = join(import.meta.dirname, '../../formats');

for (const version of globSync('*/expected.json', { cwd: FORMATS }).map(dirname)) {
  test(`the browser of ${version} shows its unsent work, sends it in the same words, and keeps its draft`, async ({
    phone,
  }, testInfo) => {
    const folder = join(FORMATS, version);
    const { at, replies, sent } = JSON.parse(readFileSync(join(folder, 'expected.json'), 'utf8'));
    const { tasks } = replies['/office/tasks'];
    const unsent = tasks.find((task) => task.templateId);
    const drafted = tasks.find((task) => task.status === 'delivered');
    const DATA_DIR = testInfo.outputPath('server');
    cpSync(join(folder, 'server'), DATA_DIR, { recursive: true });
    // Late enough for the sample's ringing request to be over.
    const now = at + 120_000;
    const server = new SimulatedServer(
      { DATA_DIR, MAP_STYLE_URL: 'http://127.0.0.1:1/style.json' },
      () => now,
      'later',
    );
    await server.start();
    await using cleanUp = new AsyncDisposableStack();
    cleanUp.defer(() => server.stop());
    const url = await server.listen();
    const officeTask = ({ id }) => server.call('GET /office/tasks/{id}', { params: { id } });
    await phone.context().setStorageState(loadBrowser(join(folder, 'browser.json'), url));
    await phone.clock.setSystemTime(now);

    // Until the server answers, all that shows comes from the browser's storage.
    const online = Promise.withResolvers();
    const bodies = [];
    await phone.route(
      ({ pathname }) => !pathname.startsWith('/app'),
      async (route, request) => {
        await online.promise;
        if (request.headers()['content-type'] === 'application/json')
          bodies.push({ path: new URL(request.url()).pathname, body: request.postDataJSON() });
        await route.continue();
      },
    );
    await phone.goto(`${url}/app/`);
    await openTask(phone, drafted);
    await takeStep(phone, 'Add proof');
    await expect(phone.getByRole('textbox', { name: 'Notes' })).toHaveValue('Half written');
    await expect(button(phone, 'Remove photo 1')).toBeVisible();
    await expect(button(phone, 'Unsent work: 8')).toBeVisible();

    online.resolve();
    await expect(button(phone, 'Unsent work: 0')).toBeVisible();
    await expect.poll(() => bodies).toEqual(expect.arrayContaining(sent));
    expect((await officeTask(unsent)).events.map(({ status }) => status)).toEqual(STATUS_ORDER);

    await takeStep(phone, 'Complete');
    await expect
      .poll(() => officeTask(drafted))
      .toMatchObject({ status: 'successful', proof: { photoKeys: [expect.any(String)], notes: 'Half written' } });
  });
}
