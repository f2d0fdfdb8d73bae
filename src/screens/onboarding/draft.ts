import {
  addDays,
  mondayOf,
  type LocalDate,
  type Weekday,
} from '@stridekin/core/calendar';
import {alternativesTo} from '@stridekin/core/fitness/alternatives';
import {outlookOf} from '@stridekin/core/fitness/outlook';
import {parseDecimal} from '@stridekin/core/numbers';
import {
  daysProblem,
  FEWEST_WEEKLY_MIN,
  isRaceType,
  STARTER_WEEKLY_MIN,
  toGoal,
} from '@stridekin/core/plan/goals';
import {buildPlan} from '@stridekin/core/plan/schedule/buildPlan';
import type {Goal, GoalType} from '@stridekin/core/plan/types';
import {toMetres, toUnits, type Units} from '@stridekin/core/units';

/** The answers so far, with numbers as they were typed. */
export interface Draft {
  displayName: string;
  /** `none` is someone who wants no plan. */
  type?: GoalType | 'none';
  distance: string;
  distanceUnits: Units;
  targetDate?: LocalDate;
  minutes: string;
  newToRunning?: boolean;
  days: Weekday[];
  units: Units;
}

const USUAL_WEEKS: Partial<Record<GoalType, number>> = {
  race_5k: 8,
  race_10k: 10,
  race_marathon: 18,
};

export function emptyDraft(displayName: string, units: Units): Draft {
  return {
    displayName,
    distance: '',
    distanceUnits: units,
    minutes: '',
    days: [],
    units,
  };
}

/** The answers that would give this goal. */
export function answersFor(goal: Goal, units: Units): Partial<Draft> {
  const distanceM = goal.type === 'race_other' ? goal.raceDistanceM : null;
  return {
    type: goal.type,
    // Four decimals give back the same metres, so the race stays the same race.
    distance: distanceM
      ? `${Number(toUnits(distanceM, units).toFixed(4))}`
      : '',
    distanceUnits: units,
    targetDate: goal.targetDate ?? undefined,
    minutes: String(goal.baselineWeeklyMin),
    newToRunning: goal.newToRunning,
    days: goal.daysAvailable,
  };
}

export function metresOf({distance, distanceUnits}: Draft): number {
  return Math.round(toMetres(parseDecimal(distance) ?? 0, distanceUnits));
}

/** Someone who does next to nothing yet begins with a starter week. */
export function firstWeekMinutesOf({minutes}: Draft): number | null {
  const typed = parseDecimal(minutes);
  return typed !== null && typed < FEWEST_WEEKLY_MIN
    ? STARTER_WEEKLY_MIN
    : typed;
}

/** A Sunday the usual time away, or later if the athlete needs longer. */
function suggestedRaceDate(goal: Goal, today: LocalDate): LocalDate {
  const weeks = USUAL_WEEKS[goal.type] ?? 12;
  const targetDate = addDays(mondayOf(today), weeks * 7 + 6);
  const usual = {...goal, targetDate};
  const isTooSoon =
    !daysProblem(usual) &&
    outlookOf(buildPlan(usual, today), today).status === 'not_ready';
  const later = isTooSoon
    ? alternativesTo(usual, today).find(({type}) => type === goal.type)
    : undefined;
  return later?.targetDate ?? targetDate;
}

/** The goal as answered so far. It gets its id when it is saved. */
export function statedGoalOf(draft: Draft): Goal | undefined {
  const {type, targetDate, days, newToRunning} = draft;
  if (!type || type === 'none') {
    return undefined;
  }
  return toGoal({
    id: 'unsaved',
    type,
    raceDistanceM: metresOf(draft),
    targetDate,
    baselineWeeklyMin: firstWeekMinutesOf(draft) ?? 0,
    daysAvailable: days,
    newToRunning,
  });
}

/** The same, with a race date suggested until the athlete chooses one. */
export function goalOf(draft: Draft, today: LocalDate): Goal | undefined {
  const goal = statedGoalOf(draft);
  return goal && isRaceType(goal.type) && !goal.targetDate
    ? {...goal, targetDate: suggestedRaceDate(goal, today)}
    : goal;
}
