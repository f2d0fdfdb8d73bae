import {useNavigation} from '@react-navigation/native';
import {isoAt} from '@stridekin/core/clock';
import {formatStopwatch} from '@stridekin/core/units';
import {applyEdit} from '@stridekin/core/workout/edit';
import {timelineOf, type RoutedWorkout} from '@stridekin/core/workout/routed';
import {timerOf} from '@stridekin/core/workout/timer';
import {useState} from 'react';
import {useWorkout} from '../../api/workouts';
import {saveWorkoutEdit} from '../../api/workoutWrites';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {SliderField} from '../../components/forms/SliderField';
import {NotLoaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {useDialogs} from '../../contexts/DialogContext';
import {useSession} from '../../contexts/SessionContext';
import type {ScreenProps} from '../../navigation/routes';
import {FiguresCard} from './detail/FiguresCard';
import {WorkoutBanners} from './detail/WorkoutBanners';
import {WorkoutMap} from './detail/WorkoutMap';

const FINEST_STEP_S = 5;
const MOST_STEPS = 5000;
const HEADER = {title: 'Trim workout', subtitle: 'Choose the part to keep'};

function Trimmer({routed}: {routed: RoutedWorkout}) {
  const navigation = useNavigation();
  const {outbox} = useSession();
  const {confirm} = useDialogs();
  const timer = timerOf(timelineOf(routed));
  const step = Math.max(FINEST_STEP_S, Math.ceil(timer.totalS / MOST_STEPS));
  const max = Math.max(1, Math.ceil(timer.totalS / step)) * step;
  const [fromS, setFromS] = useState(0);
  const [toS, setToS] = useState(max);

  const trim = {
    fromAt: isoAt(timer.momentAt(fromS)),
    toAt: isoAt(timer.momentAt(toS)),
  };
  const kept = applyEdit(routed, {trim});
  const cutS = routed.workout.durationS - kept.workout.durationS;
  const describe = (seconds: number) =>
    formatStopwatch(Math.min(seconds, timer.totalS));

  async function save() {
    const isWanted = await confirm({
      title: `Cut ${formatStopwatch(cutS)} from this workout?`,
      message: 'What is cut off cannot be brought back.',
      confirmLabel: 'Trim',
      destructive: true,
    });
    if (isWanted) {
      await saveWorkoutEdit(outbox, routed, {trim});
      navigation.goBack();
    }
  }

  const scale = {max, step, describe};
  return (
    <Screen
      {...HEADER}
      footer={
        <Button label="Keep this part" disabled={cutS <= 0} onPress={save} />
      }>
      <Card>
        <SliderField
          {...scale}
          label="Start at"
          value={fromS}
          onChange={seconds => setFromS(Math.min(seconds, toS - step))}
        />
        <SliderField
          {...scale}
          label="End at"
          value={toS}
          onChange={seconds => setToS(Math.max(seconds, fromS + step))}
        />
      </Card>
      <FiguresCard workout={kept.workout} />
      <WorkoutMap route={kept.route} />
    </Screen>
  );
}

export function TrimWorkoutScreen({route}: ScreenProps<'TrimWorkout'>) {
  const read = useWorkout(route.params.id);
  if (read.data && !read.missingRoute) {
    return <Trimmer routed={read.data} />;
  }
  return (
    <Screen {...HEADER}>
      {read.missingRoute ? (
        <WorkoutBanners {...read} />
      ) : (
        <NotLoaded {...read} />
      )}
    </Screen>
  );
}
