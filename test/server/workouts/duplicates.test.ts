import {sql} from 'kysely';
import {prepareWorkout} from '../../../server/features/workouts/prepare';
import {storeWorkout} from '../../../server/features/workouts/store';
import {serverForThisFile} from '../../support/testServer';
import {addWorkout, anArrival, anUpload} from '../../support/workouts';

const server = serverForThisFile();
const at = time => ({startAt: `2027-03-01T${time}.000Z`});
const FALSE_START = {durationS: 20, distanceM: 30};

let ana;
beforeEach(async () => {
  ana = await server.signIn();
});

async function importRun(fields = {}) {
  const arrival = anArrival({
    userId: ana.id,
    source: 'import',
    deviceId: null,
    externalId: 'file-1',
    hr: 150,
    distanceM: 5050,
    ...at('07:01:10'),
    ...fields,
  });
  const {db, routeWork} = server.app;
  return (await storeWorkout(db, routeWork, prepareWorkout(arrival))).outcome;
}

const history = async () => (await ana.get('/workouts')).body.items;
const open = async id => (await ana.get(`/workouts/${id}`)).body;

describe('a second recording of one run', () => {
  it("adds its heart rate, and leaves the athlete's edits and distance", async () => {
    const id = await addWorkout(ana);
    await ana.patch(`/workouts/${id}`, {title: 'Park loop'});

    expect(await importRun({title: 'Berlin Running'})).toBe('merged');
    expect(await importRun({title: 'Berlin Running'})).toBe('duplicate');

    expect(await history()).toHaveLength(1);
    const workout = await open(id);
    expect(workout).toMatchObject({
      title: 'Park loop',
      distanceM: 5000,
      avgHr: 150,
    });
    expect(workout.hrZonesS[2]).toBeGreaterThan(1400);
  });

  it('takes queued edits under its own id when the import came first', async () => {
    await importRun({title: 'Berlin Running'});
    const id = await addWorkout(ana, {title: 'Park loop'});
    await ana.patch(`/workouts/${id}`, {effort: 6});

    const merged = {title: 'Park loop', effort: 6, distanceM: 5050};
    expect(await history()).toMatchObject([merged]);
    expect(await open(id)).toMatchObject(merged);
    await ana.delete(`/workouts/${id}`);
    expect(await history()).toEqual([]);
  });

  it('brings the route that a typed workout lacked', async () => {
    const id = await addWorkout(ana, {route: []});
    await importRun();
    const {body} = await ana.get(`/workouts/${id}/route`);
    expect(body.route.lat).toBeDefined();
    expect((await open(id)).splits).toHaveLength(5);
  });

  it.each([
    [1200, 2000],
    [1201, 5050],
  ])('lasting %i s against 600 s leaves %i m', async (durationS, distanceM) => {
    const id = await addWorkout(ana, {durationS: 600, distanceM: 2000});
    await ana.patch(`/workouts/${id}`, {notes: 'Battery died'});
    await importRun({durationS});
    expect(await open(id)).toMatchObject({distanceM, notes: 'Battery died'});
  });

  it('is matched as first recorded, and cannot undo a trim or a new type', async () => {
    const id = await addWorkout(ana);
    await ana.patch(`/workouts/${id}`, {
      type: 'trek',
      trim: {fromAt: '2027-03-01T07:20:00Z', toAt: '2027-03-01T07:25:00Z'},
    });
    await importRun();
    expect(await history()).toMatchObject([{type: 'trek', distanceM: 1000}]);
  });

  it('leaves one workout of twenty that arrive at once', async () => {
    const upload = anUpload();
    await Promise.all(
      Array.from({length: 10}).flatMap((_, index) => [
        ana.post('/workouts', upload),
        importRun({externalId: `file-${index}`}),
      ]),
    );
    expect(await history()).toHaveLength(1);
  });
});

