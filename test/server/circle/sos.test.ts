import {randomUUID} from 'node:crypto';
import {isoAt, MINUTE_MS} from '@stridekin/core/clock';
import {circleOf, connect, eventually, openSocket} from '../../support/circle';
import {twoInstancesForThisFile} from './twoInstances';

const server = twoInstancesForThisFile();
afterEach(() => {
  server.mailer.failing = false;
});

const BERLIN = {lat: 52.52, lon: 13.405};
const reportAs = async (user, id) => (await user.get(`/alerts/${id}`)).body;

async function sendSos(phone, fields = {}) {
  const frame = {type: 'sos:send', id: randomUUID(), ...BERLIN, ...fields};
  return (await phone.ask(frame, 'sos:ack')).id;
}

async function acknowledge(phone) {
  const {itemId} = await phone.first('sos:alert');
  phone.send({type: 'inbox:ack', id: itemId});
  await phone.settle();
}

test('an SOS sent right behind the auth frame reaches members on both instances', async () => {
  const [ana, ben, cleo] = await circleOf(server, 'Ben', 'Cleo');
  const members = [
    await connect(server.here, ben),
    await connect(server.there, cleo),
  ];
  const phone = await openSocket(server.here);
  const id = randomUUID();

  phone.send({type: 'auth', sessionToken: ana.token});
  phone.send({type: 'sos:send', id, ...BERLIN});

  expect(await phone.first('sos:ack')).toMatchObject({id});
  for (const member of members) {
    expect(await member.first('sos:alert')).toMatchObject({id, ...BERLIN});
  }
  const [mail] = await server.mailTo(ben);
  expect(mail.subject).toBe('Ana sent an SOS');
  expect(mail.text).toContain('52.52000, 13.40500');
  expect(mail.text).toContain('Emergency services are not contacted.');
});

test('an SOS counts even when its socket closes at once', async () => {
  const [ana, ben] = await circleOf(server, 'Ben');
  const member = await connect(server.there, ben);
  const phone = await openSocket(server.here);

  phone.send({type: 'auth', sessionToken: ana.token});
  phone.send({type: 'sos:send', id: randomUUID()});
  phone.socket.close();

  expect(await member.first('sos:alert')).toMatchObject({lat: null, lon: null});
});

test('a removed member, an invitee and a stranger receive nothing', async () => {
  const [ana, ben, removed] = await circleOf(server, 'Ben', 'Cleo');
  const invitee = await server.signIn();
  const outsiders = [removed, invitee, await server.signIn()];
  await ana.post('/circle/invites', {email: invitee.email});
  const phones = await Promise.all(
    outsiders.map(user => connect(server.there, user)),
  );
  const member = await connect(server.there, ben);
  const phone = await connect(server.here, ana);

  await ana.delete(`/circle/links/${removed.linkId}`);
  phone.send({type: 'live:position', ...BERLIN, at: server.clock.now()});
  const id = await sendSos(phone);
  await member.first('live:position');
  await member.first('sos:alert');

  for (const [index, outsider] of outsiders.entries()) {
    await phones[index].settle();
    const heard = [phones[index].frames, await server.mailTo(outsider)];
    expect(JSON.stringify(heard)).not.toMatch(/13\.405|sos:alert|sent an SOS/);
    expect((await outsider.get(`/alerts/${id}`)).status).toBe(404);
    expect((await outsider.get(`/circle/live/${ana.id}`)).status).toBe(404);
  }
});

test('a member removed before an alert reached them never gets it', async () => {
  const [ana, ben] = await circleOf(server, 'Ben');
  await sendSos(await connect(server.here, ana));

  await ana.delete(`/circle/links/${ben.linkId}`);

  expect((await connect(server.there, ben)).all('sos:alert')).toEqual([]);
  expect(await server.mailTo(ben)).toEqual([]);
});

test('an alert is sent only when every member’s app has acknowledged it', async () => {
  const [ana, ben, cleo] = await circleOf(server, 'Ben', 'Cleo');
  const bensPhone = await connect(server.there, ben);
  const id = await sendSos(await connect(server.here, ana));
  await bensPhone.first('sos:alert');
  expect((await reportAs(ana, id)).status).toBe('sending');

  await server.app.jobs.runQueued();
  expect((await reportAs(ana, id)).status).toBe('partial');

  await acknowledge(bensPhone);
  expect(await reportAs(ana, id)).toMatchObject({
    status: 'partial',
    recipients: [
      {name: 'Ben', reached: true},
      {name: 'Cleo', reached: false, emailed: true},
    ],
  });

  await acknowledge(await connect(server.here, cleo));
  expect((await reportAs(ana, id)).status).toBe('sent');
  expect((await connect(server.here, ben)).all('sos:alert')).toEqual([]);
});

test('an alert to an empty circle has failed', async () => {
  const [ana] = await circleOf(server);
  const id = await sendSos(await connect(server.here, ana));

  expect((await reportAs(ana, id)).status).toBe('failed');
});

test('with no one reached or emailed it fails after ten minutes, but mail is still tried', async () => {
  const [ana, ben] = await circleOf(server, 'Ben');
  server.mailer.failing = true;
  const id = await sendSos(await connect(server.here, ana));
  await server.app.jobs.runQueued();

  server.clock.advance(10 * MINUTE_MS);
  expect((await reportAs(ana, id)).status).toBe('failed');

  server.mailer.failing = false;
  await server.sweepUntil(async () =>
    expect(await server.mailTo(ben)).toHaveLength(1),
  );
  expect((await reportAs(ana, id)).status).toBe('partial');
});

