import type {PersonalBest, Streak} from '../api/progress';
import {addDays, daysBetween, mondayOf, type LocalDate} from '../calendar';
import {EFFORTS} from '../track/bestEfforts';

/**
 * Weeks in a row with a workout. This week breaks the streak only once it is
 * over. `moreDates` are those of workouts that `known` may not include.
 */
export function streakWeeks(
  known: Streak | null,
  moreDates: LocalDate[],
  today: LocalDate,
): number {
  const streaks = moreDates
    .map(date => ({firstWeek: mondayOf(date), lastWeek: mondayOf(date)}))
    .concat(known ?? []);
  const covering = (week: LocalDate) =>
    streaks.find(one => one.firstWeek <= week && week <= one.lastWeek);

  const thisWeek = mondayOf(today);
  const newest = covering(thisWeek) ? thisWeek : addDays(thisWeek, -7);
  let week = newest;
  for (let streak = covering(week); streak; streak = covering(week)) {
    week = addDays(streak.firstWeek, -7);
  }
  return daysBetween(week, newest) / 7;
}

/** The fastest at each distance. Of equal times, the earlier stands. */
export function fastestOf(candidates: PersonalBest[]): PersonalBest[] {
  const ranked = [...candidates].sort(
    (a, b) => a.elapsedS - b.elapsedS || daysBetween(b.date, a.date),
  );
  return EFFORTS.flatMap(
    effort => ranked.find(best => best.effort === effort) ?? [],
  );
}
