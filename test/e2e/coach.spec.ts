import {randomUUID} from 'node:crypto';
import {addDays} from '../../core/calendar';
import {DEMO_PEOPLE} from '../../dev/demo/people';
import {giveGoal, openPane} from './support/coach';
import {expect, test, today} from './support/fixtures';

async function send(phone, text) {
  await phone.field('Message').fill(text);
  await phone.tap('Send');
}

test('acceptance 7: at 10 messages on Free the input locks, with an upgrade prompt', async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await newAthlete();
  const ask = () =>
    athlete.post('/coach/messages', {id: randomUUID(), text: 'Hello'});
  await Promise.all(Array.from({length: 9}, ask));
  const phone = await openPhone(athlete);
  await openPane(phone, 'Coach');
  await expect(phone.text('1 of 10 messages left')).toBeVisible();

  await send(phone, 'How do I get rid of a stitch?');
  await expect(phone.text(/^0 of 10 messages left/)).toBeVisible();
  await expect(phone.field('Message')).not.toBeEditable();
  await expect(phone.button('Send')).toBeDisabled();
  await expect(phone.button('Upgrade to Lite')).toBeInViewport();
  expect((await ask()).status).toBe(429);
  await phone.inspect('coach-locked');

  await phone.tap(/Stop and get medical help/);
  await expect(phone.text('Dizziness or fainting')).toBeVisible();
  await phone.inspect('coach-warning-signs');
  await phone.tap('Back');

  await phone.tap('Upgrade to Lite');
  await phone.tap('Subscribe to Lite');
  await expect(phone.text('90 of 100 messages left')).toBeVisible();
  await expect(phone.field('Message')).toBeEditable();
});

test('a proposed swap changes the plan only on Apply, and a reply can be reported', async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await newAthlete();
  await giveGoal(athlete);
  const tomorrow = addDays(today(), 1);
  const hasMoved = async () =>
    (await athlete.get('/plan')).body.sessions.some(
      ({movedFrom}) => movedFrom === tomorrow,
    );
  const phone = await openPhone(athlete);
  await openPane(phone, 'Coach');
  await expect(
    phone.text('Fitness guidance, not medical advice'),
  ).toBeVisible();
  await expect(phone.text('10 of 10 messages left')).toBeVisible();
  await phone.inspect('coach-empty');

  await phone.tap(/I can’t run on/);
  await expect(phone.button(/Apply: Swap/)).toBeVisible();
  await phone.inspect('coach-proposal');
  expect(await hasMoved()).toBe(false);
  await phone.tap(/Apply: Swap/);
  await expect(phone.text('Applied')).toBeVisible();
  await expect.poll(hasMoved).toBe(true);

  await phone.tap('Report');
  await phone.answer('It is wrong or misleading');
  await expect(phone.button('Reported')).toBeDisabled();
});

test('offline, a warning sign is answered at once and a question waits for Retry', async ({
  newAthlete,
  openPhone,
}) => {
  const phone = await openPhone(await newAthlete());
  await openPane(phone, 'Coach');
  await expect(phone.text('10 of 10 messages left')).toBeVisible();
  await phone.setOnline(false);

  await send(phone, 'my chest feels tight');
  await expect(phone.heading('Please get medical help')).toBeVisible();
  await phone.inspect('coach-referral');
  await send(phone, 'Which shoes should I choose?');
  await expect(phone.button('Retry')).toBeVisible();
  await phone.inspect('coach-retry');

  await phone.setOnline(true);
  await phone.relaunch();
  await openPane(phone, 'Coach');
  await phone.page.route('**/coach/messages', async route => {
    if (route.request().postData()?.includes('shoes')) {
      await expect(phone.text('Your coach is thinking')).toBeVisible();
    }
    await route.continue();
  });
  await phone.tap('Retry');
  await expect(phone.text('Choose shoes by comfort')).toContainText(
    'not a model',
  );
  await expect(phone.text('9 of 10 messages left')).toBeVisible();
  await expect(phone.heading('Please get medical help')).toHaveCount(1);
});

test('Pro has a review of last week, which Free is offered', async ({
  newAthlete,
  openPhone,
}) => {
  const pro = await openPhone(DEMO_PEOPLE.ben);
  await openPane(pro, 'Coach');
  await expect(pro.text('Your paces come from')).toBeVisible();
  await pro.inspect('coach-pro');
  await pro.openTab('Plan');
  await pro.tap(/Weekly review/);
  await expect(pro.heading('Your focus this week')).toBeVisible();
  await pro.inspect('coach-review');

  const free = await openPhone(await newAthlete());
  await free.openTab('Training');
  await free.tap(/Weekly review/);
  await expect(free.button('Upgrade to Pro')).toBeVisible();
});
