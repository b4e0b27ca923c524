import type { Compilable, CompiledQuery } from 'kysely';
import type { Database } from './database';

/**
 * Compiles a query on first use and reuses its SQL. For the queries of every upload and poll,
 * building the SQL costs more than sending it. `buildQuery` receives placeholders, so it may only
 * pass its arguments on as values.
 */
export function precompileQuery<Values extends unknown[], Row>(
  buildQuery: (database: Database, ...values: Values) => Compilable<Row>,
) {
  const placeholders = Array.from({ length: buildQuery.length - 1 }, () => Symbol('placeholder'));
  let query: CompiledQuery<Row> | undefined;

  return async function executeQuery(database: Database, ...values: Values): Promise<Row[]> {
    query ??= buildQuery(database, ...(placeholders as Values)).compile();
    const parameters = query.parameters.map((parameter) =>
      typeof parameter === 'symbol' ? values[placeholders.indexOf(parameter)] : parameter,
    );
    const { rows } = await database.executeQuery<Row>({ ...query, parameters });
    return rows;
  };
}
