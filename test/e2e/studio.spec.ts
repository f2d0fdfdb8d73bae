import {expect, test} from './support/fixtures';
import {choosePhoto, savedImage} from './support/pictures';
import {recordWorkout} from './support/workouts';

const preview = phone => phone.page.getByRole('img', {name: /preview/});
const toggle = (phone, name) =>
  phone.page.getByRole('checkbox', {name, exact: true}).click();

/** How many pixels of a band across the image are light. */
async function lightPixels(image, {top, height}) {
  const band = image.clone().extract({left: 0, top, width: 1080, height});
  const greys = await band.greyscale().raw().toBuffer();
  return greys.filter(grey => grey > 200).length;
}

test('a saved card is 1080 px wide and holds what was chosen', async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await newAthlete({units: 'mi'});
  await recordWorkout(athlete, {title: 'Park loop'});
  const phone = await openPhone(athlete);
  await phone.openTab('Stories');
  await phone.tap('Share Studio');
  await expect(phone.heading('Share Studio')).toBeVisible();
  await phone.inspect('studio-picker');
  await phone.tap(/Park loop/);
  await expect(preview(phone)).toHaveAccessibleName(
    /3\.11 mi, 25:00, 8:03 \/mi, route/,
  );

  const ROUTE_BAND = {top: 190, height: 480};
  const STATS_BAND = {top: 900, height: 120};
  const hidden = await savedImage(phone, 'Save', 'ends-hidden');
  expect(await hidden.metadata()).toMatchObject({width: 1080, height: 1080});
  expect((await hidden.stats()).isOpaque).toBe(true);
  expect(await lightPixels(hidden, ROUTE_BAND)).toBeGreaterThan(8000);
  expect(await lightPixels(hidden, STATS_BAND)).toBeGreaterThan(5000);

  // The lap starts and ends at its northernmost point.
  const START_BAND = {top: 190, height: 70};
  await phone.page.getByRole('switch', {name: 'Hide start and finish'}).click();
  await phone.inspect('studio-stats');
  const whole = await savedImage(phone, 'Share', 'ends-shown');
  expect(await lightPixels(whole, START_BAND)).toBeGreaterThan(
    1.3 * (await lightPixels(hidden, START_BAND)),
  );

  await toggle(phone, 'Pace');
  await toggle(phone, 'Route');
  await expect(preview(phone)).toHaveAccessibleName(/3\.11 mi, 25:00$/);
  await phone.choose('Tall 9:16');
  const tall = await savedImage(phone, 'Save', 'tall');
  expect(await tall.metadata()).toMatchObject({width: 1080, height: 1920});
});

test('an overlay goes on a photo, or is saved see-through for the guide', async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await newAthlete();
  const id = await recordWorkout(athlete);
  const phone = await openPhone(athlete);
  await phone.page.context().grantPermissions(['clipboard-write']);
  await phone.openLink(`stridekin://workout/${id}`);
  await phone.tap('Share');
  await phone.choose('Photo overlay');
  await choosePhoto(phone);
  await expect(preview(phone).locator('img')).toBeAttached();
  await phone.inspect('studio-overlay');
  const onPhoto = await savedImage(phone, 'Save', 'on-photo');
  const sky = {top: 300, height: 100};
  expect(await lightPixels(onPhoto, sky)).toBeGreaterThan(1000);

  await phone.tap(/Merge photos yourself/);
  await expect(phone.text('neither makes nor sells AI pictures')).toBeVisible();
  await phone.inspect('studio-guide');
  const overlay = await savedImage(phone, 'Save the overlay', 'overlay');
  const alpha = (await overlay.stats()).channels[3];
  expect(alpha).toMatchObject({min: 0, max: 255});
  expect(alpha.mean).toBeLessThan(40);

  await phone.tap('Copy Race poster');
  await expect
    .poll(() => phone.outputs('share'))
    .toEqual([expect.stringContaining('race poster')]);
});
