import {useNavigation} from '@react-navigation/native';
import {StatusStrip} from '../../../components/StatusStrip';
import {useOwnAlertIds, useSosProgress} from './useSosProgress';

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
  const [id] = useOwnAlertIds();
  return id ? <StripFor id={id} /> : null;
}
