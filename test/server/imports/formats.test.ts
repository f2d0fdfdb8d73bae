import {gzipSync} from 'node:zlib';
import fc from 'fast-check';
import {Refusal} from '../../../server/features/imports/Refusal';
import {readAll, readOne} from './readFiles';
import {
  gpxDocument,
  later,
  run,
  toFit,
  toGpx,
  toTcx,
  without,
} from './workoutFiles';

const totals = {timerS: 1500, distanceM: 5000};
const fit = toFit(run(), {sessions: [totals]});
const tcx = toTcx([run()], {...totals, notes: 'Très chaud'});
const gpx = toGpx([run()], {name: 'Côte à côte'});

describe.each([
  ['FIT', fit],
  ['TCX', tcx],
  ['GPX', gpx],
])('a %s file', (_format, file) => {
  it('brings the run with its heart rate and route', async () => {
    const workout = await readOne(file);
    expect(workout).toMatchObject({
      type: 'run',
      startAt: '2027-02-27T07:00:00.000Z',
      durationS: 1500,
      avgHr: 153,
      maxHr: 170,
    });
    expect(Math.abs(workout.distanceM - 5000)).toBeLessThan(25);
    expect(workout.route[0][100].lat).toBeCloseTo(52.48, 1);
  });

  it('reads the same gzipped', async () => {
    expect(await readOne(gzipSync(file))).toEqual(await readOne(file));
  });

  it('is refused as incomplete when its end is missing', async () => {
    const half = bytes => bytes.subarray(0, bytes.length / 2);
    await expect(readAll(half(Buffer.from(file)))).rejects.toThrow(/cut off/);
    await expect(readAll(half(gzipSync(file)))).rejects.toThrow(/cut off/);
  });

  it('gives possible figures or a refusal, whichever bytes are changed', async () => {
    const change = fc.tuple(fc.nat(file.length - 1), fc.nat(255));
    await fc.assert(
      fc.asyncProperty(fc.array(change, {minLength: 1}), async changes => {
        const bytes = Buffer.from(file);
        changes.forEach(([at, value]) => (bytes[at] = value));
        const workouts = await readAll(bytes).catch(error => {
          expect(error).toBeInstanceOf(Refusal);
          return [];
        });
        for (const {movingS, durationS, distanceM} of workouts) {
          expect(movingS).toBeLessThanOrEqual(durationS);
          expect((distanceM ?? 0) / durationS).toBeLessThan(50);
        }
      }),
      {seed: 6, numRuns: 60},
    );
  });
});

describe.each([
  ['TCX', tcx],
  ['GPX', gpx],
])('%s as other programs save it', (_format, text) => {
  it.each([
    ['Windows line ends', text.replaceAll('\n', '\r\n')],
    ['a byte-order mark', `\ufeff${text}`],
    ['spaces before the declaration', `\n          ${text}`],
    ['UTF-16', Buffer.from(`\ufeff${text}`, 'utf16le')],
    ['Latin-1', Buffer.from(text.replace('UTF-8', 'ISO-8859-1'), 'latin1')],
    ['decomposed accents', text.normalize('NFD')],
    ['decimal commas', text.replace(/(\d\d)\.(\d)/g, '$1,$2')],
    ['an offset', text.replace(/T07(:[\d:.]+)Z/g, 'T02$1-0500')],
    ["the athlete's local time", text.replace(/T07(:[\d:.]+)Z/g, 'T08$1')],
  ])('reads the same with %s', async (_change, variant) => {
    expect(await readOne(variant)).toEqual(await readOne(text));
  });
});

it.each([
  ['an empty file', '', /empty/],
  ['a photo', Buffer.from('ffd8ffe000104a464946', 'hex'), /not a workout file/],
  ['a table', 'date,km\n2027-01-01,5', /not a workout file/],
  ['a web page', '<html><body>Sign in</body></html>', /not a workout file/],
  ['a track with no times', toGpx([without(run(), 't')]), /no times/],
  [
    'a GPX route',
    gpxDocument('<rte><rtept lat="1" lon="1"/></rte>'),
    /no times/,
  ],
  ['waypoints', gpxDocument('<wpt lat="1" lon="1"/>'), /no recorded track/],
  ['a TCX course', tcx.replace(/Activit(y|ies)\b/g, 'Course'), /course/],
  ['a FIT course', toFit(run(), {kind: 'course'}), /course/],
  ['health data', toFit([], {kind: 'monitoring'}), /no recorded workout/],
  ['a swim', toFit(run(), {sessions: [{sport: 'swimming'}]}), /swimming/],
  ['a single point', toGpx([run().slice(0, 1)]), /empty/],
  ['broken XML', gpx.replace('</ele>', '</elf>'), /line 3/],
  ['a bare ampersand', toGpx([run()], {name: 'Up & down'}), /stray "&"/],
  ['an ambiguous date', gpx.replaceAll('2027-02-27T', '01/02/2027 '), /01\/02/],
  ['an unset clock', toGpx([later(run({startAt: 0}), 1)]), /dated 1970/],
  ['a gzip bomb', gzipSync(Buffer.alloc(101 * 2 ** 20)), /100 MB/],
])('names the cause for %s', async (_kind, file, cause) => {
  await expect(readAll(file)).rejects.toThrow(cause);
});
