import {randomUUID} from 'node:crypto';
import {weekdayOf} from '../../core/calendar';
import {expect, test, timeZone, today} from './support/fixtures';
import {workoutsOf} from './support/recording';
import {wearWatch} from './support/Watch';

test("today's session is guided by vibration, and survives a kill", async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await newAthlete({units: 'mi'});
  await athlete.post('/goals', {
    id: randomUUID(),
    type: 'health',
    baselineWeeklyMin: 30,
    newToRunning: true,
    daysAvailable: [weekdayOf(today())],
    timeZone,
  });
  const {watch} = await wearWatch(athlete, openPhone);
  await expect(watch.text('Today · 30 min')).toBeVisible();
  await watch.inspect('watch-today');
  await watch.setOnline(false);
  await watch.relaunch();
  await watch.tap('Start run/walk');
  await expect(watch.heading('Warm up')).toBeVisible();
  await watch.travel('walk', 200);

  await watch.tap('Pause');
  await watch.inspect('watch-paused');
  await watch.tap('Skip step');
  await watch.inspect('watch-skip');
  await watch.tap('Skip');
  await expect(watch.button('Pause')).toBeVisible();
  await watch.travel('run', 100);
  await expect(watch.text(/^Run 1 of \d+$/)).toBeVisible();
  await watch.inspect('watch-guided');
  expect(await watch.outputs('vibration')).toEqual(
    expect.arrayContaining(['2×', '3×']),
  );

  await watch.relaunch();
  await expect(watch.heading('Recovered')).toBeVisible();
  await expect(watch.text(/^0\.1\d mi/)).toBeVisible();
  await watch.inspect('watch-recovered');
  await watch.tap('Resume');
  await watch.finish();
  await watch.tap('Done');
  await expect(watch.button('Start run')).toBeVisible();

  await watch.setOnline(true);
  await expect(watch.button('Synced')).toBeVisible();
  const {sessions} = (await athlete.get('/plan')).body;
  expect(sessions[0]).toMatchObject({date: today(), status: 'done'});
});

test('with location and sensors refused, a treadmill is recorded and nothing outdoors', async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await newAthlete();
  const {watch} = await wearWatch(athlete, openPhone);
  await watch.setPermissions({location: 'denied', heartRate: 'denied'});
  await watch.tap('Start run');
  await expect(watch.heading('Location is off')).toBeVisible();
  await watch.inspect('watch-location-off');
  await watch.tap('Settings');
  expect(await watch.outputs('link')).toEqual(['System settings']);

  await watch.start('Treadmill');
  await watch.travel('walk', 6000);
  await expect(watch.text('km, estimated')).toBeVisible();
  await watch.inspect('watch-treadmill');
  await watch.finish();
  await expect
    .poll(() => workoutsOf(athlete))
    .toMatchObject([{type: 'treadmill', distanceEstimated: true}]);
});

test('a workout is discarded only after a question, and a full disk loses none', async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await newAthlete();
  const {watch} = await wearWatch(athlete, openPhone);
  await watch.start('Trek');
  await watch.tap('Pause');
  await watch.tap('Finish');
  await watch.inspect('watch-nearly-empty');
  await watch.tap('Back');
  await watch.tap('Discard');
  await watch.inspect('watch-discard');
  await watch.tap('Discard');

  await watch.start('Cycle');
  await watch.setOnline(false);
  await watch.set('isDiskFull', true);
  await watch.travel('cycle', 1500);
  await expect(watch.heading('Storage full')).toBeVisible();
  await watch.inspect('watch-storage-full');
  await watch.tap('Pause');
  await watch.tap('Finish');
  await expect(watch.text('There is no room to save')).toBeVisible();
  await watch.inspect('watch-notice');
  await watch.tap('Back');

  await watch.setOnline(true);
  await watch.tap('Finish');
  await expect(watch.heading('Synced')).toBeVisible();
  expect(await workoutsOf(athlete)).toMatchObject([{type: 'cycle'}]);
});

test('a workout that the server refuses stays, with the reason and a retry', async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await newAthlete();
  const {watch} = await wearWatch(athlete, openPhone);
  const json = {code: 'invalid_request', message: 'The route cannot be read.'};
  await watch.page.route(
    '**/api/workouts',
    route => route.fulfill({status: 400, json}),
    {times: 1},
  );
  await watch.start('Run');
  await watch.travel('run', 200);
  await watch.finish();
  await watch.tap('Done');
  await watch.tap('1 to send');
  await expect(watch.text(json.message)).toBeVisible();
  await watch.inspect('watch-refused');

  await watch.tap('Retry');
  await expect(watch.text('Every workout is sent.')).toBeVisible();
  await watch.page.keyboard.press('Escape');
  await expect(watch.button('Synced')).toBeVisible();
  expect(await workoutsOf(athlete)).toHaveLength(1);
});
