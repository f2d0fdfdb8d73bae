import type {Weekday} from '@stridekin/core/calendar';
import type {GoalAnswers} from '@stridekin/core/plan/goals';
import type {Prescription, TimedDistance} from '@stridekin/core/plan/types';
import type {Activity} from '@stridekin/core/workout/activity';

export interface Outing {
  type: Activity;
  hour: number;
  minutes: number;
  /** The easy speed, or a race's own. */
  speedMps?: number;
  bpm?: number;
  effort?: number;
  title?: string;
  notes?: string;
  /** The faster stretches, as a plan would set them. */
  session?: Omit<Prescription, 'targetMin'>;
  exercises?: string[];
}

interface Habit extends Outing {
  days: Weekday[];
  /** Done only once in this many weeks, and kept up beside the plan. */
  everyWeeks?: number;
}

export interface Routine {
  weeks: number;
  /** The first is their ordinary outing. */
  habits: [Habit, ...Habit[]];
  goal: Omit<GoalAnswers, 'id' | 'targetDate'> & {weeks?: number};
  /** Newest first, each on a Saturday so many weeks before the plan began. */
  races: (TimedDistance & {title: string; weeksBefore: number})[];
}

const ana: Routine = {
  weeks: 19,
  habits: [
    {days: [2], type: 'run', hour: 7, minutes: 18, speedMps: 2.32, bpm: 133},
    {
      days: [4],
      type: 'run',
      hour: 7,
      minutes: 20,
      speedMps: 2.32,
      bpm: 135,
      effort: 7,
      title: 'Intervals',
      session: {kind: 'intervals', repeats: {count: 4, workS: 60, restS: 90}},
    },
    {
      days: [6],
      everyWeeks: 3,
      type: 'treadmill',
      hour: 10,
      minutes: 12,
      speedMps: 2.3,
    },
    {days: [7], type: 'run', hour: 9, minutes: 25, speedMps: 2.28, bpm: 136},
  ],
  goal: {
    type: 'race_5k',
    weeks: 8,
    baselineWeeklyMin: 60,
    daysAvailable: [2, 3, 4, 7],
  },
  races: [{title: 'Park 5K', weeksBefore: 1, distanceM: 5000, elapsedS: 1725}],
};

const ben: Routine = {
  weeks: 16,
  habits: [
    {days: [2, 4, 6], type: 'run', hour: 6, minutes: 42, speedMps: 3, bpm: 129},
    {
      days: [3],
      type: 'run',
      hour: 18,
      minutes: 50,
      speedMps: 3.05,
      bpm: 133,
      effort: 7,
      title: 'Club night',
      session: {kind: 'intervals', repeats: {count: 5, workS: 180, restS: 120}},
    },
    {
      days: [5],
      everyWeeks: 3,
      type: 'cycle',
      hour: 17,
      minutes: 60,
      speedMps: 7,
      bpm: 121,
    },
    {
      days: [7],
      type: 'run',
      hour: 8,
      minutes: 104,
      speedMps: 3,
      bpm: 134,
      effort: 6,
      title: 'Sunday long run',
      notes: 'A gel every 40 minutes.',
    },
  ],
  goal: {
    type: 'race_marathon',
    weeks: 18,
    baselineWeeklyMin: 260,
    daysAvailable: [2, 3, 4, 6, 7],
  },
  races: [
    {
      title: 'Riverside half',
      weeksBefore: 2,
      distanceM: 21_098,
      elapsedS: 5840,
    },
    {
      title: 'My first marathon',
      weeksBefore: 60,
      distanceM: 42_195,
      elapsedS: 13_930,
    },
  ],
};

const cleo: Routine = {
  weeks: 8,
  habits: [
    {
      days: [1, 2, 3, 4, 5, 6],
      type: 'walk',
      hour: 12,
      minutes: 22,
      speedMps: 1.35,
    },
    {
      days: [7],
      everyWeeks: 4,
      type: 'trek',
      hour: 10,
      minutes: 95,
      speedMps: 1.1,
      title: 'Round the lake',
    },
    {
      days: [7],
      everyWeeks: 2,
      type: 'yoga',
      hour: 19,
      minutes: 20,
      exercises: ['Cat and cow', 'Downward dog', 'Low lunge', 'Child’s pose'],
    },
  ],
  goal: {
    type: 'habit_walk',
    baselineWeeklyMin: 130,
    daysAvailable: [1, 2, 3, 4, 5, 6],
  },
  races: [],
};

/** What the demo people have been doing, and what they are training for. */
export const ROUTINES = {ana, ben, cleo};

export const ATHLETES = ['ana', 'ben', 'cleo'] as const;
