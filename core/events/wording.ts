import type {EventSummary, EventTerms} from '../api/events';
import {daysBetween, type LocalDate} from '../calendar';
import {formatDateRange} from '../dateText';
import {plural} from '../text';
import {distanceFigure, type Units} from '../units';
import {ACTIVITY_NAMES} from '../workout/activity';

export const EVENT_ACTIVITY_NAMES = {...ACTIVITY_NAMES, any: 'Any activity'};

/** How an event's metres or minutes are shown. */
export function scaleOf(metric: EventTerms['metric'], units: Units) {
  const isDistance = metric === 'distance';
  const unit = isDistance ? units : 'min';
  const figure = (value: number) =>
    isDistance ? distanceFigure(value, units, 1) : String(Math.round(value));
  const format = (value: number) => `${figure(value)} ${unit}`;
  const inAll = (value: number) => `${format(value)} in\u00a0all`;
  return {unit, figure, format, inAll};
}

export type Scale = ReturnType<typeof scaleOf>;

function countdown(event: EventSummary, today: LocalDate): string | undefined {
  if (event.status === 'ended' || today > event.endDate) {
    return undefined;
  }
  if (today < event.startDate) {
    return `starts in ${plural(daysBetween(today, event.startDate), 'day')}`;
  }
  const daysLeft = daysBetween(today, event.endDate);
  return daysLeft === 0 ? 'last day' : `${plural(daysLeft, 'day')} left`;
}

/** "Run · 1–28 Feb · 10 days left". */
export function describeEvent(event: EventSummary, today: LocalDate): string {
  const parts = [
    event.activity === 'any' ? undefined : ACTIVITY_NAMES[event.activity],
    formatDateRange(event.startDate, event.endDate),
    countdown(event, today),
  ];
  // A line may break between the parts, but not inside a date.
  return parts.flatMap(part => part?.replace(/ /g, '\u00a0') ?? []).join(' · ');
}

export function whatCounts({activity}: Pick<EventTerms, 'activity'>): string {
  const kind = activity === 'any' ? 'All' : ACTIVITY_NAMES[activity];
  const exception =
    activity === 'run' || activity === 'walk' ? ' Treadmill ones do not.' : '';
  return `${kind} workouts on these days count, recorded or imported.${exception}`;
}

/** "K7MQ-2XPA", which is easier to read out. */
export function formatJoinCode(code: string): string {
  const half = code.length / 2;
  return `${code.slice(0, half)}-${code.slice(half)}`;
}
