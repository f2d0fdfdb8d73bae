import {MINUTE_MS, SECOND_MS} from '../../core/clock';
import {openPane, subscribe} from './support/coach';
import {expect, test} from './support/fixtures';
import {finishRecording, workoutsOf} from './support/recording';

test('Free sees the routines, and an upgrade opens them', async ({
  newAthlete,
  openPhone,
}) => {
  const phone = await openPhone(await newAthlete());
  await openPane(phone, 'Yoga');
  await expect(phone.button('Upgrade to Lite')).toBeVisible();
  await phone.inspect('yoga-locked');

  await phone.tap(/After a run/);
  await expect(phone.text('10 min · 8 poses')).toBeVisible();
  await expect(phone.button('Start routine')).toBeHidden();
  await phone.tap('Upgrade to Lite');
  await phone.tap('Subscribe to Lite');
  await expect(phone.button('Start routine')).toBeVisible();
});

test('a routine plays offline, side by side with cues, and is saved as yoga', async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await newAthlete();
  await subscribe(athlete, 'lite');
  const phone = await openPhone(athlete);
  await openPane(phone, 'Yoga');
  await expect(phone.button(/Open hips/)).toBeVisible();
  await phone.inspect('yoga');

  await phone.setOnline(false);
  await phone.relaunch();
  await openPane(phone, 'Yoga');
  await phone.tap(/After a run/);
  await expect(phone.text('Low lunge')).toBeVisible();
  await phone.inspect('yoga-routine');
  await phone.tap('Start routine');
  await expect(phone.button('Pause')).toBeVisible();
  await phone.skipTime(92 * SECOND_MS);
  await expect(phone.text('Next: Low lunge, right')).toBeVisible();
  await phone.inspect('yoga-playing');
  expect((await phone.outputs('speech')).at(-1)).toMatch(
    /Low lunge, left.*Kneel with one foot forward/,
  );

  await phone.skipTime(9 * MINUTE_MS);
  await finishRecording(phone);
  await phone.setOnline(true);
  await expect
    .poll(() => workoutsOf(athlete))
    .toMatchObject([{type: 'yoga', title: 'After a run'}]);
});
