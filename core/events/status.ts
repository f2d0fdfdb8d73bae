import type {EventSummary} from '../api/events';
import type {LocalDate} from '../calendar';

interface Schedule {
  startDate: LocalDate;
  endDate: LocalDate;
  /** When the organiser ended it. */
  endedAt: string | null;
}

export function eventStatusOn(
  {startDate, endDate, endedAt}: Schedule,
  today: LocalDate,
): EventSummary['status'] {
  if (endedAt !== null || today > endDate) {
    return 'ended';
  }
  return today < startDate ? 'upcoming' : 'live';
}
