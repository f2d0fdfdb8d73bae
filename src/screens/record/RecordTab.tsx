import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import {Screen} from '../../components/Screen';
import {Segments} from '../../components/Segments';
import type {TabRoutes} from '../../navigation/routes';
import {HistoryList} from '../workouts/history/HistoryList';
import {StartPane} from './start/StartPane';

const PANES = [
  {value: 'start', label: 'Start'},
  {value: 'history', label: 'History'},
] as const;

export type RecordPane = (typeof PANES)[number]['value'];

export function RecordTab() {
  const {navigate} = useNavigation();
  const {params} = useRoute<RouteProp<TabRoutes, 'Record'>>();
  const pane = params?.pane ?? 'start';
  return (
    <Screen
      fixed
      title="Record"
      top={
        <Segments
          label="Record"
          options={PANES}
          value={pane}
          onChange={chosen =>
            navigate('Tabs', {screen: 'Record', params: {pane: chosen}})
          }
        />
      }>
      {pane === 'start' ? <StartPane /> : <HistoryList />}
    </Screen>
  );
}
