import {workoutSchema} from '@stridekin/core/api/workouts';
import type {Database} from '../../../db/database';
import {inBatches} from '../inBatches';
import type {RecordFile} from './RecordFile';

/** Oldest first, whatever the tier's history window. */
export function allWorkouts(db: Database, userId: string) {
  const workouts = db
    .selectFrom('workouts')
    .select(workoutSchema.keyof().options)
    .where('userId', '=', userId);
  return inBatches(workouts, 'startAt', 'id');
}

/** Tables that hold nothing but the athlete's own training, and their order. */
const WHOLE_TABLES = [
  {table: 'recordings', name: 'recordings', keys: ['startAt', 'id']},
  {table: 'goals', name: 'goals', keys: ['createdAt', 'id']},
  {table: 'plans', name: 'plans', keys: ['keptFrom']},
  {table: 'pastSessions', name: 'past-sessions', keys: ['date', 'session']},
  {table: 'checkIns', name: 'check-ins', keys: ['date']},
  {table: 'raceResults', name: 'race-results', keys: ['date']},
  {table: 'imports', name: 'imports', keys: ['createdAt', 'id']},
] as const;

export function trainingRecords(db: Database, userId: string): RecordFile[] {
  const coachMessages = db
    .selectFrom('coachExchanges')
    .leftJoin('coachReports', 'exchangeId', 'id')
    .select(['askedAt', 'question', 'reply', 'proposal'])
    .select(['reportedAt', 'reason as reportedAs'])
    .where('userId', '=', userId);
  return [
    {name: 'workouts', covers: ['workouts'], batches: allWorkouts(db, userId)},
    ...WHOLE_TABLES.map(({table, name, keys}) => {
      const own = db.selectFrom(table).selectAll().where('userId', '=', userId);
      return {name, covers: [table], batches: inBatches(own, ...keys)};
    }),
    {
      name: 'coach-messages',
      covers: ['coachExchanges', 'coachReports'],
      batches: inBatches(coachMessages, 'askedAt', 'id'),
    },
  ];
}
