import type {User} from '@stridekin/core/api/account';
import {addDays, daysBetween, type LocalDate} from '@stridekin/core/calendar';
import {EFFORT_COUNTS_DAYS, RACE_EFFORT} from '@stridekin/core/fitness/paces';
import {planOn, splitOffArchive} from '@stridekin/core/plan/adapt/advance';
import {linkWorkouts} from '@stridekin/core/plan/progress';
import {inPlanOrder} from '@stridekin/core/plan/sessions';
import {fromSources, toStored} from '@stridekin/core/plan/stored';
import type {Plan} from '@stridekin/core/plan/types';
import {localDateAt} from '@stridekin/core/timeZone';
import {sql} from 'kysely';
import {withLock, type Database} from '../../db/database';
import {prepare} from '../../db/prepare';
import {workoutsBetween} from '../workouts/queries';

/** A read stores nothing about days this recent: their workouts may yet sync. */
const UNSETTLED_DAYS = 14;

export function withPlanLock<Result>(
  db: Database,
  userId: string,
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return withLock(db, `plan:${userId}`, work);
}

interface Sources {
  asOf: LocalDate;
  /** `PlanSources` as text, which the app is sent without it being parsed. */
  json: string;
}

const selectSources = prepare(
  (db, {userId, effortsFrom}: {userId: string; effortsFrom: LocalDate}) =>
    sql<Sources>`
      select plan ->> 'asOf' as as_of, json_build_object('plan', plan, 'workouts', (
        select coalesce(json_agg(recent order by date, "startAt", id), '[]')
        from (
          select id, type, date, effort, start_at as "startAt",
            moving_s as "movingS", distance_m as "distanceM",
            best_efforts as "bestEfforts"
          from workouts
          where user_id = plans.user_id
            and date >= least(kept_from, ${effortsFrom})
            and (date >= kept_from or (type = 'run' and effort >= ${RACE_EFFORT}))
        ) recent
      ))::text as json
      from plans where user_id = ${userId}
    `.compile(db),
);

async function readSources(db: Database, userId: string, today: LocalDate) {
  const effortsFrom = addDays(today, -EFFORT_COUNTS_DAYS);
  const [sources] = await selectSources(db, {userId, effortsFrom});
  return sources;
}

const parseSources = ({json}: Sources) => fromSources(JSON.parse(json));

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
    return readSources(transaction, userId, today);
  });
}

/** Not for use inside a transaction, and neither is `findPlan`. */
export async function findSources(
  db: Database,
  userId: string,
  today: LocalDate,
) {
  const sources = await readSources(db, userId, today);
  const isBehind =
    sources && daysBetween(sources.asOf, today) >= UNSETTLED_DAYS + 7;
  return isBehind ? settlePlan(db, userId, today) : sources;
}

/** The user's plan as it stands now. */
export async function findPlan(
  db: Database,
  user: Pick<User, 'id' | 'timeZone'>,
  now: number,
): Promise<Plan | undefined> {
  const today = localDateAt(now, user.timeZone);
  const sources = await findSources(db, user.id, today);
  return sources && planOn(parseSources(sources), today);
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
