import {useNavigation} from '@react-navigation/native';
import type {WorkoutRead} from '../../../api/workouts';
import {Banner} from '../../../components/Banner';
import {Spinner} from '../../../components/Loaded';
import {useIsOnline} from '../../../contexts/SessionContext';

/** Says what of this workout has not yet reached the server, or this phone. */
export function WorkoutBanners({
  sync,
  missingRoute,
  justFinished,
}: WorkoutRead & {justFinished?: boolean}) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  if (sync === 'parked') {
    return (
      <Banner
        tone="problem"
        message="The server did not accept this workout, or a change to it. It is kept on this phone."
        action={{label: 'See why', onPress: () => navigation.navigate('Sync')}}
      />
    );
  }
  if (missingRoute?.hasFailed) {
    return (
      <Banner
        icon="wifi"
        message="The map, splits and charts could not be loaded."
        action={{label: 'Try again', onPress: missingRoute.retry}}
      />
    );
  }
  if (justFinished && sync === 'waiting' && !isOnline) {
    return (
      <Banner
        tone="good"
        message="Saved on this phone. It will sync when you are back online."
      />
    );
  }
  return missingRoute ? <Spinner /> : null;
}
