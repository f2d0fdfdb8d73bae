import {DAY_MS, isoAt, MINUTE_MS} from '@stridekin/core/clock';
import {reportsCommand} from '../../../server/features/coach/reportsCommand';
import {addWorkout} from '../../support/workouts';
import {athleteWithPlan} from '../plans/requests';
import {ask, chatOf, coachServerForThisFile} from './modelServer';

const {server, model} = coachServerForThisFile();

const daysAgo = days => isoAt(server.clock.now() - days * DAY_MS);

test('the model is told figures, and nothing that names a person or a place', async () => {
  const athlete = await athleteWithPlan(server);
  await athlete.patch('/account', {displayName: 'Zofia'});
  await addWorkout(athlete, {title: 'Tiergarten', notes: 'With Olek', hr: 150});
  await ask(athlete);

  const sent = JSON.stringify(model.requests[0].body);
  expect(sent).toContain('5K on 26 April');
  expect(sent).toContain('5.00 km, 25:00, 5:00 /km, 150 bpm');
  expect(sent).not.toMatch(/Zofia|Tiergarten|Olek|@|52\.5|13\.3/);
  expect(sent).not.toContain(athlete.id);
});

test.each([
  ['free', 14],
  ['lite', 42],
  ['pro', 84],
])('on %s the coach looks back %i days', async (tier, days) => {
  const athlete = await server.signIn({tier});
  await addWorkout(athlete, {startAt: daysAgo(days - 1), distanceM: 4400});
  await addWorkout(athlete, {startAt: daysAgo(days), distanceM: 3300});
  await ask(athlete);

  expect(model.lastMessages[0].content).toContain('1 workout, 4.4 km');
  expect(model.lastMessages[0].content).not.toContain('3.3');
});

test('only Pro has the weekly review, on its page and in the brief', async () => {
  const athlete = await server.signIn({tier: 'lite'});
  await addWorkout(athlete, {startAt: daysAgo(3)});
  expect((await athlete.get('/coach/review')).body.code).toBe('upgrade_needed');
  await ask(athlete);
  expect(model.lastMessages[0].content).not.toContain('Review of');

  await server.setTier(athlete.id, 'pro');
  expect((await athlete.get('/coach/review')).body).toMatchObject({
    first: '2027-02-22',
    totals: {count: 1, distanceM: 5000},
  });
  await ask(athlete);
  expect(model.lastMessages[0].content).toContain('Review of 22–28 Feb');
});

test('the chat is remembered in order, and is read in pages', async () => {
  const athlete = await server.signIn();
  for (const text of ['One', 'Two', 'Three']) {
    server.clock.jump(MINUTE_MS);
    await ask(athlete, text);
  }
  expect(model.lastMessages.slice(1).map(({content}) => content)).toEqual([
    'One',
    'Keep it easy.',
    'Two',
    'Keep it easy.',
    'Three',
  ]);

  const {body} = await athlete.get('/coach/messages?limit=2');
  const older = await athlete.get(`/coach/messages?cursor=${body.nextCursor}`);
  expect(older.body).toMatchObject({
    items: [{role: 'coach'}, {role: 'user', text: 'One'}],
    nextCursor: null,
  });
});

test('the operator reads a reported reply, and closes the report', async () => {
  const [athlete, stranger] = [await server.signIn(), await server.signIn()];
  const {id} = (await ask(athlete, 'Hello \x1b[2J')).body.reply;
  const report = client =>
    client.post(`/coach/messages/${id}/report`, {reason: 'unsafe'});

  expect((await report(stranger)).status).toBe(404);
  await report(athlete);
  expect((await report(athlete)).status).toBe(204);
  expect((await chatOf(athlete))[0].isReported).toBe(true);

  const listed = await reportsCommand(server.db, []);
  expect(listed).toContain(`${id}  unsafe`);
  expect(listed).toContain('Hello \\x1B[2J');
  expect(listed).toContain('Keep it easy.');
  await expect(reportsCommand(server.db, ['close', '7'])).rejects.toThrow('ID');
  await reportsCommand(server.db, ['close', id]);
  expect(await reportsCommand(server.db, [])).toBe('No reports are open.');
});
