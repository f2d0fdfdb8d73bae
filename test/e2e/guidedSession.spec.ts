import {randomUUID} from 'node:crypto';
import {addDays, weekdayOf} from '../../core/calendar';
import {expect, test, timeZone, today} from './support/fixtures';
import {LOCATION_ALLOWED} from './support/recording';

/** A new runner's plan, whose session today is a run/walk. */
async function newRunner(newAthlete, settings?) {
  const athlete = await newAthlete(settings);
  await athlete.post('/goals', {
    id: randomUUID(),
    type: 'race_5k',
    targetDate: addDays(today(), 56),
    baselineWeeklyMin: 60,
    newToRunning: true,
    daysAvailable: [0, 2, 4].map(days => weekdayOf(addDays(today(), days))),
    timeZone,
  });
  return athlete;
}

test('a planned session leads through its steps on screen, by voice and by vibration', async ({
  newAthlete,
  openPhone,
}) => {
  const phone = await openPhone(await newRunner(newAthlete, {units: 'mi'}));
  await phone.setPermissions(LOCATION_ALLOWED);
  await phone.openTab('Record');
  await expect(phone.text('GPS good')).toBeVisible();
  await phone.inspect('record-session');
  await phone.tap('Start session');
  await expect(phone.text('Warm up', {exact: true})).toBeVisible();

  await phone.tap('Skip this step');
  await expect(phone.text(/^Run 1 of \d+$/)).toBeVisible();
  expect(await phone.outputs('speech')).toEqual(
    expect.arrayContaining([
      expect.stringMatching(/^Warm up, for .*\. Comfortable walk\.$/),
      expect.stringMatching(/^Run 1 of \d+, for .*\. Gentle jog\.$/),
    ]),
  );
  expect(await phone.outputs('vibration')).toEqual(
    expect.arrayContaining(['2×', '3×']),
  );

  await phone.travel('run', 1800);
  await phone.inspect('record-guided');
  await phone.resize({width: 320, height: 548});
  await expect(phone.text('Average /mi')).toBeInViewport({ratio: 1});
  expect(await phone.outputs('speech')).toContainEqual(
    expect.stringMatching(/^1 mile in 8 minutes/),
  );

  await phone.tap('Turn voice off');
  await expect(phone.button('Turn voice on')).toBeVisible();
  const said = await phone.outputs('speech');
  await phone.travel('walk', 2500);
  await expect(phone.text('Session complete')).toBeVisible();
  expect(await phone.outputs('speech')).toEqual(said);
  expect(await phone.outputs('vibration')).toContain('4×');
});

test('behind a locked screen the cues go on, and the screen catches up', async ({
  newAthlete,
  openPhone,
}) => {
  const phone = await openPhone(await newRunner(newAthlete));
  const setVisibility = state =>
    phone.page.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  await phone.setPermissions(LOCATION_ALLOWED);
  await phone.tap('Start session');
  await expect(phone.button('Pause')).toBeVisible();

  await setVisibility('hidden');
  await phone.travel('run', 2020);
  expect(await phone.outputs('speech')).toContainEqual(
    expect.stringMatching(/^Run 1 of/),
  );
  await expect(phone.text('0.00', {exact: true})).toBeVisible();

  await setVisibility('visible');
  await expect(phone.text(/^2\.0\d$/)).toBeVisible();
});

test('without location, a planned run moves to the treadmill', async ({
  newAthlete,
  openPhone,
}) => {
  const phone = await openPhone(await newRunner(newAthlete));
  await phone.setPermissions({location: 'denied'});
  await phone.tap('Start session');
  await phone.answer('Use a treadmill');

  await expect(phone.text('Warm up', {exact: true})).toBeVisible();
  await expect(phone.text('km, estimated')).toBeVisible();
  await phone.inspect('record-guided-treadmill');
});
