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

/** A row for each distance, so that those still to be run show too. */
export function PersonalBests({bests}: {bests: PersonalBest[]}) {
  return EFFORTS.map(effort => {
    const best = bests.find(each => each.effort === effort);
    return best ? (
      <BestRow key={effort} {...best} />
    ) : (
      <ListRow
        key={effort}
        icon="medal"
        iconColor="outline"
        title={EFFORT_DETAILS[effort].name}
        detail="Not run yet"
      />
    );
  });
}
