import {SESSION_KINDS} from '@stridekin/core/plan/kinds';
import type {
  Plan,
  PlannedSession,
  PlanWorkout,
} from '@stridekin/core/plan/types';

// Parsing is the main cost of a read, so what can be derived is not stored.
type Derived = 'planId' | 'type' | 'intensity' | 'status' | 'workoutId';

export interface StoredPlan extends Omit<Plan, 'sessions' | 'workouts'> {
  /** Only a session that an earlier plan left behind names its plan. */
  sessions: (Omit<PlannedSession, Derived> & {planId?: string})[];
  workouts?: never;
}

export function toStored(plan: Plan): StoredPlan {
  const sessions = plan.sessions.map(session => ({
    ...session,
    planId: session.planId === plan.id ? undefined : session.planId,
    type: undefined,
    intensity: undefined,
    status: undefined,
    workoutId: undefined,
  }));
  return {...plan, sessions, workouts: undefined};
}

/** Statuses are filled in by `planOn`, through which every plan is read. */
export function fromStored(stored: StoredPlan, workouts: PlanWorkout[]): Plan {
  const sessions = stored.sessions.map((session): PlannedSession => ({
    planId: stored.id,
    type: SESSION_KINDS[session.kind].type,
    intensity: SESSION_KINDS[session.kind].intensity,
    status: 'planned',
    workoutId: null,
    ...session,
  }));
  return {...stored, sessions, workouts};
}
