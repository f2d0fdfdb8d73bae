import {withLock, type Database} from '../../db/database';

/**
 * Changes to a circle and its alerts take turns, so that an alert goes to
 * exactly those who are members when it is stored.
 */
export function withCircleLock<Result>(
  db: Database,
  athleteId: string,
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return withLock(db, `circle:${athleteId}`, work);
}
