import {addDays} from '@stridekin/core/calendar';
import {between} from '@stridekin/core/plan/sessions';
import {
  TIP_LOOK_BACK_DAYS,
  type Circumstances,
} from '@stridekin/core/tips/situations';
import {usePlan} from '../../../api/plan';
import {useWorkoutList} from '../../../api/workouts';
import {useToday} from '../../../hooks/useTime';

/** What tips are chosen by. Offline, it makes do with what the device has. */
export function useCircumstances(): Circumstances | undefined {
  const today = useToday();
  const {data: plan, error} = usePlan();
  const history = useWorkoutList().data ?? [];
  if (plan === undefined && !error) {
    return undefined;
  }
  const known: Circumstances['workouts'] =
    plan?.workouts ?? history.flatMap(each => (each.locked ? [] : each));
  const from = addDays(today, 1 - TIP_LOOK_BACK_DAYS);
  return {today, plan: plan ?? null, workouts: between(known, from, today)};
}
