import type {User} from '@stridekin/core/api/account';
import type {FileOutcome} from '@stridekin/core/api/imports';
import type {Database} from '../../db/database';
import type {PreparedWorkout} from '../workouts/prepare';
import type {RouteWork} from '../workouts/RouteWork';
import {withWorkoutsLocked} from '../workouts/rows';
import {admitWorkout} from '../workouts/store';
import type {FileParser} from './FileParser';
import type {WorkoutFile} from './parseFile';

const DELETED_EARLIER = 'You deleted this workout, so it was not brought back.';

export interface Importer {
  db: Database;
  parser: FileParser;
  routeWork: RouteWork;
  user: User;
  now: number;
}

export interface FileEnding {
  status: FileOutcome;
  reason?: string;
  workoutIds?: string[];
}

async function admitAll(
  db: Database,
  routeWork: RouteWork,
  workouts: PreparedWorkout[],
): Promise<FileEnding> {
  const outcomes = new Set<string>();
  const workoutIds: string[] = [];
  for (const workout of workouts) {
    const {outcome, workoutId} = await admitWorkout(db, routeWork, workout);
    outcomes.add(outcome);
    if (workoutId) {
      workoutIds.push(workoutId);
    }
  }
  if (workoutIds.length === 0) {
    return {status: 'duplicate', reason: DELETED_EARLIER};
  }
  // A file of several workouts is told by the most that it changed.
  const changes = ['imported', 'merged'] as const;
  const status = changes.find(change => outcomes.has(change)) ?? 'duplicate';
  return {status, workoutIds};
}

/**
 * Stores a file's workouts and lets `log` note how that ended, all or nothing.
 * Throws a `Refusal` if the file has none.
 */
export async function importFile<Logged>(
  {db, parser, routeWork, user}: Importer,
  file: WorkoutFile,
  log: (transaction: Database, ending: FileEnding) => Promise<Logged>,
): Promise<Logged> {
  const {id: userId, timeZone} = user;
  const workouts = await parser.parse({...file, userId, timeZone});
  return withWorkoutsLocked(db, userId, async transaction =>
    log(transaction, await admitAll(transaction, routeWork, workouts)),
  );
}
