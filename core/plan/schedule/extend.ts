import {addDays, daysBetween, weekdayOf, type Weekday} from '../../calendar';
import {sum} from '../../numbers';
import {inPlanOrder, newSession} from '../sessions';
import type {Plan, PlanWeek} from '../types';
import {placeCardio} from './cardio';
import {placeConditioning} from './conditioning';
import {loadAfter, type Load} from './load';
import {sizeOf} from './split';
import type {WeekBrief} from './week';

/**
 * Builds the weeks that the outline lacks, up to `lastWeek`. The first of
 * them take the `opening` loads, and each later one follows from the last.
 */
export function extended(
  plan: Plan,
  opening: Load[] = [],
  lastWeek = plan.weeks,
): Plan {
  const {goal, rhythm} = plan;
  const firstWeekday = weekdayOf(plan.startDate);
  const dayOfWeek = (weekday: Weekday) => (weekday - firstWeekday + 7) % 7;
  const days = rhythm.days.map(dayOfWeek);
  const hardDays = rhythm.hardDays.map(dayOfWeek);
  const firstHardDay = daysBetween(plan.startDate, plan.hardFrom);

  const outline = [...plan.outline];
  const sessions = [...plan.sessions];

  function addWeek(number: number, load: Load): PlanWeek {
    const firstDay = (number - 1) * 7;
    const dateOf = (day: number) => addDays(plan.startDate, firstDay + day);
    const {phase, buildMin, level} = load;
    const brief: WeekBrief = {
      ...sizeOf(goal, load, outline),
      phase,
      buildMin,
      level,
      goal,
      days,
      hardDays: hardDays.filter(day => firstDay + day >= firstHardDay),
    };
    const cardio = placeCardio(brief);
    const ofWeek = [...cardio, ...placeConditioning(brief, cardio)].map(
      ({day, prescription}) => newSession(plan.id, dateOf(day), prescription),
    );
    sessions.push(...inPlanOrder(ofWeek));

    const minutes = cardio.map(placed => placed.prescription.targetMin);
    const targetMin = sum(minutes);
    const week = {
      number,
      startDate: dateOf(0),
      endDate: dateOf(6),
      phase,
      targetMin,
      longestMin: Math.max(...minutes),
      // Few days may hold less than was wanted; the next rise starts from that.
      buildMin: phase === 'build' || phase === 'return' ? targetMin : buildMin,
      level,
    };
    outline.push(week);
    return week;
  }

  let last = outline[outline.length - 1];
  for (const load of opening) {
    last = addWeek((last?.number ?? 0) + 1, load);
  }
  while (last && last.number < lastWeek) {
    last = addWeek(last.number + 1, loadAfter(plan, last));
  }
  return {...plan, outline, sessions};
}
