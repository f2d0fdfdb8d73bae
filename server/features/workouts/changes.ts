import type {WorkoutEdit} from '@stridekin/core/api/workouts';
import {isOverTwiceAsLong} from '@stridekin/core/workout/duplicates';
import {applyEdit, editRefusal} from '@stridekin/core/workout/edit';
import {sql} from 'kysely';
import type {Database} from '../../db/database';
import {badRequest, notFound} from '../../http/errors';
import {findWorkout, withRoute} from './queries';
import {
  buryRecordings,
  buryUnseen,
  findRecording,
  longestRecordingOf,
} from './recordings';
import {removeWorkout, updateWorkout, withWorkoutsLocked} from './rows';

const EDITS_REMEMBERED = 50;

/** Remembers an edit's id. False when the workout has had that edit. */
async function claimEdit(db: Database, workoutId: string, editId: string) {
  const claimed = await db
    .updateTable('workouts')
    .set({editIds: sql`(${editId}::uuid || edit_ids)[:${EDITS_REMEMBERED}]`})
    .where('id', '=', workoutId)
    .where(sql<boolean>`${editId} <> all(edit_ids)`)
    .returning('id')
    .executeTakeFirst();
  return claimed !== undefined;
}

/** An edit that was queued before its workout was deleted succeeds, idly. */
export function changeWorkout(
  database: Database,
  userId: string,
  id: string,
  edit: WorkoutEdit,
): Promise<void> {
  return withWorkoutsLocked(database, userId, async db => {
    const workout = await findWorkout(db, userId, id);
    if (!workout) {
      if (await findRecording(db, userId, id)) {
        return;
      }
      throw notFound('workout');
    }
    if (edit.editId && !(await claimEdit(db, workout.id, edit.editId))) {
      return;
    }
    const before = await withRoute(db, workout);
    const refusal = editRefusal(before, edit);
    if (refusal) {
      throw badRequest(refusal);
    }
    await updateWorkout(db, workout, applyEdit(before, edit));
  });
}

/** Removes the content, and leaves tombstones so that it cannot come back. */
export function discardWorkout(
  database: Database,
  userId: string,
  id: string,
  now: number,
): Promise<void> {
  return withWorkoutsLocked(database, userId, async db => {
    const recording = await findRecording(db, userId, id);
    const workout = await findWorkout(db, userId, id);
    if (!recording || !workout) {
      await buryUnseen(db, userId, id, now);
      return;
    }
    // A false start deleted offline must not take the watch's whole run along.
    const isMergedFalseStart =
      id !== workout.id &&
      isOverTwiceAsLong(await longestRecordingOf(db, workout.id), recording);
    if (isMergedFalseStart) {
      await buryRecordings(db, {id}, now);
      return;
    }
    await buryRecordings(db, {workoutId: workout.id}, now);
    await removeWorkout(db, workout);
  });
}
