import {native, runOn} from '../../../support/nativeModules';
import {createPermissions} from '../../../../src/device/native/permissions';
import {MemoryStorage} from '../../../support/MemoryStorage';

const system = native.RNPermissions;

let storage;
beforeEach(() => {
  storage = new MemoryStorage();
});

/** The permissions as a fresh launch of the app sees them. */
const permissions = () => createPermissions(storage);

function answer(statuses) {
  const statusOf = async permission => statuses[permission.split('.').pop()];
  system.check.mockImplementation(statusOf);
  system.request.mockImplementation(statusOf);
}

test.each([
  ['check', 'granted', 'granted', 'granted'],
  ['check', 'denied', 'granted', 'approximate'],
  ['check', 'denied', 'denied', 'askable'],
  ['request', 'denied', 'denied', 'denied'],
  ['request', 'blocked', 'granted', 'approximate'],
])(
  'on Android, a %s with fine %s and coarse %s is %s',
  async (action, fine, coarse, state) => {
    runOn('android');
    answer({ACCESS_FINE_LOCATION: fine, ACCESS_COARSE_LOCATION: coarse});
    expect(await permissions()[action]('location')).toBe(state);
  },
);

test('on iOS, a reduced accuracy is approximate until a request lifts it', async () => {
  answer({LOCATION_WHEN_IN_USE: 'granted'});
  system.checkLocationAccuracy.mockResolvedValue('reduced');
  system.requestLocationAccuracy.mockResolvedValue('full');
  expect(await permissions().check('location')).toBe('approximate');
  expect(await permissions().request('location')).toBe('granted');
});

test.each(['ios', 'android'])(
  'on %s, asking for location leaves the background for later',
  async os => {
    runOn(os);
    system.request.mockResolvedValue('blocked');
    expect(await permissions().request('location')).toBe('denied');
    expect(system.request.mock.calls.join()).not.toMatch(/ALWAYS|BACKGROUND/);
  },
);

test('before Android 10, location covers the background', async () => {
  runOn('android', 28);
  answer({
    ACCESS_BACKGROUND_LOCATION: 'unavailable',
    ACCESS_FINE_LOCATION: 'granted',
  });
  expect(await permissions().check('backgroundLocation')).toBe('granted');
});

describe('a refusal on Android', () => {
  const answerLocation = status =>
    answer({ACCESS_FINE_LOCATION: status, ACCESS_COARSE_LOCATION: status});

  beforeEach(async () => {
    runOn('android');
    answerLocation('denied');
    await permissions().request('location');
  });

  test('is still known after a relaunch', async () => {
    expect(await permissions().check('location')).toBe('denied');
  });

  test.each(['check', 'request'])(
    'is forgotten once a %s finds it granted, if only for that time',
    async action => {
      answerLocation('granted');
      expect(await permissions()[action]('location')).toBe('granted');
      answerLocation('denied');
      expect(await permissions().check('location')).toBe('askable');
    },
  );

  test('may be asked again after a visit to the settings', async () => {
    await permissions().openSettings();
    expect(await permissions().check('location')).toBe('askable');
  });
});
