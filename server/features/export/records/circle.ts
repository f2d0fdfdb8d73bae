import type {Database} from '../../../db/database';
import {inBatches} from '../inBatches';
import {nameOf} from './nameOf';
import type {RecordFile} from './RecordFile';

export function circleRecords(db: Database, userId: string): RecordFile[] {
  const links = db
    .selectFrom('circleLinks')
    .select([nameOf('ownerId').as('athlete'), nameOf('memberId').as('member')])
    .select(['inviteEmail', 'status', 'invitedAt'])
    .where(side => side.or({ownerId: userId, memberId: userId}));
  // An invite has an item only if its address has an account, which stays secret.
  const messages = db
    .selectFrom('inboxItems')
    .select([nameOf('senderId').as('from'), nameOf('userId').as('to')])
    .select(['createdAt', 'kind', 'text'])
    .where(item =>
      item.or([
        item('userId', '=', userId),
        item('senderId', '=', userId).and('kind', '!=', 'invite'),
      ]),
    );
  const shares = db
    .selectFrom('liveSessions')
    .select(['startedAt', 'active', 'activity', 'position'])
    .where('userId', '=', userId);
  const alerts = db
    .selectFrom('sosAlerts')
    .select(['raisedAt', 'cause', 'position', 'cancelledAt'])
    .where('userId', '=', userId);
  const timers = db
    .selectFrom('backByTimers')
    .select(['dueAt', 'state', 'position'])
    .where('userId', '=', userId);
  return [
    {
      name: 'circle',
      covers: ['circleLinks'],
      batches: inBatches(links, 'invitedAt', 'id'),
    },
    {
      name: 'circle-messages',
      covers: ['inboxItems'],
      batches: inBatches(messages, 'createdAt', 'id'),
    },
    {
      name: 'live-shares',
      covers: ['liveSessions'],
      batches: inBatches(shares, 'startedAt', 'id'),
    },
    {
      name: 'sos-alerts',
      covers: ['sosAlerts'],
      batches: inBatches(alerts, 'createdAt', 'id'),
    },
    {
      name: 'back-by-timers',
      covers: ['backByTimers'],
      batches: inBatches(timers, 'dueAt', 'id'),
    },
  ];
}
