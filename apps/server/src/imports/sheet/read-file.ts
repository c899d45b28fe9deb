import { isUtf8 } from 'node:buffer';
import type { IMPORT_LIMITS } from '@field-agent/contract';
import { CsvError, type Options, parse } from 'csv-parse/sync';
import { type Cell, commonest, isBlank } from './cells.ts';
import { countKnownNames } from './column-names.ts';
import { SheetFault } from './faults.ts';

export type Limits = Record<keyof typeof IMPORT_LIMITS, number>;

/** Empty rows are kept, so that a row's place is its number in a spreadsheet. */
export type Grid = { name: string; rows: Cell[][] };

const CSV: Options = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};
const SAVE_AGAIN = 'Save it as "CSV UTF-8" or as an .xlsx workbook without a password';
/** For a header, and for titles above it. */
export const TOP_ROWS = 50;

export async function readGrids(bytes: Uint8Array, limits: Limits): Promise<Grid[]> {
  const isZip = Buffer.from('PK\x03\x04').equals(bytes.subarray(0, 4));
  const grids = isZip ? await readWorkbook(bytes, limits) : [{ name: '', rows: readCsv(bytes, limits) }];
  for (const { rows } of grids) {
    if (rows.length > limits.rows + TOP_ROWS) throw tooLarge(`has more than ${limits.rows.toLocaleString('en')} rows`);
    if (rows.some((row) => row.length > limits.columns)) throw tooLarge(`has more than ${limits.columns} columns`);
  }
  return grids.filter(({ rows }) => !rows.every(isBlank));
}

function tooLarge(cause: string): SheetFault {
  return new SheetFault(`The sheet ${cause}. Split it into several files`, 'too_large');
}

function readCsv(bytes: Uint8Array, limits: Limits): string[][] {
  if (!isUtf8(bytes)) throw new SheetFault(`The file is not UTF-8 text. ${SAVE_AGAIN}`);
  const text = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  try {
    const rows = parse(text, { ...CSV, delimiter: delimiterOf(text), to: limits.rows + TOP_ROWS + 1 });
    // Stray quotes are let through, as in 9" pie. One that opens a cell swallows the rows up to the next quote.
    const swallowing = rows.findIndex((row) => row.some((cell) => /^"[^"]*[\r\n]/.test(cell)));
    if (swallowing >= 0) throw unclosedQuote(swallowing);
    return rows;
  } catch (error) {
    throw error instanceof CsvError ? unclosedQuote(Number(error.records)) : error;
  }
}

function unclosedQuote(rowsBefore: number): SheetFault {
  return new SheetFault(`Row ${rowsBefore + 1} has a cell that opens with a quotation mark and does not close it`);
}

/** The one under which the most column names are known and the rows fit their header, or else the rows are widest. */
function delimiterOf(text: Buffer): string {
  const top = text.subarray(0, 100_000);
  const trials = [',', ';', '\t', '|'].map((delimiter) => {
    const rows = parse(top, { ...CSV, delimiter, to: TOP_ROWS, skip_empty_lines: true, skip_records_with_error: true });
    const scores = rows.map(countKnownNames);
    const names = Math.max(0, ...scores);
    const [headerWidth = 0, ...widths] = rows.slice(scores.indexOf(names)).map((row) => row.length);
    const width = commonest(widths) ?? headerWidth;
    return { delimiter, names, fit: names > 0 ? -Math.abs(width - headerWidth) : width };
  });
  return trials.sort((a, b) => b.names - a.names || b.fit - a.fit)[0]?.delimiter ?? ',';
}

async function readWorkbook(bytes: Uint8Array, limits: Limits): Promise<Grid[]> {
  // This entry of the reader unzips each part into a buffer of its declared size, so the sum below is a true bound.
  const [{ unzipSync }, { default: readXlsx }] = await Promise.all([
    import('fflate'),
    import('read-excel-file/universal'),
  ]);
  try {
    let unzipped = 0;
    unzipSync(bytes, {
      filter({ originalSize }) {
        unzipped += originalSize;
        return false;
      },
    });
    if (unzipped > limits.unzippedBytes) throw tooLarge(`unzips to more than ${limits.unzippedBytes / 1e6} MB`);
    const sheets = await readXlsx(new Uint8Array(bytes).buffer);
    return sheets.map(({ sheet, data }) => {
      const rows: unknown[][] = data;
      for (const row of rows) row.forEach((value, index) => (row[index] = toCell(value)));
      return { name: sheet, rows: rows as Cell[][] };
    });
  } catch (error) {
    throw error instanceof SheetFault ? error : new SheetFault(`The file is not a whole workbook. ${SAVE_AGAIN}`);
  }
}

function toCell(value: unknown): Cell {
  if (typeof value === 'string' || typeof value === 'number') return value;
  if (typeof value === 'boolean') return String(value);
  return value instanceof Date ? spellWorkbookTime(value.getTime()) : '';
}

/** A workbook's times have no zone, and a time of day alone falls on the first day of its calendar. */
export function spellWorkbookTime(milliseconds: number): string {
  const iso = new Date(Math.round(milliseconds / 1000) * 1000).toJSON() ?? '#NUM!';
  const [date, time] = [iso.slice(0, 10), iso.slice(11, 19)];
  if (date < '1905' && time) return time;
  return time === '00:00:00' ? date : `${date} ${time}`;
}
