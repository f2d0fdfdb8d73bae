import {pointBetween} from './points';
import type {Route, RoutePoint} from './types';

function trimStretch(stretch: RoutePoint[], fromT: number, toT: number) {
  const kept: RoutePoint[] = [];
  stretch.forEach((point, index) => {
    const previous = stretch[index - 1] ?? point;
    for (const cutT of [fromT, toT]) {
      if (previous.t < cutT && cutT < point.t) {
        const share = (cutT - previous.t) / (point.t - previous.t);
        kept.push(pointBetween(previous, point, share));
      }
    }
    if (point.t >= fromT && point.t <= toT) {
      kept.push(point);
    }
  });
  return kept;
}

/** The part between two moments (epoch ms), its totals starting from zero. */
export function trimRoute(route: Route, fromT: number, toT: number): Route {
  const kept = route
    .map(stretch => trimStretch(stretch, fromT, toT))
    .filter(stretch => stretch.length > 0);
  const first = kept[0]?.[0];
  if (!first || toT <= fromT) {
    return [];
  }
  return kept.map(stretch =>
    stretch.map(point => ({
      ...point,
      distanceM: point.distanceM - first.distanceM,
      movingS: point.movingS - first.movingS,
    })),
  );
}
