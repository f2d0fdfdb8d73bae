import {isDemanding} from '../sessions';
import type {Placed, WeekBrief} from './week';

const MOBILITY_MIN = 10;
const STRENGTH_ROUND_MIN = 10;
const TWO_ROUNDS_FROM_WEEKLY_MIN = 100;

/**
 * Strength and mobility come on top of the cardio: on free days where there
 * are any, and otherwise after a session. Race week has no strength.
 */
export function placeConditioning(week: WeekBrief, cardio: Placed[]): Placed[] {
  const [longDay = 0, ...otherDays] = week.days.slice(0, week.count);
  const freeDays = week.days.slice(week.count);
  const demanding = cardio
    .filter(({prescription}) => isDemanding(prescription))
    .map(({day}) => day);

  // Two rounds leave legs sore enough to spoil the next day's hard or long run.
  const isHeavy = week.buildMin >= TWO_ROUNDS_FROM_WEEKLY_MIN;
  const strengthDay =
    [...freeDays, ...otherDays.reverse()].find(
      day => !isHeavy || !demanding.includes((day + 1) % 7),
    ) ?? longDay;
  const mobility: Placed = {
    day: freeDays.find(day => day !== strengthDay) ?? longDay,
    prescription: {kind: 'mobility', targetMin: MOBILITY_MIN},
  };
  if (week.phase === 'race') {
    return [mobility];
  }
  const twoRounds = isHeavy && week.phase === 'build';
  const targetMin = STRENGTH_ROUND_MIN * (twoRounds ? 2 : 1);
  return [
    {day: strengthDay, prescription: {kind: 'strength', targetMin}},
    mobility,
  ];
}
