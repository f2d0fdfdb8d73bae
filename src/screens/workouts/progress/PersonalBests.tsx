import {useNavigation} from '@react-navigation/native';
import type {PersonalBest} from '@stridekin/core/api/progress';
import {formatDate} from '@stridekin/core/dateText';
import {EFFORT_DETAILS, EFFORTS} from '@stridekin/core/track/bestEfforts';
import {formatPace, formatStopwatch} from '@stridekin/core/units';
import {AppText} from '../../../components/AppText';
import {ListRow} from '../../../components/ListRow';
import {useAthlete} from '../../../contexts/AthleteContext';

function BestRow({effort, distanceM, elapsedS, date, workoutId}: PersonalBest) {
  const navigation = useNavigation();
  const pace = formatPace(distanceM / elapsedS, useAthlete().units);
  return (
    <ListRow
      icon="medal"
      title={EFFORT_DETAILS[effort].name}
      detail={`${pace} · ${formatDate(date, 'withYear')}`}
      trailing={<AppText variant="strong">{formatStopwatch(elapsedS)}</AppText>}
      onPress={() => navigation.navigate('Workout', {id: workoutId})}
    />
  );
}

/** The best times, and the next distance that is still to be run. */
export function PersonalBests({bests}: {bests: PersonalBest[]}) {
  const bestAt = (effort: PersonalBest['effort']) =>
    bests.find(best => best.effort === effort);
  const next = EFFORTS.find(effort => !bestAt(effort));
  return (
    <>
      {EFFORTS.map(bestAt).map(
        best => best && <BestRow key={best.effort} {...best} />,
      )}
      {next && (
        <ListRow
          icon="medal"
          iconColor="outline"
          title={EFFORT_DETAILS[next].name}
          detail="Run this far to set a time."
        />
      )}
    </>
  );
}
