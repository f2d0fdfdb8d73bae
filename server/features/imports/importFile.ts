import type {User} from '@stridekin/core/api/account';
import type {FileOutcome} from '@stridekin/core/api/imports';
import type {Database} from '../../db/database';
import {storeWorkout} from '../workouts/store';
import type {FileParser} from './FileParser';

const DELETED_EARLIER = 'You deleted this workout, so it was not brought back.';

export interface Importer {
  db: Database;
  parser: FileParser;
  user: User;
  now: number;
}

export interface FileEnding {
  status: FileOutcome;
  reason?: string;
  workoutIds?: string[];
}

/** Stores a file's workouts, or throws a `Refusal`. */
export async function importFile(
  {db, parser, user}: Importer,
  bytes: Buffer,
  externalId?: string,
): Promise<FileEnding> {
  const {id: userId, timeZone} = user;
  const {workouts} = await parser.parse({bytes, userId, timeZone, externalId});
  const outcomes = new Set<string>();
  const workoutIds: string[] = [];
  for (const workout of workouts) {
    const {outcome, workoutId} = await storeWorkout(db, workout);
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
