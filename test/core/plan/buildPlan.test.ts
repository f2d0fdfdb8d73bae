import {
  addDays,
  datesFrom,
  daysBetween,
  WEEKDAYS,
} from '@stridekin/core/calendar';
import {sum} from '@stridekin/core/numbers';
import {goalProblem} from '@stridekin/core/plan/adapt/newGoal';
import {buildPlan} from '@stridekin/core/plan/schedule/buildPlan';
import {between, isCardio, isHard} from '@stridekin/core/plan/sessions';
import {stepsOf} from '@stridekin/core/plan/steps';
import {lastDayOf} from '@stridekin/core/plan/weeks';
import {goalLine, summaryOf} from '@stridekin/core/plan/wording';
import fc from 'fast-check';
import {anyStart, cardioOn, day, goalOf, MONDAY, planFor} from './athletes';
import {
  assertNoSpike,
  assertPlacement,
  assertVolumes,
  assertWeekShape,
  fullWeeks,
  weeklyMinutes,
} from './invariants';

const firstWeekOf = plan =>
  between(plan.sessions, plan.startDate, addDays(plan.startDate, 6));
const kindsIn = sessions => [...new Set(sessions.map(s => s.kind))].sort();

describe('weekly minutes', () => {
  it.each([
    ['race_5k', 60, [60, 66, 72, 57, 72, 79, 55, 39]],
    [
      'race_half',
      150,
      [150, 165, 181, 144, 181, 199, 218, 174, 218, 239, 167, 119],
    ],
    ['race_marathon', 60, [60, 66, 72, 50, 36]],
    ['habit_walk', 30, [30, 33, 36, 28, 36, 39, 42, 33, 42, 46, 50, 40]],
  ])('of %s from %i', (type, baselineWeeklyMin, expected) => {
    const targetDate = day(expected.length * 7);
    const plan = planFor({type, baselineWeeklyMin, targetDate});
    expect(weeklyMinutes(plan)).toEqual(expected);
  });

  it('hold at two-thirds of the cap until 18 weeks before a race', () => {
    const minutes = weeklyMinutes(planFor({targetDate: day(52 * 7)}));
    expect(Math.max(...minutes.slice(0, -18))).toBe(120);
    expect(Math.max(...minutes)).toBe(180);
  });
});

describe('every plan', () => {
  const forAnyPlan = check =>
    fc.assert(
      fc.property(anyStart(), ({goal, today}) => {
        check(buildPlan(goal, today), today);
      }),
      {seed: 20270301, numRuns: 200},
    );

  it('starts at the baseline, then rises, cuts and tapers within its caps', () => {
    forAnyPlan(plan => {
      expect(weeklyMinutes(plan)[0]).toBe(plan.goal.baselineWeeklyMin);
      assertVolumes(plan, fullWeeks(plan));
    });
  });

  it('keeps to the available days, with hard days apart and a calm finish', () => {
    forAnyPlan(plan => assertPlacement(plan, plan.sessions));
  });

  it('balances each week', () => {
    forAnyPlan(plan => fullWeeks(plan).forEach(w => assertWeekShape(plan, w)));
  });

  it('lengthens no run by more than a tenth on the month before', () => {
    forAnyPlan(plan =>
      fullWeeks(plan)
        .slice(1)
        .forEach(week => assertNoSpike(plan, week)),
    );
  });

  it('ends on race eve, after an easy lead-in for the odd days', () => {
    forAnyPlan((plan, today) => {
      const {targetDate} = plan.goal;
      fc.pre(targetDate !== null);
      expect(plan.weeks).toBe(Math.floor(daysBetween(today, targetDate) / 7));
      expect(lastDayOf(plan)).toBe(addDays(targetDate, -1));
      for (const session of plan.sessions.filter(
        s => s.date < plan.startDate,
      )) {
        expect(session.intensity).toBe('easy');
        expect(session.date >= today).toBe(true);
      }
    });
  });

  it('gives a racer with an hour and three days a hard run in week 1', () => {
    forAnyPlan(plan => {
      const {targetDate, baselineWeeklyMin, daysAvailable} = plan.goal;
      fc.pre(targetDate !== null && !plan.goal.newToRunning);
      fc.pre(baselineWeeklyMin >= 60 && daysAvailable.length >= 3);
      expect(firstWeekOf(plan).some(isHard)).toBe(true);
    });
  });

  it('has timed steps that add up to each session', () => {
    forAnyPlan(plan => {
      const wrong = plan.sessions.filter(session => {
        const seconds = stepsOf(session).map(step => step.seconds);
        const structured = !/^(easy|long|walk|long_walk)$/.test(session.kind);
        return (
          sum(seconds) !== session.targetMin * 60 ||
          Math.min(...seconds) < 20 ||
          (structured && seconds.length < 3)
        );
      });
      expect(wrong).toEqual([]);
    });
  });
});

