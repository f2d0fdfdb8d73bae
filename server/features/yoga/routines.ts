import {FLOOR_POSES} from './poses/floor';
import {KNEELING_POSES} from './poses/kneeling';
import {STANDING_POSES} from './poses/standing';

export const POSES = {...STANDING_POSES, ...KNEELING_POSES, ...FLOOR_POSES};
export type PoseId = keyof typeof POSES;

export interface Routine {
  id: string;
  title: string;
  focus: string;
  purpose: string;
  cover: PoseId;
  /** The poses in order, with the seconds for each side. */
  holds: Partial<Record<PoseId, number>>;
}

export const ROUTINES: Routine[] = [
  {
    id: 'warm-up',
    title: 'Before you set out',
    focus: 'Warm-up',
    purpose:
      'Short, lively holds that wake your hips and legs. All are standing, so you can do them at the door.',
    cover: 'chair',
    holds: {
      mountain: 20,
      sideBend: 20,
      chair: 30,
      highLunge: 30,
      warrior: 30,
      quadStretch: 20,
      squat: 30,
      forwardFold: 20,
    },
  },
  {
    id: 'after-run',
    title: 'After a run',
    focus: 'Calves, thighs and hips',
    purpose:
      'Goes through the muscles that running works hardest, while they are still warm.',
    cover: 'lowLunge',
    holds: {
      forwardFold: 45,
      downwardDog: 45,
      lowLunge: 45,
      halfSplit: 45,
      figureFour: 60,
      twist: 45,
      child: 60,
      rest: 60,
    },
  },
  {
    id: 'after-walk',
    title: 'After a walk',
    focus: 'Standing, no mat',
    purpose:
      'A gentle finish for calves, thighs and back, with no need to get down on the floor.',
    cover: 'quadStretch',
    holds: {
      calfStretch: 45,
      quadStretch: 30,
      pyramid: 30,
      sideBend: 30,
      forwardFold: 45,
      mountain: 45,
    },
  },
  {
    id: 'hips',
    title: 'Open hips',
    focus: 'Hips and glutes',
    purpose:
      'Longer holds for hips that have grown stiff from training, or from a day in a chair.',
    cover: 'pigeon',
    holds: {
      catCow: 60,
      lowLunge: 60,
      warrior: 45,
      squat: 45,
      pigeon: 75,
      butterfly: 75,
      bridge: 45,
      figureFour: 60,
      kneeHug: 45,
      rest: 90,
    },
  },
  {
    id: 'hamstrings',
    title: 'Long hamstrings',
    focus: 'Backs of the legs',
    purpose:
      'Eases the whole back of the leg. Look for a mild pull in the muscle, never behind the knee.',
    cover: 'downwardDog',
    holds: {
      forwardFold: 45,
      pyramid: 45,
      triangle: 45,
      downwardDog: 60,
      halfSplit: 60,
      seatedFold: 75,
      legStretch: 60,
      rest: 60,
    },
  },
  {
    id: 'feet',
    title: 'Feet and balance',
    focus: 'Feet, ankles and calves',
    purpose:
      'Every step is a moment on one leg. This steadies the ankles and loosens the soles.',
    cover: 'tree',
    holds: {
      mountain: 30,
      tree: 45,
      highLunge: 30,
      calfStretch: 45,
      squat: 45,
      downwardDog: 60,
      toeSquat: 45,
      child: 60,
    },
  },
  {
    id: 'core',
    title: 'Steady core',
    focus: 'Trunk and glutes',
    purpose:
      'Builds the strength that keeps you upright late in a long outing. Best on an easy day.',
    cover: 'sidePlank',
    holds: {
      catCow: 45,
      birdDog: 40,
      plank: 40,
      downwardDog: 30,
      sidePlank: 30,
      chair: 40,
      sphinx: 40,
      bridge: 55,
      kneeHug: 30,
      rest: 60,
    },
  },
  {
    id: 'back',
    title: 'Easy back',
    focus: 'Spine and lower back',
    purpose:
      'Moves a stiff back gently in every direction. It is for stiffness, not for treating pain.',
    cover: 'catCow',
    holds: {
      catCow: 75,
      child: 60,
      birdDog: 30,
      sphinx: 60,
      bridge: 45,
      kneeHug: 60,
      twist: 60,
      rest: 60,
    },
  },
  {
    id: 'rest-day',
    title: 'Rest-day flow',
    focus: 'Whole body',
    purpose:
      'An unhurried journey from standing to lying, for a day without a run or a long walk.',
    cover: 'warrior',
    holds: {
      mountain: 45,
      sideBend: 30,
      forwardFold: 45,
      warrior: 45,
      triangle: 45,
      tree: 45,
      downwardDog: 60,
      lowLunge: 60,
      pigeon: 60,
      sphinx: 60,
      child: 60,
      seatedFold: 60,
      bridge: 60,
      twist: 60,
      rest: 120,
    },
  },
  {
    id: 'wind-down',
    title: 'Wind down',
    focus: 'Bedtime or race eve',
    purpose: 'Quiet poses and slow breathing that ask nothing of tired legs.',
    cover: 'easySeat',
    holds: {
      easySeat: 90,
      butterfly: 60,
      child: 90,
      kneeHug: 60,
      twist: 60,
      legsUp: 180,
      rest: 120,
    },
  },
];
