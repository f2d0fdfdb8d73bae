import {readWorkouts} from '../../../server/features/imports/parseFile';

/** Reads a file for an athlete in Berlin, under one id whatever its bytes. */
export const readAll = file =>
  readWorkouts(Buffer.from(file), 'Europe/Berlin', 'file');

export async function readOne(file) {
  const workouts = await readAll(file);
  expect(workouts).toHaveLength(1);
  return workouts[0];
}
