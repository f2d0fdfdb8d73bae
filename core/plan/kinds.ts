import type {PlannedSession, SessionKind} from './types';

type KindDetails = Pick<PlannedSession, 'type' | 'intensity'> & {
  title: string;
  purpose: string;
};

export const SESSION_KINDS: Record<SessionKind, KindDetails> = {
  easy: {
    type: 'run',
    intensity: 'easy',
    title: 'Easy run',
    purpose: 'Builds your aerobic base while leaving you fresh for tomorrow.',
  },
  long: {
    type: 'run',
    intensity: 'moderate',
    title: 'Long run',
    purpose: 'Time on your feet builds the endurance to finish strongly.',
  },
  tempo: {
    type: 'run',
    intensity: 'hard',
    title: 'Tempo run',
    purpose: 'Raises the pace that you can hold before your legs turn heavy.',
  },
  intervals: {
    type: 'run',
    intensity: 'hard',
    title: 'Intervals',
    purpose:
      'Short, fast repeats lift your top gear, so race pace feels easier.',
  },
  strides: {
    type: 'run',
    intensity: 'moderate',
    title: 'Run with strides',
    purpose: 'A few relaxed bursts keep your legs quick without tiring them.',
  },
  run_walk: {
    type: 'run',
    intensity: 'easy',
    title: 'Run/walk',
    purpose:
      'Walk breaks give your bones and tendons time to get used to running.',
  },
  walk: {
    type: 'walk',
    intensity: 'easy',
    title: 'Easy walk',
    purpose: 'Getting out of the door is what makes the habit stick.',
  },
  brisk_walk: {
    type: 'walk',
    intensity: 'moderate',
    title: 'Brisk walk',
    purpose: 'Faster stretches work your heart and are gentle on your joints.',
  },
  long_walk: {
    type: 'walk',
    intensity: 'easy',
    title: 'Long walk',
    purpose: 'The longest outing of the week builds stamina. Try a new route.',
  },
  strength: {
    type: 'strength',
    intensity: 'moderate',
    title: 'Strength',
    purpose: 'Strong hips, legs and trunk hold your form when you tire.',
  },
  mobility: {
    type: 'yoga',
    intensity: 'easy',
    title: 'Mobility',
    purpose: 'Loosens the calves, hips and back, which training tightens.',
  },
  rest: {
    type: 'rest',
    intensity: 'easy',
    title: 'Rest',
    purpose: 'Your body repairs itself and grows stronger on days off.',
  },
};
