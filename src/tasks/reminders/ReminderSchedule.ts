import {REMINDER_DAYS, type Reminder} from '@stridekin/core/account/reminders';
import {addDays, datesFrom, type LocalDate} from '@stridekin/core/calendar';
import {localDateAt} from '@stridekin/core/timeZone';
import type {Device} from '../../device/Device';
import type {Session, Task} from '../Session';

type ReminderDevice = Pick<
  Device,
  'clock' | 'crashReports' | 'info' | 'notifications' | 'permissions'
>;

/** Keeps the system's scheduled reminders equal to those that are wanted. */
export class ReminderSchedule implements Task {
  /** What the system was last told for each date. Nothing is known at launch. */
  private readonly told = new Map<LocalDate, string>();
  private lastChange = Promise.resolve();
  private isStopped = false;

  constructor(private readonly device: ReminderDevice) {}

  set(reminders: Reminder[]): void {
    this.lastChange = this.lastChange
      .then(() => this.apply(this.isStopped ? [] : reminders))
      .catch(error => this.device.crashReports.record(error));
  }

  stop(): void {
    this.isStopped = true;
    this.set([]);
  }

  private async apply(reminders: Reminder[]): Promise<void> {
    const {clock, info, permissions} = this.device;
    // A system may drop what it is told before notifications are allowed.
    const permission = await permissions.check('notifications');
    // A day more at each end, for a phone that has changed time zone.
    const yesterday = addDays(localDateAt(clock.now(), info.timeZone()), -1);
    for (const date of datesFrom(yesterday, REMINDER_DAYS + 2)) {
      const reminder = reminders.find(each => each.date === date);
      const wanted = reminder ? JSON.stringify([reminder, permission]) : 'none';
      if (this.told.get(date) !== wanted) {
        await this.tell(`session-${date}`, reminder);
        this.told.set(date, wanted);
      }
    }
  }

  private tell(id: string, reminder?: Reminder): Promise<void> {
    const {clock, notifications} = this.device;
    if (!reminder || reminder.atMs <= clock.now()) {
      return notifications.cancel(id);
    }
    const {title, body, atMs} = reminder;
    return notifications.schedule(
      {id, channel: 'reminders', title, body, link: 'stridekin://home'},
      atMs,
    );
  }
}

// Only the phone has reminders, so its session holds the whole device.
export const createReminderSchedule = (session: Session) =>
  new ReminderSchedule(session.device as Device);
