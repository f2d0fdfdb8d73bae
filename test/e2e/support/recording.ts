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
  await phone.tap(`Start ${type.toLowerCase()}`);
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
