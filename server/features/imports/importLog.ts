import {randomUUID} from 'node:crypto';
import type {ParsedRequestOf} from '@stridekin/core/api/endpoint';
import type {Import, listImports} from '@stridekin/core/api/imports';
import type {Page} from '@stridekin/core/api/paging';
import {isoAt} from '@stridekin/core/clock';
import type {Selectable} from 'kysely';
import type {Database} from '../../db/database';
import {newestFirst} from '../../db/paging';
import type {Tables} from '../../db/tables';
import {shortened} from './shortened';

const FILE_NAME_LIMIT = 120;

type ImportRow = Selectable<Tables['imports']>;

export interface ArrivedFile {
  userId: string;
  fileName: string;
  zipId?: string;
  now: number;
}

export type Ending = Pick<Import, 'status'> &
  Partial<Pick<ImportRow, 'reason' | 'workoutIds' | 'progress'>>;

export function logImport(
  db: Database,
  {now, fileName, ...arrival}: ArrivedFile,
  {progress, workoutIds = [], ...ending}: Ending,
): Promise<ImportRow> {
  return db
    .insertInto('imports')
    .values({
      ...arrival,
      ...ending,
      id: randomUUID(),
      fileName: shortened(fileName, FILE_NAME_LIMIT) || 'Unnamed file',
      workoutIds,
      progress: progress ? JSON.stringify(progress) : null,
      createdAt: isoAt(now),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Names the rows' workouts. History shows as much of a locked one. */
async function describer(db: Database, rows: ImportRow[]) {
  const ids = rows.flatMap(row => row.workoutIds);
  const workouts = await db
    .selectFrom('workouts')
    .select(['id', 'type', 'title', 'date'])
    .where('id', '=', eb => eb.fn.any(eb.val(ids)))
    .orderBy('startAt')
    .execute();
  return (row: ImportRow): Import => ({
    ...row,
    workouts: workouts.filter(({id}) => row.workoutIds.includes(id)),
  });
}

export async function describeImport(db: Database, row: ImportRow) {
  const describe = await describer(db, [row]);
  return describe(row);
}

export async function findImports(
  db: Database,
  userId: string,
  {zipId, status, ...page}: ParsedRequestOf<typeof listImports>['query'],
): Promise<Page<Import>> {
  let query = db
    .selectFrom('imports')
    .selectAll()
    .where('userId', '=', userId)
    .where('zipId', zipId ? '=' : 'is', zipId ?? null);
  if (status) {
    query = query.where('status', '=', status);
  }
  const {items, nextCursor} = await newestFirst(
    query,
    {time: 'createdAt', id: 'id', timeOf: row => row.createdAt},
    page,
  );
  return {items: items.map(await describer(db, items)), nextCursor};
}
