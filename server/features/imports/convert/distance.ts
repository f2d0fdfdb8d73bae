import {endsOf, pointsOf} from '@stridekin/core/track/points';
import {rescaleRoute} from '@stridekin/core/track/rescale';
import {routeFromFixes} from '@stridekin/core/track/routeFromFixes';
import type {Route, RoutePoint} from '@stridekin/core/track/types';
import type {GpsActivity} from '@stridekin/core/workout/activity';
import {hasPosition, type Sample} from '../formats/recording';
import type {Timing} from './timing';

const FASTEST_MOMENT_MPS = 50;
const FASTEST_AVERAGE_MPS = {onFoot: 11, cycling: 25};

const distanceOf = (route: Route) => endsOf(route)?.last.distanceM ?? 0;

/**
 * Follows a device's running distance, which may carry on from an earlier
 * sport, start again at each lap, or read 0 where it is unknown.
 */
function odometerFrom(startAt: number) {
  let last = {t: startAt, readingM: 0};
  let totalM = 0;
  return ({t, distanceM: readingM = 0}: Sample): number => {
    const restarted = readingM > 0 && readingM < last.readingM / 2;
    const gainM = restarted ? readingM : readingM - last.readingM;
    if (gainM > 0) {
      const reachM = FASTEST_MOMENT_MPS * ((t - last.t) / 1000 + 1);
      totalM += gainM <= reachM ? gainM : 0;
      last = {t, readingM};
    }
    return totalM;
  };
}

function toPoint(sample: Sample, distanceM: number): RoutePoint {
  return {
    t: sample.t,
    lat: sample.lat ?? null,
    lon: sample.lon ?? null,
    altM: sample.altM ?? null,
    accuracyM: sample.accuracyM ?? null,
    hr: sample.hr ?? null,
    distanceM,
    movingS: sample.movingS ?? 0,
  };
}

function countedByDevice({stretches, startAt}: Timing): Route {
  const distanceAt = odometerFrom(startAt);
  return stretches.map(stretch =>
    stretch.map(sample => toPoint(sample, distanceAt(sample))),
  );
}

function measuredByGps({stretches}: Timing, activity: GpsActivity): Route {
  const fixes = stretches.map(stretch =>
    stretch
      .filter(hasPosition)
      .map(({t, lat, lon, hr, altM = null, accuracyM = null}) => {
        return {t, lat, lon, hr, altM, accuracyM};
      }),
  );
  return routeFromFixes(fixes, activity);
}

/** The share of the workout after which the route's distance stopped rising. */
function measuredShare(route: Route, {startAt, durationS}: Timing): number {
  const totalM = distanceOf(route);
  const arrival = pointsOf(route).find(point => point.distanceM === totalM);
  return ((arrival?.t ?? startAt) - startAt) / 1000 / durationS;
}

/** A calibrated treadmill or a track mode corrects a total, but not by half. */
function bearsOut(route: Route, statedM: number, timing: Timing): boolean {
  const measuredM = distanceOf(route);
  if (statedM <= measuredM * 1.5) {
    return statedM > measuredM / 2;
  }
  // Samples that end early cannot speak against a greater total.
  return measuredShare(route, timing) < 0.8;
}

export interface Measured {
  route: Route;
  distanceM: number;
  byGps: boolean;
}

/** Trusts the device's total when it is sane, then its samples, then GPS. */
export function measureDistance(
  timing: Timing,
  activity: GpsActivity,
  statedM = 0,
): Measured {
  const fastest =
    FASTEST_AVERAGE_MPS[activity === 'cycle' ? 'cycling' : 'onFoot'];
  const isPossible = statedM > 0 && statedM <= fastest * timing.durationS;
  const asStated = (route: Route, byGps: boolean) => {
    return {route: rescaleRoute(route, statedM), distanceM: statedM, byGps};
  };

  const counted = countedByDevice(timing);
  const countedM = distanceOf(counted);
  if (
    isPossible &&
    countedM > statedM / 2 &&
    bearsOut(counted, statedM, timing)
  ) {
    return asStated(counted, false);
  }

  const fromGps = measuredByGps(timing, activity);
  const byGps = countedM < distanceOf(fromGps) / 2;
  const route = byGps ? fromGps : counted;
  // Indoors, the total may be the console's and the samples a wrist's guess.
  const isUnchecked = distanceOf(fromGps) === 0 && statedM > countedM;
  if (isPossible && (isUnchecked || bearsOut(route, statedM, timing))) {
    return asStated(route, byGps);
  }
  return {route, distanceM: distanceOf(route), byGps};
}
