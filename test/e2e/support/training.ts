import {randomUUID} from 'node:crypto';
import {addDays, weekdayOf} from '../../../core/calendar';
import {expect, timeZone, today} from './fixtures';

export const day = offset => addDays(today(), offset);
export const planOf = async athlete => (await athlete.get('/plan')).body;

export async function setGoal(athlete, fields = {}) {
  const {body} = await athlete.post('/goals', {
    id: randomUUID(),
    type: 'race_5k',
    targetDate: day(56),
    baselineWeeklyMin: 60,
    daysAvailable: [1, 3, 5].map(offset => weekdayOf(day(offset))),
    timeZone,
    ...fields,
  });
  return body;
}

/** A runner with intervals tomorrow, whichever weekday that is. */
export async function runnerBeforeIntervals(newAthlete) {
  const athlete = await newAthlete();
  const {sessions} = await setGoal(athlete);
  const sessionId = sessions.find(({kind}) => kind === 'intervals').id;
  await athlete.post('/plan/edits', {
    id: randomUUID(),
    type: 'swap',
    sessionId,
    toDate: day(1),
  });
  const intervals = async () =>
    (await planOf(athlete)).sessions.find(({id}) => id === sessionId);
  return {...athlete, intervals};
}

export async function openTraining(openPhone, athlete) {
  const phone = await openPhone(athlete);
  await phone.openTab('Training');
  await expect(phone.button('Calendar')).toBeVisible();
  return phone;
}
