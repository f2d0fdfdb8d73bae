import {uploadWorkout} from '@stridekin/core/api/workouts';
import {HOUR_MS, MINUTE_MS} from '@stridekin/core/clock';
import {workoutEntity} from '../../../../src/api/workoutWrites';
import {createCircleWorld} from './circleWorld';

const stateOn = phone => phone.circle.backBy.state.get();

async function anaDueInAnHour() {
  const world = createCircleWorld();
  const ana = await world.openPhone('Ana');
  const dueAt = world.clock.now() + HOUR_MS;
  ana.circle.backBy.set(dueAt);
  await world.pass(0);
  return {...world, ana, dueAt};
}

test('the server is kept told of the position, without a live share', async () => {
  const {clock, server, pass} = await anaDueInAnHour();

  await pass(5 * MINUTE_MS);

  expect(clock.now() - server.all('timer:set').at(-1).at).toBeLessThan(2000);
  expect(server.all('live:position')).toEqual([]);
});

test('the reminder comes five minutes early, moves with the timer and ends with it', async () => {
  const {ana, dueAt, pass} = await anaDueInAnHour();
  const reminders = () => [...ana.notifications.scheduled.values()];
  expect(reminders()).toEqual([dueAt - 5 * MINUTE_MS]);

  ana.circle.backBy.set(dueAt + 15 * MINUTE_MS);
  expect(reminders()).toEqual([dueAt + 10 * MINUTE_MS]);

  ana.circle.backBy.finish();
  await pass(0);
  expect(reminders()).toEqual([]);
});

test('an extension made offline is unconfirmed until the server has it', async () => {
  const {ana, dueAt, server, pass} = await anaDueInAnHour();
  server.goDown();

  ana.circle.backBy.set(dueAt + HOUR_MS);
  const reopened = await ana.restart();
  expect(stateOn(reopened).timer.confirmedDueAt).toBe(dueAt);

  server.isDown = false;
  await pass(MINUTE_MS);
  expect(stateOn(reopened).timer.confirmedDueAt).toBe(dueAt + HOUR_MS);
});

test('a cancellation made offline keeps the app working until it is delivered', async () => {
  const {ana, server, pass} = await anaDueInAnHour();
  server.goDown();

  ana.circle.backBy.finish();
  await pass(MINUTE_MS);
  expect(stateOn(ana).cancelling).toHaveLength(1);
  expect(ana.notifications.scheduled.size).toBe(1);
  expect(ana.background.notice).toMatchObject({usesLocation: false});

  server.isDown = false;
  await pass(MINUTE_MS);
  expect(stateOn(ana).cancelling).toEqual([]);
  expect(ana.background.notice).toBeNull();
});

test('finishing a workout ends the timer, but discarding a false start does not', async () => {
  const {ana} = await anaDueInAnHour();

  ana.live.set({id: 'false start', activity: 'run'});
  ana.live.set(null);
  expect(stateOn(ana).timer).not.toBeNull();

  ana.live.set({id: 'run', activity: 'run'});
  await ana.session.outbox.add(
    uploadWorkout,
    {},
    {entity: workoutEntity('run')},
  );
  ana.live.set(null);
  expect(stateOn(ana).timer).toBeNull();
});

test('a phone that learns late that its timer has fired reports for ten minutes', async () => {
  const {ana, clock, server, pass} = await anaDueInAnHour();
  const deliver = server.deliver.bind(server);
  server.deliver = (peer, frame) => deliver(peer, {...frame, state: 'fired'});

  const reopened = await ana.restart({afterMs: 2 * HOUR_MS});
  await pass(5 * MINUTE_MS);
  expect(clock.now() - server.all('timer:set').at(-1).at).toBeLessThan(2000);

  await pass(6 * MINUTE_MS);
  expect(reopened.location.watchers.size).toBe(0);
});

test('time added out of range calls off the alert that it came too late to prevent', async () => {
  const {ana, dueAt, server, pass} = await anaDueInAnHour();
  const {id} = stateOn(ana).timer;
  server.isSilent = true;
  ana.circle.backBy.set(dueAt + HOUR_MS);

  server.isSilent = false;
  server.broadcast({type: 'timer:ack', id, revision: 0, state: 'fired'});
  await pass(0);

  expect(server.all('timer:cancel')[0]).toMatchObject({id});
  expect(stateOn(ana).timer).toMatchObject({
    hasFired: false,
    confirmedDueAt: dueAt + HOUR_MS,
  });
});
