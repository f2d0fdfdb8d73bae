import {plural} from '../text';
import {
  formatDistance,
  formatMinutes,
  formatStopwatch,
  paceFigure,
  speedFigure,
  UNIT_NAMES,
  type Units,
} from '../units';
import type {Activity} from './activity';
import type {Totals} from './totals';

interface Covered {
  distanceM: number | null;
  movingS: number;
}

export function speedOf({distanceM, movingS}: Covered): number | null {
  return distanceM && movingS > 0 ? distanceM / movingS : null;
}

/** Cyclists think in speed, and everyone on foot in pace. */
export function tempoOf(type: Activity, units: Units) {
  const isSpeed = type === 'cycle';
  const unit = isSpeed ? UNIT_NAMES[units].speed : `/${units}`;
  const figure = (speedMps: number | null) =>
    (isSpeed ? speedFigure : paceFigure)(speedMps, units);
  return {
    isSpeed,
    name: isSpeed ? 'Speed' : 'Pace',
    unit,
    figure,
    format: (speedMps: number | null) => `${figure(speedMps)} ${unit}`,
  };
}

/** "5.00 km · 25:00 · 5:00 /km", or "25 min" without a distance. */
export function describeWorkout(
  workout: Covered & {type: Activity},
  units: Units,
): string {
  if (!workout.distanceM) {
    return formatMinutes(Math.max(1, workout.movingS / 60));
  }
  const time = formatStopwatch(workout.movingS);
  const tempo = tempoOf(workout.type, units).format(speedOf(workout));
  return `${formatDistance(workout.distanceM, units)} · ${time} · ${tempo}`;
}

/** "3 workouts · 12.4 km · 1 h 20 min", leaving out what is zero. */
export function describeTotals(totals: Totals, units: Units): string {
  const {count, distanceM, movingS} = totals;
  const parts = [
    count > 0 ? plural(count, 'workout') : 'No workouts',
    distanceM > 0 && formatDistance(distanceM, units, 1),
    movingS > 0 && formatMinutes(movingS / 60),
  ];
  return parts.filter(Boolean).join(' · ');
}
