import {serverForThisFile} from '../../support/testServer';
import {addWorkout} from '../../support/workouts';

// The server's clock stands on Monday 1 March 2027.
const server = serverForThisFile();
const on = date => ({startAt: `${date}T07:00:00.000Z`});

let ana;
beforeEach(async () => {
  ana = await server.signIn();
});

const progress = async () => (await ana.get('/progress')).body;

it('has no bests and no streak for a new athlete', async () => {
  expect(await progress()).toEqual({bestEfforts: [], streak: null});
});

it('passes a best effort on when its run turns out to be a ride', async () => {
  const run = await addWorkout(ana, on('2027-02-01'));
  const ride = await addWorkout(ana, {...on('2027-02-02'), durationS: 900});
  const best5k = async () => (await progress()).bestEfforts.at(-1);

  expect(await best5k()).toMatchObject({workoutId: ride, elapsedS: 900});
  await ana.patch(`/workouts/${ride}`, {type: 'cycle'});
  expect(await best5k()).toEqual({
    effort: '5k',
    distanceM: 5000,
    elapsedS: 1500,
    workoutId: run,
    date: '2027-02-01',
  });
});

it('joins and breaks the streak as weeks gain and lose their workout', async () => {
  await addWorkout(ana, on('2027-02-08'));
  expect((await progress()).streak).toBeNull();

  await addWorkout(ana, on('2027-02-28'));
  const bridge = await addWorkout(ana, on('2027-02-17'));
  expect((await progress()).streak).toEqual({
    firstWeek: '2027-02-08',
    lastWeek: '2027-02-22',
  });

  await ana.delete(`/workouts/${bridge}`);
  expect((await progress()).streak.firstWeek).toBe('2027-02-22');
});

it('totals each month, also when a trim moves a run past midnight', async () => {
  await addWorkout(ana, on('2026-12-31'));
  await addWorkout(ana, on('2027-01-10'));
  const late = await addWorkout(ana, {startAt: '2027-01-31T23:50:00Z'});
  await ana.patch(`/workouts/${late}`, {
    trim: {fromAt: '2027-02-01T00:05:00Z', toAt: '2027-02-01T00:15:00Z'},
  });

  expect((await ana.get('/progress/2027')).body.items).toMatchObject([
    {month: '2027-01-01', count: 1, distanceM: 5000, movingS: 1500},
    {month: '2027-02-01', count: 1, distanceM: 2000, movingS: 600},
  ]);
});
