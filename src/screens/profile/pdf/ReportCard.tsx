import {PERIOD_BACKWARDS, type ReportPeriod} from '@stridekin/core/api/pdf';
import {
  addDays,
  firstOfMonth,
  mondayOf,
  type LocalDate,
} from '@stridekin/core/calendar';
import {oldestOpenDate} from '@stridekin/core/tiers';
import {useState} from 'react';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Chips} from '../../../components/Chips';
import {DateField} from '../../../components/forms/DateField';
import {useAthlete} from '../../../contexts/AthleteContext';
import {useToday} from '../../../hooks/useTime';
import {usePdfPreview} from './usePdfPreview';

const USUAL = '12 weeks';
const OWN_DATES = 'Choose dates';

/** Each starts with a whole bar of its chart, and ends today. */
function recentPeriods(today: LocalDate) {
  return {
    '30 days': {from: addDays(today, -29)},
    [USUAL]: {from: addDays(mondayOf(today), -11 * 7)},
    '12 months': {from: firstOfMonth(today, -11)},
  };
}

export function ReportCard() {
  const today = useToday();
  const earliest = oldestOpenDate(useAthlete().tier, today) ?? undefined;
  const {openReport} = usePdfPreview();
  const [choice, setChoice] = useState(USUAL);
  const [from, setFrom] = useState(firstOfMonth(today, -1));
  const [to, setTo] = useState(today);

  const periods: Record<string, ReportPeriod> = {
    ...recentPeriods(today),
    ...(!earliest && {'All time': {}}),
    [OWN_DATES]: {from, to},
  };
  const isBackwards = choice === OWN_DATES && to < from;

  return (
    <Card title="Training report">
      <AppText variant="caption">
        Totals, charts, best efforts and every workout of a period.
      </AppText>
      <Chips
        label="Period"
        options={Object.keys(periods).map(label => ({label, value: label}))}
        value={choice}
        onChange={setChoice}
      />
      {choice === OWN_DATES && (
        <>
          <DateField
            label="From"
            value={from}
            onChange={setFrom}
            earliest={earliest}
            latest={today}
          />
          <DateField
            label="To"
            value={to}
            onChange={setTo}
            earliest={earliest}
            latest={today}
            error={isBackwards ? PERIOD_BACKWARDS : undefined}
          />
        </>
      )}
      <Button
        label="Open the report"
        icon="file-pdf"
        disabled={isBackwards}
        onPress={() => openReport({to: today, ...periods[choice]})}
      />
    </Card>
  );
}
