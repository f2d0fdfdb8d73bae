import {randomUUID} from 'node:crypto';
import {HOUR_MS, isoAt, MINUTE_MS} from '@stridekin/core/clock';
import {fireDueTimers} from '../../../server/features/alerts/dueTimers';
import {circleOf, connect} from '../../support/circle';
import {twoInstancesForThisFile} from './twoInstances';

const server = twoInstancesForThisFile();

async function anaWithTimer(fields = {}) {
  const [ana, ben] = await circleOf(server, 'Ben');
  const phone = await connect(server.here, ana);
  const timer = {
    type: 'timer:set',
    id: randomUUID(),
    revision: 0,
    dueAt: server.clock.now() + HOUR_MS,
    ...fields,
  };
  const tell = changes => phone.ask({...timer, ...changes}, 'timer:ack');
  const alerts = async () => (await ben.get('/alerts')).body.items;
  expect(await tell({})).toMatchObject({state: 'running', revision: 0});
  return {ana, ben, phone, timer, tell, alerts};
}

const sweepIn = minutes =>
  fireDueTimers(server.db, server.clock.now() + minutes * MINUTE_MS);

test('a dead phone’s timer alerts the circle with its last position', async () => {
  const {ana, ben, phone, tell, alerts} = await anaWithTimer();
  await tell({lat: 52, lon: 13});
  await tell({lat: 53, lon: 14});
  expect((await ben.get(`/circle/live/${ana.id}`)).body.position).toBeNull();
  phone.socket.terminate();

  server.clock.advance(HOUR_MS);

  await server.sweepUntil(async () =>
    expect(await alerts()).toMatchObject([
      {cause: 'overdue', position: {lat: 53, lon: 14}},
    ]),
  );
  expect(await server.mailTo(ben)).toMatchObject([
    {subject: 'Ana is not back on time'},
  ]);
  expect((await ana.get('/inbox')).body.items[0].kind).toBe('timerFired');
});

test('it fires once, however many instances find it due', async () => {
  const {alerts} = await anaWithTimer();

  await Promise.all([60, 60, 60, 61].map(sweepIn));

  expect(await alerts()).toHaveLength(1);
});

test('an extension holds against a late frame with the old time', async () => {
  const {timer, tell, alerts} = await anaWithTimer();
  await tell({revision: 1, dueAt: timer.dueAt + 30 * MINUTE_MS});
  expect((await tell({})).revision).toBe(1);

  await sweepIn(89);
  expect(await alerts()).toEqual([]);
  await sweepIn(90);
  expect(await alerts()).toHaveLength(1);
});

test('it runs for the time the athlete meant when the phone’s clock is slow', async () => {
  const sentAt = server.clock.now() - 2 * HOUR_MS;
  const {alerts} = await anaWithTimer({sentAt, dueAt: sentAt + HOUR_MS});

  await sweepIn(59);
  expect(await alerts()).toEqual([]);
  await sweepIn(60);
  expect(await alerts()).toHaveLength(1);
});

test('a cancelled timer never fires, even if it is sent again', async () => {
  const {tell, alerts} = await anaWithTimer();

  await tell({type: 'timer:cancel'});
  expect((await tell({revision: 1})).state).toBe('cancelled');

  await sweepIn(120);
  expect(await alerts()).toEqual([]);
});

test('coming back late cancels the alert and tells the circle', async () => {
  const {ben, tell, alerts} = await anaWithTimer();
  await sweepIn(60);
  expect((await tell({revision: 1})).state).toBe('fired');

  await tell({type: 'timer:cancel'});

  expect(await alerts()).toEqual([]);
  const {items} = (await ben.get('/inbox')).body;
  expect(items.map(item => item.kind).sort()).toEqual(['cancelled', 'overdue']);
});

test('no one else can cancel it', async () => {
  const {ben, timer, alerts} = await anaWithTimer();
  const member = await connect(server.there, ben);

  await member.ask({type: 'timer:cancel', id: timer.id}, 'error');

  await sweepIn(60);
  expect(await alerts()).toHaveLength(1);
});

test('a late athlete whose phone finds a signal again is followed by the alert', async () => {
  const {ben, phone, tell, alerts} = await anaWithTimer();
  await sweepIn(60);
  const [{id, position}] = await alerts();
  expect(position).toBeNull();

  await tell({lat: 53, lon: 14});
  expect(await alerts()).toMatchObject([{position: {lat: 53, lon: 14}}]);

  await phone.ask({type: 'sos:cancel', id}, 'sos:ack');
  expect((await tell({lat: 54, lon: 15})).state).toBe('cancelled');
  expect((await ben.get(`/alerts/${id}`)).body.position).toBeNull();
});

test('the timer of a dead phone can be seen and ended on another', async () => {
  const {ana, timer, alerts} = await anaWithTimer();
  const tablet = await server.signIn({email: ana.email});
  const seenBy = async user => (await user.get('/circle')).body.timerElsewhere;
  expect(await seenBy(ana)).toBeNull();
  expect(await seenBy(tablet)).toEqual({
    id: timer.id,
    dueAt: isoAt(timer.dueAt),
  });

  const socket = await connect(server.there, tablet);
  await socket.ask({type: 'timer:cancel', id: timer.id}, 'timer:ack');

  await sweepIn(60);
  expect(await alerts()).toEqual([]);
  expect(await seenBy(tablet)).toBeNull();
});
