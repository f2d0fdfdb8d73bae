import {useNavigation} from '@react-navigation/native';
import type {Circle} from '@stridekin/core/api/circle';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {EmptyState} from '../../../components/EmptyState';
import {useAthlete} from '../../../contexts/AthleteContext';
import {useIsOnline} from '../../../contexts/SessionContext';
import {usePermission} from '../../../hooks/usePermission';
import {colors} from '../../../theme';
import {OpenAlertRows} from '../alerts/OpenAlertRows';
import {PermissionBanner} from '../PermissionBanner';
import {ContactRow} from './ContactRow';

const sharingLine = (isSharing: boolean) =>
  isSharing ? 'Live · tap for the map' : 'Not sharing now';

export function WatchingPane({circle}: {circle: Circle}) {
  const navigation = useNavigation();
  const {email} = useAthlete();
  const isOnline = useIsOnline();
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
          detail={
            isOnline
              ? sharingLine(athlete.sharing)
              : 'No news while you are offline'
          }
          style={isOnline && athlete.sharing && styles.live}
          onPress={() =>
            navigation.navigate('LiveView', {athleteId: athlete.id})
          }
          parting={{
            title: `Leave ${athlete.name}'s circle?`,
            message:
              'You stop seeing their location and getting their alerts. They are told, so that they do not count on you.',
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

const styles = StyleSheet.create({
  live: {backgroundColor: colors.paleGreen},
});
