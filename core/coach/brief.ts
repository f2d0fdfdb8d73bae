import type {Workout} from '../api/workouts';
import {addDays, daysBetween} from '../calendar';
import {formatDateRange} from '../dateText';
import {formatForecast, OUTLOOK_NAMES, outlookOf} from '../fitness/outlook';
import {
  describeEvidence,
  fitnessOf,
  PACE_NAMES,
  type Paces,
  type PaceZone,
} from '../fitness/paces';
import {canBeEased} from '../plan/edits';
import {between, isCardio, isOpen} from '../plan/sessions';
import type {Plan, PlannedSession} from '../plan/types';
import {weekOn} from '../plan/weeks';
import {
  explainChange,
  formatPaceRange,
  goalLine,
  PHASE_NAMES,
  summaryOf,
  titleOf,
} from '../plan/wording';
import {readinessOn} from '../readiness/score';
import {TIER_BENEFITS} from '../tiers';
import type {Units} from '../units';
import {describeTotals, describeWorkout} from '../workout/figures';
import {dayName, goodDaysFor, sessionName, sessionsAhead} from './proposals';
import {reviewLastWeek} from './review';
import {totalsOfWeek, type Training} from './training';

const MOST_WORKOUTS = 10;

function briefSession(
  session: PlannedSession,
  plan: Plan,
  paces: Paces | null,
  {today, units}: Training,
) {
  const canMove = isOpen(session) && isCardio(session);
  return {
    name: sessionName(session),
    title: titleOf(session),
    date: session.date,
    minutes: session.targetMin,
    status: session.status,
    how: isCardio(session) ? summaryOf(session, paces, units) : undefined,
    change: explainChange(session),
    isOpen: isOpen(session),
    canBeEased: canBeEased(session),
    goodDays: canMove ? goodDaysFor(session, plan, today) : [],
  };
}

function briefPlan(plan: Plan, training: Training) {
  const {today, units} = training;
  const {status, reasons, forecast} = outlookOf(plan, today);
  const fitness = fitnessOf(plan, today);
  const readiness = readinessOn(plan, today);
  const phase = weekOn(plan, today)?.phase;
  return {
    goal: goalLine(plan, today, units),
    phase: phase && PHASE_NAMES[phase],
    outlook: `${OUTLOOK_NAMES[status]}. ${reasons.join(' ')}`,
    forecast: forecast && formatForecast(forecast),
    paces: fitness && {
      ranges: Object.entries(fitness.paces).map(
        ([zone, range]) =>
          `${PACE_NAMES[zone as PaceZone]} ${formatPaceRange(range, units)}`,
      ),
      source: describeEvidence(fitness, units),
    },
    readiness:
      readiness &&
      `${readiness.score} out of 100. ${readiness.headline}. ${readiness.detail}`,
    injury: plan.injury,
    sessions: sessionsAhead(plan, today).map(session =>
      briefSession(session, plan, fitness?.paces ?? null, training),
    ),
  };
}

/** Figures only: a title or a note could name a person or a place. */
function briefWorkout(workout: Workout, units: Units): string {
  const {date, type, effort, avgHr} = workout;
  const parts = [
    `${type} on ${dayName(date)}: ${describeWorkout(workout, units)}`,
    effort && `effort ${effort}/10`,
    avgHr && `${Math.round(avgHr)} bpm`,
  ];
  return parts.filter(Boolean).join(' · ');
}

/** What the coach is told about the athlete. Lists run newest first. */
export function briefOf(training: Training) {
  const {today, units, tier, plan} = training;
  const {coachLookBackDays: lookBackDays, weeklyReview} = TIER_BENEFITS[tier];
  const recent = between(
    training.workouts,
    addDays(today, 1 - lookBackDays),
    today,
  ).sort((a, b) => Date.parse(b.startAt) - Date.parse(a.startAt));
  const oldest = recent[recent.length - 1];
  const weekCount = oldest
    ? Math.floor(daysBetween(oldest.date, today) / 7) + 1
    : 0;
  return {
    today,
    units,
    lookBackDays,
    plan: plan && briefPlan(plan, training),
    review: weeklyReview ? reviewLastWeek(training) : undefined,
    weeks: Array.from({length: weekCount}, (_, weeksAgo) => {
      const first = addDays(today, -6 - 7 * weeksAgo);
      const totals = describeTotals(totalsOfWeek(training, first), units);
      return `${formatDateRange(first, addDays(first, 6))}: ${totals}`;
    }),
    workouts: recent
      .slice(0, MOST_WORKOUTS)
      .map(workout => briefWorkout(workout, units)),
  };
}

export type Brief = ReturnType<typeof briefOf>;
export type BriefPlan = ReturnType<typeof briefPlan>;
export type BriefSession = ReturnType<typeof briefSession>;
