import {DAY_MS, isoAt} from '@stridekin/core/clock';
import {parse} from 'csv-parse/sync';
import sharp from 'sharp';
import {
  recordFiles,
  WITHOUT_RECORD_FILE,
} from '../../../server/features/export/records/recordFiles';
import {unzip} from '../../support/unzip';
import {addWorkout} from '../../support/workouts';
import {dumpTables, fullAccount, serverWithEveryFeature} from './fullAccount';

const server = serverWithEveryFeature();

async function exportOf(athlete) {
  const files = await unzip((await athlete.get('/account/export')).bytes);
  return {
    files,
    text: Object.values(files).join('\n'),
    table: parse(files['workouts.csv'], {bom: true, columns: true}),
    records: name => JSON.parse(files[`records/${name}.json`]),
    namesIn: folder =>
      Object.keys(files).filter(name => name.startsWith(folder)),
  };
}

test('every table is exported, or left out for a stated reason', async () => {
  const accountedFor = [
    ...recordFiles(server.db, 'anyone').flatMap(file => file.covers),
    ...Object.keys(WITHOUT_RECORD_FILE),
  ].map(name => name.replace(/[A-Z]/g, '_$&').toLowerCase());

  const tables = Object.keys(await dumpTables(server));

  expect(accountedFor.sort()).toEqual(tables.sort());
});

test('an athlete who has used every feature finds records in every file', async () => {
  const {ana} = await fullAccount(server);

  const {files, records, namesIn} = await exportOf(ana);

  const names = recordFiles(server.db, ana.id).map(file => file.name);
  expect(names.filter(name => records(name).length === 0)).toEqual([]);
  expect(JSON.parse(files['account.json'])).toMatchObject({email: ana.email});
  expect(records('circle-messages')).toContainEqual(
    expect.objectContaining({from: 'Ben', to: 'Ana', text: 'Hi Ana'}),
  );
  const photo = `photos/${records('stories')[0].mediaKey}.jpg`;
  expect(namesIn('photos/')).toEqual([photo]);
  expect((await sharp(files[photo]).metadata()).format).toBe('jpeg');
});

test('it holds no secret, and nothing that is only someone else’s', async () => {
  const {ana, ben} = await fullAccount(server);
  await addWorkout(ben, {title: 'Ben alone'});
  const invited = await server.signIn({displayName: 'Has an account'});
  await ana.post('/circle/invites', {email: invited.email});
  const {rows} = await server.app.pool.query(`
    select purchase_id as secret from store_purchases
    union select join_code from events
    union select code from companions`);

  const {text, records} = await exportOf(ana);

  const secrets = [
    ana.token,
    'Hash',
    'routeMargin',
    ...rows.map(row => row.secret),
  ];
  const others = [ben.id, 'Ben alone', 'By Ben', 'Blocker', 'Has an account'];
  const leaked = [...secrets, ...others].filter(each => text.includes(each));
  expect(leaked).toEqual([]);
  expect(records('reports')).toMatchObject([{about: 'Ben'}]);
});

test('on Free, a locked workout comes with its figures and its route', async () => {
  const athlete = await server.signIn({units: 'mi'});
  const startAt = isoAt(server.clock.now() - 400 * DAY_MS);
  const id = await addWorkout(athlete, {startAt, timeZone: 'Asia/Tokyo'});
  expect((await athlete.get(`/workouts/${id}`)).status).toBe(403);

  const {files, table, records} = await exportOf(athlete);

  expect(records('workouts')).toMatchObject([{id, distanceM: 5000}]);
  expect(table).toMatchObject([
    {id, start_time: '17:00', distance_mi: '3.107', moving_s: '1500'},
  ]);
  const gpx = files[`routes/${table[0].date}-run-${id}.gpx`];
  expect(String(gpx).match(/<trkpt /g)).toHaveLength(151);
});

test('titles and notes stay text in a spreadsheet', async () => {
  const athlete = await server.signIn();
  const notes = 'Łódź, "windy"\nи холодно 🥶';
  await addWorkout(athlete, {title: '=1+1;=2+2', notes});

  const {files, table, records} = await exportOf(athlete);

  expect(table).toMatchObject([{notes}]);
  // Quoted too, for a spreadsheet that splits cells at semicolons.
  expect(String(files['workouts.csv'])).toContain(`"'=1+1;=2+2"`);
  expect(records('workouts')).toMatchObject([{title: '=1+1;=2+2', notes}]);
});

test.each([400, 401])(
  '%i workouts with one start each come once',
  async count => {
    const athlete = await server.signIn();
    const id = await addWorkout(athlete, {route: []});
    await server.app.pool.query(
      `insert into workouts
     select copy.* from workouts, generate_series(2, $2) n, jsonb_populate_record(
       workouts,
       jsonb_build_object('id', md5(id::text || n), 'start_at', start_at + '1 us')
     ) copy
     where workouts.id = $1`,
      [id, count],
    );

    const {table, records} = await exportOf(athlete);

    expect(new Set(table.map(row => row.id)).size).toBe(count);
    expect(records('workouts')).toHaveLength(count);
  },
);
