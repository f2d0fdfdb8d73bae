import type {WeeklyReview} from '@stridekin/core/api/coach';
import {formatDateRange} from '@stridekin/core/dateText';
import {lowestTierWith, TIER_BENEFITS} from '@stridekin/core/tiers';
import {useWeeklyReview} from '../../api/coach';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {useAthlete} from '../../contexts/AthleteContext';
import {UpgradePrompt} from '../subscription/UpgradePrompt';
import {TotalsChart} from '../workouts/progress/TotalsChart';
import {Points} from './Points';

function ReviewCards({days, findings, focus}: WeeklyReview) {
  return (
    <>
      <Card>
        <TotalsChart span="week" bars={days} measure="time" />
      </Card>
      {findings.length > 0 && (
        <Card title="How it went">
          <Points items={findings} />
        </Card>
      )}
      <Card title="Your focus this week">
        <AppText>{focus}</AppText>
      </Card>
    </>
  );
}

export function WeeklyReviewScreen() {
  const isIncluded = TIER_BENEFITS[useAthlete().tier].weeklyReview;
  const review = useWeeklyReview();
  const {data} = review;
  return (
    <Screen
      title="Weekly review"
      subtitle={data && formatDateRange(data.first, data.last)}
      onRefresh={review.refresh}>
      {isIncluded ? (
        <Loaded query={review}>{week => <ReviewCards {...week} />}</Loaded>
      ) : (
        <UpgradePrompt
          title="Learn from every week"
          message="See how last week compared with your plan and the week before, and the one thing to focus on next."
          tier={lowestTierWith('weeklyReview')}
        />
      )}
    </Screen>
  );
}
