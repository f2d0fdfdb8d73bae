import {randomUUID} from 'node:crypto';
import {addDays, weekdayOf} from '../../core/calendar';
import {DAY_MS, isoAt} from '../../core/clock';
import {formatDate} from '../../core/dateText';
import {DEMO_PEOPLE} from '../../dev/demo/people';
import {expect, test, timeZone, today} from './support/fixtures';
import {finishRecording, LOCATION_ALLOWED} from './support/recording';

const day = offset => addDays(today(), offset);
const planOf = async athlete => (await athlete.get('/plan')).body;

async function setGoal(athlete, fields = {}) {
  const {body} = await athlete.post('/goals', {
    id: randomUUID(),
    type: 'race_5k',
    targetDate: day(56),
    baselineWeeklyMin: 60,
    daysAvailable: [1, 3, 5].map(offset => weekdayOf(day(offset))),
    timeZone,
    ...fields,
  });
  return body;
}

/** A runner with intervals tomorrow, whichever weekday that is. */
async function runnerBeforeIntervals(newAthlete) {
  const athlete = await newAthlete();
  const {sessions} = await setGoal(athlete);
  const sessionId = sessions.find(({kind}) => kind === 'intervals').id;
  await athlete.post('/plan/edits', {
    id: randomUUID(),
    type: 'swap',
    sessionId,
    toDate: day(1),
  });
  const intervals = async () =>
    (await planOf(athlete)).sessions.find(({id}) => id === sessionId);
  return {...athlete, intervals};
}

async function openTraining(openPhone, athlete) {
  const phone = await openPhone(athlete);
  await phone.openTab('Training');
  await expect(phone.button('Calendar')).toBeVisible();
  return phone;
}

async function checkIn(phone, sleep, soreness) {
  const rate = (name, rating) =>
    phone.page
      .getByRole('radiogroup', {name})
      .getByRole('radio', {name: `${rating}`})
      .click();
  await phone.tap('Check in');
  await rate('How did you sleep?', sleep);
  await rate('How sore are you?', soreness);
  await phone.tap('Save check-in');
}

test('acceptance 6: an injury rests tomorrow’s hard session, with the notice', async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await runnerBeforeIntervals(newAthlete);
  const phone = await openTraining(openPhone, athlete);
  await phone.tap('Check in');
  await phone.field('I have an injury').click();
  await phone.choose('Knee');
  await phone.inspect('check-in');
  await phone.tap('Save check-in');

  await expect(
    phone.button(/Rest Was: Intervals · 20 min.*Adapted/),
  ).toBeVisible();
  await expect(
    phone.text('not medical advice. See a professional'),
  ).toBeVisible();
  await phone.inspect('training-injured');
  await expect
    .poll(athlete.intervals)
    .toMatchObject({date: day(1), type: 'rest', status: 'adapted'});

  await phone.tap('I have recovered');
  await phone.answer('Clear my injury');
  await expect(phone.text('Resting your knee')).toBeHidden();
  await expect.poll(async () => (await planOf(athlete)).injury).toBeNull();
});

test('Home starts today’s session, and ticks it before the run has synced', async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await newAthlete();
  await setGoal(athlete, {daysAvailable: [1, 2, 3, 4, 5, 6, 7]});
  const phone = await openPhone(athlete);
  await expect(phone.text(/^5K on .* · week 1 of 8$/)).toBeVisible();
  await phone.inspect('home-before-check-in');
  await phone.tap(/^Readiness Check in/);
  await phone.tap('Save check-in');
  await expect(phone.button('Readiness 90 Good day to push')).toBeVisible();

  await phone.setOnline(false);
  await phone.setPermissions(LOCATION_ALLOWED);
  await phone.tap('Start session');
  await expect(phone.button('Pause')).toBeVisible();
  await phone.travel('run', 1000);
  await finishRecording(phone);
  await phone.tap('Done');
  await phone.openTab('Home');
  await expect(phone.button(/ km · .*Done/)).toBeVisible();
  await phone.inspect('home-session-done');
});

test('a low score eases the plan offline, and the server agrees later', async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await runnerBeforeIntervals(newAthlete);
  const phone = await openTraining(openPhone, athlete);
  await phone.setOnline(false);
  await checkIn(phone, 1, 4);
  await expect(
    phone.text('Poor sleep (−40) and soreness (−30).'),
  ).toBeVisible();
  await phone.inspect('training-low-score');

  await phone.relaunch();
  await phone.openTab('Training');
  await phone.tap(/Easy run · 20 min Was: Intervals/);
  await expect(phone.text('Your readiness was low')).toBeVisible();
  await phone.inspect('session-adapted');
  expect((await athlete.intervals()).kind).toBe('intervals');
  await phone.setOnline(true);
  await expect.poll(athlete.intervals).toMatchObject({kind: 'easy'});
});

test('sore legs are offered easing though the score is fair', async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await runnerBeforeIntervals(newAthlete);
  const phone = await openTraining(openPhone, athlete);
  await checkIn(phone, 5, 4);
  await phone.tap('Ease my plan');
  await expect(phone.text('You are very sore')).toBeHidden();
  await expect.poll(athlete.intervals).toMatchObject({kind: 'easy'});
});

test('a session is skipped, restored, and swapped after a warning', async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await runnerBeforeIntervals(newAthlete);
  const phone = await openTraining(openPhone, athlete);
  await phone.tap(/^Change .* intervals/);
  await phone.answer('Skip');
  await phone.tap(/Intervals.*Skipped/);
  await phone.tap('Restore');
  await phone.inspect('session');
  await phone.tap('Swap days');
  await phone.inspect('swap');
  await phone.answer('Today · Rest');
  await expect(phone.text('is not one of your training days')).toBeVisible();
  await phone.answer('Swap anyway');
  await expect
    .poll(athlete.intervals)
    .toMatchObject({date: today(), status: 'planned'});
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
  await expect(phone.text(/6 × 1 min at 4:\d\d–4:\d\d \/km/)).toBeVisible();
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
