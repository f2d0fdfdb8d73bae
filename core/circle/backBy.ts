import {addDays} from '../calendar';
import {localDateAt, momentOfWallTime} from '../timeZone';

/** When the zone's clocks next show HH:mm, which after midnight is tomorrow. */
export function nextMomentAt(time: string, now: number, timeZone: string) {
  const today = localDateAt(now, timeZone);
  const inDays = (days: number) =>
    momentOfWallTime(`${addDays(today, days)}T${time}`, timeZone);
  return inDays(0) > now ? inDays(0) : inDays(1);
}
