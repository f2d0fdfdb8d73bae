import {randomUUID} from 'node:crypto';
import {cardioOn, day, MONDAY} from '../../core/plan/athletes';
import {weeklyMinutes} from '../../core/plan/invariants';
import {serverForThisFile} from '../../support/testServer';
import {athleteWithPlan, goalBody, goToDay, runBody} from './requests';

const server = serverForThisFile();
beforeEach(() => goToDay(server, 0));

async function goalStatuses(athlete) {
  const goals = await server.db
    .selectFrom('goals')
    .select('status')
    .where('userId', '=', athlete.id)
    .orderBy('status')
    .execute();
  return goals.map(goal => goal.status);
}

describe('a goal', () => {
  it('builds a plan', async () => {
    const athlete = await server.signIn();
    const goal = goalBody();
    await athlete.post('/goals', goal);
    const {body: plan} = await athlete.get('/plan');
    expect(plan).toMatchObject({
      goalId: goal.id,
      startDate: MONDAY,
      weeks: 8,
      version: 1,
    });
    expect(weeklyMinutes(plan)).toEqual([60, 66, 72, 57, 72, 79, 55, 39]);
  });

  it.each([
    [{targetDate: day(27)}, /at least 4 weeks/],
    [{targetDate: day(800)}, /two years/],
    [{targetDate: undefined}, /needs a date/],
    [{targetDate: '2027-02-30'}, /YYYY-MM-DD/],
    [{type: 'race_other'}, /distance/],
    [{daysAvailable: []}, /at least one day/],
    [{daysAvailable: [0]}, /1 \(Monday\)/],
    [{daysAvailable: [6, 6], baselineWeeklyMin: 200}, /more days/],
    [{baselineWeeklyMin: 9}, /from 10/],
    [{timeZone: 'Mars/Olympus'}, /time zone/],
  ])('with %j is refused and creates nothing', async (fields, message) => {
    const athlete = await server.signIn();
    const {status, body} = await athlete.post('/goals', goalBody(fields));
    expect([status, body.message]).toEqual([
      400,
      expect.stringMatching(message),
    ]);
    expect((await athlete.get('/plan')).status).toBe(404);
    expect(await goalStatuses(athlete)).toEqual([]);
  });

  it('counts the four weeks from the athlete’s own date', async () => {
    const athlete = await server.signIn();
    const stillSunday = {targetDate: day(27), timeZone: 'Pacific/Honolulu'};
    const {body} = await athlete.post('/goals', goalBody(stillSunday));
    expect(body).toMatchObject({startDate: day(-1), weeks: 4});
  });

  it('replayed, at once or after a newer one, changes nothing', async () => {
    const athlete = await server.signIn();
    const [first, second] = [goalBody(), goalBody({type: 'health'})];
    await Promise.all([1, 2, 3].map(() => athlete.post('/goals', first)));
    const {body: plan} = await athlete.post('/goals', second);
    expect((await athlete.post('/goals', first)).body).toEqual(plan);
    expect(await goalStatuses(athlete)).toEqual(['abandoned', 'active']);
  });

  it('with someone else’s id touches nothing of theirs', async () => {
    const id = randomUUID();
    const owner = await athleteWithPlan(server, {id});
    const other = await athleteWithPlan(server, {id, type: 'habit_walk'});
    expect((await owner.plan()).goal.type).toBe('race_5k');
    expect((await other.plan()).goal.type).toBe('habit_walk');
  });

  it('is achieved by a race result, whose paces pass to the next', async () => {
    const athlete = await athleteWithPlan(server);
    goToDay(server, 57);
    const race = {
      id: randomUUID(),
      date: day(56),
      distanceM: 5000,
      elapsedS: 1700,
    };
    await athlete.post('/races', race);
    expect((await athlete.plan()).goal.status).toBe('achieved');
    await athlete.post('/goals', goalBody({type: 'health'}));
    expect((await athlete.plan()).race).toEqual(race);
    expect(await goalStatuses(athlete)).toEqual(['achieved', 'active']);
  });
});

describe('the plan', () => {
  it('ticks a session with its workout, until that is deleted', async () => {
    const athlete = await athleteWithPlan(server);
    const session = async () => cardioOn(await athlete.plan(), day(1));
    const run = runBody(day(1));
    goToDay(server, 1);
    await athlete.post('/workouts', run);
    expect(await session()).toMatchObject({status: 'done', workoutId: run.id});
    await athlete.delete(`/workouts/${run.id}`);
    expect(await session()).toMatchObject({status: 'planned', workoutId: null});
  });

  it('takes back a missed week when its runs sync late', async () => {
    const athlete = await athleteWithPlan(server);
    goToDay(server, 8);
    expect((await athlete.plan()).adaptReason).toMatch(/1 week off/);
    await athlete.post('/workouts', runBody(day(3)));
    expect(await athlete.plan()).toMatchObject({version: 1, adaptReason: null});
  });

  it('moves old sessions to the archive, with their ticks', async () => {
    const athlete = await athleteWithPlan(server, {targetDate: day(196)});
    await athlete.post('/workouts', runBody(day(1)));
    goToDay(server, 100);
    const {keptFrom, sessions, workouts} = await athlete.plan();
    expect([keptFrom, sessions[0].date, workouts]).toEqual([
      day(44),
      day(45),
      [],
    ]);

    const {body} = await athlete.get(
      `/plan/archive?from=${MONDAY}&to=${day(3)}`,
    );
    expect(body.items.map(({kind, status}) => `${kind} ${status}`)).toEqual([
      'easy done',
      'strength skipped',
      'intervals skipped',
    ]);
  });
});
