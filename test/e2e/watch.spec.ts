import {expect, test} from './support/fixtures';
import {finishRecording, startRecording, workoutsOf} from './support/recording';
import {Watch, wearWatch} from './support/Watch';

test('a paired watch records offline, and the phone then shows the run with its heart rate', async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await newAthlete();
  const phone = await openPhone(athlete);
  const watch = await Watch.beside(phone);
  const code = await watch.code();
  await watch.inspect('watch-pairing');

  await phone.openLink('stridekin://connections');
  await phone.tap('Pair a watch');
  await phone.field('Code on the watch').fill('0000 0000');
  await phone.tap('Pair');
  await expect(phone.text('That code is wrong or has expired')).toBeVisible();
  await phone.inspect('pair-watch');
  await phone.field('Code on the watch').fill(code);
  await phone.tap('Pair');
  await expect(
    phone.text('Simulated watch last synced just now'),
  ).toBeVisible();
  await phone.inspect('connections-paired');
  await expect(watch.text('Workouts now go to Sam’s account.')).toBeVisible();
  await watch.inspect('watch-paired');
  await watch.tap('OK');
  await watch.inspect('watch-start');

  await watch.setOnline(false);
  await watch.relaunch();
  await watch.start('Run');
  await watch.travel('run', 2020);
  await expect(watch.text(/^2\.0\d$/)).toBeVisible();
  await watch.inspect('watch-live');
  await watch.finish();
  await expect(watch.heading('Saved here')).toBeVisible();
  await watch.inspect('watch-summary');
  await watch.tap('Done');
  await watch.tap('1 to send');
  await watch.inspect('watch-sync');
  expect(await workoutsOf(athlete)).toEqual([]);

  await watch.setOnline(true);
  await expect(watch.text('Every workout is sent.')).toBeVisible();
  const [{id, title}] = await workoutsOf(athlete);
  const {body: workout} = await athlete.get(`/workouts/${id}`);
  expect(workout).toMatchObject({source: 'watch', type: 'run'});
  expect(workout.avgHr).toBeGreaterThan(145);

  await phone.relaunch();
  await phone.openTab('Record');
  await phone.openTab('History');
  await phone.text(title).click();
  await expect(phone.heading('Heart-rate zones')).toBeVisible();
});

test('an unpaired watch keeps its unsent workout for that athlete alone', async ({
  newAthlete,
  openPhone,
}) => {
  const [sam, kim] = [await newAthlete(), await newAthlete()];
  const {phone, watch} = await wearWatch(sam, openPhone);
  await watch.start('Walk');
  await watch.travel('walk', 300);
  await phone.tap('Unpair');
  await phone.answer('Unpair');
  await expect(phone.text('Not paired')).toBeVisible();
  await watch.finish();
  await watch.tap('Done');
  await expect(watch.text('1 workout not sent')).toBeVisible();
  await watch.code();
  await watch.inspect('watch-unpaired');

  await kim.post('/connections/watch_companion', {code: await watch.code()});
  await watch.tap('OK');
  await watch.tap('Synced');
  await watch.tap('Pair');
  await watch.inspect('watch-pair-again');
  await watch.tap('Get a code');
  expect(await workoutsOf(sam)).toEqual([]);

  await watch.pairWith(phone);
  await expect.poll(() => workoutsOf(sam)).toMatchObject([{type: 'walk'}]);
  expect(await workoutsOf(kim)).toEqual([]);
});

test("a watch that a stranger's typo has paired goes back to a new code", async ({
  newAthlete,
  openPhone,
}) => {
  const stranger = await newAthlete({displayName: 'Maximiliana '.repeat(4)});
  const watch = await Watch.beside(await openPhone());
  const code = await watch.code();
  await stranger.post('/connections/watch_companion', {code});
  await expect(watch.heading('Paired')).toBeVisible();
  await watch.inspect('watch-stranger');
  await watch.tap('Not me');
  expect(await watch.code()).not.toBe(code);
});

test('the same run on phone and watch leaves one workout, with the heart rate', async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await newAthlete();
  const {phone, watch} = await wearWatch(athlete, openPhone);
  await phone.relaunch();
  await startRecording(phone, 'Run');
  await watch.start('Run');
  await phone.travel('run', 1000);
  await watch.travel('run', 1000);
  await finishRecording(phone);
  await expect(phone.text('· Synced')).toBeVisible();
  await watch.finish();
  await expect(watch.heading('Synced')).toBeVisible();

  const workouts = await workoutsOf(athlete);
  expect(workouts).toHaveLength(1);
  const {body} = await athlete.get(`/workouts/${workouts[0].id}`);
  expect(body.avgHr).toBeGreaterThan(145);
});
