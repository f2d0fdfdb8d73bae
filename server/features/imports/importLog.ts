import {randomUUID} from 'node:crypto';
import type {ParsedRequestOf} from '@stridekin/core/api/endpoint';
import type {Import, listImports} from '@stridekin/core/api/imports';
import type {Page} from '@stridekin/core/api/paging';
import {isoAt} from '@stridekin/core/clock';
import type {ExpressionBuilder, Selectable} from 'kysely';
import {jsonArrayFrom} from 'kysely/helpers/postgres';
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

type Ending = Pick<Import, 'status'> &
  Partial<Pick<ImportRow, 'reason' | 'workoutIds' | 'progress'>>;

/** Names a row's workouts. History shows as much of a locked one. */
function itsWorkouts(eb: ExpressionBuilder<Tables, 'imports'>) {
  const workouts = eb
    .selectFrom('workouts')
    .select(['workouts.id', 'type', 'title', 'date'])
    .where('workouts.id', '=', eb.fn.any('imports.workoutIds'))
    .orderBy('startAt');
  return jsonArrayFrom(workouts).as('workouts');
}

export function logImport(
  db: Database,
  {now, fileName, ...arrival}: ArrivedFile,
  {progress, workoutIds = [], ...ending}: Ending,
): Promise<Import> {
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
    .returning(itsWorkouts)
    .executeTakeFirstOrThrow();
}

export function findImports(
  db: Database,
  userId: string,
  {zipId, status, ...page}: ParsedRequestOf<typeof listImports>['query'],
): Promise<Page<Import>> {
  let query = db
    .selectFrom('imports')
    .selectAll()
    .select(itsWorkouts)
    .where('userId', '=', userId)
    .where('zipId', zipId ? '=' : 'is', zipId ?? null);
  if (status) {
    query = query.where('status', '=', status);
  }
  return newestFirst(
    query,
    {time: 'createdAt', id: 'id', timeOf: row => row.createdAt},
    page,
  );
}
