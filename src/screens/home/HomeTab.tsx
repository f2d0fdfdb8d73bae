import {useNavigation} from '@react-navigation/native';
import {localHourAt} from '@stridekin/core/timeZone';
import {AdCard} from '../../components/AdCard';
import {IconButton} from '../../components/IconButton';
import {Inline} from '../../components/Inline';
import {Screen} from '../../components/Screen';
import {useAthlete} from '../../contexts/AthleteContext';
import {useSession} from '../../contexts/SessionContext';
import {useNow} from '../../hooks/useTime';
import {InboxButton} from '../circle/inbox/InboxButton';
import {TipRow} from '../coach/tips/TipRow';
import {ReconnectBanner} from '../connections/ReconnectBanner';
import {GoalTile, useGoalLine} from '../training/goal/GoalSummary';
import {TodayCard} from '../training/plan/TodayCard';
import {ReadinessHero} from '../training/readiness/ReadinessHero';
import {ActivityMonth} from '../workouts/progress/ActivityMonth';
import {StreakTile} from '../workouts/progress/StreakTile';
import {greeting} from './greeting';

export function HomeTab() {
  const navigation = useNavigation();
  const session = useSession();
  const {displayName, timeZone} = useAthlete();
  const hour = localHourAt(useNow(), timeZone);
  return (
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
      <ReadinessHero />
      <TodayCard />
      <Inline gap="m">
        <StreakTile />
        <GoalTile />
      </Inline>
      <TipRow />
      <ActivityMonth />
      <AdCard />
    </Screen>
  );
}
