import {useNavigation} from '@react-navigation/native';
import {
  ACTIVITY_NAMES,
  usesGps,
  type Activity,
} from '@stridekin/core/workout/activity';
import {useState} from 'react';
import {useWorkoutList} from '../../../api/workouts';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {ACTIVITY_ICONS} from '../../../components/Icon';
import {Screen} from '../../../components/Screen';
import {useLiveRecording} from '../../../contexts/RecordingContext';
import {usePermission} from '../../../hooks/usePermission';
import {BackByRow} from '../../circle/backBy/BackByLinks';
import {LocationBanner} from '../LocationBanner';
import {nameOf} from '../readings';
import {useStartWorkout} from '../useStartWorkout';
import {ActivityPicker} from './ActivityPicker';
import {GpsSignal} from './GpsSignal';
import {TodaysSessions} from './TodaysSessions';

function NewWorkout() {
  const startWorkout = useStartWorkout();
  const location = usePermission('location');
  const latestType = useWorkoutList().data?.[0]?.type;
  const [chosen, setChosen] = useState<Activity>();
  const isGpsDisabled = location.state === 'denied';
  const wanted = chosen ?? latestType ?? 'run';
  const activity = isGpsDisabled && usesGps(wanted) ? 'treadmill' : wanted;

  async function start() {
    // Asked here, a refusal shows in the picker at once.
    const mustAsk = usesGps(activity) && location.state === 'askable';
    if (!mustAsk || (await location.request()) === 'granted') {
      await startWorkout({activity});
    }
  }

  const label = `Start ${ACTIVITY_NAMES[activity].toLowerCase()}`;
  return (
    <Screen footer={<Button icon="play" label={label} onPress={start} />}>
      <TodaysSessions />
      <LocationBanner {...location} />
      <ActivityPicker
        value={activity}
        onChange={setChosen}
        isGpsDisabled={isGpsDisabled}
        signal={location.state === 'granted' && <GpsSignal />}
      />
      {usesGps(activity) && <BackByRow />}
    </Screen>
  );
}

export function StartPane() {
  const navigation = useNavigation();
  const recording = useLiveRecording();
  if (!recording) {
    return <NewWorkout />;
  }
  return (
    <Screen>
      <EmptyState
        icon={ACTIVITY_ICONS[recording.activity]}
        title={`${nameOf(recording)} under way`}
        message="Finish or discard it before you start another workout."
        action={{
          label: 'Go to the workout',
          onPress: () => navigation.navigate('Recording'),
        }}
      />
    </Screen>
  );
}
