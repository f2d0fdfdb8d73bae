import type {Workout} from '../api/workouts';
import {SECOND_MS} from '../clock';
import {bestEfforts} from '../track/bestEfforts';
import {barePoint, endsOf} from '../track/points';
import {rescaleRoute} from '../track/rescale';
import type {Route} from '../track/types';
import {localDateAt} from '../timeZone';
import {defaultTitle} from './title';

/** A workout with its route as it was sensed, which is empty if it has none. */
export interface RoutedWorkout {
  workout: Workout;
  route: Route;
}

/** A mapped route further than this from the total covers only part of it. */
const LARGEST_CORRECTION = 0.05;

/** Nobody has run a kilometre this fast. */
const IMPOSSIBLE_RUNNING_MPS = 7.7;

export const hasPositions = (route: Route) =>
  route.some(stretch => stretch.some(point => point.lat !== null));

/**
 * The route stretched to the workout's distance, for splits and charts. The
 * stored route stays as sensed, so a mistyped console figure spoils nothing.
 */
export function fittedRoute({workout, route}: RoutedWorkout): Route {
  const {distanceM, consoleDistanceM} = workout;
  const sensedM = endsOf(route)?.last.distanceM ?? 0;
  if (!distanceM || distanceM === sensedM) {
    return route;
  }
  const coversOnlyPart =
    consoleDistanceM === null &&
    Math.abs(sensedM / distanceM - 1) > LARGEST_CORRECTION &&
    hasPositions(route);
  return coversOnlyPart ? route : rescaleRoute(route, distanceM);
}

/** How the workout went: its fitted route, or without one an even pace. */
export function timelineOf(routed: RoutedWorkout): Route {
  if (routed.route.length > 0) {
    return fittedRoute(routed);
  }
  const {startAt, durationS, distanceM, movingS} = routed.workout;
  const start = Date.parse(startAt);
  const end = start + durationS * SECOND_MS;
  return [[barePoint(start), barePoint(end, distanceM ?? 0, movingS)]];
}

function bestEffortsOf(routed: RoutedWorkout) {
  if (routed.workout.type !== 'run') {
    return [];
  }
  return bestEfforts(timelineOf(routed)).filter(
    effort => effort.distanceM / effort.elapsedS < IMPOSSIBLE_RUNNING_MPS,
  );
}

/** Made from what a trim or a merge changes, so phone and server agree on it. */
function routeIdOf({workout, route}: RoutedWorkout): string | null {
  const ends = endsOf(route);
  if (!ends) {
    return null;
  }
  let positions = 0;
  let pulses = 0;
  for (const stretch of route) {
    for (const {lat, hr} of stretch) {
      positions += lat === null ? 0 : 1;
      pulses += hr === null ? 0 : 1;
    }
  }
  const marks = [
    Math.round(ends.first.t),
    Math.round(ends.last.t),
    positions,
    pulses,
  ];
  return [workout.id, ...marks.map(mark => mark.toString(36))].join('.');
}

/** Whether both routes have the same ends, and as many positions and pulses. */
export function haveSameRoute(one: Workout, other: Workout): boolean {
  const marksOf = ({id, routeId}: Workout) => routeId?.slice(id.length);
  return marksOf(one) === marksOf(other);
}

function readFromRoute(routed: RoutedWorkout): Partial<Workout> {
  // Offline, a phone may edit a workout whose route it has not fetched.
  const isRouteAway = routed.workout.routeId && routed.route.length === 0;
  return isRouteAway
    ? {}
    : {bestEfforts: bestEffortsOf(routed), routeId: routeIdOf(routed)};
}

/** Changes some fields, and brings those that follow from them up to date. */
export function revise(
  before: RoutedWorkout,
  changes: Partial<Workout>,
  route = before.route,
): RoutedWorkout {
  const workout = {...before.workout, ...changes};
  const isUnnamed =
    workout.title === '' ||
    (!workout.titleEdited && workout.title === defaultTitle(before.workout));
  return {
    route,
    workout: {
      ...workout,
      title: isUnnamed ? defaultTitle(workout) : workout.title,
      date: localDateAt(Date.parse(workout.startAt), workout.timeZone),
      ...readFromRoute({workout, route}),
    },
  };
}
