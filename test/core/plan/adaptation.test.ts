import {planOn, splitOffArchive} from '@stridekin/core/plan/adapt/advance';
import {sessionsToSpare} from '@stridekin/core/plan/adapt/checkIn';
import {between, isHard} from '@stridekin/core/plan/sessions';
import {lastDayOf, weekOn} from '@stridekin/core/plan/weeks';
import {explainChange} from '@stridekin/core/plan/wording';
import {
  cardioOn,
  change,
  checkIn,
  day,
  followedUntil,
  MONDAY,
  planFor,
  withWorkouts,
  workoutOn,
} from './athletes';

const EXHAUSTED = {sleep: 1, soreness: 4};
const INJURED = {injured: true, injuryArea: 'Knee'};
const THURSDAY = day(3);

const tenK = (baselineWeeklyMin = 100) =>
  planFor({type: 'race_10k', baselineWeeklyMin, targetDate: day(16 * 7)});

describe('a low score', () => {
  it('eases the hard session within three days, and says why and from what', () => {
    const plan = checkIn(planFor(), MONDAY, EXHAUSTED);
    const session = cardioOn(plan, THURSDAY);
    expect(session).toMatchObject({
      kind: 'easy',
      status: 'adapted',
      targetMin: 20,
    });
    expect(explainChange(session)).toEqual({
      why: expect.stringContaining('readiness was low'),
      was: 'Intervals · 20 min',
    });
    expect(plan.version).toBe(2);
    expect(plan.adaptReason).toBe(
      'Readiness was 30, so Thursday’s intervals became an easy run.',
    );
  });

  it('starts under 40', () => {
    const plan = checkIn(planFor(), MONDAY, {sleep: 1, soreness: 3});
    expect([plan.checkIn.score, plan.version]).toEqual([40, 1]);
    expect(cardioOn(plan, THURSDAY).kind).toBe('intervals');
  });

  it('eases today’s session only if it is unfinished', () => {
    const kindAfter = (...workouts) => {
      const plan = withWorkouts(planFor(), ...workouts);
      return cardioOn(checkIn(plan, THURSDAY, EXHAUSTED), THURSDAY).kind;
    };
    expect(kindAfter()).toBe('easy');
    expect(kindAfter(workoutOn(THURSDAY))).toBe('intervals');
    // This run came after the check-in, but reached the server before it.
    const startAt = `${THURSDAY}T18:00:00Z`;
    expect(kindAfter(workoutOn(THURSDAY, {startAt}))).toBe('easy');
  });
});

it('offers a sore beginner a walk in place of today’s run/walk, once', () => {
  const plan = checkIn(planFor({baselineWeeklyMin: 30}), THURSDAY, EXHAUSTED);
  const [offered] = sessionsToSpare(plan, THURSDAY);
  const eased = change(plan, THURSDAY, {type: 'ease', sessionId: offered.id});
  expect(cardioOn(eased, THURSDAY).kind).toBe('walk');
  expect(sessionsToSpare(eased, THURSDAY)).toEqual([]);
});

it.each([EXHAUSTED, INJURED])('a second check-in replaces %j', answers => {
  const plan = planFor();
  const corrected = checkIn(checkIn(plan, MONDAY, answers), MONDAY);
  expect(corrected.sessions).toEqual(plan.sessions);
  expect(corrected.injury).toBeNull();
});

it('a check-in that arrives after a newer one changes nothing', () => {
  const plan = checkIn(planFor(), day(2));
  expect(planOn(checkIn(plan, day(1), INJURED), day(2))).toEqual(plan);
});

describe('an injury', () => {
  const injuredInWeek3 = () =>
    checkIn(followedUntil(tenK(), day(13)), day(14), INJURED);

  it('rests the next three days, and rolls on', () => {
    const plan = injuredInWeek3();
    const window = between(plan.sessions, day(14), day(17));
    expect(window.map(s => `${s.type} ${s.status}`)).toEqual(
      Array(3).fill('rest adapted'),
    );
    expect(cardioOn(plan, day(20)).kind).toBe('long');
    expect(cardioOn(planOn(plan, day(17)), day(20)).kind).toBe('rest');
    expect(planOn(plan, day(40)).version).toBe(plan.version);
  });

  it('cleared within days gives the minutes back, but nothing hard', () => {
    const plan = checkIn(injuredInWeek3(), day(16));
    expect(plan.injury).toBeNull();
    expect(cardioOn(plan, day(20)).targetMin).toBe(
      cardioOn(tenK(), day(20)).targetMin,
    );
    expect(between(plan.sessions, day(16), day(99)).find(isHard).date).toBe(
      day(31),
    );
  });

  it('cleared after two weeks restarts at 70% of the last build week', () => {
    const plan = change(injuredInWeek3(), day(30), {type: 'clear_injury'});
    const minutes = [30, 35, 42].map(n => weekOn(plan, day(n)).targetMin);
    expect(minutes).toEqual([77, 77, 84]);
    expect(between(plan.sessions, day(30), day(43)).some(isHard)).toBe(false);
    expect(explainChange(cardioOn(plan, day(34))).was).toBe(
      'Long run · 50 min',
    );
  });
});

describe('missed weeks', () => {
  it.each([
    [0, 121],
    [1, 88],
    [2, 77],
    [3, 55],
    [6, 55],
  ])('after %i off, 110 minutes become %i', (weeks, minutes) => {
    const today = day(14 + weeks * 7);
    const plan = planOn(followedUntil(tenK(), day(13)), today);
    expect(weekOn(plan, today).targetMin).toBe(minutes);
    expect(lastDayOf(plan)).toBe(day(16 * 7 - 1));
  });

  it.each([
    [40, 30],
    [20, 20],
  ])('never lower %i minutes below %i', (baseline, lowest) => {
    expect(weekOn(planOn(tenK(baseline), day(28)), day(28)).targetMin).toBe(
      lowest,
    );
  });

  it('call no session gentler that has grown', () => {
    const plan = planOn(followedUntil(tenK(30), day(13)), day(21));
    const grown = plan.sessions.filter(
      s => s.targetMin > s.changes?.[0].was.targetMin,
    );
    expect(new Set(grown.map(s => s.status))).toEqual(new Set(['planned']));
  });

  it('are not cancelled by cycling when the goal is a race', () => {
    const cyclist = withWorkouts(tenK(), workoutOn(day(4), {type: 'cycle'}));
    expect(weekOn(planOn(cyclist, day(7)), day(7)).phase).toBe('return');
  });
});

describe('a habit plan', () => {
  const habit = () => planFor({type: 'habit_walk'});

  it('stays twelve weeks ahead', () => {
    const plan = planOn(followedUntil(habit(), day(69)), day(70));
    expect([plan.weeks, plan.version]).toEqual([22, 1]);
    expect(lastDayOf(plan)).toBe(day(70 + 83));
  });

  it('is no bigger after two years than after three months', () => {
    const sizeOn = today =>
      JSON.stringify(splitOffArchive(planOn(habit(), today)).recent).length;
    expect(sizeOn(day(728))).toBeLessThan(sizeOn(day(91)) * 1.1);
  });
});
