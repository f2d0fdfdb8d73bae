import {randomUUID} from 'node:crypto';
import {joinCircle} from '../../support/circle';
import {addStory, feedOf, follow} from '../../support/stories';
import {serverForThisFile} from '../../support/testServer';

const server = serverForThisFile();

const named = displayName => server.signIn({displayName});
const namesAt = async (client, url) =>
  (await client.get(url)).body.items.map(person => person.name);
const search = (client, name) =>
  namesAt(client, `/people?name=${encodeURIComponent(name)}`);

describe('searching', () => {
  let seeker;
  beforeAll(async () => {
    seeker = await named('Zoe Seeker');
    await server.signIn({email: 'hidden@example.com'});
    const names = ['Zoë Müller', 'Łukasz', 'Дарья', '100% Jo', 'Sé O’Neil'];
    await Promise.all([...names, 'Ida', 'Frida'].map(named));
  });

  test.each([
    ['  MULLER   zoe ', ['Zoë Müller']],
    ['zoe\u0308', ['Zoë Müller']],
    ['lukasz', ['Łukasz']],
    ['дарья', ['Дарья']],
    ["o'neil", ['Sé O’Neil']],
    ['ida', ['Ida', 'Frida']],
    ['%', ['100% Jo']],
    ['_', []],
    ['\\', []],
    ['!', []],
    ['hidden@example.com', []],
  ])('for "%s" finds %j', async (typed, names) => {
    expect(await search(seeker, typed)).toEqual(names);
  });
});

test('a follow waits for approval, and either side can end it', async () => {
  const [ana, ben] = [await named('Ana'), await named('Ben')];
  await addStory(ana);
  await ana.put(`/followers/${ben.id}`);
  await ben.put(`/following/${ana.id}`);
  await ben.put(`/followers/${ana.id}`);
  expect(await feedOf(ben)).toEqual([]);
  expect((await ana.get('/people/counts')).body).toEqual({requests: 1});
  expect(await namesAt(ana, '/people/requests')).toEqual(['Ben']);

  await ana.put(`/followers/${ben.id}`);
  await ben.put(`/following/${ana.id}`);
  expect(await feedOf(ben)).toHaveLength(1);
  expect(await namesAt(ana, '/people/followers')).toEqual(['Ben']);
  expect((await ben.get('/people/following')).body.items).toEqual([
    {id: ana.id, name: 'Ana', follow: 'approved'},
  ]);
  expect((await ben.get('/circle')).body.watching).toEqual([]);

  await ben.delete(`/following/${ana.id}`);
  expect(await feedOf(ben)).toEqual([]);
});

test.each(['following', 'blocks'])(
  '/%s refuses yourself and nobody',
  async path => {
    const ana = await named('Ana');
    expect((await ana.put(`/${path}/${ana.id}`)).status).toBe(400);
    expect((await ana.put(`/${path}/${randomUUID()}`)).status).toBe(404);
  },
);

test('a block parts two people both ways, and lifting it restores nothing', async () => {
  const [kim, lee] = [await named('Kimberley'), await named('Leeroy')];
  const pairs = [
    [kim, lee],
    [lee, kim],
  ];
  for (const [one, other] of pairs) {
    await follow(one, other);
    await joinCircle(one, other);
    await addStory(one);
  }

  await kim.put(`/blocks/${lee.id}`);
  expect(await search(lee, 'Kimberley')).toEqual([]);
  expect(await namesAt(kim, '/people/blocked')).toEqual(['Leeroy']);
  await lee.delete(`/blocks/${kim.id}`);
  expect((await lee.put(`/following/${kim.id}`)).status).toBe(404);

  await kim.delete(`/blocks/${lee.id}`);
  expect(await search(lee, 'Kimberley')).toEqual(['Kimberley']);
  for (const one of [kim, lee]) {
    expect(await feedOf(one)).toMatchObject([{userId: one.id}]);
    expect((await one.get('/circle')).body.members).toEqual([]);
  }
});

test('a blocked person’s circle invite goes nowhere, and they are not told', async () => {
  const [kim, lee] = [await named('Kim'), await named('Lee')];
  await kim.put(`/blocks/${lee.id}`);
  const lastMail = server.mailer.lastTo(kim.email);

  const invite = await lee.post('/circle/invites', {email: kim.email});
  await server.app.jobs.runQueued();
  expect(invite.status).toBe(200);
  expect((await kim.get('/circle')).body.receivedInvites).toEqual([]);
  expect(server.mailer.lastTo(kim.email)).toBe(lastMail);
});

test('a blocked person cannot accept an earlier invite', async () => {
  const [kim, lee] = [await named('Kim'), await named('Lee')];
  const {body} = await kim.post('/circle/invites', {email: lee.email});
  await kim.put(`/blocks/${lee.id}`);
  const reply = await lee.post(`/circle/invites/${body.id}/accept`);
  expect(reply.status).toBe(404);
});
