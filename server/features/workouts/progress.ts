import type {
  MonthTotal,
  PersonalBest,
  Streak,
} from '@stridekin/core/api/progress';
import {addDays, mondayOf, type LocalDate} from '@stridekin/core/calendar';
import {EFFORTS} from '@stridekin/core/track/bestEfforts';
import {sql} from 'kysely';
import type {Database} from '../../db/database';

/** The fastest ever at each distance: one index look-up apiece. */
export async function personalBests(
  db: Database,
  userId: string,
): Promise<PersonalBest[]> {
  const {rows} = await sql<PersonalBest>`
    select best.*
    from unnest(${EFFORTS}::text[]) as wanted, lateral (
      select effort, distance_m, elapsed_s, workout_id, date
      from best_efforts
      where user_id = ${userId} and effort = wanted
      order by elapsed_s, date
      limit 1
    ) as best
    order by distance_m`.execute(db);
  return rows;
}

/** The run of active weeks that reaches this week or the last. */
export async function livingStreak(
  db: Database,
  userId: string,
  today: LocalDate,
): Promise<Streak | null> {
  const lastMonday = addDays(mondayOf(today), -7);
  const {rows} = await sql<Streak>`
    select lower(streak) as first_week, upper(streak) - 7 as last_week
    from active_weeks, unnest(weeks) as streak
    where user_id = ${userId}
      and streak && daterange(${lastMonday}, ${today}, '[]')`.execute(db);
  return rows[0] ?? null;
}

export function monthTotalsOf(
  db: Database,
  userId: string,
  year: number,
): Promise<MonthTotal[]> {
  return db
    .selectFrom('monthTotals')
    .select(['month', 'type', 'count', 'distanceM', 'movingS'])
    .where('userId', '=', userId)
    .where('month', '>=', `${year}-01-01`)
    .where('month', '<=', `${year}-12-01`)
    .orderBy('month')
    .execute();
}
