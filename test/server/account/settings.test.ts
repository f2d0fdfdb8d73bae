import {DAY_MS, isoAt} from '@stridekin/core/clock';
import {serverForThisFile} from '../../support/testServer';

const server = serverForThisFile();

test('a change keeps the other settings, and cannot reach the tier', async () => {
  const athlete = await server.signIn({displayName: 'Ana', voiceCues: false});

  await athlete.patch('/account', {
    units: 'mi',
    tier: 'pro',
    proUntil: '2099-01-01',
  });

  const {body} = await athlete.get('/account');
  expect(body).toMatchObject({
    displayName: 'Ana',
    voiceCues: false,
    units: 'mi',
    tier: 'free',
  });
  expect(body).not.toHaveProperty('proUntil');
});

test.each([
  ['  Zoe\u0308 ', 'Zoë'],
  ['A\u0000na\ud83c', 'Ana'],
  ['🏃'.repeat(50), '🏃'.repeat(50)],
])('the name %j is stored as %j', async (typed, stored) => {
  const athlete = await server.signIn({displayName: typed});
  expect((await athlete.get('/account')).body.displayName).toBe(stored);
});

test.each([
  [{displayName: ' '}, 'Your name cannot be empty.'],
  [{displayName: 'a'.repeat(51)}, 'Your name can have up to 50 characters.'],
  [{timeZone: 'Mars/Olympus'}, 'Give a time zone such as Europe/Berlin.'],
  [{maxHr: 40}, 'Maximum heart rate must be between 100 and 230.'],
])('%j is refused with the cause', async (change, message) => {
  const athlete = await server.signIn();
  const reply = await athlete.patch('/account', change);
  expect([reply.status, reply.body.message]).toEqual([400, message]);
});

test('the tier lapses by itself at the verified expiry', async () => {
  const athlete = await server.signIn();
  const inDays = days => isoAt(server.clock.now() + days * DAY_MS);
  await server.db
    .updateTable('users')
    .set({proUntil: inDays(1), liteUntil: inDays(2)})
    .where('id', '=', athlete.id)
    .execute();

  const tiers = [];
  for (let day = 0; day < 3; day++) {
    tiers.push((await athlete.get('/account')).body.tier);
    server.clock.jump(DAY_MS);
  }

  expect(tiers).toEqual(['pro', 'lite', 'free']);
});
