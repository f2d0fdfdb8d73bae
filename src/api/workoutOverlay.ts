import {
  deleteWorkout,
  editWorkout,
  uploadWorkout,
  type ListedWorkout,
} from '@stridekin/core/api/workouts';
import type {LocalDate} from '@stridekin/core/calendar';
import {applyEdit} from '@stridekin/core/workout/edit';
import {toListed} from '@stridekin/core/workout/lock';
import type {RoutedWorkout} from '@stridekin/core/workout/routed';
import {
  isWriteTo,
  stateOf,
  type Write,
  type WriteState,
} from '../tasks/outbox/writes';
import {previewUpload, type WorkoutChange} from './workoutWrites';

// A refused change is not shown as made, but a refused workout stays in sight.
const isShown = (write: Write) =>
  stateOf(write) !== 'parked' || isWriteTo(write, uploadWorkout);

export function changesIn(writes: Write[]): WorkoutChange[] {
  return writes.filter(isShown).flatMap(write => write.workoutChange ?? []);
}

/** The ids that the writes touch, and those workouts that they leave alive. */
export function outcomeOf(writes: Write[]) {
  const latest = new Map(changesIn(writes).map(({id, after}) => [id, after]));
  return {
    touches: (id: string) => latest.has(id),
    workouts: [...latest.values()].filter(workout => workout !== null),
  };
}

/** A list as it will be once the writes are in, oldest first. */
export function listAfter(
  writes: Write[],
  items: ListedWorkout[],
  oldestOpen: LocalDate | null,
): ListedWorkout[] {
  const {touches, workouts} = outcomeOf(writes);
  return items
    .filter(item => !touches(item.id))
    .concat(workouts.map(workout => toListed(workout, oldestOpen)))
    .sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt));
}

function afterWrite(routed: RoutedWorkout | undefined, write: Write) {
  if (isWriteTo(write, uploadWorkout)) {
    return routed ?? previewUpload(write.request.body);
  }
  if (isWriteTo(write, editWorkout)) {
    return routed && applyEdit(routed, write.request.body);
  }
  return isWriteTo(write, deleteWorkout) ? undefined : routed;
}

/** One workout as it will be once its own writes are in. */
export function workoutAfter(writes: Write[], stored?: RoutedWorkout) {
  return writes.filter(isShown).reduce(afterWrite, stored);
}

/** The state of the write that is furthest from the server. */
export function syncStateOf(writes: Write[]): WriteState {
  const states = writes.map(stateOf);
  const unsynced: WriteState[] = ['parked', 'waiting'];
  return unsynced.find(state => states.includes(state)) ?? 'delivered';
}
