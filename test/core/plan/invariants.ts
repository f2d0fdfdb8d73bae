import assert from 'node:assert/strict';
import {addDays, daysBetween, weekdayOf} from '@stridekin/core/calendar';
import {sum} from '@stridekin/core/numbers';
import {raceClassOf} from '@stridekin/core/plan/goals';
import {
  between,
  cardioMinutes,
  isCardio,
  isHard,
} from '@stridekin/core/plan/sessions';
import {stepsOf} from '@stridekin/core/plan/steps';

// The figures are stated again here, so that a slip in core cannot hide.
const CAPS = {
  rolling: {week: 190, session: 60},
  race_5k: {week: 180, session: 75},
  race_10k: {week: 240, session: 90},
  race_half: {week: 300, session: 135},
  race_marathon: {week: 450, session: 180},
};

const capsOf = goal => CAPS[raceClassOf(goal)?.type ?? 'rolling'];
const percent = (minutes, share) => Math.floor((minutes * share) / 100);
const longest = sessions => Math.max(0, ...sessions.map(s => s.targetMin));
const runsIn = sessions => sessions.filter(({type}) => type === 'run');
const sessionsIn = (plan, week) =>
  between(plan.sessions, week.startDate, week.endDate);

export const fullWeeks = plan => plan.outline.filter(week => week.number > 0);

export const weeklyMinutes = plan =>
  fullWeeks(plan).map(week => cardioMinutes(sessionsIn(plan, week)));

/** Holds for any run of weeks that opens with a build or a return week. */
export function assertVolumes(plan, weeks) {
  const {goal} = plan;
  const [first, ...later] = weeks;
  let buildMin = first.buildMin;
  let afterCut = first.phase === 'cut';
  for (const week of later) {
    const minutes = cardioMinutes(sessionsIn(plan, week));
    const weeksAfter = goal.targetDate ? plan.weeks - week.number : Infinity;
    const distant = goal.targetDate && weeksAfter >= 18;
    const cap = capsOf(goal).week * (distant ? 2 / 3 : 1);
    const isCut = week.number % 4 === 0 && week.phase !== 'return';
    if (weeksAfter === 0) {
      const eve = between(
        plan.sessions,
        addDays(week.endDate, -1),
        week.endDate,
      );
      const forcedLower = longest(runsIn(eve)) === 20;
      assert(minutes <= percent(buildMin, 50), 'race week is too long');
      assert(forcedLower || minutes === percent(buildMin, 50), 'race week');
    } else if (weeksAfter === 1 || isCut) {
      assert.equal(minutes, percent(buildMin, weeksAfter === 1 ? 70 : 80));
    } else {
      assert(minutes >= buildMin, 'a build week falls');
      assert(minutes <= percent(buildMin, afterCut ? 100 : 110), 'steep rise');
      assert(minutes <= Math.max(cap, goal.baselineWeeklyMin), 'over the cap');
      buildMin = minutes;
    }
    afterCut = isCut;
  }
}

/** Holds for sessions however they were adapted, as long as none is swapped. */
export function assertPlacement({goal}, allSessions) {
  const sessions = allSessions.filter(({kind}) => kind !== 'rest');
  const usableDays = Math.min(
    goal.daysAvailable.length,
    goal.targetDate ? 6 : 7,
  );
  const mostMin = Math.max(
    capsOf(goal).session,
    Math.ceil(goal.baselineWeeklyMin / usableDays),
  );
  const cardio = new Map(sessions.filter(isCardio).map(s => [s.date, s]));
  assert.equal(cardio.size, sessions.filter(isCardio).length);
  assert.equal(new Set(allSessions.map(s => s.id)).size, allSessions.length);

  for (const session of sessions) {
    const {date, targetMin} = session;
    const toRace = goal.targetDate ? daysBetween(date, goal.targetDate) : 99;
    assert(goal.daysAvailable.includes(weekdayOf(date)), 'day not available');
    assert(toRace > 0, 'on or after race day');
    assert(targetMin >= 5 && targetMin <= mostMin, 'length out of range');
    assert(toRace > 2 || targetMin <= 20, 'too long before the race');
    if (isHard(session)) {
      assert(toRace > 3, 'hard just before the race');
      for (const offset of [-1, 1]) {
        const other = cardio.get(addDays(date, offset));
        assert(!other || !(isHard(other) || other.kind === 'long'), 'adjoins');
      }
    }
  }
}

function hardSeconds(session) {
  const work = stepsOf(session).filter(
    ({effort}) => effort === 'interval' || effort === 'threshold',
  );
  return sum(work.map(step => step.seconds));
}

/** Holds for a week as built or rebuilt. */
export function assertWeekShape(plan, week) {
  const sessions = sessionsIn(plan, week).filter(({kind}) => kind !== 'rest');
  const runs = runsIn(sessions);
  const minutes = cardioMinutes(sessions);
  const hard = sessions.filter(isHard);
  const share = [100, 100, 60, 50, 45][runs.length] ?? 40;
  const mostHard = [0, 0, 0, 1, 1][runs.length] ?? 2;

  assert.equal(week.targetMin, minutes);
  if (plan.goal.targetDate) {
    assert(new Set(sessions.map(s => s.date)).size <= 6, 'no rest day');
  }
  if (week.phase !== 'race') {
    assert(longest(runs) <= Math.ceil((minutes * share) / 100), 'lopsided');
  }
  assert(hard.length <= (plan.goal.targetDate ? mostHard : 0), 'too many hard');
  assert(
    hard.every(session => hardSeconds(session) > 0),
    'no hard work',
  );
  assert(sum(hard.map(hardSeconds)) <= minutes * 12, 'over 20% hard');
}

export function assertNoSpike(plan, week) {
  for (const {date, targetMin} of runsIn(sessionsIn(plan, week))) {
    const month = between(plan.sessions, addDays(date, -30), addDays(date, -1));
    const mostMin = Math.max(20, Math.ceil((longest(runsIn(month)) * 11) / 10));
    assert(targetMin <= mostMin, `${targetMin} min on ${date} is a spike`);
  }
}
