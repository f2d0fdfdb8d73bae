import type {Contact} from '@stridekin/core/api/circle';
import {useOpenAlerts} from '../../../api/alerts';
import {useSendMessage} from '../../../api/inbox';
import {Chip} from '../../../components/Chips';
import {Inline} from '../../../components/Inline';
import {useNotice} from '../../../contexts/NoticeContext';

const CHEERS = [
  {label: 'Keep going!', icon: 'fire'},
  {label: 'Nearly there!', icon: 'flag-checkered'},
] as const;

/** One-tap notes, which are not offered for someone who may be in trouble. */
export function Cheers({athlete}: {athlete: Contact}) {
  const sendMessage = useSendMessage();
  const showNotice = useNotice();
  const alerts = useOpenAlerts();

  async function cheer(text: string) {
    await sendMessage(athlete, text);
    showNotice(`Your cheer is on its way to ${athlete.name}.`);
  }

  if (alerts?.some(alert => alert.athlete.id === athlete.id)) {
    return null;
  }
  return (
    <Inline wrap role="group" aria-label="Send a cheer">
      {CHEERS.map(({label, icon}) => (
        <Chip
          key={label}
          label={label}
          icon={icon}
          onPress={() => cheer(label)}
        />
      ))}
    </Inline>
  );
}
