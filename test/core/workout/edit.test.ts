import {isoAt} from '@stridekin/core/clock';
import {barePoint} from '@stridekin/core/track/points';
import {decodeRoute, encodeRoute} from '@stridekin/core/track/routeCodec';
import {ACTIVITIES} from '@stridekin/core/workout/activity';
import {splitsOf} from '@stridekin/core/workout/analysis';
import {workoutFrom} from '@stridekin/core/workout/arrival';
import {applyEdit} from '@stridekin/core/workout/edit';
import {timerOf} from '@stridekin/core/workout/timer';
import fc from 'fast-check';
import {anArrival} from '../../support/workouts';

const START = Date.parse('2027-03-01T07:00:00Z');
const aWorkout = (fields = {}) => workoutFrom(anArrival(fields));
const keep = (fromS, toS) => ({
  fromAt: isoAt(START + fromS * 1000),
  toAt: isoAt(START + toS * 1000),
});
const TREADMILL = {type: 'treadmill', indoors: true, distanceEstimated: true};

it('gives the same workout when any edit is applied a second time', () => {
  const anyEdit = fc.record(
    {
      title: fc.constantFrom('', 'Park loop'),
      effort: fc.option(fc.integer({min: 1, max: 10})),
      type: fc.constantFrom(...ACTIVITIES),
      consoleDistanceM: fc.integer({min: 1, max: 50_000}),
      trim: fc
        .tuple(fc.integer({min: -50, max: 1600}), fc.nat(1600))
        .map(([from, length]) => keep(from, from + length + 1)),
    },
    {requiredKeys: []},
  );
  const anyKind = fc.constantFrom({}, TREADMILL, {route: []}, {hr: 140});
  fc.assert(
    fc.property(anyKind, anyEdit, (kind, edit) => {
      const once = applyEdit(aWorkout(kind), edit);
      const stored = {...once, route: decodeRoute(encodeRoute(once.route))};

      expect(applyEdit(stored, edit).workout).toEqual(once.workout);
      expect(once.workout.movingS).toBeLessThanOrEqual(once.workout.durationS);
    }),
    {seed: 18, numRuns: 300},
  );
});

describe('the title', () => {
  it('follows the type until the athlete names the workout', () => {
    const named = applyEdit(aWorkout(), {title: 'Park loop'});
    const titleAfter = (before, edit) => applyEdit(before, edit).workout.title;

    expect(titleAfter(aWorkout(), {type: 'cycle'})).toBe('Morning ride');
    expect(titleAfter(named, {type: 'cycle'})).toBe('Park loop');
    expect(titleAfter(named, {title: ''})).toBe('Morning run');
  });

  it('goes by the hour where the workout took place', () => {
    const {workout} = aWorkout({timeZone: 'Australia/Sydney'});
    expect(workout.title).toBe('Evening run');
  });
});

describe('a console distance', () => {
  it('replaces the estimate and recuts the splits', () => {
    const estimated = aWorkout({...TREADMILL, distanceM: 4600});
    const confirmed = applyEdit(estimated, {consoleDistanceM: 5000});

    expect(confirmed.workout).toMatchObject({
      distanceM: 5000,
      distanceEstimated: false,
    });
    expect(splitsOf(confirmed, 'km').map(split => split.durationS)).toEqual(
      Array(5).fill(300),
    );
  });

  it('gives a pace when the phone sensed no steps', () => {
    const arrival = anArrival({...TREADMILL, distanceM: 0, movingS: 0});
    arrival.route[0].forEach(point => (point.movingS = 0));
    const {workout} = workoutFrom({...arrival, consoleDistanceM: 5000});
    expect(workout).toMatchObject({distanceM: 5000, movingS: 1500});
  });

  it('leaves no trace once a mistyped one is corrected', () => {
    const before = aWorkout({...TREADMILL, distanceM: 4600});
    const mistyped = applyEdit(before, {consoleDistanceM: 50_000});
    const right = {consoleDistanceM: 5000};
    expect(applyEdit(mistyped, right)).toEqual(applyEdit(before, right));
  });
});

describe('a trim', () => {
  it('moves the start and shrinks totals and best efforts', () => {
    const before = aWorkout();
    const {workout} = applyEdit(before, {trim: keep(300, 900)});

    expect(workout).toMatchObject({
      startAt: '2027-03-01T07:05:00.000Z',
      durationS: 600,
      distanceM: expect.closeTo(2000),
      bestEfforts: [{effort: '1k'}, {effort: '1mi'}],
    });
    expect(workout.routeId).not.toBe(before.workout.routeId);
  });

  it('is chosen on a clock that passes over manual pauses', () => {
    const timer = timerOf([
      [barePoint(0), barePoint(60_000)],
      [barePoint(3_600_000), barePoint(3_660_000)],
    ]);
    expect(timer.totalS).toBe(120);
    expect([60, 61, 999].map(timer.momentAt)).toEqual([
      60_000, 3_601_000, 3_660_000,
    ]);
  });

  it('shortens a timer that was left running, which has no route', () => {
    const before = aWorkout({type: 'yoga', route: []});
    expect(applyEdit(before, {trim: keep(0, 600)})).toMatchObject({
      workout: {durationS: 600, movingS: 600, routeId: null},
      route: [],
    });
  });
});

describe('best efforts', () => {
  it('count a race that was typed in', () => {
    const {workout} = aWorkout({route: [], distanceM: 10_000, durationS: 3000});
    expect(workout.bestEfforts.at(-1)).toMatchObject({
      effort: '10k',
      elapsedS: 3000,
    });
  });

  it('stand when a workout is edited without its route at hand', () => {
    const bestEfforts = [{effort: '1k', distanceM: 1000, elapsedS: 240}];
    const workout = {...aWorkout().workout, bestEfforts};
    expect(applyEdit({workout, route: []}, {effort: 5}).workout).toEqual({
      ...workout,
      effort: 5,
    });
  });

  it('leave out speeds that nobody can run', () => {
    expect(aWorkout({durationS: 400}).workout.bestEfforts).toEqual([]);
  });
});

it('gets its distance back when a change to yoga is undone', () => {
  const yoga = applyEdit(aWorkout(), {type: 'yoga'});
  expect(yoga.workout.distanceM).toBeNull();
  expect(applyEdit(yoga, {type: 'run'}).workout.distanceM).toBe(5000);
});
