import {Screen} from '../../components/Screen';
import {HistoryList} from './history/HistoryList';

export function HistoryScreen() {
  return (
    <Screen title="History" fixed>
      <HistoryList />
    </Screen>
  );
}
