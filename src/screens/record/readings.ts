import type {SignalQuality} from '@stridekin/core/track/signal';
import {
  formatDistance,
  formatStopwatch,
  type Units,
} from '@stridekin/core/units';
import {
  ACTIVITY_NAMES,
  coversDistance,
  usesGps,
} from '@stridekin/core/workout/activity';
import type {LiveRecording} from '../../tasks/recording/types';

const SHORTEST_WORKOUT_M = 50;
const SHORTEST_WORKOUT_S = 30;
const STEPS_EXPECTED_AFTER_S = 20;
/** Far below the slowest walk: the phone was picked up, but not carried. */
const FEWEST_STEPS_A_MINUTE = 20;
const CONSOLE_FIGURE_HOLDS_S = 60;

export const SIGNAL_WORDS: Record<SignalQuality, string> = {
  searching: 'Finding GPS',
  good: 'GPS good',
  fair: 'GPS fair',
  weak: 'GPS too weak',
  lost: 'No GPS',
};

export const nameOf = ({title, activity}: LiveRecording) =>
  title ?? ACTIVITY_NAMES[activity];

/** Moving time, as the summary will show it. Indoors it equals the timer. */
export const shownSeconds = ({movingS}: LiveRecording) => movingS;

/** "Paused", "Auto-paused", or null while it is running. */
export function pauseWords({paused, autoPaused}: LiveRecording) {
  if (paused) {
    return 'Paused';
  }
  return autoPaused ? 'Auto-paused' : null;
}

/** "3.24 km · 19:42", or the time alone. */
export function progressWords(recording: LiveRecording, units: Units): string {
  const time = formatStopwatch(shownSeconds(recording));
  return coversDistance(recording.activity)
    ? `${formatDistance(recording.distanceM, units)} · ${time}`
    : time;
}

export function isNearlyEmpty(recording: LiveRecording): boolean {
  const {activity, distanceM, timerS, exercises} = recording;
  if (distanceM >= SHORTEST_WORKOUT_M || exercises.some(({done}) => done)) {
    return false;
  }
  return usesGps(activity) || timerS < SHORTEST_WORKOUT_S;
}

export function sensesNoSteps({steps, timerS}: LiveRecording): boolean {
  const stepsAMinute = (steps.walk + steps.run) / (timerS / 60);
  return (
    timerS >= STEPS_EXPECTED_AFTER_S && stepsAMinute < FEWEST_STEPS_A_MINUTE
  );
}

/** There is no estimate to save, or the belt has run on since the last figure. */
export function needsConsoleFigure(recording: LiveRecording): boolean {
  if (recording.console) {
    return recording.timerS - recording.console.timerS > CONSOLE_FIGURE_HOLDS_S;
  }
  return recording.activity === 'treadmill' && sensesNoSteps(recording);
}
