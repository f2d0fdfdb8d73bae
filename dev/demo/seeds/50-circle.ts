import {randomUUID} from 'node:crypto';
import {inviteToCircle} from '@stridekin/core/api/circle';
import {addDays} from '@stridekin/core/calendar';
import {DAY_MS, HOUR_MS, isoAt, MINUTE_MS} from '@stridekin/core/clock';
import {momentOfWallTime} from '@stridekin/core/timeZone';
import {cancelAlert, raiseAlert} from '../../../server/features/alerts/alerts';
import {recordAnswer} from '../../../server/features/alerts/reports';
import {accept} from '../../../server/features/circle/links';
import {sendMessage} from '../../../server/features/inbox/messages';
import {
  createDemoAccount,
  type DemoAccount,
  type DemoWorld,
} from '../DemoAccount';
import {LIVE_RUNNER} from '../liveRunner';

const invite = (athlete: DemoAccount, {user: {email}}: DemoAccount) =>
  athlete.call(inviteToCircle, {body: {email}});

export default async function seedCircles(world: DemoWorld) {
  const {ana, ben, cleo, rosa, now} = world;
  const {db} = world.app;

  async function join(athlete: DemoAccount, member: DemoAccount, at: number) {
    const {id} = await invite(athlete, member);
    await accept(db, member.user, id, at);
  }

  function write(from: DemoAccount, to: DemoAccount, at: number, text: string) {
    const note = {id: randomUUID(), toUserId: to.user.id, text};
    return sendMessage(db, from.user.id, note, at);
  }

  async function comeHomeLate(dueAt: number) {
    const id = randomUUID();
    const userId = ana.user.id;
    const after = (minutes: number) => dueAt + minutes * MINUTE_MS;
    const alert = {id, userId, position: null, raisedAt: isoAt(dueAt)};
    await raiseAlert(db, {...alert, cause: 'overdue'}, dueAt);
    await recordAnswer(db, rosa.user.id, {id, responding: true}, after(2));
    await cancelAlert(db, userId, id, after(5));
    await write(ana, rosa, after(6), 'Sorry! Met Cleo and forgot the timer.');
  }

  await join(ana, rosa, now - 40 * DAY_MS);
  await join(ana, ben, now - 23 * DAY_MS);
  await join(ben, ana, now - 22 * DAY_MS);
  const leo = await createDemoAccount(world.app, LIVE_RUNNER, world.timeZone);
  for (const member of [rosa, ana, ben]) {
    await join(leo, member, now - 20 * DAY_MS);
  }
  await comeHomeLate(
    momentOfWallTime(`${addDays(world.today, -9)}T09:00`, world.timeZone),
  );
  await write(
    ana,
    rosa,
    now - 26 * HOUR_MS,
    'Legs are fine. Dinner on Sunday?',
  );

  // All that is old news, which must neither notify nor be mailed now.
  await db
    .updateTable('inboxItems')
    .set({acknowledgedAt: isoAt(now), readAt: isoAt(now), mailRetryAt: null})
    .where('userId', 'in', [ana.user.id, ben.user.id, rosa.user.id])
    .execute();

  await write(rosa, ana, now - 3 * HOUR_MS, 'Yes! Come after your long run.');
  await invite(cleo, ana);
}
