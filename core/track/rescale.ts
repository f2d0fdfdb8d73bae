import {endsOf, secondsBetween} from './points';
import type {Route, RoutePoint} from './types';

/** Past this, too little was sensed to say how the pace varied. */
const MOST_BELIEVABLE_STRETCH = 2;

function withDistances(route: Route, at: (point: RoutePoint) => number): Route {
  return route.map(stretch =>
    stretch.map(point => ({...point, distanceM: at(point)})),
  );
}

function alwaysMoving(route: Route): Route {
  let movingS = 0;
  return route.map(stretch =>
    stretch.map((point, index) => {
      movingS += secondsBetween(stretch[index - 1] ?? point, point);
      return {...point, movingS};
    }),
  );
}

/**
 * Makes a route end at a console's or a device's distance. Its changes of pace
 * are kept, unless it sensed too little: then the pace is even throughout.
 */
export function rescaleRoute(route: Route, distanceM: number): Route {
  const sensedM = endsOf(route)?.last.distanceM ?? 0;
  if (sensedM > 0 && sensedM * MOST_BELIEVABLE_STRETCH >= distanceM) {
    return withDistances(
      route,
      point => (point.distanceM / sensedM) * distanceM,
    );
  }
  const timed = alwaysMoving(route);
  const totalS = endsOf(timed)?.last.movingS ?? 0;
  return withDistances(timed, point =>
    totalS > 0 ? (point.movingS / totalS) * distanceM : distanceM,
  );
}
