import type {Weekday} from '@stridekin/core/calendar';
import type {Activity} from '@stridekin/core/workout/activity';

export interface Habit {
  days: Weekday[];
  /** Done only once in this many weeks. */
  everyWeeks?: number;
  type: Activity;
  hour: number;
  minutes: number;
  speedMps?: number;
  bpm?: number;
  effort?: number;
  title?: string;
  notes?: string;
  surges?: boolean;
  exercises?: string[];
}

export interface Routine {
  weeks: number;
  habits: Habit[];
}

const ana: Routine = {
  weeks: 19,
  habits: [
    {
      days: [2],
      type: 'run',
      hour: 7,
      minutes: 20,
      speedMps: 2.5,
      bpm: 141,
      effort: 3,
    },
    {
      days: [3],
      type: 'strength',
      hour: 18,
      minutes: 15,
      exercises: ['Squats', 'Lunges', 'Glute bridges', 'Calf raises', 'Plank'],
    },
    {
      days: [4],
      type: 'run',
      hour: 7,
      minutes: 24,
      speedMps: 2.75,
      bpm: 154,
      effort: 7,
      title: 'Morning intervals',
      surges: true,
    },
    {
      days: [6],
      everyWeeks: 3,
      type: 'treadmill',
      hour: 10,
      minutes: 20,
      speedMps: 1.7,
    },
    {
      days: [7],
      type: 'run',
      hour: 9,
      minutes: 30,
      speedMps: 2.45,
      bpm: 145,
      effort: 5,
      title: 'Long run',
    },
  ],
};

const ben: Routine = {
  weeks: 16,
  habits: [
    {
      days: [2, 4, 6],
      type: 'run',
      hour: 6,
      minutes: 47,
      speedMps: 3.05,
      bpm: 134,
      effort: 3,
    },
    {
      days: [3],
      type: 'run',
      hour: 18,
      minutes: 50,
      speedMps: 3.6,
      bpm: 153,
      effort: 8,
      title: 'Club night',
      surges: true,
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
      minutes: 114,
      speedMps: 3.1,
      bpm: 140,
      effort: 6,
      title: 'Sunday long run',
      notes: 'A gel every 40 minutes.',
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
      minutes: 25,
      speedMps: 1.35,
    },
    {
      days: [7],
      everyWeeks: 2,
      type: 'yoga',
      hour: 19,
      minutes: 20,
      exercises: ['Cat and cow', 'Downward dog', 'Low lunge', "Child's pose"],
    },
  ],
};

/** What the demo people have been doing, week after week. */
export const ROUTINES = {ana, ben, cleo};
