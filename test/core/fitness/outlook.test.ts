import {addDays} from '@stridekin/core/calendar';
import {alternativesTo} from '@stridekin/core/fitness/alternatives';
import {marathonTime} from '@stridekin/core/fitness/forecast';
import {formatForecast, outlookOf} from '@stridekin/core/fitness/outlook';
import {raceTimeAt} from '@stridekin/core/fitness/vdot';
import {planOn} from '@stridekin/core/plan/adapt/advance';
import {formatStopwatch} from '@stridekin/core/units';
import {
  checkIn,
  day,
  followedUntil,
  MONDAY,
  planFor,
  withWorkouts,
  workoutOn,
} from '../plan/athletes';

const outlookOn = (plan, today = MONDAY) =>
  outlookOf(planOn(plan, today), today);
const statusOf = answers => outlookOn(planFor(answers)).status;

describe('a goal', () => {
  it('is on track up to race day for someone who follows the plan', () => {
    for (const offset of [0, 20, 45, 56]) {
      const plan = followedUntil(planFor(), day(offset - 1));
      expect(outlookOn(plan, day(offset)).status).toBe('on_track');
    }
  });

  it('is behind when much of the training is missed', () => {
    const runs = [6, 13].map(offset => workoutOn(day(offset), {movingS: 1500}));
    const outlook = outlookOn(withWorkouts(planFor(), ...runs), day(14));
    expect(outlook.status).toBe('behind');
    expect(outlook.reasons[0]).toBe(
      'You have done 50 minutes so far, with 126 planned.',
    );
  });

  it('is behind during an injury', () => {
    const plan = checkIn(planFor(), MONDAY, {injured: true});
    expect(outlookOn(plan).status).toBe('behind');
  });

  it('warns against racing injured, or just after an injury', () => {
    const injured = checkIn(followedUntil(planFor(), day(49)), day(50), {
      injured: true,
    });
    expect(outlookOn(injured, day(50)).status).toBe('not_ready');
    expect(outlookOn(injured, day(50)).reasons[0]).toMatch(/Do not race/);

    const cleared = checkIn(injured, day(53));
    expect(cleared.adaptReason).toMatch(/nothing hard before your race/);
    expect(outlookOn(cleared, day(53)).status).toBe('behind');
  });

  it('counts the walks that a new runner’s plan asked for', () => {
    const plan = planFor({
      baselineWeeklyMin: 180,
      daysAvailable: [1, 2, 4, 7],
      newToRunning: true,
    });
    expect(outlookOn(followedUntil(plan, day(6)), day(7)).reasons).toContain(
      'You have done 180 minutes so far, with 180 planned.',
    );
  });

  it('is not ready when the plan is too short for the race', () => {
    const plan = planFor({type: 'race_marathon', targetDate: day(35)});
    expect(outlookOn(plan).status).toBe('not_ready');
    expect(outlookOn(plan).reasons[0]).toMatch(/will not prepare you.*150/);
  });

  it('that is out of reach has a later date and a shorter race that are not', () => {
    const {goal} = planFor({type: 'race_half', baselineWeeklyMin: 120});
    const [later, shorter] = alternativesTo(goal, MONDAY);
    expect(statusOf(goal)).toBe('not_ready');
    expect([later, shorter].map(statusOf)).toEqual(['on_track', 'on_track']);
    expect(
      statusOf({...later, targetDate: addDays(later.targetDate, -7)}),
    ).toBe('not_ready');
    expect(shorter).toMatchObject({
      type: 'race_10k',
      targetDate: goal.targetDate,
    });
  });
});

describe('the forecast', () => {
  const forecastFrom = (distanceM, elapsedS, answers?) => {
    const race = {id: 'race', date: MONDAY, distanceM, elapsedS};
    return outlookOn({...planFor(answers), race}).forecast;
  };

  it('waits for a race or a hard run', () => {
    expect(
      outlookOn(followedUntil(planFor(), day(20)), day(21)).forecast,
    ).toBeNull();
  });

  it('is a range around the equivalent time', () => {
    expect(formatForecast(forecastFrom(10_000, 3003))).toBe('23:40–24:50');
  });

  it('follows Vickers and Vertosick for a marathon', () => {
    // A half in 1:50:59 is 3.0182 m/s by Riegel; at 30 miles a week, 2.8603.
    const time = marathonTime(21_097.5, 6659, 30 * 1609.344);
    expect(formatStopwatch(time)).toBe('4:05:52');
  });

  it('is slower for a marathon than VDOT promises, from −5% to +8%', () => {
    const goal = {type: 'race_marathon', baselineWeeklyMin: 240};
    const {likelyS, fastS, slowS} = forecastFrom(21_098, 6659, goal);
    expect(likelyS - raceTimeAt(40, 42_195)).toBeGreaterThan(600);
    expect(fastS / likelyS).toBeCloseTo(0.95);
    expect(slowS / likelyS).toBeCloseTo(1.08);
  });
});
