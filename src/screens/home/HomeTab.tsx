import {useNavigation} from '@react-navigation/native';
import {localHourAt} from '@stridekin/core/timeZone';
import {StyleSheet, View} from 'react-native';
import {usePlan} from '../../api/plan';
import {AdCard} from '../../components/AdCard';
import {IconButton} from '../../components/IconButton';
import {Inline} from '../../components/Inline';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {useAthlete} from '../../contexts/AthleteContext';
import {useSession} from '../../contexts/SessionContext';
import {useSize} from '../../hooks/useSize';
import {useNow} from '../../hooks/useTime';
import {InboxButton} from '../circle/inbox/InboxButton';
import {TipRow} from '../coach/tips/TipRow';
import {ReconnectBanner} from '../connections/ReconnectBanner';
import {GoalTile, useGoalLine} from '../training/goal/GoalSummary';
import {ActivityMonth} from '../workouts/progress/ActivityMonth';
import {StreakTile} from '../workouts/progress/StreakTile';
import {greeting} from './greeting';
import {RecordButton} from './RecordButton';
import {TrainingDay} from './TrainingDay';
import {WithoutGoal} from './WithoutGoal';

const ROOMY_HEIGHT = 520;

export function HomeTab() {
  const navigation = useNavigation();
  const session = useSession();
  const {displayName, timeZone} = useAthlete();
  const hour = localHourAt(useNow(), timeZone);
  const plan = usePlan();
  const {height, onLayout} = useSize();
  const isCompact = height > 0 && height < ROOMY_HEIGHT;
  return (
    <View onLayout={onLayout} style={styles.fill}>
      <Screen
        title={greeting(displayName, hour)}
        subtitle={useGoalLine()}
        alignLeft
        onRefresh={() => session.refresh()}
        actions={
          <>
            <IconButton
              icon="trophy"
              label="Events"
              onPress={() => navigation.navigate('Events')}
            />
            <InboxButton />
          </>
        }>
        <ReconnectBanner />
        <Loaded query={plan} part="Your plan">
          {data =>
            data ? (
              <TrainingDay plan={data} isCompact={isCompact} />
            ) : (
              <WithoutGoal />
            )
          }
        </Loaded>
        {plan.data === undefined && plan.error && <RecordButton />}
        <Inline gap="m">
          <StreakTile />
          {plan.data !== undefined && <GoalTile plan={plan.data} />}
        </Inline>
        <TipRow />
        <ActivityMonth />
        <AdCard />
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
