import type {MotionSample} from '../track/types';
import {FRAMES_PER_S, MotionResampler, type Frame} from './MotionResampler';
import {findRhythm, shakeOf, type Rhythm} from './rhythm';
import type {Gait} from './stepLengths';

const inFrames = (seconds: number) => Math.round(seconds * FRAMES_PER_S);

const WINDOW = {least: inFrames(3), most: inFrames(4)};
const LISTEN_EVERY = inFrames(0.5);
const ONE_STEP = inFrames(0.5);
const LONGEST_HESITATION = inFrames(0.6);
const LONGEST_STUMBLE = inFrames(12);

/** A step shakes the phone this much, and by this share of the steps before. */
const LEAST_SHAKE = {mps2: 0.12, share: 0.3};

const LONGEST_SAMPLE_GAP_MS = 1000;

/** The steps counted since the last report. Small enough to store and replay. */
export interface StepReport {
  t: number;
  steps: number;
  gait: Gait;
  /** Steps a minute. */
  cadence: number;
}

/**
 * Counts steps in accelerometer samples that come at 20 Hz or more. It adds up
 * cadence over the time in motion rather than counting peaks, which a pocket
 * doubles and a swinging arm halves. Motion counts once it shows a rhythm.
 */
export class Pedometer {
  private resampler: MotionResampler | null = null;
  private lastT = 0;
  private frames: Frame[] = [];
  private rhythm: Rhythm | null = null;
  private established: Rhythm | null = null;
  private sinceListening = 0;
  private quietFrames = 0;
  private uncountedFrames = 0;
  private partStep = 0.5;

  add(sample: MotionSample): StepReport | null {
    this.resample(sample).forEach(frame => this.follow(frame));
    const steps = Math.floor(this.partStep);
    if (steps === 0 || !this.rhythm) {
      return null;
    }
    this.partStep -= steps;
    const {gait, cadence} = this.rhythm;
    return {t: sample.t, steps, gait, cadence: Math.round(cadence)};
  }

  private resample(sample: MotionSample): Frame[] {
    const {t, x, y, z} = sample;
    if (!Number.isFinite(t + x + y + z)) {
      return [];
    }
    if (!this.resampler || Math.abs(t - this.lastT) > LONGEST_SAMPLE_GAP_MS) {
      this.resampler = new MotionResampler(sample);
      this.lastT = t;
      this.comeToRest();
    }
    if (t <= this.lastT) {
      return [];
    }
    this.lastT = t;
    return this.resampler.add(sample);
  }

  private follow(frame: Frame) {
    this.frames.push(frame);
    this.frames.splice(0, this.frames.length - WINDOW.most);
    this.uncountedFrames = Math.min(
      this.uncountedFrames + 1,
      this.established ? LONGEST_STUMBLE : WINDOW.least,
    );
    this.quietFrames = this.isShaking() ? 0 : this.quietFrames + 1;
    if (this.quietFrames > LONGEST_HESITATION) {
      this.comeToRest();
    } else if (this.quietFrames === 0) {
      this.count();
    }
  }

  private isShaking(): boolean {
    const usual = Math.min(
      shakeOf(this.frames),
      this.established?.shake ?? Infinity,
    );
    const least = Math.max(LEAST_SHAKE.mps2, LEAST_SHAKE.share * usual);
    return shakeOf(this.frames.slice(-ONE_STEP)) >= least;
  }

  private count() {
    this.sinceListening += 1;
    if (
      this.sinceListening >= LISTEN_EVERY &&
      this.frames.length >= WINDOW.least
    ) {
      this.rhythm = findRhythm(this.frames, this.established);
      this.sinceListening = 0;
    }
    if (this.rhythm) {
      const frames = this.established
        ? this.uncountedFrames
        : this.framesSinceSettingOff();
      this.partStep += (this.rhythm.cadence / 60) * (frames / FRAMES_PER_S);
      this.uncountedFrames = 0;
      this.established = this.rhythm;
    } else if (this.uncountedFrames === LONGEST_STUMBLE) {
      this.established = null;
    }
  }

  /** Handling the phone before the first step is too gentle to count with it. */
  private framesSinceSettingOff(): number {
    const frames = this.frames.slice(-this.uncountedFrames);
    const stepShake = shakeOf(frames.slice(-2 * ONE_STEP));
    const firstPeak = frames.findIndex(({size}) => Math.abs(size) >= stepShake);
    return frames.length - Math.max(0, firstPeak - ONE_STEP / 2);
  }

  private comeToRest() {
    this.frames = this.frames.slice(-ONE_STEP);
    this.rhythm = null;
    this.established = null;
    this.uncountedFrames = 0;
  }
}
