import type {ServerFrame, ServerFrameOf} from '@stridekin/core/api/socket';
import {
  POSITION_INTERVAL_MS,
  SOS_GIVE_UP_MS,
} from '@stridekin/core/circle/limits';
import {reportFix} from '@stridekin/core/circle/position';
import type {BackgroundNotice} from '../../device/background';
import type {Notifications} from '../../device/notifications';
import {newId} from '../newId';
import type {Session} from '../Session';
import {KeptState} from '../storage/KeptState';
import {BackByReminder} from './BackByReminder';
import type {CircleSocket} from './CircleSocket';
import {without, type CircleTask} from './CircleTask';
import {Duty} from './Duty';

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

const RUNNING: BackgroundNotice = {
  title: 'Back-by timer is running',
  text: 'Your position is kept in case you are late.',
  usesLocation: true,
};
const OVERDUE: BackgroundNotice = {
  title: 'Your back-by time has passed',
  text: 'The alert shows your circle where you are.',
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
  private readonly reminder: BackByReminder;

  constructor(
    private readonly session: Session,
    private readonly socket: CircleSocket,
    notifications: Notifications,
  ) {
    this.reminder = new BackByReminder(session.device, notifications);
    const initial = {timer: null, cancelling: [], busyUntil: 0};
    this.state = new KeptState<BackByState>(session.shelf, 'backBy', initial);
    this.duty = new Duty(session, {
      name: 'backBy',
      everyMs: POSITION_INTERVAL_MS,
      onTick: () => this.transmit(),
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
    this.tellServer({timer, busyUntil: dueAt + SOS_GIVE_UP_MS});
    this.reminder.beforeAlert(dueAt);
  }

  /** The athlete is back. An alert that the timer raised is cancelled too. */
  finish(): void {
    const {timer, cancelling} = this.state.get();
    if (timer) {
      this.tellServer({
        timer: null,
        cancelling: [...cancelling, timer.id],
        busyUntil: Math.max(timer.dueAt, this.now()) + SOS_GIVE_UP_MS,
      });
      this.reminder.ofUnsentCancellation(timer.confirmedDueAt ?? timer.dueAt);
    }
  }

  /** Ends a timer that another phone set, which may be dead by now. */
  finishElsewhere(id: string): void {
    const {cancelling, busyUntil} = this.state.get();
    this.tellServer({
      cancelling: [...cancelling, id],
      busyUntil: Math.max(busyUntil, this.now() + SOS_GIVE_UP_MS),
    });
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

  suspend(): void {
    this.duty.set(null);
    this.reminder.clear();
  }

  private now = () => this.session.device.clock.now();

  private notice(): BackgroundNotice | null {
    const {timer, cancelling, busyUntil} = this.state.get();
    if (this.now() >= busyUntil) {
      return null;
    }
    if (timer) {
      return timer.hasFired ? OVERDUE : RUNNING;
    }
    return cancelling.length > 0 ? CANCELLING : null;
  }

  private tellServer(changes: Partial<BackByState>): void {
    this.state.change(changes);
    this.transmit();
    this.socket.hurry();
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
        ...(this.duty.newestFix && reportFix(this.duty.newestFix)),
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
      if (!this.state.get().timer) {
        this.reminder.clear();
      }
    } else if (timer?.id !== id || timer.hasFired) {
      return;
    } else if (state === 'fired') {
      this.state.change({
        timer: {...timer, hasFired: true},
        busyUntil: this.now() + SOS_GIVE_UP_MS,
      });
      // Time was added out of range, so the athlete is not late after all.
      if (timer.revision > revision && timer.dueAt > this.now()) {
        this.set(timer.dueAt);
      }
    } else if (timer.revision === revision) {
      this.state.change({timer: {...timer, confirmedDueAt: timer.dueAt}});
    }
  }
}
