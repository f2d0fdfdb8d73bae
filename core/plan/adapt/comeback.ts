import {addDays, daysBetween, type LocalDate} from '../../calendar';
import {plural} from '../../text';
import {taperPhase, type Load} from '../schedule/load';
import {STARTER_WEEKLY_MIN} from '../goals';
import {percentOf} from '../limits';
import {countsToward} from '../progress';
import {isHard, madeEasy} from '../sessions';
import type {Occasion, Plan} from '../types';
import {racesWhileEasingBack, weekOn} from '../weeks';
import {adapted, rebuilt} from './rebuild';

/** The share of the last build week after one, two, and three or more off. */
const RESUME_PERCENT = [80, 70];
const LOWEST_RESUME_PERCENT = 50;
const GENTLE_DAYS = 14;

type Training = Plan['lastTrained'];

/** The last day of training before a date, and the build week it belonged to. */
export function lastTrainingBefore(plan: Plan, date: LocalDate): Training {
  const last = plan.workouts
    .filter(workout => workout.date < date && countsToward(plan.goal, workout))
    .pop();
  const week =
    last && last.date > plan.lastTrained.date && weekOn(plan, last.date);
  return week
    ? {date: last.date, buildMin: week.buildMin, level: week.level}
    : plan.lastTrained;
}

/** Whole weeks that lie between the last training and the date. */
export const weeksOff = (last: Training, date: LocalDate) =>
  Math.floor((daysBetween(last.date, date) - 1) / 7);

const nothingHard = (plan: Plan) =>
  `with nothing hard ${racesWhileEasingBack(plan) ? 'before your race' : 'for two weeks'}`;

/** A break of under a week costs no minutes, but hard work still waits. */
function withHardWorkPutOff(plan: Plan, {date, at}: Occasion): Plan {
  const sessions = plan.sessions.map(session => {
    const tooSoon = session.date >= date && session.date < plan.hardFrom;
    return tooSoon && isHard(session) && session.status !== 'done'
      ? madeEasy(session, 'return', date)
      : session;
  });
  const reason = `Your sessions are back, ${nothingHard(plan)}.`;
  return adapted({...plan, sessions}, reason, at);
}

/**
 * Restarts the plan below where it left off. What was missed is not made up.
 * A restart that `isSuperseded` a week later builds only its first days.
 */
export function resumed(
  plan: Plan,
  last: Training,
  occasion: Occasion,
  isSuperseded = false,
): Plan {
  const {date, at} = occasion;
  const week = weekOn(plan, date);
  const off = weeksOff(last, date);
  const gentle = {...plan, hardFrom: addDays(date, GENTLE_DAYS)};
  if (!week) {
    return gentle;
  }
  if (off < 1 || week.phase === 'lead_in') {
    return withHardWorkPutOff(gentle, occasion);
  }

  const buildMin = Math.max(
    percentOf(last.buildMin, RESUME_PERCENT[off - 1] ?? LOWEST_RESUME_PERCENT),
    Math.min(STARTER_WEEKLY_MIN, last.buildMin),
  );
  const level = Math.max(0, last.level - off);
  // After a return in mid-week, a whole week follows before anything rises.
  const numbers =
    date === week.startDate ? [week.number] : [week.number, week.number + 1];
  const opening = numbers
    .filter(number => number <= plan.weeks)
    .map((number): Load => {
      return {phase: taperPhase(plan, number) ?? 'return', buildMin, level};
    });
  const restarted = rebuilt(gentle, {
    from: date,
    opening,
    lastWeek: isSuperseded ? week.number : plan.weeks,
    causeOn: (day, hasGrown) =>
      day < gentle.hardFrom && !hasGrown ? 'return' : 'rebuilding',
  });
  const minutes = weekOn(restarted, date)?.targetMin;
  const reason = `After ${plural(off, 'week')} off, you restart at ${minutes} minutes a week, ${nothingHard(gentle)}.`;
  return adapted(restarted, reason, at);
}
