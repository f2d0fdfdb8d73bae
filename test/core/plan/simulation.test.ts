import assert from 'node:assert/strict';
import {addDays, daysBetween} from '@stridekin/core/calendar';
import {planOn} from '@stridekin/core/plan/adapt/advance';
import {buildPlan} from '@stridekin/core/plan/schedule/buildPlan';
import {between, isCardio, isHard, isOpen} from '@stridekin/core/plan/sessions';
import fc from 'fast-check';
import {anyStart, checkIn, nextId, withWorkouts, workoutFor} from './athletes';
import {
  assertNoSpike,
  assertPlacement,
  assertVolumes,
  assertWeekShape,
} from './invariants';

const ATHLETES = 1000;
const LONGEST_PLAN_DAYS = 126;

const anySpell = fc.record({
  state: fc.constantFrom('well', 'well', 'well', 'tired', 'injured', 'away'),
  days: fc.integer({min: 1, max: 25}),
  checksInEvery: fc.integer({min: 3, max: 12}),
  sleep: fc.integer({min: 1, max: 5}),
});

const same = (a, b) => a === b || JSON.stringify(a) === JSON.stringify(b);

function assertRebuilt(plan, today) {
  const weeks = plan.outline.filter(week => week.endDate >= today);
  const whole = weeks.filter(week => week.startDate > today);
  assertVolumes(plan, weeks);
  assertPlacement(plan, plan.sessions);
  whole.forEach(week => assertWeekShape(plan, week));
  whole.slice(1).forEach(week => assertNoSpike(plan, week));
}

function assertOnlyEased(before, after, today) {
  const reach = addDays(today, 3);
  assert.equal(after.sessions.length, before.sessions.length);
  before.sessions.forEach((was, index) => {
    const now = after.sessions[index];
    const inWindow = was.date >= today && was.date <= reach;
    assert(inWindow ? now.targetMin <= was.targetMin : same(was, now));
    assert(same(was, now) || after.version === before.version + 1);
  });
}

function checkInSafely(plan, today, answers) {
  const after = checkIn(plan, today, answers);
  const window = between(after.sessions, today, addDays(today, 3));
  const replayed = checkIn(after, today, answers);
  assert(after.version - plan.version <= 1, 'the version rose twice');
  assert.equal(replayed.version, after.version);
  assert(replayed.sessions.every((s, index) => same(s, after.sessions[index])));
  assert(after.checkIn.score >= 40 || !window.some(isHard), 'hard when tired');
  if (answers.injured || !plan.injury) {
    assertOnlyEased(plan, after, today);
  }
  return after;
}

/** Lives through a plan day by day, and counts what happened to it. */
function simulate({goal, today: firstDay}, spells, seen) {
  const days = goal.targetDate ? daysBetween(firstDay, goal.targetDate) : 91;
  const diary = spells.flatMap(spell =>
    Array.from({length: spell.days}, (_, nth) => ({...spell, nth})),
  );
  let plan = buildPlan(goal, firstDay);
  let lastStored = plan;

  for (let offset = 0; offset < days; offset++) {
    const today = addDays(firstDay, offset);
    const {state, nth, checksInEvery, sleep} = diary[offset % diary.length];
    const before = plan;
    plan = planOn(plan, today);

    if (state !== 'away' && nth % checksInEvery === 0) {
      plan = checkInSafely(plan, today, {
        id: nextId(),
        sleep,
        soreness: state === 'tired' ? 5 : 2,
        injured: state === 'injured',
      });
      lastStored = plan;
      seen.lowScores += Number(plan.checkIn.score < 40);
    }
    if (plan.hardFrom !== before.hardFrom) {
      assert(!between(plan.sessions, today, addDays(today, 13)).some(isHard));
      if (plan.adaptReason.includes('restart') && !plan.injury) {
        assertRebuilt(plan, today);
        seen.restarts += 1;
      }
    }
    if (plan.injury) {
      assert(!between(plan.sessions, today, addDays(today, 3)).some(isCardio));
      seen.injuredDays += 1;
    } else if (state !== 'away') {
      const due = between(plan.sessions, today).filter(isOpen);
      plan = withWorkouts(plan, ...due.map(workoutFor));
    }
  }

  assertPlacement(plan, plan.sessions);
  const inOneStep = planOn({...lastStored, workouts: plan.workouts}, plan.asOf);
  assert(same(inOneStep, planOn(plan, plan.asOf)), 'phone and server differ');
}

it(`no rule breaks for ${ATHLETES} athletes who tire, get hurt and lay off`, () => {
  const seen = {lowScores: 0, injuredDays: 0, restarts: 0};
  fc.assert(
    fc.property(
      anyStart(LONGEST_PLAN_DAYS),
      fc.array(anySpell, {minLength: 4, maxLength: 12}),
      (start, spells) => simulate(start, spells, seen),
    ),
    {seed: 20270302, numRuns: ATHLETES},
  );
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(ATHLETES / 2);
});
