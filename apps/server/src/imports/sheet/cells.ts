import { toWesternDigits } from '@field-agent/domain';

/** A workbook's number stays one, since it has no decimal mark to doubt. */
export type Cell = string | number;

const PLAIN = /^[ -~]*$/;
const STANDS_FOR_NOTHING = /^(?:[-–—]+|n\/a|null)$/i;

export function cellText(cell: Cell | undefined = ''): string {
  // A spreadsheet shows 15 digits, and a formula leaves noise in the rest.
  if (typeof cell === 'number') return String(Number.isInteger(cell) ? cell : Number(cell.toPrecision(15)));
  const text = (PLAIN.test(cell) ? cell : withoutInvisibles(cell)).trim();
  // Exports put an apostrophe before a value that a spreadsheet would take for a number or a formula.
  return STANDS_FOR_NOTHING.test(text) ? '' : text.replace(/^'(?=[\d=+\-@＝＋－＠])/, '').replace(/^="([^"]*)"$/, '$1');
}

function withoutInvisibles(text: string): string {
  return text
    .toWellFormed()
    .normalize()
    .replace(/\r\n?/g, '\n')
    .replace(/[\t\p{Zs}]/gu, ' ')
    .replace(/(?!\n)[\p{Cc}\u200B\u202A-\u202E\uFEFF]/gu, '');
}

/** A header or keyword without its letter case, accents and punctuation. */
export function keyword(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Full-width, Arabic and Hindi digits, and typographic dashes, as the plain ones. */
export function plainFigures(text: string): string {
  if (PLAIN.test(text)) return text;
  return toWesternDigits(text.normalize('NFKC').replace(/[−–—‑]/g, '-'));
}

export function isBlank(cells: Cell[]): boolean {
  return cells.every((cell) => cellText(cell) === '');
}

export function columnLetter(index: number): string {
  return (index >= 26 ? columnLetter(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));
}

export function shortened(text: string): string {
  return text.length > 80 ? `${text.slice(0, 79).toWellFormed()}…` : text;
}

export function commonest<Value>(values: Value[]): Value | undefined {
  return [...Map.groupBy(values, (value) => value)].sort(([, a], [, b]) => b.length - a.length)[0]?.[0];
}
