import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {version} from '../../../package.json';
import type {RecordingDevice} from '../../../src/device/Device';
import type {Permissions} from '../../../src/device/permissions';
import type {KeyValueStorage} from '../../../src/device/storage';
import {SERVER_URL} from '../devApi';
import type {Simulator} from '../simulator/Simulator';
import {switchedNetwork} from './network';
import {simulatedSensors} from './sensors';

function fillableStorage({name, isDiskFull}: Simulator): KeyValueStorage {
  const storage = createAsyncStorage(name);
  return {
    getItem: key => storage.getItem(key),
    getMany: keys => storage.getMany(keys),
    getAllKeys: () => storage.getAllKeys(),
    removeItem: key => storage.removeItem(key),
    removeMany: keys => storage.removeMany(keys),
    async setItem(key, value) {
      if (isDiskFull.get()) {
        throw new Error('The disk is full.');
      }
      await storage.setItem(key, value);
    },
  };
}

/** Says yes to each question. The panel's switches give the other answers. */
function agreeablePermissions(simulator: Simulator): Permissions {
  const {permissions} = simulator;
  return {
    check: async name => permissions.get()[name],
    async request(name) {
      if (permissions.get()[name] === 'askable') {
        simulator.report('question', `Allow ${name}?`);
        permissions.set({...permissions.get(), [name]: 'granted'});
      }
      return permissions.get()[name];
    },
    openSettings: async () => simulator.report('link', 'System settings'),
  };
}

export function createRecordingDevice(simulator: Simulator): RecordingDevice {
  const {name, clock, token, background, isAwake} = simulator;
  const {location, motion} = simulatedSensors(simulator);
  return {
    serverUrl: SERVER_URL,
    clock,
    location,
    motion,
    storage: fillableStorage(simulator),
    network: switchedNetwork(simulator),
    permissions: agreeablePermissions(simulator),
    tokenVault: {
      read: async () => token.get(),
      write: async value => token.set(value),
      clear: async () => token.set(null),
    },
    background: {
      run: async notice => background.set(notice),
      stop: async () => background.set(null),
    },
    keepAwake: {
      activate: () => isAwake.set(true),
      deactivate: () => isAwake.set(false),
    },
    vibration: {buzz: times => simulator.report('vibration', `${times}×`)},
    info: {
      name,
      id: name,
      appVersion: version,
      timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    crashReports: {
      record(error) {
        simulator.report('crash', String(error));
        console.error(error);
      },
    },
  };
}
