import type {GpsActivity} from '../workout/activity';
import {GpsEngine} from './GpsEngine';
import {appendTo} from './points';
import type {Fix, Route} from './types';

export type RecordedFix = Fix & {hr?: number | null};

/** Measures a finished recording, given as the stretches between its pauses. */
export function routeFromFixes(
  stretches: readonly (readonly RecordedFix[])[],
  activity: GpsActivity,
): Route {
  const route: Route = [];
  const onPoint = appendTo(route);
  let engine: GpsEngine | undefined;
  for (const fixes of stretches) {
    const first = fixes[0];
    const last = fixes[fixes.length - 1];
    if (!first || !last) {
      continue;
    }
    engine ??= new GpsEngine({
      activity,
      autoPause: true,
      startT: first.t,
      onPoint,
    });
    engine.resume(first.t);
    for (const fix of fixes) {
      if (fix.hr) {
        engine.addHeartRate({t: fix.t, bpm: fix.hr});
      }
      engine.addFix(fix);
    }
    engine.pause(last.t);
  }
  return route;
}
