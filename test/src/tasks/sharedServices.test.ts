import {Session} from '../../../src/tasks/Session';
import {createTestDevice} from '../../support/testDevice';

const notice = title => ({title, text: '', usesLocation: true});

test('one location watch serves all, and stops with the last of them', () => {
  const device = createTestDevice();
  const {location} = new Session(device, 'ana');
  const seen = [];
  const stopRecorder = location.watch(fix => seen.push(['recorder', fix.t]));
  const stopSharing = location.watch(fix => seen.push(['sharing', fix.t]));
  expect(device.location.watchers.size).toBe(1);

  device.location.emit({t: 2});
  stopRecorder();
  device.location.emit({t: 1});
  stopSharing();

  expect(seen).toEqual([
    ['recorder', 2],
    ['sharing', 2],
    ['sharing', 1],
  ]);
  expect(location.lastFix).toEqual({t: 2});
  expect(device.location.watchers.size).toBe(0);
});

test('the background service runs until its last holder lets go', async () => {
  const device = createTestDevice();
  const {background} = new Session(device, 'ana');

  background.hold('recording', notice('Recording'));
  await background.hold('sharing', notice('Sharing'));
  expect(device.background.notice.title).toBe('Recording · Sharing');

  await background.release('recording');
  expect(device.background.notice.title).toBe('Sharing');
  await background.release('sharing');
  expect(device.background.notice).toBeNull();
});

test('it never claims location without the permission', async () => {
  const device = createTestDevice();
  device.permissions.states.location = 'denied';

  await new Session(device, 'ana').background.hold('sos', notice('SOS'));

  expect(device.background.notice.usesLocation).toBe(false);
});
