import {bestEfforts} from '@stridekin/core/track/bestEfforts';
import {addNoise} from '../../../bench/accuracy/noise';
import {
  at,
  expectNear,
  journey,
  record,
  shifted,
  startEngine,
  watchLive,
} from './journeys';

const withStop = (stopS, mps = 3) =>
  journey([
    [200, mps],
    [stopS, 0],
    [200, mps],
  ]);

describe('auto-pause', () => {
  test('starts after 10 s of standing and ends within 4 s of setting off', () => {
    const live = watchLive(withStop(60, 1.3));
    expect(live[209].autoPaused).toBe(false);
    expect(live[210]).toMatchObject({
      autoPaused: true,
      speedMps: null,
      timerS: 210,
    });
    expect(live[260].movingS).toBeCloseTo(200);
    expect(live[264].autoPaused).toBe(false);
  });

  test.each([
    [8, 408],
    [12, 400],
    [3600, 400],
  ])('a stop of %i s leaves %i s of moving time', (stopS, movingS) => {
    const totals = record(withStop(stopS, 1.3));
    expectNear(totals.movingS, movingS, 0.5);
    expectNear(totals.distanceM, 520, 1);
  });

  test('can be switched off', () => {
    const options = {autoPause: false};
    expect(watchLive(withStop(60), options)[250]).toMatchObject({
      autoPaused: false,
      movingS: 250,
    });
    expect(record(withStop(60), options).movingS).toBe(460);
  });

  test('a steep climb below 0.5 m/s keeps its ground and its time', () => {
    const fixes = journey([
      [200, 1.2],
      [1000, 0.25],
      [200, 1.2],
    ]);
    const {distanceM, movingS} = record(fixes, {activity: 'trek'});
    expectNear(distanceM, 730, 1);
    expectNear(movingS, 1400, 1);
  });

  test.each([1, 2, 3])('standing in noise adds no distance (seed %i)', seed => {
    const [noisy] = addNoise([journey([[120, 0]])], seed);
    expect(record(noisy)).toMatchObject({distanceM: 0, movingS: 0});
    expect(record(noisy, {autoPause: false}).distanceM).toBe(0);
  });

  test('of 100 noisy standstills without a stated accuracy, 98 add nothing', () => {
    const gains = Array.from({length: 100}, (_, seed) => {
      const [noisy] = addNoise([journey([[120, 0]])], 100 + seed);
      return record(noisy.map(fix => ({...fix, accuracyM: null}))).distanceM;
    });
    expect(gains.filter(gainM => gainM > 0).length).toBeLessThanOrEqual(2);
  });

  test('a stop in a noisy run is found', () => {
    const [noisy] = addNoise([withStop(120)], 4);
    expectNear(record(noisy).movingS, 400, 15);
  });

  test("a phone's smooth drift within its accuracy adds no distance", () => {
    const fixes = journey([[600, 0]]).map((fix, s) =>
      shifted(fix, 6 * Math.sin(s / 20)),
    );
    expect(record(fixes).distanceM).toBe(0);
  });
});

describe('without signal', () => {
  test('a run still has its time', () => {
    const {engine} = startEngine();
    expect(engine.status(at(90))).toMatchObject({
      movingS: 90,
      signal: 'searching',
    });
    expect(engine.finish(at(1800))).toMatchObject({
      movingS: 1800,
      distanceM: 0,
      elevGainM: null,
    });
  });

  test('the clock runs on after the last fix', () => {
    const {engine, feed} = startEngine();
    feed(journey([[100, 3]]));
    expect(engine.status(at(400))).toMatchObject({
      movingS: expect.closeTo(400),
      signal: 'lost',
      speedMps: null,
    });
    expect(engine.finish(at(600)).movingS).toBeCloseTo(600);
  });

  test('a tunnel is crossed at an even pace, with its heart rate', () => {
    const {engine, route} = startEngine();
    journey([[600, 4]]).forEach((fix, s) => {
      const isInTunnel = s > 200 && s < 400;
      engine.addHeartRate({t: fix.t, bpm: isInTunnel ? 180 : 150});
      if (!isInTunnel) {
        engine.addFix(fix);
      }
    });
    const totals = engine.finish(at(600));
    expectNear(totals.distanceM, 2400, 1);
    expect(totals).toMatchObject({
      movingS: expect.closeTo(600),
      avgHr: 160,
      maxHr: 180,
    });
    expect(bestEfforts(route)[0].elapsedS).toBe(250);
  });

  test('a visit indoors is a stop', () => {
    const fixes = withStop(900).filter((_, s) => s <= 200 || s >= 1100);
    expectNear(record(fixes).movingS, 400, 1);
  });

  test('a short wait for the first fix does not slow the pace', () => {
    const totals = record(journey([[100, 3]], {startS: 8}));
    expect(totals).toMatchObject({movingS: expect.closeTo(100), timerS: 108});
  });
});

describe('live figures', () => {
  test('do not lag', () => {
    const fixes = journey([[100, 3]]);
    watchLive(fixes)
      .slice(2)
      .forEach((status, index) => {
        expectNear(status.distanceM, fixes[index + 2].distanceM, 0.5);
        expect(status.position.lat).toBeCloseTo(fixes[index + 2].lat, 5);
      });
  });

  test('pace follows a surge within a quarter of a minute', () => {
    const live = watchLive(
      journey([
        [100, 3],
        [15, 5],
      ]),
    );
    expect(live[100].speedMps).toBeCloseTo(3, 1);
    expect(live[115].speedMps).toBeCloseTo(5, 1);
  });

  test('in noise, pace is steady and distance never counts down', () => {
    const live = watchLive(
      addNoise(
        [
          journey([
            [600, 3],
            [60, 0],
          ]),
        ],
        5,
      )[0],
    );
    live.slice(60, 600).forEach(({speedMps}) => expectNear(speedMps, 3, 0.7));
    const distances = live.map(status => status.distanceM);
    expect(distances).toEqual([...distances].sort((a, b) => a - b));
  });

  test.each([
    [5, 'good'],
    [20, 'fair'],
    [1500, 'weak'],
  ])('an accuracy of %i m is a %s signal', (accuracyM, signal) => {
    expect(watchLive([{...journey([])[0], accuracyM}])[0].signal).toBe(signal);
  });

  test('points are handed out as the workout goes, in a long stop too', () => {
    const {route, feed} = startEngine();
    const fixes = withStop(3600);
    feed(fixes.slice(0, 101));
    expect(route[0].at(-1).t).toBeGreaterThanOrEqual(at(98));
    feed(fixes.slice(101, 3001));
    expect(route[0].at(-1).t).toBeGreaterThan(at(2800));
  });
});
