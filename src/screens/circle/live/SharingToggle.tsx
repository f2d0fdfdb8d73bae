import {ToggleRow} from '../../../components/forms/ToggleRow';
import {useCircleTasks} from '../../../contexts/CircleContext';
import {usePermission} from '../../../hooks/usePermission';
import {Failure} from '../../../tasks/Failure';
import {cardSurface} from '../../../theme';
import {PermissionBanner} from '../PermissionBanner';
import {useSharing} from './useSharing';

export function SharingToggle() {
  const {sharing} = useCircleTasks();
  const {shareId, isStopping, memberCount} = useSharing();
  const location = usePermission('location');

  async function start() {
    if ((await location.request()) === 'denied') {
      throw new Failure("Allow location in your phone's settings to share it.");
    }
    sharing.start();
  }

  return (
    <>
      <ToggleRow
        title="Share my live location"
        detail={
          isStopping
            ? 'Stop pending: your last position stays visible until this phone is online'
            : 'Every 30 seconds, signal permitting'
        }
        value={shareId !== undefined}
        onChange={isOn => (isOn ? start() : sharing.stop(shareId))}
        style={cardSurface}
      />
      {memberCount !== 0 && (
        <PermissionBanner
          permission={location}
          allowLabel="Allow location"
          message="Without location, your circle cannot see where you are, even in an SOS."
        />
      )}
    </>
  );
}
