import {randomUUID} from 'node:crypto';
import {
  addDays,
  mondayOf,
  weekdayOf,
  type LocalDate,
} from '@stridekin/core/calendar';
import {toGoal, type GoalAnswers} from '@stridekin/core/plan/goals';
import {buildPlan} from '@stridekin/core/plan/schedule/buildPlan';
import {between, isCardio} from '@stridekin/core/plan/sessions';
import {stepsInBrief} from '@stridekin/core/plan/steps';
import type {PlannedSession} from '@stridekin/core/plan/types';
import {titleOf} from '@stridekin/core/plan/wording';
import type {Outing, Routine} from './routines';

const RATINGS = {easy: 3, moderate: 5, hard: 7};

/** The Sunday that puts today in a plan's third week. */
export const planStartOf = (today: LocalDate) =>
  addDays(mondayOf(addDays(today, 1)), -15);

export function goalOfRoutine(
  {goal: {weeks, ...goal}}: Routine,
  today: LocalDate,
): GoalAnswers {
  const targetDate = weeks ? addDays(planStartOf(today), weeks * 7) : undefined;
  return {...goal, id: randomUUID(), targetDate};
}

export function racesOfRoutine({races}: Routine, today: LocalDate) {
  return races.map(({weeksBefore, ...race}) => ({
    ...race,
    date: addDays(planStartOf(today), -7 * weeksBefore - 1),
  }));
}

/** Between -1 and 1, and the same for the same day. */
const chance = (daysAgo: number) => Math.sin(daysAgo * daysAgo);

/** No two days are alike, and further back the athlete did less, more slowly. */
function asOn(daysAgo: number, outing: Outing): Outing {
  const {minutes, speedMps} = outing;
  return {
    ...outing,
    minutes: minutes * (1.04 - daysAgo / 600 + 0.03 * chance(daysAgo)),
    speedMps:
      speedMps && speedMps * (1 - daysAgo / 2000 + 0.02 * chance(daysAgo + 1)),
  };
}

function following(session: PlannedSession, ordinary: Outing): Outing[] {
  const {type, targetMin: minutes, intensity} = session;
  if (type === 'rest') {
    return [];
  }
  const done = {
    type,
    minutes,
    title: titleOf(session),
    effort: RATINGS[intensity],
  };
  const exercises = stepsInBrief(session).map(step => step.label);
  return [
    isCardio(session)
      ? {...ordinary, ...done, session}
      : {...done, hour: 19, exercises},
  ];
}

/** Habits until the plan began, and from then until yesterday its sessions. */
export function diaryOf(routine: Routine, today: LocalDate) {
  const {habits, weeks} = routine;
  const planStart = planStartOf(today);
  const plan = buildPlan(toGoal(goalOfRoutine(routine, today)), planStart);
  const diary = new Map<LocalDate, Outing[]>();

  for (let daysAgo = 1; daysAgo <= weeks * 7; daysAgo++) {
    const date = addDays(today, -daysAgo);
    const habit = habits.find(
      ({days, everyWeeks}) =>
        days.includes(weekdayOf(date)) &&
        (everyWeeks
          ? Math.ceil(daysAgo / 7) % everyWeeks === 0
          : date < planStart),
    );
    const outings = between(plan.sessions, date)
      .flatMap(session => following(session, habits[0]))
      .concat(habit ?? []);
    diary.set(
      date,
      outings.map(outing => asOn(daysAgo, outing)),
    );
  }

  for (const {date, title, distanceM, elapsedS} of racesOfRoutine(
    routine,
    today,
  )) {
    const speedMps = (distanceM + 1) / elapsedS;
    const minutes = elapsedS / 60;
    diary.set(date, [
      {type: 'run', hour: 9, title, minutes, speedMps, bpm: 165, effort: 10},
    ]);
  }
  return diary;
}
