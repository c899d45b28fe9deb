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

/** One order cannot be read. The others go on. */
export class RowFault extends Error {
  readonly row: number;
  readonly column: string;

  constructor(row: number, column: string, message: string) {
    super(message);
    this.row = row;
    this.column = column;
  }
}
