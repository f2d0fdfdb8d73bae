import type {LiveView} from '@stridekin/core/api/circle';
import type {ServerFrame} from '@stridekin/core/api/socket';
import type {Database} from '../../db/database';
import {notFound} from '../../http/errors';
import {contactName} from '../circle/contacts';

/** Each athlete whom the member watches over, with their running share. */
export function selectWatched(db: Database, memberId: string) {
  return db
    .selectFrom('circleLinks')
    .innerJoin('users', 'users.id', 'circleLinks.ownerId')
    .leftJoin('liveSessions', share =>
      share.onRef('userId', '=', 'users.id').on('active', '=', true),
    )
    .select([
      'users.id',
      contactName.as('name'),
      'circleLinks.id as linkId',
      'liveSessions.id as shareId',
      'activity',
      'position',
    ])
    .where('memberId', '=', memberId)
    .where('status', '=', 'active')
    .where('users.deletedAt', 'is', null);
}

export async function readLiveView(
  db: Database,
  memberId: string,
  athleteId: string,
): Promise<LiveView> {
  const {id, name, shareId, activity, position} = await selectWatched(
    db,
    memberId,
  )
    .where('ownerId', '=', athleteId)
    .executeTakeFirstOrThrow(() => notFound('circle'));
  return {athlete: {id, name}, sharing: shareId !== null, activity, position};
}

export async function positionsSharedWith(
  db: Database,
  memberId: string,
): Promise<ServerFrame[]> {
  const watched = await selectWatched(db, memberId).execute();
  return watched.flatMap(({id, activity, position}) =>
    position ? {type: 'live:position', userId: id, activity, ...position} : [],
  );
}
