import {useNavigation} from '@react-navigation/native';
import type {Plan} from '@stridekin/core/plan/types';
import type {ReactNode} from 'react';
import {usePlan} from '../../api/plan';
import {EmptyState} from '../../components/EmptyState';
import {NotLoaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';

function NoGoal() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="bullseye"
      title="No goal yet"
      message="Choose one, from a daily walk to a marathon, and get a plan that fits your week."
      action={{
        label: 'Set a goal',
        onPress: () => navigation.navigate('ChangeGoal'),
      }}
    />
  );
}

interface WithPlanProps {
  /** For children that are a whole screen: the title to show in their place. */
  title?: string;
  children(plan: Plan): ReactNode;
}

/** Shows its children once there is a plan, and until then the way to one. */
export function WithPlan({title, children}: WithPlanProps) {
  const {data: plan, ...read} = usePlan();
  if (plan) {
    return children(plan);
  }
  const absence = plan === null ? <NoGoal /> : <NotLoaded {...read} />;
  return title ? <Screen title={title}>{absence}</Screen> : absence;
}
