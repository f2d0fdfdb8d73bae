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

/** Of the time that the repeats leave. */
const WARM_UP_SHARE = 0.6;
const LONGEST_WARM_UP_MIN = 15;
const LONGEST_COOL_DOWN_MIN = 15;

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
  const round = exercises.map(label => ({label, seconds: 60, effort}));
  return Array.from({length: rounds}, () => round)
    .flat()
    .slice(0, minutes);
}

/** The warm-up, and what follows the repeats. A long session carries on easily. */
function stepsAround(spareS: number, effort: StepEffort) {
  const warmUpMin = Math.min(
    Math.round((spareS * WARM_UP_SHARE) / 60),
    LONGEST_WARM_UP_MIN,
  );
  const afterS = spareS - warmUpMin * 60;
  const carryOn = effort === 'walk' ? 'Easy walk' : 'Easy run';
  return {
    before: {label: 'Warm up', seconds: warmUpMin * 60, effort},
    after: {
      label: afterS > LONGEST_COOL_DOWN_MIN * 60 ? carryOn : 'Cool down',
      seconds: afterS,
      effort,
    },
  };
}

function repeated(totalS: number, repeats: Repeats, style: RepeatStyle) {
  const {count, workS, restS} = repeats;
  const spareS = totalS - count * workS - (count - 1) * restS;
  const {before, after} = stepsAround(spareS, style.around);
  const work = {label: style.label, seconds: workS, effort: style.work};
  const rest = {
    label: style.rest === 'walk' ? 'Walk' : 'Recover',
    seconds: restS,
    effort: style.rest,
  };
  return [
    before,
    ...Array.from({length: count - 1}, () => [work, rest]).flat(),
    work,
    after,
  ];
}

/** A step that comes round again is the same object each time. */
function sequenceOf({kind, targetMin, repeats}: Prescription): SessionStep[] {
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

const timesIn = (steps: SessionStep[], step: SessionStep) =>
  steps.filter(other => other === step).length;

/** The timed steps, as in "Repeat 3 of 4". They add up to the session's minutes. */
export function stepsOf(session: Prescription): SessionStep[] {
  const restEffort = REPEAT_STYLES[session.kind]?.rest;
  return sequenceOf(session).map((step, index, steps) => {
    const times = timesIn(steps, step);
    const turn = timesIn(steps.slice(0, index + 1), step);
    return times === 1 || step.effort === restEffort
      ? step
      : {...step, label: `${step.label} ${turn} of ${times}`};
  });
}

/** Each step once, with how often it comes round. */
export function stepsInBrief(session: Prescription) {
  const steps = sequenceOf(session);
  return [...new Set(steps)].map(step => ({
    ...step,
    times: timesIn(steps, step),
  }));
}

/** The effort of the session's main part. */
export function mainEffortOf(session: Prescription): StepEffort | undefined {
  return REPEAT_STYLES[session.kind]?.work ?? sequenceOf(session)[0]?.effort;
}
