import {SECOND_MS} from '@stridekin/core/clock';
import {useState} from 'react';
import {
  useBillingState,
  useProducts,
  useReceiptSender,
} from '../../api/billing';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {NotLoaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {useAthlete} from '../../contexts/AthleteContext';
import {useDevice} from '../../contexts/DeviceContext';
import {useSession} from '../../contexts/SessionContext';
import {useObservable} from '../../hooks/useObservable';
import type {ScreenProps} from '../../navigation/routes';
import {PolicyLinks} from '../profile/policies/PolicyLinks';
import {BuyButton} from './BuyButton';
import {Offers} from './Offers';
import {saleIn} from './sale';
import {SubscriptionCard} from './SubscriptionCard';
import {TierTable} from './TierTable';
import {useCheckout} from './useCheckout';
import {renewalTerms, storeName, tierName} from './wording';

const WHILE_PENDING = {pollMs: 3 * SECOND_MS};

export function SubscriptionScreen({route}: ScreenProps<'Subscription'>) {
  const needed = route.params?.needed;
  const session = useSession();
  const {tier} = useAthlete();
  const {store} = useDevice().billing;
  const sender = useReceiptSender();
  const isConfirming = useObservable(sender.waiting).length > 0;
  const {buy, restore, pendingTier} = useCheckout(needed);
  const state = useBillingState(pendingTier ? WHILE_PENDING : {});
  const sale = saleIn(store, useProducts(), state.data);
  const [picked, pick] = useState(needed);

  const chosen = picked ?? (tier === 'free' ? 'lite' : tier);
  const subscription = state.data?.subscription;
  const isOwned =
    chosen === tier ||
    (subscription?.store === store && subscription.nextTier === chosen);
  const isOpen = sale.status === 'open';
  const canBuy = isOpen && !isOwned && !isConfirming && !pendingTier;
  const product = canBuy && sale.products.find(each => each.tier === chosen);
  const refresh = () => session.refresh();

  return (
    <Screen
      title="Subscription"
      subtitle={`You are on ${tierName(tier)}`}
      onRefresh={refresh}
      footer={
        product && <BuyButton {...product} onPress={() => buy(product.tier)} />
      }>
      {isConfirming && (
        <Banner
          icon="sync-alt"
          title="Confirming your purchase"
          message="Your payment went through, but we could not confirm it yet. We keep trying, and you will not pay twice."
          action={{label: 'Try now', onPress: sender.retry}}
        />
      )}
      {pendingTier && (
        <Banner
          icon="hourglass-half"
          title="Payment pending"
          message={`${tierName(pendingTier)} opens as soon as ${storeName(store)} has your payment. You need not wait here.`}
        />
      )}
      {subscription && <SubscriptionCard subscription={subscription} />}
      {sale.status === 'loading' && <NotLoaded {...state} part="Prices" />}
      {sale.status === 'unavailable' && (
        <Banner
          tone="warning"
          title="Subscriptions are unavailable"
          message="Nothing can be bought on this phone just now. All that you already have keeps working."
          action={{label: 'Check again', onPress: refresh}}
        />
      )}
      {isOpen && (
        <Offers products={sale.products} chosen={chosen} onChoose={pick} />
      )}
      <TierTable highlighted={isOpen ? chosen : tier} />
      {state.data?.stores.includes(store) && (
        <Button kind="quiet" label="Restore purchases" onPress={restore} />
      )}
      {isOpen && <AppText variant="small">{renewalTerms(store)}</AppText>}
      <PolicyLinks />
    </Screen>
  );
}
