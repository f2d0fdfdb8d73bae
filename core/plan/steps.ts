import type {
  Prescription,
  Repeats,
  SessionKind,
  SessionStep,
  StepEffort,
} from './types';

interface RepeatStyle {
  label: string;
  work: StepEffort;
  rest: StepEffort;
  /** The effort of the warm-up and the cool-down. */
  around: StepEffort;
}

const REPEAT_STYLES: Partial<Record<SessionKind, RepeatStyle>> = {
  intervals: {label: 'Repeat', work: 'interval', rest: 'jog', around: 'easy'},
  tempo: {label: 'Tempo', work: 'threshold', rest: 'jog', around: 'easy'},
  strides: {label: 'Stride', work: 'stride', rest: 'jog', around: 'easy'},
  run_walk: {label: 'Run', work: 'jog', rest: 'walk', around: 'walk'},
  brisk_walk: {label: 'Brisk', work: 'brisk', rest: 'walk', around: 'walk'},
};

const STRENGTH_EXERCISES = [
  'Squats',
  'Glute bridges',
  'Calf raises',
  'Plank',
  'Reverse lunges',
  'Bird dogs',
  'Side plank, left',
  'Side plank, right',
  'Step-ups',
  'Dead bugs',
];

const MOBILITY_EXERCISES = [
  'Ankle circles',
  'Leg swings',
  'Calf stretch, left',
  'Calf stretch, right',
  'Hip flexor stretch, left',
  'Hip flexor stretch, right',
  'Hamstring stretch',
  'Figure-four stretch',
  'Cat and cow',
  'Child’s pose',
];

/** A minute an exercise, round after round. */
function circuit(exercises: string[], minutes: number, effort: StepEffort) {
  const rounds = Math.ceil(minutes / exercises.length);
  const steps: SessionStep[] = [];
  for (let round = 1; round <= rounds; round++) {
    for (const name of exercises) {
      const label = round === 1 ? name : `${name} (round ${round})`;
      steps.push({label, seconds: 60, effort});
    }
  }
  return steps.slice(0, minutes);
}

function repeated(totalS: number, repeats: Repeats, style: RepeatStyle) {
  const {count, workS, restS} = repeats;
  const spareS = totalS - count * workS - (count - 1) * restS;
  const warmUpS = Math.round((spareS * 0.6) / 30) * 30;
  const restLabel = style.rest === 'walk' ? 'Walk' : 'Recover';

  const steps = [{label: 'Warm up', seconds: warmUpS, effort: style.around}];
  for (let number = 1; number <= count; number++) {
    const label =
      count === 1 ? style.label : `${style.label} ${number} of ${count}`;
    steps.push({label, seconds: workS, effort: style.work});
    if (number < count) {
      steps.push({label: restLabel, seconds: restS, effort: style.rest});
    }
  }
  const coolDownS = spareS - warmUpS;
  steps.push({label: 'Cool down', seconds: coolDownS, effort: style.around});
  return steps;
}

/** The timed steps of a session. They add up to its minutes. */
export function stepsOf(session: Prescription): SessionStep[] {
  const {kind, targetMin, repeats} = session;
  const seconds = targetMin * 60;
  const style = REPEAT_STYLES[kind];
  if (repeats && style) {
    return repeated(seconds, repeats, style);
  }
  switch (kind) {
    case 'rest':
      return [];
    case 'strength':
      return circuit(STRENGTH_EXERCISES, targetMin, 'exercise');
    case 'mobility':
      return circuit(MOBILITY_EXERCISES, targetMin, 'stretch');
    case 'walk':
    case 'long_walk':
      return [{label: 'Walk', seconds, effort: 'walk'}];
    default:
      return [{label: 'Run', seconds, effort: 'easy'}];
  }
}

/** The effort of the session's main part. */
export function mainEffortOf(session: Prescription): StepEffort | undefined {
  return REPEAT_STYLES[session.kind]?.work ?? stepsOf(session)[0]?.effort;
}
