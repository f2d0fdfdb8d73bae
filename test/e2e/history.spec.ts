import {expect, test} from './support/fixtures';
import {recordWorkout} from './support/workouts';

async function tapOnlyBar(phone) {
  const bar = phone.page.getByTestId(/^bar-chart-bar/).filter({visible: true});
  // The chart takes taps on a layer above its bars.
  await bar.click({force: true});
}

test('Home leads to History, which pages back by week and filters by type', async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await newAthlete();
  await recordWorkout(athlete, {type: 'cycle', distanceM: 10_000});
  await recordWorkout(athlete, {daysAgo: 60, title: 'The very first'});
  for (let daysAgo = 7; daysAgo < 42; daysAgo++) {
    await recordWorkout(athlete, {daysAgo, route: []});
  }
  const phone = await openPhone(athlete);
  await expect(phone.button(/^[67] weeks Streak/)).toBeVisible();
  await phone.tap(/: 1 workout · 10\.0 km/);
  await expect(phone.text('Today: 1 workout · 10.0 km · 25 min')).toBeVisible();
  await expect(phone.button(/^\w+ \d+ Morning/)).toBeVisible();
  await phone.tap('History');

  await expect(phone.heading('This week')).toBeVisible();
  await expect(phone.text('1 workout · 10.0 km · 25 min')).toBeVisible();
  await phone.inspect('history');
  await phone.choose('Cycle');
  await expect(phone.button(/Morning/)).toHaveText([/24\.0\skm\/h/]);

  await phone.choose('All');
  await expect(async () => {
    await phone
      .button(/Morning/)
      .last()
      .scrollIntoViewIfNeeded();
    await expect(phone.button(/The very first/)).toBeVisible({timeout: 500});
  }).toPass();
});

test('a workout added by hand offline counts everywhere, and once', async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await newAthlete();
  const phone = await openPhone(athlete);
  await phone.tap('History');
  await phone.tap('Progress');
  await phone.openTab('Year');
  await expect(phone.text('No workouts for this year.')).toBeVisible();
  await expect(phone.text('No streak yet')).toBeVisible();
  await phone.inspect('progress-empty');
  await phone.setOnline(false);
  await phone.openTab('Month');
  await phone.tap('Previous month');
  await expect(phone.text('No workouts for this month.')).toBeVisible();
  await phone.tap('Back');

  await phone.tap('Add a workout');
  await phone.field('Minutes').fill('50');
  await phone.field('Distance (km)').fill('105');
  await phone.tap('Save workout');
  await expect(phone.text('That would be 126.0 km/h')).toBeVisible();
  await phone.inspect('add-workout');
  await phone.field('Distance (km)').fill('10,5');
  await phone.tap('Save workout');
  await expect(phone.text('Saved on this phone')).toBeVisible();
  await phone.inspect('workout-just-finished');
  await phone.tap('Done');

  await expect(phone.button(/10\.50 km · 50:00.*Waiting/)).toBeVisible();
  await phone.inspect('history-waiting');
  await phone.tap('Progress');
  await phone.openTab('Year');
  await expect(phone.text('10.5', {exact: true})).toBeVisible();
  await expect(phone.text('1 week in a row')).toBeVisible();
  await expect(phone.button(/^10K.*47:37$/)).toBeVisible();
  await phone.inspect('progress');

  await phone.setOnline(true);
  await phone.tap(/^10K/);
  await expect(phone.text(/· Synced/)).toBeVisible();
  await phone.tap('Back');
  await expect(phone.text('10.5', {exact: true})).toBeVisible();
  expect((await athlete.get('/workouts')).body.items).toMatchObject([
    {distanceM: 10_500, movingS: 3000},
  ]);

  await tapOnlyBar(phone);
  await phone.tap(/^Open \w+ \d{4}$/);
  await expect(phone.text('Active minutes each day')).toBeVisible();
  await tapOnlyBar(phone);
  await expect(phone.button(/10\.50 km · 50:00/)).toBeVisible();
});

test('acceptance 10: a 120-day-old workout is locked on Free and opens on Lite', async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await newAthlete();
  const url = `/workouts/${await recordWorkout(athlete, {daysAgo: 120})}`;
  const phone = await openPhone(athlete);
  await phone.tap('History');

  await expect(phone.button(/Opens with Lite.*Locked/)).toBeVisible();
  await phone.inspect('history-locked');
  await phone.tap(/Morning run/);
  await expect(phone.heading('This workout is locked')).toBeVisible();
  await phone.inspect('workout-locked');
  expect((await athlete.get(url)).status).toBe(403);

  await phone.tap('Upgrade to Lite');
  await phone.tap(/^Subscribe to Lite/);

  await expect(phone.heading('Splits')).toBeVisible();
  expect((await athlete.get(url)).status).toBe(200);
  await phone.tap('Back');
  await expect(phone.button(/Morning run.*5\.00 km/)).toBeVisible();
});
