import {addUp, reversed, tallyOf} from '@stridekin/core/workout/totals';
import {
  changesIn,
  listAfter,
  syncStateOf,
  workoutAfter,
} from '../../../src/api/workoutOverlay';
import {
  previewUpload,
  saveWorkout,
  saveWorkoutDeletion,
  saveWorkoutEdit,
} from '../../../src/api/workoutWrites';
import {Session} from '../../../src/tasks/Session';
import {createTestDevice, settle, testNetwork} from '../../support/testDevice';
import {anUpload} from '../../support/workouts';

/** Its outbox sends nothing until it is resumed. */
function aPhone(answer?) {
  const device = createTestDevice({network: testNetwork(answer)});
  const {outbox} = new Session(device, 'ana');
  return {outbox, writes: outbox.writes.get, sent: device.network.requests};
}

const upload = anUpload();
const stored = previewUpload(upload);
const listed = [{...stored.workout, locked: false}];
const refuse = () => ({status: 400, body: {code: 'no', message: 'No.'}});

it('lists a saved workout once, whether or not the server has it yet', async () => {
  const {outbox, writes} = aPhone();
  await saveWorkout(outbox, upload);
  await saveWorkoutEdit(outbox, stored, {title: 'Park loop'});
  await saveWorkout(outbox, upload);

  const expected = [{id: upload.id, title: 'Park loop'}];
  expect(listAfter(writes(), [], null)).toMatchObject(expected);
  expect(listAfter(writes(), listed, null)).toMatchObject(expected);
  expect(workoutAfter(writes()).workout.title).toBe('Park loop');
});

it('never sends a workout that was deleted before it synced', async () => {
  const {outbox, writes, sent} = aPhone();
  await saveWorkout(outbox, upload);
  await saveWorkoutDeletion(outbox, stored.workout);
  outbox.resume();
  await settle();

  expect(sent).toMatchObject([{method: 'DELETE'}]);
  expect(changesIn(writes())).toMatchObject([{before: null, after: null}]);
});

it('takes a trimmed, then deleted workout wholly out of the totals', async () => {
  const {outbox, writes} = aPhone();
  const trim = {fromAt: upload.startAt, toAt: '2027-03-01T07:10:00Z'};
  await saveWorkoutEdit(outbox, stored, {trim});
  await saveWorkoutDeletion(outbox, workoutAfter(writes(), stored).workout);

  const [{before}] = changesIn(writes());
  expect(addUp([tallyOf(stored.workout), reversed(before)]).distanceM).toBe(0);
});

it('keeps a refused workout in sight, but not a refused edit', async () => {
  const {outbox, writes} = aPhone(refuse);
  await saveWorkout(outbox, upload);
  await saveWorkoutEdit(outbox, stored, {title: 'Park loop'});
  outbox.resume();
  await settle();

  expect(listAfter(writes(), [], null)).toMatchObject([{title: 'Morning run'}]);
  expect(syncStateOf(writes())).toBe('parked');
});
