import {linkTokenIn} from '../support/MemoryMailer';
import {
  holdSos,
  newCircle,
  openOnCircle,
  sharingSwitch,
} from './support/circle';
import {expect, test} from './support/fixtures';
import {leaveAsleep, openOnProfile, setWalkingGoal} from './support/profile';
import {finishRecording, startRecording, workoutsOf} from './support/recording';
import {storedOn} from './support/storage';

test('signing out waits for a recording, and keeps what is unsynced for the next sign-in', async ({
  newAthlete,
  openPhone,
  api,
}) => {
  const athlete = await newAthlete({reminderTime: '18:00'});
  await setWalkingGoal(athlete);
  const phone = await openOnProfile(openPhone, athlete);
  await expect(phone.text(/daily walk habit/)).toBeVisible();
  await phone.setOnline(false);
  await startRecording(phone, 'Run');
  await phone.travel('run', 500);
  await phone.openLink('stridekin://profile');
  await phone.tap('Sign out');
  await phone.answer('Open the workout');
  await finishRecording(phone);
  await phone.tap('Done');

  await phone.tap('Sign out');
  await expect(
    phone.text(/^1 unsynced change \(.*run.*\) will wait on this phone/),
  ).toBeVisible();
  await phone.inspect('sign-out');
  await phone.answer('Sign out');
  await expect(phone.field('Email')).toBeVisible();
  await leaveAsleep(phone, 48);
  expect(await phone.read('notifications')).toEqual([]);

  await phone.setOnline(true);
  const {body} = await api().post('/dev/sign-in-link', {email: athlete.email});
  await phone.openLink(`stridekin://sign-in?token=${body.token}`);
  await expect.poll(() => workoutsOf(athlete)).toHaveLength(1);
});

test('signing out ends a live share, and is refused while the server cannot be told', async ({
  newAthlete,
  openPhone,
}) => {
  const [ana, ben] = await newCircle(newAthlete, 'Ben');
  const isSharing = async () =>
    (await ben.get('/circle')).body.watching[0].sharing;
  const phone = await openOnCircle(openPhone, ana);
  await sharingSwitch(phone).click();
  await expect.poll(isSharing).toBe(true);
  await phone.openTab('Profile');

  await phone.setOnline(false);
  await phone.tap('Sign out');
  await expect(phone.text(/Your live sharing will end/)).toBeVisible();
  await phone.answer('Sign out');
  await expect(phone.text(/so you are still signed in/)).toBeVisible();

  await phone.setOnline(true);
  await phone.tap('Sign out');
  await phone.answer('Sign out');
  await expect(phone.field('Email')).toHaveValue('');
  expect(await isSharing()).toBe(false);
  await expect.poll(() => phone.read('background')).toBeNull();
});

test('an open SOS must be ended before signing out', async ({
  newAthlete,
  openPhone,
}) => {
  const [ana] = await newCircle(newAthlete, 'Ben');
  const phone = await openOnCircle(openPhone, ana);
  await holdSos(phone);
  await phone.tap('Back');
  await phone.openTab('Profile');

  await phone.tap('Sign out');
  await phone.answer('Open the alert');

  await expect(phone.heading('Your SOS')).toBeVisible();
});

test('deleting the account warns about billing, and leaves nothing on the phone', async ({
  newAthlete,
  openPhone,
}) => {
  const [ana] = await newCircle(newAthlete, 'Ben');
  await ana.patch('/account', {reminderTime: '18:00'});
  await setWalkingGoal(ana);
  const phone = await openOnCircle(openPhone, ana);
  await sharingSwitch(phone).click();
  await startRecording(phone, 'Run');
  await phone.travel('run', 500);
  await finishRecording(phone);
  await phone.tap('Done');
  await phone.openTab('Profile');
  await phone.tap('Delete account');
  await expect(phone.text(/does not cancel a subscription/)).toBeVisible();
  await phone.inspect('delete-account');
  expect(await storedOn(phone)).toContain(ana.id);

  await phone.tap('Delete my account');
  await phone.answer('Delete for good');

  await expect(phone.text('Your account is deleted.')).toBeVisible();
  expect((await ana.get('/account')).status).toBe(401);
  await leaveAsleep(phone, 48);
  expect(await phone.read('notifications')).toEqual([]);
  expect(await phone.read('background')).toBeNull();
  await phone.relaunch();
  await expect(phone.field('Email')).toHaveValue('');
  expect(await phone.read('token')).toBeNull();
  expect(await storedOn(phone)).not.toMatch(
    new RegExp(`${ana.id}|${ana.email}`),
  );
});

test('a phone wipes itself once it hears that the account was deleted elsewhere', async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await newAthlete();
  const phone = await openPhone(athlete);
  await phone.openTab('Profile');
  await phone.tap(/Contact us/);
  expect(await phone.outputs('link')).toEqual(['mailto:hello@stridekin.test']);
  await phone.setOnline(false);

  await athlete.delete('/account');
  await phone.setOnline(true);

  await expect.poll(() => storedOn(phone)).not.toContain(athlete.id);
  await expect(phone.field('Email')).toHaveValue('');
});

test('the mailed link deletes an account in a web browser', async ({
  newAthlete,
  api,
  page,
}) => {
  const athlete = await newAthlete();
  await page.goto('/api/account/delete');
  await page.getByLabel('email address').fill(athlete.email);
  await page.getByRole('button').click();
  await expect(page.getByText('Check your email')).toBeVisible();

  const mails = (await api().get('/dev/mail')).body;
  const token = linkTokenIn(mails.find(mail => mail.to === athlete.email));
  await page.goto(`/api/account/confirm-deletion?token=${token}`);
  await page.getByLabel('Type DELETE').fill('delete');
  await page.getByRole('button').click();

  await expect(page.getByText('Your account is deleted')).toBeVisible();
  expect((await athlete.get('/account')).status).toBe(401);
});
