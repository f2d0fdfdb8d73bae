import {Banner} from '../../components/Banner';
import {useIsOnline} from '../../contexts/SessionContext';

/** Shows while the phone is offline. `to` is what cannot be done until then. */
export function NeedsConnection({to}: {to: string}) {
  return useIsOnline() ? null : (
    <Banner icon="wifi" message={`You are offline. Connect to ${to}.`} />
  );
}
