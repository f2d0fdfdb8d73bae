import {randomUUID} from 'node:crypto';
import {isoAt, MINUTE_MS} from '@stridekin/core/clock';
import {TEST_START} from '../../../support/testStart';
import {createCircleWorld} from './circleWorld';

const ANA = {id: 'Ana', name: 'Ana'};
const AT = isoAt(TEST_START);

const alertFrame = id => ({
  type: 'sos:alert',
  id,
  itemId: id,
  cause: 'sos',
  athlete: ANA,
  raisedAt: AT,
  lat: 48.8584,
  lon: 2.2945,
  position: {lat: 48.8584, lon: 2.2945, at: AT, accuracyM: null},
});

const itemFrame = (kind, fields = {}) => ({
  type: 'inbox:item',
  item: {
    id: randomUUID(),
    kind,
    from: ANA,
    text: null,
    alertId: null,
    createdAt: AT,
    read: false,
    ...fields,
  },
});

const titlesOn = phone => phone.notifications.shown.map(each => each.title);

test('an alert is shown once, by socket, by push and after a restart', async () => {
  const {server, openPhone, pass} = createCircleWorld();
  const ana = await openPhone('Ana');
  const ben = await openPhone('Ben');

  const id = ana.circle.sos.raise();
  await pass(MINUTE_MS);
  ben.receivePush(alertFrame(id));
  const reopened = await ben.restart();
  await pass(MINUTE_MS);

  expect(titlesOn(ben)).toEqual(['Ana sent an SOS']);
  expect(titlesOn(reopened)).toEqual([]);
  expect(server.all('inbox:ack')[0]).toMatchObject({id, from: 'Ben'});
});

test('an alert by push alone is shown with its position, which is never stored', async () => {
  const {server, openPhone, pass} = createCircleWorld();
  const ben = await openPhone('Ben');
  server.goDown();

  ben.receivePush(alertFrame(randomUUID()));
  await pass(0);

  expect(ben.notifications.shown[0].body).toContain('48.85840, 2.29450');
  expect(ben.circle.notifier.alarms.get()).toHaveLength(1);
  expect([...ben.storage.values.values()].join()).not.toContain('48.8584');
});

test('a slow push does not raise an alert that has been cancelled', async () => {
  const {server, openPhone, pass} = createCircleWorld();
  const ben = await openPhone('Ben');
  const alertId = randomUUID();

  server.broadcast(itemFrame('cancelled', {alertId}));
  await pass(0);
  ben.receivePush(alertFrame(alertId));

  expect(titlesOn(ben)).toEqual(['Ana cancelled the alert']);
  expect(ben.circle.notifier.alarms.get()).toEqual([]);
});

test('switching circle notifications off silences messages, but never an SOS', async () => {
  const {server, openPhone, pass} = createCircleWorld();
  const ben = await openPhone('Ben');
  ben.circle.applySettings({notifyCircle: false});

  server.broadcast(itemFrame('message', {text: 'Hello'}));
  server.broadcast(alertFrame(randomUUID()));
  await pass(0);

  expect(titlesOn(ben)).toEqual(['Ana sent an SOS']);
  expect(server.all('inbox:ack')).toHaveLength(2);
});

test('an alert that arrives late says how old it and its position are', async () => {
  const {clock, server, openPhone, pass} = createCircleWorld();
  const ben = await openPhone('Ben');
  const frame = alertFrame(randomUUID());
  const minutesAgo = minutes => isoAt(clock.now() - minutes * MINUTE_MS);

  server.broadcast({
    ...frame,
    raisedAt: minutesAgo(40),
    position: {...frame.position, at: minutesAgo(180)},
  });
  await pass(0);

  expect(titlesOn(ben)).toEqual(['Ana sent an SOS · 40 min ago']);
  expect(ben.notifications.shown[0].body).toContain('Last seen 3 h ago at');
});
