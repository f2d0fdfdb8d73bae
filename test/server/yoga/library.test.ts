import {sum} from '@stridekin/core/numbers';
import {guidedSteps} from '../../../src/screens/coach/yoga/guidedSteps';
import {serverForThisFile} from '../../support/testServer';

const server = serverForThisFile();

const libraryOf = async athlete =>
  (await athlete.get('/yoga/routines')).body.items;

test.each(['lite', 'pro'])(
  '%s gets routines that play for as long as they say',
  async tier => {
    const routines = await libraryOf(await server.signIn({tier}));
    expect(routines.length).toBeGreaterThanOrEqual(8);
    for (const {poses, seconds} of routines) {
      const steps = guidedSteps(poses);
      expect(sum(steps.map(step => step.seconds))).toBe(seconds);
      expect(seconds % 60).toBe(0);
      expect(steps.flatMap(step => step.exercise ?? [])).toEqual(
        poses.map(pose => pose.name),
      );
    }
  },
);

test('a two-sided pose is played twice, the second time mirrored', async () => {
  const [{poses}] = await libraryOf(await server.signIn({tier: 'lite'}));
  const [left, right] = guidedSteps(
    poses.filter(({name}) => name === 'Side bend'),
  );
  expect([left.label, right.label]).toEqual([
    'Side bend, left',
    'Side bend, right',
  ]);
  expect(left.drawing.path).toMatch(/^M61,17 /);
  expect(right.drawing.path).toMatch(/^M39,17 /);
});

test('back on Free, the routines are listed without their poses', async () => {
  const athlete = await server.signIn({tier: 'lite'});
  const open = await libraryOf(athlete);
  await server.setTier(athlete.id, 'free');
  expect(await libraryOf(athlete)).toEqual(
    open.map(routine => ({...routine, poses: null})),
  );
});
