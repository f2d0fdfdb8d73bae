import {uploadSchema, type Exercise} from '@stridekin/core/api/workouts';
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

/** Why an exercise cannot join the list, or null if it can. */
export function refusalOfExercise(
  name: string,
  list: Exercise[],
): string | null {
  if (list.some(each => each.name.toLowerCase() === name.toLowerCase())) {
    return `${name} is already on the list.`;
  }
  const longer = [...list, {name, done: false}];
  const issue = uploadSchema.shape.exercises.safeParse(longer).error?.issues[0];
  if (!issue) {
    return null;
  }
  const isAboutName = issue.path.length > 0;
  return isAboutName
    ? issue.message
    : 'The list is full. Remove an exercise first.';
}
