import {pointsOf} from './points';
import type {Route} from './types';

const FARTHEST_READING_MS = 15_000;

/** Fills in missing heart rates from another recording of the same workout. */
export function withHeartRateFrom(route: Route, donor: Route): Route {
  const readings = pointsOf(donor).filter(point => point.hr !== null);
  let nearest = 0;
  const bpmAt = (t: number) => {
    const gapMs = (at: number) => Math.abs((readings[at]?.t ?? Infinity) - t);
    while (
      nearest < readings.length - 1 &&
      gapMs(nearest + 1) <= gapMs(nearest)
    ) {
      nearest += 1;
    }
    return gapMs(nearest) <= FARTHEST_READING_MS ? readings[nearest]?.hr : null;
  };
  return route.map(stretch =>
    stretch.map(point => ({...point, hr: point.hr ?? bpmAt(point.t) ?? null})),
  );
}
