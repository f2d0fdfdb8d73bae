import type {ColumnType} from 'kysely';

/** Every table. Each feature adds its own in a `tables.ts` beside its queries. */
export interface Tables {}

/** A `timestamptz`, read and written as ISO text. */
export type Timestamp = string;

/** A `jsonb` column: read as a value, written with `JSON.stringify`. */
export type Json<Value> = ColumnType<
  Value,
  null extends Value ? string | null : string,
  null extends Value ? string | null : string
>;
