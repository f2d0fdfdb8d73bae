import {
  deleteWorkout,
  editWorkout,
  uploadWorkout,
  type ListedWorkout,
  type Workout,
  type WorkoutEdit,
  type WorkoutUpload,
} from '@stridekin/core/api/workouts';
import {decodeRoute} from '@stridekin/core/track/routeCodec';
import {workoutFrom} from '@stridekin/core/workout/arrival';
import {applyEdit} from '@stridekin/core/workout/edit';
import type {RoutedWorkout} from '@stridekin/core/workout/routed';
import {tallyOf, type Tally} from '@stridekin/core/workout/totals';
import {newId} from '../tasks/newId';
import type {Outbox} from '../tasks/outbox/Outbox';
import {stateOf, type Write} from '../tasks/outbox/writes';

/** What a write does to a workout, so that lists need not read its route. */
export interface WorkoutChange {
  id: string;
  /** What it counted for until now; null for a new workout. */
  before: Tally | null;
  /** Null for a deletion. */
  after: Workout | null;
}

declare module '../tasks/outbox/writes' {
  interface WriteOptions {
    workoutChange?: WorkoutChange;
  }
}

export const workoutEntity = (id: string) => `workout:${id}`;

export function writesAbout(ids: (string | undefined)[], writes: Write[]) {
  return writes.filter(
    ({workoutChange}) => workoutChange && ids.includes(workoutChange.id),
  );
}

/** The workout that the server will make of an upload. */
export function previewUpload(upload: WorkoutUpload): RoutedWorkout {
  const route = upload.route ? decodeRoute(upload.route) : [];
  return workoutFrom({...upload, route, userId: '', source: 'phone'});
}

/** Resolves once the workout is safe on the device. Saving twice does no harm. */
export async function saveWorkout(outbox: Outbox, upload: WorkoutUpload) {
  if (writesAbout([upload.id], outbox.writes.get()).length > 0) {
    return;
  }
  const {workout} = previewUpload(upload);
  await outbox.add(
    uploadWorkout,
    {body: upload},
    {
      entity: workoutEntity(workout.id),
      label: workout.title,
      workoutChange: {id: workout.id, before: null, after: workout},
    },
  );
}

export async function saveWorkoutEdit(
  outbox: Outbox,
  routed: RoutedWorkout,
  edit: WorkoutEdit,
) {
  const {id} = routed.workout;
  const after = applyEdit(routed, edit).workout;
  await outbox.add(
    editWorkout,
    {params: {id}, body: {...edit, editId: newId()}},
    {
      entity: workoutEntity(id),
      label: `Changes to ${after.title}`,
      workoutChange: {id, before: tallyOf(routed.workout), after},
    },
  );
}

export async function saveWorkoutDeletion(
  outbox: Outbox,
  workout: Workout | ListedWorkout,
) {
  const {id} = workout;
  // Its unsent writes are dropped, so it is taken out as the server knows it.
  const firstUnsent = writesAbout([id], outbox.writes.get()).find(
    write => stateOf(write) !== 'delivered',
  );
  const {before} = firstUnsent?.workoutChange ?? {before: tallyOf(workout)};
  await outbox.add(
    deleteWorkout,
    {params: {id}},
    {
      entity: workoutEntity(id),
      label: `Deleting ${workout.title}`,
      supersedes: true,
      workoutChange: {id, before, after: null},
    },
  );
}
