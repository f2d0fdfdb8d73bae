import {sendReceipt} from '@stridekin/core/api/billing';
import type {PaidTier} from '@stridekin/core/tiers';
import {LOCAL_STORE} from '../../billing/localBilling';
import type {DemoAccount, DemoWorld} from '../DemoAccount';

export default async function seedTiers({app, ben, cleo}: DemoWorld) {
  async function subscribe({user, call}: DemoAccount, tier: PaidTier) {
    // The local store never renews, so they pay for a year.
    const order = {userId: user.id, tier, days: 365};
    const sale = await app.inject().post('/dev/store/buy').body(order);
    const {receipt} = sale.json<{receipt: string}>();
    await call(sendReceipt, {body: {store: LOCAL_STORE, receipt}});
  }
  await subscribe(ben, 'pro');
  await subscribe(cleo, 'lite');
}
