import type {Database} from '../../../db/database';
import {inBatches} from '../inBatches';
import {nameOf} from './nameOf';
import type {RecordFile} from './RecordFile';

export function allPhotos(db: Database, userId: string) {
  const photos = db
    .selectFrom('media')
    .select(['key', 'createdAt'])
    .where('userId', '=', userId);
  return inBatches(photos, 'createdAt', 'key');
}

/** Blocks and reports by others are theirs, even when they are about the user. */
export function socialRecords(db: Database, userId: string): RecordFile[] {
  const stories = db
    .selectFrom('stories')
    .select([
      'id',
      'createdAt',
      'caption',
      'mediaKey',
      'workoutId',
      'likeCount',
    ])
    .where('userId', '=', userId);
  const likes = db
    .selectFrom('likes')
    .select('storyId')
    .where('userId', '=', userId);
  const follows = db
    .selectFrom('follows')
    .select(nameOf('followerId').as('follower'))
    .select([nameOf('followedId').as('followed'), 'approved', 'createdAt'])
    .where(side => side.or({followerId: userId, followedId: userId}));
  const blocks = db
    .selectFrom('blocks')
    .select([nameOf('blockedId').as('blocked'), 'createdAt'])
    .where('blockerId', '=', userId);
  const reports = db
    .selectFrom('reports')
    .select([
      nameOf('reportedId').as('about'),
      'storyId',
      'reason',
      'createdAt',
    ])
    .where('reporterId', '=', userId);
  const events = db
    .selectFrom('eventParticipants')
    .innerJoin('events', 'id', 'eventId')
    .select(['name', 'activity', 'metric', 'startDate', 'endDate', 'teamBased'])
    .select([nameOf('ownerId').as('organiser'), 'joinedAt', 'removed'])
    .where('userId', '=', userId);
  return [
    {name: 'photos', covers: ['media'], batches: allPhotos(db, userId)},
    {
      name: 'stories',
      covers: ['stories'],
      batches: inBatches(stories, 'createdAt', 'id'),
    },
    {name: 'likes', covers: ['likes'], batches: inBatches(likes, 'storyId')},
    {
      name: 'follows',
      covers: ['follows'],
      batches: inBatches(follows, 'followerId', 'followedId'),
    },
    {
      name: 'blocks',
      covers: ['blocks'],
      batches: inBatches(blocks, 'blockedId'),
    },
    {name: 'reports', covers: ['reports'], batches: inBatches(reports, 'id')},
    {
      name: 'events',
      covers: ['events', 'eventParticipants'],
      batches: inBatches(events, 'startDate', 'id'),
    },
  ];
}
