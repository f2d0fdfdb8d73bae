import {expect} from '@playwright/test';

export const LOCATION_ALLOWED = {
  location: 'granted',
  backgroundLocation: 'granted',
};

/** Starts a free workout from the Record tab, such as 'Run' or 'Treadmill'. */
export async function startRecording(phone, type) {
  await phone.setPermissions(LOCATION_ALLOWED);
  await phone.openTab('Record');
  await phone.choose(type);
  // The second is its name when today's session is of this type.
  await phone.tap(new RegExp(`^(Start ${type.toLowerCase()}|Just record)$`));
  await expect(phone.button('Pause')).toBeVisible();
}

/** Leaves the phone on the summary. */
export async function finishRecording(phone) {
  await phone.tap('Finish');
  await phone.answer('Finish and save');
  await expect(phone.button('Done')).toBeVisible();
}

export const workoutsOf = async athlete =>
  (await athlete.get('/workouts')).body.items;
