import {randomUUID} from 'node:crypto';
import {uploadWorkout, type WorkoutUpload} from '@stridekin/core/api/workouts';
import {addDays, weekdayOf} from '@stridekin/core/calendar';
import {HOUR_MS, isoAt, MINUTE_MS} from '@stridekin/core/clock';
import {momentOfWallTime} from '@stridekin/core/timeZone';
import {encodeRoute} from '@stridekin/core/track/routeCodec';
import type {DemoAccount, DemoWorld} from '../DemoAccount';
import {demoRoute} from '../demoRoute';
import {ROUTINES, type Habit, type Routine} from '../routines';

/** Between -1 and 1, and the same for the same day. */
const chance = (daysAgo: number) => Math.sin(daysAgo * daysAgo);

function uploadOf(
  habit: Habit,
  daysAgo: number,
  world: DemoWorld,
): WorkoutUpload {
  const {type, title, notes, effort, exercises} = habit;
  const {today, timeZone} = world;
  const midnight = momentOfWallTime(
    `${addDays(today, -daysAgo)}T00:00`,
    timeZone,
  );
  const start =
    midnight + habit.hour * HOUR_MS + ((daysAgo * 17) % 40) * MINUTE_MS;
  // Further back, the athlete went slower and less far.
  const durationS = Math.round(
    habit.minutes * 60 * (1 - daysAgo / 500 + 0.08 * chance(daysAgo)),
  );
  const speedMps =
    (habit.speedMps ?? 0) * (1 - daysAgo / 2000 + 0.02 * chance(daysAgo + 1));
  const indoors = type === 'treadmill';
  const outing = {...habit, start, durationS, speedMps, indoors};
  return {
    id: randomUUID(),
    type,
    title,
    notes,
    effort,
    timeZone,
    startAt: isoAt(start),
    durationS,
    movingS: durationS,
    distanceEstimated: indoors,
    exercises: exercises?.map(name => ({name, done: true})),
    route: speedMps > 0 ? encodeRoute(demoRoute(outing)) : null,
  };
}

async function liveOut(
  routine: Routine,
  account: DemoAccount,
  world: DemoWorld,
) {
  for (let daysAgo = 1; daysAgo <= routine.weeks * 7; daysAgo++) {
    const weekday = weekdayOf(addDays(world.today, -daysAgo));
    const weeksAgo = Math.floor(daysAgo / 7);
    const habit = routine.habits.find(
      ({days, everyWeeks = 1}) =>
        days.includes(weekday) && weeksAgo % everyWeeks === 0,
    );
    if (habit) {
      await account.call(uploadWorkout, {
        body: uploadOf(habit, daysAgo, world),
      });
    }
  }
}

export default async function seedWorkouts(world: DemoWorld) {
  await Promise.all([
    liveOut(ROUTINES.ana, world.ana, world),
    liveOut(ROUTINES.ben, world.ben, world),
    liveOut(ROUTINES.cleo, world.cleo, world),
  ]);
}
