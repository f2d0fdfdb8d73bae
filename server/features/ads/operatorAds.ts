import type {Ad} from '@stridekin/core/api/ads';
import type {Database} from '../../db/database';

export function operatorAds(db: Database) {
  return db.selectFrom('ads').selectAll().orderBy('id').execute();
}

export async function addAd(db: Database, ad: Ad): Promise<number> {
  const {id} = await db
    .insertInto('ads')
    .values(ad)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** False when there is no such ad. */
export async function removeAd(db: Database, id: number): Promise<boolean> {
  const result = await db
    .deleteFrom('ads')
    .where('id', '=', id)
    .executeTakeFirst();
  return result.numDeletedRows > 0;
}
