import type {YogaPose, YogaRoutine} from '@stridekin/core/api/yoga';
import {formatStepTime} from '@stridekin/core/plan/wording';
import {plural} from '@stridekin/core/text';
import {formatMinutes} from '@stridekin/core/units';
import {StyleSheet} from 'react-native';
import {useYogaRoutines} from '../../../api/yoga';
import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {LineDrawing} from '../../../components/LineDrawing';
import {ListRow} from '../../../components/ListRow';
import {Loaded} from '../../../components/Loaded';
import {Screen} from '../../../components/Screen';
import type {ScreenProps} from '../../../navigation/routes';
import {useStartWorkout} from '../../record/useStartWorkout';
import {guidedSteps} from './guidedSteps';
import {YogaUpgrade} from './YogaUpgrade';

function PoseRow({name, cue, seconds, drawing, otherSide}: YogaPose) {
  const time = formatStepTime(seconds);
  return (
    <ListRow
      leading={<LineDrawing drawing={drawing} size={64} />}
      title={name}
      detail={`${otherSide ? `${time} each side` : time}\n${cue}`}
    />
  );
}

function RoutinePage(routine: YogaRoutine) {
  const {title, seconds, poseCount, poses} = routine;
  const startWorkout = useStartWorkout();
  const startButton = poses && (
    <Button
      label="Start routine"
      icon="play"
      onPress={() =>
        startWorkout({activity: 'yoga', title, steps: guidedSteps(poses)})
      }
    />
  );
  return (
    <Screen
      title={title}
      subtitle={`${formatMinutes(seconds / 60)} · ${plural(poseCount, 'pose')}`}
      footer={startButton}>
      <Card style={styles.cover}>
        <LineDrawing drawing={routine.cover} size={132} />
        <AppText center>{routine.purpose}</AppText>
        <AppText variant="caption" center>
          Come out of any pose that hurts.
        </AppText>
      </Card>
      {poses?.map(pose => <PoseRow key={pose.name} {...pose} />) ?? (
        <YogaUpgrade />
      )}
    </Screen>
  );
}

export function YogaRoutineScreen({route}: ScreenProps<'YogaRoutine'>) {
  const library = useYogaRoutines();
  const routine = library.data?.find(({id}) => id === route.params.id);
  if (routine) {
    return <RoutinePage {...routine} />;
  }
  return (
    <Screen title="Yoga">
      <Loaded query={library}>
        {() => <Banner message="This routine is no longer in the library." />}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: {alignItems: 'center'},
});
