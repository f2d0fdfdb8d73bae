import {changeSettings, getAccount} from '@stridekin/core/api/account';
import {notifyManager} from '@tanstack/react-query';
import {act, renderHook} from '@testing-library/react-native';
import {useServerQuery} from '../../../src/api/useServerQuery';
import {SessionProvider} from '../../../src/contexts/SessionContext';
import {Session} from '../../../src/tasks/Session';
import {createTestDevice, settle, testNetwork} from '../../support/testDevice';

notifyManager.setScheduler(queueMicrotask);

let session;
afterEach(() => session.stop());

const after = action =>
  act(async () => {
    action();
    await settle();
  });

const rename = () =>
  session.outbox.add(
    changeSettings,
    {body: {displayName: 'Ana'}},
    {entity: 'settings', label: 'Settings'},
  );

async function readAccount() {
  const seen = {renders: 0, delay: undefined};
  const network = testNetwork(async ({method}) => {
    await (method === 'GET' && seen.delay);
    return {status: 200, body: {displayName: 'Sam'}};
  });
  session = new Session(createTestDevice({network}), 'sam');
  session.token.set('token');
  const wrapper = props => <SessionProvider session={session} {...props} />;
  const {result} = renderHook(
    () => {
      seen.renders++;
      return useServerQuery(getAccount, {}, {persist: false});
    },
    {wrapper},
  );
  await act(settle);
  expect(result.current.data).toEqual({displayName: 'Sam'});
  return {result, seen};
}

test('reading the same answer again redraws nothing', async () => {
  const {seen} = await readAccount();
  const {renders} = seen;
  await after(() => session.refresh());
  expect(session.device.network.requests).toHaveLength(2);
  expect(seen.renders).toBe(renders);
});

test('a write stays laid over until a read that began after its delivery', async () => {
  const {result, seen} = await readAccount();
  let answer;
  seen.delay = new Promise(resolve => (answer = resolve));
  await after(() => session.refresh());
  await after(rename);
  await after(answer);
  expect(result.current.writes).toMatchObject([
    {deliveredAt: expect.any(Number)},
  ]);

  await after(() => session.refresh());
  expect(result.current.writes).toEqual([]);
});
