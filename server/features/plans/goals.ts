import type {GoalRequest} from '@stridekin/core/api/plan';
import {toGoal} from '@stridekin/core/plan/goals';
import type {Occasion, RaceResult} from '@stridekin/core/plan/types';
import type {Database} from '../../db/database';
import {changePlan} from './changes';
import {carryCheckInOver} from './checkIns';

function closeActiveGoal(
  db: Database,
  userId: string,
  status: 'achieved' | 'abandoned',
) {
  return db
    .updateTable('goals')
    .set({status})
    .where('userId', '=', userId)
    .where('status', '=', 'active')
    .execute();
}

export function recordGoal(
  db: Database,
  userId: string,
  request: GoalRequest,
  occasion: Occasion,
): Promise<void> {
  const goal = toGoal(request);
  return changePlan(
    db,
    {userId, id: goal.id, change: {type: 'goal', goal}, occasion},
    async ({transaction, before, after}) => {
      await closeActiveGoal(transaction, userId, 'abandoned');
      await transaction
        .insertInto('goals')
        .values({...goal, userId, createdAt: occasion.at})
        .execute();
      // The plan's "today" follows the account's zone from here on.
      await transaction
        .updateTable('users')
        .set({timeZone: request.timeZone})
        .where('id', '=', userId)
        .execute();
      if (after && !before) {
        await carryCheckInOver(transaction, userId, after, occasion);
      }
    },
  );
}

export function recordRace(
  db: Database,
  userId: string,
  race: RaceResult,
  occasion: Occasion,
): Promise<void> {
  return changePlan(
    db,
    {userId, id: race.id, change: {type: 'race', race}, occasion},
    async ({transaction, after}) => {
      await transaction
        .insertInto('raceResults')
        .values({...race, userId})
        .onConflict(known =>
          known.columns(['userId', 'date']).doUpdateSet(race),
        )
        .execute();
      if (after?.goal.status === 'achieved') {
        await closeActiveGoal(transaction, userId, 'achieved');
      }
    },
  );
}
