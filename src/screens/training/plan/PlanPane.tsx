import {useNavigation} from '@react-navigation/native';
import type {Plan} from '@stridekin/core/plan/types';
import {hasReachedRace} from '@stridekin/core/plan/weeks';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {Inline} from '../../../components/Inline';
import {ScrollBody} from '../../../components/Screen';
import {useSession} from '../../../contexts/SessionContext';
import {useToday} from '../../../hooks/useTime';
import {WeeklyReviewRow} from '../../coach/WeeklyReviewRow';
import {GoalRow} from '../goal/GoalSummary';
import {PacesRow} from '../goal/PacesRow';
import {RaceCard} from '../goal/RaceCard';
import {InjuryNotice} from '../readiness/InjuryNotice';
import {ReadinessCard} from '../readiness/ReadinessCard';
import {SorenessOffer} from '../readiness/SorenessOffer';
import {WithPlan} from '../WithPlan';
import {WeekOfPlan} from './WeekOfPlan';

function PlanSections({plan}: {plan: Plan}) {
  const {navigate} = useNavigation();
  const today = useToday();
  return (
    <>
      {hasReachedRace(plan, today) && <RaceCard plan={plan} />}
      <ReadinessCard plan={plan} />
      <InjuryNotice plan={plan} />
      <SorenessOffer plan={plan} />
      <Inline wrap>
        <Button label="Check in" fill onPress={() => navigate('CheckIn')} />
        <Inline style={styles.pair}>
          <Button
            label="Calendar"
            icon="calendar-alt"
            kind="outline"
            fill
            onPress={() => navigate('PlanCalendar')}
          />
          <Button
            label="PDF"
            icon="file-pdf"
            kind="outline"
            fill
            onPress={() => navigate('PdfExport')}
          />
        </Inline>
      </Inline>
      <WeekOfPlan key={plan.id} plan={plan} />
      <GoalRow plan={plan} />
      <PacesRow plan={plan} />
    </>
  );
}

export function PlanPane() {
  const session = useSession();
  return (
    <ScrollBody onRefresh={() => session.refresh()}>
      <WithPlan>{plan => <PlanSections plan={plan} />}</WithPlan>
      <WeeklyReviewRow />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  pair: {flexGrow: 1},
});
