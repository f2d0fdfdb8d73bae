import {useNavigation} from '@react-navigation/native';
import {
  addDays,
  datesFrom,
  daysBetween,
  type LocalDate,
} from '@stridekin/core/calendar';
import {formatDate, formatRelativeDay} from '@stridekin/core/dateText';
import {
  canBeEased,
  editProblem,
  editWarnings,
  FARTHEST_SWAP_DAYS,
  wasEased,
  type PlanEdit,
} from '@stridekin/core/plan/edits';
import {between, isOpen, REST} from '@stridekin/core/plan/sessions';
import type {Plan, PlannedSession} from '@stridekin/core/plan/types';
import {weekOn} from '@stridekin/core/plan/weeks';
import {nameWithDay, titleOf} from '@stridekin/core/plan/wording';
import {usePlanWrites} from '../../../api/planWrites';
import type {Action} from '../../../components/Button';
import type {IconName} from '../../../components/Icon';
import {useDialogs} from '../../../contexts/DialogContext';
import {useNotice} from '../../../contexts/NoticeContext';
import {useToday} from '../../../hooks/useTime';

type SessionAction = Action & {icon: IconName};

const swapOf = ({id}: PlannedSession, toDate: LocalDate): PlanEdit => ({
  type: 'swap',
  sessionId: id,
  toDate,
});

/** The rest of the session's week, and the two days on either side of it. */
function swapDates(plan: Plan, session: PlannedSession, today: LocalDate) {
  const earliest = addDays(session.date, -FARTHEST_SWAP_DAYS);
  return datesFrom(earliest, FARTHEST_SWAP_DAYS * 2 + 1).filter(date => {
    const apart = Math.abs(daysBetween(session.date, date));
    const isNear =
      apart <= 2 || weekOn(plan, date) === weekOn(plan, session.date);
    return (
      apart > 0 && isNear && !editProblem(plan, swapOf(session, date), today)
    );
  });
}

/** Gives what the athlete can do to a session, other than start it. */
export function useSessionActions(plan: Plan) {
  const navigation = useNavigation();
  const today = useToday();
  const {edit} = usePlanWrites();
  const {confirm, showMenu} = useDialogs();
  const showNotice = useNotice();

  async function swap(session: PlannedSession, toDate: LocalDate) {
    const warnings = editWarnings(plan, swapOf(session, toDate), today);
    const isWanted =
      warnings.length === 0 ||
      (await confirm({
        title: 'Before you swap',
        message: warnings.join(' '),
        confirmLabel: 'Swap anyway',
      }));
    if (isWanted) {
      await edit(swapOf(session, toDate));
      showNotice(
        `${titleOf(session)} moved to ${formatDate(toDate, 'weekdayLong')}.`,
      );
    }
  }

  function chooseDay(session: PlannedSession) {
    const items = swapDates(plan, session, today).map(date => ({
      label: `${formatRelativeDay(date, today)} · ${titleOf(between(plan.sessions, date)[0] ?? REST)}`,
      onPress: () => swap(session, date),
    }));
    showMenu({
      title: `Swap ${nameWithDay(session)}`,
      message:
        items.length > 0
          ? 'With which day?'
          : 'No day near it is free to swap.',
      items,
    });
  }

  return (session: PlannedSession): SessionAction[] => {
    const apply = (type: 'skip' | 'ease' | 'restore') => () =>
      edit({type, sessionId: session.id});
    const {type: activity, date, targetMin: minutes} = session;
    if (activity === 'rest' || session.status === 'done') {
      return [];
    }
    const actions: (SessionAction | false)[] = [
      isOpen(session) &&
        !plan.injury && {
          label: 'Swap days',
          icon: 'exchange-alt',
          onPress: () => chooseDay(session),
        },
      canBeEased(session) && {
        label: 'Make it easier',
        icon: 'feather-alt',
        onPress: apply('ease'),
      },
      isOpen(session) && {
        label: 'Skip',
        icon: 'forward',
        onPress: apply('skip'),
      },
      date >= today &&
        (session.waived || wasEased(session)) && {
          label: 'Restore',
          icon: 'undo',
          onPress: apply('restore'),
        },
      date <= today && {
        label: 'I did this',
        icon: 'check',
        onPress: () =>
          navigation.navigate('AddWorkout', {type: activity, date, minutes}),
      },
    ];
    return actions.filter(action => action !== false);
  };
}
