import type { Compilable, CompiledQuery } from 'kysely';
import type { Database } from './database';

/**
 * Compiles a query once per set of defined keys in `values`, and reuses its SQL. For the queries
 * of every upload and poll, building the SQL costs more than sending it. `buildQuery` receives a
 * placeholder for each defined value, so it may test a value's presence but not its content.
 */
export function precompileQuery<Values extends object, Row>(
  buildQuery: (database: Database, values: Values) => Compilable<Row>,
) {
  const queriesByKeys = new Map<string, CompiledQuery<Row>>();

  function getQuery(database: Database, keys: string[]): CompiledQuery<Row> {
    let query = queriesByKeys.get(keys.join());
    if (!query) {
      const placeholders = Object.fromEntries(keys.map((key) => [key, Symbol(key)]));
      query = buildQuery(database, placeholders as Values).compile();
      queriesByKeys.set(keys.join(), query);
    }
    return query;
  }

  return async function executeQuery(database: Database, values: Values): Promise<Row[]> {
    const getValue = (key: string | undefined) => values[key as keyof Values];
    const query = getQuery(
      database,
      Object.keys(values).filter((key) => getValue(key) !== undefined),
    );
    const parameters = query.parameters.map((parameter) =>
      typeof parameter === 'symbol' ? getValue(parameter.description) : parameter,
    );
    const { rows } = await database.executeQuery<Row>({ ...query, parameters });
    return rows;
  };
}
