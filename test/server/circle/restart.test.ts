import {randomUUID} from 'node:crypto';
import {MINUTE_MS, SECOND_MS} from '@stridekin/core/clock';
import {setTimer} from '../../../server/features/alerts/backByTimers';
import {findCaller} from '../../../server/features/auth/accessTokens';
import {circleOf, connect, eventually} from '../../support/circle';
import {serverForThisFile} from '../../support/testServer';

const server = serverForThisFile();

async function athleteDueInAMinute() {
  const [athlete, member] = await circleOf(server, 'Ben');
  const now = server.clock.now();
  const {tokenId} = await findCaller(server.db, athlete.token, now);
  const timer = {id: randomUUID(), revision: 0, dueAt: now + MINUTE_MS};
  await setTimer(server.db, {userId: athlete.id, tokenId}, timer, now);
  const inbox = async () => (await member.get('/inbox')).body.items;
  return {athlete, timer, inbox};
}

test('after an outage, only the athlete who is really late alerts their circle', async () => {
  const home = await athleteDueInAMinute();
  const late = await athleteDueInAMinute();
  server.clock.advance(10 * MINUTE_MS);

  const address = await server.app.listen({host: '127.0.0.1', port: 0});
  const phone = await connect(address, home.athlete);
  for (let seconds = 0; seconds < 30; seconds++) {
    server.clock.advance(SECOND_MS);
    await phone.settle();
  }
  await phone.ask({type: 'timer:cancel', id: home.timer.id}, 'timer:ack');

  await eventually(async () => {
    server.clock.advance(SECOND_MS);
    expect(await late.inbox()).toMatchObject([{kind: 'overdue'}]);
  });
  expect(await home.inbox()).toEqual([]);
});
