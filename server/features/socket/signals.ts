import type {ServerFrame, ServerFrameOf} from '@stridekin/core/api/socket';
import {sql, type Expression} from 'kysely';
import type {Database} from '../../db/database';

/** Also named by the trigger in the circle's migration. */
export const SIGNAL_CHANNEL = 'circle';

/** What instances tell each other. A signal may be missed; an inbox row cannot. */
export type Signal =
  | {kind: 'inbox'; items: {id: string; userId: string}[]}
  | {kind: 'frame'; userIds: string[]; frame: ServerFrame}
  | {kind: 'revoked'; userId: string; tokenId: string};

/** Given a transaction, the signal goes out only if that commits. */
export async function signal(db: Database, content: Signal): Promise<void> {
  const text = JSON.stringify(content);
  await sql`select pg_notify(${SIGNAL_CHANNEL}, ${text})`.execute(db);
}

export function signalChange(
  db: Database,
  topic: ServerFrameOf<'changed'>['topic'],
  userIds: string[],
) {
  return signal(db, {kind: 'frame', userIds, frame: {type: 'changed', topic}});
}

/** A frame's signal as part of another statement, for a query of user ids. */
export function frameSignal(
  frame: Expression<ServerFrame>,
  userIds: Expression<unknown>,
) {
  return sql`pg_notify(${SIGNAL_CHANNEL}, json_build_object(
    'kind', 'frame',
    'userIds', array${userIds},
    'frame', ${frame}
  )::text)`;
}
