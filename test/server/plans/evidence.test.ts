import {serverForThisFile} from '../../support/testServer';
import {addWorkout} from '../../support/workouts';
import {goalBody} from './requests';

const server = serverForThisFile();

test('the plan carries the best efforts of an unrated run, which can raise paces', async () => {
  const ana = await server.signIn();
  await ana.post('/goals', goalBody());
  await addWorkout(ana, {distanceM: 6000, durationS: 1800});

  const {workouts} = (await ana.get('/plan')).body;

  expect(workouts[0].bestEfforts).toContainEqual({
    distanceM: 5000,
    elapsedS: 1500,
  });
});
