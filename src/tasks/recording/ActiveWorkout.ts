import {MINUTE_MS, SECOND_MS, type Cancel} from '@stridekin/core/clock';
import {LiveTrace} from '@stridekin/core/track/LiveTrace';
import {UNITS} from '@stridekin/core/units';
import {ACTIVITY_NAMES, usesGps} from '@stridekin/core/workout/activity';
import type {Session} from '../Session';
import type {Journal} from './Journal';
import {Recording} from './Recording';
import {watchSensors} from './sensors';
import type {Act, LiveRecording, Sample} from './types';

const BACKGROUND_HOLDER = 'recording';
const SAVE_EVERY_MS = 2 * SECOND_MS;
/** GPS stays warm through a short pause. A long one must not drain the battery. */
const SLEEP_AFTER_PAUSE_MS = 15 * MINUTE_MS;

/** The workout under way: it joins sensors, engine and journal. */
export class ActiveWorkout {
  private readonly traces = {km: new LiveTrace('km'), mi: new LiveTrace('mi')};
  private readonly recording: Recording;
  private wasInterrupted = false;
  private stops: Cancel[] = [];
  private cancelTick?: Cancel;
  private cancelSleep?: Cancel;

  constructor(
    private readonly session: Session,
    readonly journal: Journal,
    private readonly onChange: () => void,
  ) {
    this.recording = new Recording(journal.setup, (point, startsStretch) =>
      UNITS.forEach(units => this.traces[units].add(point, startsStretch)),
    );
  }

  private get clock() {
    return this.session.device.clock;
  }

  /** Rebuilds it from storage, paused at the last moment that was stored. */
  async restore(): Promise<void> {
    const t = await this.journal.reopen(entry => this.recording.apply(entry));
    if (!this.recording.isPaused) {
      this.recording.apply({kind: 'pause', t});
      this.journal.append(t, {kind: 'pause', t});
    }
    this.wasInterrupted = true;
  }

  pause(): void {
    if (!this.recording.isPaused) {
      this.cancelSleep = this.clock.after(SLEEP_AFTER_PAUSE_MS, () => {
        // While the disk is full, the running process is the only copy.
        if (!this.journal.isRefused) {
          this.sleep();
        }
      });
      this.act({kind: 'pause', t: this.clock.now()});
    }
  }

  resume(): void {
    if (this.recording.isPaused) {
      this.wasInterrupted = false;
      this.cancelSleep?.();
      this.act({kind: 'resume', t: this.clock.now()});
      this.wake();
    }
  }

  /** What the athlete does is stored at once. */
  act(act: Act): void {
    this.recording.apply(act);
    this.journal.append(this.clock.now(), act);
    this.journal.flush();
    this.onChange();
  }

  /** Starts the sensors, the timers and the background service. */
  wake(): void {
    if (this.stops.length > 0) {
      return;
    }
    const {activity} = this.journal.setup;
    this.stops = [
      watchSensors(this.session, activity, sample => this.take(sample)),
      this.clock.every(SAVE_EVERY_MS, () => this.save()),
    ];
    this.scheduleTick();
    this.session.background.hold(BACKGROUND_HOLDER, {
      title: `${ACTIVITY_NAMES[activity]} in progress`,
      text: 'Open Stridekin to pause or finish.',
      usesLocation: usesGps(activity),
    });
  }

  sleep(): void {
    this.stops.splice(0).forEach(stop => stop());
    this.cancelTick?.();
    this.cancelSleep?.();
    this.session.background.release(BACKGROUND_HOLDER);
  }

  snapshot(): Omit<LiveRecording, 'isEnding'> {
    const {id, activity, title} = this.journal.setup;
    const {km, mi} = this.traces;
    const status = this.recording.status(this.clock.now());
    return {
      ...status,
      id,
      activity,
      title,
      lines: km.lines(status.position),
      splits: {km: km.splits, mi: mi.splits},
      wasInterrupted: this.wasInterrupted,
      isDiskFull: this.journal.isRefused,
    };
  }

  /** In a pause, samples keep signal and pulse on screen but are not stored. */
  private take(sample: Sample): void {
    this.recording.apply(sample);
    if (!this.recording.isPaused) {
      this.journal.append(this.clock.now(), sample);
    }
  }

  private save(): void {
    if (!this.recording.isPaused) {
      this.journal.append(this.clock.now());
    }
    this.journal.flush();
  }

  /** Ticks fall on the timer's whole seconds, so that it never skips one. */
  private scheduleTick(): void {
    const {timerS} = this.recording.status(this.clock.now());
    const pastMs = this.recording.isPaused
      ? 0
      : Math.round(timerS * SECOND_MS) % SECOND_MS;
    this.cancelTick = this.clock.after(SECOND_MS - pastMs, () => {
      this.scheduleTick();
      this.onChange();
    });
  }
}
