import {useNavigation} from '@react-navigation/native';
import {Button} from '../../components/Button';

export function RecordButton({kind}: {kind?: 'outline'}) {
  const {navigate} = useNavigation();
  return (
    <Button
      label="Record a workout"
      kind={kind}
      icon="play"
      onPress={() =>
        navigate('Tabs', {screen: 'Record', params: {pane: 'start'}})
      }
    />
  );
}
