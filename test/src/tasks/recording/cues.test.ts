import {MINUTE_MS} from '@stridekin/core/clock';
import {plannedWorkout} from '../../../../src/tasks/recording/plannedWorkout';
import {spokenTime} from '../../../../src/tasks/recording/spoken';
import {startRecording} from './recordingPhone';

const STEPS = [
  {label: 'Warm up', seconds: 90, cue: 'Take it easy.'},
  {label: 'Repeat 1 of 2', seconds: 60, isWork: true},
  {label: 'Recover', seconds: 30},
  {label: 'Repeat 2 of 2', seconds: 60, isWork: true},
  {label: 'Cool down', seconds: 60},
];
const startIntervals = (activity = 'run') =>
  startRecording({activity, steps: STEPS});

test('a session is spoken and buzzed step by step, with no screen', async () => {
  const app = await startIntervals();
  await app.move(301);

  expect(app.said).toEqual([
    'Warm up, for 1 minute 30 seconds. Take it easy.',
    'Repeat 1 of 2, for 1 minute.',
    'Recover, for 30 seconds.',
    'You are halfway through.',
    'Repeat 2 of 2, for 1 minute.',
    'Cool down, for 1 minute.',
    'Session complete. Well done. Finish when you are ready.',
  ]);
  expect(app.device.vibration.buzzes).toEqual([2, 3, 2, 3, 2, 4]);
});

test('a planned target is shown in figures and spoken in words', () => {
  const repeats = {count: 2, workS: 60, restS: 30};
  const intervals = {type: 'run', kind: 'intervals', targetMin: 20, repeats};
  const paces = {interval: {fastMps: 1000 / 300, slowMps: 1000 / 315}};

  const [, work, recovery] = plannedWorkout(intervals, paces, 'km').steps;

  expect(work).toMatchObject({
    target: '5:00–5:15 /km',
    cue: 'Aim for 5 minutes to 5 minutes 15 seconds per kilometre.',
    isWork: true,
  });
  expect(recovery).toMatchObject({cue: 'Gentle jog.', isWork: false});
});

test('a pause holds the step, and a skip gives the next its full time', async () => {
  const app = await startIntervals();
  await app.move(20);
  app.recorder.pause();
  await app.move(200);
  app.recorder.resume();
  expect(app.live().guide).toMatchObject({index: 0, leftS: 70});

  app.recorder.skipStep();
  expect(app.live().guide).toMatchObject({index: 1, leftS: 60});
  expect(app.said.slice(1)).toEqual([
    'Paused.',
    'Resumed.',
    expect.stringMatching('^Repeat 1 of 2'),
  ]);
});

test('steps that passed while the app was suspended are not spoken', async () => {
  const app = await startIntervals('treadmill');
  app.device.clock.jump(4 * MINUTE_MS);

  expect(app.said.slice(1)).toEqual([expect.stringMatching('^Cool down')]);
});

test('after a restart the session goes on where it was, and nothing is said twice', async () => {
  const before = await startIntervals();
  before.recorder.skipStep();
  await before.move(200, {speedMps: 6});
  expect(before.said).toContainEqual(expect.stringMatching('^1 kilometre'));

  const app = await before.killAndReopen(MINUTE_MS);
  expect(app.live().guide).toMatchObject({index: 4, leftS: 10});
  app.recorder.resume();
  await app.move(5);
  expect(app.said).toEqual(['Resumed.']);
});

test.each([
  [
    'run',
    'km',
    4,
    520,
    '2 kilometres in 8 minutes 20 seconds. Last kilometre in 4 minutes 10 seconds.',
  ],
  ['run', 'mi', 1609.344 / 480, 500, '1 mile in 8 minutes.'],
  [
    'cycle',
    'km',
    6.25,
    180,
    '1 kilometre in 2 minutes 40 seconds. Last kilometre at 22.5 kilometres per hour.',
  ],
])(
  'a %s split in %s is spoken in words',
  async (activity, units, speedMps, seconds, sentence) => {
    const app = await startRecording({activity});
    app.announcer.configure({units, speech: app.speech});
    await app.move(seconds, {speedMps});

    expect(app.said.at(-1)).toBe(sentence);
  },
);

test('a signal that never comes, or goes, is spoken once each time', async () => {
  const app = await startRecording({activity: 'run'}, {autoPause: false});
  app.device.clock.advance(2 * MINUTE_MS);
  await app.move(30);
  app.device.clock.advance(2 * MINUTE_MS);

  expect(app.said.slice(1)).toEqual(['No GPS signal.', 'No GPS signal.']);
});

test('voice and vibration are turned off one at a time', async () => {
  const app = await startRecording();
  const {vibration} = app.device;
  app.announcer.configure({units: 'km', vibration});
  app.recorder.pause();
  app.announcer.configure({units: 'km', speech: app.speech});
  app.recorder.resume();

  expect(app.said).toEqual(['Workout started.', 'Resumed.']);
  expect(vibration.buzzes).toEqual([1, 1]);
});

test('a circuit ticks the exercises that were played, not those skipped', async () => {
  const circuit = {type: 'strength', kind: 'strength', targetMin: 10};
  const app = await startRecording(plannedWorkout(circuit, null, 'km'));
  await app.move(65);
  app.recorder.skipStep();
  await app.move(60);

  const {exercises} = app.live();
  expect(exercises).toHaveLength(10);
  expect(exercises.slice(0, 4).map(({done}) => done)).toEqual([
    true,
    false,
    true,
    false,
  ]);
  expect(app.said[0]).toBe(
    'Squats, for 1 minute. Sit back as if onto a chair, heels down, and stand up. 40 seconds of work, then rest.',
  );
});

test.each([
  [0, '0 seconds'],
  [359.6, '6 minutes'],
  [3661, '1 hour 1 minute 1 second'],
])('%d s is spoken as %s', (seconds, words) => {
  expect(spokenTime(seconds)).toBe(words);
});
