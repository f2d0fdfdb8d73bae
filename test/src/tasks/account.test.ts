import {changeSettings} from '@stridekin/core/api/account';
import {Account} from '../../../src/tasks/Account';
import {upgradeStoredData} from '../../../src/tasks/storage/format';
import {Shelf} from '../../../src/tasks/storage/Shelf';
import {MemoryStorage} from '../../support/MemoryStorage';
import {createTestDevice, settle, testNetwork} from '../../support/testDevice';

async function phoneWithUnsentWrite(status) {
  const server = {status};
  const network = testNetwork(({url, body}) => {
    if (url === '/auth/verify') {
      const user = {id: body.token, email: `${body.token}@example.com`};
      return {status: 200, body: {user, sessionToken: `${user.id}-token`}};
    }
    return {status: server.status, body: {code: 'no', message: 'No.'}};
  });
  const device = createTestDevice({network});
  const account = new Account(device);
  await account.restore();
  await account.signIn({token: 'ana'});
  const {outbox} = account.signedIn.get().session;
  await outbox.add(changeSettings, {body: {}}, {entity: 'a', label: 'Units'});
  await settle();

  async function tokensSentAfterSigningIn(name) {
    server.status = 204;
    network.requests.length = 0;
    await account.signIn({token: name});
    await settle();
    return network.requests.flatMap(request => request.token ?? []);
  }
  return {device, account, tokensSentAfterSigningIn};
}

test('a 401 clears only the token, and the write waits for its own user', async () => {
  const {device, account, tokensSentAfterSigningIn} =
    await phoneWithUnsentWrite(401);
  expect(device.tokenVault.token).toBeNull();
  expect(account.email.get()).toBe('ana@example.com');

  expect(await tokensSentAfterSigningIn('ben')).toEqual([]);
  await account.signOut();
  expect(await tokensSentAfterSigningIn('ana')).toEqual(['ana-token']);
});

test('the token is kept in the vault and nowhere else', async () => {
  const {device} = await phoneWithUnsentWrite(503);
  expect(device.tokenVault.token).toBe('ana-token');
  expect([...device.storage.values].join()).not.toContain('ana-token');
});

test('a wipe leaves nothing of the user', async () => {
  const {device, account} = await phoneWithUnsentWrite(503);

  await account.wipe();

  expect(await device.storage.getAllKeys()).toEqual(['formatVersion']);
  expect(device.tokenVault.token).toBeNull();
});

describe('the stored format', () => {
  const shelfAt = version =>
    new Shelf(new MemoryStorage(new Map([['formatVersion', `${version}`]])));

  test('is upgraded step by step from where it stands', async () => {
    const shelf = shelfAt(2);
    const upgrades = ['to2', 'to3', 'to4'].map(
      name => each => each.write(name, true),
    );

    await upgradeStoredData(shelf, upgrades);

    expect(await shelf.keys()).toEqual(['formatVersion', 'to3', 'to4']);
    expect(await shelf.read('formatVersion')).toBe(4);
  });

  test('is left alone when a newer release wrote it', async () => {
    await expect(upgradeStoredData(shelfAt(99))).rejects.toThrow(
      /Update the app/,
    );
  });
});
