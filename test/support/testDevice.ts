import {ManualClock} from '../../dev/ManualClock';
import {Observable} from '../../src/tasks/Observable';
import {MemoryStorage} from './MemoryStorage';
import {TEST_START} from './testStart';

/** Lets every promise that is ready run its course. */
export const settle = () => new Promise(resolve => setImmediate(resolve));

/** A sensor that the test feeds. */
export class TestSensor {
  watchers = new Set();

  watch(onSample, onUnavailable) {
    const watcher = {onSample, onUnavailable};
    this.watchers.add(watcher);
    return () => this.watchers.delete(watcher);
  }

  emit(sample) {
    this.watchers.forEach(watcher => watcher.onSample(sample));
  }

  fail() {
    this.watchers.forEach(watcher => watcher.onUnavailable());
  }
}

/** Gives each request to `answer`, which returns `{status, body}` or throws. */
export function testNetwork(answer = _request => ({status: 204})) {
  const isOnline = new Observable(true);
  const requests = [];
  return {
    isOnline,
    requests,
    onChange(listener) {
      listener(isOnline.get());
      return isOnline.subscribe(listener);
    },
    async transport(config) {
      if (!isOnline.get()) {
        throw new Error('Network Error');
      }
      const request = {
        method: config.method.toUpperCase(),
        url: config.url,
        query: config.params,
        token: config.headers.Authorization?.replace('Bearer ', ''),
        body:
          typeof config.data === 'string'
            ? JSON.parse(config.data)
            : config.data,
      };
      requests.push(request);
      const {status, body} = await answer(request);
      return {status, data: body, headers: {}, config};
    },
  };
}

/** A `RecordingDevice` in memory, whose parts show what the app did to them. */
export function createTestDevice(overrides = {}) {
  const tokenVault = {
    token: null,
    read: async () => tokenVault.token,
    write: async token => Object.assign(tokenVault, {token}),
    clear: () => tokenVault.write(null),
  };
  const permissions = {
    states: {},
    check: async name => permissions.states[name] ?? 'granted',
    request: name => permissions.check(name),
    openSettings: async () => {},
  };
  const background = {
    notice: null,
    run: async notice => Object.assign(background, {notice}),
    stop: () => background.run(null),
  };
  const buzzes = [];
  const crashes = [];
  return {
    serverUrl: 'https://stridekin.test',
    clock: new ManualClock(TEST_START),
    storage: new MemoryStorage(),
    network: testNetwork(),
    location: new TestSensor(),
    motion: new TestSensor(),
    tokenVault,
    permissions,
    background,
    keepAwake: {activate() {}, deactivate() {}},
    vibration: {buzzes, buzz: times => buzzes.push(times)},
    crashReports: {crashes, record: error => crashes.push(error)},
    info: {
      appVersion: '1.0.0',
      name: 'Test phone',
      id: 'test-phone',
      timeZone: () => 'Europe/Berlin',
    },
    ...overrides,
  };
}
