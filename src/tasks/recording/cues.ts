import {sum} from '@stridekin/core/numbers';
import {plural} from '@stridekin/core/text';
import {UNIT_NAMES, type Units} from '@stridekin/core/units';
import {usesGps} from '@stridekin/core/workout/activity';
import {isPaceCheckDue, paceVerdict} from './pacing';
import {spokenSpeed, spokenTime} from './spoken';
import type {LiveRecording} from './types';

interface Cue {
  sentence: string;
  buzzes: number;
}

interface Change {
  before: LiveRecording;
  after: LiveRecording;
  units: Units;
}

const FIRST_FIX_DUE_S = 30;

export function isFirstFixOverdue({activity, signal, timerS}: LiveRecording) {
  return (
    usesGps(activity) && signal === 'searching' && timerS >= FIRST_FIX_DUE_S
  );
}

function currentStepCue({guide}: LiveRecording): Cue {
  if (!guide?.step) {
    return {
      sentence: 'Session complete. Well done. Finish when you are ready.',
      buzzes: 4,
    };
  }
  const {label, seconds, cue = '', isWork} = guide.step;
  return {
    sentence: `${label}, for ${spokenTime(seconds)}. ${cue}`.trim(),
    buzzes: isWork ? 3 : 2,
  };
}

function pauseCue({before, after}: Change): Cue | null {
  if (before.paused !== after.paused) {
    return {sentence: after.paused ? 'Paused.' : 'Resumed.', buzzes: 1};
  }
  if (before.autoPaused !== after.autoPaused) {
    return {
      sentence: after.autoPaused ? 'Auto paused.' : 'Resumed.',
      buzzes: 1,
    };
  }
  return null;
}

/** With the phone in a pocket, nobody would see that nothing is measured. */
function signalCue({before, after}: Change): Cue | null {
  const isSilent = (recording: LiveRecording) =>
    recording.signal === 'lost' || isFirstFixOverdue(recording);
  const isRunning = !before.paused && !after.paused;
  return isRunning && isSilent(after) && !isSilent(before)
    ? {sentence: 'No GPS signal.', buzzes: 1}
    : null;
}

function stepCue({before, after}: Change): Cue | null {
  const isSameStep = before.guide?.index === after.guide?.index;
  return isSameStep ? null : currentStepCue(after);
}

const PACE_ADVICE = {
  fast: 'You are ahead of your pace. Ease off a little.',
  slow: 'You are behind your pace. Speed up if you can.',
};

function paceCue({before, after}: Change): Cue | null {
  const verdict = isPaceCheckDue(before, after) && paceVerdict(after);
  return verdict && verdict !== 'right'
    ? {sentence: PACE_ADVICE[verdict], buzzes: 0}
    : null;
}

/** Tells an athlete on an out-and-back route when to turn round. */
function halfwayCue({before, after}: Change): Cue | null {
  const isPastHalf = ({guide}: LiveRecording) => (guide?.share ?? 0) >= 0.5;
  const isDue = !isPastHalf(before) && isPastHalf(after) && after.guide?.step;
  return isDue && usesGps(after.activity)
    ? {sentence: 'You are halfway through.', buzzes: 0}
    : null;
}

function splitCue({before, after, units}: Change): Cue | null {
  const splits = after.splits[units];
  const split = splits[splits.length - 1];
  const isNew = splits.length > before.splits[units].length;
  // Once the console has overruled the estimate, its splits would mislead.
  if (!split || !isNew || after.console) {
    return null;
  }
  const {one, many} = UNIT_NAMES[units];
  const about = after.activity === 'treadmill' ? 'About ' : '';
  const totalS = sum(splits.map(each => each.durationS));
  const soFar = `${about}${plural(split.index, one, many)} in ${spokenTime(totalS)}.`;
  const isRide = after.activity === 'cycle';
  const lastOne = isRide
    ? `at ${spokenSpeed(split.distanceM / split.durationS, units)}`
    : `in ${spokenTime(split.durationS)}`;
  const saysItAll = split.index === 1 && !isRide;
  return {
    sentence: saysItAll ? soFar : `${soFar} Last ${one} ${lastOne}.`,
    buzzes: 1,
  };
}

/**
 * What to say between two moments of the recorder. Only a change gives a cue,
 * so nothing is said again when a recording comes back from storage.
 */
export function cuesBetween(
  before: LiveRecording | null | undefined,
  after: LiveRecording | null | undefined,
  units: Units,
): Cue[] {
  if (!after || after.isEnding || after.wasInterrupted) {
    return [];
  }
  if (!before) {
    const started = {sentence: 'Workout started.', buzzes: 1};
    return [after.guide ? currentStepCue(after) : started];
  }
  return [pauseCue, signalCue, stepCue, paceCue, halfwayCue, splitCue].flatMap(
    cueFor => cueFor({before, after, units}) ?? [],
  );
}
