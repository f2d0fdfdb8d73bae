import {BACK_BY_REMINDER_MS} from '@stridekin/core/circle/limits';
import {SECOND_MS} from '@stridekin/core/clock';
import {formatMoment} from '@stridekin/core/dateText';
import type {RecordingDevice} from '../../device/Device';
import type {Notifications} from '../../device/notifications';

export const BACK_BY_NOTIFICATION = 'back-by';

/** Long enough for a phone that is online to hear from the server first. */
const SHORTEST_WAIT_MS = 15 * SECOND_MS;

/** The one warning before the server alerts. It shows with the app closed too. */
export class BackByReminder {
  constructor(
    private readonly device: Pick<RecordingDevice, 'clock' | 'info'>,
    private readonly notifications: Notifications,
  ) {}

  beforeAlert(dueAt: number): void {
    const time = formatMoment(dueAt, this.device.info.timeZone(), 'time');
    this.schedule(dueAt, {
      title: 'Are you nearly back?',
      body: `Your timer runs out at ${time}. Tap to add time or say that you are back.`,
    });
  }

  ofUnsentCancellation(dueAt: number): void {
    this.schedule(dueAt, {
      title: 'Your circle may still be alerted',
      body: 'The server has not heard that you are back. Open Stridekin with a connection.',
    });
  }

  clear(): void {
    Promise.allSettled([this.notifications.cancel(BACK_BY_NOTIFICATION)]);
  }

  private schedule(dueAt: number, words: {title: string; body: string}): void {
    const earliest = this.device.clock.now() + SHORTEST_WAIT_MS;
    const scheduled = this.notifications.schedule(
      {
        ...words,
        id: BACK_BY_NOTIFICATION,
        channel: 'alerts',
        link: 'stridekin://back-by',
      },
      Math.max(earliest, dueAt - BACK_BY_REMINDER_MS),
    );
    Promise.allSettled([scheduled]);
  }
}
