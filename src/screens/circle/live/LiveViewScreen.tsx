import type {LiveView} from '@stridekin/core/api/circle';
import {ACTIVITY_NAMES} from '@stridekin/core/workout/activity';
import {useLiveView} from '../../../api/circle';
import {Banner} from '../../../components/Banner';
import {EmptyState} from '../../../components/EmptyState';
import {IconButton} from '../../../components/IconButton';
import {Loaded} from '../../../components/Loaded';
import {Screen} from '../../../components/Screen';
import {useIsConnected} from '../../../contexts/CircleContext';
import type {ScreenProps} from '../../../navigation/routes';
import {OpenAlertRows} from '../alerts/OpenAlertRows';
import {PositionMap} from '../PositionMap';
import {Cheers} from './Cheers';

function Whereabouts({view, onWrite}: {view: LiveView; onWrite(): void}) {
  const {athlete, sharing, position} = view;
  if (!sharing) {
    return (
      <EmptyState
        icon="eye-slash"
        title="Not sharing now"
        message={`The map appears here when ${athlete.name} shares their location.`}
        action={{label: 'Write to them', onPress: onWrite}}
      />
    );
  }
  if (!position) {
    return (
      <EmptyState
        icon="satellite-dish"
        title="Waiting for a position"
        message="Sharing is on, but their phone has not sent one yet."
      />
    );
  }
  return (
    <>
      <PositionMap name={athlete.name} position={position} />
      <Cheers athlete={athlete} />
    </>
  );
}

function activityLine({sharing, activity}: LiveView) {
  if (activity) {
    return `${ACTIVITY_NAMES[activity]} in progress`;
  }
  return sharing ? 'Not in a workout' : undefined;
}

export function LiveViewScreen({route, navigation}: ScreenProps<'LiveView'>) {
  const {athleteId} = route.params;
  const live = useLiveView(athleteId);
  const isConnected = useIsConnected();
  const write = () =>
    navigation.navigate('Conversation', {contactId: athleteId});

  if (live.error?.status === 404) {
    return (
      <Screen title="Live View">
        <EmptyState
          icon="user-slash"
          title="You are no longer in this circle"
          message="Ask for a new invite to see their location again."
          action={{label: 'Go back', onPress: navigation.goBack}}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={live.data?.athlete.name ?? 'Live View'}
      subtitle={live.data && activityLine(live.data)}
      onRefresh={live.refresh}
      actions={
        <IconButton icon="comment" label="Send a message" onPress={write} />
      }>
      <Loaded query={live}>
        {view => (
          <>
            <OpenAlertRows athletes={[view.athlete]} />
            {!isConnected && (
              <Banner
                tone="warning"
                icon="wifi"
                message="You have no connection, so there may be a newer position."
              />
            )}
            <Whereabouts view={view} onWrite={write} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
