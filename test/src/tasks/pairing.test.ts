import {Pairing} from '../../../src/tasks/watch/Pairing';
import {createTestDevice, settle, testNetwork} from '../../support/testDevice';

const WAITING = {status: 'waiting', code: '12345678'};
const PAIRED = {status: 'paired', token: 'for-ana', wearer: {id: 'ana'}};

function newWatch() {
  const server = {answer: async () => WAITING};
  const network = testNetwork(async () => ({
    status: 200,
    body: await server.answer(),
  }));
  const device = createTestDevice({network});

  async function launch() {
    const pairing = new Pairing(device);
    await pairing.restore();
    const kill = pairing.seek();
    await settle();
    return {pairing, kill};
  }

  async function wait(seconds) {
    device.clock.advance(seconds * 1000);
    await settle();
  }

  const secrets = () => new Set(network.requests.map(({body}) => body.secret));
  return {server, device, launch, wait, secrets};
}

test('after a lost reply and a kill, the watch asks with the same secret and gets its token', async () => {
  const {server, device, launch, wait, secrets} = newWatch();
  const {pairing, kill} = await launch();
  expect(pairing.offer.get()).toEqual({code: '12345678'});

  server.answer = () => Promise.reject(new Error('Reset'));
  await wait(2);
  expect(pairing.offer.get().problem).toMatch('cannot be reached');
  kill();

  server.answer = async () => PAIRED;
  await launch();
  expect(device.tokenVault.token).toBe('for-ana');
  expect(secrets().size).toBe(1);
});

test('no question overtakes a slow one, and none follows the token', async () => {
  const {server, device, launch, wait} = newWatch();
  let reply;
  server.answer = () => new Promise(resolve => (reply = resolve));
  await launch();
  await wait(10);
  reply(PAIRED);
  await settle();
  await wait(10);
  expect(device.network.requests).toHaveLength(1);
});

test('each pairing has a secret of its own', async () => {
  const {server, launch, wait, secrets} = newWatch();
  server.answer = async () => PAIRED;
  const {pairing} = await launch();
  pairing.keeper.current.get().session.token.set(null);
  await wait(2);
  expect(secrets().size).toBe(2);
});
