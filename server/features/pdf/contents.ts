import type {User} from '@stridekin/core/api/account';
import {PERIOD_BACKWARDS, type ReportPeriod} from '@stridekin/core/api/pdf';
import type {Workout} from '@stridekin/core/api/workouts';
import {addDays, type LocalDate} from '@stridekin/core/calendar';
import {fitnessOf, type Paces} from '@stridekin/core/fitness/paces';
import type {Plan, PlannedSession} from '@stridekin/core/plan/types';
import {lastDayOf} from '@stridekin/core/plan/weeks';
import {TIER_BENEFITS} from '@stridekin/core/tiers';
import {localDateAt} from '@stridekin/core/timeZone';
import type {Units} from '@stridekin/core/units';
import type {Database} from '../../db/database';
import {badRequest, notFound, upgradeNeeded} from '../../http/errors';
import {archivedSessions, findPlan} from '../plans/plans';
import {oldestOpenDateFor, openWorkoutsBetween} from '../workouts/historyLock';

const BEFORE_ANY_WORKOUT = '1969-12-31';

/** Whom a document is for, and when. */
export interface Addressee {
  name: string;
  units: Units;
  today: LocalDate;
}

export interface PlanContents extends Addressee {
  kind: 'plan';
  plan: Plan;
  from: LocalDate;
  to: LocalDate;
  /** Archived ones too. */
  sessions: PlannedSession[];
  paces: Paces | null;
}

export interface ReportContents extends Addressee {
  kind: 'report';
  from: LocalDate;
  to: LocalDate;
  workouts: Workout[];
  /** Says why the report starts later than was asked. */
  lockNote?: string;
}

const addresseeOf = (user: User, now: number): Addressee => ({
  name: user.displayName,
  units: user.units,
  today: localDateAt(now, user.timeZone),
});

export async function planContents(
  db: Database,
  user: User,
  now: number,
): Promise<PlanContents> {
  const plan = await findPlan(db, user, now);
  if (!plan) {
    throw notFound('plan');
  }
  // A plan that rolls on keeps the outline of its recent weeks only.
  const first = plan.outline[0]?.startDate ?? plan.startDate;
  const oldest = oldestOpenDateFor(user, now) ?? first;
  const from = first < oldest ? oldest : first;
  const archived = await archivedSessions(db, user.id, {
    from,
    to: addDays(plan.keptFrom, -1),
  });
  const addressee = addresseeOf(user, now);
  return {
    ...addressee,
    kind: 'plan',
    plan,
    from,
    to: plan.goal.targetDate ?? lastDayOf(plan),
    sessions: [...archived, ...plan.sessions],
    paces: fitnessOf(plan, addressee.today)?.paces ?? null,
  };
}

export async function reportContents(
  db: Database,
  user: User,
  period: ReportPeriod,
  now: number,
): Promise<ReportContents> {
  const addressee = addresseeOf(user, now);
  const {from: asked = BEFORE_ANY_WORKOUT, to = addressee.today} = period;
  const oldest = oldestOpenDateFor(user, now) ?? asked;
  const {name: tierName, historyDays} = TIER_BENEFITS[user.tier];
  const lockNote = `${tierName} opens the last ${historyDays} days. Earlier workouts open with ${TIER_BENEFITS.pro.name}.`;
  if (to < asked) {
    throw badRequest(PERIOD_BACKWARDS);
  }
  if (to < oldest) {
    throw upgradeNeeded(lockNote);
  }
  const workouts = await openWorkoutsBetween(db, user, asked, to, now);
  const start =
    asked < oldest
      ? {from: oldest, lockNote}
      : {from: period.from ?? workouts[0]?.date ?? to};
  return {...addressee, ...start, kind: 'report', to, workouts};
}
