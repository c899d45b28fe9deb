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
    }
    const parameters = compiled.parameters.map((value) => (value instanceof Slot ? args[value.index] : value));
    return (await db.query.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
}
