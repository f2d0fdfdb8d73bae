import {planOn} from '@stridekin/core/plan/adapt/advance';
import {
  explainReadiness,
  readinessOn,
  scoreCheckIn,
} from '@stridekin/core/readiness/score';
import {
  checkIn,
  day,
  followedUntil,
  planFor,
  withWorkouts,
  workoutOn,
} from '../plan/athletes';

const FRIDAY = day(4);

/** The efforts are those of Tuesday, Wednesday and Thursday, the hard day. */
function scored(sleep, soreness, efforts = []) {
  const runs = efforts.map((effort, index) =>
    workoutOn(day(1 + index), {effort}),
  );
  const plan = planOn(withWorkouts(planFor(), ...runs), FRIDAY);
  const answers = {id: 'a', date: FRIDAY, sleep, soreness, injured: false};
  return scoreCheckIn(answers, plan);
}

it.each([
  [5, 1, [], 100],
  [3, 2, [], 70],
  [1, 5, [], 20],
  [5, 1, [7, 8, 9], 75],
  [1, 5, [7, 8, 9], 0],
  [5, 1, [7, 7], 100],
  [5, 1, [7, 7, null], 75],
  [5, 1, [7, 7, 6], 100],
  [5, 1, [null, 7, 7], 100],
])(
  'sleep %i and soreness %i after efforts %j score %i',
  (sleep, soreness, efforts, score) => {
    expect(scored(sleep, soreness, efforts).score).toBe(score);
  },
);

it('names what cost the points', () => {
  expect(explainReadiness(scored(1, 4))).toEqual({
    level: 'ease',
    headline: 'Ease off for a few days',
    detail: 'Poor sleep (−40) and soreness (−30).',
  });
});

it('advises no push on very sore legs, poor sleep or three hard days', () => {
  expect(explainReadiness(scored(4, 2)).level).toBe('push');
  expect(explainReadiness(scored(2, 1)).level).toBe('steady');
  expect(explainReadiness(scored(5, 4)).level).toBe('steady');
  expect(explainReadiness(scored(5, 1, [8, 8, 8])).level).toBe('steady');
});

it('advises no push in race week', () => {
  const plan = checkIn(followedUntil(planFor(), day(52)), day(53));
  expect(readinessOn(plan, day(53))).toMatchObject({
    score: 100,
    level: 'steady',
  });
});
