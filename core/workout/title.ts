import {localHourAt} from '../timeZone';
import type {Activity} from './activity';

const NOUNS: Record<Activity, string> = {
  run: 'run',
  walk: 'walk',
  cycle: 'ride',
  trek: 'trek',
  treadmill: 'treadmill',
  strength: 'strength',
  yoga: 'yoga',
};

function partOfDay(hour: number): string {
  if (hour < 4 || hour >= 22) {
    return 'Night';
  }
  if (hour < 12) {
    return 'Morning';
  }
  return hour < 17 ? 'Afternoon' : 'Evening';
}

/** "Morning run", for a workout that the athlete has not named. */
export function defaultTitle(workout: {
  type: Activity;
  startAt: string;
  timeZone: string;
}): string {
  const hour = localHourAt(Date.parse(workout.startAt), workout.timeZone);
  return `${partOfDay(hour)} ${NOUNS[workout.type]}`;
}
