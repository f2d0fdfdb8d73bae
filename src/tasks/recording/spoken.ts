import type {SpeedRange} from '@stridekin/core/fitness/paces';
import {plural} from '@stridekin/core/text';
import {
  METRES_PER_UNIT,
  speedFigure,
  UNIT_NAMES,
  type Units,
} from '@stridekin/core/units';

// A speech engine reads "5:30" as a time of day, and "/km" as anything.

/** "1 hour 2 minutes 5 seconds", without the parts that are nought. */
export function spokenTime(seconds: number): string {
  const whole = Math.round(seconds);
  const parts = [
    {count: Math.floor(whole / 3600), unit: 'hour'},
    {count: Math.floor(whole / 60) % 60, unit: 'minute'},
    {count: whole % 60, unit: 'second'},
  ];
  const words = parts
    .filter(({count}) => count > 0)
    .map(({count, unit}) => plural(count, unit));
  return words.join(' ') || '0 seconds';
}

/** "5 minutes 30 seconds to 6 minutes per kilometre". */
export function spokenPaceRange(range: SpeedRange, units: Units): string {
  const pace = (speedMps: number) =>
    spokenTime(METRES_PER_UNIT[units] / speedMps);
  return `${pace(range.fastMps)} to ${pace(range.slowMps)} per ${UNIT_NAMES[units].one}`;
}

/** "24.3 kilometres per hour". */
export function spokenSpeed(speedMps: number, units: Units): string {
  return `${Number(speedFigure(speedMps, units))} ${UNIT_NAMES[units].many} per hour`;
}

/** Spells out the seconds in words made for the screen, as in "40 s of work". */
export function spokenEffort(words: string): string {
  return words.replace(/(\d+) s\b/g, '$1 seconds');
}
