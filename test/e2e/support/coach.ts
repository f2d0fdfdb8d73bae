import {randomUUID} from 'node:crypto';
import {addDays, weekdayOf} from '../../../core/calendar';
import {timeZone, today} from './fixtures';

/** Gives the athlete a 5K plan with runs tomorrow, and in three and five days. */
export function giveGoal(athlete) {
  return athlete.post('/goals', {
    id: randomUUID(),
    type: 'race_5k',
    targetDate: addDays(today(), 56),
    baselineWeeklyMin: 60,
    daysAvailable: [1, 3, 5].map(days => weekdayOf(addDays(today(), days))),
    timeZone,
  });
}

export async function subscribe(athlete, tier) {
  const sale = await athlete.post('/dev/store/buy', {userId: athlete.id, tier});
  await athlete.post('/billing/receipts', {
    store: 'local',
    receipt: sale.body.receipt,
  });
}

export async function openPane(phone, name) {
  await phone.openTab('Training');
  await phone.openTab(name);
}
