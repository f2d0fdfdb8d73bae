import {buffer} from 'node:stream/consumers';
import {
  run,
  toFit,
  toGpx,
  toZip,
  without,
} from '../server/imports/workoutFiles';
import {expect, test} from './support/fixtures';

const daysAgo = days => run({startAt: Date.now() - days * 86_400_000});

async function openConnections(openPhone, athlete) {
  const phone = await openPhone(athlete);
  await phone.openLink('stridekin://connections');
  await expect(phone.heading('No imports yet')).toBeVisible();
  return phone;
}

async function onPlatform(phone, action, key?) {
  await phone.tap('Development tools');
  if (key) {
    await phone.field('Upload key').fill(key);
  }
  await phone.tap(action);
  await phone.tap('Development tools');
}

const shownKey = phone => phone.text(/^[\w-]{43}$/).innerText();

async function chooseFiles(phone, files) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose files');
  const picked = Object.entries(files).map(([name, content]) => ({
    name,
    buffer: Buffer.from(content),
    mimeType: 'application/octet-stream',
  }));
  await (await chooser).setFiles(picked);
}

test('acceptance 12: a run imported twice is one workout, with splits and zones', async ({
  newAthlete,
  openPhone,
}) => {
  const athlete = await newAthlete();
  const phone = await openConnections(openPhone, athlete);
  await phone.inspect('connections-empty');
  await phone.tap('Link a sports watch');
  const key = await shownKey(phone);
  await phone.inspect('connections-key');
  await phone.tap('I have saved the key');

  await onPlatform(phone, 'Send a run', key);
  await expect(phone.button(/Imported/)).toBeVisible();
  await onPlatform(phone, 'Send it again');
  await expect(phone.text('Last sync just now')).toBeVisible();

  await phone.tap(/Duplicate/);
  await expect(phone.heading('Splits')).toBeVisible();
  await expect(phone.heading('Heart-rate zones')).toBeVisible();
  expect((await athlete.get('/workouts')).body.items).toHaveLength(1);
});

test('an expired link asks to reconnect, and unlinking ends the new key', async ({
  api,
  newAthlete,
  openPhone,
}) => {
  const phone = await openPhone(await newAthlete());
  await onPlatform(phone, 'Expire the link');
  await expect(phone.text('link has expired')).toBeVisible();
  await phone.tap('Reconnect');
  await expect(phone.heading('Connections')).toBeVisible();
  await phone.inspect('connections-expired');

  await phone.tap('Reconnect');
  const platform = api(await shownKey(phone));
  const sync = () => platform.upload('/imports', toFit(daysAgo(1)), 'run.fit');
  expect((await sync()).status).toBe(200);

  await phone.tap('I have saved the key');
  await phone.tap('Unlink');
  await phone.answer('Unlink');
  await expect(phone.text('Not linked')).toBeVisible();
  expect((await sync()).status).toBe(401);
});

test('picked files and a history wait out a lost connection, then say how they ended', async ({
  newAthlete,
  openPhone,
}) => {
  const phone = await openConnections(openPhone, await newAthlete());
  await phone.setOnline(false);
  await chooseFiles(phone, {
    'Sunday.gpx': toGpx([daysAgo(1)], {name: 'Round the lake'}),
    'planned-route.gpx': toGpx([without(run(), 't')]),
    'export_4211.zip': await toZip({
      'activities/18234409911_ACTIVITY.fit': toFit(daysAgo(2)),
      'activities/pool.fit': toFit(daysAgo(3), {
        sessions: [{sport: 'swimming'}],
      }),
    }),
  });
  await expect(phone.text('and 2 other files were not sent')).toBeVisible();
  await phone.inspect('connections-unsent');

  await phone.setOnline(true);
  await phone.tap('Send again');
  await expect(phone.button(/Round the lake.*Imported/)).toBeVisible();
  await expect(phone.text('This route has no times')).toBeVisible();
  await expect(phone.button(/1 imported, 1 refused/)).toBeVisible();
  await phone.text('This route has no times').scrollIntoViewIfNeeded();
  await phone.inspect('connections-list');

  await phone.tap(/export_4211/);
  await expect(phone.button(/ACTIVITY.fit/)).toBeVisible();
  await phone.inspect('connections-zip');
  await phone.choose('Refused');
  await expect(phone.button(/ACTIVITY.fit/)).toBeHidden();
  await expect(phone.text('does not track swimming')).toBeVisible();
});

test('a workout is exported as GPX from its menu', async ({
  newAthlete,
  openPhone,
}) => {
  const phone = await openConnections(openPhone, await newAthlete());
  await chooseFiles(phone, {'run.fit': toFit(daysAgo(1))});
  await phone.tap(/Imported/);
  await phone.tap('Workout options');
  const download = phone.page.waitForEvent('download');
  await phone.answer('Export GPX');

  const gpx = await buffer(await (await download).createReadStream());
  const friend = await newAthlete();
  await friend.upload('/imports', gpx, 'shared.gpx');
  expect((await friend.get('/workouts')).body.items).toMatchObject([
    {type: 'run', distanceM: 5000, movingS: 1500},
  ]);
});