describe('a plan reads like a coach’s', () => {
  it.each(datesFrom(MONDAY, 7))(
    'turns an hour over seven days into three runs, the first on %s itself',
    today => {
      const goal = goalOf({
        daysAvailable: WEEKDAYS,
        targetDate: addDays(today, 56),
      });
      const runs = firstWeekOf(buildPlan(goal, today)).filter(isCardio);
      expect(kindsIn(runs)).toEqual(['easy', 'intervals', 'long']);
      expect(runs[0].date).toBe(today);
    },
  );

  it('mixes every kind of run with strength and mobility', () => {
    expect(kindsIn(planFor().sessions).join(' ')).toBe(
      'easy intervals long mobility strength strides tempo',
    );
  });

  it('walks on every day that it can', () => {
    const plan = planFor({
      type: 'habit_walk',
      baselineWeeklyMin: 105,
      daysAvailable: WEEKDAYS,
    });
    const walks = firstWeekOf(plan).filter(isCardio);
    expect(walks).toHaveLength(7);
    expect(kindsIn(walks)).toEqual(['brisk_walk', 'long_walk', 'walk']);
  });

  it('takes a new runner from run/walk to unbroken running', () => {
    const plan = planFor({baselineWeeklyMin: 30, targetDate: day(16 * 7)});
    expect(summaryOf(cardioOn(plan, day(3)), null, 'km')).toBe(
      '4 × 1 min gentle jog, 90 s walk between',
    );
    expect(cardioOn(plan, day(12 * 7 + 3)).kind).toBe('easy');
  });

  it('gets from the starter week to half an hour in time for a 5K in 13 weeks', () => {
    const plan = planFor({baselineWeeklyMin: 30, targetDate: day(13 * 7)});
    expect(Math.max(...plan.outline.map(week => week.longestMin))).toBe(30);
  });

  describe('for a keen walker who has never run', () => {
    const plan = planFor({
      type: 'race_10k',
      baselineWeeklyMin: 240,
      daysAvailable: WEEKDAYS,
      newToRunning: true,
      targetDate: day(13 * 7 + 6),
    });
    const runs = plan.sessions.filter(session => session.type === 'run');

    it('runs on no two days in a row, and walks the rest', () => {
      const gaps = runs
        .slice(1)
        .map((run, i) => daysBetween(runs[i].date, run.date));
      expect(Math.min(...gaps)).toBe(2);
      expect(kindsIn(plan.sessions)).toContain('walk');
    });

    it('tries nothing new in race week', () => {
      expect(kindsIn(runs)).toEqual(['run_walk']);
    });

    it('adds at most one repeat’s running to the longest outing', () => {
      let mostS = 480;
      for (const {repeats} of runs) {
        expect(repeats.count * repeats.workS).toBeLessThanOrEqual(mostS + 540);
        mostS = Math.max(mostS, repeats.count * repeats.workS);
      }
    });
  });

  it('keeps the two runs of a health plan apart', () => {
    const goal = goalOf({type: 'health', daysAvailable: [1, 2, 3, 4, 5]});
    const [one, other] = firstWeekOf(buildPlan(goal, day(3))).filter(
      session => session.type === 'run',
    );
    expect(daysBetween(one.date, other.date)).toBeGreaterThan(1);
  });

  it('starts a daily runner’s long run at what the race needs, and grows it', () => {
    const plan = planFor({
      type: 'race_half',
      baselineWeeklyMin: 350,
      daysAvailable: WEEKDAYS,
    });
    const longRuns = plan.sessions.filter(session => session.kind === 'long');
    expect(longRuns.map(run => run.targetMin)).toEqual([
      90, 99, 109, 87, 120, 132, 92,
    ]);
  });

  it('pads no marathon session with a long warm-up or a beginner’s repeats', () => {
    const plan = planFor({
      type: 'race_marathon',
      baselineWeeklyMin: 300,
      daysAvailable: WEEKDAYS,
      targetDate: day(24 * 7),
    });
    for (const session of between(plan.sessions, day(28), day(168)).filter(
      isHard,
    )) {
      expect(stepsOf(session)[0].seconds).toBeLessThanOrEqual(15 * 60);
      expect(session.repeats.workS).toBeGreaterThan(60);
    }
  });

  it('says where the athlete stands', () => {
    const plan = planFor({targetDate: day(58)});
    expect(goalLine(plan, MONDAY, 'km')).toBe(
      '5K on 28 April · getting started',
    );
    expect(goalLine(plan, day(16), 'km')).toBe('5K on 28 April · week 3 of 8');
    expect(goalLine(plan, day(58), 'km')).toBe('5K · race day');
  });
});

describe('a goal', () => {
  const problemWith = answers => goalProblem(null, goalOf(answers), MONDAY);

  it('needs 28 days before a race', () => {
    expect(problemWith({targetDate: day(28)})).toBeUndefined();
    expect(problemWith({targetDate: day(27)})).toMatch(/at least 4 weeks/);
  });

  it('needs days enough for its minutes', () => {
    expect(problemWith({daysAvailable: []})).toMatch(/at least one day/);
    expect(problemWith({baselineWeeklyMin: 360})).toBeUndefined();
    expect(problemWith({baselineWeeklyMin: 361})).toMatch(/more days/);
  });
});
