import {LONGEST_RECONNECT_WAIT_MS} from '@stridekin/core/circle/limits';
import {SECOND_MS, type Cancel, type Clock} from '@stridekin/core/clock';
import type {FastifyBaseLogger} from 'fastify';
import type {Database} from '../../db/database';
import {requeueOwedMails} from '../alerts/alertMails';
import {fireDueTimers} from '../alerts/dueTimers';
import {endForgottenShares} from '../live/shares';
import type {Hub} from './Hub';
import {HEARTBEAT_MS} from './presence';
import type {SignalListener} from './SignalListener';

export const SWEEP_MS = 5 * SECOND_MS;
const SWEEPS_PER_HEARTBEAT = HEARTBEAT_MS / SWEEP_MS;

interface SweepParts {
  db: Database;
  hub: Hub;
  listener: SignalListener;
  clock: Clock;
  log: FastifyBaseLogger;
}

/** Spreads the heartbeats evenly over the sweeps. */
const turnOf = (userId: string) =>
  parseInt(userId.slice(0, 4), 16) % SWEEPS_PER_HEARTBEAT;

/** Every instance does what has fallen due, and what a missed signal left undone. */
export class Sweep {
  private turn = 0;
  private running?: Promise<void>;
  private cancelNext?: Cancel;
  private timersHeldUntil?: number;

  constructor(private readonly parts: SweepParts) {}

  start(): void {
    const {clock} = this.parts;
    const nextAt = clock.now() + SWEEP_MS;
    // Timed from the end of each, so that sweeps never pile up.
    this.running = this.sweep().then(() => {
      const waitMs = Math.min(nextAt - clock.now(), SWEEP_MS);
      this.cancelNext = clock.after(waitMs, () => this.start());
    });
  }

  async stop(): Promise<void> {
    await this.running;
    this.cancelNext?.();
  }

  /**
   * After an outage, phones get the time to say that their athletes are back.
   * A hold is never prolonged, so a flapping database cannot silence the timers.
   */
  holdTimers(): void {
    const now = this.parts.clock.now();
    this.timersHeldUntil ??= now + LONGEST_RECONNECT_WAIT_MS + SWEEP_MS;
  }

  private async fireTimers(now: number): Promise<void> {
    if (now >= (this.timersHeldUntil ?? now)) {
      this.timersHeldUntil = undefined;
      await fireDueTimers(this.parts.db, now);
    }
  }

  private async sweep(): Promise<void> {
    const {db, hub, listener, clock, log} = this.parts;
    this.turn = (this.turn + 1) % SWEEPS_PER_HEARTBEAT;
    const chores = [
      () => listener.keepListening(),
      () => this.fireTimers(clock.now()),
      () => hub.sendUnacknowledged(),
      () => requeueOwedMails(db, clock.now()),
      () => endForgottenShares(db, clock.now()),
      () => hub.recordDepartures(),
      () => hub.heartbeat(id => turnOf(id) === this.turn, clock.now()),
    ];
    for (const chore of chores) {
      await chore().catch(err => log.error({err}, 'sweep failed'));
    }
  }
}
