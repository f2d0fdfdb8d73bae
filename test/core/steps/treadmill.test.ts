import {
  distanceOfSteps,
  learnStepLengths,
  TYPICAL_STEP_LENGTHS,
} from '@stridekin/core/steps/stepLengths';
import {TreadmillEngine} from '@stridekin/core/steps/TreadmillEngine';
import {appendTo, positionOf} from '@stridekin/core/track/points';
import {routeSplits} from '@stridekin/core/track/splits';
import {routeTotals} from '@stridekin/core/track/totals';
import {at, expectNear} from '../track/journeys';

describe('the treadmill engine', () => {
  const start = () => {
    const route = [];
    const stepLengths = {
      walk: {metres: 0.5, learntFrom: 0},
      run: {metres: 1, learntFrom: 0},
    };
    const engine = new TreadmillEngine({
      startT: at(0),
      stepLengths,
      onPoint: appendTo(route),
    });
    const move = (gait, steps, fromS, toS) => {
      for (let s = fromS + 1; s <= toS; s++) {
        engine.addSteps({t: at(s), steps, gait, cadence: steps * 60});
      }
    };
    return {engine, route, move};
  };

  test('uses the step length of each gait', () => {
    const {engine, route, move} = start();
    move('walk', 2, 0, 1000);
    move('run', 3, 1000, 1300);
    expect(engine.status(at(1300))).toMatchObject({
      distanceM: 1900,
      speedMps: 3,
      cadence: 180,
      stepsByGait: {walk: 2000, run: 900},
    });
    expect(engine.finish(at(1300))).toEqual(routeTotals(route));
    expectNear(routeSplits(route, 'km')[0].durationS, 1000, 1);
    expect(route.flat().some(positionOf)).toBe(false);
  });

  test('leaves out the steps and the time of a pause', () => {
    const {engine, move} = start();
    move('run', 3, 0, 100);
    engine.pause(at(100));
    move('walk', 2, 100, 160);
    engine.resume(at(160));
    move('run', 3, 160, 260);
    expect(engine.finish(at(260))).toMatchObject({
      distanceM: 600,
      movingS: 200,
      elapsedS: 260,
    });
  });

  test('keeps time when the phone stops sensing steps', () => {
    const {engine, move} = start();
    move('walk', 2, 0, 10);
    expect(engine.status(at(60))).toMatchObject({
      movingS: 60,
      cadence: null,
      speedMps: null,
    });
    expect(engine.finish(at(1800))).toMatchObject({
      movingS: 1800,
      distanceM: 10,
    });
  });
});

describe('step lengths', () => {
  const aRun = {walk: 0, run: 4000};
  const learnt = learnStepLengths(TYPICAL_STEP_LENGTHS, aRun, 5000);

  test('the first console entry sets the gait that was used', () => {
    expect(learnt.run.metres).toBeCloseTo(1.25);
    expect(learnt.walk).toEqual(TYPICAL_STEP_LENGTHS.walk);
  });

  test('a short workout moves a known length only a little', () => {
    expect(
      learnStepLengths(learnt, {walk: 0, run: 1000}, 1000).run.metres,
    ).toBeCloseTo(1.2);
  });

  test("a run's few walking steps barely change the walking length", () => {
    const {walk} = learnStepLengths(
      TYPICAL_STEP_LENGTHS,
      {...aRun, walk: 100},
      5070,
    );
    expectNear(walk.metres, TYPICAL_STEP_LENGTHS.walk.metres, 0.01);
  });

  test('mixed workouts lead to the true lengths', () => {
    const truth = {walk: {metres: 0.6}, run: {metres: 1.2}};
    let lengths = TYPICAL_STEP_LENGTHS;
    for (let day = 0; day < 12; day++) {
      const steps = day % 2 ? {walk: 4000, run: 300} : {walk: 900, run: 4000};
      lengths = learnStepLengths(lengths, steps, distanceOfSteps(steps, truth));
    }
    expectNear(lengths.walk.metres, 0.6, 0.02);
    expectNear(lengths.run.metres, 1.2, 0.02);
  });

  test.each([
    ['a mistyped distance', aRun, 50_000],
    ['no distance', aRun, 0],
    ['a handful of steps', {walk: 40, run: 0}, 30],
  ])('%s teaches nothing', (_, steps, distanceM) => {
    expect(learnStepLengths(learnt, steps, distanceM)).toBe(learnt);
  });
});
