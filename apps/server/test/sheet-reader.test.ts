import { IMPORT_LIMITS } from '@field-agent/contract';
import { describe, expect, test } from 'vitest';
import writeXlsx from 'write-excel-file/node';
import { readSheet } from '../src/imports/sheet/read-sheet.ts';

const BERLIN = { timeZone: 'Europe/Berlin', region: 'DE', currency: 'EUR', taskTemplates: [], teams: [] };

async function read(file, { options = {}, limits, merchants = [], ...settings } = {}) {
  const { summary, nextOrders } = await readSheet({
    bytes: Array.isArray(file) ? Buffer.from(file.join('\n')) : file,
    limits: { ...IMPORT_LIMITS, ...limits },
    settings: { ...BERLIN, ...settings },
    today: '2027-01-05',
    options,
    merchants,
    remembered: [],
    corrections: new Map(),
  });
  const { orders, skipped, rejected } = nextOrders(summary.orderCount);
  return { ...summary, skipped, rejected, tasks: orders.map(({ task }) => task), keys: orders.map(({ key }) => key) };
}

/** A sheet with an address and one more column. */
const readColumn = (name, values, settings) =>
  read([`Address;${name}`, ...values.map((value) => `1 Example Street;${value}`)], settings);

describe('a sheet as people save it', () => {
  const clean = ['Name,Address,Fee', 'Zoë Example,"1 Example Street, Berlin",7.50'];

  test.each(
    Object.entries({
      'semicolons and a decimal comma': ['Name;Address;Fee', 'Zoë Example;1 Example Street, Berlin;7,50 €'],
      'tabs and an empty column': ['Name\t\tAddress\tFee', 'Zoë Example\t\t1 Example Street, Berlin\t7.5'],
      'a byte-order mark and Windows line ends': [`\uFEFF${clean.join('\r\n')}\r\n`],
      'a title, empty rows and a total': ['Orders; Monday; north; all', '', ...clean, ',,', 'Total,,7.50'],
      'other headers in another order': [
        ' agent_fee , ADDRESS ,Customer-Name',
        '7.50, "1 Example Street, Berlin", Zoë Example',
      ],
      'separate accents and a no-break space': [clean[0], clean[1].normalize('NFD').replace(' ', '\u00A0')],
    }),
  )('gives the same order with %s', async (_, lines) => {
    const { tasks, keys } = await read(clean);
    expect(tasks).toMatchObject([{ customerName: 'Zoë Example', fee: '7.50' }]);
    expect(await read(lines)).toMatchObject({ tasks, keys, rejected: [] });
  });

  test('a line break, a doubled quote and a stray one stay in the text', async () => {
    const { tasks } = await readColumn('Notes', ['"Ring\r\n""twice"""', '9" pie']);
    expect(tasks.map((task) => task.dispatchNotes)).toEqual(['Ring\n"twice"', '9" pie']);
  });

  test.each([
    [Buffer.from('Address\nStraße 1', 'latin1'), 'not UTF-8'],
    [[''], 'empty'],
    [['Name,Address', '"Sam,1 Example Street', 'Pat,2 Example Street'], 'Row 2 has a cell that opens with a quotation'],
    [
      ['Name,Address', '"Sam,1 Example Street', 'Pat,"2 Example Street"'],
      'Row 2 has a cell that opens with a quotation',
    ],
    [Buffer.from('PK\x03\x04 and no more'), 'not a whole workbook'],
  ])('an unreadable file is refused with its cause (%#)', async (file, cause) => {
    await expect(read(file)).rejects.toThrow(cause);
  });

  test('a row shifted by a separator without quotes is rejected', async () => {
    const { tasks, rejected } = await read(['Address,Name', '1 Example Street,Sam', '2 Example Street, Berlin,Pat']);
    expect([tasks.length, rejected]).toMatchObject([1, [{ row: 3, column: 'Column C' }]]);
  });

  test('a single column keeps its commas, and two called Address are asked about', async () => {
    expect((await read(['Address', '1 Example Street, Berlin'])).tasks[0].customerAddress).toBe(
      '1 Example Street, Berlin',
    );
    expect((await read(['Pickup,Drop', 'Address,Address', 'A,B'])).questions).toMatchObject([{ field: 'columns' }]);
  });

  test('one id with another address or time is rejected, not merged, unless it is on another day', async () => {
    const rows = ['7,A,2027-03-02 09:00', '7,B,2027-03-02 09:00', '7,B,2027-03-02 15:00', '7,B,2027-03-03 15:00'];
    const { tasks, rejected } = await read(['Id,Address,Start', ...rows]);
    expect([tasks.length, rejected]).toMatchObject([2, [{ row: 3, column: 'Id' }, { row: 4 }]]);
  });

  test('every bad cell of an order is named, and named once', async () => {
    const bad = {
      Address: '#REF!',
      Latitude: 'north',
      Longitude: 'east',
      Phone: '12',
      'Pickup phone': '34',
      Date: 'soon',
      Start: 'early',
      End: 'late',
      Currency: 'beans',
      Barcode: '4.00638E+12',
      Template: 'Unknown',
      Email: 'nobody',
    };
    const row = { ...bad, Fee: '5', COD: '7' };
    const { rejected } = await read([Object.keys(row).join(';'), Object.values(row).join(';')]);
    expect(rejected.map(({ column }) => column).sort()).toEqual(Object.keys(bad).sort());
  });

  test('too many rows, columns or unzipped bytes are refused', async () => {
    const workbook = await writeXlsx([['Address'], ['x'.repeat(30_000)]]).toBuffer();
    await expect(read(Array(200).fill('a'), { limits: { rows: 100 } })).rejects.toThrow('more than 100 rows');
    await expect(read(['a,b,c'], { limits: { columns: 2 } })).rejects.toThrow('more than 2 columns');
    await expect(read(workbook, { limits: { unzippedBytes: 20_000 } })).rejects.toThrow('unzips to more than');
  });

  test("a workbook's typed cells are read, from the one sheet with orders or the one chosen", async () => {
    const day = { value: new Date('2027-03-04'), format: 'mm/dd/yy' };
    const data = [
      ['Street', 'Postcode', 'Phone', 'Date', 'Start', 'Fee'],
      ['Beispielweg 1', 1067, 3023125001, day, { value: 0.395833333333333, format: 'hh:mm' }, 0.1 + 7.2],
    ];
    const sheets = [
      { sheet: 'Read me', data: [['Fill in the next sheet']] },
      { sheet: 'North', data },
    ];
    const task = {
      customerAddress: 'Beispielweg 1, 01067',
      customerPhone: '+493023125001',
      scheduledStart: '2027-03-04T08:30:00.000Z',
      fee: '7.30',
    };
    expect((await read(await writeXlsx(sheets).toBuffer())).tasks).toMatchObject([task]);

    const twoRounds = await writeXlsx([...sheets, { sheet: 'South', data }]).toBuffer();
    expect((await read(twoRounds)).questions).toMatchObject([{ field: 'sheet' }]);
    expect((await read(twoRounds, { options: { sheet: 'South' } })).tasks).toHaveLength(1);
  });
});

