import {expect, test} from './support/fixtures';
import {finishRecording, startRecording, workoutsOf} from './support/recording';

const ABOUT_1_KM = /^1\.0\d$/;
const ABOUT_2_KM = /^2\.0\d$/;

test('acceptance 3: a 2 km walk recorded offline has two splits, and syncs later', async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await newAthlete();
  const phone = await openPhone(athlete);
  await phone.setOnline(false);

  await startRecording(phone, 'Walk');
  await phone.travel('walk', 2000);
  expect(await phone.read('isAwake')).toBe(true);
  await finishRecording(phone);

  const splits = phone.page.getByRole('list', {name: 'Splits'});
  await expect(splits.getByRole('listitem')).toHaveCount(2);
  await expect(phone.text('· Waiting to sync')).toBeVisible();
  expect(await workoutsOf(athlete)).toEqual([]);
  expect(await phone.read('isAwake')).toBe(false);
  expect(await phone.read('background')).toBeNull();

  await phone.setOnline(true);
  await expect(phone.text('· Synced')).toBeVisible();
  expect(await workoutsOf(athlete)).toMatchObject([
    {type: 'walk', distanceM: expect.closeTo(2000, -1.5)},
  ]);
});

test('background location is explained at the first recording, and only then', async ({
  newAthlete,
  openPhone,
}) => {
  const phone = await openPhone(await newAthlete());
  await phone.openTab('Record');
  await phone.inspect('record-start');
  expect(await phone.outputs('question')).toEqual([]);

  await phone.tap('Start run');
  await expect(phone.heading('Record with the screen locked')).toBeVisible();
  await phone.inspect('record-background');
  await phone.answer('Not now');

  await phone.tap('Finish');
  await expect(phone.heading('Keep this workout?')).toBeVisible();
  await phone.inspect('record-nearly-empty');
  await phone.answer('Discard');
  await phone.tap('Start run');
  await expect(phone.button('Pause')).toBeVisible();
  expect(await phone.outputs('question')).toEqual(['Allow location?']);
});

test('approximate location is named, and starts nothing', async ({
  newAthlete,
  openPhone,
}) => {
  const phone = await openPhone(await newAthlete());
  await phone.setPermissions({location: 'approximate'});
  await phone.openTab('Record');
  await expect(phone.text('Location is only approximate')).toBeVisible();

  await phone.tap('Start run');
  await phone.answer('Open Settings');
  await expect.poll(() => phone.outputs('link')).toEqual(['System settings']);
  expect(await phone.read('background')).toBeNull();
});

test('a killed app reopens with the run, paused, and it goes on', async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await newAthlete();
  const phone = await openPhone(athlete);
  await startRecording(phone, 'Run');
  await phone.set('isDiskFull', true);
  await phone.travel('run', 1020);
  await expect(phone.text('storage is full')).toBeVisible();
  await phone.inspect('record-disk-full');
  await phone.set('isDiskFull', false);
  await expect(phone.text('storage is full')).toBeHidden();

  await phone.relaunch();
  await expect(phone.text('Your workout is safe')).toBeVisible();
  await expect(phone.text(ABOUT_1_KM)).toBeVisible();
  await phone.inspect('record-recovered');
  expect(await phone.outputs('speech')).toEqual([]);

  await phone.skipTime(3_600_000);
  await phone.tap('Resume');
  await phone.travel('run', 1000);
  await finishRecording(phone);
  await expect
    .poll(() => workoutsOf(athlete))
    .toMatchObject([
      {
        distanceM: expect.closeTo(2020, -1.7),
        movingS: expect.closeTo(646, -1.7),
      },
    ]);
});

test('a ride shows speed, auto-pauses, and records on behind other tabs', async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await newAthlete();
  const phone = await openPhone(athlete);
  await startRecording(phone, 'Cycle');
  await phone.travel('cycle', 1020);
  await expect(phone.text('Speed km/h')).toBeVisible();
  await phone.skipTime(30_000);
  await expect(phone.text('Auto-paused', {exact: true})).toBeVisible();
  await phone.inspect('record-auto-paused');

  await phone.tap('Back');
  await phone.inspect('record-under-way');
  await phone.openTab('Home');
  await phone.travel('cycle', 1000);
  await phone.tap(/· 2\.0\d km ·/);
  await expect(phone.text(ABOUT_2_KM)).toBeVisible();

  await phone.tap('Pause');
  await phone.tap('Discard workout');
  await phone.answer('Keep it');
  await phone.tap('Discard workout');
  await phone.answer('Discard');
  await phone.openTab('Record');
  await expect(phone.button('Start run')).toBeVisible();
  expect(await workoutsOf(athlete)).toEqual([]);
});

test('a 401 in mid-run leads to sign-in, and the run goes on', async ({
  newAthlete,
  openPhone,
  api,
}) => {
  const athlete = await newAthlete();
  const phone = await openPhone(athlete);
  await startRecording(phone, 'Run');
  await phone.travel('run', 1020);

  await api(await phone.read('token')).post('/auth/sign-out');
  await phone.setOnline(false);
  await phone.setOnline(true);
  await expect(phone.text('Still recording')).toBeVisible();
  await phone.inspect('record-signed-out');
  await phone.travel('run', 1000);

  const link = await api().post('/dev/sign-in-link', {email: athlete.email});
  await phone.openLink(`stridekin://sign-in?token=${link.body.token}`);
  await phone.tap(/· 2\.0\d km ·/);
  await finishRecording(phone);
  await expect
    .poll(() => workoutsOf(athlete))
    .toMatchObject([{distanceM: expect.closeTo(2020, -1.7)}]);
});
