import { copyFileSync, globSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { openDisk } from '../src/device/disk';
import { device, sqlite } from './support/device';

const PAGE = 4096;
const row = (id) => ({ table: 'tasks', id, json: '{}' });
const stored = (disk) => disk.read('tasks', '', 10);

/** Returns the file's bytes, of which all from `offset` on are rubbish. */
async function givenDamaged(name, offset) {
  const opening = jest.spyOn(sqlite, 'openDatabaseAsync');
  await (await openDisk(name)).write({ clearFirst: false, rows: [row('old')] });
  await (await opening.mock.results.at(-1).value).closeAsync();
  const file = join(device.folder, `${name}.db`);
  writeFileSync(file, readFileSync(file).fill(0xa5, offset));
  return readFileSync(file);
}

test('a cache that is no database opens empty', async () => {
  await givenDamaged('cache', 0);
  const cache = await openDisk('cache');
  await cache.write({ clearFirst: false, rows: [row('new')] });
  expect(await stored(cache)).toEqual([row('new')]);
});

test('a cache with damaged rows can be replaced', async () => {
  await givenDamaged('cache', PAGE);
  const cache = await openDisk('cache');
  await expect(stored(cache)).rejects.toThrow('malformed');
  await cache.write({ clearFirst: true, rows: [row('new')] });
  expect(await stored(cache)).toEqual([row('new')]);
});

test('damage that a change meets fails nothing, and leaves no half of a cache for the next start', async () => {
  await givenDamaged('cache', PAGE);
  const cache = await openDisk('cache');
  for (const id of ['first', 'second']) await cache.write({ clearFirst: false, rows: [row(id)] });
  expect(await stored(await openDisk('cache'))).toEqual([]);
});

test('a damaged queue is left as it is', async () => {
  const bytes = await givenDamaged('queue', 0);
  await expect(openDisk('queue')).rejects.toThrow('not a database');
  expect(readFileSync(join(device.folder, 'queue.db')).equals(bytes)).toBe(true);
});

const FORMATS = join(__dirname, '../../../formats');

test.each(globSync('*/phone/queue.db', { cwd: FORMATS }))('the kept queue %s opens whole', async (kept) => {
  copyFileSync(join(FORMATS, kept), join(device.folder, 'queue.db'));
  const actions = await (await openDisk('queue')).read('actions', '', 100);
  const kinds = actions.map(({ json }) => JSON.parse(json).kind);
  expect(new Set(kinds)).toEqual(new Set(['status', 'proof', 'profile', 'chat', 'read']));
});
