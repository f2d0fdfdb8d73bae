import {idField, momentField} from '@stridekin/core/api/fields';
import type {Page, PageQuery} from '@stridekin/core/api/paging';
import {sql, type SelectQueryBuilder, type StringReference} from 'kysely';
import {z} from 'zod';
import {badRequest} from '../http/errors';

const cursorParts = z.tuple([momentField.endsWith('Z'), idField]);

export function readCursor(cursor: string) {
  const parts = cursorParts.safeParse(cursor.split('_'));
  if (!parts.success) {
    throw badRequest('Pass the nextCursor of the page before as the cursor.');
  }
  return parts.data;
}

interface Keyset<Schema, Table extends keyof Schema, Row> {
  time: StringReference<Schema, Table>;
  id: StringReference<Schema, Table>;
  timeOf(row: Row): string;
}

/** One page, newest first, at a cost that does not grow with its depth. */
export async function newestFirst<
  Schema,
  Table extends keyof Schema,
  Row extends {id: string},
>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  keyset: Keyset<Schema, Table, Row>,
  {cursor, limit}: PageQuery,
): Promise<Page<Row>> {
  const time = sql.ref(keyset.time);
  const id = sql.ref(keyset.id);
  let page = query.orderBy(time, 'desc').orderBy(id, 'desc');
  if (cursor) {
    const [lastTime, lastId] = readCursor(cursor);
    page = page.where(
      sql<boolean>`(${time}, ${id}) < (${lastTime}, ${lastId})`,
    );
  }
  const rows = (await page.limit(limit + 1).execute()) as Row[];
  return toPage(rows, limit, keyset.timeOf);
}

/** `rows` has one more than `limit` when there is a next page. */
export function toPage<Row extends {id: string}>(
  rows: Row[],
  limit: number,
  timeOf: (row: Row) => string,
): Page<Row> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return {items, nextCursor: last ? `${timeOf(last)}_${last.id}` : null};
}
