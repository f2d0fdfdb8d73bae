import {CODE_LENGTH, LINK_LIFETIME_MIN} from '@stridekin/core/api/auth';
import {DAY_MS, HOUR_MS, isoAt, MINUTE_MS} from '@stridekin/core/clock';
import {withLock, type Database} from '../../db/database';
import {badRequest} from '../../http/errors';
import {enforceLimit, type RateLimit} from '../../http/rateLimit';
import {randomCode, randomToken, sha256} from '../../secrets';

const TRIES_PER_CODE = 5;

const LINKS_PER_ADDRESS: RateLimit = {
  counts: 'emails to this address',
  most: 10,
  windowMs: HOUR_MS,
};
// Enough for a whole club signing up on the clubhouse's network.
const LINKS_PER_NETWORK: RateLimit = {
  counts: 'sign-ins from this network',
  most: 500,
  windowMs: HOUR_MS,
};
// Asking for fresh codes must not buy endless guesses. The link still works.
const CODES_PER_ADDRESS: RateLimit = {
  counts: 'codes were tried, so use the link in the email',
  most: 30,
  windowMs: DAY_MS,
};

export interface SignInLink {
  token: string;
  code: string;
  expiresAt: string;
}

const hashCode = (email: string, code: string) => sha256(`${email}:${code}`);

const expired = (thing: string) =>
  badRequest(
    `That ${thing} has expired or was already used. Send a new one.`,
    'link_expired',
  );

export async function enforceLinkLimits(
  db: Database,
  {email, ip}: {email: string; ip: string},
  now: number,
): Promise<void> {
  await enforceLimit(db, LINKS_PER_NETWORK, ip, now);
  await enforceLimit(db, LINKS_PER_ADDRESS, email, now);
}

export async function createLink(
  db: Database,
  email: string,
  now: number,
): Promise<SignInLink> {
  const token = randomToken();
  const code = randomCode(CODE_LENGTH);
  const expiresAt = isoAt(now + LINK_LIFETIME_MIN * MINUTE_MS);
  await db
    .insertInto('signInLinks')
    .values({
      email,
      expiresAt,
      tokenHash: sha256(token),
      codeHash: hashCode(email, code),
    })
    .execute();
  return {token, code, expiresAt};
}

/** Uses the link up and returns the address that it was sent to. */
export async function redeemToken(db: Database, token: string, now: number) {
  const link = await db
    .deleteFrom('signInLinks')
    .where('tokenHash', '=', sha256(token))
    .where('expiresAt', '>', isoAt(now))
    .returning('email')
    .executeTakeFirst();
  if (!link) {
    throw expired('link');
  }
  return link.email;
}

async function tryCode(db: Database, email: string, code: string, now: number) {
  const open = await db
    .updateTable('signInLinks')
    .set(row => ({wrongTries: row('wrongTries', '+', 1)}))
    .where('email', '=', email)
    .where('expiresAt', '>', isoAt(now))
    .where('wrongTries', '<', TRIES_PER_CODE)
    .returning(['tokenHash', 'codeHash'])
    .execute();
  const match = open.find(link => link.codeHash.equals(hashCode(email, code)));
  if (!match) {
    return open.length > 0 ? 'wrong' : 'expired';
  }
  await db
    .deleteFrom('signInLinks')
    .where('tokenHash', '=', match.tokenHash)
    .execute();
  return 'right';
}

/** Uses the code and its link up, and returns the address. */
export async function redeemCode(
  db: Database,
  {email, code}: {email: string; code: string},
  now: number,
): Promise<string> {
  await enforceLimit(db, CODES_PER_ADDRESS, email, now);
  const outcome = await withLock(db, `sign-in:${email}`, transaction =>
    tryCode(transaction, email, code, now),
  );
  if (outcome === 'expired') {
    throw expired('code');
  }
  if (outcome === 'wrong') {
    throw badRequest(
      'That code is not right. Check the email and try again.',
      'wrong_code',
    );
  }
  return email;
}

export async function forgetExpiredLinks(db: Database, now: number) {
  await db
    .deleteFrom('signInLinks')
    .where('expiresAt', '<', isoAt(now))
    .execute();
}
