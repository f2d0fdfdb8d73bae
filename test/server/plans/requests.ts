import {randomUUID} from 'node:crypto';
import {DAY_MS} from '@stridekin/core/clock';
import {TEST_START} from '../../support/testServer';
import {day, MONDAY} from '../../core/plan/athletes';

export const goalBody = (fields = {}) => ({
  id: randomUUID(),
  type: 'race_5k',
  targetDate: day(56),
  baselineWeeklyMin: 60,
  daysAvailable: [2, 4, 7],
  timeZone: 'Europe/Berlin',
  ...fields,
});

export const checkInBody = (fields = {}) => ({
  id: randomUUID(),
  date: MONDAY,
  sleep: 5,
  soreness: 1,
  injured: false,
  ...fields,
});

export const runBody = date => ({
  id: randomUUID(),
  type: 'run',
  startAt: `${date}T06:00:00Z`,
  timeZone: 'Europe/Berlin',
  durationS: 1500,
  movingS: 1500,
  distanceM: 4000,
});

export const goToDay = (server, offset) =>
  server.clock.jump(TEST_START + offset * DAY_MS - server.clock.now());

export async function athleteWithPlan(server, fields?) {
  const athlete = await server.signIn();
  await athlete.post('/goals', goalBody(fields));
  return {...athlete, plan: async () => (await athlete.get('/plan')).body};
}
