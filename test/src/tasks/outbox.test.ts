import {DAY_MS, MINUTE_MS} from '@stridekin/core/clock';
import {stateOf} from '../../../src/tasks/outbox/writes';
import {Session} from '../../../src/tasks/Session';
import {createTestDevice, settle, testNetwork} from '../../support/testDevice';

const endpoint = {method: 'PUT', path: '/:name'};
const OK = {status: 204};
const refusal = status => ({status, body: {code: 'no', message: 'Not so.'}});

async function open(answer?, parts = {}) {
  const device = createTestDevice({network: testNetwork(answer), ...parts});
  const session = new Session(device, 'ana');
  const {outbox} = session;
  await outbox.load();
  session.token.set('first');
  await settle();
  return {
    device,
    session,
    outbox,
    async add(name, entity, options = {}) {
      await outbox.add(
        endpoint,
        {params: {name}},
        {entity, label: name, ...options},
      );
      await settle();
    },
    sent: () => device.network.requests.map(request => request.url.slice(1)),
    states: () => outbox.writes.get().map(stateOf),
  };
}

test('writes made offline survive a restart and go out in order', async () => {
  const before = await open();
  before.device.network.isOnline.set(false);
  await before.add('save', 'run');
  await before.add('rename', 'run');

  const after = await open(undefined, {storage: before.device.storage});

  expect(after.sent()).toEqual(['save', 'rename']);
  expect(after.states()).toEqual(['delivered', 'delivered']);
});

test('the return of the network sends at once', async () => {
  const {device, add, sent} = await open();
  device.network.isOnline.set(false);
  await add('save', 'run');

  device.network.isOnline.set(true);
  await settle();

  expect(sent()).toEqual(['save']);
});

test.each([
  ['408', refusal(408)],
  ['429', refusal(429)],
  ['500', refusal(500)],
  ["a proxy's 502", {status: 502, body: 'Bad gateway'}],
  ["a hotel's sign-in page", {status: 200, body: '<html>Welcome</html>'}],
])(
  '%s is retried with backoff, and holds up no other entity',
  async (_, bad) => {
    let reply = bad;
    const {device, add, sent, states} = await open(({url}) =>
      url === '/save' ? reply : OK,
    );
    await add('save', 'run');
    await add('rename', 'run');
    await add('units', 'settings');
    expect(sent()).toEqual(['save', 'units']);

    reply = OK;
    device.clock.advance(1000);
    await settle();

    expect(sent()).toEqual(['save', 'units', 'save', 'rename']);
    expect(states()).toEqual(['delivered', 'delivered', 'delivered']);
  },
);

test('a refused write is parked, with the writes that need it, until retried', async () => {
  let reply = refusal(400);
  const {device, outbox, add, sent, states} = await open(({url}) =>
    url === '/photo' ? reply : OK,
  );
  await add('photo', 'photo');
  await add('story', 'story', {needs: ['photo']});
  await add('units', 'settings');
  device.clock.advance(60 * MINUTE_MS);
  await settle();
  expect(states()).toEqual(['parked', 'waiting', 'delivered']);
  expect(outbox.writes.get()[0].refusal).toBe('Not so.');

  reply = OK;
  await outbox.retry(outbox.writes.get()[0]);
  await settle();

  expect(sent()).toEqual(['photo', 'units', 'photo', 'story']);
});

test('a 401 pauses everything until there is a new token', async () => {
  const {device, session, add, sent, states} = await open(({token}) =>
    token === 'second' ? OK : refusal(401),
  );
  await add('save', 'run');
  await add('units', 'settings');
  device.clock.advance(60 * MINUTE_MS);
  await settle();
  expect([session.token.get(), sent()]).toEqual([null, ['save']]);

  session.token.set('second');
  await settle();

  expect(states()).toEqual(['delivered', 'delivered']);
});

test('a deletion replaces what was not yet sent', async () => {
  const {device, add, sent} = await open();
  device.network.isOnline.set(false);
  await add('save', 'run');
  await add('delete', 'run', {supersedes: true});

  device.network.isOnline.set(true);
  await settle();

  expect(sent()).toEqual(['delete']);
  expect([...device.storage.values.values()].join()).not.toContain('save');
});

test('a write that the disk refuses is reported, not pretended', async () => {
  const {device, add, states} = await open();
  device.storage.isFull = true;

  await expect(add('save', 'run')).rejects.toThrow(/Free up some space/);
  expect(states()).toEqual([]);
});

test('delivered writes are forgotten after a week, parked ones never', async () => {
  const before = await open(({url}) => (url === '/bad' ? refusal(400) : OK));
  await before.add('good', 'a');
  await before.add('bad', 'b');
  const {storage, clock} = before.device;
  clock.jump(8 * DAY_MS);

  const after = await open(undefined, {storage, clock});

  expect([after.states(), after.sent()]).toEqual([['parked'], []]);
});
