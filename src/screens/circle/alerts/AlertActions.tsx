import {useNavigation} from '@react-navigation/native';
import {useAlertAnswer} from '../../../api/alerts';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Inline} from '../../../components/Inline';
import {useAthlete} from '../../../contexts/AthleteContext';
import {useSession} from '../../../contexts/SessionContext';
import {useObservable} from '../../../hooks/useObservable';
import {Dialler} from '../sos/Dialler';
import type {KnownAlert} from './AlertDetails';

function Offer({alert}: {alert: KnownAlert}) {
  const {id: ownId} = useAthlete();
  const {offerState, answer} = useAlertAnswer(alert);
  const isListed = alert.recipients?.some(member => member.id === ownId);

  if (isListed || offerState === 'delivered') {
    return <Banner tone="good" message="You answered that you are on it." />;
  }
  if (offerState === 'waiting') {
    return (
      <Banner tone="warning" message="Your answer is not delivered yet." />
    );
  }
  return (
    <Button
      icon="hands-helping"
      label="I'm on it"
      onPress={() => answer(true)}
    />
  );
}

interface AlertActionsProps {
  alert: KnownAlert;
  /** Given when the alert covers the app, and must make way. */
  onClose?(): unknown;
}

export function AlertActions({alert, onClose}: AlertActionsProps) {
  const navigation = useNavigation();
  const {onboarded} = useAthlete();
  // An alarm also covers sign-in and onboarding, which lead to no conversation.
  const canReply = useObservable(useSession().token) !== null && onboarded;
  const isCancelled = alert.status === 'cancelled';

  function reply() {
    navigation.navigate('Conversation', {contactId: alert.athlete.id});
    return onClose?.();
  }

  return (
    <>
      {!isCancelled && (
        <>
          <Offer alert={alert} />
          <Dialler />
        </>
      )}
      <Inline>
        {canReply && (
          <Button
            fill
            kind={isCancelled ? 'outline' : 'quiet'}
            icon="comment"
            label="Reply"
            onPress={reply}
          />
        )}
        {onClose && (
          <Button
            fill
            kind={isCancelled ? 'primary' : 'quiet'}
            icon="times"
            label="Close"
            onPress={onClose}
          />
        )}
      </Inline>
    </>
  );
}
