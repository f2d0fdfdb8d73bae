import type {CompiledQuery} from 'kysely';
import type {Pool, QueryResultRow} from 'pg';
import {sha256} from '../secrets';

export type Prepared<Slot extends string, Row> = (
  pool: Pool,
  values: Record<Slot, unknown>,
) => Promise<Row[]>;

/**
 * For a busy query that costs more to build and plan than to run. Build it once
 * with a slot's name in place of each value; every connection then plans it once.
 */
export function prepare<Slot extends string, Row extends QueryResultRow>({
  sql: text,
  parameters,
}: CompiledQuery): Prepared<Slot, Row> {
  const name = sha256(text).toString('base64url');
  return async (pool, given) => {
    const slots = new Map<unknown, unknown>(Object.entries(given));
    const values = parameters.map(each =>
      slots.has(each) ? slots.get(each) : each,
    );
    return (await pool.query<Row>({name, text, values})).rows;
  };
}
