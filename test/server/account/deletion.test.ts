import {DAY_MS} from '@stridekin/core/clock';
import {connect, joinCircle} from '../../support/circle';
import {captionsSeenBy, feedOf} from '../../support/stories';
import {addWorkout} from '../../support/workouts';
import {dumpTables, fullAccount, serverWithEveryFeature} from './fullAccount';

const server = serverWithEveryFeature();

const namesWhere = (dump, holds) =>
  Object.keys(dump).filter(name => holds(dump[name]));

async function tablesMentioning({id, email}) {
  const dump = {
    ...(await dumpTables(server)),
    ...(await dumpTables(server, 'graphile_worker')),
  };
  return namesWhere(dump, rows =>
    rows.some(row => row.includes(id) || row.includes(email)),
  );
}

test('with every table filled, deletion leaves the id and the email nowhere', async () => {
  const {ana, ben} = await fullAccount(server);
  const filled = await dumpTables(server);
  expect(namesWhere(filled, rows => rows.length === 0)).toEqual([]);
  expect(await tablesMentioning(ana)).toContain('_private_jobs');

  expect((await ana.delete('/account')).status).toBe(204);
  // As when mail is down: jobs that name her are waiting for another try.
  await server.app.pool.query(`select graphile_worker.reschedule_jobs(
    array(select id from graphile_worker.jobs where queue_name is null),
    run_at => now() + interval '1 day')`);
  await server.app.jobs.runQueued();

  expect(await tablesMentioning(ana)).toEqual([]);
  expect(await feedOf(ben)).toMatchObject([{caption: 'By Ben', likeCount: 0}]);
  expect(await dumpTables(server)).toMatchObject({
    routes: [],
    archive_chunks: [],
    coach_reports: [],
    store_purchases: {length: 1},
  });

  server.clock.jump(31 * DAY_MS);
  await server.app.jobs.runChores();
  expect((await dumpTables(server)).store_purchases).toEqual([]);
});

test('before the job has run, sessions are over and everything is hidden', async () => {
  const {ana, ben, inviter, phone} = await fullAccount(server);
  const bensPhone = await connect(server.address, ben);

  await ana.delete('/account');

  await phone.closed;
  await bensPhone.first('changed');
  expect((await ana.get('/account')).status).toBe(401);
  expect(await captionsSeenBy(ben)).toEqual(['By Ben']);
  expect((await inviter.get('/circle')).body.sentInvites).toEqual([]);
  const reads = ['/circle', '/inbox', '/alerts', '/people/followers'];
  for (const url of [...reads, `/events/${ana.eventId}/standings`]) {
    const {status, body} = await ben.get(url);
    expect([url, status]).toEqual([url, 200]);
    expect(JSON.stringify(body)).not.toContain(ana.id);
  }
  expect((await ben.post(`/events/${ana.eventId}/end`)).status).toBeLessThan(
    300,
  );
});

test('signing up again before the job has run gives a fresh account that it spares', async () => {
  const {ana, ben, inviter} = await fullAccount(server);
  await ana.delete('/account');

  const again = await server.signIn({email: ana.email});
  expect((await again.get('/workouts')).body.items).toEqual([]);
  const workoutId = await addWorkout(again);
  await joinCircle(ben, again);
  await inviter.post('/circle/invites', {email: again.email});
  await server.app.jobs.runQueued();

  expect(await tablesMentioning({id: ana.id, email: ana.id})).toEqual([]);
  expect((await again.get('/account')).body).toMatchObject({
    displayName: '',
    tier: 'free',
  });
  expect((await again.get('/workouts')).body.items).toMatchObject([
    {id: workoutId},
  ]);
  expect((await again.get('/circle')).body).toMatchObject({
    watching: [{name: 'Ben'}],
    receivedInvites: [{from: {name: 'Inviter'}}],
  });
});

test('an account whose job was lost is erased within the hour', async () => {
  const athlete = await server.signIn();
  await Promise.all([athlete.delete('/account'), athlete.delete('/account')]);
  await server.app.pool.query(
    'select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))',
  );

  await server.app.jobs.runChores();

  expect(await tablesMentioning(athlete)).toEqual([]);
});
