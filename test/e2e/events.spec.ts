import {randomUUID} from 'node:crypto';
import {addDays} from '../../core/calendar';
import {expect, test, today} from './support/fixtures';
import {recordWorkout} from './support/workouts';

async function organise(athlete, terms = {}) {
  const {body} = await athlete.post('/events', {
    id: randomUUID(),
    name: 'Club kilometres',
    activity: 'run',
    metric: 'distance',
    startDate: addDays(today(), -5),
    endDate: addDays(today(), 10),
    teamBased: true,
    ...terms,
  });
  return body;
}

test("acceptance 9: deleting a workout lowers the event's team total", async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await newAthlete();
  const {joinCode} = await organise(athlete);
  const workoutId = await recordWorkout(athlete, {distanceM: 5000});
  const others = {'Ben Okafor': 21_100, Cleo: 16_200, Dev: 12_000, Eli: 3000};
  for (const [displayName, distanceM] of Object.entries(others)) {
    const other = await newAthlete({displayName});
    await other.post('/events/join', {code: joinCode});
    await recordWorkout(other, {distanceM, daysAgo: 2});
  }
  const phone = await openPhone(athlete);
  await phone.tap('Events');
  await expect(phone.button(/Club kilometres/)).toBeVisible();
  await phone.inspect('events');
  await phone.tap(/Club kilometres/);
  await expect(phone.text('57.3 km')).toBeVisible();
  await expect(
    phone.page.getByLabel(/^Place 1: Ben Okafor, 21.1 km/),
  ).toBeVisible();
  await phone.inspect('event');

  await phone.openLink(`stridekin://workout/${workoutId}`);
  await phone.tap('Workout options');
  await phone.answer('Delete workout');
  await phone.answer('Delete');

  await expect(phone.text('52.3 km')).toBeVisible();
});

test('an organiser creates an event, invites, removes a member and ends it', async ({
  newAthlete,
  openPhone,
}) => {
  const phone = await openPhone(await newAthlete());
  await phone.tap('Events');
  await expect(phone.heading('No events just now')).toBeVisible();
  await phone.inspect('events-empty');
  await phone.tap('New event');
  await phone.field('Last day').fill(addDays(today(), -1));
  await phone.tap('Create event');
  await expect(phone.text('The name cannot be empty.')).toBeVisible();
  await expect(phone.text(/last day cannot come before/)).toBeVisible();
  await phone.inspect('event-form');

  await phone.field('Name').fill('Lunch walks');
  await phone.field('Activity').selectOption('Walk');
  await phone.choose('Minutes');
  await phone.field('Last day').fill(addDays(today(), 6));
  await phone.tap('Create event');
  await expect(phone.text(/^Walk · .* · 6\sdays\sleft$/)).toBeVisible();
  await expect(phone.text('Walk workouts on these days count')).toBeVisible();

  await phone.tap('Invite');
  await phone.answer('Share the code');
  await expect.poll(() => phone.outputs('share')).toHaveLength(1);
  const [invitation] = await phone.outputs('share');
  const guest = await newAthlete({displayName: 'Ben'});
  await guest.post('/events/join', {code: invitation.split(' ').at(-1)});

  await phone.tap('Manage');
  await phone.inspect('event-menu');
  await phone.answer('Members');
  await phone.tap('Remove Ben');
  await phone.answer('Remove');
  await expect(phone.heading('Only you so far')).toBeVisible();
  await phone.tap('Back');

  await phone.tap('Manage');
  await phone.answer('Edit event');
  await phone.field('Name').fill('Evening walks');
  await phone.tap('Save changes');
  await expect(phone.heading('Evening walks')).toBeVisible();

  await phone.tap('Manage');
  await phone.answer('End event');
  await phone.answer('End now');
  await expect(phone.text('Ended')).toBeVisible();
});

test('a guest joins by code and leaves again', async ({
  newAthlete,
  openPhone,
}) => {
  const {joinCode} = await organise(await newAthlete(), {teamBased: false});
  const guest = await newAthlete({units: 'mi'});
  await recordWorkout(guest);
  const phone = await openPhone(guest);
  await phone.tap('Events');
  await phone.tap('Join by code');
  await phone.field('Join code').fill('0000-0000');
  await phone.tap('Join event');
  await expect(phone.text(/No event has that code/)).toBeVisible();
  await phone.inspect('event-join');

  await phone.field('Join code').fill(joinCode.toLowerCase());
  await phone.tap('Join event');
  await expect(phone.text('Team total 3.1 mi · 2 members')).toBeVisible();

  await phone.tap('Leave event');
  await phone.answer('Leave');
  await expect(phone.heading('No events just now')).toBeVisible();
});
