import {
  PAIRING_CODE_LENGTH,
  PAIRING_CODE_LIFETIME_MIN,
} from '@stridekin/core/api/watch';
import {HOUR_MS, isoAt, MINUTE_MS} from '@stridekin/core/clock';
import type {Database} from '../../db/database';
import {enforceLimit, type RateLimit} from '../../http/rateLimit';
import {randomCode} from '../../secrets';

const CODES_PER_NETWORK: RateLimit = {
  counts: 'pairing codes',
  most: 300,
  windowMs: HOUR_MS,
};
// A guessed code would send a stranger's workouts to the guesser's account.
const TRIES_PER_USER: RateLimit = {
  counts: 'watch codes were tried',
  most: 10,
  windowMs: HOUR_MS,
};
const TRIES_PER_NETWORK: RateLimit = {
  counts: 'watch codes were tried from this network',
  most: 200,
  windowMs: HOUR_MS,
};

interface UnpairedWatch {
  secretHash: Buffer;
  name: string;
}

async function findCode(db: Database, secretHash: Buffer, now: number) {
  const row = await db
    .selectFrom('pairingCodes')
    .select('code')
    .where('secretHash', '=', secretHash)
    .where('expiresAt', '>', isoAt(now))
    .executeTakeFirst();
  return row?.code;
}

/** The code that this watch already shows, or else a new one. */
export async function codeFor(
  db: Database,
  watch: UnpairedWatch,
  ip: string,
  now: number,
): Promise<string> {
  const code = await findCode(db, watch.secretHash, now);
  if (code) {
    return code;
  }
  await enforceLimit(db, CODES_PER_NETWORK, ip, now);
  await forgetExpiredCodes(db, now);
  await db
    .insertInto('pairingCodes')
    .values({
      ...watch,
      code: randomCode(PAIRING_CODE_LENGTH),
      expiresAt: isoAt(now + PAIRING_CODE_LIFETIME_MIN * MINUTE_MS),
    })
    .onConflict(taken => taken.doNothing())
    .execute();
  // Reads it back, or draws again if another watch shows the same digits.
  return codeFor(db, watch, ip, now);
}

export async function enforceTryLimits(
  db: Database,
  {userId, ip}: {userId: string; ip: string},
  now: number,
): Promise<void> {
  await enforceLimit(db, TRIES_PER_USER, userId, now);
  await enforceLimit(db, TRIES_PER_NETWORK, ip, now);
}

/** Uses the code up, and gives the watch that showed it. */
export function takeCode(
  db: Database,
  code: string,
  now: number,
): Promise<UnpairedWatch | undefined> {
  return db
    .deleteFrom('pairingCodes')
    .where('code', '=', code)
    .where('expiresAt', '>', isoAt(now))
    .returning(['secretHash', 'name'])
    .executeTakeFirst();
}

async function forgetExpiredCodes(db: Database, now: number) {
  await db
    .deleteFrom('pairingCodes')
    .where('expiresAt', '<=', isoAt(now))
    .execute();
}
