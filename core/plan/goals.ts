import {daysBetween, type LocalDate} from '../calendar';
import {toUnits, type Units} from '../units';
import type {Goal, GoalType} from './types';

export const FEWEST_WEEKLY_MIN = 10;
export const STARTER_WEEKLY_MIN = 30;
export const MOST_DAILY_MIN = 120;
export const FEWEST_RACE_WEEKS = 4;
export const MOST_RACE_WEEKS = 104;

interface Limits {
  weeklyCapMin: number;
  sessionCapMin: number;
}

interface RaceClass extends Limits {
  type: GoalType;
  distanceM: number;
  /** The run that shows an athlete to be ready for the distance. */
  readyRunMin: number;
  /** Trained for with longer long runs, and more tempo than intervals. */
  endurance: boolean;
}

const ROLLING_LIMITS: Limits = {weeklyCapMin: 190, sessionCapMin: 60};

export const RACE_CLASSES: readonly RaceClass[] = [
  {
    type: 'race_5k',
    distanceM: 5000,
    weeklyCapMin: 180,
    sessionCapMin: 75,
    readyRunMin: 30,
    endurance: false,
  },
  {
    type: 'race_10k',
    distanceM: 10_000,
    weeklyCapMin: 240,
    sessionCapMin: 90,
    readyRunMin: 50,
    endurance: false,
  },
  {
    type: 'race_half',
    distanceM: 21_098,
    weeklyCapMin: 300,
    sessionCapMin: 135,
    readyRunMin: 90,
    endurance: true,
  },
  {
    type: 'race_marathon',
    distanceM: 42_195,
    weeklyCapMin: 450,
    sessionCapMin: 180,
    readyRunMin: 150,
    endurance: true,
  },
];

export const GOAL_NAMES: Record<GoalType, string> = {
  habit_walk: 'A daily walk habit',
  health: 'General health',
  race_5k: '5K',
  race_10k: '10K',
  race_half: 'Half marathon',
  race_marathon: 'Marathon',
  race_other: 'Another distance',
};

export const isRaceType = (type: GoalType) => type.startsWith('race_');

/** The nearest standard distance; undefined for a goal that is not a race. */
export function raceClassOf({raceDistanceM}: Goal): RaceClass | undefined {
  if (raceDistanceM === null) {
    return undefined;
  }
  const gap = (race: RaceClass) => Math.abs(race.distanceM - raceDistanceM);
  return RACE_CLASSES.reduce((a, b) => (gap(b) <= gap(a) ? b : a));
}

/** "Half marathon", or "15 km race" for another distance. */
export function goalName({type, raceDistanceM}: Goal, units: Units): string {
  if (type !== 'race_other' || raceDistanceM === null) {
    return GOAL_NAMES[type];
  }
  return `${Number(toUnits(raceDistanceM, units).toFixed(1))} ${units} race`;
}

/** Race plans keep one day a week for rest. */
export function usableDayCount(goal: Pick<Goal, 'type' | 'daysAvailable'>) {
  return Math.min(goal.daysAvailable.length, isRaceType(goal.type) ? 6 : 7);
}

/** The caps of the goal's class, raised to fit what the athlete does already. */
export function limitsOf(goal: Goal): Limits {
  const limits = raceClassOf(goal) ?? ROLLING_LIMITS;
  const evenShare = Math.ceil(goal.baselineWeeklyMin / usableDayCount(goal));
  return {
    weeklyCapMin: Math.max(limits.weeklyCapMin, goal.baselineWeeklyMin),
    sessionCapMin: Math.max(limits.sessionCapMin, evenShare),
  };
}

export function raceDateProblem(date: LocalDate, today: LocalDate) {
  const days = daysBetween(today, date);
  if (days < FEWEST_RACE_WEEKS * 7) {
    return `Choose a race date at least ${FEWEST_RACE_WEEKS} weeks away, so that there is time to build up and taper.`;
  }
  if (Math.floor(days / 7) > MOST_RACE_WEEKS) {
    return 'Choose a race date within the next two years.';
  }
  return undefined;
}

export function daysProblem(
  goal: Pick<Goal, 'type' | 'daysAvailable' | 'baselineWeeklyMin'>,
) {
  const days = usableDayCount(goal);
  if (days === 0) {
    return 'Choose at least one day.';
  }
  if (goal.baselineWeeklyMin > days * MOST_DAILY_MIN) {
    return `${goal.baselineWeeklyMin} minutes a week would be over ${MOST_DAILY_MIN} minutes a day. Choose more days, or start with fewer minutes.`;
  }
  return undefined;
}

type Stated = 'id' | 'type' | 'daysAvailable' | 'baselineWeeklyMin';
export type GoalAnswers = Pick<Goal, Stated> &
  Partial<Pick<Goal, 'raceDistanceM' | 'targetDate' | 'newToRunning'>>;

/** Fewer weekly minutes than this suggest someone who is new to running. */
const SEASONED_WEEKLY_MIN = 45;

function seemsNewToRunning(type: GoalType, weeklyMin: number) {
  return type === 'health' || weeklyMin < SEASONED_WEEKLY_MIN;
}

/** Fills in what the answers imply, and drops what the type has no use for. */
export function toGoal(answers: GoalAnswers): Goal {
  const {id, type, baselineWeeklyMin} = answers;
  const standard = RACE_CLASSES.find(race => race.type === type);
  const raceDistanceM = standard?.distanceM ?? answers.raceDistanceM ?? null;
  return {
    id,
    type,
    raceDistanceM: isRaceType(type) ? raceDistanceM : null,
    targetDate: isRaceType(type) ? (answers.targetDate ?? null) : null,
    daysAvailable: [...new Set(answers.daysAvailable)].sort(),
    baselineWeeklyMin,
    newToRunning:
      answers.newToRunning ?? seemsNewToRunning(type, baselineWeeklyMin),
    status: 'active',
  };
}
