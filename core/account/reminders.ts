import type {Settings} from '../api/account';
import {datesFrom, type LocalDate} from '../calendar';
import {fitnessOf} from '../fitness/paces';
import {planOn} from '../plan/adapt/advance';
import {between, isOpen} from '../plan/sessions';
import type {Plan} from '../plan/types';
import {headlineOf, summaryOf} from '../plan/wording';
import {momentOfWallTime} from '../timeZone';

/** How many days are scheduled at once, for when the app is not opened. */
export const REMINDER_DAYS = 14;

export interface Reminder {
  date: LocalDate;
  atMs: number;
  title: string;
  body: string;
}

type ReminderSettings = Pick<Settings, 'reminderTime' | 'timeZone' | 'units'>;

/** One for each day from today on that has a session still to do. */
export function remindersFor(
  plan: Plan,
  {reminderTime, timeZone, units}: ReminderSettings,
  today: LocalDate,
): Reminder[] {
  if (reminderTime === null) {
    return [];
  }
  const paces = fitnessOf(plan, today)?.paces ?? null;
  const reminders: Reminder[] = [];
  let planThen = plan;
  for (const date of datesFrom(today, REMINDER_DAYS)) {
    // An open injury or a week off changes the plan without anyone touching it.
    planThen = planOn(planThen, date);
    const [main, ...extras] = between(planThen.sessions, date).filter(isOpen);
    if (main) {
      const also = extras.map(session => `Also: ${headlineOf(session)}`);
      reminders.push({
        date,
        atMs: momentOfWallTime(`${date}T${reminderTime}`, timeZone),
        title: `Today: ${headlineOf(main)}`,
        body: [summaryOf(main, paces, units), ...also].join('. '),
      });
    }
  }
  return reminders;
}
