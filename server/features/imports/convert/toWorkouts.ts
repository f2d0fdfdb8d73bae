import {IMPORT_LIMITS} from '@stridekin/core/api/imports';
import {FARTHEST_WORKOUT_M} from '@stridekin/core/api/workouts';
import {isoAt} from '@stridekin/core/clock';
import {listInWords} from '@stridekin/core/text';
import {endsOf} from '@stridekin/core/track/points';
import {rescaleRoute} from '@stridekin/core/track/rescale';
import type {Route} from '@stridekin/core/track/types';
import {coversDistance, usesGps} from '@stridekin/core/workout/activity';
import type {Arrival} from '@stridekin/core/workout/arrival';
import type {Recording, Sample} from '../formats/recording';
import {asRefusal, damaged, Refusal, tooManyWorkouts} from '../Refusal';
import {measureDistance} from './distance';
import {localZoneOf} from './localZone';
import {spreadTimer} from './movingTime';
import {forgetPosition, hasGps, realHeartRate} from './samples';
import {activityNamed, activityOf, isIndoors, otherSportOf} from './sport';
import {timingOf} from './timing';
import {notesOf, titleOf} from './wording';

const FASTEST_CLIMB_MPS = 1;

/** Heart rate and ascent that the device left out are later read off the route. */
type FileWorkout = Omit<Arrival, 'id' | 'userId' | 'source'>;

const movingTimeOf = (route: Route) => endsOf(route)?.last.movingS;

/** Indoors, a barometer measures only the weather. */
function forgetPlace(sample: Sample) {
  forgetPosition(sample);
  sample.altM = undefined;
}

function toWorkout(recording: Recording, homeZone: string): FileWorkout {
  const timing = timingOf(recording);
  const {startAt, durationS, timerS, stretches} = timing;
  const isOutdoors = !isIndoors(recording) && hasGps(stretches);
  if (!isOutdoors) {
    stretches.forEach(stretch => stretch.forEach(forgetPlace));
  }
  const type = activityOf(recording, timing);
  const {byGps, ...measured} = measureDistance(
    timing,
    usesGps(type) ? type : 'run',
    recording.totals.distanceM,
  );
  if (measured.distanceM > FARTHEST_WORKOUT_M) {
    throw damaged('has a workout of more than 5,000 km');
  }
  const hasDistance = coversDistance(type) && measured.distanceM > 0;
  const route = hasDistance ? measured.route : rescaleRoute(measured.route, 0);
  if (!recording.isOwnExport && (timerS || !byGps)) {
    spreadTimer(route, timerS);
  }

  const {effort = 0, totals: stated} = recording;
  const {ascentM = NaN} = stated;
  const isSaneAscent = ascentM >= 0 && ascentM <= FASTEST_CLIMB_MPS * durationS;
  const elevGainM = isSaneAscent ? ascentM : null;
  const movingS = timerS ?? (movingTimeOf(route) || durationS);
  return {
    type,
    statedType: activityNamed(recording.sport),
    startAt: isoAt(startAt),
    timeZone: localZoneOf(recording, startAt, homeZone),
    durationS: Math.round(durationS),
    movingS: Math.round(Math.min(movingS, durationS)),
    distanceM: hasDistance ? measured.distanceM : null,
    elevGainM: isOutdoors || route.length === 0 ? elevGainM : null,
    avgHr: realHeartRate(stated.avgHr),
    maxHr: realHeartRate(stated.maxHr),
    effort: effort >= 1 && effort <= 10 ? Math.round(effort) : null,
    title: titleOf(recording),
    notes: notesOf(recording),
    route,
  };
}

function unsupported(sports: string[]): Refusal {
  const named = listInWords([...new Set(sports)].slice(0, 3));
  return new Refusal(
    'unsupported_sport',
    `Stridekin does not track ${named}. It imports runs, walks, rides, treks, strength and yoga.`,
  );
}

/** A workout for each recording that makes one. If none does, says why. */
export function toWorkouts(
  recordings: Recording[],
  homeZone: string,
): FileWorkout[] {
  if (recordings.length > IMPORT_LIMITS.fileWorkouts) {
    throw tooManyWorkouts();
  }
  const workouts: FileWorkout[] = [];
  let refusal: Refusal | undefined;
  for (const recording of recordings.filter(each => !otherSportOf(each))) {
    try {
      workouts.push(toWorkout(recording, homeZone));
    } catch (error) {
      refusal = asRefusal(error);
    }
  }
  if (workouts.length === 0) {
    throw (
      refusal ??
      unsupported(recordings.flatMap(each => otherSportOf(each) ?? []))
    );
  }
  return workouts;
}
