import type {Workout, WorkoutUpload} from '../api/workouts';
import {isoAt} from '../clock';
import {routeTotals, type RouteTotals} from '../track/totals';
import type {Route} from '../track/types';
import {coversDistance, type Activity} from './activity';
import {applyEdit} from './edit';
import type {RoutedWorkout} from './routed';

/** A recording as it comes in, from a phone, a watch or a file. */
export interface Arrival extends Omit<WorkoutUpload, 'route'> {
  userId: string;
  source: Workout['source'];
  /** The sender's id for it, else a hash of its file. */
  externalId?: string | null;
  /** The sport in its file's words, which may be vaguer than `type`. */
  statedType?: Activity;
  route: Route;
}

const rounded = (value: number | null) => value && Math.round(value);

export function workoutFrom(arrival: Arrival): RoutedWorkout {
  const {type, route, title = ''} = arrival;
  let totals: RouteTotals | undefined;
  const sensed = () => (totals ??= routeTotals(route));
  const hasDistance = coversDistance(type);
  const workout: Workout = {
    id: arrival.id,
    userId: arrival.userId,
    type,
    source: arrival.source,
    externalId: arrival.externalId ?? null,
    deviceId: arrival.deviceId ?? null,
    startAt: isoAt(Date.parse(arrival.startAt)),
    timeZone: arrival.timeZone,
    durationS: Math.round(Math.max(arrival.durationS, arrival.movingS)),
    movingS: Math.round(arrival.movingS),
    distanceM: hasDistance
      ? (arrival.distanceM ?? (sensed().distanceM || null))
      : null,
    distanceEstimated: arrival.distanceEstimated ?? false,
    consoleDistanceM: null,
    elevGainM: arrival.elevGainM ?? sensed().elevGainM,
    avgHr: rounded(arrival.avgHr ?? sensed().avgHr),
    maxHr: rounded(arrival.maxHr ?? sensed().maxHr),
    effort: arrival.effort ?? null,
    title,
    titleEdited: title !== '' && arrival.source !== 'import',
    notes: arrival.notes ?? '',
    exercises: arrival.exercises ?? [],
    steps: arrival.steps ?? null,
    // Every edit derives these three.
    date: '',
    bestEfforts: [],
    routeId: null,
  };
  const consoleDistanceM = arrival.consoleDistanceM ?? undefined;
  return applyEdit({workout, route}, {consoleDistanceM});
}
