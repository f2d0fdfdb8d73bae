import type {Plan} from '@stridekin/core/plan/types';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {usePlanNews} from '../plan/usePlanNews';
import {ReadinessSummary} from './ReadinessSummary';

/** The score with what cost the points, and how the plan has lately adapted. */
export function ReadinessCard({plan}: {plan: Plan}) {
  const news = usePlanNews(plan);
  return (
    <Card accessible>
      <ReadinessSummary plan={plan} />
      {news !== null && (
        <AppText variant="caption" color="text">
          {news}
        </AppText>
      )}
    </Card>
  );
}
