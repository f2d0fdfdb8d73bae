import type {Exercise} from '@stridekin/core/api/workouts';
import type {SpeedRange} from '@stridekin/core/fitness/paces';
import type {StepReport} from '@stridekin/core/steps/Pedometer';
import type {StepLengths, StepsByGait} from '@stridekin/core/steps/stepLengths';
import type {GpsStatus} from '@stridekin/core/track/GpsEngine';
import type {Split} from '@stridekin/core/track/splits';
import type {Fix, HeartRateSample, LatLon} from '@stridekin/core/track/types';
import type {Units} from '@stridekin/core/units';
import type {Activity} from '@stridekin/core/workout/activity';

/** SVG path data, stroked with round ends. */
export interface Drawing {
  viewBox: string;
  path: string;
  /** Drawn first and paler: the floor, and limbs on the far side. */
  backPath?: string;
  strokeWidth: number;
}

export interface GuidedStep {
  label: string;
  seconds: number;
  /** Shown under the label: a pace, an effort or how to hold a pose. */
  target?: string;
  /** Spoken after the label and the length. */
  cue?: string;
  /** The pace to hold, where the athlete has one for this effort. */
  speeds?: SpeedRange;
  drawing?: Drawing;
  /** The checklist's entry that is ticked once this step has been played. */
  exercise?: string;
  /** Starts with a longer buzz, to tell work from recovery without sound. */
  isWork?: boolean;
}

export interface WorkoutRequest {
  activity: Activity;
  title?: string;
  steps?: GuidedStep[];
}

/** What is fixed at Start, so that a replay gives the same workout. */
export interface Setup extends WorkoutRequest {
  id: string;
  startT: number;
  timeZone: string;
  autoPause: boolean;
  stepLengths: StepLengths;
}

export type Sample =
  | {kind: 'fix'; fix: Fix}
  | {kind: 'steps'; report: StepReport}
  | {kind: 'heartRate'; reading: HeartRateSample};

export type Act =
  | {kind: 'pause'; t: number}
  | {kind: 'resume'; t: number}
  | {kind: 'skipStep'; t: number}
  | {kind: 'console'; t: number; distanceM: number | null}
  | {kind: 'markExercise'; name: string; done: boolean}
  | {kind: 'removeExercise'; name: string};

/** A recording is its setup and these, in order. */
export type Entry = Sample | Act;

export interface GuideProgress {
  /** Equals `count` once the last step is over. */
  index: number;
  count: number;
  step?: GuidedStep;
  next?: GuidedStep;
  leftS: number;
  /** Of the whole session, from 0 to 1. */
  share: number;
}

export interface RecordingStatus extends GpsStatus {
  steps: StepsByGait;
  cadence: number | null;
  /** The treadmill's own figure, and the timer when it was typed. */
  console: {distanceM: number; timerS: number} | null;
  exercises: Exercise[];
  guide: GuideProgress | null;
}

/** What screens and cues know of the workout under way. */
export interface LiveRecording extends RecordingStatus {
  id: string;
  activity: Activity;
  title?: string;
  lines: LatLon[][];
  splits: Record<Units, Split[]>;
  /** The app was closed meanwhile, and the athlete has not yet resumed. */
  wasInterrupted: boolean;
  /** The newest part is only in memory, because storage refuses it. */
  isDiskFull: boolean;
  /** It is being saved or discarded. */
  isEnding: boolean;
}
