import {
  holdSos,
  newCircle,
  openAllOnCircle,
  openOnCircle,
  sharingSwitch,
} from './support/circle';
import {expect, test} from './support/fixtures';
import {finishRecording, startRecording} from './support/recording';
import {storedOn} from './support/storage';

async function invite(phone, email) {
  await phone.tap(/^Invite by email/);
  await phone.field('Email').fill(email);
  await phone.answer('Send invite');
}

const setReception = (phone, reception) =>
  phone.page.evaluate(
    value => window.simulator.athlete.reception.set(value),
    reception,
  );

async function openLiveView(phone) {
  await phone.openTab('Watching');
  await phone.tap(/^Ana /);
}

test('a friend is invited, accepts, writes a note and is removed', async ({
  newAthlete,
  openPhone,
}) => {
  const friend = await newAthlete({displayName: 'Ben'});
  const ana = await openOnCircle(
    openPhone,
    await newAthlete({displayName: 'Ana'}),
  );
  const ben = await openPhone(friend);

  await invite(ana, 'ben@');
  await expect(ana.text('Enter an email address such as')).toBeVisible();
  await ana.inspect('invite');
  await ana.field('Email').fill(` ${friend.email.toUpperCase()} `);
  await ana.answer('Send invite');
  await expect(ana.button('Invite by email · 1 of 10')).toBeVisible();

  await ben.tap('Inbox, 1 unread');
  await ben.tap(/^Ana invited you/);
  await expect(ben.heading('Invites to you')).toBeVisible();
  await ben.inspect('pending');
  await ben.tap("Accept Ana's invite");
  await expect(ben.text('Not sharing now')).toBeVisible();
  await expect(ana.text('Reachable now')).toBeVisible();

  await ben.tap('Options for Ana');
  await ben.answer('Send a message');
  await ben.setOnline(false);
  await ben.field('Message').fill('Have a good run!');
  await ben.tap('Send');
  await expect(ben.text('Not sent yet')).toBeVisible();
  await ben.setOnline(true);

  await ana.openTab('Home');
  await ana.tap('Inbox, 2 unread');
  await expect(ana.text('Ben joined your circle')).toBeVisible();
  await ana.inspect('inbox');
  await ana.tap(/Have a good run!/);
  await ana.field('Message').fill('Thanks, back by six');
  await ana.tap('Send');
  await expect(ben.text('Thanks, back by six')).toBeVisible();
  await ben.inspect('conversation');

  await ana.tap('Back');
  await ana.tap(/^Ben joined/);
  await ana.tap('Options for Ben');
  await ana.answer('Remove');
  await expect(ana.heading('Remove Ben?')).toBeVisible();
  await ana.answer('Remove');
  await expect(ana.text('No one is in your circle yet')).toBeVisible();
  await expect(ben.text('no longer in a circle together')).toBeVisible();
});

test('an invite can be sent again, withdrawn or declined', async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await newAthlete();
  const stranger = await newAthlete({displayName: 'Dev'});
  await stranger.post('/circle/invites', {email: athlete.email});
  const phone = await openOnCircle(openPhone, athlete);
  await invite(phone, 'mum@example.com');
  await phone.openTab('Pending (2)');

  await phone.tap("Decline Dev's invite");
  await phone.tap('Options for mum@example.com');
  await phone.answer('Resend invite');
  await expect(phone.text('Invite sent again')).toBeVisible();
  await expect(phone.text('Invited · 14 days left')).toBeVisible();
  await phone.tap('Options for mum@example.com');
  await phone.answer('Withdraw invite');

  await expect(phone.heading('No open invites')).toBeVisible();
});

