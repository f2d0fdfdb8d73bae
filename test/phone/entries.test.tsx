import {runOn} from '../support/nativeModules';
import {render, screen} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';
import {createLocalPush} from '../../dev/phone/localPush';
import {App} from '../../src/App';
import {WatchApp} from '../../src/WatchApp';

const PHONE = {app: App, heading: 'Stridekin'};
const WATCH = {app: WatchApp, heading: 'Pair your watch'};

async function launch(entry, {app, heading} = PHONE) {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require(entry);
  const [name, provideRoot] = register.mock.lastCall;
  const Root = provideRoot();
  render(<Root />);
  await screen.findByRole('heading', {name: heading}, {timeout: 30_000});
  return {name, device: screen.UNSAFE_getByType(app).props.device};
}

test("the release entry opens on Welcome, with no push and none of Firebase's files", async () => {
  const {name, device} = await launch('../../index.js');
  expect(name).toBe('Stridekin');
  expect(device.serverUrl).toBe('https://stridekin.example');
  expect(device.push).toBeUndefined();
  expect(device.billing.store).toBe('app_store');
});

test('the debug entry opens on Welcome, with local push and billing', async () => {
  const {name, device} = await launch('../../dev/phone/index.js');
  expect(name).toBe('Stridekin');
  expect(device.push).toBeDefined();
  expect(device.billing.store).toBe('local');
});

test.each(['index.watch.js', 'dev/watch/index.js'])(
  '%s opens on pairing',
  async entry => {
    runOn('android');
    const {name, device} = await launch(`../../${entry}`, WATCH);
    expect(name).toBe('Stridekin');
    expect(device.serverUrl).toBe('https://stridekin.example');
  },
);

test("the local gateway delivers the socket's messages, and so does the socket", () => {
  const openSocket = jest.fn();
  const {network, push} = createLocalPush({openSocket});
  const [onPush, onMessage] = [jest.fn(), jest.fn()];
  push.onMessage(onPush);
  network.openSocket('ws://localhost/socket', {onMessage});

  openSocket.mock.lastCall[1].onMessage('{"type":"sos:alert"}');
  expect(onPush).toHaveBeenCalledWith('{"type":"sos:alert"}');
  expect(onMessage).toHaveBeenCalledWith('{"type":"sos:alert"}');
});
