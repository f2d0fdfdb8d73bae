import {LONGEST_WORKOUT_S} from '@stridekin/core/api/workouts';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '@stridekin/core/clock';
import {pointsOf} from '@stridekin/core/track/points';
import {blankSample, type Recording, type Sample} from '../formats/recording';
import {damaged, notAWorkout, Refusal, routeWithoutTimes} from '../Refusal';
import {settlePauses} from './pauses';
import {endOf, keepSamples, startOf, tidySamples} from './samples';

// A clock that was never set counts from 1970, 1980 or 1989.
const EARLIEST_START = Date.UTC(1995, 0);
const LATEST_START = Date.UTC(2100, 0);

export interface Timing {
  startAt: number;
  durationS: number;
  /** The device's time without pauses, where it can be believed. */
  timerS: number | undefined;
  /** From start to finish, split at every pause. Empty without samples. */
  stretches: Sample[][];
}

/** A device may wait a while for its first fix, but not for hours. */
function chooseStart(stated = NaN, firstSampleAt = stated): number {
  const waitMs = firstSampleAt - stated;
  const startAt =
    waitMs > -MINUTE_MS && waitMs < HOUR_MS ? stated : firstSampleAt;
  if (Number.isNaN(startAt)) {
    throw routeWithoutTimes();
  }
  if (startAt < EARLIEST_START || startAt > LATEST_START) {
    throw new Refusal(
      'damaged_file',
      `This workout is dated ${new Date(startAt).getUTCFullYear()}, so the clock of its device was not set.`,
    );
  }
  return startAt;
}

/** A clock that is reset midway leaves a gap that the elapsed time lacks. */
function undoClockJump(samples: Sample[], elapsedS = NaN) {
  const jumpMs = endOf(samples) - startOf(samples) - elapsedS * SECOND_MS;
  if (!(jumpMs > HOUR_MS / 2)) {
    return;
  }
  const gapBefore = (index: number) =>
    Number(samples[index]?.t) - Number(samples[index - 1]?.t);
  const jumpAt = samples.findIndex(
    (_, index) => Math.abs(gapBefore(index) - jumpMs) < MINUTE_MS,
  );
  if (jumpAt > 0) {
    const backMs = Math.min(Math.round(jumpMs), gapBefore(jumpAt) - SECOND_MS);
    samples.slice(jumpAt).forEach(sample => (sample.t -= backMs));
  }
}

function chooseDurations({totals}: Recording, sampledS: number) {
  const believed = (seconds = 0) =>
    seconds > sampledS / 100 && seconds <= LONGEST_WORKOUT_S
      ? seconds
      : undefined;
  const timerS = believed(totals.timerS);
  const elapsedS = believed(totals.elapsedS) ?? 0;
  const leastS = Math.max(sampledS, timerS ?? 0);
  const agrees = Math.abs(elapsedS - leastS) <= leastS / 10;
  const durationS = Math.max(agrees ? elapsedS : leastS, timerS ?? 0);
  return {timerS, durationS: durationS || elapsedS};
}

/** Adds the start and the finish where no sample marks them. */
function fromStartToFinish(
  stretches: Sample[][],
  startAt: number,
  durationS: number,
): Sample[][] {
  const kept = keepSamples(stretches, sample => sample.t >= startAt);
  const finishAt = startAt + Math.floor(durationS) * SECOND_MS;
  if (Number(kept[0]?.[0]?.t) > startAt) {
    kept[0]?.unshift(blankSample(startAt));
  }
  if (Number(kept.at(-1)?.at(-1)?.t) < finishAt - MINUTE_MS) {
    kept.at(-1)?.push(blankSample(finishAt));
  }
  return kept;
}

export function timingOf(recording: Recording): Timing {
  const tidy = tidySamples(recording.stretches);
  undoClockJump(pointsOf(tidy), recording.totals.elapsedS);
  const startAt = chooseStart(recording.startAt, tidy[0]?.[0]?.t);
  const lastSampleAt = tidy.at(-1)?.at(-1)?.t ?? startAt;
  const sampledS = (lastSampleAt - startAt) / SECOND_MS;
  const {timerS, durationS} = chooseDurations(recording, sampledS);
  if (durationS < 1) {
    throw notAWorkout(
      'This recording is empty: it stops as soon as it starts.',
    );
  }
  if (durationS > LONGEST_WORKOUT_S) {
    throw damaged('has times more than a year apart in one workout');
  }
  const marked = fromStartToFinish(tidy, startAt, durationS);
  const stretches = recording.isOwnExport
    ? marked
    : settlePauses(marked, timerS);
  return {startAt, durationS, timerS, stretches};
}
