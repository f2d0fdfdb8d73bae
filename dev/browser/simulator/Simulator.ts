import type {BackgroundNotice} from '../../../src/device/background';
import type {SystemNotification} from '../../../src/device/notifications';
import type {
  PermissionName,
  PermissionState,
} from '../../../src/device/permissions';
import {Observable} from '../../../src/tasks/Observable';
import {ManualClock} from '../../ManualClock';
import {Athlete, type Gait, type Reception} from './Athlete';

const TICK_MS = 50;
const KEPT_OUTPUTS = 200;

/** Something that a phone would have done outside the app's own screen. */
export interface Output {
  id: number;
  kind: 'speech' | 'vibration' | 'share' | 'link' | 'question' | 'crash';
  text: string;
}

/** One pretend phone: its clock, its switches and the athlete who carries it. */
export class Simulator {
  readonly clock: ManualClock;
  readonly athlete: Athlete;
  readonly token: Observable<string | null>;
  readonly isOnline: Observable<boolean>;
  readonly permissions: Observable<Record<PermissionName, PermissionState>>;
  /** How far speeding up has put this phone's clock ahead of the real one. */
  readonly aheadMs: Observable<number>;
  /** Applies while the screen is kept awake, which is during a recording. */
  readonly speedUp = new Observable(1);
  readonly isDiskFull = new Observable(false);
  readonly isAwake = new Observable(false);
  readonly background = new Observable<BackgroundNotice | null>(null);
  readonly notifications = new Observable<SystemNotification[]>([]);
  readonly outputs = new Observable<Output[]>([]);
  readonly incomingLink = new Observable<{url: string} | null>(null);

  constructor(readonly name: string) {
    this.token = this.remembered<string | null>('token', null);
    this.isOnline = this.remembered('isOnline', true);
    this.aheadMs = this.remembered('aheadMs', 0);
    this.permissions = this.remembered('permissions', {
      location: 'askable',
      backgroundLocation: 'askable',
      notifications: 'askable',
      heartRate: 'askable',
    } as Record<PermissionName, PermissionState>);
    this.clock = new ManualClock(Date.now() + this.aheadMs.get());
    this.athlete = new Athlete(
      this.clock,
      this.remembered<Gait>('gait', 'run'),
      this.remembered<Reception>('reception', 'good'),
      this.remembered('coveredM', 0),
    );
    setInterval(() => this.tick(), TICK_MS);
  }

  /** Lets this much time pass at once, with every fix and timer on the way. */
  skip(durationMs: number): void {
    this.aheadMs.set(this.aheadMs.get() + durationMs);
    this.clock.advance(durationMs);
  }

  openLink(url: string): void {
    this.incomingLink.set({url});
  }

  report(kind: Output['kind'], text: string): void {
    const earlier = this.outputs.get();
    const id = (earlier[0]?.id ?? 0) + 1;
    this.outputs.set([{id, kind, text}, ...earlier].slice(0, KEPT_OUTPUTS));
  }

  /** A switch that keeps its position across reloads. */
  remembered<Value>(setting: string, initial: Value): Observable<Value> {
    const key = `${this.name}/${setting}`;
    const stored = localStorage.getItem(key);
    const value = new Observable<Value>(stored ? JSON.parse(stored) : initial);
    value.subscribe(next => localStorage.setItem(key, JSON.stringify(next)));
    return value;
  }

  private tick(): void {
    const behindMs = Date.now() + this.aheadMs.get() - this.clock.now();
    this.clock.advance(Math.max(0, behindMs));
    if (this.isAwake.get()) {
      this.skip((this.speedUp.get() - 1) * TICK_MS);
    }
  }
}
