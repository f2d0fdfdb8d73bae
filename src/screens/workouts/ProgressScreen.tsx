import {capitalise, plural} from '@stridekin/core/text';
import type {Activity} from '@stridekin/core/workout/activity';
import {nameOfPeriod, periodOf, SPANS} from '@stridekin/core/workout/periods';
import {useState} from 'react';
import {useRecords} from '../../api/progress';
import {Card} from '../../components/Card';
import {Heading} from '../../components/Heading';
import {ListRow} from '../../components/ListRow';
import {Loaded} from '../../components/Loaded';
import {Pager} from '../../components/Pager';
import {Screen} from '../../components/Screen';
import {Segments} from '../../components/Segments';
import {useSession} from '../../contexts/SessionContext';
import {useToday} from '../../hooks/useTime';
import {PeriodTotals} from './progress/PeriodTotals';
import {PersonalBests} from './progress/PersonalBests';
import {TypeFilter} from './typeChoices';

const SPAN_OPTIONS = SPANS.map(span => ({
  value: span,
  label: capitalise(span),
}));

function StreakRow({weeks}: {weeks: number}) {
  return (
    <ListRow
      icon="fire"
      iconColor="orange"
      title={weeks > 0 ? `${plural(weeks, 'week')} in a row` : 'No streak yet'}
      detail={
        weeks > 0
          ? 'One workout a week keeps your streak going.'
          : 'A workout this week starts one.'
      }
    />
  );
}

export function ProgressScreen() {
  const session = useSession();
  const today = useToday();
  const [period, setPeriod] = useState(periodOf('week', today));
  const [type, setType] = useState<Activity>();
  const {span} = period;

  return (
    <Screen
      title="Progress"
      onRefresh={() => session.refresh()}
      top={
        <Segments
          label="Period"
          options={SPAN_OPTIONS}
          value={span}
          onChange={chosen =>
            setPeriod(periodOf(chosen, period.to < today ? period.to : today))
          }
        />
      }>
      <TypeFilter value={type} onChange={setType} />
      <Card>
        <Pager
          title={nameOfPeriod(period, today)}
          unit={span}
          isLast={period.to >= today}
          onStep={step => setPeriod(periodOf(span, period.from, step))}
        />
        <PeriodTotals period={period} type={type} onOpen={setPeriod} />
      </Card>
      <Loaded query={useRecords()} part="Your best efforts">
        {({streakWeeks, bestEfforts}) => (
          <>
            <StreakRow weeks={streakWeeks} />
            <Heading title="Best efforts" />
            <PersonalBests bests={bestEfforts} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
