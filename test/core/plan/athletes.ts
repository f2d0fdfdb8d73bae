import {addDays, WEEKDAYS} from '@stridekin/core/calendar';
import {planOn} from '@stridekin/core/plan/adapt/advance';
import {buildPlan} from '@stridekin/core/plan/schedule/buildPlan';
import {applyChange} from '@stridekin/core/plan/changes';
import {daysProblem, toGoal} from '@stridekin/core/plan/goals';
import {between, isCardio} from '@stridekin/core/plan/sessions';
import {GOAL_TYPES} from '@stridekin/core/plan/types';
import fc from 'fast-check';

export const MONDAY = '2027-03-01';

/** The date that many days after the Monday on which test plans start. */
export const day = offset => addDays(MONDAY, offset);

let lastId = 0;
export const nextId = () => String(++lastId).padStart(8, '0');

/** By default: a 5K in 8 weeks, with Thursday hard and Sunday long. */
export function goalOf(answers = {}) {
  return toGoal({
    id: nextId(),
    type: 'race_5k',
    targetDate: day(56),
    baselineWeeklyMin: 60,
    daysAvailable: [2, 4, 7],
    ...answers,
  });
}

export const planFor = (answers = {}) => buildPlan(goalOf(answers), MONDAY);

export function change(plan, date, planChange) {
  const occasion = {date, at: `${date}T08:00:00.000Z`};
  return planOn(applyChange(plan, planChange, occasion), date);
}

export function checkIn(plan, date, answers = {}) {
  const fresh = {id: nextId(), date, sleep: 5, soreness: 1, injured: false};
  return change(plan, date, {
    type: 'check_in',
    answers: {...fresh, ...answers},
  });
}

export function workoutOn(date, fields = {}) {
  return {
    id: nextId(),
    type: 'run',
    date,
    startAt: `${date}T07:00:00.000Z`,
    movingS: 1800,
    distanceM: 5000,
    effort: null,
    ...fields,
  };
}

export const workoutFor = ({date, type, targetMin}) =>
  workoutOn(date, {type, movingS: targetMin * 60, distanceM: targetMin * 160});

export const withWorkouts = (plan, ...workouts) => ({
  ...plan,
  workouts: [...plan.workouts, ...workouts],
});

/** The plan of someone who did every session up to a date. */
export function followedUntil(plan, last) {
  const done = plan.sessions.filter(session => session.date <= last);
  return withWorkouts(plan, ...done.map(workoutFor));
}

export const cardioOn = (plan, date) =>
  between(plan.sessions, date).find(
    session => isCardio(session) || session.id.endsWith('cardio'),
  );

/** Any goal that is accepted, with the day on which it is set. */
export const anyStart = (mostDays = 400) =>
  fc
    .record({
      type: fc.constantFrom(...GOAL_TYPES),
      baselineWeeklyMin: fc.oneof(
        fc.integer({min: 10, max: 70}),
        fc.integer({min: 10, max: 300}),
        fc.integer({min: 10, max: 840}),
      ),
      daysAvailable: fc.subarray([...WEEKDAYS], {minLength: 1}),
      raceDistanceM: fc.integer({min: 1000, max: 100_000}),
      newToRunning: fc.constantFrom(undefined, undefined, true, false),
      startsIn: fc.integer({min: 0, max: 400}),
      daysToRace: fc.integer({min: 28, max: mostDays}),
    })
    .map(({startsIn, daysToRace, ...answers}) => ({
      today: day(startsIn),
      goal: goalOf({...answers, targetDate: day(startsIn + daysToRace)}),
    }))
    .filter(({goal}) => !daysProblem(goal));
