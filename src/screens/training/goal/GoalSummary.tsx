import {useNavigation} from '@react-navigation/native';
import {daysBetween, type LocalDate} from '@stridekin/core/calendar';
import {
  formatForecast,
  OUTLOOK_NAMES,
  outlookOf,
} from '@stridekin/core/fitness/outlook';
import {goalName} from '@stridekin/core/plan/goals';
import type {Plan} from '@stridekin/core/plan/types';
import {isRaceOver} from '@stridekin/core/plan/weeks';
import {goalLine} from '@stridekin/core/plan/wording';
import {plural} from '@stridekin/core/text';
import type {Units} from '@stridekin/core/units';
import {usePlan} from '../../../api/plan';
import {ListRow} from '../../../components/ListRow';
import {StatTile} from '../../../components/StatTile';
import {unbroken} from '../../../components/unbroken';
import {useAthlete} from '../../../contexts/AthleteContext';
import {useToday} from '../../../hooks/useTime';
import {cardSurface} from '../../../theme';

export const OUTLOOK_ICONS = {
  on_track: {icon: 'bullseye', iconColor: 'green'},
  behind: {icon: 'hourglass-half', iconColor: 'rust'},
  not_ready: {icon: 'exclamation-triangle', iconColor: 'rust'},
} as const;

function standingOf(plan: Plan, today: LocalDate, units: Units) {
  const {goal} = plan;
  const name = goalName(goal, units);
  if (isRaceOver(plan, today)) {
    const verdict = goal.status === 'achieved' ? 'Achieved' : 'Plan finished';
    return {icon: 'medal', verdict, detail: name} as const;
  }
  const {status, forecast} = outlookOf(plan, today);
  const days = goal.targetDate ? daysBetween(today, goal.targetDate) : 0;
  const countdown = days > 0 ? `${plural(days, 'day')} to go` : name;
  return {
    ...OUTLOOK_ICONS[status],
    verdict: OUTLOOK_NAMES[status],
    detail: forecast ? `${name} in ${formatForecast(forecast)}` : countdown,
  };
}

/** "5K on 28 March · week 3 of 8", for under a title. */
export function useGoalLine(): string | undefined {
  const plan = usePlan().data;
  const {units} = useAthlete();
  const today = useToday();
  return plan ? unbroken(goalLine(plan, today, units)) : undefined;
}

/** One of Home's pair of tiles. */
export function GoalTile({plan}: {plan: Plan | null}) {
  const {navigate} = useNavigation();
  const {units} = useAthlete();
  const today = useToday();
  if (!plan) {
    return (
      <StatTile
        icon="bullseye"
        value="Set a goal"
        label="Walk, run or race"
        onPress={() => navigate('ChangeGoal')}
      />
    );
  }
  const {verdict, detail, ...icon} = standingOf(plan, today, units);
  return (
    <StatTile
      {...icon}
      value={verdict}
      label={detail}
      onPress={() => navigate('Goal')}
    />
  );
}

export function GoalRow({plan}: {plan: Plan}) {
  const {navigate} = useNavigation();
  const {verdict, ...row} = standingOf(plan, useToday(), useAthlete().units);
  return (
    <ListRow
      {...row}
      title={`Your goal: ${verdict.toLowerCase()}`}
      onPress={() => navigate('Goal')}
      style={cardSurface}
    />
  );
}
