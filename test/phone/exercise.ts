// Uses the adapters, so that a test can hold what reaches the native modules
// against what the Android and iOS projects declare.
import {native, runOn, startHeadlessTasks} from '../support/nativeModules';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {createPhoneDevice} from '../../src/device/native/phoneDevice';
import {createWatchDevice} from '../../src/device/native/watchDevice';

export const read = path => readFileSync(path, 'utf8');
export const firstArguments = spy => spy.mock.calls.map(([first]) => first);

export function readAll(folder, pattern) {
  const names = existsSync(folder)
    ? readdirSync(folder, {recursive: true})
    : [];
  return names
    .filter(name => pattern.test(name))
    .map(name => read(`${folder}/${name}`));
}

const PERMISSION_NAMES = /type PermissionName =([^;]+)/
  .exec(read('src/device/permissions.ts'))[1]
  .match(/\w+/g);

async function exerciseRecording(device, permissionNames) {
  startHeadlessTasks();
  native.RNPermissions.request.mockResolvedValue('granted');
  native.RNPermissions.requestNotifications.mockResolvedValue({
    status: 'granted',
  });

  for (const name of permissionNames) {
    await device.permissions.request(name);
  }
  for (const usesLocation of [false, true]) {
    await device.background.run({
      title: 'Run',
      text: 'Recording',
      usesLocation,
    });
  }
  await device.background.stop();
  device.vibration.buzz(1);
}

export async function exercisePhone(os, osVersion) {
  runOn(os, osVersion);
  const device = createPhoneDevice();
  await exerciseRecording(device, PERMISSION_NAMES);
  await device.notifications.show({
    id: '1',
    channel: 'alerts',
    title: 'SOS',
    body: 'Ana',
  });
  await device.photos.saveToLibrary({uri: 'file:///card.png'});
  device.speech.say('One kilometre.');
}

export async function exerciseWatch(os, osVersion) {
  runOn(os, osVersion);
  const device = createWatchDevice();
  // Every recording on the watch is started on screen.
  await exerciseRecording(
    device,
    PERMISSION_NAMES.filter(name => name !== 'backgroundLocation'),
  );
  const stop = device.heartRate.watch(jest.fn(), jest.fn());
  stop();
}
