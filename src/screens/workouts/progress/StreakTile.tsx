import {useNavigation} from '@react-navigation/native';
import {plural} from '@stridekin/core/text';
import {useRecords} from '../../../api/progress';
import {StatTile} from '../../../components/StatTile';

export function StreakTile() {
  const navigation = useNavigation();
  const {data} = useRecords();
  return (
    <StatTile
      icon="fire"
      iconColor="orange"
      value={data ? plural(data.streakWeeks, 'week') : '–'}
      label="Streak"
      onPress={() => navigation.navigate('Progress')}
    />
  );
}
