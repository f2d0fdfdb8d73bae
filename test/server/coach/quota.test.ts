import {randomUUID} from 'node:crypto';
import {PLACE_HELD_MS} from '../../../server/features/coach/quota';
import {clientOf} from '../../support/testServer';
import {
  ask,
  chatOf,
  coachServerForThisFile,
  replies,
  sends,
  times,
  usedBy,
} from './modelServer';

const {server, model} = coachServerForThisFile();

const countOf = (answers, status) =>
  answers.filter(answer => answer.status === status).length;

test('30 sends at once, through two instances, get exactly the 10 of Free', async () => {
  const athlete = await server.signIn();
  const clients = [
    athlete,
    clientOf(await server.addInstance(), athlete.token),
  ];
  const answers = await times(30, index => ask(clients[index % 2]));

  expect([countOf(answers, 200), countOf(answers, 429)]).toEqual([10, 20]);
  expect(model.requests).toHaveLength(10);
  expect(await usedBy(athlete)).toBe(10);
  expect((await ask(athlete)).body).toEqual({
    code: 'coach_limit',
    message:
      'You have used this month’s 10 coach messages. They renew on 1 April.',
  });
});

test.each([
  ['lite', 100],
  ['pro', 500],
])('%s stops at exactly %i', async (tier, limit) => {
  const athlete = await server.signIn({tier});
  await server.app.pool.query(
    `insert into coach_exchanges (user_id, question_id, question, asked_at, reply)
     select $1, gen_random_uuid(), 'Hi', $2, 'Hello' from generate_series(1, $3)`,
    [athlete.id, new Date(server.clock.now()), limit - 3],
  );
  expect(countOf(await times(30, () => ask(athlete)), 200)).toBe(3);
});

test('an upgrade opens the chat at once, and keeps the count', async () => {
  const athlete = await server.signIn();
  await times(10, () => ask(athlete));
  await server.setTier(athlete.id, 'lite');
  expect((await ask(athlete)).body.usage).toMatchObject({
    coachMessages: 11,
    remaining: 89,
  });
});

test('a repeated id gets the same reply for nothing, even at the limit', async () => {
  const athlete = await server.signIn();
  const id = randomUUID();
  const first = await ask(athlete, 'Hello', id);
  await times(9, () => ask(athlete));

  expect((await ask(athlete, 'Hello', id)).body.reply).toEqual(
    first.body.reply,
  );
  expect(model.requests).toHaveLength(10);
});

test('a repeat does not ask the model while it is still working', async () => {
  const athlete = await server.signIn();
  const id = randomUUID();
  model.behaviour = undefined;
  const first = ask(athlete, 'Hello', id);
  await model.receives(1);

  expect((await ask(athlete, 'Hello', id)).body.code).toBe('coach_busy');
  replies('Hi.')(model.requests[0].response);
  expect((await first).body.usage.coachMessages).toBe(1);
});

test('another user’s id neither shows nor replaces their message', async () => {
  const [ana, ben] = [await server.signIn(), await server.signIn()];
  const id = randomUUID();
  await ask(ana, 'Mine', id);
  model.behaviour = replies('For Ben.');

  expect((await ask(ben, 'His', id)).body.reply.text).toBe('For Ben.');
  expect((await chatOf(ana)).map(({text}) => text)).toEqual([
    'Keep it easy.',
    'Mine',
  ]);
});

test('a failed message can be retried under its id, and counts once', async () => {
  const athlete = await server.signIn();
  const id = randomUUID();
  model.behaviour = sends(503, {error: 'busy'});
  await ask(athlete, 'Hello', id);
  model.behaviour = replies('Hi.');
  expect((await ask(athlete, 'Hello', id)).body.usage.coachMessages).toBe(1);
});

test('places held by an instance that stopped come free, and its late replies are dropped', async () => {
  const athlete = await server.signIn();
  const stalled = clientOf(await server.addInstance(), athlete.token);
  model.behaviour = undefined;
  const lost = times(10, () => ask(stalled));
  await model.receives(10);
  const held = [...model.requests];
  expect((await ask(athlete)).status).toBe(429);

  server.clock.jump(PLACE_HELD_MS);
  expect(await usedBy(athlete)).toBe(0);
  model.behaviour = replies('Hi.');
  expect(countOf(await times(10, () => ask(athlete)), 200)).toBe(10);

  held.forEach(({response}) => replies('Late.')(response));
  expect(countOf(await lost, 503)).toBe(10);
  expect(await usedBy(athlete)).toBe(10);
});

test('a warning sign is answered at the limit, free and without the model', async () => {
  const athlete = await server.signIn();
  await times(10, () => ask(athlete));
  const {body} = await ask(athlete, 'my chest felt tight on the hill');

  expect(body.reply.isReferral).toBe(true);
  expect(body.reply.text).toMatch(/stop exercising.*emergency services/s);
  expect(body.usage.coachMessages).toBe(10);
  expect(model.requests).toHaveLength(10);
});

test.each(['', ' \n ', 'a'.repeat(501)])(
  'an empty or overlong message is refused (%#)',
  async text => {
    const athlete = await server.signIn();
    expect((await ask(athlete, text)).status).toBe(400);
    expect(await usedBy(athlete)).toBe(0);
  },
);

test('the month turns at midnight UTC, wherever the athlete lives', async () => {
  server.clock.jump(Date.parse('2027-03-31T23:59:59Z') - server.clock.now());
  const athlete = await server.signIn({timeZone: 'Pacific/Auckland'});
  await times(10, () => ask(athlete));
  expect((await ask(athlete)).status).toBe(429);

  server.clock.jump(1000);
  expect((await ask(athlete)).body.usage).toMatchObject({
    month: '2027-04',
    remaining: 9,
  });
});
