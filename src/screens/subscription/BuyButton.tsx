import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {useAthlete} from '../../contexts/AthleteContext';
import {useIsOnline} from '../../contexts/SessionContext';
import type {Product} from '../../device/billing';
import {tierName} from './wording';

interface BuyButtonProps extends Product {
  onPress(): Promise<void>;
}

export function BuyButton({tier, price, onPress}: BuyButtonProps) {
  const isOnline = useIsOnline();
  const verb = useAthlete().tier === 'free' ? 'Subscribe' : 'Switch';
  return (
    <>
      <Button
        label={`${verb} to ${tierName(tier)}`}
        disabled={!isOnline}
        onPress={onPress}
      />
      <AppText variant="caption" center>
        {isOnline
          ? `${price} a month. Renews until you cancel.`
          : 'You are offline. Connect to subscribe.'}
      </AppText>
    </>
  );
}
