import {StatusStrip} from '../../../components/StatusStrip';
import {useIsConnected} from '../../../contexts/CircleContext';
import {useOpenCircle} from '../useOpenCircle';
import {useSharing} from './useSharing';

export function SharingStrip() {
  const {shareId, isStopping, audience, hitch} = useSharing();
  const isConnected = useIsConnected();
  const openCircle = useOpenCircle();
  if (!shareId && (!isStopping || isConnected)) {
    return null;
  }
  const sharing = `Sharing location with ${audience}${hitch ? ` · ${hitch}` : ''}`;
  return (
    <StatusStrip
      icon="broadcast-tower"
      color={shareId ? 'teal' : 'rust'}
      label={
        shareId ? sharing : 'Stop pending · your last position is still visible'
      }
      onPress={() => openCircle('members')}
    />
  );
}
