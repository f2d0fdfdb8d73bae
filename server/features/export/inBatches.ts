import {sql, type SelectQueryBuilder} from 'kysely';

const BATCH_SIZE = 200;

/**
 * A query's rows in the order of `keys`, which must tell them apart. Each batch
 * is a query of its own, so no connection waits while a batch is being sent.
 */
export async function* inBatches<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  ...keys: string[]
): AsyncGenerator<Row[]> {
  const columns = sql.join(keys.map(sql.ref));
  // As text, since a timestamp would lose its microseconds on the way back.
  const asText = sql.join(keys.map(key => sql`${sql.ref(key)}::text`));
  const ordered = query
    .select(sql`array[${asText}]`.as('cursor'))
    .$castTo<Row & {cursor?: string[]}>()
    .orderBy(columns)
    .limit(BATCH_SIZE);

  let next = ordered;
  for (;;) {
    const rows = (await next.execute()) as (Row & {cursor?: string[]})[];
    const cursor = rows[BATCH_SIZE - 1]?.cursor;
    rows.forEach(row => delete row.cursor);
    yield rows;
    if (!cursor) {
      return;
    }
    next = ordered.where(sql<boolean>`(${columns}) > (${sql.join(cursor)})`);
  }
}
