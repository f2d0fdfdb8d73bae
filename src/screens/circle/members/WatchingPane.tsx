import {useNavigation} from '@react-navigation/native';
import type {Circle} from '@stridekin/core/api/circle';
import {AppText} from '../../../components/AppText';
import {EmptyState} from '../../../components/EmptyState';
import {Pill} from '../../../components/Pill';
import {useAthlete} from '../../../contexts/AthleteContext';
import {usePermission} from '../../../hooks/usePermission';
import {OpenAlertRows} from '../alerts/OpenAlertRows';
import {PermissionBanner} from '../PermissionBanner';
import {ContactRow} from './ContactRow';

export function WatchingPane({circle}: {circle: Circle}) {
  const navigation = useNavigation();
  const {email} = useAthlete();
  const notifications = usePermission('notifications');

  if (circle.watching.length === 0) {
    return (
      <EmptyState
        icon="binoculars"
        title="You watch over no one yet"
        message={`Ask a runner to invite ${email} to their circle.`}
      />
    );
  }
  return (
    <>
      <OpenAlertRows athletes={circle.watching} />
      <PermissionBanner
        permission={notifications}
        allowLabel="Allow notifications"
        message="Without notifications, an SOS is easy to miss."
      />
      {circle.watching.map(athlete => (
        <ContactRow
          key={athlete.id}
          contact={athlete}
          detail={athlete.sharing ? 'Tap for the map' : 'Not sharing now'}
          trailing={athlete.sharing && <Pill label="Live" color="paleGreen" />}
          onPress={() =>
            navigation.navigate('LiveView', {athleteId: athlete.id})
          }
          parting={{
            title: `Leave ${athlete.name}'s circle?`,
            message: 'You stop seeing their location and getting their alerts.',
            confirmLabel: 'Leave circle',
          }}
        />
      ))}
      <AppText variant="caption" center>
        While Stridekin is closed, alerts reach you only by email, at {email}.
      </AppText>
    </>
  );
}
