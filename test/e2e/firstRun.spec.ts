import {randomUUID} from 'node:crypto';
import {addDays, weekdayOf} from '../../core/calendar';
import {WEEKDAY_NAMES} from '../../core/plan/wording';
import {linkTokenIn} from '../support/MemoryMailer';
import {expect, test, today} from './support/fixtures';
import {finishRecording, workoutsOf} from './support/recording';

async function signInByMail(phone, api) {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  await phone.field('Email').fill(email);
  await phone.tap('Email me a sign-in link');
  await expect(phone.heading('Check your email')).toBeVisible();
  const {body: mails} = await api().get('/dev/mail');
  const token = linkTokenIn(mails.find(mail => mail.to === email));
  await phone.openLink(`stridekin://sign-in?token=${token}`);
}

async function setGoalThatStartsToday(phone) {
  await phone.field('Your name').fill('Noor');
  await phone.tap('Next');
  await phone.choose('5K');
  await phone.tap('Next');
  await phone.field('Minutes a week').fill('90');
  await phone.tap('Next');
  for (const days of [0, 2, 4]) {
    const name = WEEKDAY_NAMES[weekdayOf(addDays(today(), days))];
    await phone.page.getByRole('checkbox', {name}).click();
  }
  await phone.tap('Next');
  await phone.field('Race date').fill(addDays(today(), 56));
  await phone.tap('Next');
  await phone.choose('Kilometres');
  await phone.tap('Next');
  await expect(phone.heading('Here is your plan')).toBeVisible();
  await phone.tap('Next');
  await phone.tap('Allow location');
  await phone.tap('Finish');
}

test("a newcomer signs in, gets a plan, runs today's session offline and finds it synced", async ({
  openPhone,
  api,
}) => {
  const phone = await openPhone();
  await signInByMail(phone, api);
  await setGoalThatStartsToday(phone);
  const athlete = api(await phone.read('token'));
  await expect(phone.button('Start session')).toBeVisible();
  expect(await phone.outputs('question')).toEqual(['Allow location?']);

  await phone.setOnline(false);
  await phone.tap('Start session');
  await phone.answer('Continue');
  await expect(phone.button('Pause')).toBeVisible();
  expect(await phone.outputs('question')).toContain(
    'Allow backgroundLocation?',
  );
  await phone.travel('run', 4020);
  await finishRecording(phone);
  await expect(phone.text(/Week 1 of 8: \d+\sof 90\smin done/)).toBeVisible();
  await phone.tap('Done');
  await expect(phone.button(/ min Done 4\.0\d km/)).toBeVisible();
  expect(await workoutsOf(athlete)).toEqual([]);

  await phone.setOnline(true);
  await phone.openTab('Record');
  await phone.openTab('History');
  await phone.inspect('record-history');
  await phone.tap(/4\.0\d km/);
  await expect(phone.text('· Synced')).toBeVisible();

  const [workout] = await workoutsOf(athlete);
  await expect
    .poll(async () => (await athlete.get('/plan')).body.sessions)
    .toContainEqual(
      expect.objectContaining({
        date: today(),
        status: 'done',
        workoutId: workout.id,
      }),
    );
});
