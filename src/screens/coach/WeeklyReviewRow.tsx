import {useNavigation} from '@react-navigation/native';
import {lowestTierWith, TIER_BENEFITS} from '@stridekin/core/tiers';
import {ListRow} from '../../components/ListRow';
import {Pill} from '../../components/Pill';
import {useAthlete} from '../../contexts/AthleteContext';
import {cardSurface} from '../../theme';

const NEEDED = TIER_BENEFITS[lowestTierWith('weeklyReview')].name;

export function WeeklyReviewRow() {
  const {navigate} = useNavigation();
  const isIncluded = TIER_BENEFITS[useAthlete().tier].weeklyReview;
  return (
    <ListRow
      icon="clipboard-check"
      title="Weekly review"
      detail="How last week went, and what to focus on"
      trailing={
        !isIncluded && <Pill icon="lock" label={NEEDED} color="paleAmber" />
      }
      onPress={() => navigate('WeeklyReview')}
      style={cardSurface}
    />
  );
}
