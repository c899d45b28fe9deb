import { readFile, stat } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { parseArgs } from 'node:util';
import { IMPORT_LIMITS, type ImportedTask, ImportOptions, type ImportReport } from '@field-agent/contract';
import { announceThroughServer } from '../imports/announce.ts';
import { importSheet } from '../imports/import-sheet.ts';
import { howToAnswer } from '../imports/questions.ts';
import { ReplyWriter } from '../imports/reply-writer.ts';
import { checkerFor } from '../imports/store-orders.ts';
import { checkStoredData } from '../operations/stored-data.ts';
import { errorCode, errorMessage, OperatorError } from '../operator-error.ts';
import { Refusal } from '../refusal.ts';
import { openServices } from '../services.ts';
import { readSettings } from './settings.ts';
import { typedPath } from './typed-path.ts';

type Arguments = { file: string; options: ImportOptions; dryRun: boolean; json: boolean };

const SOME_ROWS_REJECTED = 2;
const ADDRESSES_LISTED = 20;

const flagOf = (option: string): string => option.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

const HELP = [
  'Usage: field-agent import FILE [options]\n',
  ...Object.entries({
    dryRun: { description: 'List the tasks that would be made, and store nothing.' },
    json: { description: 'Print the reply of POST /office/imports.' },
    ...(ImportOptions.properties as object),
  }).map(([name, { description }]) => `  --${flagOf(name).padEnd(16)}${description}`),
  `\nExits with ${SOME_ROWS_REJECTED} when some rows were rejected. The others are imported.`,
].join('\n');

export async function run(args: string[]): Promise<void> {
  if (args.includes('--help')) return console.log(HELP);
  try {
    await importFile(readArguments(args));
  } catch (error) {
    if (errorCode(error)?.startsWith('ERR_PARSE_ARGS')) throw new OperatorError(errorMessage(error));
    if (!(error instanceof Refusal)) throw error;
    const faults = error.problem.fields?.map(({ field, message }) => `--${flagOf(field)} ${message}`);
    throw new OperatorError(`${faults?.join('; ') ?? error.message}.`);
  }
}

function readArguments(args: string[]): Arguments {
  const names = Object.keys(ImportOptions.properties);
  const flags: Record<string, { type: 'string' | 'boolean' }> = {
    'dry-run': { type: 'boolean' },
    json: { type: 'boolean' },
  };
  for (const name of names) flags[flagOf(name)] = { type: 'string' };
  const { values, positionals } = parseArgs({ args, options: flags, allowPositionals: true });
  const [file, another] = positionals;
  if (!file || another) throw new OperatorError('import takes one CSV or XLSX file. See field-agent import --help.');
  const options = Object.fromEntries(names.map((name) => [name, values[flagOf(name)]]));
  checkerFor(ImportOptions, 'querystring')(options);
  return { file, options, dryRun: values['dry-run'] === true, json: values.json === true };
}

async function readSheetFile(file: string): Promise<Buffer> {
  try {
    if ((await stat(file)).size <= IMPORT_LIMITS.bytes) return await readFile(file);
  } catch (error) {
    throw new OperatorError(`Cannot read ${file} (${errorCode(error)}).`);
  }
  throw new OperatorError(`${file} is larger than ${IMPORT_LIMITS.bytes / 1e6} MB.`);
}

async function importFile({ file, options, dryRun, json }: Arguments): Promise<void> {
  const bytes = await readSheetFile(typedPath(file));
  const config = readSettings();
  if ((await checkStoredData(config)) === 'none') {
    console.error('Starting a new database. If your server has one, check DATA_DIR and DATABASE_URL.');
  }
  const services = await openServices(config, {
    publicUrl: () => config.publicUrl ?? `http://${config.host}:${config.port}`,
  });
  const writer = new ReplyWriter();
  const describe = taskDescriber(services.settings.current.timeZone);
  const report = await importSheet(services, {
    bytes,
    options,
    dryRun,
    actor: { by: 'office', byName: 'Command line' },
    async onBatch(tasks, { done, total }) {
      const ids = tasks.flatMap(({ id }) => id ?? []);
      if (ids.length > 0 && !config.databaseUrl) await services.db.write((tx) => announceThroughServer(tx, ids));
      if (json) writer.add(tasks);
      else if (dryRun && tasks.length > 0) console.log(tasks.map(describe).join('\n'));
      if (process.stderr.isTTY && !dryRun) process.stderr.write(`\r${done} of ${total}${done === total ? '\n' : ''}`);
    },
  }).finally(() => services.close());

  if (report.questions.length > 0)
    throw new OperatorError(howToAnswer(report.questions, (name) => `--${flagOf(name)} `));
  if (json) await pipeline(writer.finish(report), process.stdout, { end: false });
  else printReport(report, dryRun);
  if (report.rejected.length > 0) process.exitCode = SOME_ROWS_REJECTED;
}

function taskDescriber(timeZone: string): (task: ImportedTask) => string {
  const clock = new Intl.DateTimeFormat('en-GB', { timeZone, dateStyle: 'medium', timeStyle: 'short' });
  return (task) =>
    [
      task.externalId,
      clock.formatRange(Date.parse(task.scheduledStart), Date.parse(task.scheduledEnd)),
      task.customerName,
      task.customerPhone,
      task.customerAddress,
      task.dropLat !== null && `${task.dropLat},${task.dropLng}`,
      task.pickupAddress && `from ${task.pickupAddress}`,
      `${task.fee} ${task.currency}`,
      task.cashToCollect && `collect ${task.cashToCollect} ${task.cashCurrency}`,
      task.dispatchNotes,
    ]
      .filter(Boolean)
      .join(' | ')
      .replaceAll('\n', ' / ');
}

function printReport({ notes, skipped, rejected, unlocated, counts }: ImportReport, dryRun: boolean): void {
  const lines = [
    ...skipped.map(({ row, message }) => `Skipped row ${row}: ${message}`),
    ...unlocated.slice(0, ADDRESSES_LISTED).map(({ address, message }) => `No pin for ${address}: ${message}`),
    ...(unlocated.length > ADDRESSES_LISTED
      ? [`${unlocated.length} addresses have no pin. --json lists them all.`]
      : []),
    ...rejected.map(({ row, column, message }) => `Rejected row ${row}, ${column}: ${message}`),
    ...notes,
    `Tasks ${dryRun ? 'that would be made' : 'made'}: ${counts.tasks}. Skipped: ${counts.skipped}. Rejected: ${counts.rejected}.`,
  ];
  console.log(lines.join('\n'));
}
