import type {Position} from '@stridekin/core/api/circle';
import type {ClientFrameOf, ServerFrame} from '@stridekin/core/api/socket';
import {positionIn} from '@stridekin/core/circle/position';
import {isoAt} from '@stridekin/core/clock';
import {sql, type Expression} from 'kysely';
import type {Database} from '../../db/database';
import {memberIdsOf} from '../circle/contacts';
import {batched} from '../socket/batched';
import type {Sender} from '../socket/Connection';
import {frameSignal} from '../socket/signals';
import {startShare} from './shares';

interface Report extends Sender {
  shareId?: string;
  position: Position;
  receivedAt: string;
  /** What the members get. */
  frame: ServerFrame;
}

/** True for a row whose `position` is missing or was not taken after this one. */
export const isOlderThan = (
  position: Position | Expression<unknown>,
) => sql<boolean>`(
  position is null
  or (position ->> 'at')::timestamptz <= (${position}::jsonb ->> 'at')::timestamptz
)`;

/** Stores and fans out in one statement. Returns the reports that were news. */
async function relay(db: Database, reports: Report[]) {
  const column = (name: keyof Report) => reports.map(report => report[name]);
  const members = memberIdsOf(db, sql.ref<string>('report.athleteId'));
  // Commits that notify take turns. If positions waited for the disk, alerts
  // would queue behind them, and a lost position is replaced in 30 s anyway.
  const {rows} = await sql<{turn: number}>`
    with report as (
      select distinct on (athlete_id, share_id) * from unnest(
        ${column('userId')}::uuid[], ${column('shareId')}::uuid[],
        ${column('position')}::jsonb[], ${column('frame')}::json[]
      ) with ordinality as sent (athlete_id, share_id, fix, frame, turn)
      order by athlete_id, share_id, fix ->> 'at' desc
    )
    update live_sessions set position = fix, activity = frame ->> 'activity'
    from report
    where user_id = athlete_id and active and id = coalesce(share_id, id)
      and ${isOlderThan(sql.ref('fix'))}
    returning turn, ${frameSignal(sql.ref('frame'), members)},
      set_config('synchronous_commit', 'off', true)
  `.execute(db);
  return new Set(rows.map(({turn}) => reports[turn - 1]));
}

/** Starts a share, named after the session, for senders who have never had one. */
async function startFirstShares(db: Database, reports: Report[]) {
  await sql`
    insert into live_sessions (id, user_id, token_id, active, started_at)
    select id, user_id, id, true, ${reports[0]?.receivedAt}
    from access_tokens token
    where id = any(${reports.map(report => report.tokenId)})
      and not exists (select from live_sessions where user_id = token.user_id)
    on conflict do nothing
  `.execute(db);
}

/** Returns the handler of `live:position`, the busiest frame there is. */
export function positionRelay(db: Database) {
  const store = batched((reports: Report[]) => relay(db, reports));
  const startFirstShare = batched((reports: Report[]) =>
    startFirstShares(db, reports),
  );

  return async (
    sender: Sender,
    {shareId, activity = null, ...fix}: ClientFrameOf<'live:position'>,
    now: number,
  ): Promise<ServerFrame | void> => {
    const position = positionIn(fix, now);
    if (!position) {
      return;
    }
    const {userId} = sender;
    const frame = {type: fix.type, userId, activity, ...position};
    const report = {
      ...sender,
      shareId,
      position,
      frame,
      receivedAt: isoAt(now),
    };
    if ((await store(report)).has(report)) {
      return;
    }
    // Either the fix is old, or its share has stopped or is yet to start.
    const answer = shareId
      ? await startShare(db, sender, shareId, now)
      : await startFirstShare(report);
    await store(report);
    return answer;
  };
}
