import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { localDate } from '@field-agent/domain';
import { parse } from 'csv-parse/sync';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import writeXlsx from 'write-excel-file/node';
import { fileForm, succeeded } from './support/fleet.ts';
import { givenGeocoder, nominatimPlace } from './support/geocoder.ts';
import { runCommand } from './support/process.ts';
import { givenServer } from './support/server.ts';

async function givenOffice(settings) {
  const server = await givenServer(settings);
  await succeeded(
    server.office.patch('/office/settings', { timeZone: 'Europe/Berlin', region: 'DE', currency: 'EUR' }),
  );
  return {
    ...server,
    stored: async () => (await server.office.get('/office/tasks?limit=1000')).body.tasks,
    async send(sheet, query = {}) {
      const file = fileForm(Array.isArray(sheet) ? sheet.join('\n') : sheet, 'orders.csv');
      return (await server.office.post(`/office/imports?${new URLSearchParams(query)}`, file)).body;
    },
  };
}

test('a dry run stores nothing, and two imports of one sheet at once store each good row once', async () => {
  const { send, stored } = await givenOffice();
  const rows = Array.from({ length: 250 }, (_, n) => `${n} Example Street,${n === 210 ? 'x'.repeat(201) : 'Sam'}`);
  const sheet = ['Address,Customer', ...rows];

  const dry = await send(sheet, { dryRun: true });
  expect(dry.tasks).toHaveLength(249);
  expect(dry.rejected).toEqual([{ row: 212, column: 'Customer', message: expect.stringContaining('200 characters') }]);
  expect(await stored()).toEqual([]);

  const replies = await Promise.all([send(sheet), send(sheet)]);
  const codes = (tasks) =>
    tasks.map(({ id, serviceCode }) => `${serviceCode} ${id}`).sort((a, b) => a.localeCompare(b));
  expect(codes(replies.flatMap(({ tasks }) => tasks))).toEqual(codes(await stored()));
  expect(replies.flatMap(({ tasks }) => tasks)).toHaveLength(249);
  expect(replies.flatMap(({ skipped }) => skipped)).toHaveLength(249);
});

test('a workbook that fills the memory of its reader is refused, and the next sheet goes in', async () => {
  const { send } = await givenOffice();
  const parts = unzipSync(await writeXlsx([['Address'], ['1 Example Street']]).toBuffer());
  const sheet = 'xl/worksheets/sheet1.xml';
  const lastCell = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';
  parts[sheet] = strToU8(strFromU8(parts[sheet]).replace('</sheetData>', lastCell));

  expect(await send(zipSync(parts))).toMatchObject({
    code: 'too_large',
    detail: expect.stringContaining('many cells'),
  });
  expect((await send(['Address', '1 Example Street'])).tasks).toHaveLength(1);
});

test('what a sheet lacks is given once for all rows, or left at its default', async () => {
  const { office, send, now } = await givenOffice();
  const [plain] = (await send(['Address,Delivery fee', '1 Example Street,4.90'])).tasks;
  expect(plain).toMatchObject({ kind: 'scheduled', status: 'unassigned', pickupAddress: '', fee: '0.00' });
  expect(localDate(Date.parse(plain.scheduledStart), 'Europe/Berlin')).toBe(localDate(now(), 'Europe/Berlin'));

  const sheet = ['Address,Fee', '2 Example Street,', '3 Example Street,9'];
  const given = { pickupAddress: '1 Sample Square', fee: '4.50' };
  const { tasks } = await send(sheet, { ...given, day: '2037-03-02' });
  expect(tasks).toMatchObject([{ ...given, scheduledStart: '2037-03-01T23:00:00.000Z' }, { fee: '9.00' }]);
  expect((await send(sheet, { fee: '4.555' })).fields).toMatchObject([{ field: 'fee' }]);

  const taskTemplates = [{ id: 'parcel', name: 'Parcel', serviceVisit: false, baseFee: '3.00' }];
  await succeeded(office.patch('/office/settings', { taskTemplates }));
  expect((await send(sheet, { templateId: 'parcel' })).tasks[0].fee).toBe('3.00');
});

test('without ids, equal rows are two parcels, a repeat adds nothing and another day is new work', async () => {
  const { send } = await givenOffice();
  const round = ['Address', '1 Example Street', '1 Example Street'];
  expect((await send(round)).counts.tasks).toBe(2);
  expect((await send(round.toSpliced(1, 0, '2 Example Street'), { fee: '5' })).counts).toMatchObject({
    tasks: 1,
    skipped: 2,
  });
  expect((await send(round, { day: '2037-03-02' })).counts.tasks).toBe(2);
});

test("an id is its order's for a day, and a shop's order number for good", async () => {
  const { send } = await givenOffice();
  const ids = async (...request) => (await send(...request)).tasks.map((task) => task.externalId);
  const round = ['Id,Address,Date', '1,1 Example Street,2037-03-02', '1,1 Example Street,2037-03-03'];
  expect(await ids(round)).toEqual(['1', '1@2037-03-03']);
  expect(await send(round.with(2, '1,9 Other Road,2037-03-03'))).toMatchObject({
    tasks: [],
    skipped: [{ row: 2, message: 'Already imported as SRV-10001' }],
    rejected: [{ row: 3, column: 'Id', message: expect.stringContaining('SRV-10002, with another address') }],
  });

  const shop = ['Name,Lineitem name,Shipping Street', '#7,Rye,1 Example Street'];
  expect(await ids(shop)).toEqual(['#7']);
  expect(await ids(shop, { day: '2037-03-02' })).toEqual([]);
});

