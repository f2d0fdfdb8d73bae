import {weekdayOf} from '@stridekin/core/calendar';
import {planOn} from '@stridekin/core/plan/adapt/advance';
import {applyEdit, editProblem, editWarnings} from '@stridekin/core/plan/edits';
import {between, cardioMinutes, isHard} from '@stridekin/core/plan/sessions';
import {weekOn} from '@stridekin/core/plan/weeks';
import {
  cardioOn,
  change,
  checkIn,
  day,
  followedUntil,
  goalOf,
  MONDAY,
  planFor,
  withWorkouts,
  workoutOn,
} from './athletes';

const [TUESDAY, THURSDAY, SATURDAY, SUNDAY] = [1, 3, 5, 6].map(day);
const plan = planFor();

const editOf = (type, date, toDate?) => ({
  type,
  sessionId: cardioOn(plan, date).id,
  toDate,
});

describe('a workout', () => {
  const statusAfter = (type, today = TUESDAY) => {
    const recorded = withWorkouts(plan, workoutOn(TUESDAY, {type}));
    return cardioOn(planOn(recorded, today), TUESDAY).status;
  };

  it('completes its day’s session of a matching kind', () => {
    expect(statusAfter('run')).toBe('done');
    expect(statusAfter('treadmill')).toBe('done');
    expect(statusAfter('walk')).toBe('planned');
    expect(statusAfter('cycle', THURSDAY)).toBe('skipped');
  });

  it('once deleted, leaves today’s session eased and a past one skipped', () => {
    const eased = checkIn(plan, THURSDAY, {sleep: 1, soreness: 5});
    const done = planOn(withWorkouts(eased, workoutOn(THURSDAY)), THURSDAY);
    const sessionOn = today =>
      cardioOn(planOn({...done, workouts: []}, today), THURSDAY);
    expect(sessionOn(THURSDAY)).toMatchObject({
      status: 'adapted',
      workoutId: null,
    });
    expect(sessionOn(SUNDAY).status).toBe('skipped');
  });
});

describe('an edit', () => {
  it.each([
    ['skip', THURSDAY, {status: 'skipped'}],
    ['ease', THURSDAY, {kind: 'easy', targetMin: 20, status: 'adapted'}],
    ['ease', SUNDAY, {kind: 'easy', targetMin: 16, status: 'adapted'}],
  ])('%s on %s applies once and can be taken back', (type, date, result) => {
    const edited = applyEdit(plan, editOf(type, date), MONDAY);
    expect(cardioOn(edited, date)).toMatchObject(result);
    expect(applyEdit(edited, editOf(type, date), MONDAY)).toEqual(edited);
    expect(applyEdit(edited, editOf('restore', date), MONDAY)).toEqual(plan);
  });

  it('swaps two whole days, once', () => {
    const swap = editOf('swap', TUESDAY, THURSDAY);
    const swapped = applyEdit(plan, swap, MONDAY);
    const kindsOn = date => between(swapped.sessions, date).map(s => s.kind);
    expect(kindsOn(TUESDAY)).toEqual(['intervals']);
    expect(kindsOn(THURSDAY)).toEqual(['easy', 'strength']);
    expect(editWarnings(plan, swap, MONDAY)).toEqual([]);
    expect(applyEdit(swapped, swap, MONDAY)).toEqual(swapped);
  });

  it('warns of an unwise swap, and allows it', () => {
    const swap = editOf('swap', THURSDAY, SATURDAY);
    expect(editWarnings(plan, swap, MONDAY)).toEqual([
      'Saturday’s intervals and Sunday’s long run would leave no day to recover between them.',
      'Saturday is not one of your training days.',
    ]);
    expect(cardioOn(applyEdit(plan, swap, MONDAY), SATURDAY).kind).toBe(
      'intervals',
    );
  });

  it('warns against moving hard work into the days after a low score', () => {
    const tired = checkIn(plan, SUNDAY, {sleep: 1, soreness: 5});
    expect(
      editWarnings(tired, editOf('swap', day(10), day(8)), SUNDAY),
    ).toEqual(['Tuesday’s tempo run would come before you have recovered.']);
  });

  it('is refused for the past, for what is done and for race day', () => {
    const done = planOn(followedUntil(plan, TUESDAY), TUESDAY);
    const toRaceDay = editOf('swap', day(55), day(56));
    expect(editProblem(plan, editOf('skip', TUESDAY), SUNDAY)).toMatch(
      /passed/,
    );
    expect(editProblem(done, editOf('ease', TUESDAY), TUESDAY)).toMatch(/done/);
    expect(editProblem(plan, toRaceDay, MONDAY)).toMatch(/end of the plan/);
    expect(applyEdit(plan, toRaceDay, MONDAY)).toBe(plan);
  });
});

describe('a changed goal', () => {
  const changeGoal = (from, date, answers) =>
    change(from, date, {type: 'goal', goal: goalOf(answers)});

  it('keeps the sessions behind, with their ticks', () => {
    const before = planOn(followedUntil(plan, day(15)), day(15));
    const after = changeGoal(before, day(15), {
      type: 'race_10k',
      targetDate: day(99),
    });
    expect(between(after.sessions, MONDAY, day(15))).toEqual(
      between(before.sessions, MONDAY, day(15)),
    );
    expect(after).toMatchObject({startDate: day(15), weeks: 12});
  });

  it('still heeds a low score', () => {
    const tired = checkIn(plan, MONDAY, {sleep: 1, soreness: 5});
    const after = changeGoal(tired, MONDAY, {type: 'race_10k'});
    expect(cardioOn(after, THURSDAY)).toMatchObject({
      kind: 'easy',
      status: 'adapted',
    });
  });

  it('puts nothing hard on the day after a long run', () => {
    const after = changeGoal(followedUntil(plan, SUNDAY), day(7), {
      targetDate: day(70),
      daysAvailable: [1, 3, 6],
    });
    expect(cardioOn(after, day(7))).toMatchObject({
      kind: 'easy',
      status: 'adapted',
    });
  });

  it('holds nothing hard in the week after a race', () => {
    const raced = withWorkouts(
      followedUntil(plan, day(55)),
      workoutOn(day(56)),
    );
    const after = changeGoal(raced, day(57), {targetDate: day(120)});
    const firstHard = between(after.sessions, day(57), day(120)).find(isHard);
    expect(firstHard.date > day(63)).toBe(true);
  });

  it('remembers which archived runs were no race efforts', () => {
    const unevenRunDates = [day(-50)];
    const after = changeGoal({...plan, unevenRunDates}, MONDAY, {
      type: 'race_10k',
    });
    expect(after.unevenRunDates).toEqual(unevenRunDates);
  });

  it('keeps resting an injury', () => {
    const injured = checkIn(plan, MONDAY, {injured: true});
    const after = changeGoal(injured, TUESDAY, {type: 'habit_walk'});
    expect(cardioOn(after, THURSDAY).kind).toBe('rest');
  });

  it('moves to new days without starting over, even close to the race', () => {
    const before = followedUntil(plan, day(38));
    const after = changeGoal(before, day(39), {daysAvailable: [1, 5, 6]});
    const week = weekOn(after, day(39));
    const coming = between(after.sessions, day(39), day(56));
    expect(week).toMatchObject({number: 6, targetMin: 79});
    expect(
      cardioMinutes(between(after.sessions, week.startDate, week.endDate)),
    ).toBeLessThanOrEqual(79);
    expect(new Set(coming.map(s => weekdayOf(s.date)))).toEqual(
      new Set([1, 5, 6]),
    );
  });
});
