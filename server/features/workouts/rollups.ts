import type {Workout} from '@stridekin/core/api/workouts';
import {addDays, firstOfMonth, mondayOf} from '@stridekin/core/calendar';
import {sql} from 'kysely';
import type {Database} from '../../db/database';

type Day = Pick<Workout, 'userId' | 'date'>;

function monthRecount({userId, date}: Day) {
  const month = firstOfMonth(date);
  return sql`
    counted as (
      insert into month_totals (user_id, month, type, count, distance_m, moving_s)
      select user_id, ${month}, type,
        count(*), coalesce(sum(distance_m), 0), sum(moving_s)
      from workouts
      where user_id = ${userId}
        and date >= ${month} and date < ${firstOfMonth(date, 1)}
      group by user_id, type
      on conflict (user_id, month, type) do update
      set (count, distance_m, moving_s) =
        (excluded.count, excluded.distance_m, excluded.moving_s)
      returning type),
    emptied as (
      delete from month_totals
      where user_id = ${userId} and month = ${month}
        and type not in (select type from counted))`;
}

function weekRecheck({userId, date}: Day) {
  const monday = mondayOf(date);
  const nextMonday = addDays(monday, 7);
  const week = sql`datemultirange(daterange(${monday}, ${nextMonday}))`;
  const isActive = sql`exists (
    select from workouts
    where user_id = ${userId} and date >= ${monday} and date < ${nextMonday})`;
  return sql`
    insert into active_weeks (user_id, weeks)
    values (${userId}, case when ${isActive} then ${week} else '{}' end)
    on conflict (user_id) do update
    set weeks = active_weeks.weeks - ${week} + excluded.weeks`;
}

/** Counts afresh from the live workouts, so that totals cannot drift. */
export async function recountAround(db: Database, day: Day): Promise<void> {
  await sql`with ${monthRecount(day)} ${weekRecheck(day)}`.execute(db);
}

/** Null for a workout that has none. */
export function bestEffortsInsert(db: Database, workout: Workout) {
  const {id: workoutId, userId, date, bestEfforts} = workout;
  if (bestEfforts.length === 0) {
    return null;
  }
  return db
    .insertInto('bestEfforts')
    .values(bestEfforts.map(best => ({...best, workoutId, userId, date})))
    .onConflict(known => known.doNothing());
}

export async function replaceBestEfforts(db: Database, workout: Workout) {
  await db
    .deleteFrom('bestEfforts')
    .where('workoutId', '=', workout.id)
    .execute();
  await bestEffortsInsert(db, workout)?.execute();
}
