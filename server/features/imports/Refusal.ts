import {IMPORT_LIMITS} from '@stridekin/core/api/imports';

export type RefusalCode =
  'not_a_workout' | 'damaged_file' | 'unsupported_sport' | 'too_large';

/** Why a file brings no workout. The message is shown to the athlete. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
  ) {
    super(message);
  }
}

/** For a `catch`: any other error is thrown on. */
export function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  throw error;
}

export const notAWorkout = (message: string) =>
  new Refusal('not_a_workout', message);

export const unknownFormat = () =>
  notAWorkout(
    'This is not a workout file. Export the workout as FIT, TCX or GPX.',
  );

export const plannedCourse = () =>
  notAWorkout('This is a planned course, not a recorded workout.');

export const routeWithoutTimes = () =>
  notAWorkout(
    'This route has no times, so it is not a recorded workout. Export the activity instead of its route.',
  );

export const damaged = (how: string) =>
  new Refusal('damaged_file', `The file ${how}. Export it again.`);

export const cutShort = () => damaged('is incomplete: its end is cut off');

export const tooLarge = (what: string, limitMb: number) =>
  new Refusal('too_large', `${what} is larger than ${limitMb} MB.`);

export const tooManyWorkouts = () =>
  new Refusal(
    'too_large',
    `The file holds more than ${IMPORT_LIMITS.fileWorkouts} workouts. Export them in parts.`,
  );
