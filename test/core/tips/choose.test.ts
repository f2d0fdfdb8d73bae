import {addDays} from '@stridekin/core/calendar';
import {planOn} from '@stridekin/core/plan/adapt/advance';
import {buildPlan} from '@stridekin/core/plan/schedule/buildPlan';
import {ALL_TIPS, tipOfTheDay, tipsForToday} from '@stridekin/core/tips/choose';
import {SITUATIONS} from '@stridekin/core/tips/situations';
import fc from 'fast-check';
import {anyStart, checkIn, day, planFor, workoutOn} from '../plan/athletes';

const on = (offset, plan = planFor(), workouts = []) => ({
  today: day(offset),
  plan,
  workouts,
});
const feeling = answers => on(3, checkIn(planFor(), day(3), answers));
const shownFor = now => tipsForToday(now).flatMap(group => group.tips);

test('there are over 40 different, short tips, and some for every situation', () => {
  expect(ALL_TIPS.length).toBeGreaterThan(40);
  expect(new Set(ALL_TIPS.map(tip => tip.title)).size).toBe(ALL_TIPS.length);
  expect(ALL_TIPS.filter(tip => (tip.title + tip.text).length > 170)).toEqual(
    [],
  );
  expect(new Set(ALL_TIPS.map(tip => tip.when))).toEqual(
    new Set(Object.keys(SITUATIONS)),
  );
});

test.each([
  ['intervals', on(3)],
  ['longDay', on(6)],
  ['raceWeek', on(53)],
  ['raceDay', on(56)],
  ['afterRace', on(58)],
  ['injured', feeling({injured: true})],
  ['runDown', feeling({sleep: 1, soreness: 4})],
  ['sore', feeling({soreness: 4})],
  ['sleptBadly', feeling({sleep: 2})],
  ['workedHard', on(1, null, [workoutOn(day(0), {effort: 9})])],
  [
    'steepRise',
    on(
      10,
      null,
      [0, 6, 8].map(offset => workoutOn(day(offset))),
    ),
  ],
])('Home’s tip follows the situation: %s', (situation, now) => {
  expect(tipOfTheDay(now).when).toBe(situation);
});

test('the goal decides between a short race’s tips and a long one’s', () => {
  const situations = type =>
    shownFor(on(0, planFor({type}))).map(tip => tip.when);
  expect(situations('race_5k')).not.toContain('longRace');
  expect(situations('race_marathon')).toContain('longRace');
});

test('with no goal and no runs, each day has a new tip, and none is for runners', () => {
  const tips = Array.from({length: 14}, (_, offset) =>
    tipOfTheDay(on(offset, null)),
  );
  expect(new Set(tips).size).toBe(14);
  expect(tips.filter(tip => tip.runnersOnly)).toEqual([]);
});

test('on any day of any plan, Home’s tip opens the list', () => {
  fc.assert(
    fc.property(anyStart(90), fc.nat(100), ({goal, today: start}, days) => {
      const today = addDays(start, days);
      const now = {
        today,
        plan: planOn(buildPlan(goal, start), today),
        workouts: [],
      };
      expect(shownFor(now)[0].title).toBe(tipOfTheDay(now).title);
    }),
    {seed: 4, numRuns: 100},
  );
});
