import {useNavigation} from '@react-navigation/native';
import {useOpenAlerts} from '../../../api/alerts';
import {StatusStrip} from '../../../components/StatusStrip';
import {useAthlete} from '../../../contexts/AthleteContext';
import {useCircleTasks} from '../../../contexts/CircleContext';
import {useObservable} from '../../../hooks/useObservable';
import {useSosProgress} from './useSosProgress';

function StripFor({id}: {id: string}) {
  const navigation = useNavigation();
  const {description, report} = useSosProgress(id);
  if (!description || report.data?.status === 'cancelled') {
    return null;
  }
  const cause = report.data?.cause === 'overdue' ? 'Overdue' : 'SOS';
  return (
    <StatusStrip
      icon="exclamation-triangle"
      color="red"
      label={`${cause} · ${description.title}`}
      onPress={() => navigation.navigate('Sos', {id})}
    />
  );
}

export function SosStrip() {
  const {sos, cancelling} = useObservable(useCircleTasks().sos.state);
  const {id: ownId} = useAthlete();
  const open = useOpenAlerts()?.find(alert => alert.athlete.id === ownId);
  const id = sos?.id ?? cancelling[0] ?? open?.id;
  return id ? <StripFor id={id} /> : null;
}
