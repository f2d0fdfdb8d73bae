import {randomUUID} from 'node:crypto';
import {saveCheckIn, saveRace, setGoal} from '@stridekin/core/api/plan';
import {addDays, mondayOf} from '@stridekin/core/calendar';
import {isoAt} from '@stridekin/core/clock';
import type {GoalAnswers} from '@stridekin/core/plan/goals';
import {momentOfWallTime} from '@stridekin/core/timeZone';
import type {DemoAccount, DemoWorld} from '../DemoAccount';

/** Puts each runner and walker in the third week of a plan. */
export default async function seedPlans({
  ana,
  ben,
  cleo,
  today,
  timeZone,
}: DemoWorld) {
  const lastSunday = addDays(mondayOf(addDays(today, 1)), -1);
  const start = addDays(lastSunday, -14);
  const madeAt = isoAt(momentOfWallTime(`${start}T05:00`, timeZone));

  const begin = (account: DemoAccount, goal: Omit<GoalAnswers, 'id'>) =>
    account.call(setGoal, {
      body: {...goal, id: randomUUID(), timeZone, madeAt},
    });

  const raced = (account: DemoAccount, distanceM: number, elapsedS: number) =>
    account.call(saveRace, {
      body: {id: randomUUID(), date: addDays(start, -8), distanceM, elapsedS},
    });

  await begin(ana, {
    type: 'race_5k',
    targetDate: addDays(start, 8 * 7),
    baselineWeeklyMin: 60,
    daysAvailable: [2, 3, 4, 7],
  });
  await begin(ben, {
    type: 'race_marathon',
    targetDate: addDays(start, 18 * 7),
    baselineWeeklyMin: 260,
    daysAvailable: [2, 3, 4, 6, 7],
  });
  await begin(cleo, {
    type: 'habit_walk',
    baselineWeeklyMin: 130,
    daysAvailable: [1, 2, 3, 4, 5, 6],
  });
  await raced(ana, 5000, 28 * 60 + 45);
  await raced(ben, 21_098, 97 * 60 + 20);
  await ana.call(saveCheckIn, {
    body: {
      id: randomUUID(),
      date: today,
      sleep: 4,
      soreness: 2,
      injured: false,
    },
  });
}
