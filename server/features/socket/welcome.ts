import type {User} from '@stridekin/core/api/account';
import type {Database} from '../../db/database';
import {announceInvites} from '../circle/invites';
import {positionsSharedWith} from '../live/liveViews';
import type {Connection} from './Connection';
import type {Hub} from './Hub';

export interface Arrival {
  connection: Connection;
  user: User;
}

/** Gives sockets that have just signed in what they missed. */
export async function welcome(
  db: Database,
  hub: Hub,
  arrivals: Arrival[],
  now: number,
) {
  const connections = arrivals.map(({connection}) => connection);
  const userIds = arrivals.map(({user}) => user.id);
  const emails = arrivals.map(({user}) => user.email);

  await hub.confirm(connections, now);
  await hub.sendUnacknowledged(userIds);
  await announceInvites(db, emails, now);
  for (const {memberId, frame} of await positionsSharedWith(db, userIds)) {
    arrivals
      .filter(({user}) => user.id === memberId)
      .forEach(({connection}) => connection.send(frame));
  }
}
