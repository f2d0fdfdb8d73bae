import {Screen} from '../../components/Screen';
import {useAthlete} from '../../contexts/AthleteContext';
import {TierTable} from './TierTable';

export function SubscriptionScreen() {
  return (
    <Screen title="Subscription">
      <TierTable highlighted={useAthlete().tier} />
    </Screen>
  );
}