test('an open question is a 422 that names its answer, and corrected columns are remembered', async () => {
  const { send, stored } = await givenOffice();
  const sheet = ['Where to,Date', 'A,03/04/2037', 'B,25/04/2037', 'C,04/25/2037'];

  const asked = await send(sheet);
  expect(asked).toMatchObject({
    status: 422,
    code: 'sheet_ambiguous',
    fields: [{ field: 'columns' }, { field: 'dateOrder' }],
  });
  expect(asked.detail).toMatch(/"03\/04\/2037" \(row 2, Date\).*dateOrder=dmy/);
  expect(await stored()).toEqual([]);

  expect((await send(sheet, { columns: 'A:address', dateOrder: 'dmy' })).counts).toMatchObject({
    tasks: 2,
    rejected: 1,
  });
  expect((await send(['DATE,where to', '2037-05-01,D'])).tasks).toMatchObject([{ customerAddress: 'D' }]);
});

test('a column that is dropped, or loses its field to another, stays unread in the next sheet too', async () => {
  const { send } = await givenOffice();
  const task = { customerAddress: '1 Example Street', customerPhone: '', dispatchNotes: 'Ring', fee: '0.00' };

  const first = await send(['Address,Door,Phone,Fee,Notes', 'Head office,1 Example Street,ask Sam,9,Ring'], {
    columns: 'B:address,C:ignore,D:ignore',
  });
  const next = await send(['Fee,Notes,Phone,Door,Address', '9,Ring,ask Pat,2 Example Street,Head office']);

  expect(first.columns.map(({ field }) => field)).toEqual(['ignore', 'address', 'ignore', 'ignore', 'notes']);
  expect([...first.tasks, ...next.tasks]).toMatchObject([task, { ...task, customerAddress: '2 Example Street' }]);
});

test('an import looks each address up once, lists the misses, and shows its progress meanwhile', async () => {
  const places = {
    Found: [nominatimPlace(52.5, 13.4)],
    Twice: [nominatimPlace(52.5, 13.4), nominatimPlace(48.1, 11.6)],
  };
  const outage = Promise.withResolvers();
  const { GEOCODER_URL, requests } = await givenGeocoder((address) =>
    address === 'Down' ? outage.promise : places[address],
  );
  const { office, send } = await givenOffice({ GEOCODER_URL });

  const importing = send(['Address', 'Twice', 'Nowhere', ...Array(24).fill('Found'), 'Down', 'Later'], {
    progressId: 'p',
  });
  const progress = async () => (await office.get('/office/imports/p/progress')).body;
  await expect.poll(progress, { timeout: 15_000 }).toEqual({ done: 25, total: 28 });
  outage.resolve(503);

  const { tasks, unlocated } = await importing;
  expect([tasks.length, tasks.filter((task) => task.dropLat === 52.5).length]).toEqual([28, 24]);
  expect(requests.map(({ q }) => q)).toEqual(['Twice', 'Nowhere', 'Found', 'Down']);
  expect(unlocated).toMatchObject([
    { row: 2, message: 'Several places match' },
    { address: 'Nowhere', message: 'Not found' },
    { address: 'Down' },
    { address: 'Later', message: expect.stringContaining('503') },
  ]);
});

test('an export runs no formula, adds nothing where it came from, and imports elsewhere, as does the sample', async () => {
  const [home, elsewhere] = [await givenOffice(), await givenOffice()];
  const window = { scheduledStart: '2037-03-01T23:00:00.000Z', scheduledEnd: '2037-03-02T10:00:00.000Z' };
  const details = {
    ...window,
    customerName: '=1+1',
    dispatchNotes: '@home; "back"\ndoor',
    dropLng: -13.43,
    fee: '7.50',
    customerPhone: '+493023125002',
  };
  await home.givenTask(details);
  await home.givenTask({ scheduledStart: '2037-03-02T23:00:00Z' });
  await succeeded(home.office.post(`/office/tasks/${(await home.givenTask(window)).id}/cancel`));

  const csv = await succeeded(home.office.get('/office/tasks/export?from=2037-03-02&to=2037-03-02'));
  expect(parse(csv, { bom: true, columns: true })).toMatchObject([
    { 'Customer name': "'=1+1", Phone: "'+493023125002", Longitude: '-13.43', 'Window start': '2037-03-02 00:00:00' },
    { Status: 'cancelled' },
  ]);
  expect((await home.send(csv)).counts).toMatchObject({ tasks: 0, skipped: 2, rejected: 0 });
  expect((await elsewhere.send(csv)).tasks).toMatchObject([details]);

  const sample = await succeeded(home.office.get('/office/imports/sample'));
  expect((await home.send(sample)).counts).toMatchObject({ tasks: 2, rejected: 0 });
});

test('the command imports beside a running server, tells its consoles, and names each bad row', async () => {
  const { env, office, stored } = await givenOffice();
  const { messages } = await office.listen();
  const file = join(env.DATA_DIR, 'orders.csv');
  writeFileSync(file, 'Address,Date\n1 Example Street,\n2 Example Street,31.02.2037');

  const { code, stdout } = await runCommand(env, ['import', file, '--fee', '4.50', '--pickup-address', 'Depot']).exited;

  expect(stdout).toContain('Rejected row 3, Date: "31.02.2037" is not a date that exists');
  expect(code).toBe(2);
  const tasks = await stored();
  expect(tasks).toMatchObject([{ fee: '4.50', currency: 'EUR', pickupAddress: 'Depot' }]);
  await expect.poll(() => JSON.stringify(messages), { timeout: 10_000 }).toContain(tasks[0].id);
});
