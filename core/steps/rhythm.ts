import {FRAMES_PER_S, type Frame} from './MotionResampler';
import type {Gait} from './stepLengths';

/** Frames in a stride, which is two steps, at 230 and at 60 steps a minute. */
const SHORTEST_STRIDE = 13;
const LONGEST_STRIDE = 50;

const PROOF = {
  toStart: {likeness: 0.5, bounceShare: 0.3},
  toGoOn: {likeness: 0.3, bounceShare: 0.1},
};
const SAME_RHYTHM_WITHIN = 0.1;
const CONTINUITY_BONUS = 0.2;

/** Nobody walks at this cadence. A slower jog shows in its harder bounce. */
const RUNNING = {cadence: 160, lessPerMps2: 4};

export interface Rhythm {
  /** Steps a minute. */
  cadence: number;
  gait: Gait;
  shake: number;
}

/** The root mean square of the acceleration's size, in m/s². */
export function shakeOf(frames: readonly Frame[]): number {
  const power = frames.reduce((total, {size}) => total + size * size, 0);
  return Math.sqrt(power / frames.length);
}

const dot = (a: Frame, b: Frame) => a.x * b.x + a.y * b.y + a.z * b.z;

/** How alike the movement is to itself `lag` frames earlier, from -1 to 1. */
function likenessAt(frames: readonly Frame[], lag: number): number {
  let shared = 0;
  let power = 0;
  for (let at = lag; at < frames.length; at++) {
    const now = frames[at];
    const then = frames[at - lag];
    if (now && then) {
      shared += 2 * dot(now, then);
      power += dot(now, now) + dot(then, then);
    }
  }
  return shared / power;
}

/** The part of the shake that repeats every `period` frames. */
function bounceAt(frames: readonly Frame[], period: number): number {
  let inPhase = 0;
  let outOfPhase = 0;
  frames.forEach(({size}, at) => {
    inPhase += size * Math.cos((2 * Math.PI * at) / period);
    outOfPhase += size * Math.sin((2 * Math.PI * at) / period);
  });
  return (Math.SQRT2 * Math.hypot(inPhase, outOfPhase)) / frames.length;
}

/** The lags at which the movement repeats, placed between frames by a parabola. */
function findRepeats(frames: readonly Frame[]) {
  const repeats: {lag: number; likeness: number}[] = [];
  const longest = Math.min(LONGEST_STRIDE, frames.length / 2);
  let before = likenessAt(frames, SHORTEST_STRIDE - 1);
  let likeness = likenessAt(frames, SHORTEST_STRIDE);
  for (let lag = SHORTEST_STRIDE; lag <= longest; lag++) {
    const after = likenessAt(frames, lag + 1);
    if (likeness > before && likeness >= after) {
      const shift = (after - before) / (2 * (2 * likeness - before - after));
      repeats.push({lag: lag + shift, likeness});
    }
    before = likeness;
    likeness = after;
  }
  return repeats;
}

/**
 * Wherever the phone is carried, its movement repeats with every stride, and
 * the body bounces twice in that time. Of the lags that repeat, the stride is
 * the one that best meets both. A swinging arm can cancel the bounce, so the
 * rhythm that was `established` needs less proof to go on.
 */
export function findRhythm(
  frames: readonly Frame[],
  established: Rhythm | null,
): Rhythm | null {
  const shake = shakeOf(frames);
  const strides = findRepeats(frames).flatMap(({lag, likeness}) => {
    const cadence = (2 * 60 * FRAMES_PER_S) / lag;
    const bounce = bounceAt(frames, lag / 2);
    const goesOn =
      established !== null &&
      Math.abs(cadence / established.cadence - 1) <= SAME_RHYTHM_WITHIN;
    const least = goesOn ? PROOF.toGoOn : PROOF.toStart;
    const bounceShare = bounce / shake;
    if (likeness < least.likeness || bounceShare < least.bounceShare) {
      return [];
    }
    const fit = likeness + bounceShare + (goesOn ? CONTINUITY_BONUS : 0);
    return [{cadence, bounce, fit}];
  });
  const [stride] = strides.sort((a, b) => b.fit - a.fit);
  if (!stride) {
    return null;
  }
  const {cadence, bounce} = stride;
  const isRunning = cadence >= RUNNING.cadence - RUNNING.lessPerMps2 * bounce;
  return {cadence, gait: isRunning ? 'run' : 'walk', shake};
}
