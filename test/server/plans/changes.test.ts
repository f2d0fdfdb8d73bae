import {randomUUID} from 'node:crypto';
import {cardioOn, day, MONDAY} from '../../core/plan/athletes';
import {serverForThisFile} from '../../support/testServer';
import {athleteWithPlan, checkInBody, goalBody, goToDay} from './requests';

const server = serverForThisFile();
beforeEach(() => goToDay(server, 0));

const THURSDAY = day(3);

describe('a check-in', () => {
  it('is scored and adapts the plan once, however often it arrives', async () => {
    const athlete = await athleteWithPlan(server);
    const tired = checkInBody({sleep: 1, soreness: 4});
    const replies = await Promise.all(
      [1, 2, 3, 4].map(() => athlete.post('/check-ins', tired)),
    );
    expect(replies.map(reply => reply.body.score)).toEqual([30, 30, 30, 30]);
    const plan = await athlete.plan();
    expect(plan.version).toBe(2);
    expect(cardioOn(plan, THURSDAY)).toMatchObject({
      intensity: 'easy',
      status: 'adapted',
    });
  });

  it('is replaced by a second, which no replay of the first undoes', async () => {
    const athlete = await athleteWithPlan(server);
    const mistake = checkInBody({injured: true, injuryArea: 'Knee'});
    for (const body of [mistake, checkInBody({sleep: 4}), mistake]) {
      await athlete.post('/check-ins', body);
    }
    const plan = await athlete.plan();
    expect(plan).toMatchObject({injury: null, checkIn: {score: 90}});
    expect(cardioOn(plan, THURSDAY).intensity).toBe('hard');
  });

  it('that arrives days late acts on its own days', async () => {
    const athlete = await athleteWithPlan(server);
    goToDay(server, 6);
    await athlete.post('/check-ins', checkInBody({sleep: 1, soreness: 5}));
    const plan = await athlete.plan();
    expect(cardioOn(plan, THURSDAY).kind).toBe('easy');
    expect(cardioOn(plan, day(10)).intensity).toBe('hard');
  });

  it('works before there is a goal, whose plan then heeds it', async () => {
    const athlete = await server.signIn();
    const hurt = checkInBody({soreness: 3, injured: true});
    expect((await athlete.post('/check-ins', hurt)).body.score).toBe(80);
    const {body: plan} = await athlete.post('/goals', goalBody());
    expect(cardioOn(plan, THURSDAY).type).toBe('rest');
  });

  it.each([{sleep: 0}, {soreness: 2.5}, {date: day(2)}])(
    'with %j is refused',
    async fields => {
      const athlete = await athleteWithPlan(server);
      expect(
        (await athlete.post('/check-ins', checkInBody(fields))).status,
      ).toBe(400);
      expect((await athlete.plan()).checkIn).toBeNull();
    },
  );
});

describe('an edit', () => {
  async function swapThursday(athlete, fields = {}) {
    const sessionId = cardioOn(await athlete.plan(), THURSDAY).id;
    const swap = {id: randomUUID(), type: 'swap', sessionId, toDate: day(2)};
    return athlete.post('/plan/edits', {...swap, ...fields});
  }

  it('made offline holds though its days have since passed', async () => {
    const athlete = await athleteWithPlan(server);
    goToDay(server, 5);
    expect((await swapThursday(athlete)).body.message).toMatch(/have passed/);
    await swapThursday(athlete, {madeAt: `${MONDAY}T20:00:00Z`});
    expect(cardioOn(await athlete.plan(), day(2))).toMatchObject({
      kind: 'intervals',
      movedFrom: THURSDAY,
    });
  });

  it('cannot reach a session of another athlete', async () => {
    const owner = await athleteWithPlan(server);
    const other = await athleteWithPlan(server);
    const before = await owner.plan();
    const sessionId = cardioOn(before, THURSDAY).id;
    expect((await swapThursday(other, {sessionId})).status).toBe(400);
    expect(await owner.plan()).toEqual(before);
  });
});

it.each([
  [600, /world record/],
  [9000, /slower than a walk/],
])('a 5K in %i seconds is refused', async (elapsedS, message) => {
  const athlete = await athleteWithPlan(server);
  const race = {id: randomUUID(), date: MONDAY, distanceM: 5000, elapsedS};
  expect((await athlete.post('/races', race)).body.message).toMatch(message);
});

it.each(['1970-01-01T00:00:00Z', '2199-12-31T23:59:59+14:00'])(
  'a phone whose clock says %s loses no write and spoils no plan',
  async madeAt => {
    const athlete = await athleteWithPlan(server, {madeAt});
    const ancient = checkInBody({date: '1970-01-01', injured: true, madeAt});
    expect((await athlete.post('/check-ins', ancient)).status).toBe(200);
    const plan = await athlete.plan();
    expect(plan.injury).toBeNull();
    expect(plan.weeks).toBeLessThanOrEqual(12);
  },
);
