import {SOS_GIVE_UP_MS, SOS_RETRY_MS} from '@stridekin/core/circle/limits';
import {SosSender} from '../../../../src/tasks/circle/SosSender';
import {Session} from '../../../../src/tasks/Session';
import {createTestDevice} from '../../../support/testDevice';

test('an unsent SOS is reported as not delivered even when a fix meets its deadline', async () => {
  const device = createTestDevice();
  const {clock, location} = device;
  const deadSocket = {send() {}, hurry() {}};
  const notifications = {show: jest.fn(), cancel() {}};
  const sender = new SosSender(
    new Session(device, 'ana'),
    deadSocket,
    notifications,
  );
  await sender.load();
  // Set first, so that it runs before the retry of the same moment.
  clock.after(SOS_GIVE_UP_MS, () =>
    location.emit({
      t: clock.now(),
      lat: 52.5,
      lon: 13.4,
      altM: null,
      accuracyM: 5,
    }),
  );

  sender.raise();
  clock.advance(SOS_GIVE_UP_MS + SOS_RETRY_MS);

  expect(sender.state.get().sos.stage).toBe('givenUp');
  expect(notifications.show).toHaveBeenCalledTimes(1);
  expect(location.watchers.size).toBe(0);
});
