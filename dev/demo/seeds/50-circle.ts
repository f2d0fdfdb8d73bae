import {randomUUID} from 'node:crypto';
import {acceptInvite, inviteToCircle} from '@stridekin/core/api/circle';
import {HOUR_MS} from '@stridekin/core/clock';
import {sendMessage} from '../../../server/features/inbox/messages';
import type {DemoAccount, DemoWorld} from '../DemoAccount';

const invite = (athlete: DemoAccount, {user: {email}}: DemoAccount) =>
  athlete.call(inviteToCircle, {body: {email}});

async function join(athlete: DemoAccount, member: DemoAccount) {
  const {id} = await invite(athlete, member);
  await member.call(acceptInvite, {params: {id}});
}

export default async function seedCircles(world: DemoWorld) {
  const {app, ana, ben, cleo, rosa, now} = world;
  const write = (
    from: DemoAccount,
    to: DemoAccount,
    hoursAgo: number,
    text: string,
  ) => {
    const note = {id: randomUUID(), toUserId: to.user.id, text};
    return sendMessage(app.db, from.user.id, note, now - hoursAgo * HOUR_MS);
  };

  await join(ana, ben);
  await join(ana, rosa);
  await join(ben, ana);
  await invite(cleo, ana);

  await write(ana, rosa, 26, 'Park loop today, back within the hour.');
  await write(rosa, ana, 25.9, 'Enjoy it! Soup is on when you get home.');
}
