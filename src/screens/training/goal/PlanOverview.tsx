import {formatDateRange} from '@stridekin/core/dateText';
import type {Plan} from '@stridekin/core/plan/types';
import {PHASE_NAMES, weekName} from '@stridekin/core/plan/wording';
import {formatMinutes} from '@stridekin/core/units';
import {useState} from 'react';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {ColumnChart} from '../../../components/charts/ColumnChart';
import {Figures} from '../../../components/Figures';

/** The whole plan at a glance: how its weeks rise, recover and taper. */
export function PlanOverview({plan}: {plan: Plan}) {
  const [chosenNumber, setChosenNumber] = useState<number>();
  const weeks = plan.outline.filter(({phase}) => phase !== 'lead_in');
  const week =
    weeks.find(({number}) => number === chosenNumber) ??
    weeks.find(({endDate}) => endDate >= plan.asOf);
  const minutes = weeks.map(({targetMin}) => targetMin);
  const longestMin = Math.max(...weeks.map(each => each.longestMin));
  const outing = plan.goal.type === 'habit_walk' ? 'walk' : 'run';
  return (
    <Card title="Minutes a week">
      <ColumnChart
        label={`Minutes, week by week: ${minutes.join(', ')}`}
        columns={weeks.map(each => ({
          label: String(each.number),
          value: each.targetMin,
        }))}
        onSelect={index => setChosenNumber(weeks[index]?.number)}
      />
      {week && (
        <AppText variant="caption" center>
          {[
            weekName(plan, week),
            formatDateRange(week.startDate, week.endDate),
            PHASE_NAMES[week.phase],
            `${week.targetMin} min`,
          ].join(' · ')}
        </AppText>
      )}
      <Figures
        figures={[
          {value: formatMinutes(Math.max(...minutes)), label: 'Biggest week'},
          {value: formatMinutes(longestMin), label: `Longest ${outing}`},
        ]}
      />
    </Card>
  );
}