test('retries through both instances make one alert and one mail', async () => {
  const [ana, ben] = await circleOf(server, 'Ben');
  const member = await connect(server.there, ben);
  const phones = [
    await connect(server.here, ana),
    await connect(server.there, ana),
  ];
  const id = randomUUID();

  await Promise.all(phones.map(phone => sendSos(phone, {id})));
  expect(await server.mailTo(ben)).toHaveLength(1);
  const next = await sendSos(phones[0]);

  await member.nth('sos:alert', 1);
  expect(member.all('sos:alert').map(alert => alert.id)).toEqual([id, next]);
});

test('an alert without a fix gains the first one, in the app and by mail', async () => {
  const [ana, ben] = await circleOf(server, 'Ben');
  const phone = await connect(server.here, ana);
  const id = await sendSos(phone, {lat: null, lon: null});
  expect((await server.mailTo(ben))[0].text).toContain('no position');

  await sendSos(phone, {id});

  expect((await reportAs(ben, id)).position).toMatchObject(BERLIN);
  await server.sweepUntil(async () =>
    expect((await server.mailTo(ben))[1].text).toContain('52.52000'),
  );
});

test('an open alert shows the live position once that is the newer one', async () => {
  const [ana, ben] = await circleOf(server, 'Ben');
  const phone = await connect(server.here, ana);
  const now = server.clock.now();
  const id = await sendSos(phone, {at: now - 15 * MINUTE_MS});

  phone.send({type: 'live:position', lat: 53, lon: 14, at: now});
  await phone.settle();
  expect((await reportAs(ben, id)).position).toMatchObject({lat: 53, lon: 14});

  await phone.ask({type: 'sos:cancel', id}, 'sos:ack');
  expect((await reportAs(ben, id)).position).toBeNull();
});

test('ages are true when the phone’s clock is wrong', async () => {
  const [ana, ben] = await circleOf(server, 'Ben');
  const now = server.clock.now();
  const sentAt = now + 45 * MINUTE_MS;

  const id = await sendSos(await connect(server.here, ana), {
    sentAt,
    raisedAt: sentAt - 2 * MINUTE_MS,
    at: sentAt - 7 * MINUTE_MS,
  });

  expect(await reportAs(ben, id)).toMatchObject({
    raisedAt: isoAt(now - 2 * MINUTE_MS),
    position: {at: isoAt(now - 7 * MINUTE_MS)},
  });
});

test('cancelling tells the members and erases the position', async () => {
  const [ana, ben] = await circleOf(server, 'Ben');
  const member = await connect(server.there, ben);
  const phone = await connect(server.here, ana);
  const id = await sendSos(phone);
  await member.first('sos:alert');
  await server.app.jobs.runQueued();

  await phone.ask({type: 'sos:cancel', id}, 'sos:ack');
  await phone.ask({type: 'sos:cancel', id}, 'sos:ack');
  await sendSos(phone, {id});

  expect((await member.first('inbox:item')).item).toMatchObject({
    kind: 'cancelled',
    alertId: id,
  });
  expect(await reportAs(ben, id)).toMatchObject({
    status: 'cancelled',
    position: null,
  });
  expect((await server.mailTo(ben)).map(mail => mail.subject)).toEqual([
    'Ana sent an SOS',
    'Ana cancelled the alert',
  ]);
  expect((await ben.get('/alerts')).body.items).toEqual([]);
});

test('a cancel that overtakes its SOS keeps it from alarming anyone', async () => {
  const [ana, ben] = await circleOf(server, 'Ben');
  const phone = await connect(server.here, ana);
  const id = randomUUID();

  await phone.ask({type: 'sos:cancel', id}, 'sos:ack');
  const late = await phone.ask({type: 'sos:send', id}, 'sos:ack');

  expect(late.cancelled).toBe(true);
  expect((await ben.get('/inbox')).body.items).toEqual([]);
});

test('no one else can move, cancel or acknowledge an alert', async () => {
  const [ana, ben] = await circleOf(server, 'Ben');
  const id = await sendSos(await connect(server.here, ana));
  const {itemId} = await (await connect(server.here, ben)).first('sos:alert');
  const stranger = await connect(server.there, await server.signIn());

  await stranger.ask({type: 'sos:send', id, lat: 1, lon: 1}, 'error');
  await stranger.ask({type: 'sos:cancel', id}, 'error');
  stranger.send({type: 'inbox:ack', id: itemId});
  await stranger.settle();

  expect(await reportAs(ana, id)).toMatchObject({
    status: 'sending',
    position: BERLIN,
  });
});

test('"I’m on it" reaches the athlete and the other members', async () => {
  const [ana, ben, cleo] = await circleOf(server, 'Ben', 'Cleo');
  const phone = await connect(server.there, ana);
  const id = await sendSos(phone);

  await ben.post(`/alerts/${id}/answer`, {responding: true});
  await ben.post(`/alerts/${id}/answer`, {responding: true});

  await eventually(() =>
    expect(
      phone.all('inbox:item').filter(({item}) => item.kind === 'responding'),
    ).toMatchObject([{item: {from: {name: 'Ben'}}}]),
  );
  expect((await reportAs(ben, id)).seen).toBe(true);
  expect((await cleo.get('/alerts')).body.items).toMatchObject([
    {seen: false, recipients: [{name: 'Ben', responding: true}]},
  ]);
});
