import type {Activity} from '@stridekin/core/workout/activity';
import type {WorkoutRequest} from './types';

const USUAL_EXERCISES: Partial<Record<Activity, string[]>> = {
  strength: [
    'Squats',
    'Reverse lunges',
    'Glute bridges',
    'Calf raises',
    'Press-ups',
    'Plank',
  ],
  yoga: [
    'Cat and cow',
    'Downward dog',
    'Low lunge',
    'Hamstring stretch',
    'Figure-four stretch',
    'Child’s pose',
  ],
};

/** The exercises of the guided steps, or else the activity's usual ones. */
export function startingChecklist({activity, steps}: WorkoutRequest): string[] {
  const guided = steps?.flatMap(step => step.exercise ?? []);
  return guided ?? USUAL_EXERCISES[activity] ?? [];
}
