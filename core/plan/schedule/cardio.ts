// Which days of a week are long, hard, easy or walked, and for how many minutes.
import {clamp} from '../../numbers';
import {SHORT_DAY_MIN, SHORT_DAYS} from '../limits';
import {
  easyRun,
  hardRun,
  isStillNew,
  longestSession,
  NEW_RUNNER_LEVELS,
  runWithStrides,
  walk,
} from './outings';
import {shareOut} from './split';
import type {Placed, WeekBrief} from './week';

const HARD_FROM_WEEKLY_MIN = 60;
const NEW_RUNNER_RUNS = 3;
const RACE_WEEK_RUN_MIN = 60;
const SHORTEST_HARD_MIN = 15;

/** The days on which a race plan runs. On its other days it walks. */
function runDaysOf({goal, level, count, days}: WeekBrief): number[] {
  const earned = Math.max(0, Math.floor((level - NEW_RUNNER_LEVELS) / 2));
  const most = goal.newToRunning ? NEW_RUNNER_RUNS + earned : count;
  return days.slice(0, Math.min(count, most));
}

function hardDaysOf(week: WeekBrief, runDays: number[]): number[] {
  const {goal, phase, level} = week;
  const isReady =
    goal.targetDate !== null &&
    runDays.length >= 3 &&
    week.buildMin >= HARD_FROM_WEEKLY_MIN &&
    !isStillNew(week);
  if (!isReady) {
    return [];
  }
  const most = runDays.length >= 5 && phase === 'build' && level >= 2 ? 2 : 1;
  return week.hardDays.filter(day => runDays.includes(day)).slice(0, most);
}

function trainingWeek(week: WeekBrief): Placed[] {
  const {goal, longestMin} = week;
  const [longDay = 0, ...otherDays] = week.days.slice(0, week.count);
  const runDays = runDaysOf(week);
  const hardDays = hardDaysOf(week, runDays);
  const slots = otherDays.map((day, rank) => ({
    day,
    rank,
    // Days that were added last sit next to others, so they are kept shorter.
    weight: (hardDays.includes(day) ? 25 : 20) - rank,
    mostMin: longestMin,
  }));

  function prescribe(day: number, rank: number, minutes: number) {
    if (goal.type === 'habit_walk') {
      return walk(week, minutes, rank < 2);
    }
    if (goal.type === 'health') {
      // The first of the other days lies farthest from the long one.
      return rank === 0 && week.count > 2
        ? easyRun(week, minutes)
        : walk(week, minutes, rank < 3);
    }
    if (!runDays.includes(day)) {
      return walk(week, minutes);
    }
    if (hardDays.includes(day) && minutes >= SHORTEST_HARD_MIN) {
      const turn = {index: hardDays.indexOf(day), of: hardDays.length};
      return hardRun(week, minutes, turn);
    }
    // Two runs leave no room for a hard one, so strides supply some speed.
    return (week.count === 2 ? runWithStrides : easyRun)(week, minutes);
  }

  return [
    {day: longDay, prescription: longestSession(week)},
    ...shareOut(week.totalMin - longestMin, slots).map(({slot, minutes}) => ({
      day: slot.day,
      prescription: prescribe(slot.day, slot.rank, minutes),
    })),
  ];
}

/** Runs shrink towards race day, and the middle one has strides. */
function raceWeek(week: WeekBrief): Placed[] {
  const runDays = runDaysOf(week).sort();
  const stridesDay = runDays[Math.floor((runDays.length - 1) / 2)];
  // Earlier runs take up what the last days cannot hold, within reason.
  const earlyMin = clamp(RACE_WEEK_RUN_MIN, week.longestMin, week.allowedMin);
  const followsHardDay = (day: number) => day === 0 && week.hardDays[0] === 6;
  const slots = week.days
    .slice(0, week.count)
    .sort()
    .map(day => ({
      day,
      weight: followsHardDay(day) ? 4 : 10 - day,
      mostMin: day >= 7 - SHORT_DAYS ? SHORT_DAY_MIN : earlyMin,
    }));
  return shareOut(week.totalMin, slots).map(({slot: {day}, minutes}) => {
    const run = day === stridesDay ? runWithStrides : easyRun;
    return {
      day,
      prescription: (runDays.includes(day) ? run : walk)(week, minutes),
    };
  });
}

export function placeCardio(week: WeekBrief): Placed[] {
  return week.phase === 'race' ? raceWeek(week) : trainingWeek(week);
}
