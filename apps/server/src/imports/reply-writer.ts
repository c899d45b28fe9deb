import { Readable } from 'node:stream';
import type { ImportedTask, ImportReport } from '@field-agent/contract';

/** An import's reply as JSON, written batch by batch: 100,000 tasks at once would stall every other request. */
export class ReplyWriter {
  readonly #pieces: Buffer[] = [];
  #room: number;

  constructor(mostTasks: number = Infinity) {
    this.#room = mostTasks;
  }

  add(tasks: ImportedTask[]): void {
    const listed = tasks.slice(0, this.#room);
    if (listed.length === 0) return;
    this.#room -= listed.length;
    this.#pieces.push(Buffer.from((this.#pieces.length > 0 ? ',' : '') + JSON.stringify(listed).slice(1, -1)));
  }

  finish(report: ImportReport): Readable {
    return Readable.from(['{"tasks":[', ...this.#pieces, `],${JSON.stringify(report).slice(1)}\n`]);
  }
}
