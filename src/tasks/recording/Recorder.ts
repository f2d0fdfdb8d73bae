import {workoutEntity} from '../../api/workoutWrites';
import {Failure} from '../Failure';
import {newId} from '../newId';
import {Observable} from '../Observable';
import type {Session, Task} from '../Session';
import type {Shelf} from '../storage/Shelf';
import {ActiveWorkout} from './ActiveWorkout';
import {Journal} from './Journal';
import {saveRecording} from './saveRecording';
import {StrideMemory} from './StrideMemory';
import type {LiveRecording, WorkoutRequest} from './types';

/** Records one workout at a time, on a phone or a watch. */
export class Recorder implements Task {
  /** Undefined until storage has been read; null when nothing is under way. */
  readonly live = new Observable<LiveRecording | null | undefined>(undefined);
  /** Resolves once a recording that was interrupted is back in `live`. */
  readonly ready: Promise<void>;
  private readonly shelf: Shelf;
  private readonly stride: StrideMemory;
  private workout: ActiveWorkout | null = null;
  private isEnding = false;

  constructor(private readonly session: Session) {
    this.shelf = session.shelf.within('recording');
    this.stride = new StrideMemory(session);
    this.ready = this.restore()
      .catch(error => session.device.crashReports.record(error))
      .then(this.publish);
  }

  async start(request: WorkoutRequest, {autoPause = true} = {}): Promise<void> {
    await this.ready;
    const stepLengths = await this.stride.stepLengths();
    if (this.workout) {
      throw new Failure('Finish the workout under way first.');
    }
    const journal = new Journal(this.shelf, {
      ...request,
      id: newId(),
      startT: this.now(),
      timeZone: this.session.device.info.timeZone(),
      autoPause,
      stepLengths,
    });
    this.workout = new ActiveWorkout(this.session, journal, this.publish);
    this.workout.wake();
    this.publish();
    await journal.flush();
  }

  pause = () => this.changeable?.pause();

  resume = () => this.changeable?.resume();

  skipStep = () => this.changeable?.act({kind: 'skipStep', t: this.now()});

  /** Null goes back to the estimate. */
  setConsoleDistance = (distanceM: number | null) =>
    this.changeable?.act({kind: 'console', t: this.now(), distanceM});

  /** Adds the exercise to the checklist if it is new. */
  markExercise = (name: string, done: boolean) =>
    this.changeable?.act({kind: 'markExercise', name, done});

  removeExercise = (name: string) =>
    this.changeable?.act({kind: 'removeExercise', name});

  /** Gives the saved workout's id. If it rejects, the recording stays, paused. */
  finish = (): Promise<string> =>
    this.end(async journal => {
      await saveRecording(this.session, journal);
      await Promise.allSettled([journal.erase()]);
      return journal.setup.id;
    });

  discard = (): Promise<void> => this.end(journal => journal.erase());

  stop(): void {
    this.workout?.sleep();
    this.stride.stop();
  }

  private get changeable(): ActiveWorkout | null {
    return this.isEnding ? null : this.workout;
  }

  private now(): number {
    return this.session.device.clock.now();
  }

  private publish = (): void => {
    const {workout, isEnding} = this;
    this.live.set(workout && {...workout.snapshot(), isEnding});
  };

  private async restore(): Promise<void> {
    const journal = await Journal.unfinishedOn(this.shelf);
    if (!journal) {
      return;
    }
    const entity = workoutEntity(journal.setup.id);
    const writes = this.session.outbox.writes.get();
    if (writes.some(write => write.entity === entity)) {
      // The app was killed during Finish, after the workout was saved.
      return journal.erase();
    }
    const workout = new ActiveWorkout(this.session, journal, this.publish);
    await workout.restore();
    this.workout = workout;
  }

  private async end<Result>(
    settle: (journal: Journal) => Promise<Result>,
  ): Promise<Result> {
    const workout = this.changeable;
    if (!workout) {
      throw new Failure('This workout has already ended.');
    }
    this.isEnding = true;
    workout.pause();
    this.publish();
    try {
      const result = await settle(workout.journal);
      workout.sleep();
      this.workout = null;
      return result;
    } finally {
      this.isEnding = false;
      this.publish();
    }
  }
}

export const createRecorder = (session: Session) => new Recorder(session);
