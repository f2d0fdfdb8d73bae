import {randomUUID} from 'node:crypto';
import {isoAt} from '@stridekin/core/clock';
import {forkInstance} from '../../../dev/server/forkInstance';
import {circleOf, connect, eventually, joinCircle} from '../../support/circle';
import {twoInstancesForThisFile} from './twoInstances';

const server = twoInstancesForThisFile();

const newIds = count => Array.from({length: count}, () => randomUUID()).sort();
const idsIn = frames => frames.map(frame => frame.id).sort();
const raise = (phone, ids) =>
  ids.forEach(id => phone.send({type: 'sos:send', id}));

async function alertsInInboxOf(user) {
  const {items} = (await user.get('/inbox?limit=100')).body;
  return items.map(item => item.alertId).sort();
}

test('no alert is lost or doubled when an instance is killed mid-flow', async () => {
  const [ana, ben, cleo] = await circleOf(server, 'Ben', 'Cleo');
  const doomed = await forkInstance(server.database.url);
  const ids = newIds(60);
  const survivor = await connect(server.there, cleo);
  let phone;
  try {
    await connect(doomed.address, ben);
    phone = await connect(doomed.address, ana);
    raise(phone, ids);
    await phone.nth('sos:ack', 5);
  } finally {
    await doomed.kill();
  }

  await phone.closed;
  const confirmed = idsIn(phone.all('sos:ack'));
  raise(
    await connect(server.here, ana),
    ids.filter(id => !confirmed.includes(id)),
  );
  const reconnected = await connect(server.there, ben);

  await eventually(() => {
    expect(idsIn(survivor.all('sos:alert'))).toEqual(ids);
    expect(idsIn(reconnected.all('sos:alert'))).toEqual(ids);
  });
  expect(await alertsInInboxOf(ben)).toEqual(ids);
});

test('no alert is lost or doubled when every database connection is cut', async () => {
  const [ana, ben] = await circleOf(server, 'Ben');
  const member = await connect(server.there, ben);
  const phone = await connect(server.here, ana);
  const ids = newIds(60);

  for (const from of [0, 20, 40]) {
    await server.untilListening();
    raise(phone, ids.slice(from, from + 20));
    await server.database.cutConnections();
  }
  await phone.settle();
  const confirmed = idsIn(phone.all('sos:ack'));
  raise(
    phone,
    ids.filter(id => !confirmed.includes(id)),
  );

  await eventually(() => expect(idsIn(member.all('sos:alert'))).toEqual(ids));
  expect(await alertsInInboxOf(ben)).toEqual(ids);
});

test('the sweep delivers an item whose signal never came', async () => {
  const [ana, ben] = await circleOf(server, 'Ben');
  const member = await connect(server.there, ben);

  await server.db
    .insertInto('inboxItems')
    .values({
      kind: 'message',
      userId: ben.id,
      senderId: ana.id,
      text: 'Unannounced',
      createdAt: isoAt(server.clock.now()),
    })
    .execute();

  await server.sweepUntil(() =>
    expect(member.all('inbox:item')).toMatchObject([
      {item: {text: 'Unannounced'}},
    ]),
  );
});

test('an SOS gets through while more positions are stuck than the pool has connections', async () => {
  const [ana, ben] = await circleOf(server, 'Ben');
  const member = await connect(server.here, ben);
  const phone = await connect(server.here, ana);
  const runner = await server.signIn();
  await joinCircle(runner, ben);
  const crowd = await Promise.all(
    Array.from({length: 15}, () => connect(server.here, runner)),
  );
  await crowd[0].ask({type: 'live:start', shareId: randomUUID()}, 'live:ack');

  await server.db.transaction().execute(async blocker => {
    await blocker.selectFrom('liveSessions').selectAll().forUpdate().execute();
    crowd.forEach((each, lat) =>
      each.send({
        type: 'live:position',
        lat,
        lon: 0,
        at: server.clock.now() - 100 + lat,
      }),
    );
    raise(phone, newIds(1));
    await member.first('sos:alert');
  });

  await Promise.all(crowd.map(each => each.settle()));
  const {body} = await ben.get(`/circle/live/${runner.id}`);
  expect(body.position.lat).toBe(14);
});
