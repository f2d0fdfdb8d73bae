import type {ServerFrame, ServerFrameOf} from '@stridekin/core/api/socket';
import {
  ALERT_OPEN_MS,
  SOS_GIVE_UP_MS,
  SOS_RETRY_MS,
} from '@stridekin/core/circle/limits';
import {reportFix} from '@stridekin/core/circle/position';
import {NO_EMERGENCY_SERVICES} from '@stridekin/core/circle/wording';
import type {Fix} from '@stridekin/core/track/types';
import type {BackgroundNotice} from '../../device/background';
import type {Notifications} from '../../device/notifications';
import {newId} from '../newId';
import type {Session} from '../Session';
import {KeptState} from '../storage/KeptState';
import type {CircleSocket} from './CircleSocket';
import {without, type CircleTask} from './CircleTask';
import {Duty, recentFix} from './Duty';

export interface OwnSos {
  id: string;
  /** `stored` says only that the server has it, not that any member does. */
  stage: 'unsent' | 'stored' | 'givenUp';
  raisedAt: number;
  /** Until then it is retried, and its position is kept up to date. */
  activeUntil: number;
  fix: Fix | null;
}

interface SosState {
  sos: OwnSos | null;
  /** Alerts whose cancellation the server has not confirmed. */
  cancelling: string[];
  cancelledAt: number;
}

const WARNING_ID = 'sos-not-delivered';

const ACTIVE: BackgroundNotice = {
  title: 'SOS is active',
  text: NO_EMERGENCY_SERVICES,
  usesLocation: true,
};
const CANCELLING: BackgroundNotice = {
  title: 'Cancelling your alert',
  text: 'Your circle has not been told yet.',
  usesLocation: false,
};

export class SosSender implements CircleTask {
  readonly state: KeptState<SosState>;
  private readonly duty: Duty;

  constructor(
    private readonly session: Session,
    private readonly socket: CircleSocket,
    private readonly notifications: Notifications,
  ) {
    const initial = {sos: null, cancelling: [], cancelledAt: 0};
    this.state = new KeptState<SosState>(session.shelf, 'sos', initial);
    this.duty = new Duty(session, {
      name: 'sos',
      everyMs: SOS_RETRY_MS,
      onTick: () => this.retry(),
      onFix: fix => this.follow(fix),
    });
    this.state.subscribe(() => this.duty.set(this.notice()));
    // The sign-in page then hides the screen that says "not delivered yet".
    session.token.subscribe(token => {
      const {sos} = this.state.get();
      if (!token && sos?.stage === 'unsent') {
        this.warn(sos, 'Sign in again to send it, or call for help.');
      }
    });
  }

  async load(): Promise<void> {
    await this.state.load();
    const {sos} = this.state.get();
    if (sos && this.now() - sos.raisedAt > ALERT_OPEN_MS) {
      this.state.change({sos: null});
    }
    this.retry();
  }

  /** Goes out at once, with whatever fix there is. Returns the alert's id. */
  raise(): string {
    const earlier = this.state.get().sos;
    const sos: OwnSos = {
      // One that was given up may have arrived, and its id would alert no one.
      id: earlier?.stage === 'unsent' ? earlier.id : newId(),
      stage: 'unsent',
      raisedAt: this.now(),
      activeUntil: this.now() + SOS_GIVE_UP_MS,
      fix: recentFix(this.session, Infinity) ?? earlier?.fix ?? null,
    };
    this.state.change({sos});
    this.transmit();
    this.socket.hurry();
    this.clearWarning();
    return sos.id;
  }

  /** Also takes an alert that a timer or another phone raised. */
  cancel(id: string): void {
    const {sos, cancelling} = this.state.get();
    this.state.change({
      sos: sos?.id === id ? null : sos,
      cancelling: [...without(cancelling, id), id],
      cancelledAt: this.now(),
    });
    this.transmit();
    this.socket.hurry();
  }

  receive(frame: ServerFrame): void {
    if (frame.type === 'ready') {
      this.transmit();
    } else if (frame.type === 'sos:ack') {
      this.confirm(frame);
    } else if (frame.type === 'changed' && frame.topic === 'alerts') {
      this.askIfCancelled();
    }
  }

  suspend = () => this.duty.set(null);

  private now = () => this.session.device.clock.now();

  private notice(): BackgroundNotice | null {
    const {sos, cancelling, cancelledAt} = this.state.get();
    // An unsent one stays on duty until a retry gives it up and says so.
    if (sos && (sos.stage === 'unsent' || this.now() < sos.activeUntil)) {
      return ACTIVE;
    }
    const isRecent = this.now() < cancelledAt + SOS_GIVE_UP_MS;
    return cancelling.length > 0 && isRecent ? CANCELLING : null;
  }

  private transmit(): void {
    const {sos, cancelling} = this.state.get();
    if (sos && sos.stage !== 'givenUp') {
      this.socket.send({
        type: 'sos:send',
        id: sos.id,
        raisedAt: sos.raisedAt,
        sentAt: this.now(),
        ...(sos.fix && reportFix(sos.fix)),
      });
    }
    cancelling.forEach(id => this.socket.send({type: 'sos:cancel', id}));
  }

  /** Another phone may have done it. A repeat without a fix changes nothing. */
  private askIfCancelled(): void {
    const {sos} = this.state.get();
    if (sos?.stage === 'stored') {
      this.socket.send({type: 'sos:send', id: sos.id});
    }
  }

  private confirm({id, cancelled}: ServerFrameOf<'sos:ack'>): void {
    const {sos, cancelling} = this.state.get();
    if (cancelled) {
      this.state.change({
        sos: sos?.id === id ? null : sos,
        cancelling: without(cancelling, id),
      });
    } else if (sos?.id === id && sos.stage !== 'stored') {
      this.state.change({sos: {...sos, stage: 'stored'}});
      this.clearWarning();
    }
  }

  private follow(fix: Fix): void {
    const {sos} = this.state.get();
    if (sos && fix.t - (sos.fix?.t ?? 0) >= SOS_RETRY_MS) {
      this.state.change({sos: {...sos, fix}});
      this.transmit();
    }
  }

  private retry(): void {
    const {sos, cancelling} = this.state.get();
    if (sos?.stage === 'unsent' && this.now() >= sos.activeUntil) {
      this.state.change({sos: {...sos, stage: 'givenUp'}});
      this.warn(sos, 'Send it again, or call for help.');
    } else if (sos?.stage === 'unsent' || cancelling.length > 0) {
      this.transmit();
      this.socket.hurry();
    }
    this.duty.set(this.notice());
  }

  private clearWarning(): void {
    Promise.allSettled([this.notifications.cancel(WARNING_ID)]);
  }

  private warn(sos: OwnSos, body: string): void {
    const shown = this.notifications.show({
      id: WARNING_ID,
      channel: 'alerts',
      title: 'Your SOS was not delivered',
      body,
      link: `stridekin://sos/${sos.id}`,
    });
    Promise.allSettled([shown]);
  }
}
