import {
  addDays,
  mondayOf,
  type LocalDate,
  type Weekday,
} from '@stridekin/core/calendar';
import {parseDecimal} from '@stridekin/core/numbers';
import {toGoal} from '@stridekin/core/plan/goals';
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

const goalTypeOf = ({type}: Draft) => (type === 'none' ? undefined : type);

export function metresOf({distance, distanceUnits}: Draft): number {
  return Math.round(toMetres(parseDecimal(distance) ?? 0, distanceUnits));
}

/** Until one is chosen: a Sunday that leaves the usual time for the distance. */
export function raceDateOf(draft: Draft, today: LocalDate): LocalDate {
  const type = goalTypeOf(draft);
  const weeks = (type && USUAL_WEEKS[type]) ?? 12;
  return draft.targetDate ?? addDays(mondayOf(today), weeks * 7 + 6);
}

/** The goal gets its id when it is saved. */
export function goalOf(draft: Draft, today: LocalDate): Goal | undefined {
  const type = goalTypeOf(draft);
  return (
    type &&
    toGoal({
      id: 'unsaved',
      type,
      raceDistanceM: metresOf(draft),
      targetDate: raceDateOf(draft, today),
      baselineWeeklyMin: parseDecimal(draft.minutes) ?? 0,
      daysAvailable: draft.days,
      newToRunning: draft.newToRunning,
    })
  );
}
