import {addDays, weekdayOf, type LocalDate} from '../../calendar';
import {buildPlan} from '../schedule/buildPlan';
import {rhythmOf} from '../schedule/rhythm';
import {daysProblem, raceClassOf, raceDateProblem} from '../goals';
import {raceRunOf} from '../progress';
import {
  between,
  cardioMinutes,
  inPlanOrder,
  isCardio,
  isDemanding,
  isHard,
  isOpen,
  madeEasy,
} from '../sessions';
import type {Goal, Occasion, Plan, PlanWeek} from '../types';
import {laterOf, weekOn, weekReached} from '../weeks';
import {withLowScoreEasing} from './checkIn';
import {withInjuryRest} from './injury';
import {adapted, rebuilt} from './rebuild';

/** True when only the days differ, so that the plan's weeks carry on. */
function continues(plan: Plan | null, goal: Goal, today: LocalDate): boolean {
  return (
    plan !== null &&
    weekOn(plan, today) !== undefined &&
    goal.type === plan.goal.type &&
    goal.raceDistanceM === plan.goal.raceDistanceM &&
    goal.targetDate === plan.goal.targetDate &&
    goal.baselineWeeklyMin === plan.goal.baselineWeeklyMin &&
    goal.newToRunning === plan.goal.newToRunning
  );
}

/** Why no plan can be built for the goal; undefined when one can. */
export function goalProblem(plan: Plan | null, goal: Goal, today: LocalDate) {
  const dateProblem =
    goal.targetDate && !continues(plan, goal, today)
      ? raceDateProblem(goal.targetDate, today)
      : undefined;
  return dateProblem ?? daysProblem(goal);
}

/** Where old days meet new ones, a week must not gain minutes or hard days. */
function withSeamEased(plan: Plan, week: PlanWeek, today: LocalDate): Plan {
  const behind = between(plan.sessions, week.startDate, addDays(today, -1));
  let leftMin = week.targetMin - cardioMinutes(behind);
  const sessions = plan.sessions.flatMap(session => {
    const {date, status, targetMin} = session;
    if (date < today || date > week.endDate || !isCardio(session)) {
      return [session];
    }
    if (status !== 'done' && targetMin > leftMin) {
      return [];
    }
    leftMin -= targetMin;
    const tooHard = status !== 'done' && isHard(session) && behind.some(isHard);
    return [tooHard ? madeEasy(session, 'new_days', today) : session];
  });
  return {...plan, sessions};
}

/** A hard or long run that the old plan got done is followed by an easy day. */
function withRecoveryDay(plan: Plan, today: LocalDate): Plan {
  const recoveryDays = between(plan.sessions, addDays(today, -1), today)
    .filter(session => session.status === 'done' && isDemanding(session))
    .map(session => addDays(session.date, 1));
  const sessions = plan.sessions.map(session =>
    recoveryDays.includes(session.date) &&
    isOpen(session) &&
    isDemanding(session)
      ? madeEasy(session, 'recovery', today)
      : session,
  );
  return {...plan, sessions};
}

function onNewDays(plan: Plan, week: PlanWeek, {date, at}: Occasion): Plan {
  const returning = plan.outline.filter(
    ({number, phase}) => number > week.number && phase === 'return',
  );
  const rhythm = rhythmOf(plan.goal, weekdayOf(date));
  const moved = rebuilt(
    {...plan, rhythm},
    {from: date, opening: [week, ...returning], causeOn: () => 'new_days'},
  );
  const reason = 'Your sessions moved to your new training days.';
  return adapted(withSeamEased(moved, week, date), reason, at);
}

/** Hard work waits a week after a race that was run, and two after a long one. */
function recoveredOn(plan: Plan): LocalDate {
  const {goal, hardFrom} = plan;
  if (!goal.targetDate || (goal.status !== 'achieved' && !raceRunOf(plan))) {
    return hardFrom;
  }
  const weeks = raceClassOf(goal)?.endurance ? 2 : 1;
  return laterOf(hardFrom, addDays(goal.targetDate, weeks * 7 + 1));
}

function succeeding(old: Plan, goal: Goal, today: LocalDate): Plan {
  const sameFooting =
    old.goal.type !== 'habit_walk' &&
    old.goal.newToRunning === goal.newToRunning;
  const plan = buildPlan(goal, today, {
    level: sameFooting ? weekReached(old, today)?.level : 0,
    hardFrom: recoveredOn(old),
    offSince: old.injury?.since,
  });

  const history = old.sessions.filter(
    session => session.date < today || session.status === 'done',
  );
  const doneToday = between(history, today);
  const coming = plan.sessions.filter(
    session =>
      session.date > today ||
      !doneToday.some(done => isCardio(done) === isCardio(session)),
  );
  const {workouts, keptFrom, unevenRunDates, checkIn, injury, race} = old;
  const sessions = inPlanOrder([...history, ...coming]);
  return {
    ...plan,
    sessions,
    workouts,
    keptFrom,
    unevenRunDates,
    checkIn,
    injury,
    race,
  };
}

/** The plan for a goal. Past sessions, an injury and paces are carried over. */
export function applyGoal(old: Plan | null, goal: Goal, occasion: Occasion) {
  const {date} = occasion;
  if (!old) {
    return buildPlan(goal, date);
  }
  const week = weekOn(old, date);
  const plan =
    week && date > old.startDate && continues(old, goal, date)
      ? onNewDays({...old, goal, goalId: goal.id}, week, occasion)
      : succeeding(old, goal, date);
  const eased = withLowScoreEasing(withRecoveryDay(plan, date), date);
  return withInjuryRest(eased, date);
}
