import type {LocalDate} from '../calendar';
import {sum} from '../numbers';
import {coversDistance, type Activity} from '../workout/activity';
import {isRaceType} from './goals';
import {between, isCardio, lastChangeOf} from './sessions';
import type {Goal, Occasion, Plan, PlannedSession, PlanWorkout} from './types';

const ALSO_COMPLETED_BY: Partial<Record<PlannedSession['type'], Activity[]>> = {
  run: ['treadmill'],
  walk: ['treadmill', 'trek'],
};

export function completes(activity: Activity, {type}: PlannedSession) {
  return activity === type || !!ALSO_COMPLETED_BY[type]?.includes(activity);
}

function statusOf(session: PlannedSession, done: boolean, today: LocalDate) {
  if (done) {
    return 'done';
  }
  if (session.kind !== 'rest' && (session.waived || session.date < today)) {
    return 'skipped';
  }
  // A rebuild alters every later session; only easing and rest stand out.
  const cause = lastChangeOf(session)?.cause;
  const isEased = cause && cause !== 'rebuilding' && cause !== 'new_days';
  return isEased || session.kind === 'rest' ? 'adapted' : 'planned';
}

/**
 * Links each session to its day's longest matching workout. Links are never
 * stored, so edits, deletions, imports and late syncs need no further care.
 */
export function linkWorkouts(
  sessions: readonly PlannedSession[],
  workouts: readonly Pick<PlanWorkout, 'id' | 'type' | 'date' | 'movingS'>[],
  today: LocalDate,
): PlannedSession[] {
  const byDate = new Map<LocalDate, typeof workouts>();
  for (const workout of [...workouts].sort((a, b) => b.movingS - a.movingS)) {
    byDate.set(workout.date, [...(byDate.get(workout.date) ?? []), workout]);
  }
  return sessions.map(session => {
    const ofDay = byDate.get(session.date);
    const match = ofDay?.find(workout => completes(workout.type, session));
    const workoutId = match?.id ?? null;
    const status = statusOf(session, workoutId !== null, today);
    const same = status === session.status && workoutId === session.workoutId;
    return same ? session : {...session, status, workoutId};
  });
}

export function withProgress(plan: Plan, today: LocalDate): Plan {
  return {...plan, sessions: linkWorkouts(plan.sessions, plan.workouts, today)};
}

/** Statuses as the athlete saw them, though later workouts may have synced. */
export function withProgressAt(plan: Plan, {date, at}: Occasion): Plan {
  const earlier = plan.workouts.filter(
    workout =>
      workout.date < date || Date.parse(workout.startAt) <= Date.parse(at),
  );
  return {...plan, sessions: linkWorkouts(plan.sessions, earlier, date)};
}

/** Only running keeps legs used to running; any cardio serves health. */
export function countsToward(goal: Goal, {type}: PlanWorkout): boolean {
  return isRaceType(goal.type)
    ? type === 'run' || type === 'treadmill'
    : coversDistance(type);
}

/** The workouts that count toward the goal, planned or not. */
export function trainingBetween(plan: Plan, first: LocalDate, last: LocalDate) {
  return between(plan.workouts, first, last).filter(workout =>
    countsToward(plan.goal, workout),
  );
}

/** Training toward the goal, and the walks that a new runner's plan asked for. */
export function minutesDone(plan: Plan, first: LocalDate, last: LocalDate) {
  const linkedIds = between(plan.sessions, first, last)
    .filter(isCardio)
    .map(session => session.workoutId);
  const workouts = between(plan.workouts, first, last).filter(
    workout =>
      countsToward(plan.goal, workout) || linkedIds.includes(workout.id),
  );
  return Math.round(sum(workouts.map(workout => workout.movingS)) / 60);
}

/** The recording of the goal's race: a run on its day, of about its distance. */
export function raceRunOf(plan: Plan): PlanWorkout | undefined {
  const {targetDate, raceDistanceM} = plan.goal;
  if (!targetDate || !raceDistanceM) {
    return undefined;
  }
  return trainingBetween(plan, targetDate, targetDate).find(
    run => Math.abs((run.distanceM ?? 0) / raceDistanceM - 1) < 0.1,
  );
}
