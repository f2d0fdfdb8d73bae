import {addDays} from '../../core/calendar';
import {expect, test, today} from './support/fixtures';

const tick = (phone, name) => phone.page.getByRole('checkbox', {name}).click();

async function startAs(phone, name) {
  await phone.field('Your name').fill(name);
  await phone.tap('Next');
}

async function chooseRace(phone, race, weeklyMinutes) {
  await phone.choose(race);
  await phone.tap('Next');
  await phone.field('Minutes a week').fill(weeklyMinutes);
  await phone.tap('Next');
}

async function chooseDate(phone, weeksAway) {
  await phone.field('Race date').fill(addDays(today(), weeksAway * 7));
  await phone.tap('Next');
}

async function chooseDays(phone) {
  for (const day of ['Tuesday', 'Thursday', 'Sunday']) {
    await tick(phone, day);
  }
}

test('acceptance 1: a 5K in 8 weeks from 60 minutes gets an 8-week plan', async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await newAthlete({onboarded: false, displayName: undefined});
  const phone = await openPhone(athlete);
  await phone.tap('Next');
  await expect(phone.text('Your name cannot be empty.')).toBeVisible();
  await phone.inspect('onboarding-name');
  await startAs(phone, ' Ana ');
  await phone.choose('5K');
  await phone.inspect('onboarding-goal');
  await chooseRace(phone, '5K', '60');
  await phone.tap('Next');
  await expect(phone.text('Choose at least one day.')).toBeVisible();
  await chooseDays(phone);
  await phone.inspect('onboarding-days');
  await phone.tap('Next');
  await chooseDate(phone, 8);
  await phone.choose('Miles');
  await phone.tap('Next');
  await phone.inspect('onboarding-preview');
  await phone.setPermissions({location: 'askable'});
  await phone.tap('Next');
  await phone.inspect('onboarding-location');
  await phone.tap('Allow location');
  await expect(phone.text('Location is on.')).toBeVisible();
  await phone.tap('Finish');

  await phone.openTab('Training');
  await expect(phone.heading('Week 1 of 8 · Build')).toBeVisible();
  await expect(phone.text('0 of 60 min done')).toBeVisible();
  await phone.tap('Next week');
  await expect(phone.text(/· 66 min$/)).toBeVisible();
  await expect
    .poll(async () => (await athlete.get('/plan')).body.weeks)
    .toBe(8);
  await expect
    .poll(async () => (await athlete.get('/account')).body)
    .toMatchObject({displayName: 'Ana', units: 'mi', onboarded: true});
});

test('acceptance 2: a race 3 weeks away is refused, and no plan is made', async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await newAthlete({onboarded: false});
  const phone = await openPhone(athlete);
  await startAs(phone, 'Ana');
  await chooseRace(phone, '5K', '30');
  await chooseDays(phone);
  await phone.tap('Next');
  await chooseDate(phone, 3);
  await expect(phone.text('at least 4 weeks away')).toBeVisible();
  await expect(phone.heading('When is race day?')).toBeVisible();
  await phone.inspect('onboarding-date');
  expect((await athlete.get('/plan')).status).toBe(404);

  await chooseDate(phone, 4);
  await phone.tap('Next');
  await expect(phone.text('will not prepare you')).toBeVisible();
  await phone.inspect('onboarding-too-short');
  await phone.tap(/^Move it to/);
  await expect(phone.text('will not prepare you')).toBeHidden();
});

test('a beginner who takes every suggestion gets a starter week and time enough', async ({
  newAthlete,
  openPhone,
}) => {
  const phone = await openPhone(await newAthlete({onboarded: false}));
  await startAs(phone, 'Ana');
  await phone.setOnline(false);
  await phone.choose('Another distance');
  await phone.tap('Next');
  await phone.field('Race distance').fill('6,5');
  await phone.inspect('onboarding-distance');
  await phone.tap('Next');
  await phone.choose('None yet');
  await expect(phone.text('You will begin with 30 minutes')).toBeVisible();
  await phone.inspect('onboarding-minutes');
  await phone.tap('Next');
  await chooseDays(phone);
  await phone.tap('Next');
  await phone.tap('Next');
  await phone.tap('Next');
  await expect(phone.heading('Your next seven days')).toBeVisible();
  await expect(phone.text('will not prepare you')).toBeHidden();
  await phone.inspect('onboarding-long-plan');
  await phone.tap('Next');
  await phone.tap('Finish');

  await expect(phone.text(/^6.5\skm race on/)).toBeVisible();
  await phone.openTab('Training');
  await phone.tap('Next week');
  await expect(phone.text(/^Run\/walk · /)).toHaveCount(2);
  await expect(phone.button(/on track \d+ days to go/)).toBeVisible();
});

test('someone who watches over a runner needs no goal', async ({
  newAthlete,
  openPhone,
}) => {
  const parent = await newAthlete({onboarded: false});
  await (await newAthlete()).post('/circle/invites', {email: parent.email});
  const phone = await openPhone(parent);
  await startAs(phone, 'Rosa');
  await expect(phone.page.getByRole('radio').first()).toContainText('No goal');
  await phone.choose('No goal, I’m here for someone');
  await phone.tap('Next');
  await phone.tap('Finish');
  await expect(phone.button('Record a workout')).toBeVisible();
  await expect(phone.heading('Invites to you')).toBeVisible();
  await phone.inspect('home-no-goal');
  await phone.tap("Accept Sam's invite");
  await expect(phone.button(/^Sam Not sharing now/)).toBeVisible();
  await phone.openTab('Training');
  await expect(phone.heading('No goal yet')).toBeVisible();
  await phone.inspect('training-no-goal');
  await phone.tap('Set a goal');
  await expect(phone.heading('What are you training for?')).toBeVisible();
});

test('someone who signed in with the wrong email can go back', async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await newAthlete({onboarded: false});
  const phone = await openPhone(athlete);

  await phone.tap('Back');
  await expect(phone.text(`signed in as ${athlete.email}`)).toBeVisible();
  await phone.inspect('onboarding-leave');
  await phone.answer('Sign out');

  await expect(phone.field('Email')).toHaveValue('');
});
