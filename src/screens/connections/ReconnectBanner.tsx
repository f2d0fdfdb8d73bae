import {useNavigation} from '@react-navigation/native';
import {useSportsWatchLink} from '../../api/imports';
import {Banner} from '../../components/Banner';

/** Shows while the link is expired. By default it leads to Connections. */
export function ReconnectBanner({onReconnect}: {onReconnect?(): unknown}) {
  const navigation = useNavigation();
  const {data: link} = useSportsWatchLink();
  if (link?.status !== 'expired') {
    return null;
  }
  const onPress = onReconnect ?? (() => navigation.navigate('Connections'));
  return (
    <Banner
      tone="warning"
      icon="unlink"
      title="Your sports-watch link has expired"
      message="New workouts cannot come in until you reconnect."
      action={{label: 'Reconnect', onPress}}
    />
  );
}
