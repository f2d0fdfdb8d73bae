import type {Workout} from '../api/workouts';
import {withHeartRateFrom} from '../track/mergeHeartRate';
import type {Route} from '../track/types';
import {isOverTwiceAsLong} from './duplicates';
import {applyEdit} from './edit';
import {hasPositions, type RoutedWorkout} from './routed';
import {defaultTitle} from './title';

function mergeRoutes(own: Route, other: Route): Route {
  const lacksMap = !hasPositions(own) && hasPositions(other);
  return own.length === 0 || lacksMap
    ? withHeartRateFrom(other, own)
    : withHeartRateFrom(own, other);
}

/** One recording's measurements, with its gaps filled from another's. */
function filledFrom(lead: RoutedWorkout, other: RoutedWorkout): RoutedWorkout {
  const own = lead.workout;
  const {distanceM, distanceEstimated} = own.distanceM ? own : other.workout;
  return {
    route: mergeRoutes(lead.route, other.route),
    workout: {
      ...own,
      distanceM,
      distanceEstimated,
      movingS: own.movingS || Math.min(other.workout.movingS, own.durationS),
      elevGainM: own.elevGainM ?? other.workout.elevGainM,
      avgHr: own.avgHr ?? other.workout.avgHr,
      maxHr: own.maxHr ?? other.workout.maxHr,
      steps: own.steps ?? other.workout.steps,
    },
  };
}

/** The athlete's own title comes first, then a file's, then ours. */
function bestTitle(workouts: Workout[]) {
  const named =
    workouts.find(workout => workout.titleEdited) ??
    workouts.find(workout => workout.title !== defaultTitle(workout));
  return {title: named?.title ?? '', titleEdited: named?.titleEdited ?? false};
}

/** A file's run may be taken for a treadmill run only for its lack of a map. */
function mergedType(stored: RoutedWorkout, newcomer: RoutedWorkout) {
  const {type, source} = stored.workout;
  const gainsMap = !hasPositions(stored.route) && hasPositions(newcomer.route);
  const wasOutdoors = type === 'treadmill' && source === 'import' && gainsMap;
  return wasOutdoors ? newcomer.workout.type : type;
}

/**
 * Joins a second recording to a workout. It keeps the athlete's edits, and its
 * own distance and time unless the newcomer is over twice as long.
 */
export function mergeWorkouts(
  stored: RoutedWorkout,
  newcomer: RoutedWorkout,
  /** Before any trim, so that a second device cannot undo one. */
  longestRecorded: {durationS: number},
): RoutedWorkout {
  const measured = isOverTwiceAsLong(newcomer.workout, longestRecorded)
    ? filledFrom(newcomer, stored)
    : filledFrom(stored, newcomer);
  const first = stored.workout;
  const second = newcomer.workout;
  const workout = {
    ...measured.workout,
    ...bestTitle([first, second]),
    id: first.id,
    externalId: first.externalId ?? second.externalId,
    notes: first.notes || second.notes,
    effort: first.effort ?? second.effort,
    exercises:
      [first.exercises, second.exercises].find(list => list.length > 0) ?? [],
  };
  const consoleDistanceM =
    first.consoleDistanceM ?? second.consoleDistanceM ?? undefined;
  return applyEdit(
    {workout, route: measured.route},
    {type: mergedType(stored, newcomer), consoleDistanceM},
  );
}
