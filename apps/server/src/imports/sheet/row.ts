import type { SheetField } from '@field-agent/contract';
import { type Cell, cellText, columnLetter, isBlank, shortened } from './cells.ts';
import { RowFault, ValueFault } from './faults.ts';

type Column = { name: string; index: number };
export type FieldColumns = Partial<Record<SheetField, Column[]>>;
type Shape = { columnsOf: FieldColumns; width: number; usualWidth: number };

/** No value that has to be parsed, a map link included, is longer. */
const LONGEST_VALUE = 2000;

/** One row of a sheet, read by field. */
export class Row {
  readonly number: number;
  readonly #cells: Cell[];
  readonly #shape: Shape;

  constructor(number: number, cells: Cell[], shape: Shape) {
    this.number = number;
    this.#cells = cells;
    this.#shape = shape;
  }

  /** From the first of the field's columns that is filled. */
  text(field: SheetField): string {
    for (const { index } of this.#shape.columnsOf[field] ?? []) {
      const text = cellText(this.#cells[index]);
      if (text) return text;
    }
    return '';
  }

  /** One for each of the field's columns, the empty ones too. */
  texts(field: SheetField): string[] {
    return this.#shape.columnsOf[field]?.map(({ index }) => cellText(this.#cells[index])) ?? [];
  }

  isNumber(field: SheetField): boolean {
    return typeof this.#cells[this.#column(field)?.index ?? -1] === 'number';
  }

  columnName(field: SheetField): string {
    return this.#column(field)?.name ?? '';
  }

  /** Nothing for an empty cell. A `ValueFault` gets its row, column and value. */
  read<Value>(field: SheetField, parse: (text: string) => Value): Value | undefined {
    const text = this.text(field);
    if (text.length > LONGEST_VALUE) throw this.fault(field, 'is too long');
    try {
      return text ? parse(text) : undefined;
    } catch (error) {
      throw error instanceof ValueFault ? this.fault(field, error.message) : error;
    }
  }

  fault(field: SheetField, cause: string): RowFault {
    const text = this.text(field);
    const message = text ? `"${shortened(text)}" ${cause}` : cause;
    return new RowFault({ row: this.number, column: this.columnName(field), message });
  }

  /** A separator in a value that is not quoted moves every later value into the wrong column. */
  checkWidth(): void {
    const { width, usualWidth } = this.#shape;
    if (this.#cells.length <= Math.max(width, usualWidth) && isBlank(this.#cells.slice(width))) return;
    const cause = 'The row has more cells than there are columns. Put quotes around a value that holds the separator';
    throw new RowFault({ row: this.number, column: `Column ${columnLetter(width)}`, message: cause });
  }

  isTotal(): boolean {
    const words = this.#cells.filter((cell) => typeof cell === 'string' && /\p{L}{2}/u.test(cell));
    return words.length === 1 && /^(grand |sub)?(totals?|sum|summe|gesamt):?$/i.test(cellText(words[0]));
  }

  #column(field: SheetField): Column | undefined {
    const columns = this.#shape.columnsOf[field];
    return columns?.find(({ index }) => cellText(this.#cells[index])) ?? columns?.[0];
  }
}
