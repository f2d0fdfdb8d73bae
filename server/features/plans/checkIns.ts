import {addDays, type LocalDate} from '@stridekin/core/calendar';
import {applyCheckIn} from '@stridekin/core/plan/adapt/checkIn';
import type {CheckIn, Occasion, Plan} from '@stridekin/core/plan/types';
import {
  scoreCheckIn,
  type CheckInAnswers,
} from '@stridekin/core/readiness/score';
import type {Database} from '../../db/database';
import {conflict} from '../../http/errors';
import {workoutsBetween} from '../workouts/queries';
import {changePlan} from './changes';
import {storePlan} from './plans';

const checkInsOf = (db: Database, userId: string) =>
  db.selectFrom('checkIns').selectAll().where('userId', '=', userId);

async function unplannedTraining(
  db: Database,
  userId: string,
  date: LocalDate,
) {
  const workouts = await workoutsBetween(db, userId, addDays(date, -3), date);
  return {sessions: [], workouts};
}

/** Stores a check-in, adapts the plan, and returns the day's check-in. */
export async function recordCheckIn(
  db: Database,
  userId: string,
  answers: CheckInAnswers,
  at: string,
): Promise<CheckIn> {
  const {id, date} = answers;
  await changePlan(
    db,
    {userId, id, change: {type: 'check_in', answers}, occasion: {date, at}},
    async ({transaction, after}) => {
      const training =
        after ?? (await unplannedTraining(transaction, userId, date));
      const checkIn = scoreCheckIn(answers, training);
      await transaction
        .insertInto('checkIns')
        .values({...checkIn, userId})
        .onConflict(known =>
          known.columns(['userId', 'date']).doUpdateSet(checkIn),
        )
        .execute();
    },
  );
  return checkInsOf(db, userId)
    .where('date', '=', date)
    .executeTakeFirstOrThrow(() =>
      conflict('That id was already used for something else.'),
    );
}

/** An injury reported before the first goal still holds for its plan. */
export async function carryCheckInOver(
  db: Database,
  userId: string,
  plan: Plan,
  {at}: Occasion,
): Promise<void> {
  const row = await checkInsOf(db, userId)
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (row) {
    await storePlan(db, userId, applyCheckIn(plan, row, at));
  }
}
