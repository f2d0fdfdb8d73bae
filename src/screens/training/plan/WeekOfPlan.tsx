import {datesFrom, daysBetween, type LocalDate} from '@stridekin/core/calendar';
import {describeExpectedDistance} from '@stridekin/core/fitness/sessionDistance';
import {between} from '@stridekin/core/plan/sessions';
import type {Plan, PlanWeek} from '@stridekin/core/plan/types';
import {PHASE_NAMES, weekName} from '@stridekin/core/plan/wording';
import {capitalise} from '@stridekin/core/text';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePaces} from '../../../api/plan';
import {AppText} from '../../../components/AppText';
import {Pager} from '../../../components/Pager';
import {useAthlete} from '../../../contexts/AthleteContext';
import {useToday} from '../../../hooks/useTime';
import {space} from '../../../theme';
import {DayRow} from './DayRow';
import {describeWeek, PHASE_PURPOSES} from './weekWords';

/** Race week runs on into race day. */
function datesOf({startDate, endDate, phase}: PlanWeek): LocalDate[] {
  const days = daysBetween(startDate, endDate) + (phase === 'race' ? 2 : 1);
  return datesFrom(startDate, days);
}

export function WeekOfPlan({plan}: {plan: Plan}) {
  const today = useToday();
  const {units} = useAthlete();
  const paces = usePaces();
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
  const distance = describeExpectedDistance(
    between(plan.sessions, week.startDate, week.endDate),
    paces,
    units,
  );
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
      <AppText variant="caption" center>
        {PHASE_PURPOSES[week.phase]}
        {!!distance && ` ${capitalise(distance)} in all.`}
      </AppText>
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
