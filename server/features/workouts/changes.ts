import type {WorkoutEdit} from '@stridekin/core/api/workouts';
import {isOverTwiceAsLong} from '@stridekin/core/workout/duplicates';
import type {Database} from '../../db/database';
import {isFirstArrival} from '../../db/once';
import {notFound} from '../../http/errors';
import {findWorkout} from './queries';
import {
  buryRecordings,
  buryUnseen,
  findRecording,
  longestRecordingOf,
} from './recordings';
import {withRoute} from './routeStorage';
import type {RouteWork} from './RouteWork';
import {removeWorkout, updateWorkout, withWorkoutsLocked} from './rows';

/** An edit that was queued before its workout was deleted succeeds, idly. */
export function changeWorkout(
  database: Database,
  routeWork: RouteWork,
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
    if (!(await isFirstArrival(db, userId, edit.editId))) {
      return;
    }
    const edited = await routeWork.edit(await withRoute(db, workout), edit);
    await updateWorkout(db, workout, edited);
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
