import type {LocalDate} from './calendar';
import {SECOND_MS} from './clock';

// Making a formatter costs a hundred times more than using one.
const formatters = new Map<string | undefined, Intl.DateTimeFormat>();

function formatterFor(timeZone?: string): Intl.DateTimeFormat {
  const key = timeZone?.toLowerCase();
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
    formatters.set(key, formatter);
  }
  return formatter;
}

export function isTimeZone(name: string): boolean {
  try {
    formatterFor(name);
    return true;
  } catch {
    return false;
  }
}

function readWallTime(timeMs: number, timeZone: string): string {
  // A phone may lack a name that another device gave, and then uses its own zone.
  const known = isTimeZone(timeZone) ? timeZone : undefined;
  const parts = formatterFor(known).formatToParts(timeMs);
  const field = (type: Intl.DateTimeFormatPartTypes) =>
    Number(parts.find(part => part.type === type)?.value);
  const wallMs = Date.UTC(
    field('year'),
    field('month') - 1,
    field('day'),
    // Hermes on Android calls the hour after midnight 24, whatever it is asked.
    field('hour') % 24,
    field('minute'),
    field('second'),
  );
  return new Date(wallMs).toISOString().slice(0, 19);
}

// Intl is slow, above all on Hermes, and most callers ask about this very second.
let lastRead = {second: NaN, timeZone: '', wallTime: ''};

/** What a clock on the wall shows at that moment, as `YYYY-MM-DDTHH:mm:ss`. */
export function wallTimeAt(timeMs: number, timeZone: string): string {
  const second = Math.floor(timeMs / SECOND_MS);
  if (second !== lastRead.second || timeZone !== lastRead.timeZone) {
    lastRead = {second, timeZone, wallTime: readWallTime(timeMs, timeZone)};
  }
  return lastRead.wallTime;
}

export function localDateAt(timeMs: number, timeZone: string): LocalDate {
  return wallTimeAt(timeMs, timeZone).slice(0, 10);
}

export function localHourAt(timeMs: number, timeZone: string): number {
  return Number(wallTimeAt(timeMs, timeZone).slice(11, 13));
}

/** The moment at which the zone's clocks show `YYYY-MM-DDTHH:mm[:ss]`. */
export function momentOfWallTime(wallTime: string, timeZone: string): number {
  const wanted = Date.parse(`${wallTime}Z`);
  const offsetAt = (timeMs: number) =>
    Date.parse(`${wallTimeAt(timeMs, timeZone)}Z`) - timeMs;
  // The second look corrects a first guess on the wrong side of a clock change.
  return wanted - offsetAt(wanted - offsetAt(wanted));
}