describe('values', () => {
  test.each([
    ['2027-03-02', '03-01T23:00', '03-02T22:59'],
    ['०२.०३.२०२७', '03-01T23:00', '03-02T22:59'],
    ['2.3.27', '03-01T23:00', '03-02T22:59'],
    ['Tue, March 2, 2027 2:30 PM', '03-02T13:30'],
    ['2. März 2027 9.30 Uhr', '03-02T08:30'],
    ['02-Mar-27 9-11', '03-02T08:00', '03-02T10:00'],
    ['46448.5', '03-02T11:00'],
    ['2027-03-02 04:11:00 -0500', '03-02T09:11'],
    ['2027-03-02T09:00-05:00', '03-02T14:00'],
    ['2027-03-02 09:00-11:00', '03-02T08:00', '03-02T10:00'],
    ['2027-03-02 10:00 - 2027-03-03 11:00', '03-02T09:00', '03-03T10:00'],
    ['2027-03-28 09:00', '03-28T07:00'],
    ['2–4pm', '01-05T13:00', '01-05T15:00'],
    ['11-1pm', '01-05T10:00', '01-05T12:00'],
    ['22:00-02:00', '01-05T21:00', '01-06T01:00'],
  ])('the window %s', async (text, ...window) => {
    const [{ scheduledStart, scheduledEnd }] = (await readColumn('Time', [text])).tasks;
    expect([scheduledStart, scheduledEnd].filter(Boolean)).toEqual(window.map((time) => `2027-${time}:00.000Z`));
  });

  test.each([
    ['Date', '2027-02-30', 'not a date that exists'],
    ['Date', 'soon', 'not a date'],
    ['Time', '25:00', 'not a time of day'],
    ['Time', '14:00-12:00', 'ends the window before it starts'],
    ['Time', '2-4', 'morning or afternoon'],
    ['Time', '2027-03-28 02:30', 'clocks change'],
    ['Fee', '7,555', 'EUR has 2 decimals'],
    ['Fee', '-3', 'negative'],
    ['Fee', '$7.50', 'not an amount in EUR'],
    ['Fee', '7 50', 'not an amount'],
    ['Phone', 'ask Sam', 'not a phone number'],
    ['Phone', '4.93023E+11', 'lost digits'],
    ['Email', 'sam@', 'not an email address'],
    ['Barcode', '4,006,381,333,931', 'thousands'],
    ['Barcode', '4.006.381.333.931', 'thousands'],
    ['Latitude', '52.5', 'no longitude'],
  ])('%s "%s" is rejected', async (column, text, cause) => {
    expect((await readColumn(column, [text])).rejected).toEqual([
      { row: 2, column, message: expect.stringContaining(cause) },
    ]);
  });

  test("dates follow the file's evidence, then the region, and are otherwise asked about", async () => {
    async function firstDay(dates, settings) {
      const { tasks, questions } = await readColumn('Date', ['03/04/2027', ...dates], { timeZone: 'UTC', ...settings });
      return questions[0]?.field ?? tasks[0].scheduledStart.slice(5, 10);
    }
    expect(await firstDay(['03/25/2027'])).toBe('03-04');
    expect(await firstDay(['25/03/2027'], { region: 'US' })).toBe('04-03');
    expect(await firstDay(['02/31/2027'])).toBe('04-03');
    expect(await firstDay([], { region: 'US' })).toBe('03-04');
    expect(await firstDay([], { region: 'CA' })).toBe('dateOrder');
    expect(await firstDay(['25/03/2027', '03/25/2027'])).toBe('dateOrder');
  });

  test("decimals follow the file's evidence, then the region, and are otherwise asked about", async () => {
    async function firstFee(fees, settings) {
      const { tasks, questions } = await readColumn('Fee', ['1.500', ...fees], settings);
      return questions[0]?.field ?? tasks[0].fee;
    }
    expect(await firstFee(['2.25'])).toBe('1.50');
    expect(await firstFee([])).toBe('1500.00');
    expect(await firstFee([], { region: 'KW', currency: 'KWD' })).toBe('1.500');
    expect(await firstFee(['2.25', '2,25'])).toBe('decimalMark');
    expect(await firstFee(['2.25', '2,25'], { options: { decimalMark: 'point' } })).toBe('1.50');
  });

  test.for([
    [['7.500'], 'TN', 'TND', '7.500'],
    [['7,500'], 'TN', 'TND', '7.500'],
    [['7.500'], 'LY', 'LYD', '7.500'],
    [['7.500 TND'], 'DE', 'EUR', '7.500'],
    [['5,000'], 'IQ', 'IQD', '5000.000'],
    [['7,500'], 'KW', 'KWD', 'decimalMark'],
    [['7.500', '2,5'], 'TN', 'TND', 'decimalMark'],
    [['7.500', '8,500'], 'TN', 'TND', 'decimalMark'],
    [['7.500 TND', '1.500'], 'DE', 'EUR', 'decimalMark'],
  ])('three decimals are never taken for thousands: %j in %s', async ([fees, region, currency, expected]) => {
    const { tasks, questions } = await readColumn('Fee', fees, { region, currency });
    expect(questions[0]?.field ?? tasks[0].fee).toBe(expected);
  });

  test("a phone number follows its row's country, then the region", async () => {
    const { tasks } = await read([
      'Address,Country,Phone',
      'A,,030 23125001',
      'B,,none listed',
      'C,United Kingdom,020 7946 0001',
    ]);
    expect(tasks.map((task) => task.customerPhone)).toEqual(['+493023125001', '', '+442079460001']);
  });

  test('swapped coordinate columns are noticed, while one swapped row is rejected', async () => {
    const rows = ['A,-85.9,32.9', 'B,-86.4,31.3', 'C,-98.9,31.6'];
    const swapped = await read(['Address,lat,lng', ...rows]);
    expect(swapped.tasks[0]).toMatchObject({ dropLat: 32.9, dropLng: -85.9 });
    expect(swapped.notes).toEqual([expect.stringContaining('swapped')]);
    expect((await read(['Address,lng,lat', ...rows, 'D,32.9,-85.9'])).rejected).toMatchObject([
      { row: 5, column: 'lat' },
    ]);
  });

  test("a saved merchant's name brings its address and pin", async () => {
    const merchants = [{ name: 'Sample Bakery', address: '1 Sample Square', phone: '', lat: 52.5, lng: 13.4 }];
    const { tasks } = await readColumn('Merchant', ['sample bakery'], { merchants });
    expect(tasks).toMatchObject([{ pickupAddress: '1 Sample Square', pickupLat: 52.5 }]);
  });
});

