import {reviewLastWeek} from '@stridekin/core/coach/review';
import {planOn} from '@stridekin/core/plan/adapt/advance';
import {
  checkIn,
  day,
  followedUntil,
  planFor,
  workoutOn,
} from '../plan/athletes';
import {trainingOf} from './training';

const today = day(15);
const followedTo = last => planOn(followedUntil(planFor(), day(last)), today);
const reviewOf = (plan, fields?) =>
  reviewLastWeek(trainingOf(plan, {today, ...fields}));

test('a week done to plan is compared with the one before', () => {
  const {first, last, findings, focus} = reviewOf(followedTo(13));
  expect([first, last]).toEqual([day(7), day(13)]);
  expect(findings[0]).toBe(
    'You did 3 of 3 planned sessions. 66 minutes counted towards your goal, with 66 planned.',
  );
  expect(findings[1]).toMatch(/\d% more than the week before/);
  expect(focus).toMatch(/easy days easy/);
});

test('the focus is on an injury, then poor recovery, then missed sessions', () => {
  const plan = followedTo(8);
  const checkIns = [{date: day(9), score: 30}];
  const injured = checkIn(plan, today, {injured: true});
  expect(reviewOf(plan).focus).toMatch(/missed sessions/);
  expect(reviewOf(plan, {checkIns}).focus).toMatch(/Recovery comes first/);
  expect(reviewOf(injured, {checkIns}).focus).toMatch(/injury/);
});

test('without a goal, a steep rise is still noticed', () => {
  const workouts = [1, 8, 10].map(offset => workoutOn(day(offset)));
  const {findings, focus} = reviewOf(undefined, {workouts});
  expect(findings).toContain('You trained 100% more than the week before.');
  expect(focus).toMatch(/steep rise/);
});
