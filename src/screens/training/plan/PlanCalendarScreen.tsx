import {addDays, firstOfMonth, type LocalDate} from '@stridekin/core/calendar';
import {formatDate} from '@stridekin/core/dateText';
import {sum} from '@stridekin/core/numbers';
import {between, isHard, shownOfDay} from '@stridekin/core/plan/sessions';
import type {Plan, PlannedSession} from '@stridekin/core/plan/types';
import {firstDayOf, lastDayOf} from '@stridekin/core/plan/weeks';
import {headlineOf} from '@stridekin/core/plan/wording';
import {useState} from 'react';
import {useSessionsBetween} from '../../../api/plan';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {ACTIVITY_ICONS, Icon, type IconName} from '../../../components/Icon';
import {Inline} from '../../../components/Inline';
import {Loaded} from '../../../components/Loaded';
import {MonthGrid, type GridDay} from '../../../components/MonthGrid';
import {Pager} from '../../../components/Pager';
import {Screen} from '../../../components/Screen';
import {useToday} from '../../../hooks/useTime';
import {useGoalLine} from '../goal/GoalSummary';
import {WithPlan} from '../WithPlan';
import {DayRow} from './DayRow';

const MARKS = {
  Done: 'check',
  Skipped: 'times',
  Hard: 'bolt',
  Race: 'flag-checkered',
} as const;

function markOf(session: PlannedSession): IconName | undefined {
  if (session.type === 'rest') {
    return undefined;
  }
  if (session.status === 'done' || session.status === 'skipped') {
    return session.status === 'done' ? MARKS.Done : MARKS.Skipped;
  }
  return isHard(session) ? MARKS.Hard : ACTIVITY_ICONS[session.type];
}

function gridDayOf(sessions: PlannedSession[]): GridDay {
  const [main] = shownOfDay(sessions);
  const kept = sessions.filter(session => session.status !== 'skipped');
  return {
    minutes: sum(kept.map(session => session.targetMin)),
    description: main
      ? `${headlineOf(main)}, ${main.status}`
      : 'nothing planned',
    icon: main && markOf(main),
  };
}

const RACE_DAY: GridDay = {
  minutes: Infinity,
  description: 'race day',
  icon: MARKS.Race,
};

function Legend() {
  return (
    <Inline gap="m" wrap aria-hidden>
      {Object.entries(MARKS).map(([meaning, icon]) => (
        <Inline key={meaning} gap="xs">
          <Icon name={icon} size={10} color="text" />
          <AppText variant="small">{meaning}</AppText>
        </Inline>
      ))}
      <AppText variant="small">Darker is longer</AppText>
    </Inline>
  );
}

function PlanCalendar({plan}: {plan: Plan}) {
  const today = useToday();
  const [selected, setSelected] = useState(today);
  const month = firstOfMonth(selected);
  const monthEnd = addDays(firstOfMonth(month, 1), -1);
  const sessions = useSessionsBetween(plan, month, monthEnd);
  const planEnd = plan.goal.targetDate ?? lastDayOf(plan);
  const sessionsOn = (date: LocalDate) => between(sessions.data ?? [], date);
  const isPlanned =
    sessionsOn(selected).length > 0 ||
    (selected >= firstDayOf(plan) && selected <= planEnd);

  function stepMonth(direction: number) {
    const next = firstOfMonth(month, direction);
    setSelected(next === firstOfMonth(today) ? today : next);
  }

  return (
    <>
      <Card>
        <Pager
          title={formatDate(month, 'month')}
          unit="month"
          isLast={monthEnd >= planEnd && monthEnd >= today}
          onStep={stepMonth}
        />
        <Loaded query={sessions} part="This month">
          {() => (
            <MonthGrid
              month={month}
              today={today}
              selected={selected}
              onSelect={setSelected}
              dayOf={date =>
                date === plan.goal.targetDate
                  ? RACE_DAY
                  : gridDayOf(sessionsOn(date))
              }
            />
          )}
        </Loaded>
        <Legend />
      </Card>
      {sessions.data && isPlanned && (
        <DayRow plan={plan} date={selected} sessions={sessionsOn(selected)} />
      )}
    </>
  );
}

export function PlanCalendarScreen() {
  return (
    <Screen title="Plan calendar" subtitle={useGoalLine()}>
      <WithPlan>{plan => <PlanCalendar plan={plan} />}</WithPlan>
    </Screen>
  );
}
