import {randomUUID} from 'node:crypto';
import {uploadWorkout} from '@stridekin/core/api/workouts';
import {addDays} from '@stridekin/core/calendar';
import {isoAt} from '@stridekin/core/clock';
import {momentOfWallTime} from '@stridekin/core/timeZone';
import {createDemoAccount, type DemoWorld} from './DemoAccount';

const DAYS_BETWEEN_RUNS = 3;

const CLUB_MATES = [
  {name: 'Dev Raman', secondsPerKm: 315, runsKm: [8.1, 16.2, 7.4, 10.3, 14]},
  {name: 'Eli Novak', secondsPerKm: 350, runsKm: [6.3, 5.2, 12.1, 7]},
  {name: 'Fay Adeyemi', secondsPerKm: 395, runsKm: [5, 4.2, 6.4]},
];

/** Runners who fill the leaderboards, and whom a search for people finds. */
export function createClubMates({app, today, timeZone}: DemoWorld) {
  const mates = CLUB_MATES.map(async ({name, secondsPerKm, runsKm}, order) => {
    const email = `${name.toLowerCase().replace(' ', '.')}@stridekin.test`;
    const mate = await createDemoAccount(
      app,
      {email, displayName: name, units: 'km', birthYear: null},
      timeZone,
    );
    for (const [index, km] of runsKm.entries()) {
      const date = addDays(today, -1 - order - index * DAYS_BETWEEN_RUNS);
      const seconds = Math.round(km * secondsPerKm);
      await mate.call(uploadWorkout, {
        body: {
          id: randomUUID(),
          type: 'run',
          timeZone,
          startAt: isoAt(momentOfWallTime(`${date}T18:30`, timeZone)),
          durationS: seconds,
          movingS: seconds,
          distanceM: km * 1000,
        },
      });
    }
    return mate;
  });
  return Promise.all(mates);
}
