import {native, runOn, settle} from '../../../support/nativeModules';
import notifee, {EventType} from '@notifee/react-native';
import {Linking} from 'react-native';
import {systemClock} from '@stridekin/core/clock';
import {ManualClock} from '../../../../dev/ManualClock';
import {createLinks} from '../../../../src/device/native/links';
import {createNotifications} from '../../../../src/device/native/notifications';

const system = native.NotifeeApiModule;
const notifications = createNotifications(systemClock);
const link = 'stridekin://alerts/1';
const sos = {
  id: '1',
  channel: 'alerts',
  title: 'SOS',
  body: 'Ana needs help',
  link,
};

test('an SOS breaks through Focus and carries its link', async () => {
  await notifications.show(sos);
  expect(system.displayNotification.mock.calls).toMatchObject([
    [{id: '1', data: {link}, ios: {interruptionLevel: 'timeSensitive'}}],
  ]);
});

test("a user's text stays text on Android", async () => {
  runOn('android');
  await notifications.show({...sos, title: '<b>Al & Bo'});
  expect(system.displayNotification.mock.lastCall[0].title).toBe(
    '&lt;b>Al &amp; Bo',
  );
});

test('a reminder whose time has just passed is still shown', async () => {
  await notifications.schedule({...sos, channel: 'reminders'}, 1);
  expect(system.createTriggerNotification).toHaveBeenCalledTimes(1);
});

test('a cancellation does not overtake what it cancels', async () => {
  notifications.schedule(sos, 1);
  await notifications.cancel(sos.id);
  const [created] = system.createTriggerNotification.mock.invocationCallOrder;
  const [cancelled] = system.cancelNotification.mock.invocationCallOrder;
  expect(created).toBeLessThan(cancelled);
});

test.each([
  ['is shown on time when the alarm is late', ['1'], 1],
  ['is not shown once it has fired or was cancelled', [], 0],
])('on Android, a warning %s', async (_, waiting, shown) => {
  runOn('android');
  system.getTriggerNotificationIds.mockResolvedValue(waiting);
  const clock = new ManualClock(Date.now());
  const {schedule} = createNotifications(clock);
  await schedule(sos, clock.now() + 60_000);
  await schedule(sos, clock.now() + 120_000);

  clock.advance(119_000);
  await settle();
  expect(system.displayNotification).not.toHaveBeenCalled();
  clock.advance(1000);
  await settle();
  expect(system.displayNotification).toHaveBeenCalledTimes(shown);
  expect(system.cancelTriggerNotification).toHaveBeenCalledTimes(shown);
});

test('the tap that launched the app is its first link, for all who ask', async () => {
  system.getInitialNotification.mockResolvedValueOnce({
    notification: {data: {link}},
  });
  const links = createLinks();
  expect([await links.initial(), await links.initial()]).toEqual([link, link]);
});

test('a tap that comes before anyone listens is not lost', async () => {
  const onForegroundEvent = jest.spyOn(notifee, 'onForegroundEvent');
  const links = createLinks();
  const [notify] = onForegroundEvent.mock.lastCall;
  await notify({type: EventType.PRESS, detail: {notification: {data: {link}}}});
  expect(await links.initial()).toBe(link);
});

test('a later launch of the same process brings its own link', async () => {
  system.getInitialNotification.mockResolvedValueOnce({
    notification: {data: {link}},
  });
  const links = createLinks();
  await links.initial();
  Linking.getInitialURL.mockResolvedValueOnce('stridekin://sign-in');
  expect(await links.initial()).toBe('stridekin://sign-in');
});

test('addresses and taps open links, and a dismissal does not', async () => {
  const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
  const opened = [];
  createLinks().onOpen(url => opened.push(url));
  const [notify] = onBackgroundEvent.mock.lastCall;
  const detail = {notification: {data: {link}}};

  Linking.addEventListener.mock.lastCall[1]({url: 'stridekin://sign-in'});
  await notify({type: EventType.DISMISSED, detail});
  await notify({type: EventType.PRESS, detail});
  expect(opened).toEqual(['stridekin://sign-in', link]);
});
