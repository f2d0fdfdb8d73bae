import {useNavigation} from '@react-navigation/native';
import {plural} from '@stridekin/core/text';
import {useRecords} from '../../../api/progress';
import {StatTile} from '../../../components/StatTile';

export function StreakTile() {
  const navigation = useNavigation();
  const {data} = useRecords();
  const isYetToStart = data?.streakWeeks === 0;
  const weeks = data ? plural(data.streakWeeks, 'week') : '–';
  return (
    <StatTile
      icon="fire"
      iconColor="orange"
      value={isYetToStart ? 'Start a streak' : weeks}
      label={isYetToStart ? 'One workout a week' : 'Streak'}
      onPress={() => navigation.navigate('Progress')}
    />
  );
}
