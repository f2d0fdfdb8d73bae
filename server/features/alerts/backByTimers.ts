import type {ClientFrameOf, ServerFrame} from '@stridekin/core/api/socket';
import {newerPosition, positionIn} from '@stridekin/core/circle/position';
import {isoAt} from '@stridekin/core/clock';
import type {Insertable} from 'kysely';
import type {Database} from '../../db/database';
import type {Tables} from '../../db/tables';
import {withCircleLock} from '../circle/lock';
import type {Sender} from '../socket/Connection';
import {signalChange} from '../socket/signals';
import {cancelAlert, idTaken, moveAlert} from './alerts';

async function findOwnTimer(db: Database, userId: string, id: string) {
  const timer = await db
    .selectFrom('backByTimers')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (timer && timer.userId !== userId) {
    throw idTaken();
  }
  return timer;
}

async function saveTimer(
  db: Database,
  timer: Insertable<Tables['backByTimers']>,
): Promise<ServerFrame> {
  await db
    .insertInto('backByTimers')
    .values(timer)
    .onConflict(known => known.column('id').doUpdateSet(timer))
    .execute();
  const {id, revision, state} = timer;
  return {type: 'timer:ack', id, revision, state};
}

/** Sets or extends a timer. Repeats bring a new position, to its alert too. */
export function setTimer(
  db: Database,
  sender: Sender,
  frame: ClientFrameOf<'timer:set'>,
  now: number,
): Promise<ServerFrame> {
  const {id, revision, dueAt, sentAt = now} = frame;
  const reported = positionIn(frame, now);
  return withCircleLock(db, sender.userId, async transaction => {
    const known = await findOwnTimer(transaction, sender.userId, id);
    if (known?.alertId && reported) {
      await moveAlert(transaction, known.alertId, reported, now);
    }
    if (known && (known.state !== 'running' || known.revision > revision)) {
      return {
        type: 'timer:ack',
        id,
        revision: known.revision,
        state: known.state,
      };
    }
    if (known?.revision !== revision) {
      await signalChange(transaction, 'circle', [sender.userId]);
    }
    const kept = known?.position ?? null;
    const position = reported ? newerPosition(kept, reported) : kept;
    return saveTimer(transaction, {
      ...sender,
      id,
      revision,
      state: 'running',
      dueAt: isoAt(Math.max(0, now + dueAt - sentAt)),
      position: position && JSON.stringify(position),
    });
  });
}

/** The athlete is back. If the timer has fired, its alert is cancelled too. */
export function cancelTimer(
  db: Database,
  sender: Sender,
  id: string,
  now: number,
): Promise<ServerFrame> {
  return withCircleLock(db, sender.userId, async transaction => {
    const known = await findOwnTimer(transaction, sender.userId, id);
    if (known?.alertId) {
      await cancelAlert(transaction, sender.userId, known.alertId, now);
    }
    await signalChange(transaction, 'circle', [sender.userId]);
    return saveTimer(transaction, {
      ...sender,
      id,
      revision: known?.revision ?? 0,
      state: 'cancelled',
      dueAt: isoAt(now),
      position: null,
    });
  });
}
