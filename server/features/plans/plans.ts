import type {User} from '@stridekin/core/api/account';
import {addDays, daysBetween, type LocalDate} from '@stridekin/core/calendar';
import {EFFORT_COUNTS_DAYS, RACE_EFFORT} from '@stridekin/core/fitness/paces';
import {planOn, splitOffArchive} from '@stridekin/core/plan/adapt/advance';
import {linkWorkouts} from '@stridekin/core/plan/progress';
import {inPlanOrder} from '@stridekin/core/plan/sessions';
import type {Plan} from '@stridekin/core/plan/types';
import {localDateAt} from '@stridekin/core/timeZone';
import {sql} from 'kysely';
import {withLock, type Database} from '../../db/database';
import {Derived} from '../../http/Derived';
import {workoutsBetween} from '../workouts/queries';
import {fromStored, toStored} from './storedPlan';

/** A read stores nothing about days this recent: their workouts may yet sync. */
const UNSETTLED_DAYS = 14;

export function withPlanLock<Result>(
  db: Database,
  userId: string,
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return withLock(db, `plan:${userId}`, work);
}

/** The stored plan and the workouts that bear on it, both as JSON text. */
interface PlanSources {
  plan: string;
  workouts: string;
}

async function readSources(db: Database, userId: string, today: LocalDate) {
  const effortsFrom = addDays(today, -EFFORT_COUNTS_DAYS);
  const {rows} = await sql<PlanSources>`
    select plan::text, (
      select coalesce(json_agg(recent order by date, "startAt", id), '[]')::text
      from (
        select id, type, date, effort, start_at as "startAt",
          moving_s as "movingS", distance_m as "distanceM",
          best_efforts as "bestEfforts"
        from workouts
        where user_id = plans.user_id
          and date >= least(kept_from, ${effortsFrom})
          and (date >= kept_from or (type = 'run' and effort >= ${RACE_EFFORT}))
      ) recent
    ) as workouts
    from plans where user_id = ${userId}
  `.execute(db);
  return rows[0];
}

const parseSources = ({plan, workouts}: PlanSources) =>
  fromStored(JSON.parse(plan), JSON.parse(workouts));

export async function loadPlan(
  db: Database,
  userId: string,
  today: LocalDate,
): Promise<Plan | null> {
  const sources = await readSources(db, userId, today);
  return sources ? parseSources(sources) : null;
}

/** Call it under the plan lock. */
export async function storePlan(db: Database, userId: string, plan: Plan) {
  const {recent, archived} = splitOffArchive(plan);
  const row = {
    keptFrom: recent.keptFrom,
    plan: JSON.stringify(toStored(recent)),
  };
  await db
    .insertInto('plans')
    .values({userId, ...row})
    .onConflict(known => known.column('userId').doUpdateSet(row))
    .execute();
  if (archived.length > 0) {
    const rows = archived.map(session => ({
      userId,
      date: session.date,
      session: JSON.stringify(session),
    }));
    await db.insertInto('pastSessions').values(rows).execute();
  }
}

/** Catches the stored plan up, so that reads never replay more than weeks. */
function settlePlan(db: Database, userId: string, today: LocalDate) {
  return withPlanLock(db, userId, async transaction => {
    const stored = await loadPlan(transaction, userId, today);
    if (stored) {
      const settled = planOn(stored, addDays(today, -UNSETTLED_DAYS));
      await storePlan(transaction, userId, settled);
    }
    return loadPlan(transaction, userId, today);
  });
}

/** The user's plan as it stands now. Not for use inside a transaction. */
export async function derivePlan(
  db: Database,
  user: Pick<User, 'id' | 'timeZone'>,
  now: number,
): Promise<Derived<Plan> | undefined> {
  const today = localDateAt(now, user.timeZone);
  const sources = await readSources(db, user.id, today);
  if (!sources) {
    return undefined;
  }
  return new Derived([today, sources.plan, sources.workouts], async () => {
    const stored = parseSources(sources);
    const isBehind = daysBetween(stored.asOf, today) >= UNSETTLED_DAYS + 7;
    const settled = isBehind ? await settlePlan(db, user.id, today) : null;
    return planOn(settled ?? stored, today);
  });
}

/** As `derivePlan`, worked out at once. */
export async function findPlan(
  db: Database,
  user: Pick<User, 'id' | 'timeZone'>,
  now: number,
): Promise<Plan | undefined> {
  const derived = await derivePlan(db, user, now);
  return derived?.workOut();
}

export async function archivedSessions(
  db: Database,
  userId: string,
  {from, to}: {from: LocalDate; to: LocalDate},
) {
  const rows = await db
    .selectFrom('pastSessions')
    .select('session')
    .where('userId', '=', userId)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .execute();
  const sessions = inPlanOrder(rows.map(row => row.session));
  const workouts = await workoutsBetween(db, userId, from, to);
  return linkWorkouts(sessions, workouts, addDays(to, 1));
}
