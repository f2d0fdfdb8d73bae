import {remindersFor} from '@stridekin/core/account/reminders';
import {HOUR_MS, isoAt} from '@stridekin/core/clock';
import {headlineOf} from '@stridekin/core/plan/wording';
import {ReminderSchedule} from '../../../src/tasks/reminders/ReminderSchedule';
import {
  cardioOn,
  checkIn,
  day,
  followedUntil,
  MONDAY,
  planFor,
} from '../../core/plan/athletes';
import {createTestDevice, settle} from '../../support/testDevice';

const SETTINGS = {
  reminderTime: '07:30',
  timeZone: 'Europe/Berlin',
  units: 'km',
};
const plan = planFor({daysAvailable: [2, 4, 7]});

function reminderPhone() {
  const pending = new Map();
  const device = createTestDevice({
    notifications: {
      schedule: jest.fn(async ({id}, atMs) => pending.set(id, isoAt(atMs))),
      cancel: async id => pending.delete(id),
    },
  });
  let schedule = new ReminderSchedule(device);
  return {
    device,
    times: () => [...pending.values()].sort(),
    relaunch() {
      schedule = new ReminderSchedule(device);
    },
    follow(current, changes = {}, today = MONDAY) {
      schedule.set(remindersFor(current, {...SETTINGS, ...changes}, today));
      return settle();
    },
    stop: () => schedule.stop(),
  };
}

test('each session of the next two weeks has one reminder, which names it', () => {
  const reminders = remindersFor(plan, SETTINGS, MONDAY);
  expect(reminders.map(each => each.date)).toEqual(
    [1, 3, 6, 8, 10, 13].map(day),
  );
  expect(reminders[0].title).toBe(
    `Today: ${headlineOf(cardioOn(plan, day(1)))}`,
  );
});

test('the time on the wall holds when the clocks change', () => {
  const settings = {...SETTINGS, timeZone: 'America/New_York'};
  const times = remindersFor(plan, settings, MONDAY).map(each =>
    isoAt(each.atMs),
  );
  expect(times.slice(-2)).toEqual([
    '2027-03-11T12:30:00.000Z',
    '2027-03-14T11:30:00.000Z',
  ]);
});

test('nobody is told to run while an injury is open, however far ahead', () => {
  const injured = checkIn(plan, MONDAY, {injured: true});
  const titles = remindersFor(injured, SETTINGS, MONDAY).map(
    each => each.title,
  );
  expect(titles.filter(title => !/Mobility|Strength/.test(title))).toEqual([]);
});

test('a session that is done early loses its reminder', async () => {
  const phone = reminderPhone();
  await phone.follow(plan);
  expect(phone.times()[0]).toBe('2027-03-02T06:30:00.000Z');

  phone.device.clock.advance(22 * HOUR_MS);
  await phone.follow(followedUntil(plan, day(1)), {}, day(1));

  expect(phone.times()[0]).toBe('2027-03-04T06:30:00.000Z');
});

test('moving the time into the past drops today’s reminder without showing it', async () => {
  const phone = reminderPhone();
  phone.device.clock.advance(24 * HOUR_MS);
  await phone.follow(plan, {reminderTime: '18:00'}, day(1));
  expect(phone.times()[0]).toBe('2027-03-02T17:00:00.000Z');

  await phone.follow(plan, {reminderTime: '06:00'}, day(1));

  expect(phone.times()[0]).toBe('2027-03-04T05:00:00.000Z');
});

test('switching off also cancels what an earlier launch scheduled', async () => {
  const phone = reminderPhone();
  await phone.follow(plan);
  phone.relaunch();
  await phone.follow(plan, {reminderTime: null});
  expect(phone.times()).toEqual([]);
});

test('reminders are scheduled again only once notifications are allowed', async () => {
  const phone = reminderPhone();
  const {permissions, notifications} = phone.device;
  permissions.states.notifications = 'denied';
  await phone.follow(plan);
  await phone.follow(plan);
  expect(notifications.schedule).toHaveBeenCalledTimes(6);

  permissions.states.notifications = 'granted';
  await phone.follow(plan);
  expect(notifications.schedule).toHaveBeenCalledTimes(12);
});

test('signing out in the middle of scheduling leaves none behind', async () => {
  const phone = reminderPhone();
  phone.follow(plan);
  await Promise.resolve();
  phone.stop();
  await phone.follow(plan);
  expect(phone.device.notifications.schedule).toHaveBeenCalled();
  expect(phone.times()).toEqual([]);
});
