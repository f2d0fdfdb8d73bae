import {randomUUID} from 'node:crypto';
import {circleOf} from '../../support/circle';
import {serverForThisFile} from '../../support/testServer';

const server = serverForThisFile();

function write(from, to, text, id = randomUUID()) {
  server.clock.advance(1);
  return from.post('/circle/messages', {id, toUserId: to.id, text});
}

const textsBetween = async (user, other) =>
  (await user.get(`/circle/messages/${other.id}`)).body.items.map(
    item => item.text,
  );

test('an athlete and a member exchange notes that no one else reads', async () => {
  const [ana, ben, cleo] = await circleOf(server, 'Ben', 'Cleo');
  const id = randomUUID();

  await write(ben, ana, ' Keep going! 🎉 ', id);
  await write(ben, ana, 'Keep going! 🎉', id);
  await write(cleo, ana, 'Overwritten?', id);
  await write(ana, ben, 'Nearly home');

  expect(await textsBetween(ana, ben)).toEqual([
    'Nearly home',
    'Keep going! 🎉',
  ]);
  expect(await textsBetween(ben, ana)).toHaveLength(2);
  expect(await textsBetween(cleo, ana)).toEqual([]);
});

test('strangers, fellow members and removed members cannot write', async () => {
  const [ana, ben, cleo] = await circleOf(server, 'Ben', 'Cleo');

  expect((await write(await server.signIn(), ana, 'Hi')).status).toBe(403);
  expect((await write(ben, cleo, 'Hi')).status).toBe(403);
  await ana.delete(`/circle/links/${ben.linkId}`);
  expect((await write(ben, ana, 'Hi')).status).toBe(403);
});

test('an empty or overlong note is refused with the reason', async () => {
  const [ana, ben] = await circleOf(server, 'Ben');

  expect((await write(ben, ana, '  ')).body.message).toBe(
    'A message cannot be empty.',
  );
  expect((await write(ben, ana, 'x'.repeat(281))).body.message).toBe(
    'A message can have up to 280 characters.',
  );
});

test('only its reader can mark an item as read', async () => {
  const [ana, ben] = await circleOf(server, 'Ben');
  const ids = [randomUUID()];
  await write(ana, ben, 'Off for a run', ids[0]);
  await write(ana, ben, 'Back by six');
  const unread = async () => (await ben.get('/inbox/unread')).body.count;

  await ana.post('/inbox/read', {ids});
  expect(await unread()).toBe(2);
  await ben.post('/inbox/read', {ids});
  expect(await unread()).toBe(1);
});
