import type {LocalDate, Weekday} from '../calendar';
import {formatDate} from '../dateText';
import type {Paces, SpeedRange} from '../fitness/paces';
import {capitalise} from '../text';
import {
  formatMinutes,
  formatPace,
  formatStopwatch,
  paceFigure,
  type Units,
} from '../units';
import {goalName} from './goals';
import {SESSION_KINDS} from './kinds';
import {lastChangeOf, originalOf} from './sessions';
import {mainEffortOf} from './steps';
import type {
  ChangeCause,
  Phase,
  Plan,
  PlannedSession,
  PlanWeek,
  Prescription,
  StepEffort,
} from './types';
import {weekOn} from './weeks';

export const PHASE_NAMES: Record<Phase, string> = {
  lead_in: 'Getting started',
  build: 'Build',
  cut: 'Recovery',
  taper: 'Taper',
  race: 'Race week',
  return: 'Easing back',
};

export const WEEKDAY_NAMES: Record<Weekday, string> = {
  1: 'Monday',
  2: 'Tuesday',
  3: 'Wednesday',
  4: 'Thursday',
  5: 'Friday',
  6: 'Saturday',
  7: 'Sunday',
};

const EFFORT_WORDS: Record<StepEffort, string> = {
  walk: 'comfortable walk',
  brisk: 'fast walk',
  jog: 'gentle jog',
  easy: 'easy enough to chat',
  threshold: 'comfortably hard',
  interval: 'hard but controlled',
  stride: 'quick and relaxed',
  exercise: '40 s of work, then rest',
  stretch: 'gently, without pain',
};

const CHANGE_REASONS: Record<ChangeCause, string> = {
  low_readiness: 'Your readiness was low, so the hard work can wait.',
  injury: 'You reported an injury, so this is a rest day until you clear it.',
  eased: 'You chose to take it easier.',
  return: 'You are coming back from a break, so two weeks stay gentle.',
  rebuilding: 'The plan builds up again from where you restarted.',
  new_days: 'You changed your training days.',
  recovery: 'This follows a hard or long run, so it stays easy.',
};

export const titleOf = ({kind}: Prescription) => SESSION_KINDS[kind].title;
export const purposeOf = ({kind}: Prescription) => SESSION_KINDS[kind].purpose;

/** "Intervals · 24 min", or "Rest". */
export function headlineOf(session: Prescription): string {
  return session.kind === 'rest'
    ? titleOf(session)
    : `${titleOf(session)} · ${formatMinutes(session.targetMin)}`;
}

/** "Thursday’s intervals". */
export function nameWithDay(session: PlannedSession): string {
  const weekday = formatDate(session.date, 'weekdayLong');
  return `${weekday}’s ${titleOf(session).toLowerCase()}`;
}

/** "45 s", "90 s", "2 min" or "6:30 min". */
export function formatStepTime(seconds: number): string {
  if (seconds % 60 === 0) {
    return formatMinutes(seconds / 60);
  }
  return seconds < 120 ? `${seconds} s` : `${formatStopwatch(seconds)} min`;
}

/** "6:30–7:05 /km". */
export function formatPaceRange(range: SpeedRange, units: Units): string {
  const fast = paceFigure(range.fastMps, units);
  return `${fast}–${formatPace(range.slowMps, units)}`;
}

/** The athlete's speeds for an effort, where it has any and they are known. */
export function speedsFor(effort: StepEffort, paces: Paces | null) {
  const paced =
    effort === 'easy' || effort === 'threshold' || effort === 'interval';
  return paced && paces ? paces[effort] : null;
}

/** "5:30–5:45 /km" once paces are known, and "Comfortably hard" until then. */
export function targetOf(
  {effort}: {effort: StepEffort},
  paces: Paces | null,
  units: Units,
): string {
  const speeds = speedsFor(effort, paces);
  return speeds
    ? formatPaceRange(speeds, units)
    : capitalise(EFFORT_WORDS[effort]);
}

/** The session in a line: "4 × 2 min at 5:30–5:45 /km, 90 s jog between". */
export function summaryOf(
  session: Prescription,
  paces: Paces | null,
  units: Units,
): string {
  const effort = mainEffortOf(session);
  if (!effort) {
    return purposeOf(session);
  }
  if (effort === 'exercise' || effort === 'stretch') {
    return 'A minute an exercise, no equipment';
  }
  if (!session.repeats) {
    return targetOf({effort}, paces, units);
  }
  const {count, workS, restS} = session.repeats;
  const speeds = speedsFor(effort, paces);
  const how = speeds
    ? `at ${formatPaceRange(speeds, units)}`
    : EFFORT_WORDS[effort];
  const pause = effort === 'jog' || effort === 'brisk' ? 'walk' : 'jog';
  const work = `${formatStepTime(workS)} ${how}`;
  const rest = `${formatStepTime(restS)} ${pause} between`;
  return count === 1 ? work : `${count} × ${work}, ${rest}`;
}

/** Why the session changed and what it was; undefined when it never did. */
export function explainChange(session: PlannedSession) {
  const change = lastChangeOf(session);
  return (
    change && {
      why: CHANGE_REASONS[change.cause],
      was: headlineOf(originalOf(session)),
    }
  );
}

/** "Week 3 of 8", "Week 14" in a plan that rolls on, or "Getting started". */
export function weekName(plan: Plan, week: PlanWeek): string {
  if (week.phase === 'lead_in') {
    return PHASE_NAMES.lead_in;
  }
  const ofAll = plan.goal.targetDate ? ` of ${plan.weeks}` : '';
  return `Week ${week.number}${ofAll}`;
}

/** "5K on 28 March · week 3 of 8". */
export function goalLine(plan: Plan, today: LocalDate, units: Units): string {
  const {targetDate} = plan.goal;
  const name = goalName(plan.goal, units);
  if (targetDate === today) {
    return `${name} · race day`;
  }
  const goal = targetDate
    ? `${name} on ${formatDate(targetDate, 'long')}`
    : name;
  const week = weekOn(plan, today);
  return week ? `${goal} · ${weekName(plan, week).toLowerCase()}` : goal;
}
