import {useNavigation} from '@react-navigation/native';
import {ListRow} from '../../../components/ListRow';

export function ExportRow({detail}: {detail?: string}) {
  const {navigate} = useNavigation();
  return (
    <ListRow
      icon="download"
      title="Export your data"
      detail={detail}
      onPress={() => navigate('DataExport')}
    />
  );
}
