import {expect, test} from './support/fixtures';
import {finishRecording, startRecording, workoutsOf} from './support/recording';

const CONSOLE = 'Console distance (km)';

test('acceptance 4: with location denied, GPS types are disabled and Treadmill starts', async ({
  newAthlete,
  openPhone,
}) => {
  const phone = await openPhone(await newAthlete());
  await phone.setPermissions({location: 'denied'});
  await phone.openTab('Record');

  for (const name of ['Run', 'Walk', 'Cycle', 'Trek']) {
    await expect(phone.page.getByRole('radio', {name})).toBeDisabled();
  }
  await expect(phone.button('Open Settings')).toBeVisible();
  await phone.inspect('record-denied');

  await phone.choose('Treadmill');
  await phone.tap('Start treadmill');
  await expect(phone.button('Pause')).toBeVisible();
  await phone.travel('run', 2000);
  await expect(phone.text(/^[12]\.\d\d$/)).toBeVisible();
  await phone.inspect('record-treadmill');
  expect(await phone.outputs('question')).toEqual([]);
});

test('acceptance 5: a console distance of 5.0 km replaces the estimate', async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await newAthlete();
  const phone = await openPhone(athlete);
  await startRecording(phone, 'Treadmill');
  await phone.travel('run', 5000);
  await expect(phone.text('km, estimated')).toBeVisible();

  await phone.field(CONSOLE).fill('5..0');
  await phone.field(CONSOLE).blur();
  await expect(phone.text(/^Enter the distance in kilometres/)).toBeVisible();
  await phone.field(CONSOLE).fill('5.0');
  await expect(phone.text('5.00', {exact: true})).toBeVisible();
  await expect(phone.text('estimated')).toBeHidden();

  await finishRecording(phone);
  await expect(phone.text('5.00', {exact: true}).first()).toBeVisible();
  await expect(phone.text('estimated')).toBeHidden();
  await expect
    .poll(() => workoutsOf(athlete))
    .toMatchObject([{distanceM: 5000, distanceEstimated: false}]);
});

test('a phone that sensed no steps asks for the console figure', async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await newAthlete();
  const phone = await openPhone(athlete);
  await startRecording(phone, 'Treadmill');
  await phone.skipTime(1_800_000);
  await expect(phone.text('No steps sensed')).toBeVisible();

  await phone.tap('Finish');
  await phone.page.getByRole('dialog').getByLabel(CONSOLE).fill('5,0');
  await phone.inspect('record-console-question');
  await phone.answer('Finish and save');

  await expect(phone.button('Done')).toBeVisible();
  await expect
    .poll(() => workoutsOf(athlete))
    .toMatchObject([{distanceM: 5000}]);
});

test('a strength checklist is saved with the workout', async ({
  newAthlete,
  openPhone,
}) => {
  const phone = await openPhone(await newAthlete());
  const tick = name => phone.page.getByRole('checkbox', {name}).click();
  await startRecording(phone, 'Strength');

  await tick('Squats');
  await phone.tap('Remove Plank');
  await phone.field('Another exercise').fill(' Pull-ups ');
  await phone.tap('Add exercise');
  await tick('Pull-ups');
  await phone.skipTime(620_000);
  await phone.inspect('record-strength');
  await phone.field('Another exercise').fill('Rows');
  await finishRecording(phone);

  await expect(phone.text('2 of 7 done')).toBeVisible();
  await expect(phone.text('Rows')).toBeVisible();
  await expect(phone.text('Pull-ups')).toBeVisible();
});
