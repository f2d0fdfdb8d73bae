import {useNavigation} from '@react-navigation/native';
import {TIERS, type PaidTier, type Tier} from '@stridekin/core/tiers';
import {useState} from 'react';
import {useReceiptSender} from '../../api/billing';
import {useAthlete} from '../../contexts/AthleteContext';
import {useDevice} from '../../contexts/DeviceContext';
import {useNotice} from '../../contexts/NoticeContext';
import {Failure} from '../../tasks/Failure';
import {storeName, tierName} from './wording';

const covers = (held: Tier, wanted: Tier) =>
  TIERS.indexOf(held) >= TIERS.indexOf(wanted);

/** Buying and restoring. Once `needed` is held, it returns to what was locked. */
export function useCheckout(needed?: Tier) {
  const navigation = useNavigation();
  const showNotice = useNotice();
  const athlete = useAthlete();
  const {billing} = useDevice();
  const sender = useReceiptSender();
  /** Ordered, while the store waits for a parent's approval or for cash. */
  const [pendingTier, setPendingTier] = useState<PaidTier | null>(null);
  if (pendingTier === athlete.tier) {
    setPendingTier(null);
  }

  function announce(tier: Tier) {
    setPendingTier(null);
    showNotice(`You now have Stridekin ${tierName(tier)}.`);
    if (needed && covers(tier, needed) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function buy(tier: PaidTier) {
    const outcome = await billing.buy(tier, athlete.id);
    if (outcome.status === 'pending') {
      setPendingTier(tier);
    }
    const state =
      outcome.status === 'purchased' && (await sender.send(outcome.purchase));
    if (!state) {
      return;
    }
    if (state.tier === tier) {
      announce(tier);
    } else if (covers(state.tier, tier)) {
      showNotice(`${tierName(tier)} starts when your paid month is over.`);
    } else {
      setPendingTier(tier);
    }
  }

  async function restore() {
    const purchases = await billing.restore(athlete.id);
    let tier: Tier = 'free';
    let failure: unknown = new Failure(
      `No active subscription was found in ${storeName(billing.store)}.`,
    );
    for (const purchase of purchases) {
      try {
        tier = (await sender.send(purchase))?.tier ?? tier;
      } catch (refusal) {
        failure = refusal;
      }
    }
    if (tier !== 'free') {
      announce(tier);
    } else if (sender.waiting.get().length === 0) {
      throw failure;
    }
  }

  return {buy, restore, pendingTier};
}
