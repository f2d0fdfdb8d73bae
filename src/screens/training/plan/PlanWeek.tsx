import {datesFrom, daysBetween, type LocalDate} from '@stridekin/core/calendar';
import {formatDateRange} from '@stridekin/core/dateText';
import {minutesDone} from '@stridekin/core/plan/progress';
import {between, cardioMinutes} from '@stridekin/core/plan/sessions';
import type {Plan, PlanWeek as Week} from '@stridekin/core/plan/types';
import {PHASE_NAMES, weekName} from '@stridekin/core/plan/wording';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Pager} from '../../../components/Pager';
import {useToday} from '../../../hooks/useTime';
import {space} from '../../../theme';
import {DayRow} from './DayRow';

function describeWeek(
  plan: Plan,
  {startDate, endDate}: Week,
  today: LocalDate,
) {
  const plannedMin = cardioMinutes(between(plan.sessions, startDate, endDate));
  const minutes =
    startDate > today
      ? `${plannedMin} min`
      : `${minutesDone(plan, startDate, endDate)} of ${plannedMin} min done`;
  return `${formatDateRange(startDate, endDate)} · ${minutes}`;
}

/** Race week runs on into race day. */
function datesOf({startDate, endDate, phase}: Week): LocalDate[] {
  const days = daysBetween(startDate, endDate) + (phase === 'race' ? 2 : 1);
  return datesFrom(startDate, days);
}

export function PlanWeek({plan}: {plan: Plan}) {
  const today = useToday();
  const [chosenNumber, setChosenNumber] = useState<number>();
  const {outline} = plan;
  const lastWeek = outline[outline.length - 1];
  const week =
    outline.find(({number}) => number === chosenNumber) ??
    outline.find(({endDate}) => endDate >= today) ??
    lastWeek;
  if (!week) {
    return null;
  }
  const phase = week.phase === 'lead_in' ? '' : ` · ${PHASE_NAMES[week.phase]}`;
  return (
    <View style={styles.week}>
      <Pager
        title={weekName(plan, week) + phase}
        subtitle={describeWeek(plan, week, today)}
        unit="week"
        isFirst={week === outline[0]}
        isLast={week === lastWeek}
        onStep={direction => setChosenNumber(week.number + direction)}
      />
      {datesOf(week).map(date => (
        <DayRow
          key={date}
          plan={plan}
          date={date}
          sessions={between(plan.sessions, date)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: {gap: space.s},
});
