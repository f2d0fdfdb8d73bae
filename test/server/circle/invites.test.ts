import {DAY_MS} from '@stridekin/core/clock';
import {forgetInvitesTo} from '../../../server/features/circle/links';
import {circleOf, joinCircle} from '../../support/circle';
import {serverForThisFile} from '../../support/testServer';

const server = serverForThisFile();

const invite = (athlete, email) => athlete.post('/circle/invites', {email});
const accept = (member, id) => member.post(`/circle/invites/${id}/accept`);
const circleAs = async user => (await user.get('/circle')).body;

test('someone without an account is mailed, signs up and accepts', async () => {
  const [ana] = await circleOf(server);
  const {body: sent} = await invite(ana, ' Mum@Example.com ');
  await server.app.jobs.runQueued();
  expect(server.mailer.lastTo('mum@example.com').subject).toBe(
    'Ana invited you to their circle',
  );

  const mum = await server.signIn({email: 'mum@example.com'});
  expect(await circleAs(mum)).toMatchObject({
    watching: [],
    receivedInvites: [{id: sent.id, from: {name: 'Ana'}}],
  });
  expect((await mum.get(`/circle/live/${ana.id}`)).status).toBe(404);

  await accept(mum, sent.id);
  expect((await accept(mum, sent.id)).status).toBe(200);

  expect(await circleAs(ana)).toMatchObject({
    members: [{name: 'mum@example.com', reachable: false}],
    sentInvites: [],
  });
  expect((await circleAs(mum)).watching).toMatchObject([{name: 'Ana'}]);
  expect((await ana.get('/inbox')).body.items).toMatchObject([
    {kind: 'joined'},
  ]);
});

test('an invite does not tell whether the address has an account', async () => {
  const [ana] = await circleOf(server);
  const known = await server.signIn({displayName: 'Ben'});

  await invite(ana, known.email);
  await invite(ana, 'nobody@example.com');

  const [one, other] = (await circleAs(ana)).sentInvites;
  expect({...one, id: '', email: ''}).toEqual({...other, id: '', email: ''});
});

test('only the invited address can accept or end an invite', async () => {
  const [ana] = await circleOf(server);
  const stranger = await server.signIn();
  const {body} = await invite(ana, 'friend@example.com');

  expect((await accept(stranger, body.id)).status).toBe(404);
  expect((await accept(ana, body.id)).status).toBe(404);
  await stranger.delete(`/circle/links/${body.id}`);

  expect((await circleAs(ana)).sentInvites).toHaveLength(1);
});

test('members and open invites stop at ten, even when sent together', async () => {
  const [ana] = await circleOf(server, 'Ben');

  const replies = await Promise.all(
    Array.from({length: 12}, (_, n) => invite(ana, `seat${n}@example.com`)),
  );

  expect(replies.filter(reply => reply.status === 200)).toHaveLength(9);
  expect(
    replies.filter(reply => reply.body.code === 'circle_full'),
  ).toHaveLength(3);
});

test('an invite expires after 14 days, and sending it again renews it', async () => {
  const [ana] = await circleOf(server);
  const ben = await server.signIn();
  const {body} = await invite(ana, ben.email);

  server.clock.advance(14 * DAY_MS - 1);
  expect((await circleAs(ben)).receivedInvites).toHaveLength(1);
  server.clock.advance(1);
  expect((await circleAs(ben)).receivedInvites).toEqual([]);
  expect((await accept(ben, body.id)).body.code).toBe('invite_expired');

  expect((await invite(ana, ben.email)).body).toMatchObject({
    id: body.id,
    expired: false,
  });
  expect((await accept(ben, body.id)).status).toBe(200);
});

test('an expired invite frees its place, and cannot be renewed into a full circle', async () => {
  const [ana] = await circleOf(server);
  await invite(ana, 'slow@example.com');
  server.clock.advance(14 * DAY_MS);

  for (let n = 0; n < 10; n++) {
    expect((await invite(ana, `quick${n}@example.com`)).status).toBe(200);
  }
  expect((await invite(ana, 'slow@example.com')).body.code).toBe('circle_full');
});

test('after declining, leaving or removal, the old invite is useless', async () => {
  const [ana, ben, cleo] = await circleOf(server, 'Ben', 'Cleo');
  const dev = await server.signIn();
  const declined = (await invite(ana, dev.email)).body.id;

  await dev.delete(`/circle/links/${declined}`);
  await ben.delete(`/circle/links/${ben.linkId}`);
  await ana.delete(`/circle/links/${cleo.linkId}`);

  expect((await accept(dev, declined)).status).toBe(404);
  expect((await accept(cleo, cleo.linkId)).status).toBe(404);
  expect((await dev.get('/inbox')).body.items).toEqual([]);
  expect(await circleAs(ana)).toMatchObject({members: [], sentInvites: []});

  await joinCircle(ana, ben);
  expect((await circleAs(ana)).members).toMatchObject([{name: 'Ben'}]);
});

test('the athlete is told once of a member who leaves, and never of a block', async () => {
  const [ana, ben, cleo, dev] = await circleOf(server, 'Ben', 'Cleo', 'Dev');

  await ben.delete(`/circle/links/${ben.linkId}`);
  await ben.delete(`/circle/links/${ben.linkId}`);
  await ana.delete(`/circle/links/${cleo.linkId}`);
  await dev.put(`/blocks/${ana.id}`);

  expect((await circleAs(ana)).members).toEqual([]);
  expect((await ana.get('/inbox')).body.items).toMatchObject([
    {kind: 'left', from: {name: 'Ben'}},
  ]);
});

test('oneself and a member cannot be invited, and no one can be pestered', async () => {
  const [ana, ben] = await circleOf(server, 'Ben');
  expect((await invite(ana, ana.email)).status).toBe(400);
  expect((await invite(ana, ben.email)).body.code).toBe('already_member');

  const statuses = [];
  for (let n = 0; n < 7; n++) {
    statuses.push((await invite(ana, 'tired@example.com')).status);
  }
  expect(statuses).toEqual([200, 200, 200, 200, 200, 429, 429]);
});

test('a name stays text in the mail', async () => {
  const ana = await server.signIn({displayName: '<b>Ana</b>\nBcc: x'});
  await invite(ana, 'reader@example.com');
  await server.app.jobs.runQueued();

  const mail = server.mailer.lastTo('reader@example.com');
  expect(mail.subject).toBe('<b>Ana</b> Bcc: x invited you to their circle');
  expect(mail.html).not.toContain('<b>');
});

test('an address that never joined is forgotten on request, or after 90 days', async () => {
  const [ana] = await circleOf(server, 'Ben');
  await invite(ana, 'gone@example.com');
  await invite(ana, 'silent@example.com');

  await forgetInvitesTo(server.db, 'gone@example.com');
  expect((await circleAs(ana)).sentInvites).toHaveLength(1);

  server.clock.advance(91 * DAY_MS);
  await server.app.jobs.runChores();
  expect(await circleAs(ana)).toMatchObject({
    members: [{name: 'Ben'}],
    sentInvites: [],
  });
});
