import {expect, test} from './support/fixtures';
import {finishRecording, LOCATION_ALLOWED} from './support/recording';
import {
  day,
  openTraining,
  planOf,
  runnerBeforeIntervals,
  setGoal,
} from './support/training';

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
  await expect(phone.text(/^5K on .* · week\s1\sof\s8$/)).toBeVisible();
  await phone.inspect('home-before-check-in');
  await phone.tap(/^Check in/);
  await phone.tap('Save check-in');
  await expect(phone.button('Readiness 90 Good day to push')).toBeVisible();

  await phone.setOnline(false);
  await phone.setPermissions(LOCATION_ALLOWED);
  await phone.tap('Start session');
  await phone.tap('Back');
  await phone.tap('Back to your workout');
  await expect(phone.button('Pause')).toBeVisible();
  await phone.travel('run', 1000);
  await finishRecording(phone);
  await phone.tap('Done');
  await phone.openTab('Home');
  await expect(phone.button(/Done .* km · /)).toBeVisible();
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
