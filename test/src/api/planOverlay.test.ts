import {planAfter} from '../../../src/api/planOverlay';
import {
  cardioOn,
  day,
  followedUntil,
  goalOf,
  planFor,
  withWorkouts,
  workoutOn,
} from '../../core/plan/athletes';

const TUESDAY = day(1);
const occasion = {date: TUESDAY, at: `${TUESDAY}T06:00:00Z`};
const run = workoutOn(TUESDAY);

const planWrite = (change, state = {}) => ({
  planChange: {change, occasion},
  ...state,
});
const workoutWrite = after => ({workoutChange: {id: run.id, after}});

const statusAfter = (writes, stored) =>
  cardioOn(planAfter(writes, stored, TUESDAY), TUESDAY).status;

it('a first goal and a run that both wait in the outbox give a ticked plan', () => {
  const goal = planWrite({type: 'goal', goal: goalOf()});
  expect(statusAfter([goal, workoutWrite(run)], null)).toBe('done');
});

it('a deletion that has not synced takes the tick away', () => {
  const stored = withWorkouts(planFor(), run);
  expect(statusAfter([], stored)).toBe('done');
  expect(statusAfter([workoutWrite(null)], stored)).toBe('planned');
});

it('a change that the server refused is not shown as made', () => {
  const stored = planFor();
  const skip = {type: 'skip', sessionId: cardioOn(stored, TUESDAY).id};
  expect(statusAfter([planWrite(skip)], stored)).toBe('skipped');
  expect(statusAfter([planWrite(skip, {refusal: 'No.'})], stored)).toBe(
    'planned',
  );
});

it('runs that have not synced do not count as missed weeks', () => {
  const stored = planFor();
  const writes = followedUntil(stored, day(13)).workouts.map(after => ({
    workoutChange: {id: after.id, after},
  }));
  expect(planAfter([], stored, day(14)).version).toBeGreaterThan(1);
  expect(planAfter(writes, stored, day(14)).version).toBe(1);
});
