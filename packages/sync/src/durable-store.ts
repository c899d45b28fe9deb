import pLimit from 'p-limit';
import { createStore } from 'tinybase/store';
import type { Disk, DiskWrite } from './platform.ts';

/** A tap may have to wait for one such read. */
const ROWS_PER_READ = 100;

/** The phone could not read or write its storage. Nothing was changed. */
export class StorageError extends Error {}

export type RowChange<Tables> = {
  [Table in keyof Tables]: [table: Table, id: string, row: Tables[Table] | null];
}[keyof Tables];

/**
 * A tinybase store whose rows reach the disk before they reach the store, so what shows is what is saved.
 * Writing single rows also means that no failed load and no second tab can overwrite the others.
 */
export class DurableStore<Tables extends Record<string, object>> {
  readonly #store = createStore();
  readonly #disk: Disk;
  readonly #inTurn = pLimit(1);
  // Unchanged rows and tables keep their identity, which is how screens know not to draw again.
  readonly #decoded = new Map<string, Map<string, object>>();
  readonly #lists = new Map<string, readonly object[]>();
  readonly #listeners = new Set<() => void>();
  #isLoading = false;

  constructor(disk: Disk) {
    this.#disk = disk;
    this.#store.addRowListener(null, null, (_, table, id) => {
      this.#decodedOf(table).delete(id);
      if (!this.#isLoading) this.#lists.delete(table);
    });
    this.#store.addTablesListener(() => this.#isLoading || this.#announce());
    disk.onOtherWrite?.((write) => void this.#inTurn(() => this.#showOtherTabs(write)));
  }

  /** The table's list changes, and listeners hear, only at the end: else each part would draw the screens again. */
  async load(table: keyof Tables & string): Promise<void> {
    for (let afterId: string | undefined = ''; afterId !== undefined;) {
      afterId = await this.#inTurn(async (from: string) => {
        const rows = await this.#disk.read(table, from, ROWS_PER_READ);
        // Decoded first, so that a damaged row fails the load and not a screen.
        const decoded = rows.map(({ id, json }) => [id, JSON.parse(json ?? '') as object] as const);
        this.#isLoading = true;
        this.#show({ clearFirst: false, rows });
        this.#isLoading = false;
        const known = this.#decodedOf(table);
        for (const [id, row] of decoded) if (!known.has(id)) known.set(id, row);
        return rows.at(ROWS_PER_READ - 1)?.id;
      }, afterId).catch(failWith('Could not read the storage'));
    }
    this.#lists.delete(table);
    this.#announce();
  }

  get<Table extends keyof Tables & string>(table: Table, id: string): Tables[Table] | undefined {
    const known = this.#decodedOf(table);
    const json = known.has(id) ? null : this.#json(table, id);
    if (json !== null) known.set(id, JSON.parse(json) as object);
    return known.get(id) as Tables[Table] | undefined;
  }

  rows<Table extends keyof Tables & string>(table: Table): readonly Tables[Table][] {
    const list =
      this.#lists.get(table) ?? this.#store.getRowIds(table).flatMap<object>((id) => this.get(table, id) ?? []);
    this.#lists.set(table, list);
    return list as readonly Tables[Table][];
  }

  /** `decide` runs after all earlier commits, and again if another tab got in first, so it can check what it replaces. */
  commit(decide: () => RowChange<Tables>[] | { replaceAllWith: RowChange<Tables>[] }): Promise<void> {
    return this.#inTurn(async () => {
      for (;;) {
        const decision = decide();
        const clearFirst = !Array.isArray(decision);
        const rows = (clearFirst ? decision.replaceAllWith : decision).map(([table, id, row]) => ({
          table: String(table),
          id,
          json: row && JSON.stringify(row),
          was: this.#json(String(table), id),
        }));
        if (rows.length === 0 && !clearFirst) return;
        const newer = await this.#disk.write({ clearFirst, rows }).catch(failWith('Could not write to the storage'));
        if (!newer) return this.#show({ clearFirst, rows });
        this.#show({ clearFirst: false, rows: newer });
      }
    });
  }

  subscribe(listener: () => void): () => void {
    this.#listeners.add(listener);
    return () => void this.#listeners.delete(listener);
  }

  #announce(): void {
    this.#listeners.forEach((listener) => listener());
  }

  #decodedOf(table: string): Map<string, object> {
    const known = this.#decoded.get(table) ?? new Map<string, object>();
    this.#decoded.set(table, known);
    return known;
  }

  #json(table: string, id: string): string | null {
    return (this.#store.getCell(table, id, 'json') as string | undefined) ?? null;
  }

  /** Word of a write can come after this tab has read its result from the disk, and gone further. */
  #showOtherTabs({ clearFirst, rows }: DiskWrite): void {
    this.#show({ clearFirst, rows: rows.filter(({ table, id, was }) => clearFirst || was === this.#json(table, id)) });
  }

  #show({ clearFirst, rows }: DiskWrite): void {
    this.#store.transaction(() => {
      if (clearFirst) this.#store.delTables();
      for (const { table, id, json } of rows) {
        if (json === null) this.#store.delRow(table, id);
        else this.#store.setCell(table, id, 'json', json);
      }
    });
  }
}

export function failWith(message: string): (cause: unknown) => never {
  return (cause) => {
    throw new StorageError(message, { cause });
  };
}
