import {randomUUID} from 'node:crypto';
import {uploadWorkout, type WorkoutUpload} from '@stridekin/core/api/workouts';
import type {LocalDate} from '@stridekin/core/calendar';
import {HOUR_MS, isoAt, MINUTE_MS} from '@stridekin/core/clock';
import {stepsOf} from '@stridekin/core/plan/steps';
import {momentOfWallTime} from '@stridekin/core/timeZone';
import {encodeRoute} from '@stridekin/core/track/routeCodec';
import type {DemoWorld} from '../DemoAccount';
import {demoRoute} from '../demoRoute';
import {diaryOf} from '../diary';
import {ATHLETES, ROUTINES, type Outing} from '../routines';

function uploadOf(
  outing: Outing,
  date: LocalDate,
  timeZone: string,
): WorkoutUpload {
  const {type, title, notes, effort, exercises, session, speedMps, bpm} =
    outing;
  const durationS = Math.round(outing.minutes * 60);
  const midnight = momentOfWallTime(`${date}T00:00`, timeZone);
  const start = midnight + outing.hour * HOUR_MS + (durationS % 40) * MINUTE_MS;
  const steps = stepsOf({kind: 'easy', ...session, targetMin: durationS / 60});
  const indoors = type === 'treadmill';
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
    route: speedMps
      ? encodeRoute(
          demoRoute({start, durationS, speedMps, steps, bpm, indoors}),
        )
      : null,
  };
}

export default async function seedWorkouts(world: DemoWorld) {
  const uploads = ATHLETES.map(async name => {
    for (const [date, outings] of diaryOf(ROUTINES[name], world.today)) {
      for (const outing of outings) {
        const body = uploadOf(outing, date, world.timeZone);
        await world[name].call(uploadWorkout, {body});
      }
    }
  });
  await Promise.all(uploads);
}
