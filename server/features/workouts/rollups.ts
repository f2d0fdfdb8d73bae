import type {Workout} from '@stridekin/core/api/workouts';
import {addDays, firstOfMonth, mondayOf} from '@stridekin/core/calendar';
import {sql} from 'kysely';
import type {Database} from '../../db/database';

type Day = Pick<Workout, 'userId' | 'date'>;

async function recountMonth(db: Database, {userId, date}: Day) {
  const month = firstOfMonth(date);
  await sql`
    with counted as (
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
      returning type)
    delete from month_totals
    where user_id = ${userId} and month = ${month}
      and type not in (select type from counted)`.execute(db);
}

async function recheckWeek(db: Database, {userId, date}: Day) {
  const monday = mondayOf(date);
  const nextMonday = addDays(monday, 7);
  const week = sql`datemultirange(daterange(${monday}, ${nextMonday}))`;
  const isActive = sql`exists (
    select from workouts
    where user_id = ${userId} and date >= ${monday} and date < ${nextMonday})`;
  await sql`
    insert into active_weeks (user_id, weeks)
    values (${userId}, case when ${isActive} then ${week} else '{}' end)
    on conflict (user_id) do update
    set weeks = active_weeks.weeks - ${week} + excluded.weeks`.execute(db);
}

/** Counts afresh from the live workouts, so that totals cannot drift. */
export async function recountAround(db: Database, day: Day): Promise<void> {
  await recountMonth(db, day);
  await recheckWeek(db, day);
}

export async function addBestEfforts(db: Database, workout: Workout) {
  const {id: workoutId, userId, date, bestEfforts} = workout;
  if (bestEfforts.length > 0) {
    await db
      .insertInto('bestEfforts')
      .values(bestEfforts.map(best => ({...best, workoutId, userId, date})))
      .execute();
  }
}

export async function replaceBestEfforts(db: Database, workout: Workout) {
  await db
    .deleteFrom('bestEfforts')
    .where('workoutId', '=', workout.id)
    .execute();
  await addBestEfforts(db, workout);
}
