import type { Compilable, CompiledQuery } from 'kysely';
import type { Engine } from './engine.ts';

type Reader = Pick<Engine, 'query' | 'isAnyOf'>;
type Argument = string | number | readonly string[];

class Slot {
  readonly index: number;

  constructor(index: number) {
    this.index = index;
  }
}

const names = new Map<string, string>();

/** For the SQL of a prepared query, a name under which the database can keep its plan. */
export function statementName(sql: string): string | undefined {
  return names.get(sql);
}

/**
 * A query whose SQL is written once per engine, for the paths where building it would take longer than running it.
 * `build` gets stand-ins for its arguments, so it may only pass them on as values.
 */
export function prepared<Args extends Argument[], Row, Db extends Reader = Reader>(
  build: (db: Db, ...args: Args) => Compilable<Row>,
): (db: Db, ...args: Args) => Promise<Row[]> {
  const byEngine = new WeakMap<Reader['isAnyOf'], CompiledQuery<Row>>();

  return async (db, ...args) => {
    let compiled = byEngine.get(db.isAnyOf);
    if (!compiled) {
      compiled = build(db, ...(args.map((_, index) => new Slot(index)) as unknown as Args)).compile();
      byEngine.set(db.isAnyOf, compiled);
      // A plan that was kept from a short list and a young table would be ruinous for a long one.
      if (!args.some(Array.isArray) && !names.has(compiled.sql)) names.set(compiled.sql, `prepared${names.size}`);
    }
    const parameters = compiled.parameters.map((value) => (value instanceof Slot ? args[value.index] : value));
    return (await db.query.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
}
