import type {ListedWorkout} from '../api/workouts';
import {daysBetween, mondayOf, type LocalDate} from '../calendar';
import {addUp, tallyOf} from './totals';

/** Newest week first. Within a week, the workouts keep their order. */
export function groupByWeek<Item extends ListedWorkout>(workouts: Item[]) {
  const weeks = new Map<LocalDate, Item[]>();
  for (const workout of workouts) {
    const monday = mondayOf(workout.date);
    weeks.set(monday, [...(weeks.get(monday) ?? []), workout]);
  }
  return [...weeks]
    .map(([monday, items]) => ({
      monday,
      items,
      totals: addUp(items.map(tallyOf)),
    }))
    .sort((a, b) => daysBetween(a.monday, b.monday));
}
