import {expect, test, today} from './support/fixtures';
import {leaveAsleep, openOnProfile, setWalkingGoal} from './support/profile';
import {finishRecording, startRecording} from './support/recording';
import {recordWorkout} from './support/workouts';

const toggle = (phone, name) => phone.page.getByRole('switch', {name}).click();
const accountOf = async athlete => (await athlete.get('/account')).body;

async function remindersOn(phone) {
  const shown = await phone.read('notifications');
  return shown.filter(each => each.channel === 'reminders');
}

test('settings change offline, outlast a restart and reach the server later', async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await newAthlete();
  await recordWorkout(athlete);
  const phone = await openOnProfile(openPhone, athlete);
  await expect(phone.text('1 workout · 5.0 km · 25 min')).toBeVisible();
  await phone.inspect('profile');
  await phone.setOnline(false);

  await phone.tap(/^Settings/);
  await phone.choose('Miles');
  await phone.inspect('settings');
  for (const name of [
    'Voice',
    'Vibration',
    'Auto-pause',
    'Share during',
    'Circle',
  ]) {
    await toggle(phone, name);
  }
  await phone.tap('Back');
  await expect(phone.text('Offline · 6 changes to sync')).toBeVisible();
  await phone.relaunch();
  await phone.openTab('Profile');
  await expect(phone.text('1 workout · 3.1 mi · 25 min')).toBeVisible();

  await phone.setOnline(true);
  await expect
    .poll(() => accountOf(athlete))
    .toMatchObject({
      units: 'mi',
      voiceCues: false,
      vibrationCues: false,
      autoPause: false,
      shareDuringWorkouts: true,
      notifyCircle: false,
    });
});

test('name, year of birth and maximum heart rate are checked and saved', async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await newAthlete();
  const birthYear = Number(today().slice(0, 4)) - 40;
  const phone = await openOnProfile(openPhone, athlete);
  await phone.tap('Edit your details');

  await phone
    .field('Name')
    .fill(' Samantha Wolfeschlegelsteinhausen-Łukasiewicz ');
  await phone.field('Year of birth').fill(String(birthYear));
  await expect(phone.text(/180 bpm, estimated from your age/)).toBeVisible();
  await phone.field('Maximum heart rate').fill('19');
  await phone.tap('Save');
  await expect(phone.text(/must be between 100 and 230/)).toBeVisible();
  await phone.inspect('details');
  await phone.field('Maximum heart rate').fill('191');
  await phone.tap('Save');

  await expect(phone.text(/^Samantha W/)).toBeVisible();
  await phone.inspect('profile-long-name');
  await expect
    .poll(() => accountOf(athlete))
    .toMatchObject({birthYear, maxHr: 191});
});

test('the reminder comes at its time, unless the session is done or it is switched off', async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await newAthlete();
  await setWalkingGoal(athlete);
  const phone = await openOnProfile(openPhone, athlete);
  await expect(phone.text(/daily walk habit/)).toBeVisible();
  await phone.tap(/^Settings/);
  await toggle(phone, 'Session reminder');
  await phone.field('Remind me at').fill('18:00');
  await expect(phone.button('Allow notifications')).toBeHidden();
  await phone.inspect('settings-reminder');
  await phone.tap('Back');

  await startRecording(phone, 'Walk');
  await phone.travel('walk', 500);
  await finishRecording(phone);
  await phone.tap('Done');
  await leaveAsleep(phone, 10);
  expect(await remindersOn(phone)).toEqual([]);

  await leaveAsleep(phone, 24);
  expect(await remindersOn(phone)).toMatchObject([
    {title: expect.stringMatching(/^Today: \w+ walk · \d+ min$/)},
  ]);

  await phone.openLink('stridekin://settings');
  await toggle(phone, 'Session reminder');
  await expect.poll(() => remindersOn(phone)).toEqual([]);
  await leaveAsleep(phone, 24);
  expect(await remindersOn(phone)).toEqual([]);
});

test('refused notifications are explained, with the way to allow them', async ({
  newAthlete,
  openPhone,
}) => {
  const phone = await openOnProfile(openPhone, await newAthlete());
  await phone.setPermissions({notifications: 'denied'});
  await phone.tap(/^Settings/);
  await expect(phone.button('Open settings')).toBeVisible();

  await phone.setPermissions({notifications: 'granted'});
  await expect(phone.text(/Notifications are off/)).toBeHidden();
});

test('the plain pages open before sign-in, from Subscription and from Profile', async ({
  newAthlete,
  openPhone,
}) => {
  const stranger = await openPhone();
  await stranger.tap('Privacy');
  await expect(stranger.heading('Who sees your location')).toBeVisible();
  await stranger.inspect('privacy');

  const phone = await openOnProfile(openPhone, await newAthlete());
  await phone.tap('Health and SOS limits');
  await expect(
    phone.text(/Emergency services are not contacted/),
  ).toBeVisible();
  await phone.tap('Back');
  await phone.tap(/^Subscription/);
  await phone.tap('Terms of use');
  await expect(phone.heading('What you post')).toBeVisible();
});
