import type {Database} from './database';

declare module './tables' {
  interface Tables {
    appliedChanges: {userId: string; id: string};
  }
}

/**
 * Notes a change's id in the transaction that applies it. False for a repeat,
 * which may come late and would then undo a newer change.
 */
export async function isFirstArrival(
  db: Database,
  userId: string,
  changeId: string | undefined,
): Promise<boolean> {
  if (changeId === undefined) {
    return true;
  }
  const inserted = await db
    .insertInto('appliedChanges')
    .values({userId, id: changeId})
    .onConflict(known => known.doNothing())
    .returning('id')
    .executeTakeFirst();
  return inserted !== undefined;
}
