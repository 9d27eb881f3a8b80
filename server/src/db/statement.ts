import type { Compilable, CompiledQuery, RawBuilder } from 'kysely';
import type { Db } from './connection';

/** Stands for an argument while a statement is compiled. */
class Slot {
  constructor(readonly name: string | symbol) {}
}

/**
 * A query that is turned into SQL once, not on each request. `build` gets placeholders for the arguments:
 * it may place them in the query, but not look at them.
 */
export function statement<Args extends object, Row>(
  build: (args: Args, db: Db) => RawBuilder<Row> | Compilable<Row>,
) {
  let compiled: CompiledQuery<Row> | undefined;
  return async (db: Db, args: Args) => {
    compiled ??= build(new Proxy({} as Args, { get: (_, name) => new Slot(name) }), db).compile(db);
    const parameters = compiled.parameters.map((value) =>
      value instanceof Slot ? Reflect.get(args, value.name) : value,
    );
    return (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
}
