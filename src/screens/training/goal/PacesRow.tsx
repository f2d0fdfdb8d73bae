import {useNavigation} from '@react-navigation/native';
import type {Plan} from '@stridekin/core/plan/types';
import {formatPaceRange} from '@stridekin/core/plan/wording';
import {usePaces} from '../../../api/plan';
import {ListRow} from '../../../components/ListRow';
import {useAthlete} from '../../../contexts/AthleteContext';
import {cardSurface} from '../../../theme';

export function PacesRow({plan}: {plan: Plan}) {
  const {navigate} = useNavigation();
  const {units} = useAthlete();
  const paces = usePaces();
  if (plan.goal.type === 'habit_walk') {
    return null;
  }
  const withoutPaces = plan.goal.newToRunning
    ? 'Go by feel for now.'
    : 'Add a recent race to get your own.';
  return (
    <ListRow
      icon="tachometer-alt"
      title="Your paces"
      detail={
        paces ? `Easy ${formatPaceRange(paces.easy, units)}` : withoutPaces
      }
      onPress={() => navigate('Paces')}
      style={cardSurface}
    />
  );
}
