import {randomUUID} from 'node:crypto';
import {CLOSED_SIGNED_OUT} from '@stridekin/core/api/socket';
import {SECOND_MS} from '@stridekin/core/clock';
import {issueToken} from '../../../server/features/auth/accessTokens';
import {circleOf, connect, openSocket} from '../../support/circle';
import {twoInstancesForThisFile} from './twoInstances';

const server = twoInstancesForThisFile();

test.each([
  ['a wrong token', JSON.stringify({type: 'auth', sessionToken: 'guess'})],
  ['another frame', JSON.stringify({type: 'sos:send', id: randomUUID()})],
  ['text that is no frame', 'hello'],
])('a socket that opens with %s is closed', async (_, text) => {
  const phone = await openSocket(server.here);
  phone.socket.send(text);

  expect(await phone.closed).toBe(CLOSED_SIGNED_OUT);
  expect(phone.frames).toEqual([]);
});

test.each(['watch', 'import'])('a %s key opens no socket', async kind => {
  const {id: userId} = await server.signIn();
  const {token} = await issueToken(
    server.db,
    {userId, kind},
    server.clock.now(),
  );
  const phone = await openSocket(server.here);
  phone.send({type: 'auth', sessionToken: token});

  expect(await phone.closed).toBe(CLOSED_SIGNED_OUT);
});

test('a socket that says nothing is closed after ten seconds', async () => {
  const phone = await openSocket(server.here);
  server.clock.advance(10 * SECOND_MS);

  expect(await phone.closed).toBe(1013);
});

test('signing out closes that session’s socket on any instance, and no other', async () => {
  const ana = await server.signIn();
  const secondSession = await server.signIn({email: ana.email});
  const phone = await connect(server.there, ana);
  const tablet = await connect(server.there, secondSession);

  await ana.post('/auth/sign-out');

  expect(await phone.closed).toBe(CLOSED_SIGNED_OUT);
  expect(await tablet.settle()).toMatchObject({type: 'pong'});
});

test.each([
  {type: 'live:position', shareId: randomUUID(), lat: 52.5, lon: 13.4},
  {type: 'live:stop', shareId: randomUUID()},
  {type: 'timer:cancel', id: randomUUID()},
])(
  'a $type that overtakes the news of a sign-out closes the socket',
  async frame => {
    const ana = await server.signIn();
    const phone = await connect(server.here, ana);
    await server.app.pool.query(`
    alter table access_tokens disable trigger user;
    delete from access_tokens where user_id = '${ana.id}';
    alter table access_tokens enable trigger user`);

    phone.send({...frame, at: server.clock.now()});

    expect(await phone.closed).toBe(CLOSED_SIGNED_OUT);
    expect(phone.frames.filter(({type}) => type === 'error')).toEqual([]);
  },
);

test('a bad frame is answered with an error, and an oversized one closes the socket', async () => {
  const phone = await connect(server.here, await server.signIn());
  const badFrames = [
    null,
    {type: 'dance'},
    {type: 'sos:send'},
    {type: 'live:position', lat: 91, lon: 0, at: 0},
    {type: 'live:position', lat: 0, lon: 0, at: 1e20},
    {type: 'live:position', lat: 0, lon: 0, at: 'yesterday'},
  ];
  for (const frame of badFrames) {
    expect((await phone.ask(frame, 'error')).code).toBe('invalid_frame');
  }

  phone.send({type: 'ping', padding: 'x'.repeat(5000)});
  expect(await phone.closed).toBe(1009);
});

test('a member is reachable until their phone stops answering pings', async () => {
  const [ana, ben] = await circleOf(server, 'Ben');
  const member = async () => (await ana.get('/circle')).body.members[0];
  expect(await member()).toMatchObject({reachable: false, lastOnlineAt: null});

  const phone = await connect(server.there, ben);
  expect((await member()).reachable).toBe(true);

  phone.socket.pause();
  await server.sweepUntil(async () =>
    expect(await member()).toMatchObject({
      reachable: false,
      lastOnlineAt: expect.any(String),
    }),
  );
  phone.socket.terminate();
});

test('an instance that shuts down closes its sockets', async () => {
  const instance = await server.addInstance();
  const address = await instance.listen({host: '127.0.0.1', port: 0});
  const phone = await connect(address, await server.signIn());

  await instance.close();

  expect(await phone.closed).not.toBe(CLOSED_SIGNED_OUT);
});
