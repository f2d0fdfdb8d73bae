import type {CompiledQuery, PostgresPool, PostgresPoolClient} from 'kysely';
import type {Pool} from 'pg';
import {sha256} from '../secrets';
import type {Database} from './database';

const namesByText = new Map<string, string>();

/** The pool as Kysely takes it, with the queries of `prepare` sent by name. */
export const withNamedStatements = (pool: Pool): PostgresPool => ({
  async connect() {
    const client = await pool.connect();
    const query = (text: string, values: unknown[]) =>
      client.query({name: namesByText.get(text), text, values});
    return {query, release: client.release} as unknown as PostgresPoolClient;
  },
  end: () => pool.end(),
});

const standInFor = (slot: string) => `slot:${slot}`;

/**
 * For a busy query that costs more to build and plan than to run. It is built
 * once, with a stand-in for each value, and planned once by each connection.
 * So `build` may only pass its values on, and never compute with them. It must
 * name its columns: a `*` would fail once a newer instance has added one.
 */
export function prepare<Values extends Record<keyof Values, string>, Row>(
  build: (db: Database, values: Values) => CompiledQuery<Row>,
) {
  let compiled: CompiledQuery<Row> | undefined;

  function compile(db: Database, slots: string[]) {
    const standIns = slots.map(slot => [slot, standInFor(slot)]);
    const query = build(db, Object.fromEntries(standIns));
    namesByText.set(query.sql, sha256(query.sql).toString('base64url'));
    return query;
  }

  return async (db: Database, values: Values): Promise<Row[]> => {
    compiled ??= compile(db, Object.keys(values));
    const given = new Map<unknown, unknown>(
      Object.entries(values).map(([slot, value]) => [standInFor(slot), value]),
    );
    const parameters = compiled.parameters.map(each => given.get(each) ?? each);
    const {rows} = await db.executeQuery<Row>({...compiled, parameters});
    return rows;
  };
}
