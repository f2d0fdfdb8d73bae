import type {Weekday} from '../../calendar';
import {usableDayCount} from '../goals';
import type {Goal, Rhythm} from '../types';
import {usualSessionCount} from './split';

const SATURDAY = 6;

function daysApart(a: Weekday, b: Weekday): number {
  const gap = Math.abs(a - b);
  return Math.min(gap, 7 - gap);
}

const clearance = (day: Weekday, others: Weekday[]) =>
  Math.min(...others.map(other => daysApart(day, other)));

/** The item that wins on the first criterion that tells any apart. */
function best<Item>(items: Item[], criteria: (item: Item) => number[]): Item {
  const entries = items.map(item => ({item, marks: criteria(item)}));
  return entries.reduce((leader, entry) => {
    const lead = entry.marks
      .map((mark, index) => mark - (leader.marks[index] ?? 0))
      .find(difference => difference !== 0);
    return lead !== undefined && lead > 0 ? entry : leader;
  }).item;
}

function rhythmAround(longDay: Weekday, goal: Goal, today: Weekday): Rhythm {
  const days = [longDay];
  const hardDays: Weekday[] = [];
  while (days.length < usableDayCount(goal)) {
    const next = best(
      goal.daysAvailable.filter(day => !days.includes(day)),
      day => [
        Math.min(clearance(day, days), 2),
        Number(day === today),
        -days.filter(other => daysApart(day, other) === 1).length,
        clearance(day, days),
        day,
      ],
    );
    if (clearance(next, [longDay, ...hardDays]) > 1) {
      hardDays.push(next);
    }
    days.push(next);
  }
  return {days, hardDays};
}

/**
 * Spreads sessions as widely as the days allow. It prefers room for a hard
 * day, then a long day at the weekend, then having something to do today.
 */
export function rhythmOf(goal: Goal, today: Weekday): Rhythm {
  const rhythms = goal.daysAvailable.map(day => rhythmAround(day, goal, today));
  const firstFew = Math.min(usualSessionCount(goal, goal.baselineWeeklyMin), 3);
  return best(rhythms, ({days, hardDays}) => {
    const [longDay = 0] = days;
    return [
      Math.min(hardDays.length, 1),
      Number(longDay >= SATURDAY),
      Number(days.slice(0, firstFew).includes(today)),
      longDay,
    ];
  });
}
