import {isoAt, SECOND_MS} from '@stridekin/core/clock';
import {sql} from 'kysely';
import type {Database} from '../../db/database';

export const HEARTBEAT_MS = 30 * SECOND_MS;

/** A killed instance leaves its sockets marked, so the mark also wears off. */
const PRESENCE_LASTS_MS = 2.5 * HEARTBEAT_MS;

/** Notes that these sessions are connected, and returns those that still exist. */
export async function markConnected(
  db: Database,
  tokenIds: string[],
  now: number,
): Promise<Set<string>> {
  const sessions = db
    .selectFrom('accessTokens')
    .select([
      'id',
      sql`true`.as('connected'),
      sql`${isoAt(now)}::timestamptz`.as('seenAt'),
    ])
    .where('id', '=', sql<string>`any(${tokenIds})`)
    .orderBy('id')
    .forKeyShare();
  const marked = await db
    .insertInto('socketPresence')
    .columns(['tokenId', 'connected', 'seenAt'])
    .expression(sessions)
    .onConflict(known =>
      known
        .column('tokenId')
        .doUpdateSet({connected: true, seenAt: isoAt(now)}),
    )
    .returning('tokenId')
    .execute();
  return new Set(marked.map(row => row.tokenId));
}

export async function markDisconnected(db: Database, tokenIds: string[]) {
  await db
    .updateTable('socketPresence')
    .set({connected: false})
    .where('tokenId', '=', sql<string>`any(${tokenIds})`)
    .execute();
}

/** A phone that was last seen before this is not reachable. */
export const reachableSince = (now: number) => isoAt(now - PRESENCE_LASTS_MS);

/** One row for the outer query's `users`, over all of that user's phones. */
export function presenceOfUser(since: string) {
  return sql<{reachable: boolean; lastOnlineAt: string | null}>`(
    select
      coalesce(bool_or(connected and seen_at > ${since}), false) as reachable,
      max(seen_at) as last_online_at
    from socket_presence join access_tokens on access_tokens.id = token_id
    where access_tokens.user_id = users.id
  )`;
}
