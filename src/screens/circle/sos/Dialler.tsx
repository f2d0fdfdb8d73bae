import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {useDevice} from '../../../contexts/DeviceContext';

/** Mobile phones treat it as an emergency call in every country. */
const EMERGENCY_NUMBER = '112';
const LABEL = 'Call emergency services';

/** Opens the phone's dialler, which leaves placing the call to the user. */
export function Dialler({
  kind = 'outline',
}: {
  kind?: 'disc' | 'outline' | 'danger';
}) {
  const {links} = useDevice();
  const dial = () => links.openExternal(`tel:${EMERGENCY_NUMBER}`);
  return kind === 'disc' ? (
    <IconButton icon="phone-alt" disc="white" label={LABEL} onPress={dial} />
  ) : (
    <Button icon="phone-alt" kind={kind} label={LABEL} onPress={dial} />
  );
}
