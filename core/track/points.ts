import {metresBetween, placeBetween} from './geo';
import type {Fix, LatLon, PointListener, Route, RoutePoint} from './types';

export function positionOf({lat, lon}: RoutePoint): LatLon | null {
  return lat === null || lon === null ? null : {lat, lon};
}

export function secondsBetween(from: {t: number}, to: {t: number}): number {
  return (to.t - from.t) / 1000;
}

export function speedBetween(from: Fix, to: Fix): number {
  return metresBetween(from, to) / secondsBetween(from, to);
}

/** Many times quicker than `flat` on long arrays. */
export function pointsOf<Point>(stretches: Point[][]): Point[] {
  const points: Point[] = [];
  for (const stretch of stretches) {
    for (const point of stretch) {
      points.push(point);
    }
  }
  return points;
}

export function forEachPoint(route: Route, listener: PointListener) {
  for (const stretch of route) {
    stretch.forEach((point, index) => listener(point, index === 0));
  }
}

/** A listener that gathers an engine's points in `route`. */
export function appendTo(route: Route): PointListener {
  return (point, startsStretch) => {
    if (startsStretch) {
      route.push([]);
    }
    route[route.length - 1]?.push(point);
  };
}

/** The moment `share` (0 to 1) of the way from one point to the next. */
export function pointBetween(
  from: RoutePoint,
  to: RoutePoint,
  share: number,
): RoutePoint {
  const mix = (a: number, b: number) => a + (b - a) * share;
  const mixKnown = (a: number | null, b: number | null) =>
    a === null || b === null ? null : mix(a, b);
  const start = positionOf(from);
  const end = positionOf(to);
  const place = start && end && placeBetween(start, end, share);
  return {
    t: Math.round(mix(from.t, to.t)),
    lat: place?.lat ?? null,
    lon: place?.lon ?? null,
    altM: mixKnown(from.altM, to.altM),
    accuracyM: mixKnown(from.accuracyM, to.accuracyM),
    hr: mixKnown(from.hr, to.hr),
    distanceM: mix(from.distanceM, to.distanceM),
    movingS: mix(from.movingS, to.movingS),
  };
}

export function endsOf(route: Route) {
  const stretches = route.filter(stretch => stretch.length > 0);
  const lastStretch = stretches[stretches.length - 1];
  const first = stretches[0]?.[0];
  const last = lastStretch?.[lastStretch.length - 1];
  return first && last ? {first, last} : null;
}

/** One item in `every`, and the last. */
export function thin<Item>(items: readonly Item[], every: number): Item[] {
  return items.filter((_, at) => at % every === 0 || at === items.length - 1);
}

/** A point that has nothing but its time and totals. */
export function barePoint(t: number, distanceM = 0, movingS = 0): RoutePoint {
  return {
    t,
    lat: null,
    lon: null,
    altM: null,
    accuracyM: null,
    hr: null,
    distanceM,
    movingS,
  };
}
