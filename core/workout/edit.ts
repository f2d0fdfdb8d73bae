import type {WorkoutEdit} from '../api/workouts';
import {isoAt} from '../clock';
import {endsOf} from '../track/points';
import {rescaleRoute} from '../track/rescale';
import {routeTotals} from '../track/totals';
import {trimRoute} from '../track/trim';
import type {Route} from '../track/types';
import {coversDistance, type Activity} from './activity';
import {revise, timelineOf, type RoutedWorkout} from './routed';

type Trim = NonNullable<WorkoutEdit['trim']>;

const keptPart = (route: Route, {fromAt, toAt}: Trim) =>
  trimRoute(route, Date.parse(fromAt), Date.parse(toAt));

function withType(before: RoutedWorkout, type: Activity): RoutedWorkout {
  const {distanceM, consoleDistanceM} = before.workout;
  const sensedM = endsOf(before.route)?.last.distanceM || null;
  const knownM = distanceM ?? consoleDistanceM ?? sensedM;
  return revise(before, {
    type,
    distanceM: coversDistance(type) ? knownM : null,
  });
}

/** A device's totals may differ from its points', so each shrinks by its share. */
function totalsAfterTrim(before: RoutedWorkout, trim: Trim) {
  const {workout} = before;
  const route = timelineOf(before);
  const whole = routeTotals(route);
  const kept = routeTotals(keptPart(route, trim));
  const share = (total: 'distanceM' | 'movingS' | 'elapsedS') =>
    whole[total] > 0
      ? kept[total] / whole[total]
      : kept.elapsedS / whole.elapsedS;
  const durationS = Math.round(workout.durationS * share('elapsedS'));
  const movingS = Math.round(workout.movingS * share('movingS'));
  return {
    durationS,
    movingS: Math.min(movingS, durationS),
    distanceM:
      workout.distanceM &&
      (workout.consoleDistanceM ?? workout.distanceM * share('distanceM')),
    elevGainM: kept.elevGainM ?? workout.elevGainM,
    avgHr: kept.avgHr ?? workout.avgHr,
    maxHr: kept.maxHr ?? workout.maxHr,
  };
}

function withTrim(before: RoutedWorkout, trim: Trim): RoutedWorkout {
  const timeline = timelineOf(before);
  const whole = endsOf(timeline);
  const kept = endsOf(keptPart(timeline, trim));
  const cutsNothing =
    kept?.first.t === whole?.first.t && kept?.last.t === whole?.last.t;
  if (!kept || cutsNothing) {
    return before;
  }
  const changes = {
    ...totalsAfterTrim(before, trim),
    startAt: isoAt(kept.first.t),
    // Steps are counted for the whole recording only.
    steps: null,
  };
  return revise(before, changes, keptPart(before.route, trim));
}

function withConsoleDistance(before: RoutedWorkout, distanceM: number) {
  const {movingS, durationS} = before.workout;
  // A phone left on the console senses no steps, and so no moving time.
  const fittedS = endsOf(rescaleRoute(before.route, distanceM))?.last.movingS;
  return revise(before, {
    distanceM,
    consoleDistanceM: distanceM,
    distanceEstimated: false,
    movingS: Math.round(Math.min(fittedS || movingS || durationS, durationS)),
  });
}

/**
 * The workout after an edit. The server stores this, and the app shows it until
 * then. Applying an edit twice gives the same as applying it once.
 */
export function applyEdit(
  before: RoutedWorkout,
  edit: WorkoutEdit,
): RoutedWorkout {
  const {type, trim, consoleDistanceM, title, notes, effort} = edit;
  let after = revise(before, {
    ...(title !== undefined && {title, titleEdited: title !== ''}),
    ...(notes !== undefined && {notes}),
    ...(effort !== undefined && {effort}),
  });
  if (type) {
    after = withType(after, type);
  }
  if (trim) {
    after = withTrim(after, trim);
  }
  if (consoleDistanceM && after.workout.type === 'treadmill') {
    after = withConsoleDistance(after, consoleDistanceM);
  }
  return after;
}

/** Why an edit makes no sense for this workout, or null if it does. */
export function editRefusal(
  before: RoutedWorkout,
  {type = before.workout.type, consoleDistanceM, trim}: WorkoutEdit,
): string | null {
  if (consoleDistanceM && type !== 'treadmill') {
    return 'Only a treadmill workout has a console distance.';
  }
  if (trim && keptPart(timelineOf(before), trim).length === 0) {
    return 'Nothing was recorded in the part to keep.';
  }
  return null;
}
