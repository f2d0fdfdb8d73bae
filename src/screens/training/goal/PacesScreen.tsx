import {useNavigation} from '@react-navigation/native';
import {
  describeEvidence,
  fitnessOf,
  PACE_NAMES,
  RACE_EFFORT,
  type PaceZone,
} from '@stridekin/core/fitness/paces';
import type {Plan} from '@stridekin/core/plan/types';
import {formatPaceRange} from '@stridekin/core/plan/wording';
import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/Banner';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {Screen} from '../../../components/Screen';
import {useAthlete} from '../../../contexts/AthleteContext';
import {useToday} from '../../../hooks/useTime';
import {WithPlan} from '../WithPlan';

const ZONES: {zone: PaceZone; use: string}[] = [
  {zone: 'easy', use: 'Easy runs, long runs and warm-ups. You can chat.'},
  {zone: 'marathon', use: 'A marathon effort. You can speak in sentences.'},
  {zone: 'threshold', use: 'Comfortably hard. You manage a few words.'},
  {zone: 'interval', use: 'Hard but controlled, for a few minutes at a time.'},
];

function PaceZones({plan}: {plan: Plan}) {
  const {navigate} = useNavigation();
  const {units} = useAthlete();
  const fitness = fitnessOf(plan, useToday());
  const addRace = {
    label: 'Add a recent race',
    onPress: () => navigate('RaceResult'),
  };
  if (!fitness) {
    return (
      <EmptyState
        icon="tachometer-alt"
        title="Run by feel for now"
        message={`Easy runs do not show how fast you are. For paces of your own, add a race, or run a mile or more at a steady, hard effort and rate it ${RACE_EFFORT} or higher.`}
        action={addRace}
      />
    );
  }
  return (
    <>
      {ZONES.map(({zone, use}) => (
        <Card
          key={zone}
          title={PACE_NAMES[zone]}
          aside={
            <AppText variant="heading" color="navy">
              {formatPaceRange(fitness.paces[zone], units)}
            </AppText>
          }>
          <AppText variant="caption">{use}</AppText>
        </Card>
      ))}
      <Banner
        message={`Worked out from ${describeEvidence(fitness, units)}. They update when you run faster than that. On hills and in heat, go by feel.`}
        action={addRace}
      />
    </>
  );
}

export function PacesScreen() {
  return (
    <Screen title="Your paces">
      <WithPlan>{plan => <PaceZones plan={plan} />}</WithPlan>
    </Screen>
  );
}
