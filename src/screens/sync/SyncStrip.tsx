import {useNavigation} from '@react-navigation/native';
import {SECOND_MS} from '@stridekin/core/clock';
import {plural} from '@stridekin/core/text';
import {useSyncState} from '../../api/useSyncState';
import {StatusStrip} from '../../components/StatusStrip';
import {useNow} from '../../hooks/useTime';

// A write that goes straight through should not make the screen jump.
const SLOW_MS = 3 * SECOND_MS;

/** Shows only when there is something to know: offline, slow or refused. */
export function SyncStrip() {
  const {isOnline, waiting, parked} = useSyncState();
  const now = useNow(SLOW_MS);
  const navigation = useNavigation();
  const open = () => navigation.navigate('Sync');
  const unsent = plural(waiting.length, 'change');

  if (parked.length > 0) {
    return (
      <StatusStrip
        icon="exclamation-circle"
        color="rust"
        label={`${plural(parked.length, 'change')} could not be synced`}
        onPress={open}
      />
    );
  }
  if (!isOnline) {
    const label =
      waiting.length > 0 ? `Offline · ${unsent} to sync` : 'Offline';
    return (
      <StatusStrip icon="wifi" color="muted" label={label} onPress={open} />
    );
  }
  if (waiting.some(write => now - write.queuedAt > SLOW_MS)) {
    const label = `Syncing ${unsent}`;
    return (
      <StatusStrip icon="sync" color="muted" label={label} onPress={open} />
    );
  }
  return null;
}
