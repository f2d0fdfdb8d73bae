import {expect, test as base} from './support/fixtures';
import {recordWorkout} from './support/workouts';

const test = base.extend({
  /** A new athlete's phone, showing one stored workout. */
  openWorkout: ({newAthlete, openPhone}, provide) =>
    provide(async fields => {
      const athlete = await newAthlete();
      const id = await recordWorkout(athlete, fields);
      const phone = await openPhone(athlete);
      await phone.tap('History');
      await phone.tap(/Morning/);
      await expect(phone.text(/· Synced/)).toBeVisible();
      const stored = async () => (await athlete.get(`/workouts/${id}`)).body;
      return {athlete, phone, stored};
    }),
});

const splitsOn = phone =>
  phone.page.getByRole('list', {name: 'Splits'}).getByRole('listitem');

async function reopen(phone, row) {
  await phone.relaunch();
  await phone.tap('History');
  await phone.tap(row);
}

async function pickOption(phone, option) {
  await phone.tap('Workout options');
  await phone.answer(option);
}

async function slide(phone, name, share) {
  const slider = phone.page.getByRole('slider', {name});
  await expect(slider).toBeVisible();
  const {width, height} = await slider.boundingBox();
  const thumb = 20;
  const x = thumb / 2 + (width - thumb) * share;
  await slider.click({position: {x, y: height / 2}});
}

test('a run shows its map, splits, charts and zones, in either unit', async ({
  openWorkout,
}) => {
  const {athlete, phone} = await openWorkout({hr: 150});
  const picture = name => phone.page.getByRole('img', {name});

  await expect(picture('Map of the route')).toBeVisible();
  await expect(splitsOn(phone)).toHaveText(Array(5).fill(/5:00150$/));
  await phone.inspect('workout');
  await expect(picture(/^Pace chart, from 5:00/)).toBeVisible();
  await phone.openTab('Elevation');
  await expect(picture('Elevation chart, from 40 m to 80 m')).toBeVisible();
  await phone.openTab('Heart rate');
  await picture(/^Heart rate chart/).click();
  await expect(phone.text(/^150 bpm at [\d.]+ km$/)).toBeVisible();
  await expect(phone.text('maximum of 190 bpm, our default')).toBeVisible();
  await expect(phone.text('Personal best')).toHaveCount(3);

  await athlete.patch('/account', {units: 'mi'});
  await reopen(phone, /3\.11 mi · 25:00 · 8:03 \/mi/);
  await expect(splitsOn(phone)).toHaveCount(4);
});

test('edits made offline show at once, outlive a relaunch and reach the server later', async ({
  openWorkout,
}) => {
  const {phone, stored} = await openWorkout({});
  await expect(splitsOn(phone)).toHaveCount(5);
  await phone.setOnline(false);

  await slide(phone, 'How hard did it feel?', 0.6);
  await expect(phone.text('6 / 10')).toBeVisible();
  await phone.tap('More: How hard did it feel?');
  await phone.tap('Add a note…');
  await phone.field('Title').fill('x'.repeat(101));
  await phone.tap('Save');
  await expect(phone.text('The title can have up to 100')).toBeVisible();
  await phone.field('Title').fill('Round the lake');
  await phone.field('Notes').fill('Headwind all the way');
  await phone.field('Type').selectOption('Cycle');
  await phone.inspect('workout-edit');
  await phone.tap('Save');

  await expect(phone.heading('Round the lake')).toBeVisible();
  await reopen(phone, /Round the lake.*Waiting/);
  await expect(phone.text(/· Waiting to sync/)).toBeVisible();
  await expect(splitsOn(phone).first()).toHaveText(/12\.0$/);
  await phone.inspect('workout-waiting');

  await phone.setOnline(true);
  await expect(phone.text(/· Synced/)).toBeVisible();
  expect(await stored()).toMatchObject({
    title: 'Round the lake',
    notes: 'Headwind all the way',
    type: 'cycle',
    effort: 7,
  });
});

test('a recording that was left running is trimmed', async ({openWorkout}) => {
  const {phone, stored} = await openWorkout({});

  await pickOption(phone, 'Trim start or end');
  await slide(phone, 'End at', 0.5);
  await phone.inspect('workout-trim');
  await phone.tap('Keep this part');
  await phone.answer('Trim');

  await expect(splitsOn(phone)).toHaveCount(3);
  await expect(phone.text(/· Synced/)).toBeVisible();
  expect((await stored()).distanceM).toBeCloseTo(2500, -2.5);
});

test('the console distance replaces the estimate afterwards', async ({
  openWorkout,
}) => {
  const {phone, stored} = await openWorkout({
    type: 'treadmill',
    indoors: true,
    distanceM: 4620,
    distanceEstimated: true,
  });
  await expect(phone.text('km, estimated')).toBeVisible();

  await phone.field('Console distance (km)').fill('5000');
  await phone.tap('Save distance');
  await expect(phone.text('Enter the distance in kilometres')).toBeVisible();
  await phone.inspect('workout-treadmill');
  await phone.field('Console distance (km)').fill('5,0');
  await phone.tap('Save distance');

  await expect(phone.text('5.00', {exact: true})).toBeVisible();
  await expect(phone.text('estimated')).toBeHidden();
  await expect
    .poll(stored)
    .toMatchObject({distanceM: 5000, distanceEstimated: false});
  await phone.tap('Back');
  await expect(phone.heading('History')).toBeVisible();
});

test('deleting asks first, and works offline', async ({openWorkout}) => {
  const {phone, stored} = await openWorkout({
    type: 'strength',
    route: [],
    exercises: [
      {name: 'Squats', done: true},
      {name: 'Plank', done: false},
    ],
  });
  await expect(phone.text('1 of 2 done')).toBeVisible();
  await phone.inspect('workout-strength');
  await phone.setOnline(false);

  await pickOption(phone, 'Delete workout');
  await phone.answer('Delete');

  await expect(phone.heading('No workouts yet')).toBeVisible();
  await phone.inspect('history-empty');
  await phone.setOnline(true);
  await expect.poll(stored).toMatchObject({code: 'not_found'});
});
