import {useRef} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {useLiveRecording} from '../../contexts/RecordingContext';
import type {ScreenProps} from '../../navigation/routes';
import {LiveWorkout} from './live/LiveWorkout';

export function RecordingScreen({navigation}: ScreenProps<'Recording'>) {
  const live = useLiveRecording();
  // A workout that has just ended stays in view while the screen slides away.
  const shown = useRef(live);
  shown.current = live ?? shown.current;

  if (shown.current) {
    return <LiveWorkout key={shown.current.id} recording={shown.current} />;
  }
  return (
    <Screen title="Recording">
      {live === null && (
        <EmptyState
          icon="running"
          title="No workout under way"
          message="Finished workouts are in your history."
          action={{
            label: 'See your history',
            onPress: () =>
              navigation.popTo('Tabs', {
                screen: 'Record',
                params: {pane: 'history'},
              }),
          }}
        />
      )}
    </Screen>
  );
}
