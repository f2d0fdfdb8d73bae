import {SECOND_MS} from '@stridekin/core/clock';
import {ManualClock} from '../../../../dev/ManualClock';
import {CircleTasks} from '../../../../src/tasks/circle/CircleTasks';
import {Observable} from '../../../../src/tasks/Observable';
import {Session} from '../../../../src/tasks/Session';
import {MemorySocketServer} from '../../../support/MemorySocketServer';
import {MemoryStorage} from '../../../support/MemoryStorage';
import {
  createTestDevice,
  settle,
  testNetwork,
} from '../../../support/testDevice';
import {TEST_START} from '../../../support/testStart';

function testNotifications() {
  const shown = [];
  const scheduled = new Map();
  return {
    shown,
    scheduled,
    show: async notification => shown.push(notification),
    schedule: async ({id}, atMs) => scheduled.set(id, atMs),
    cancel: async id => scheduled.delete(id),
  };
}

/** Phones around one stand-in server, whose time passes when the test says. */
export function createCircleWorld() {
  const clock = new ManualClock(TEST_START);
  const server = new MemorySocketServer(clock);
  const phones = new Set();

  async function openPhone(
    name,
    storage = new MemoryStorage(),
    workout = null,
  ) {
    const pushed = new Observable(null);
    const live = new Observable(workout);
    const device = createTestDevice({
      storage,
      clock: new ManualClock(clock.now()),
      network: {...testNetwork(), openSocket: server.openSocket},
      notifications: testNotifications(),
      push: {
        register: async () => {},
        onMessage: listener =>
          pushed.subscribe(frame => listener(JSON.stringify(frame))),
      },
    });
    const session = new Session(device, name);
    session.token.set(name);
    const circle = new CircleTasks(session, device, live);

    const phone = {
      ...device,
      session,
      circle,
      live,
      hasSignal: true,
      receivePush: pushed.set,
      /** Ends the process without warning, and opens the app again. */
      async restart({afterMs = 0} = {}) {
        await settle();
        phones.delete(phone);
        server.peers.forEach(
          peer => peer.name === name && server.peers.delete(peer),
        );
        clock.advance(afterMs);
        return openPhone(name, new MemoryStorage(storage.values), live.get());
      },
    };
    phones.add(phone);
    await settle();
    return phone;
  }

  async function pass(durationMs) {
    await settle();
    for (let passed = 0; passed < durationMs; passed += SECOND_MS) {
      clock.advance(SECOND_MS);
      for (const phone of phones) {
        phone.clock.advance(SECOND_MS);
        if (phone.hasSignal) {
          phone.location.emit({
            t: clock.now(),
            lat: 52.52,
            lon: 13.405,
            altM: null,
            accuracyM: 5,
          });
        }
      }
      await settle();
    }
  }

  return {clock, server, openPhone, pass};
}

/** The seconds between one moment and the next. */
export const gapsS = times =>
  times.slice(1).map((time, index) => (time - times[index]) / SECOND_MS);
