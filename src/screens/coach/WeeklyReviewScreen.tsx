import type {WeeklyReview} from '@stridekin/core/api/coach';
import {formatDate, formatDateRange} from '@stridekin/core/dateText';
import {lowestTierWith, TIER_BENEFITS} from '@stridekin/core/tiers';
import {distanceFigure} from '@stridekin/core/units';
import {describeTotals} from '@stridekin/core/workout/figures';
import {useState} from 'react';
import {useWeeklyReview} from '../../api/coach';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {ColumnChart} from '../../components/charts/ColumnChart';
import {Figures} from '../../components/Figures';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {useAthlete} from '../../contexts/AthleteContext';
import {UpgradePrompt} from '../subscription/UpgradePrompt';
import {Points} from './Points';

function DailyMinutes({days}: Pick<WeeklyReview, 'days'>) {
  const {units} = useAthlete();
  const [chosen, setChosen] = useState<(typeof days)[number]>();
  const columns = days.map(({date, movingS}) => ({
    label: formatDate(date, 'weekday'),
    value: Math.round(movingS / 60),
  }));
  const spoken = columns.map(({label, value}) => `${label} ${value}`);
  return (
    <>
      <ColumnChart
        label={`Minutes a day: ${spoken.join(', ')}`}
        columns={columns}
        onSelect={index => setChosen(days[index])}
      />
      <AppText variant="caption" center>
        {chosen
          ? `${formatDate(chosen.date, 'medium')}: ${describeTotals(chosen, units)}`
          : 'Minutes a day'}
      </AppText>
    </>
  );
}

function ReviewCards({totals, days, findings, focus}: WeeklyReview) {
  const {units} = useAthlete();
  const figures = [
    {label: 'Workouts', value: String(totals.count)},
    {label: units, value: distanceFigure(totals.distanceM, units, 1)},
    {label: 'Minutes', value: String(Math.round(totals.movingS / 60))},
  ];
  return (
    <>
      <Card>
        <Figures figures={figures} />
        {totals.count > 0 && <DailyMinutes days={days} />}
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
