import type {StepsByGait} from '@stridekin/core/steps/stepLengths';
import {TreadmillEngine} from '@stridekin/core/steps/TreadmillEngine';
import {GpsEngine} from '@stridekin/core/track/GpsEngine';
import type {PointListener} from '@stridekin/core/track/types';
import {usesGps} from '@stridekin/core/workout/activity';
import {startingChecklist} from './checklist';
import {Guide} from './Guide';
import type {Entry, RecordingStatus, Setup} from './types';

/** Each engine reports only what it senses. */
const UNSENSED = {
  autoPaused: false,
  signal: 'searching',
  position: null,
  cadence: null,
} as const;

/** Adds entries up to a workout. The same entries always give the same one. */
export class Recording {
  isPaused = false;
  private readonly engine: GpsEngine | TreadmillEngine;
  private readonly guide: Guide | null;
  /** Null until the athlete ticks or unticks it. */
  private readonly checklist: Map<string, boolean | null>;
  private readonly steps: StepsByGait = {walk: 0, run: 0};
  private console: RecordingStatus['console'] = null;

  constructor(setup: Setup, onPoint: PointListener) {
    const {activity, startT, autoPause, stepLengths, steps} = setup;
    // Without steps, the treadmill's engine is a timer with a heart-rate log.
    this.engine = usesGps(activity)
      ? new GpsEngine({activity, autoPause, startT, onPoint})
      : new TreadmillEngine({stepLengths, startT, onPoint});
    this.guide = steps?.length ? new Guide(steps) : null;
    this.checklist = new Map(
      startingChecklist(setup).map(name => [name, null]),
    );
  }

  apply(entry: Entry): void {
    const {engine} = this;
    switch (entry.kind) {
      case 'fix':
        if (engine instanceof GpsEngine) {
          engine.addFix(entry.fix);
        }
        break;
      case 'steps':
        this.steps[entry.report.gait] += this.isPaused ? 0 : entry.report.steps;
        if (engine instanceof TreadmillEngine) {
          engine.addSteps(entry.report);
        }
        break;
      case 'heartRate':
        engine.addHeartRate(entry.reading);
        break;
      case 'pause':
        this.isPaused = true;
        engine.pause(entry.t);
        break;
      case 'resume':
        this.isPaused = false;
        engine.resume(entry.t);
        break;
      case 'skipStep':
        this.guide?.skipAt(engine.status(entry.t).timerS);
        break;
      case 'console':
        this.console = entry.distanceM
          ? {distanceM: entry.distanceM, timerS: engine.status(entry.t).timerS}
          : null;
        break;
      case 'markExercise':
        this.checklist.set(entry.name, entry.done);
        break;
      case 'removeExercise':
        this.checklist.delete(entry.name);
        break;
    }
  }

  status(now: number): RecordingStatus {
    const sensed = this.engine.status(now);
    const played = this.guide?.playedBy(sensed.timerS) ?? [];
    return {
      ...UNSENSED,
      ...sensed,
      distanceM: this.console?.distanceM ?? sensed.distanceM,
      steps: {...this.steps},
      console: this.console,
      guide: this.guide?.progressAt(sensed.timerS) ?? null,
      exercises: Array.from(this.checklist, ([name, done]) => ({
        name,
        done: done ?? played.some(step => step.exercise === name),
      })),
    };
  }
}
