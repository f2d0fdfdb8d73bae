import type {ServerFrame, ServerFrameOf} from '@stridekin/core/api/socket';
import {
  BACK_BY_REMINDER_MS,
  POSITION_INTERVAL_MS,
  SOS_GIVE_UP_MS,
} from '@stridekin/core/circle/limits';
import {reportFix} from '@stridekin/core/circle/position';
import {formatMoment} from '@stridekin/core/dateText';
import type {Fix} from '@stridekin/core/track/types';
import type {BackgroundNotice} from '../../device/background';
import type {Notifications} from '../../device/notifications';
import {newId} from '../newId';
import type {Session} from '../Session';
import type {CircleSocket} from './CircleSocket';
import {without, type CircleTask} from './CircleTask';
import {Duty, recentFix} from './Duty';
import {KeptState} from './KeptState';

export interface Timer {
  id: string;
  dueAt: number;
  /** Rises with each extension, so that a late frame cannot undo one. */
  revision: number;
  /** The time that the server is known to hold. */
  confirmedDueAt: number | null;
  hasFired: boolean;
}

interface BackByState {
  timer: Timer | null;
  /** Timers whose cancellation the server has not confirmed. */
  cancelling: string[];
  /** Until then, the phone works in the background to keep the server told. */
  busyUntil: number;
}

export const BACK_BY_NOTIFICATION = 'back-by';

const RUNNING: BackgroundNotice = {
  title: 'Back-by timer is running',
  text: 'Your position is kept in case you are late.',
  usesLocation: true,
};
const CANCELLING: BackgroundNotice = {
  title: 'Ending your back-by timer',
  text: 'The server has not been told yet.',
  usesLocation: false,
};

/** The server raises the alert, so that a dead phone cannot prevent it. */
export class BackByTimer implements CircleTask {
  readonly state: KeptState<BackByState>;
  private readonly duty: Duty;
  private newestFix: Fix | null = null;

  constructor(
    private readonly session: Session,
    private readonly socket: CircleSocket,
    private readonly notifications: Notifications,
  ) {
    const initial = {timer: null, cancelling: [], busyUntil: 0};
    this.state = new KeptState<BackByState>(session.shelf, 'backBy', initial);
    this.duty = new Duty(session, {
      name: 'backBy',
      everyMs: POSITION_INTERVAL_MS,
      onTick: () => this.transmit(),
      onFix: fix => this.takeFix(fix),
    });
    this.state.subscribe(() => this.duty.set(this.notice()));
  }

  load = () => this.state.load();

  /** Starts the timer, or moves the running one. */
  set(dueAt: number): void {
    this.clearIfFired();
    const running = this.state.get().timer;
    const timer = running
      ? {...running, dueAt, revision: running.revision + 1}
      : {
          id: newId(),
          dueAt,
          revision: 0,
          confirmedDueAt: null,
          hasFired: false,
        };
    if (!running) {
      this.newestFix = recentFix(this.session);
    }
    this.state.change({timer, busyUntil: dueAt + SOS_GIVE_UP_MS});
    this.transmit();
    this.socket.hurry();
    this.remindBefore(dueAt);
  }

  /** The athlete is back. An alert that the timer raised is cancelled too. */
  finish(): void {
    const {timer, cancelling} = this.state.get();
    if (timer) {
      this.state.change({
        timer: null,
        cancelling: [...cancelling, timer.id],
        busyUntil: Math.max(timer.dueAt, this.now()) + SOS_GIVE_UP_MS,
      });
      this.transmit();
      this.socket.hurry();
      Promise.allSettled([this.notifications.cancel(BACK_BY_NOTIFICATION)]);
    }
  }

  clearIfFired(): void {
    if (this.state.get().timer?.hasFired) {
      this.finish();
    }
  }

  receive(frame: ServerFrame): void {
    const hasFired =
      frame.type === 'inbox:item' && frame.item.kind === 'timerFired';
    if (frame.type === 'ready' || hasFired) {
      this.transmit();
    } else if (frame.type === 'timer:ack') {
      this.confirm(frame);
    }
  }

  suspend = () => this.duty.set(null);

  private now = () => this.session.device.clock.now();

  private notice(): BackgroundNotice | null {
    const {timer, cancelling, busyUntil} = this.state.get();
    if (this.now() >= busyUntil) {
      return null;
    }
    if (timer) {
      return timer.hasFired ? null : RUNNING;
    }
    return cancelling.length > 0 ? CANCELLING : null;
  }

  private takeFix(fix: Fix): void {
    const isFirst = this.newestFix === null;
    this.newestFix = fix;
    if (isFirst) {
      this.transmit();
    }
  }

  private transmit(): void {
    const {timer, cancelling} = this.state.get();
    cancelling.forEach(id => this.socket.send({type: 'timer:cancel', id}));
    if (timer) {
      this.socket.send({
        type: 'timer:set',
        id: timer.id,
        revision: timer.revision,
        dueAt: timer.dueAt,
        sentAt: this.now(),
        ...(this.newestFix && reportFix(this.newestFix)),
      });
    }
    this.duty.set(this.notice());
  }

  private confirm({id, revision, state}: ServerFrameOf<'timer:ack'>): void {
    const {timer, cancelling} = this.state.get();
    if (state === 'cancelled') {
      this.state.change({
        timer: timer?.id === id ? null : timer,
        cancelling: without(cancelling, id),
      });
    } else if (timer?.id === id && state === 'fired') {
      this.state.change({timer: {...timer, hasFired: true}});
    } else if (timer?.id === id && timer.revision === revision) {
      this.state.change({timer: {...timer, confirmedDueAt: timer.dueAt}});
    }
  }

  private remindBefore(dueAt: number): void {
    const timeZone = this.session.device.info.timeZone();
    const reminder = {
      id: BACK_BY_NOTIFICATION,
      channel: 'alerts',
      title: 'Are you nearly back?',
      body: `Your circle will be alerted at ${formatMoment(dueAt, timeZone, 'time')}. Tap to add time or say that you are back.`,
      link: 'stridekin://back-by',
    } as const;
    const remindAt = dueAt - BACK_BY_REMINDER_MS;
    Promise.allSettled([
      remindAt > this.now()
        ? this.notifications.schedule(reminder, remindAt)
        : this.notifications.show(reminder),
    ]);
  }
}
