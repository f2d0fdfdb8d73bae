import {addDays} from '../../core/calendar';
import {formatDate} from '../../core/dateText';
import {expect, test, today} from './support/fixtures';

const inAMonth = () => formatDate(addDays(today(), 30), 'withYear');
const adOn = phone => phone.page.getByRole('group', {name: 'Advertisement'});

let athlete, phone;
test.beforeEach(async ({newAthlete, openPhone}) => {
  athlete = await newAthlete();
  phone = await openPhone(athlete);
});

async function openSubscription() {
  await expect(phone.page.getByRole('tab', {name: 'Home'})).toBeVisible();
  await phone.openLink('stridekin://subscription');
}

/** A sale that neither the phone nor the server hears of. */
async function buyInStore(tier) {
  const {body} = await athlete.post('/dev/store/buy', {
    userId: athlete.id,
    tier,
  });
  return {store: 'local', receipt: body.receipt};
}

test('an ad leads to the tiers, and buying one ends the ads', async () => {
  await expect(adOn(phone).getByText('Ad', {exact: true})).toBeVisible();
  await adOn(phone).scrollIntoViewIfNeeded();
  await phone.inspect('ad');
  for (const tab of ['Record', 'Circle']) {
    await phone.openTab(tab);
    await expect(adOn(phone)).toBeHidden();
  }
  await phone.openTab('Home');
  await phone.tap('Compare tiers');
  await expect(
    phone.text('€3.99 a month. Renews until you cancel.'),
  ).toBeVisible();
  await phone.inspect('subscription-free');

  await phone.tap('Subscribe to Lite');
  await expect(phone.text('You are on Lite')).toBeVisible();
  await expect(phone.text(`Renews on ${inAMonth()}.`)).toBeVisible();
  await phone.choose('Pro, €8.99 a month');
  await phone.inspect('subscription-lite');
  await phone.tap('Switch to Pro');
  await expect(phone.text('You are on Pro')).toBeVisible();

  await phone.tap('Back');
  await expect(phone.heading('Subscription')).toBeHidden();
  await expect(adOn(phone)).toBeHidden();
});

test('cancelling keeps the tier until the paid month ends', async () => {
  await openSubscription();
  await phone.tap('Subscribe to Lite');
  await phone.tap('Cancel subscription');
  await phone.answer('Continue to cancel');
  await expect(phone.text(`Ends on ${inAMonth()}.`)).toBeVisible();
  await expect(phone.text('You are on Lite')).toBeVisible();
  await phone.inspect('subscription-cancelled');

  await phone.tap('Development tools');
  await phone.tap('Expire now');
  await phone.tap('Development tools');
  await expect(phone.text('You are on Free')).toBeVisible();
  await phone.relaunch();
  await expect(adOn(phone)).toBeVisible();
});

test('restoring finds what the store has, and says when that is nothing', async () => {
  await openSubscription();
  await phone.tap('Restore purchases');
  await expect(phone.text(/^No active subscription was found/)).toBeVisible();

  await buyInStore('pro');
  await phone.tap('Restore purchases');
  await expect(phone.text('You are on Pro')).toBeVisible();
});

test('a pending payment opens the tier when it clears', async () => {
  await phone.page.route('**/dev/store/buy', call =>
    call.fulfill({json: {status: 'pending'}}),
  );
  await openSubscription();
  await phone.tap('Subscribe to Lite');
  await expect(phone.text('Payment pending')).toBeVisible();
  await expect(phone.button('Subscribe to Lite')).toBeHidden();
  await phone.inspect('subscription-pending');

  await athlete.post('/billing/receipts', await buyInStore('lite'));
  await expect(phone.text('You are on Lite')).toBeVisible();
  await expect(phone.text('Payment pending')).toBeHidden();
});

test('a purchase that the server missed is confirmed later', async () => {
  await phone.page.route('**/billing/receipts', call =>
    call.fulfill({status: 408}),
  );
  await openSubscription();
  await phone.tap('Subscribe to Lite');
  await expect(phone.text('Confirming your purchase')).toBeVisible();
  await expect(phone.button('Subscribe to Lite')).toBeHidden();
  await phone.inspect('subscription-confirming');

  await phone.page.unrouteAll({behavior: 'wait'});
  await phone.skipTime(60_000);
  await expect(phone.text('You are on Lite')).toBeVisible();
  await expect(phone.text('Confirming your purchase')).toBeHidden();
});

test('a failed payment is named, with the way to mend it', async () => {
  await athlete.post('/billing/receipts', await buyInStore('pro'));
  await athlete.post('/dev/store/events', {
    userId: athlete.id,
    event: 'decline',
  });
  await openSubscription();
  await expect(phone.text(`by ${inAMonth()} to keep Pro.`)).toBeVisible();
  await expect(phone.button(/ to Lite$/)).toBeHidden();
  await phone.inspect('subscription-grace');
  await phone.tap('Update payment');
  await expect(phone.text(`Renews on ${inAMonth()}.`)).toBeVisible();
});

test('nothing is sold offline, without a verifier, or on top of another store', async () => {
  const serverSays = async json => {
    await phone.page.route('**/api/billing', call => call.fulfill({json}));
    await phone.setOnline(false);
    await phone.setOnline(true);
  };
  await openSubscription();
  await expect(phone.button('Subscribe to Lite')).toBeEnabled();
  await phone.setOnline(false);
  await expect(phone.button('Subscribe to Lite')).toBeDisabled();

  await serverSays({tier: 'free', subscription: null, stores: ['play']});
  await expect(phone.text('Subscriptions are unavailable')).toBeVisible();
  await expect(phone.button('Subscribe to Lite')).toBeHidden();
  await phone.inspect('subscription-unavailable');

  const {body} = await athlete.post(
    '/billing/receipts',
    await buyInStore('pro'),
  );
  await serverSays({
    ...body,
    subscription: {...body.subscription, store: 'play'},
  });
  await expect(phone.text(/^You subscribed through Google Play/)).toBeVisible();
  await expect(phone.page.getByRole('radiogroup')).toBeHidden();
});
