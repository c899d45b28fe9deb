import { TEXT_LIMITS } from '@field-agent/domain';
import { type Static, Type } from 'typebox';
import { type Endpoints, OFFICE } from './endpoint.ts';
import { Amount, ById, Id, Input, Latitude, LocalDate, Longitude, Nullable, OneOf, Text } from './fields.ts';
import { TaskDetails, TaskKind } from './tasks.ts';

export const IMPORT_LIMITS = { bytes: 100_000_000, unzippedBytes: 300_000_000, rows: 200_000, columns: 1000 } as const;

export const importProblems = {
  sheet_unreadable: [422, 'The file cannot be read as a sheet'],
  sheet_ambiguous: [422, 'The sheet leaves a question open'],
} as const;

const SHEET_FIELDS = [
  'orderId',
  'customerName',
  'firstName',
  'lastName',
  'company',
  'customerPhone',
  'customerEmail',
  'address',
  'houseNumber',
  'address2',
  'city',
  'state',
  'postcode',
  'country',
  'dropLat',
  'dropLng',
  'mapLink',
  'merchantName',
  'merchantPhone',
  'pickupAddress',
  'pickupLat',
  'pickupLng',
  'date',
  'start',
  'end',
  'readyAt',
  'fee',
  'currency',
  'template',
  'team',
  'barcodes',
  'notes',
  'item',
  'quantity',
  'collect',
  'paymentMethod',
  'orderTotal',
  'stopType',
  'status',
  'cancelledAt',
  'itemStatus',
  'itemShips',
  'ignore',
] as const;
/** What a column of a sheet can mean. */
export type SheetField = (typeof SHEET_FIELDS)[number];

export function isSheetField(name: string): name is SheetField {
  return (SHEET_FIELDS as readonly string[]).includes(name);
}

export const ImportOptions = Type.Partial(
  Type.Object({
    day: Type.String({ ...LocalDate, description: 'For rows without a date. Today when left out.' }),
    fee: Type.String({ ...Amount, description: "For rows without one. The template's fee when left out." }),
    templateId: Type.String({ ...Id, description: 'For rows without a template.' }),
    merchantName: Text(TEXT_LIMITS.line, 'For rows without a pickup.'),
    merchantPhone: Text(TEXT_LIMITS.short, 'For rows without a pickup.'),
    pickupAddress: Text(TEXT_LIMITS.address, 'For rows without a pickup.'),
    pickupLat: Type.Number({ ...Latitude, description: 'For rows without a pickup.' }),
    pickupLng: Type.Number({ ...Longitude, description: 'For rows without a pickup.' }),
    columns: Text(8000, `Corrections by column letter, such as \`B:address,F:ignore\`: ${SHEET_FIELDS.join(', ')}.`),
    dateOrder: OneOf(['dmy', 'mdy'], 'Whether 03/04/2027 has the day first (dmy) or the month (mdy).'),
    decimalMark: OneOf(['point', 'comma'], 'Whether a point or a comma starts the decimals of an amount.'),
    sheet: Text(200, 'The name of the sheet to read, in a workbook with several.'),
  }),
);
export type ImportOptions = Static<typeof ImportOptions>;

const Row = Type.Integer({ description: 'As a spreadsheet numbers it.' });

const ImportedTask = Type.Object({
  row: Row,
  id: Nullable(Type.String({ description: 'Null in a dry run.' })),
  serviceCode: Nullable(Type.String()),
  externalId: Nullable(Type.String()),
  kind: TaskKind,
  status: OneOf(['unassigned']),
  agentId: Type.Null(),
  ...TaskDetails.properties,
  customerEmail: Type.String(),
  teamId: Nullable(Type.String()),
});
export type ImportedTask = Static<typeof ImportedTask>;

const SheetColumn = Type.Object({
  letter: Type.String(),
  name: Type.String(),
  field: OneOf(SHEET_FIELDS),
  sample: Type.String(),
});
export type SheetColumn = Static<typeof SheetColumn>;

const ImportReport = Type.Object({
  skipped: Type.Array(Type.Object({ row: Row, message: Type.String() }), {
    description: 'Orders that need no task: imported before, cancelled, delivered, or with nothing to ship.',
  }),
  rejected: Type.Array(Type.Object({ row: Row, column: Type.String(), message: Type.String() }), {
    description: 'One for each bad cell. `counts.rejected` counts their rows.',
  }),
  unlocated: Type.Array(Type.Object({ row: Row, address: Type.String(), message: Type.String() }), {
    description: 'Addresses whose tasks have no pin, each with its first row.',
  }),
  counts: Type.Object({
    tasks: Type.Integer(),
    skipped: Type.Integer(),
    rejected: Type.Integer(),
    unlocated: Type.Integer(),
  }),
  columns: Type.Array(SheetColumn),
  sheets: Type.Array(Type.String(), { description: "The names of a workbook's sheets." }),
  notes: Type.Array(Type.String(), { description: 'How doubtful things were read, and why.' }),
  questions: Type.Array(
    Type.Object({ field: OneOf(['columns', 'dateOrder', 'decimalMark', 'sheet']), message: Type.String() }),
    { description: 'What must be answered first, by the parameter that answers it.' },
  ),
});
export type ImportReport = Static<typeof ImportReport>;

const sheetUpload = {
  access: OFFICE,
  body: 'file',
  reply: Type.Object({ tasks: Type.Array(ImportedTask), ...ImportReport.properties }),
} as const;

export const importEndpoints = {
  'POST /office/imports': {
    ...sheetUpload,
    summary: 'Create tasks from a CSV or XLSX order sheet',
    description:
      'Good rows go in, and a repeat adds nothing twice. `sheet_ambiguous` names the parameter that answers it. ' +
      'Corrected `columns` are remembered for sheets with the same headers.',
    query: Input({
      dryRun: Type.Optional(Type.Boolean({ description: 'Stores nothing and looks up no address.' })),
      ...ImportOptions.properties,
      limit: Type.Optional(Type.Integer({ minimum: 0, description: 'The most `tasks` to list. All when left out.' })),
      progressId: Type.Optional(Type.String({ ...Id, description: 'An id of your own, to ask for progress with.' })),
    }),
    problems: ['too_large', 'sheet_unreadable', 'sheet_ambiguous'],
  },
  'POST /office/imports/preview': {
    ...sheetUpload,
    summary: 'See how a sheet is read',
    changesNothing: true,
    description: 'A dry run that lists the first 50 tasks, and gives open questions with the columns instead of a 422.',
    query: Input(ImportOptions.properties),
    problems: ['too_large', 'sheet_unreadable'],
  },
  'GET /office/imports/{id}/progress': {
    summary: 'How far the import with this `progressId` is',
    description: 'In orders. Both are 0 before the file has been read, and after the import has ended.',
    access: OFFICE,
    params: ById,
    reply: Type.Object({ done: Type.Integer(), total: Type.Integer() }),
  },
  'GET /office/imports/sample': { summary: 'A sample order sheet, as CSV', access: OFFICE, reply: 'bytes' },
  'GET /office/tasks/export': {
    summary: 'The tasks scheduled in a range of days, as CSV',
    description: "Both days are included, in the business's time zone. The file can be imported.",
    access: OFFICE,
    query: Input({ from: LocalDate, to: LocalDate }),
    reply: 'bytes',
  },
} as const satisfies Endpoints;
