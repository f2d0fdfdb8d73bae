import {useState} from 'react';
import {Screen} from '../../components/Screen';
import {Segments} from '../../components/Segments';
import {HistoryList} from '../workouts/history/HistoryList';
import {StartPane} from './start/StartPane';

const PANES = [
  {value: 'start', label: 'Start'},
  {value: 'history', label: 'History'},
];

export function RecordTab() {
  const [pane, setPane] = useState('start');
  return (
    <Screen
      fixed
      title="Record"
      top={
        <Segments
          label="Record"
          options={PANES}
          value={pane}
          onChange={setPane}
        />
      }>
      {pane === 'start' ? <StartPane /> : <HistoryList />}
    </Screen>
  );
}
