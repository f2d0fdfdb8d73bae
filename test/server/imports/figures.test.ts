import {wallTimeAt} from '@stridekin/core/timeZone';
import {routeSplits} from '@stridekin/core/track/splits';
import {readOne} from './readFiles';
import {
  later,
  run,
  START,
  toFit,
  toGpx,
  toTcx,
  without,
  withRest,
} from './workoutFiles';

const splitTimes = ({route}) =>
  routeSplits(route, 'km').map(split => split.durationS);
const EVEN_SPLITS = [300, 300, 300, 300, 300];

const withDistances = reading =>
  run().map((sample, index) => ({
    ...sample,
    distanceM: reading(sample.distanceM, index),
  }));

describe('distance', () => {
  it("is the device's total, and the splits add up to it", async () => {
    const workout = await readOne(toTcx([run()], {distanceM: 5200}));
    expect(workout.distanceM).toBe(5200);
    expect(routeSplits(workout.route, 'km').at(-1).distanceM).toBe(200);
  });

  it.each([0, 17.42, 15_000, 5_000_000])(
    'comes from the samples when the total says %d m',
    async distanceM => {
      const samples = withDistances(metres => metres * 1.02);
      const workout = await readOne(toTcx([samples], {distanceM}));
      expect(workout.distanceM).toBeCloseTo(5100);
    },
  );

  it.each([
    ['carry on from an earlier sport', metres => metres + 40_000],
    ['restart at each lap', metres => ((metres - 1) % 1000) + 1],
    ['drop to 0 now and then', (metres, index) => (index % 7 ? metres : 0)],
    ['are all 0', () => 0],
    ['give each step instead of a sum', () => 16.7],
  ])('is right when the samples %s', async (_habit, reading) => {
    const {distanceM} = await readOne(toTcx([withDistances(reading)]));
    expect(Math.abs(distanceM - 5000)).toBeLessThan(25);
  });

  it("stays the device's when its samples end early", async () => {
    const file = toTcx([run().slice(0, 100)], {timerS: 1500, distanceM: 5000});
    expect(await readOne(file)).toMatchObject({distanceM: 5000, movingS: 1500});
  });

  it('needs no samples in a workout that was typed in', async () => {
    const file = toTcx([], {startAt: START, timerS: 1800, distanceM: 5000});
    expect(await readOne(file)).toMatchObject({
      type: 'run',
      durationS: 1800,
      distanceM: 5000,
      route: [],
    });
  });
});

describe('a pause', () => {
  const halves = withRest(run(), 600);
  const pause = [START + 750_000, START + 1_350_000];
  const sessions = [{timerS: 1500, elapsedS: 2100, distanceM: 5000}];
  const standing = [100, 200, 300].flatMap(s => later([halves[0].at(-1)], s));

  it.each([
    ['timer events', toFit(halves.flat(), {sessions, pauses: [pause]})],
    [
      'timer events, while sampling goes on',
      toFit([...halves[0], ...standing, ...halves[1]], {
        sessions,
        pauses: [pause],
      }),
    ],
    ['a second track', toTcx(halves, {timerS: 1500})],
    ['a gap that the timer left out', toTcx([halves.flat()], {timerS: 1500})],
    ['a gap alone', toTcx([halves.flat()])],
  ])('is found from %s', async (_sign, file) => {
    const workout = await readOne(file);
    expect(workout).toMatchObject({durationS: 2100, movingS: 1500});
    expect(workout.route).toHaveLength(2);
    expect(splitTimes(workout)).toEqual(EVEN_SPLITS);
  });

  it('does not count the ground covered during it', async () => {
    const samples = run();
    const file = toGpx([samples.slice(0, 61), samples.slice(240)]);
    const {distanceM, route} = await readOne(file);
    expect(Math.abs(distanceM - 2000)).toBeLessThan(15);
    expect(route).toHaveLength(2);
  });

  it('is not made of a tunnel or of a lap mark', async () => {
    const samples = run();
    const tunnel = [[...samples.slice(0, 100), ...samples.slice(120)]];
    const laps = [samples.slice(0, 100), samples.slice(100)];
    expect((await readOne(toGpx(tunnel))).route).toHaveLength(1);
    expect((await readOne(toGpx(laps))).route).toHaveLength(1);
  });
});

describe('faulty samples', () => {
  it('lose positions far from the route', async () => {
    const samples = run();
    Object.assign(samples[0], {lat: 48.1, lon: 11.6});
    Object.assign(samples[150], {lat: 0, lon: 0});
    const {route} = await readOne(toTcx([samples]));
    const lats = route.flat().flatMap(point => point.lat ?? []);
    expect(lats).toHaveLength(299);
    expect(Math.min(...lats)).toBeGreaterThan(52);
  });

  it.each([0, -32_768])('lose heights of %d before a fix', async unknownM => {
    const samples = run().map((sample, index) => ({
      ...sample,
      altM: index < 10 ? unknownM : sample.altM + 800,
    }));
    expect((await readOne(toGpx([samples]))).elevGainM).toBeLessThan(35);
  });

  it('lose heart rates of 0 and 255', async () => {
    const samples = run().map((sample, index) => ({
      ...sample,
      hr: [150, 0, 255][index % 3],
    }));
    expect(await readOne(toTcx([samples]))).toMatchObject({
      avgHr: 150,
      maxHr: 150,
    });
  });

  it('are put in order, and joined where each sensor wrote its own', async () => {
    const positions = without(run(), 'hr');
    const pulses = without(run(), 'lat', 'lon', 'altM', 'distanceM');
    expect(await readOne(toTcx([[...positions, ...pulses]]))).toEqual(
      await readOne(toTcx([run()])),
    );
  });

  it('lose the days that a clock jumped midway', async () => {
    const samples = run();
    const jumped = [
      ...samples.slice(0, 100),
      ...later(samples.slice(100), 9 * 86_400),
    ];
    const workout = await readOne(toFit(jumped, {sessions: [{timerS: 1500}]}));
    expect(workout.durationS).toBe(1500);
    expect(splitTimes(workout)).toEqual(EVEN_SPLITS);
  });

  it('do not move the start when they are days old', async () => {
    const stale = later(run().slice(0, 3), -6 * 86_400);
    expect(await readOne(toFit([...stale, ...run()]))).toMatchObject({
      startAt: '2027-02-27T07:00:00.000Z',
      durationS: 1500,
    });
  });
});

it.each([1, 0, 300])(
  "keeps a Berliner's zone at offset %d",
  async utcOffsetH => {
    const {timeZone} = await readOne(toFit(run(), {utcOffsetH}));
    expect(timeZone).toBe('Europe/Berlin');
  },
);

it.each([
  [11, '2027-02-27T18:00:00'],
  [-8, '2027-02-26T23:00:00'],
  [5.5, '2027-02-27T12:30:00'],
])(
  'takes the local time of a run abroad at offset %d',
  async (utcOffsetH, time) => {
    const {timeZone} = await readOne(toFit(run(), {utcOffsetH}));
    expect(wallTimeAt(START, timeZone)).toBe(time);
  },
);

it.each([
  ['Hills &amp; <![CDATA[<more>]]>', 'Hills & <more>'],
  ['Parkrun 2027-02-27', 'Parkrun 2027-02-27'],
  ['Running 2/27/27 8:00 am', 'Morning run'],
  ['Untitled', 'Morning run'],
  ['🏃'.repeat(150), '🏃'.repeat(100)],
])(
  'takes the title from a name that a person chose: %#',
  async (name, title) => {
    expect((await readOne(toGpx([run()], {name}))).title).toBe(title);
  },
);
