import {paceVerdict} from '../../../../src/tasks/recording/pacing';
import {startRecording} from './recordingPhone';

const speeds = {slowMps: 3, fastMps: 3.2};
const startStep = (step, activity = 'run') =>
  startRecording({
    activity,
    steps: [{label: 'Run', seconds: 900, speeds, ...step}],
  });
const adviceOf = app =>
  app.said.filter(sentence => sentence.includes('your pace'));

test.each([
  [3.6, true, 'fast'],
  [3.25, true, 'right'],
  [2.5, true, 'slow'],
  [3.6, false, 'fast'],
  [2.5, false, null],
])(
  '%f m/s in a step of 3 to 3.2 (hard work: %s) is %s',
  async (speedMps, isWork, verdict) => {
    const app = await startStep({isWork});
    await app.move(25, {speedMps});
    expect(paceVerdict(app.live())).toBeNull();

    await app.move(10, {speedMps});
    expect(paceVerdict(app.live())).toBe(verdict);
  },
);

test('a wrong pace is mentioned once it has settled, and then only every five minutes', async () => {
  const app = await startStep({});
  await app.move(320, {speedMps: 3.6});
  expect(adviceOf(app)).toEqual([
    'You are ahead of your pace. Ease off a little.',
  ]);

  await app.move(20, {speedMps: 3.6});
  expect(adviceOf(app)).toHaveLength(2);
});

test('a treadmill’s estimate is too rough to advise on', async () => {
  const app = await startStep({isWork: true}, 'treadmill');
  await app.move(40, {stepsAMinute: 150});

  expect(app.live().speedMps).toBeGreaterThan(0);
  expect(paceVerdict(app.live())).toBeNull();
});
