import {sql, type Expression, type NotNull} from 'kysely';
import type {Database} from '../../db/database';

/** What a circle calls the joined row of `users`. */
export const contactName = sql<string>`coalesce(nullif(users.display_name, ''), users.email)`;

/** The ids of those who watch over the athlete, to run or use as a subquery. */
export function memberIdsOf(
  db: Database,
  athleteId: string | Expression<string>,
) {
  return db
    .selectFrom('circleLinks')
    .innerJoin('users as member', 'member.id', 'circleLinks.memberId')
    .select('circleLinks.memberId as id')
    .where('circleLinks.ownerId', '=', athleteId)
    .where('circleLinks.status', '=', 'active')
    .where('member.deletedAt', 'is', null)
    .$narrowType<{id: NotNull}>();
}

/** The ids of the athletes whom the member watches over. */
function athleteIdsOf(db: Database, memberId: string) {
  return db
    .selectFrom('circleLinks')
    .innerJoin('users as athlete', 'athlete.id', 'circleLinks.ownerId')
    .select('circleLinks.ownerId as id')
    .where('circleLinks.memberId', '=', memberId)
    .where('circleLinks.status', '=', 'active')
    .where('athlete.deletedAt', 'is', null);
}

/** The ids of everyone in a circle with the user, either way round. */
export function circleContactIds(db: Database, userId: string) {
  return memberIdsOf(db, userId).union(athleteIdsOf(db, userId));
}

export async function listMemberIds(db: Database, athleteId: string) {
  const members = await memberIdsOf(db, athleteId).execute();
  return members.map(member => member.id);
}
