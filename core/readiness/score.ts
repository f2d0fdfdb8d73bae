import {addDays, type LocalDate} from '../calendar';
import {clamp, sum} from '../numbers';
import {CHECK_IN_REACH_DAYS} from '../plan/limits';
import {between, isHard} from '../plan/sessions';
import type {CheckIn, Plan} from '../plan/types';
import {weekOn} from '../plan/weeks';
import {capitalise, listInWords} from '../text';

/** Below this score, hard sessions are eased. */
export const LOW_SCORE = 40;
const PUSH_SCORE = 70;
const HARD_EFFORT = 7;
const HARD_DAYS_COST = 25;
const VERY_SORE = 4;
const POOR_SLEEP = 2;

export const INJURY_NOTICE =
  'This is fitness guidance, not medical advice. See a professional, such as a doctor or physiotherapist, about your injury.';

export type CheckInAnswers = Pick<
  CheckIn,
  'id' | 'date' | 'sleep' | 'soreness' | 'injured'
> & {injuryArea?: string | null};

type RecentTraining = Pick<Plan, 'sessions' | 'workouts'>;
type Factors = Pick<CheckIn, 'sleep' | 'soreness' | 'afterHardDays'>;

/** The athlete's own rating decides; without one, the plan's does. */
function wasHardDay({sessions, workouts}: RecentTraining, date: LocalDate) {
  return between(workouts, date).some(({id, effort}) =>
    effort === null
      ? sessions.some(session => session.workoutId === id && isHard(session))
      : effort >= HARD_EFFORT,
  );
}

function costsOf({sleep, soreness, afterHardDays}: Factors) {
  return [
    {
      cause: sleep <= POOR_SLEEP ? 'poor sleep' : 'less than your best sleep',
      points: (5 - sleep) * 10,
    },
    {cause: 'soreness', points: (soreness - 1) * 10},
    {
      cause: 'three hard days in a row',
      points: afterHardDays ? HARD_DAYS_COST : 0,
    },
  ].filter(({points}) => points > 0);
}

export function scoreCheckIn(
  {id, date, sleep, soreness, injured, injuryArea}: CheckInAnswers,
  recent: RecentTraining,
): CheckIn {
  const afterHardDays = [1, 2, 3].every(daysAgo =>
    wasHardDay(recent, addDays(date, -daysAgo)),
  );
  const factors = {sleep, soreness, afterHardDays};
  const lost = sum(costsOf(factors).map(({points}) => points));
  return {
    id,
    date,
    ...factors,
    injured,
    injuryArea: (injured && injuryArea) || null,
    score: clamp(100 - lost, 0, 100),
  };
}

export const isVerySore = ({soreness}: CheckIn) => soreness >= VERY_SORE;

export const sleptBadly = ({sleep}: CheckIn) => sleep <= POOR_SLEEP;

/** True when a low score rules out hard work on the date. */
export const holdsBack = (checkIn: CheckIn, date: LocalDate) =>
  checkIn.score < LOW_SCORE &&
  date <= addDays(checkIn.date, CHECK_IN_REACH_DAYS);

/** True when the plan will adapt, or will offer to. */
export const needsAttention = (checkIn: CheckIn) =>
  checkIn.injured || checkIn.score < LOW_SCORE || isVerySore(checkIn);

export type ReadinessLevel = 'push' | 'steady' | 'ease' | 'injured';

const HEADLINES: Record<ReadinessLevel, string> = {
  push: 'Good day to push',
  steady: 'Keep it steady',
  ease: 'Ease off for a few days',
  injured: 'Rest and recover',
};

function levelOf(checkIn: CheckIn): ReadinessLevel {
  if (checkIn.injured) {
    return 'injured';
  }
  if (checkIn.score < LOW_SCORE) {
    return 'ease';
  }
  const fresh =
    !isVerySore(checkIn) && !sleptBadly(checkIn) && !checkIn.afterHardDays;
  return fresh && checkIn.score >= PUSH_SCORE ? 'push' : 'steady';
}

/** Whether to push or ease off, and what cost the points. */
export function explainReadiness(checkIn: CheckIn, isHoldingBack = false) {
  const byScore = levelOf(checkIn);
  const level = isHoldingBack && byScore === 'push' ? 'steady' : byScore;
  const costs = costsOf(checkIn).map(
    ({cause, points}) => `${cause} (−${points})`,
  );
  const detail = costs.length
    ? `${capitalise(listInWords(costs))}.`
    : 'You slept well and your muscles feel fresh.';
  return {level, headline: HEADLINES[level], detail};
}

/** Today's readiness, in the light of an injury cleared since the check-in. */
export function readinessOn(plan: Plan, today: LocalDate) {
  if (plan.checkIn?.date !== today) {
    return undefined;
  }
  const checkIn = {...plan.checkIn, injured: plan.injury !== null};
  const isHoldingBack =
    today < plan.hardFrom || weekOn(plan, today)?.phase === 'race';
  const explanation = explainReadiness(checkIn, isHoldingBack);
  return {checkIn, score: checkIn.score, ...explanation};
}
