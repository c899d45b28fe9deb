import type { ImportReport } from '@field-agent/contract';

/** The whole file cannot be read. */
export class SheetFault extends Error {
  readonly code: 'sheet_unreadable' | 'too_large';

  constructor(message: string, code: SheetFault['code'] = 'sheet_unreadable') {
    super(message);
    this.code = code;
  }
}

/** What is wrong with one value. The message continues it: "31/02/2027", "is not a day of the calendar". */
export class ValueFault extends Error {}

type BadCell = ImportReport['rejected'][number];

/** One order cannot be read. The others go on. */
export class RowFault extends Error {
  readonly cells: BadCell[];

  constructor(...cells: BadCell[]) {
    super(cells[0]?.message);
    this.cells = cells;
  }
}

/** Makes every read even if one fails, so that a sheet can be mended in one go. */
export function readAll<Values extends unknown[]>(...reads: { [Index in keyof Values]: () => Values[Index] }): Values {
  const cells: BadCell[] = [];
  const values = reads.map((read) => {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof RowFault)) throw error;
      const isNew = ({ row, column }: BadCell): boolean =>
        !cells.some((known) => known.row === row && known.column === column);
      cells.push(...error.cells.filter(isNew));
      return undefined;
    }
  });
  if (cells.length > 0) throw new RowFault(...cells);
  return values as Values;
}
