import {scoreCheckIn, type CheckInAnswers} from '../readiness/score';
import {planOn} from './adapt/advance';
import {applyCheckIn} from './adapt/checkIn';
import {clearInjury} from './adapt/injury';
import {applyGoal, goalProblem} from './adapt/newGoal';
import {applyEdit, editProblem, type PlanEdit} from './edits';
import {withProgressAt} from './progress';
import type {Goal, Occasion, Plan, RaceResult} from './types';

/** Everything that an athlete can do to a plan. */
export type PlanChange =
  | PlanEdit
  | {type: 'clear_injury'}
  | {type: 'goal'; goal: Goal}
  | {type: 'check_in'; answers: CheckInAnswers}
  | {type: 'race'; race: RaceResult};

/** The plan as the athlete saw it when making a change. */
function planAt(plan: Plan, occasion: Occasion): Plan {
  return withProgressAt(planOn(plan, occasion.date), occasion);
}

function withRace(plan: Plan, race: RaceResult): Plan {
  const achieved = race.date === plan.goal.targetDate;
  return {
    ...plan,
    goal: achieved ? {...plan.goal, status: 'achieved'} : plan.goal,
    race,
  };
}

/** Why the change cannot be made, as a sentence; undefined when it can. */
export function changeProblem(
  stored: Plan | null,
  change: PlanChange,
  occasion: Occasion,
): string | undefined {
  const plan = stored && planAt(stored, occasion);
  if (change.type === 'goal') {
    return goalProblem(plan, change.goal, occasion.date);
  }
  return plan && 'sessionId' in change
    ? editProblem(plan, change, occasion.date)
    : undefined;
}

/**
 * The server applies each change with this, and the app lays the same function
 * over its copy while a change waits to be sent. A repeat changes nothing.
 * Read the result through `planOn`.
 */
export function applyChange(
  stored: Plan | null,
  change: PlanChange,
  occasion: Occasion,
): Plan | null {
  const plan = stored && planAt(stored, occasion);
  if (change.type === 'goal') {
    const {goal} = change;
    const moot =
      plan?.goalId === goal.id || goalProblem(plan, goal, occasion.date);
    return moot ? plan : applyGoal(plan, goal, occasion);
  }
  if (!plan) {
    return null;
  }
  switch (change.type) {
    case 'check_in':
      return applyCheckIn(
        plan,
        scoreCheckIn(change.answers, plan),
        occasion.at,
      );
    case 'clear_injury':
      return clearInjury(plan, occasion);
    case 'race':
      return withRace(plan, change.race);
    default:
      return applyEdit(plan, change, occasion.date);
  }
}
