import { hash } from 'node:crypto';
import type { SheetColumn, SheetField } from '@field-agent/contract';
import { type Cell, cellText, columnLetter, commonest, isBlank, keyword, shortened } from './cells.ts';
import { countKnownNames, meaningOf } from './column-names.ts';
import { type Grid, TOP_ROWS } from './read-file.ts';
import { FROM_SEVERAL, recogniseByContent, recogniseByName } from './recognise.ts';
import { type FieldColumns, Row } from './row.ts';

/** What each column means, in the order of their names, for every sheet whose headers give this `signature`. */
export type Mapping = { signature: string; fields: SheetField[] };

export type MappingSources = { remembered: Mapping[]; corrections: Map<string, SheetField> };

export type Layout = {
  sheetName: string;
  hasHeader: boolean;
  isRemembered: boolean;
  /** A shop numbers each order once, whereas the ids of a round may come back every day. */
  isShopExport: boolean;
  columns: SheetColumn[];
  mapping: Mapping;
  rows: Row[];
};

const ROWS_SAMPLED = 200;
const SHOP_HEADER = /^(lineitemname|financialstatus|ordertotal|orderkey)$/;

export function layOut({ name: sheetName, rows: grid }: Grid, { remembered, corrections }: MappingSources): Layout {
  const { at: tableAt, hasHeader } = findTable(grid.slice(0, TOP_ROWS));
  const header = hasHeader ? grid[tableAt] : undefined;
  const isData = (cells: Cell[], index: number): boolean =>
    index >= tableAt && !isBlank(cells) && !header?.every((name, at) => name === cells[at]);
  const top = grid.slice(0, tableAt + ROWS_SAMPLED).filter(isData);
  const usualWidth = commonest(top.map((cells) => cells.length)) ?? 0;

  const sampled = Array.from({ length: header?.length ?? usualWidth }, (_, index) => ({
    name: shortened(cellText(header?.[index])) || `Column ${columnLetter(index)}`,
    values: top.map((cells) => shortened(cellText(cells[index]))).filter(Boolean),
  }));
  const recognised = header ? recogniseByName(sampled) : recogniseByContent(sampled);
  const columns = sampled.map(({ name, values: [sample = ''] }, index): SheetColumn => {
    return { letter: columnLetter(index), name, sample, field: recognised[index] ?? 'ignore' };
  });

  const byName = columns.toSorted((a, b) => keyword(a.name).localeCompare(keyword(b.name), 'en'));
  const signature = hash('sha256', (header ? byName.map(({ name }) => keyword(name)) : recognised).join());
  const known = remembered.find((mapping) => mapping.signature === signature);
  byName.forEach((column, index) => (column.field = known?.fields[index] ?? column.field));
  correct(columns, corrections);

  const shape = { columnsOf: columnsByField(columns), width: columns.length, usualWidth };
  const rows: Row[] = [];
  grid.forEach((cells, index) => isData(cells, index) && rows.push(new Row(index + 1, cells, shape)));
  return {
    sheetName,
    hasHeader,
    isRemembered: known !== undefined,
    isShopExport: columns.some(({ name }) => SHOP_HEADER.test(keyword(name))),
    columns,
    mapping: { signature, fields: byName.map(({ field }) => field) },
    rows,
  };
}

/** Where the table starts, below any title. */
function findTable(top: Cell[][]): { at: number; hasHeader: boolean } {
  const scores = top.map(countKnownNames);
  const best = Math.max(...scores);
  if (best >= 2) return { at: scores.indexOf(best), hasHeader: true };

  const texts = top.map((cells) => cells.map((cell) => cellText(cell)).filter(Boolean));
  const namesAddress = texts.findIndex((cells) => cells.some((text) => meaningOf(text)?.field === 'address'));
  if (namesAddress >= 0) return { at: namesAddress, hasHeader: true };
  const widest = Math.max(1, ...texts.map((cells) => cells.length));
  const at = texts.findIndex((cells) => cells.length >= Math.min(widest, 3));
  // Headers that are not known are still words, while an order has a house number, a phone number or a date.
  return { at, hasHeader: !texts[at]?.some((text) => /^\d|\d\d|\d[ ,]/.test(text)) };
}

function correct(columns: SheetColumn[], corrections: MappingSources['corrections']): void {
  const taken = new Set(corrections.values()).difference(FROM_SEVERAL);
  for (const column of columns) {
    column.field = corrections.get(column.letter) ?? (taken.has(column.field) ? 'ignore' : column.field);
  }
}

function columnsByField(columns: SheetColumn[]): FieldColumns {
  const ranked = columns.map(({ name, field }, index) => {
    const meaning = meaningOf(name);
    // A column that a person chose comes before those known by name.
    return { name, field, index, rank: meaning?.field === field ? meaning.rank : -1 };
  });
  return Object.groupBy(
    ranked.sort((a, b) => a.rank - b.rank),
    ({ field }) => field,
  );
}
