import {z} from 'zod';
import {SESSION_KINDS} from './kinds';
import {
  planSchema,
  sessionSchema,
  type Plan,
  type PlannedSession,
} from './types';

// Parsing is the main cost of a read, so what can be derived is not stored.
const storedSessionSchema = sessionSchema
  .omit({type: true, intensity: true, status: true, workoutId: true})
  // Only a session that an earlier plan left behind names its plan.
  .partial({planId: true});

const storedPlanSchema = planSchema
  .omit({workouts: true})
  .extend({sessions: z.array(storedSessionSchema)});
export type StoredPlan = z.output<typeof storedPlanSchema> & {workouts?: never};

/** All that any day's plan is worked out from. */
export const planSourcesSchema = z.object({
  plan: storedPlanSchema,
  workouts: planSchema.shape.workouts,
});
export type PlanSources = z.output<typeof planSourcesSchema>;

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
export function fromSources({plan: stored, workouts}: PlanSources): Plan {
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
