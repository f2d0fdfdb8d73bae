import {randomUUID} from 'node:crypto';
import {getPlan} from '@stridekin/core/api/plan';
import {DAY_MS, HOUR_MS, isoAt} from '@stridekin/core/clock';
import {ApiClient} from '../../../src/api/ApiClient';
import {Observable} from '../../../src/tasks/Observable';
import {serverForThisFile} from '../../support/testServer';

const server = serverForThisFile();

test('the app is sent its plan again only when something has changed it', async () => {
  const athlete = await server.signIn();
  const statuses = [];
  async function transport({url, headers}) {
    const reply = await athlete.send('GET', url, undefined, headers.toJSON());
    statuses.push(reply.status);
    return {...reply, data: reply.body};
  }
  const api = new ApiClient(
    {serverUrl: '', network: {transport}},
    new Observable(athlete.token),
  );

  const id = randomUUID();
  const timeZone = 'UTC';
  const startAt = isoAt(server.clock.now() - HOUR_MS);
  const run = {type: 'run', startAt, timeZone, durationS: 900, movingS: 900};
  const goal = {type: 'health', baselineWeeklyMin: 90, daysAvailable: [1, 4]};
  const checkIn = {sleep: 4, soreness: 1, injured: false};
  const date = startAt.slice(0, 10);
  const changes = [
    () => athlete.post('/goals', {...goal, id: randomUUID(), timeZone}),
    () => athlete.post('/check-ins', {...checkIn, id: randomUUID(), date}),
    () => athlete.post('/workouts', {...run, id}),
    () => athlete.patch(`/workouts/${id}`, {effort: 8}),
    () => athlete.delete(`/workouts/${id}`),
    () => server.clock.advance(DAY_MS),
  ];

  let held;
  for (const change of changes) {
    await change();
    held = await api.read(getPlan, {}, held);
    held = await api.read(getPlan, {}, held);
    expect(statuses.splice(0)).toEqual([200, 304]);
    expect(held.value).toEqual((await athlete.get('/plan')).body);
  }
});
