import {getBilling, type Subscription} from '@stridekin/core/api/billing';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Pill} from '../../components/Pill';
import {useAthlete} from '../../contexts/AthleteContext';
import {useDevice} from '../../contexts/DeviceContext';
import {useDialogs} from '../../contexts/DialogContext';
import {useSession} from '../../contexts/SessionContext';
import {describeSubscription, storeName, tierName} from './wording';

const STATUSES = {
  renewing: {
    label: 'Active',
    color: 'paleGreen',
    action: 'Cancel subscription',
  },
  cancelled: {label: 'Cancelled', color: 'track', action: 'Keep subscription'},
  grace: {label: 'Payment due', color: 'paleAmber', action: 'Update payment'},
  on_hold: {label: 'Payment due', color: 'paleAmber', action: 'Update payment'},
} as const;

/** Only the store that sold a subscription can end or mend it. */
function ManageButton({subscription}: {subscription: Subscription}) {
  const session = useSession();
  const {billing} = useDevice();
  const {confirm} = useDialogs();
  const {status, store, tier} = subscription;

  const confirmCancelling = () =>
    confirm({
      title: `Cancel ${tierName(tier)}?`,
      message: `You keep ${tierName(tier)} until the paid month is over, and no workout is deleted. You finish cancelling in ${storeName(store)}.`,
      confirmLabel: 'Continue to cancel',
      cancelLabel: `Keep ${tierName(tier)}`,
    });

  async function openStore() {
    if (status !== 'renewing' || (await confirmCancelling())) {
      await billing.cancel(session.userId);
      await session.refresh(getBilling);
    }
  }

  if (store !== billing.store) {
    return (
      <AppText variant="caption">
        You subscribed through {storeName(store)}, so change or cancel it there.
      </AppText>
    );
  }
  return (
    <Button
      kind="outline"
      label={STATUSES[status].action}
      onPress={openStore}
    />
  );
}

export function SubscriptionCard({subscription}: {subscription: Subscription}) {
  const {timeZone} = useAthlete();
  const {label, color} = STATUSES[subscription.status];
  return (
    <Card
      title={`Stridekin ${tierName(subscription.tier)}`}
      aside={<Pill label={label} color={color} />}>
      <AppText variant="caption">
        {describeSubscription(subscription, timeZone)}
      </AppText>
      <ManageButton subscription={subscription} />
    </Card>
  );
}
