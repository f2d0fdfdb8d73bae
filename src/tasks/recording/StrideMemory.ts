import {editWorkout, uploadWorkout} from '@stridekin/core/api/workouts';
import type {Cancel} from '@stridekin/core/clock';
import {
  learnStepLengths,
  TYPICAL_STEP_LENGTHS,
  type StepLengths,
} from '@stridekin/core/steps/stepLengths';
import {isWriteTo, type Write} from '../outbox/writes';
import type {Session} from '../Session';

const KEY = 'stride';

interface Learnt {
  lengths: StepLengths;
  /** The newest lesson, so that a corrected figure replaces the mistyped one. */
  last?: {queuedAt: number; workoutId: string; lengthsBefore: StepLengths};
}

function givesDistance(write: Write): boolean {
  return isWriteTo(write, editWorkout)
    ? write.request.body.consoleDistanceM !== undefined
    : isWriteTo(write, uploadWorkout);
}

function learnFrom(learnt: Learnt, write: Write): Learnt {
  const {queuedAt, workoutChange} = write;
  const {last} = learnt;
  const workout = workoutChange?.after;
  const isNew = queuedAt > (last?.queuedAt ?? 0) && givesDistance(write);
  if (
    !isNew ||
    !workout?.steps ||
    !workout.distanceM ||
    workout.distanceEstimated
  ) {
    return learnt;
  }
  const lengthsBefore =
    last?.workoutId === workout.id ? last.lengthsBefore : learnt.lengths;
  return {
    lengths: learnStepLengths(lengthsBefore, workout.steps, workout.distanceM),
    last: {queuedAt, workoutId: workout.id, lengthsBefore},
  };
}

/**
 * Learns the athlete's step lengths from each true distance that passes through
 * the outbox: a GPS workout, or a console figure given then or afterwards.
 */
export class StrideMemory {
  readonly stop: Cancel;
  private learnt: Promise<Learnt>;

  constructor(private readonly session: Session) {
    const {shelf, outbox} = session;
    this.learnt = shelf
      .read<Learnt>(KEY)
      .catch(() => null)
      .then(stored => stored ?? {lengths: TYPICAL_STEP_LENGTHS});
    this.study(outbox.writes.get());
    this.stop = outbox.writes.subscribe(writes => this.study(writes));
  }

  async stepLengths(): Promise<StepLengths> {
    return (await this.learnt).lengths;
  }

  private study(writes: Write[]): void {
    this.learnt = this.learnt.then(async before => {
      const after = writes.reduce(learnFrom, before);
      if (after !== before) {
        await Promise.allSettled([this.session.shelf.write(KEY, after)]);
      }
      return after;
    });
  }
}
