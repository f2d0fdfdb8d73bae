import type {LiveView} from '@stridekin/core/api/circle';
import type {NotNull} from 'kysely';
import type {Database} from '../../db/database';
import {notFound} from '../../http/errors';
import {contactName} from '../circle/contacts';

/** Each athlete whom these members watch over, with their running share. */
export function selectWatched(db: Database, ...memberIds: string[]) {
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
      'memberId',
      'activity',
      'position',
    ])
    .where('memberId', 'in', memberIds)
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

export async function positionsSharedWith(db: Database, memberIds: string[]) {
  const shares = await selectWatched(db, ...memberIds)
    .where('position', 'is not', null)
    .$narrowType<{position: NotNull}>()
    .execute();
  return shares.map(({memberId, id: userId, activity, position}) => ({
    memberId,
    frame: {type: 'live:position', userId, activity, ...position} as const,
  }));
}
