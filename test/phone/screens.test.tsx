import {native} from '../support/nativeModules';
import {fork} from 'node:child_process';
import {once} from 'node:events';
import {APP_SIGN_IN_URL} from '@stridekin/core/api/auth';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import axios from 'axios';
import {DEMO_PEOPLE} from '../../dev/demo/people';
import {ManualClock} from '../../dev/ManualClock';
import {App} from '../../src/App';
import {createPhoneDevice} from '../../src/device/native/phoneDevice';
import {MAIN_SCREENS} from '../../src/navigation/mainScreens';
import {SignedInApp} from '../../src/navigation/SignedInApp';
import {TABS} from '../../src/navigation/tabs';
import {TabsScreen} from '../../src/navigation/TabsScreen';
import {everyScreen, TAB_PANES} from '../support/everyScreen';
import {createTestDevice} from '../support/testDevice';
import {nativeFaults} from './nativeFaults';

let server;
let serverUrl;
let session;
beforeAll(async () => {
  server = fork(require.resolve('./demoServer'), {
    execArgv: ['--import', 'tsx'],
    env: {...process.env, FASTIFY_AUTOLOAD_TYPESCRIPT: '1'},
  });
  [serverUrl] = await once(server, 'message');
}, 120_000);
afterAll(async () => {
  await session?.close();
  server.disconnect();
  await once(server, 'exit');
});

const underWay = new Set();

async function send(config) {
  const {method, data: body} = config;
  const headers = config.headers.toJSON();
  const reply = await fetch(axios.getUri(config), {
    method: method.toUpperCase(),
    headers,
    body,
  });
  return {status: reply.status, data: await reply.text(), headers: {}, config};
}

function transport(config) {
  const request = send(config).finally(() => underWay.delete(request));
  underWay.add(request);
  return request;
}

/** Waits for the screen's data, and gives each view that asks for one a size. */
async function load() {
  do {
    await act(() => Promise.allSettled(underWay));
    await act(() => new Promise(resolve => setTimeout(resolve)));
  } while (underWay.size > 0);
  const layout = {x: 0, y: 0, width: 360, height: 600};
  const measured = screen.UNSAFE_root.findAll(
    node => node.type === 'View' && node.props.onLayout,
  );
  for (const view of measured) {
    fireEvent(view, 'layout', {nativeEvent: {layout}, persist() {}});
  }
}

async function signIn({email}) {
  const http = axios.create({baseURL: serverUrl, adapter: transport});
  const {token} = (await http.post('/dev/sign-in-link', {email})).data;
  native.RnIap.getAvailablePurchases.mockResolvedValue([]);
  const phone = createPhoneDevice();
  const {storage, tokenVault, permissions, crashReports} = createTestDevice();
  const device = {
    ...phone,
    serverUrl,
    storage,
    tokenVault,
    permissions,
    crashReports,
    clock: new ManualClock(Date.now()),
    network: {...phone.network, transport, openSocket: () => ({close() {}})},
    links: {
      ...phone.links,
      initial: async () => `${APP_SIGN_IN_URL}?token=${token}`,
    },
  };
  // Answers arrive when the server sends them, not only inside `act`.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  render(<App device={device} />);
  await screen.findByRole('tab', {name: 'Home'}, {timeout: 30_000});
  ({session} = screen.UNSAFE_getByType(SignedInApp).props);
  const headers = {Authorization: `Bearer ${tokenVault.token}`};
  const get = async path => (await http.get(path, {headers})).data;
  return {get, crashes: crashReports.crashes};
}

async function startRun(navigation) {
  await act(async () => navigation.navigate('Tabs', {screen: 'Record'}));
  await load();
  fireEvent.press(screen.getByText('Run'));
  // The second is its name on a day with a planned run.
  fireEvent.press(await screen.findByText(/^(Start run|Just record)$/));
  await screen.findByLabelText('Finish', {}, {timeout: 30_000});
}

test("every screen renders with React Native's components and the phone's views", async () => {
  const {get, crashes} = await signIn(DEMO_PEOPLE.ben);
  const {navigation} = screen.UNSAFE_getByType(TabsScreen).props;
  await startRun(navigation);

  const faults = [];
  for (const {title, route} of await everyScreen(
    Object.keys(MAIN_SCREENS),
    get,
  )) {
    await act(async () => navigation.reset({routes: [route]}));
    await load();
    const found = [...nativeFaults(screen.toJSON()), ...crashes.splice(0)];
    faults.push(...found.map(fault => `${title}: ${fault}`));
  }
  expect(faults).toEqual([]);
}, 400_000);

test('the walk through every screen leaves out no tab', () => {
  const walked = new Set(TAB_PANES.map(([name]) => name));
  expect([...walked]).toEqual(TABS.map(({name}) => name));
});

test('a bare string, an unknown role and a size that is no number are faults', () => {
  const props = {role: 'textbox', style: [{width: NaN}]};
  expect(nativeFaults({type: 'View', props, children: ['0']})).toHaveLength(3);
});
