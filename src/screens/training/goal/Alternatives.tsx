import {formatDate} from '@stridekin/core/dateText';
import {
  alternativesTo,
  goalFromToday,
} from '@stridekin/core/fitness/alternatives';
import {GOAL_NAMES} from '@stridekin/core/plan/goals';
import type {Goal, Plan} from '@stridekin/core/plan/types';
import {useMemo} from 'react';
import {Banner} from '../../../components/Banner';
import {ListRow} from '../../../components/ListRow';
import {useToday} from '../../../hooks/useTime';

interface AlternativesProps {
  plan: Plan;
  onChoose(goal: Goal, title: string): unknown;
}

/** A later date and a shorter race, for a goal that is out of reach. */
export function Alternatives({plan, onChoose}: AlternativesProps) {
  const today = useToday();
  const goals = useMemo(
    () => alternativesTo(goalFromToday(plan, today), today),
    [plan, today],
  );
  if (goals.length === 0) {
    return <Banner message="Build up with a shorter race first." />;
  }
  return goals.map(goal => {
    const isLater = goal.type === plan.goal.type;
    const title = isLater
      ? `Move it to ${formatDate(goal.targetDate ?? today, 'withYear')}`
      : `${GOAL_NAMES[goal.type]} instead`;
    return (
      <ListRow
        key={title}
        icon={isLater ? 'calendar-plus' : 'flag-checkered'}
        title={title}
        detail={
          isLater
            ? 'That leaves time to build up.'
            : 'You can be ready for that on the same day.'
        }
        onPress={() => onChoose(goal, title)}
      />
    );
  });
}
