import { stringify } from 'csv-stringify/sync';
import type { FastifyReply } from 'fastify';

export type CsvRow = readonly (string | number | null | undefined)[];

const RUNS_AS_FORMULA = /^(?:\s*[=+\-@＝＋－＠]|[\t\r])/;
const NEGATIVE_NUMBER = /^-\d+(?:\.\d+)?$/;

/**
 * CSV that a spreadsheet opens as UTF-8 and runs nothing of: text that could be a formula gets a leading apostrophe.
 * The library's own `escape_formulas` would also turn negative amounts into text, which a spreadsheet cannot sum.
 */
export function toCsv(rows: readonly CsvRow[], { continues = false }: { continues?: boolean } = {}): string {
  return stringify([...rows], {
    bom: !continues,
    record_delimiter: 'windows',
    // Where a spreadsheet splits at semicolons or tabs, what follows one must not become a cell.
    quoted_match: /[;\t\r\n]/,
    cast: { string: (text) => (RUNS_AS_FORMULA.test(text) && !NEGATIVE_NUMBER.test(text) ? `'${text}` : text) },
  });
}

/** `fileName` is the code's own, never a user's text. */
export function offerAsCsv(reply: FastifyReply, fileName: string): void {
  void reply.type('text/csv; charset=utf-8').header('content-disposition', `attachment; filename="${fileName}"`);
}
