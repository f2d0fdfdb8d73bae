import {useNavigation} from '@react-navigation/native';
import type {LocalDate} from '@stridekin/core/calendar';
import {formatDate} from '@stridekin/core/dateText';
import {goalName} from '@stridekin/core/plan/goals';
import {shownOfDay} from '@stridekin/core/plan/sessions';
import type {Plan, PlannedSession} from '@stridekin/core/plan/types';
import {
  explainChange,
  headlineOf,
  nameWithDay,
} from '@stridekin/core/plan/wording';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {Inline} from '../../../components/Inline';
import {ListRow, type ListRowProps} from '../../../components/ListRow';
import {unbroken} from '../../../components/unbroken';
import {useAthlete} from '../../../contexts/AthleteContext';
import {useDialogs} from '../../../contexts/DialogContext';
import {useToday} from '../../../hooks/useTime';
import {colors, radius, space} from '../../../theme';
import {SessionPill} from './SessionPill';
import {useSessionActions} from './useSessionActions';
import {useSessionLine} from './useSessionLine';

function DateMark({date}: {date: LocalDate}) {
  const isToday = date === useToday();
  return (
    <View style={[styles.date, isToday && styles.today]}>
      <AppText variant="small" color={isToday ? 'white' : 'muted'}>
        {isToday ? 'Today' : formatDate(date, 'weekday')}
      </AppText>
      <AppText variant="strong" color={isToday ? 'white' : 'text'}>
        {formatDate(date, 'day')}
      </AppText>
    </View>
  );
}

/** Slimmer than a session, so that the week's work stands out and fits. */
function RestRow({date}: {date: LocalDate}) {
  return (
    <Inline accessible gap="m" style={styles.rest}>
      <DateMark date={date} />
      <AppText color="muted">Rest</AppText>
    </Inline>
  );
}

function extraLine(session: PlannedSession): string {
  const {status} = session;
  const outcome =
    status === 'done' || status === 'skipped' ? `, ${status}` : '';
  return `+ ${headlineOf(session)}${outcome}`;
}

interface DayRowProps {
  plan: Plan;
  date: LocalDate;
  sessions: PlannedSession[];
}

export function DayRow({plan, date, sessions}: DayRowProps) {
  const navigation = useNavigation();
  const {units} = useAthlete();
  const {showMenu} = useDialogs();
  const lineOf = useSessionLine(plan);
  const actionsFor = useSessionActions(plan);
  const [main, ...extras] = shownOfDay(sessions);
  const row: Partial<ListRowProps> = {
    leading: <DateMark date={date} />,
    onPress: () => navigation.navigate('PlanDay', {date}),
  };

  if (date === plan.goal.targetDate) {
    return (
      <ListRow
        {...row}
        title="Race day"
        detail={goalName(plan.goal, units)}
        trailing={<Icon name="flag-checkered" />}
        onPress={() => navigation.navigate('Goal')}
        style={styles.race}
      />
    );
  }
  if (!main) {
    return <RestRow date={date} />;
  }

  const was = main.status === 'adapted' && explainChange(main)?.was;
  const line = was ? `Was: ${was}` : lineOf(main);
  const lines = [
    ...(main.status === 'skipped' ? [] : [line]),
    ...extras.map(extraLine),
  ];
  const menu = (
    <IconButton
      icon="ellipsis-h"
      label={`Change ${nameWithDay(main)}`}
      onPress={() =>
        showMenu({title: nameWithDay(main), items: actionsFor(main)})
      }
    />
  );
  return (
    <ListRow
      {...row}
      title={unbroken(headlineOf(main))}
      detail={unbroken(lines.join('\n'))}
      {...(main.status === 'planned'
        ? {controls: menu}
        : {trailing: <SessionPill session={main} />})}
    />
  );
}

const styles = StyleSheet.create({
  date: {
    minWidth: 42,
    marginLeft: -space.xs,
    padding: space.xs,
    alignItems: 'center',
    borderRadius: radius.small,
  },
  today: {backgroundColor: colors.navy},
  rest: {paddingHorizontal: space.m, marginVertical: -space.xs},
  race: {backgroundColor: colors.paleAmber},
});
