import { type ImportReport, isSheetField, type SheetField } from '@field-agent/contract';
import type { Refusal } from '../refusal.ts';
import type { SheetSummary } from './sheet/read-sheet.ts';

/** The fields of a task that a sheet calls by another name. */
const SOURCES: Record<string, SheetField> = {
  externalId: 'orderId',
  templateId: 'template',
  teamId: 'team',
  cashToCollect: 'collect',
  customerAddress: 'address',
  scheduledStart: 'start',
  scheduledEnd: 'end',
  dispatchNotes: 'notes',
};

/** What became of a sheet's rows so far. */
export class Findings {
  readonly skipped: ImportReport['skipped'] = [];
  readonly rejected: ImportReport['rejected'] = [];
  readonly unlocated: ImportReport['unlocated'] = [];
  taskCount = 0;
  pastCount = 0;
  readonly #summary: SheetSummary;

  constructor(summary: SheetSummary) {
    this.#summary = summary;
  }

  reject(row: number, field: SheetField | undefined, message: string): void {
    const column = this.#summary.columns.find((each) => each.field === field)?.name ?? '';
    this.rejected.push({ row, column, message });
  }

  /** For a row that breaks a rule of every task. */
  refuse(row: number, { problem }: Refusal): void {
    for (const { field: path, message } of problem.fields ?? [{ field: '', message: '' }]) {
      const [field = ''] = path.split('.');
      this.reject(row, isSheetField(field) ? field : SOURCES[field], message ? `The value ${message}` : problem.detail);
    }
  }

  /** A row can have several bad cells. */
  get rejectedRows(): number {
    return new Set(this.rejected.map(({ row }) => row)).size;
  }

  report(): ImportReport {
    const { columns, sheets, notes, questions } = this.#summary;
    const { skipped, rejected, unlocated, taskCount, pastCount } = this;
    for (const list of [skipped, rejected]) list.sort((a, b) => a.row - b.row);
    const past = pastCount > 0 ? [`The time window has already passed for ${pastCount} of the tasks.`] : [];
    const counts = {
      tasks: taskCount,
      skipped: skipped.length,
      rejected: this.rejectedRows,
      unlocated: unlocated.length,
    };
    return { skipped, rejected, unlocated, counts, columns, sheets, notes: [...notes, ...past], questions };
  }
}
