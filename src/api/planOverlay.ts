import type {LocalDate} from '@stridekin/core/calendar';
import {planOn} from '@stridekin/core/plan/adapt/advance';
import {applyChange, type PlanChange} from '@stridekin/core/plan/changes';
import type {Occasion, Plan} from '@stridekin/core/plan/types';
import {stateOf, type Write} from '../tasks/outbox/writes';
import {outcomeOf} from './workoutOverlay';

declare module '../tasks/outbox/writes' {
  interface WriteOptions {
    /** What the write does to the plan, to be shown until the server has it. */
    planChange?: {change: PlanChange; occasion: Occasion};
  }
}

function withUnsyncedWorkouts(plan: Plan, writes: Write[]): Plan {
  const unsynced = outcomeOf(writes);
  const workouts = plan.workouts
    .filter(workout => !unsynced.touches(workout.id))
    .concat(unsynced.workouts)
    .sort((a, b) => Date.parse(a.date) - Date.parse(b.date));
  return {...plan, workouts};
}

/** The plan as it will be once the writes are in. */
export function planAfter(
  writes: Write[],
  stored: Plan | null,
  today: LocalDate,
): Plan | null {
  let plan = stored && withUnsyncedWorkouts(stored, writes);
  for (const write of writes) {
    if (write.planChange && stateOf(write) !== 'parked') {
      const {change, occasion} = write.planChange;
      const changed = applyChange(plan, change, occasion);
      // A first plan knows nothing yet of what this phone has recorded.
      plan = changed && !plan ? withUnsyncedWorkouts(changed, writes) : changed;
    }
  }
  return plan && planOn(plan, today);
}
