import {notifyOfPurchase} from '@stridekin/core/api/billing';
import {fillPath} from '@stridekin/core/api/endpoint';
import {idField} from '@stridekin/core/api/fields';
import {PAID_TIERS} from '@stridekin/core/billing/products';
import type {FastifyInstance} from 'fastify';
import {z} from 'zod';
import {LOCAL_STORE} from '../../billing/localBilling';
import {
  afterEvent,
  newPurchase,
  STORE_EVENTS,
  type LocalPurchase,
} from '../../billing/localPurchases';

const customer = z.object({userId: idField});
const order = customer.extend({
  tier: z.enum(PAID_TIERS),
  days: z.int().default(30),
});
const happening = customer.extend({event: z.enum(STORE_EVENTS)});

/** The local store. Like a real one, it keeps its own books and notifies us. */
export default async function storeRoutes(app: FastifyInstance) {
  const {pool, services} = app;
  await pool.query(`create table if not exists local_store (
    user_id uuid primary key references users on delete cascade,
    purchase jsonb not null
  )`);

  async function purchasesOf(userId: string) {
    const {rows} = await pool.query<{purchase: LocalPurchase}>(
      'select purchase from local_store where user_id = $1',
      [userId],
    );
    return rows.map(row => row.purchase);
  }

  async function save(purchase: LocalPurchase) {
    await pool.query(
      `insert into local_store values ($1, $2)
       on conflict (user_id) do update set purchase = $2`,
      [purchase.buyerId, purchase],
    );
  }

  app.post('/store/buy', async ({body}) => {
    const purchase = newPurchase(order.parse(body), services.clock.now());
    await save(purchase);
    return {status: 'purchased', receipt: JSON.stringify(purchase)};
  });

  app.post('/store/receipts', async ({body}) => {
    const purchases = await purchasesOf(customer.parse(body).userId);
    return purchases.map(purchase => JSON.stringify(purchase));
  });

  app.post('/store/events', async ({body}) => {
    const {userId, event} = happening.parse(body);
    for (const before of await purchasesOf(userId)) {
      const purchase = afterEvent(before, event, services.clock.now());
      await save(purchase);
      await app.inject({
        method: notifyOfPurchase.method,
        url: fillPath(notifyOfPurchase.path, {store: LOCAL_STORE}),
        payload: purchase,
      });
    }
    return {};
  });
}