test('a share shows in Live View, and can be stopped offline after a kill', async ({
  newAthlete,
  openPhone,
}) => {
  const people = await newCircle(newAthlete, 'Ben', 'Cleo');
  const [ana, ben] = await openAllOnCircle(openPhone, people.slice(0, 2));

  await sharingSwitch(ana).check();
  await expect(ana.button('Sharing location with Ben and Cleo')).toBeVisible();
  await ana.inspect('circle-sharing');
  // With no circle of his own, Ben's tab opens on those whom he watches.
  await expect(ben.text('Live · tap for the map')).toBeVisible();
  await ben.inspect('watching');
  await openLiveView(ben);
  await expect(ben.text('Last seen just now')).toBeVisible();
  await ben.inspect('live-view');
  await ben.tap('Keep going!');
  await expect
    .poll(() => ana.read('notifications'))
    .toContainEqual(
      expect.objectContaining({title: 'Ben', body: 'Keep going!'}),
    );

  await ana.setOnline(false);
  await ana.relaunch();
  await ana.tap(/^Sharing location with Ben and Cleo/);
  await sharingSwitch(ana).uncheck();
  await expect(ana.button(/^Stop pending/)).toBeVisible();
  await ana.inspect('stop-pending');
  await ana.setOnline(true);
  await expect(ben.heading('Not sharing now')).toBeVisible();
  await expect(ana.text('Stop pending')).toHaveCount(0);
});

test('a fix that arrives late is shown as stale until a fresh one follows', async ({
  newAthlete,
  openPhone,
}) => {
  const people = await newCircle(newAthlete, 'Ben');
  const [ana, ben] = await openAllOnCircle(openPhone, people);
  await openLiveView(ben);
  await ana.setOnline(false);
  await sharingSwitch(ana).check();
  await ana.skipTime(2000);

  await setReception(ana, 'none');
  await ana.skipTime(6 * 60_000 + 2000);
  await ana.setOnline(true);
  await expect(ben.text('Last seen 6 min ago')).toBeVisible();
  await expect(ben.text('Stale')).toBeVisible();
  await expect(ana.text('waiting for GPS')).toBeVisible();
  await ben.inspect('live-view-stale');

  await setReception(ana, 'good');
  await ana.skipTime(30_000);
  await expect(ben.text('Last seen just now')).toBeVisible();
});

test('a member’s phone stores no one else’s position', async ({
  newAthlete,
  openPhone,
}) => {
  const people = await newCircle(newAthlete, 'Ben');
  const [ana, ben] = await openAllOnCircle(openPhone, people);
  await sharingSwitch(ana).check();
  await openLiveView(ben);
  await expect(ben.text('Last seen just now')).toBeVisible();
  await holdSos(ana);
  await ben.tap("I'm on it");
  await expect(ben.text('You answered that you are on it.')).toBeVisible();

  const stored = await storedOn(ben);
  expect(stored).toContain('watching');
  expect(stored).not.toMatch(/\blat\b/);
});

test('a run shares by itself, offers SOS, and ends the timer when it is finished', async ({
  newAthlete,
  openPhone,
}) => {
  const people = await newCircle(newAthlete, 'Ben');
  await people[0].patch('/account', {shareDuringWorkouts: true});
  const [ana, ben] = await openAllOnCircle(openPhone, people);
  await openLiveView(ben);

  await startRecording(ana, 'Run');
  await expect(ana.button('Live · 1, sharing with Ben')).toBeVisible();
  await expect(ben.text('Run in progress')).toBeVisible();
  await ana.tap('Back-by timer');
  await ana.tap('Start timer');
  await expect(ana.text('The server has your timer')).toBeVisible();
  await ana.tap('Back');
  await ana.travel('run', 600);

  await expect(ana.text('Emergency services are not contacted.')).toBeVisible();
  await holdSos(ana);
  await ben.tap('Close');
  await expect(ben.button('Keep going!')).toBeHidden();
  await ana.tap('Back');
  await expect(ana.button(/^SOS · Circle notified/)).toBeVisible();
  await ana.inspect('recording-with-sos');

  await finishRecording(ana);
  await ana.tap('Done');
  await expect(ben.heading('Not sharing now')).toBeVisible();
  await ana.openTab('Circle');
  await expect(ana.text('Alerts your circle if you are late')).toBeVisible();
});
