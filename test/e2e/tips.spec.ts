import {randomUUID} from 'node:crypto';
import {giveGoal, openPane} from './support/coach';
import {expect, test, today} from './support/fixtures';

test('Home’s tip follows the check-in, and leads to the others', async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await newAthlete();
  await giveGoal(athlete);
  await athlete.post('/check-ins', {
    id: randomUUID(),
    date: today(),
    sleep: 2,
    soreness: 1,
    injured: false,
  });
  const phone = await openPhone(athlete);

  await phone.tap(/^Tip: (After a bad night|Nap early)/);
  await expect(phone.heading('After a poor night')).toBeVisible();
  await phone.inspect('tips');
});

test('tips work offline and without a goal', async ({
  newAthlete,
  openPhone,
}) => {
  const phone = await openPhone(await newAthlete());
  await expect(phone.page.getByRole('tab', {name: 'Home'})).toBeVisible();
  await phone.setOnline(false);
  await openPane(phone, 'Tips');
  await expect(phone.heading('Getting started')).toBeVisible();
  await phone.choose('Safety');
  await expect(phone.text('Be seen in the dark')).toBeVisible();
});
