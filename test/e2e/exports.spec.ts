import {addDays} from '@stridekin/core/calendar';
import {unzip} from '../support/unzip';
import {expect, test, today} from './support/fixtures';
import {fileSharedBy, openOnProfile, setWalkingGoal} from './support/profile';
import {recordWorkout} from './support/workouts';

test('PDFs are locked on Free, and are viewed and shared after an upgrade', async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await newAthlete();
  await setWalkingGoal(athlete);
  await recordWorkout(athlete);
  const phone = await openOnProfile(openPhone, athlete);
  const pageOf = number =>
    phone.page.getByRole('img', {name: `Page ${number}`});
  await phone.tap(/^PDF export/);
  await phone.inspect('pdf-locked');
  await phone.tap('Upgrade to Lite');
  await phone.tap(/^Subscribe/);

  await phone.tap('Open the plan');
  await expect(pageOf(2)).toBeVisible();
  await phone.inspect('pdf-plan');
  const {name, bytes} = await fileSharedBy(phone, 'Share or print');
  expect(name).toBe('stridekin-plan.pdf');
  expect(String(bytes)).toMatch(/^%PDF-/);
  await phone.tap('Back');

  await phone.choose('Choose dates');
  await phone.field('To').fill(addDays(today(), -100));
  await expect(phone.text(/cannot end before it starts/)).toBeVisible();
  await phone.field('To').fill(today());
  await phone.inspect('pdf-export');
  await phone.tap('Open the report');
  await expect(pageOf(1)).toBeVisible();
  await phone.inspect('pdf-report');
});

test('a Free athlete exports everything, locked history included', async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await newAthlete();
  await recordWorkout(athlete, {daysAgo: 200, title: 'Long ago'});
  const phone = await openOnProfile(openPhone, athlete);
  await phone.tap('Export your data');
  await phone.setOnline(false);
  await phone.tap('Prepare my export');
  await expect(phone.text(/cannot be reached/)).toBeVisible();

  await phone.setOnline(true);
  await phone.tap('Prepare my export');
  expect(await phone.text(/cannot be reached/).count()).toBe(0);
  const {name, bytes} = await fileSharedBy(phone, 'Save or share');
  await phone.inspect('export-ready');

  expect(name).toBe(`stridekin-export-${today()}.zip`);
  expect(String((await unzip(bytes))['workouts.csv'])).toContain('Long ago');
});
