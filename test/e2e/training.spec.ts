import {DAY_MS, isoAt} from '../../core/clock';
import {formatDate} from '../../core/dateText';
import {DEMO_PEOPLE} from '../../dev/demo/people';
import {expect, test, today} from './support/fixtures';
import {
  day,
  openTraining,
  planOf,
  runnerBeforeIntervals,
  setGoal,
} from './support/training';

test('a session is skipped, restored, and swapped after a warning', async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await runnerBeforeIntervals(newAthlete);
  const phone = await openTraining(openPhone, athlete);
  await phone.tap(/^Change .* intervals/);
  await phone.answer('Skip');
  await phone.tap(/Intervals.*Skipped/);
  await phone.tap('Restore: Intervals');
  await phone.inspect('session');
  await phone.tap('Swap days: Intervals');
  await phone.inspect('swap');
  await phone.answer('Today · Rest');
  await expect(phone.text('is not one of your training days')).toBeVisible();
  await phone.answer('Swap anyway');
  await expect
    .poll(athlete.intervals)
    .toMatchObject({date: today(), status: 'planned'});
});

test('a missed week lowers the plan, until its run is added by hand', async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await newAthlete();
  await setGoal(athlete, {madeAt: isoAt(Date.now() - 7 * DAY_MS)});
  const phone = await openTraining(openPhone, athlete);
  await expect(phone.heading('Week 2 of 9 · Easing back')).toBeVisible();
  await expect(
    phone.text('After 1 week off, you restart at 48 minutes'),
  ).toBeVisible();
  await phone.inspect('training-missed-week');

  await phone.tap('Previous week');
  await phone.tap(/Long run.*Skipped/);
  await phone.tap('I did this: Long run');
  await phone.tap('Save workout');
  await expect
    .poll(async () => (await planOf(athlete)).outline[1])
    .toMatchObject({phase: 'build', targetMin: 66});
});

test('a recent race turns words into paces and gives a forecast', async ({
  newAthlete,
  openPhone,
}) => {
  const phone = await openTraining(
    openPhone,
    await runnerBeforeIntervals(newAthlete),
  );
  await expect(phone.text('6 × 1 min hard but controlled')).toBeVisible();
  await phone.tap(/^Your paces/);
  await phone.inspect('paces-unknown');
  await phone.tap('Add a recent race');
  await phone.field('Minutes').fill('2');
  await phone.tap('Save result');
  await expect(phone.text('That would be a world record')).toBeVisible();
  await phone.inspect('race-result');
  await phone.field('Minutes').fill('24');
  await phone.field('Seconds').fill('8');
  await expect(phone.text('That would be a world record')).toBeHidden();
  await phone.tap('Save result');
  await expect(phone.text('5.0 km in 24:08')).toBeVisible();
  await phone.inspect('paces');
  await phone.tap('Back');
  await expect(phone.button(/6 × 1 min at 4:\d\d–4:\d\d \/km/)).toBeVisible();
  await expect(
    phone.button(/Your goal: on track 5K in 23:40–24:50/),
  ).toBeVisible();
});

test('new training days move the sessions', async ({newAthlete, openPhone}) => {
  const athlete = await newAthlete();
  await setGoal(athlete);
  const phone = await openTraining(openPhone, athlete);
  await phone.tap(/^Your goal/);
  await phone.tap(/^Change training days/);
  for (const date of [today(), day(1)]) {
    const name = formatDate(date, 'weekdayLong');
    await phone.page.getByRole('checkbox', {name}).click();
  }
  await phone.tap('Next');
  await phone.tap('Use this plan');
  await expect
    .poll(async () => (await planOf(athlete)).sessions[0].date)
    .toBe(today());
});

test('after race day comes the result, and then the next goal', async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await newAthlete();
  const madeAt = isoAt(Date.now() - 29 * DAY_MS);
  await setGoal(athlete, {targetDate: day(-1), madeAt});
  const phone = await openTraining(openPhone, athlete);
  await phone.inspect('training-after-race');
  await phone.tap('Enter your result');
  await phone.field('Minutes').fill('31');
  await phone.tap('Save result');
  await expect(phone.heading('5K finished in 31:00')).toBeVisible();

  await phone.tap('Choose your next goal');
  await phone.choose('General health');
  for (let page = 0; page < 3; page++) {
    await phone.tap('Next');
  }
  await phone.tap('Use this plan');
  await expect(phone.heading('Week 1 · Build')).toBeVisible();
  await expect
    .poll(() => planOf(athlete))
    .toMatchObject({goal: {type: 'health'}, race: {elapsedS: 1860}});
  expect((await planOf(athlete)).sessions[0].date < day(-21)).toBe(true);
});

test('a plan under way shows what was done, and race day in the calendar', async ({
  openPhone,
}) => {
  const phone = await openTraining(openPhone, DEMO_PEOPLE.ana);
  await phone.inspect('training');
  await phone.tap('Previous week');
  await expect(phone.button(/Long run.* km .*Done/)).toBeVisible();
  await phone.tap(/^Your goal: on track/);
  await expect(phone.text('At today’s fitness')).toBeVisible();
  await phone.inspect('goal');
  await phone.tap('Back');

  await phone.tap('Calendar');
  await phone.inspect('plan-calendar');
  while (await phone.button('Next month').isEnabled()) {
    await phone.tap('Next month');
  }
  await phone.tap(/: race day$/);
  await expect(phone.button(/Race day 5K/)).toBeVisible();
});
