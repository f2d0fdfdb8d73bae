import {randomUUID} from 'node:crypto';
import {getPlanSources} from '@stridekin/core/api/plan';
import {DAY_MS, HOUR_MS, isoAt} from '@stridekin/core/clock';
import {planOn} from '@stridekin/core/plan/adapt/advance';
import {fromSources, planSourcesSchema} from '@stridekin/core/plan/stored';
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
  ];

  let held;
  async function readTwice() {
    held = await api.read(getPlanSources, {}, held);
    held = await api.read(getPlanSources, {}, held);
    // The reply does not pass through its schema, so this holds it to it.
    expect(planSourcesSchema.parse(held.value)).toEqual(held.value);
    const today = isoAt(server.clock.now()).slice(0, 10);
    expect(planOn(fromSources(held.value), today)).toEqual(
      (await athlete.get('/plan')).body,
    );
    return statuses.splice(0);
  }

  for (const change of changes) {
    await change();
    expect(await readTwice()).toEqual([200, 304]);
  }
  server.clock.advance(DAY_MS);
  expect(await readTwice()).toEqual([304, 304]);
  // By now the server has caught the stored plan up with the missed weeks.
  server.clock.advance(30 * DAY_MS);
  expect(await readTwice()).toEqual([200, 304]);
});
