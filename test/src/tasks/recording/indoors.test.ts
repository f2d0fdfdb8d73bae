import {saveWorkoutEdit} from '../../../../src/api/workoutWrites';
import {
  isNearlyEmpty,
  needsConsoleFigure,
} from '../../../../src/screens/record/readings';
import {refusalOfExercise} from '../../../../src/tasks/recording/checklist';
import {startRecording} from './recordingPhone';

const TREADMILL = {activity: 'treadmill'};
const RUNNING = {stepsAMinute: 168};

async function estimateOfFiveMinutes(app) {
  await app.recorder.start(TREADMILL);
  await app.move(300, RUNNING);
  return app.live().distanceM;
}

test('a treadmill estimates from steps, without location', async () => {
  const app = await startRecording(TREADMILL);
  await app.move(120, RUNNING);
  expect(app.live().cadence).toBeCloseTo(168, -1);
  expect(needsConsoleFigure(app.live())).toBe(false);
  expect(app.device.location.watchers.size).toBe(0);
  expect(app.device.background.notice.usesLocation).toBe(false);
  await app.recorder.finish();

  const [{workout}] = app.saved();
  expect(workout.distanceEstimated).toBe(true);
  expect(workout.steps.run).toBeCloseTo(336, -1.3);
});

test('steps taken in a pause do not count', async () => {
  const app = await startRecording(TREADMILL);
  await app.move(30, RUNNING);
  app.recorder.pause();
  const {steps} = app.live();
  await app.move(30, RUNNING);

  expect(app.live().steps).toEqual(steps);
});

test('the console is asked for without steps, and again once its figure is old', async () => {
  const app = await startRecording(TREADMILL);
  await app.move(600);
  expect(needsConsoleFigure(app.live())).toBe(true);
  app.recorder.setConsoleDistance(2000);
  expect(needsConsoleFigure(app.live())).toBe(false);
  await app.move(300);
  expect(needsConsoleFigure(app.live())).toBe(true);
  app.recorder.setConsoleDistance(3000);
  await app.recorder.finish();

  expect(app.saved()[0].workout).toMatchObject({
    distanceM: 3000,
    distanceEstimated: false,
    movingS: 900,
  });
});

test('the stride is learnt from the console, and remembered', async () => {
  const app = await startRecording(TREADMILL);
  await app.move(300, RUNNING);
  app.recorder.setConsoleDistance(1100);
  await app.recorder.finish();

  expect(await estimateOfFiveMinutes(await app.killAndReopen())).toBeCloseTo(
    1100,
    -1.5,
  );
});

test('a console figure corrected afterwards replaces what the mistyped one taught', async () => {
  const app = await startRecording(TREADMILL);
  await app.move(300, RUNNING);
  app.recorder.setConsoleDistance(1500);
  await app.recorder.finish();
  await saveWorkoutEdit(app.session.outbox, app.saved()[0], {
    consoleDistanceM: 1050,
  });

  expect(await estimateOfFiveMinutes(app)).toBeCloseTo(1050, -1.5);
});

test('the stride is learnt from a run with GPS', async () => {
  const app = await startRecording();
  await app.move(300, {...RUNNING, speedMps: 4});
  await app.recorder.finish();

  expect(await estimateOfFiveMinutes(app)).toBeCloseTo(1200, -1.5);
});

test('the checklist survives a kill and is saved with the workout', async () => {
  const before = await startRecording({activity: 'strength'});
  expect(isNearlyEmpty(before.live())).toBe(true);
  before.recorder.markExercise('Squats', true);
  before.recorder.markExercise('Pull-ups', false);
  before.recorder.removeExercise('Plank');
  await before.move(600);

  const app = await before.killAndReopen();
  await app.recorder.finish();

  const [{workout}] = app.saved();
  expect(workout).toMatchObject({movingS: 600, distanceM: null, routeId: null});
  expect(workout.exercises).toEqual([
    {name: 'Squats', done: true},
    {name: 'Reverse lunges', done: false},
    {name: 'Glute bridges', done: false},
    {name: 'Calf raises', done: false},
    {name: 'Press-ups', done: false},
    {name: 'Pull-ups', done: false},
  ]);
});

test('an exercise that the server would refuse is refused at once', () => {
  const listOf = length =>
    Array.from({length}, (_, index) => ({name: `Set ${index}`, done: false}));

  expect(refusalOfExercise('Dips', listOf(99))).toBeNull();
  expect(refusalOfExercise('Dips', listOf(100))).toMatch('The list is full');
  expect(refusalOfExercise('set 1', listOf(2))).toMatch('already on the list');
  expect(refusalOfExercise('', [])).toMatch('cannot be empty');
  expect(refusalOfExercise('x'.repeat(101), [])).toMatch('100 characters');
});