describe('what counts as the same run', () => {
  it.each([
    ['starts 120 s later', at('07:02:00'), 1],
    ['starts 120 s earlier', at('06:58:00'), 1],
    ['starts 121 s later', at('07:02:01'), 2],
    ['is of another type', {type: 'walk'}, 2],
  ])('an import that %s', async (_, fields, count) => {
    await addWorkout(ana);
    await importRun(fields);
    expect(await history()).toHaveLength(count);
  });

  it('the same external id, whatever its start', async () => {
    await importRun();
    expect(await importRun(at('15:00:00'))).toBe('duplicate');
  });

  it('never two recordings from one device; an import joins the likelier', async () => {
    const falseStart = await addWorkout(ana, FALSE_START);
    const run = await addWorkout(ana, at('07:00:40'));
    await importRun(at('07:00:05'));

    expect(await history()).toHaveLength(2);
    expect((await open(run)).avgHr).toBe(150);
    expect((await open(falseStart)).avgHr).toBeNull();
  });

  it('nor two from one device by way of an import between them', async () => {
    await addWorkout(ana);
    await importRun();
    await addWorkout(ana, at('07:03:00'));
    expect(await history()).toHaveLength(2);
  });

  it.each(['frw', 'fwr', 'rfw', 'rwf', 'wfr', 'wrf'])(
    'a false start, the real run and the watch count once (order %s)',
    async order => {
      const arrivals = {
        f: () => addWorkout(ana, FALSE_START),
        r: () => addWorkout(ana, at('07:00:40')),
        w: () => importRun(),
      };
      for (const letter of order) {
        await arrivals[letter]();
      }
      const wholeRuns = (await history()).filter(run => run.distanceM > 1000);
      expect(wholeRuns).toHaveLength(1);
    },
  );
});

describe('a deleted workout', () => {
  it('leaves none of its content behind', async () => {
    const id = await addWorkout(ana, {title: 'Secret', notes: 'Secret'});
    await ana.delete(`/workouts/${id}`);

    const {rows} = await sql`
      select from workouts where id = ${id}
      union all select from routes where workout_id = ${id}
      union all select from best_efforts where user_id = ${ana.id}
      union all select from month_totals where user_id = ${ana.id}
    `.execute(server.db);
    expect(rows).toEqual([]);
    expect((await ana.get(`/workouts/${id}`)).status).toBe(404);
  });

  it('stays gone, while replayed writes and imports succeed', async () => {
    const upload = anUpload();
    const url = `/workouts/${upload.id}`;
    await ana.post('/workouts', upload);
    await ana.delete(url);

    expect((await ana.post('/workouts', upload)).body.outcome).toBe('deleted');
    expect((await ana.patch(url, {title: 'Late'})).status).toBe(204);
    expect((await ana.delete(url)).status).toBe(204);
    expect(await importRun()).toBe('deleted');
    expect(await history()).toEqual([]);
  });

  it('stays gone when the deletion overtook the upload', async () => {
    const upload = anUpload();
    await ana.delete(`/workouts/${upload.id}`);
    expect((await ana.post('/workouts', upload)).body.outcome).toBe('deleted');
  });

  it('blocks nothing when it was a false start', async () => {
    await ana.delete(`/workouts/${await addWorkout(ana, FALSE_START)}`);
    expect(await importRun()).toBe('imported');
  });

  it('does not take along the whole run that its false start had joined', async () => {
    await importRun();
    await ana.delete(`/workouts/${await addWorkout(ana, FALSE_START)}`);
    await addWorkout(ana, at('07:00:40'));
    expect(await history()).toMatchObject([{distanceM: 5050}]);
  });

  it('can be recorded again on its device, or typed in', async () => {
    await ana.delete(`/workouts/${await addWorkout(ana)}`);
    const again = await addWorkout(ana, at('07:01:00'));
    expect(await history()).toMatchObject([{id: again}]);

    await ana.delete(`/workouts/${again}`);
    const typed = await addWorkout(ana, {deviceId: 'tablet', byHand: true});
    expect(await history()).toMatchObject([{id: typed}]);
  });
});
