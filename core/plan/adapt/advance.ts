import {addDays, daysBetween, type LocalDate} from '../../calendar';
import {unevenRunDates} from '../../fitness/paces';
import {RECENT_DAYS, ROLLING_WEEKS} from '../limits';
import {trainingBetween, withProgress} from '../progress';
import {extended} from '../schedule/extend';
import {between, isCardio} from '../sessions';
import type {Plan} from '../types';
import {lastDayOf, laterOf} from '../weeks';
import {lastTrainingBefore, resumed, weeksOff} from './comeback';
import {withInjuryRest} from './injury';

function rolledOn(plan: Plan, today: LocalDate): Plan {
  const weeksBehind = Math.floor(daysBetween(plan.startDate, today) / 7);
  const weeks = weeksBehind + ROLLING_WEEKS;
  const rolls = plan.goal.targetDate === null && weeks > plan.weeks;
  return rolls ? extended({...plan, weeks}) : plan;
}

/** Spares a long race plan a whole rebuild for each week of one break. */
function isSuperseded(plan: Plan, restart: LocalDate, until: LocalDate) {
  const weekEnd = addDays(restart, 6);
  return (
    plan.goal.targetDate !== null &&
    weekEnd < until &&
    trainingBetween(plan, restart, weekEnd).length === 0
  );
}

/** Restarts lower on each morning that completes a week without training. */
function afterMissedWeeks(start: Plan, today: LocalDate): Plan {
  const raceEve = start.goal.targetDate && lastDayOf(start);
  const until = raceEve && raceEve < today ? raceEve : today;
  let plan = start;
  let date = plan.asOf;
  while (date < until) {
    const yesterday = date;
    date = addDays(date, 1);
    const last = lastTrainingBefore(plan, date);
    if (weeksOff(last, date) > Math.max(0, weeksOff(last, yesterday))) {
      plan = rolledOn(plan, date);
      const due = between(plan.sessions, addDays(last.date, 1), yesterday);
      if (due.some(isCardio)) {
        const occasion = {date, at: `${date}T00:00:00.000Z`};
        plan = resumed(plan, last, occasion, isSuperseded(plan, date, until));
      }
    }
  }
  return plan;
}

/**
 * The plan as it stands on a day: rolled on, rested for an open injury, lowered
 * for missed weeks, and with each session's status. The result is the same
 * whether the days pass one at a time or all at once.
 */
export function planOn(stored: Plan, today: LocalDate): Plan {
  // An injury's weeks off are counted when it is cleared.
  const caughtUp = stored.injury ? stored : afterMissedWeeks(stored, today);
  const asOf = laterOf(stored.asOf, today);
  const plan = withProgress(rolledOn({...caughtUp, asOf}, today), today);
  return plan.injury ? withProgress(withInjuryRest(plan, today), today) : plan;
}

/** Parts with what lies over six weeks back, so that a plan stays small. */
export function splitOffArchive(plan: Plan) {
  const keptFrom = laterOf(plan.keptFrom, addDays(plan.asOf, -RECENT_DAYS));
  const rolls = plan.goal.targetDate === null;
  const recent: Plan = {
    ...plan,
    keptFrom,
    unevenRunDates: unevenRunDates(plan).filter(date => date < keptFrom),
    lastTrained: lastTrainingBefore(plan, keptFrom),
    outline: plan.outline.filter(week => !rolls || week.endDate >= keptFrom),
    sessions: plan.sessions.filter(session => session.date >= keptFrom),
  };
  const archived = plan.sessions.filter(session => session.date < keptFrom);
  return {recent, archived};
}
