import type {Database} from '../../../db/database';
import type {Tables} from '../../../db/tables';
import {accessRecords} from './access';
import {circleRecords} from './circle';
import {socialRecords} from './social';
import {trainingRecords} from './training';

export function recordFiles(db: Database, userId: string) {
  return [trainingRecords, circleRecords, socialRecords, accessRecords].flatMap(
    recordsOf => recordsOf(db, userId),
  );
}

const DERIVED = 'Derived from the workouts.';
const UNPACKING = 'An uploaded ZIP, kept only until its workouts are imported.';
const ONE_TIME_SECRET = 'A secret that lasts minutes.';

/** Why no record file covers a table. Each table must be covered or named here. */
export const WITHOUT_RECORD_FILE: {[Table in keyof Tables]?: string} = {
  users: 'Exported as account.json.',
  routes: 'Exported as GPX files.',
  bestEfforts: DERIVED,
  monthTotals: DERIVED,
  activeWeeks: DERIVED,
  appliedChanges: 'Only the ids of requests, to recognise a repeat.',
  archives: UNPACKING,
  archiveChunks: UNPACKING,
  archiveMembers: UNPACKING,
  signInLinks: ONE_TIME_SECRET,
  pairingCodes: ONE_TIME_SECRET,
  deletionLinks: ONE_TIME_SECRET,
  rateLimits: 'Counters under hashed keys, which last a day at most.',
  deletedTokens: 'Hashes from deleted accounts, which name nobody.',
  ads: "The operator's, and the same for everyone.",
};