describe("other products' layouts", () => {
  test('Shopify: line items make one order, and the shipping charge is no fee', async () => {
    const { tasks, skipped } = await read([
      'Name,Fulfillment Status,Currency,Shipping,Lineitem quantity,Lineitem name,Lineitem requires shipping,Billing Address2,Shipping Name,Shipping Address1,Shipping Zip,Shipping Country,Shipping Phone,Cancelled at,Outstanding Balance,Id,Phone',
      "#1,unfulfilled,USD,5.00,2,Rye,true,Floor 9,Sam Sample,7 Example Rd,'02100,US,,,21.00,801,202-555-0101",
      '#1,,,,1,Bun,true,,,,,,,,,,',
      '#2,unfulfilled,USD,5.00,1,Rye,true,,Pat,8 Example Rd,,US,,2027-01-04 10:00:00 -0500,0.00,802,',
      '#3,fulfilled,USD,5.00,1,Rye,true,,Dee,9 Example Rd,,US,,,0.00,803,',
      '#4,unfulfilled,USD,0.00,1,Voucher,false,,,,,,,,0.00,804,',
    ]);
    expect(tasks).toMatchObject([
      {
        externalId: '#1',
        customerName: 'Sam Sample',
        customerPhone: '+12025550101',
        customerAddress: '7 Example Rd, 02100, US',
        fee: undefined,
        cashToCollect: '21.00',
        cashCurrency: 'USD',
        dispatchNotes: 'Items: 2 × Rye; 1 × Bun',
      },
    ]);
    expect(skipped.map(({ message }) => message)).toEqual([
      '#2: Cancelled',
      '#3: Already fulfilled',
      '#4: Nothing to ship',
    ]);
  });

  test.each([
    [
      'WooCommerce',
      [
        'order_id,order_date,status,shipping_total,fee_total,order_total,payment_method,billing_phone,billing_address_1,shipping_first_name,shipping_last_name,shipping_address_1,customer_note,order_notes,shipping_items,line_item_1',
        '7,2027-01-02 06:29:00,processing,4.90,1.00,20.00,cod,030 23125001,9 Other Road,Sam,Sample,1 Example Street,Ring,Private,items:Rye|method_id:flat_rate,name:Rye|product_id:3|quantity:2',
      ],
      [
        {
          externalId: '7',
          customerName: 'Sam Sample',
          customerPhone: '+493023125001',
          customerAddress: '1 Example Street',
          scheduledStart: '2027-01-04T23:00:00.000Z',
          fee: undefined,
          cashToCollect: '20.00',
          dispatchNotes: 'Ring\nItems: 2 × Rye',
        },
      ],
    ],
    [
      'Onfleet',
      [
        'Recipient_Name,Address_Line1,City/Town,Postal_Code,Task_Details,Pickup,completeAfter,completeBefore',
        'Sam,Beispielweg 1,Berlin,10115,Ring,FALSE,2027-03-02 09:00,2027-03-02 11:00',
        'Shop,Beispielweg 2,Berlin,10115,,TRUE,,',
      ],
      [
        {
          customerAddress: 'Beispielweg 1, 10115 Berlin',
          scheduledEnd: '2027-03-02T10:00:00.000Z',
          dispatchNotes: 'Ring',
        },
        { pickupAddress: undefined, dispatchNotes: 'Pick up at this address.' },
      ],
    ],
    [
      'Tookan',
      [
        'Route ID,Date,Task ID,Service Type,Order ID,Customer Name,Address,Time,Estimated Time (MINs)',
        '1,2027-03-02,11,Pick-up,A,Shop,1 Sample Square,08:00,5',
        '1,2027-03-02,12,Delivery,B,Pat,2 Example Street,,15',
        '1,2027-03-02,13,Delivery,A,Sam,1 Example Street,09:00,5',
      ],
      [
        {
          externalId: 'A',
          merchantName: 'Shop',
          pickupAddress: '1 Sample Square',
          customerName: 'Sam',
          readyAt: '2027-03-02T07:00:00.000Z',
        },
        { externalId: 'B', pickupAddress: '', scheduledStart: '2027-03-01T23:00:00.000Z' },
      ],
    ],
    [
      'CoopCycle',
      [
        'pickup.address,pickup.address.name,pickup.timeslot,dropoff.address,dropoff.address.name,dropoff.address.telephone,dropoff.timeslot',
        '1 Sample Square,Shop,2027-03-02 09:00 - 2027-03-02 10:00,1 Example Street,Sam,030 23125001,2027-03-02 10:00 - 2027-03-02 11:00',
      ],
      [
        {
          merchantName: 'Shop',
          pickupAddress: '1 Sample Square',
          customerName: 'Sam',
          customerPhone: '+493023125001',
          scheduledStart: '2027-03-02T09:00:00.000Z',
        },
      ],
    ],
    [
      'Detrack',
      [
        'D.O. No.,Date,Deliver to,Address,Tracking No.,Item Description,Quantity',
        'D1,2027-03-02,Sam,1 Example Street,T9,Rye,2',
        'D1,2027-03-02,Sam,1 Example Street,T9,Bun,1',
      ],
      [{ externalId: 'D1', customerName: 'Sam', dispatchNotes: 'Items: 2 × Rye; 1 × Bun' }],
    ],
    [
      'an American list with no header',
      [
        'Stops, week 10',
        '-91.05369,30.54942,Sample Shop,12 Example Rd,Exampleton,LA,70800-0001,(225) 555-0101,3/8/2027',
      ],
      [
        {
          customerName: 'Sample Shop',
          customerAddress: '12 Example Rd, Exampleton, LA 70800-0001',
          customerPhone: '+12255550101',
          dropLat: 30.54942,
          scheduledStart: '2027-03-07T23:00:00.000Z',
        },
      ],
    ],
  ])('%s', async (_, lines, tasks) => {
    expect(await read(lines)).toMatchObject({ tasks, rejected: [] });
  });
});
