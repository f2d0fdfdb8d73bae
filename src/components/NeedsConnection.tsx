import {useIsOnline} from '../contexts/SessionContext';
import {Banner} from './Banner';

/** Shows while the phone is offline. `to` is what cannot be done until then. */
export function NeedsConnection({to}: {to: string}) {
  return useIsOnline() ? null : (
    <Banner icon="wifi" message={`You are offline. Connect to ${to}.`} />
  );
}
