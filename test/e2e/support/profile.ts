import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {WEEKDAYS} from '@stridekin/core/calendar';
import {HOUR_MS} from '@stridekin/core/clock';
import {timeZone, today} from './fixtures';

export async function openOnProfile(openPhone, athlete) {
  const phone = await openPhone(athlete);
  await phone.openTab('Profile');
  return phone;
}

/** A walk every day, and nothing else to do today. */
export async function setWalkingGoal(athlete) {
  await athlete.post('/goals', {
    id: randomUUID(),
    type: 'habit_walk',
    baselineWeeklyMin: 140,
    daysAvailable: WEEKDAYS,
    timeZone,
  });
  const {sessions} = (await athlete.get('/plan')).body;
  for (const {id: sessionId, date, type} of sessions) {
    if (date === today() && type !== 'walk') {
      const skip = {id: randomUUID(), type: 'skip', sessionId};
      await athlete.post('/plan/edits', skip);
    }
  }
}

/** Hours pass in a pocket: quicker than `skipTime`, which runs every tick. */
export const leaveAsleep = (phone, hours) =>
  phone.page.evaluate(ms => window.simulator.clock.jump(ms), hours * HOUR_MS);

/** The file that the button hands to the share sheet. */
export async function fileSharedBy(phone, button) {
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap(button),
  ]);
  const bytes = await readFile(await download.path());
  return {name: download.suggestedFilename(), bytes};
}
