import {addDays, daysBetween, weekdayOf, type LocalDate} from '../../calendar';
import {RECENT_DAYS, ROLLING_WEEKS} from '../limits';
import {between, cardioMinutes, isCardio, newSession} from '../sessions';
import type {Goal, Plan, PlanWeek, Prescription} from '../types';
import {extended} from './extend';
import {runWalk} from './prescriptions';
import {rhythmOf} from './rhythm';

/** What a new plan takes over from the one before it. */
interface Inheritance {
  level?: number;
  hardFrom?: LocalDate;
  /** The first day of a break that has not ended. */
  offSince?: LocalDate;
}

/** Fills the days before week 1 with its shortest outing, on its usual days. */
function withLeadIn(plan: Plan, leadIn: PlanWeek): Plan {
  const {startDate} = plan;
  const firstWeek = between(plan.sessions, startDate, addDays(startDate, 6));
  const outings = firstWeek.filter(isCardio);
  const shortestMin = Math.min(...outings.map(outing => outing.targetMin));
  const gentle = ({kind}: Prescription): Prescription =>
    kind === 'run_walk'
      ? runWalk(shortestMin, leadIn.level)
      : {kind: kind === 'walk' ? 'walk' : 'easy', targetMin: shortestMin};
  const sessions = outings
    .map(each => newSession(plan.id, addDays(each.date, -7), gentle(each)))
    .filter(session => session.date >= leadIn.startDate);
  const targetMin = cardioMinutes(sessions);
  const longestMin = Math.min(shortestMin, targetMin);
  return {
    ...plan,
    outline: [{...leadIn, targetMin, longestMin}, ...plan.outline.slice(1)],
    sessions: [...sessions, ...plan.sessions],
  };
}

/** A race plan ends on race eve. Any other starts today and rolls on. */
export function buildPlan(
  goal: Goal,
  today: LocalDate,
  {level = 0, hardFrom = today, offSince = today}: Inheritance = {},
): Plan {
  const days = goal.targetDate
    ? daysBetween(today, goal.targetDate)
    : ROLLING_WEEKS * 7;
  const startDate = addDays(today, days % 7);
  const buildMin = goal.baselineWeeklyMin;
  const leadIn: PlanWeek = {
    number: 0,
    startDate: today,
    endDate: addDays(startDate, -1),
    phase: 'lead_in',
    targetMin: 0,
    longestMin: 0,
    buildMin,
    level,
  };
  const hasLeadIn = startDate > today;
  const empty: Plan = {
    id: goal.id,
    goalId: goal.id,
    goal,
    startDate,
    weeks: Math.floor(days / 7),
    version: 1,
    lastAdaptedAt: null,
    adaptReason: null,
    rhythm: rhythmOf(goal, weekdayOf(today)),
    outline: hasLeadIn ? [leadIn] : [],
    sessions: [],
    workouts: [],
    keptFrom: addDays(today, -RECENT_DAYS),
    unevenRunDates: [],
    asOf: today,
    lastTrained: {date: addDays(offSince, -1), buildMin, level},
    hardFrom,
    checkIn: null,
    injury: null,
    race: null,
  };
  const plan = extended(empty, [{phase: 'build', buildMin, level}]);
  return hasLeadIn ? withLeadIn(plan, leadIn) : plan;
}
