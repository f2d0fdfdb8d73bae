import {workoutFrom} from '@stridekin/core/workout/arrival';
import {readWorkouts} from '../../../server/features/imports/parseFile';

/** Reads a file for an athlete in Berlin, under one id whatever its bytes. */
export async function readAll(file) {
  const arrivals = readWorkouts({
    bytes: Buffer.from(file),
    userId: 'ana',
    timeZone: 'Europe/Berlin',
    externalId: 'file',
  });
  return arrivals
    .map(arrival => workoutFrom({...arrival, id: 'workout'}))
    .map(({workout, route}) => ({...workout, route}));
}

export async function readOne(file) {
  const workouts = await readAll(file);
  expect(workouts).toHaveLength(1);
  return workouts[0];
}
