import {z} from 'zod';
import {WEEKDAYS} from '../calendar';
import {raceTimeProblem} from '../fitness/vdot';
import {FEWEST_WEEKLY_MIN, isRaceType, MOST_DAILY_MIN} from '../plan/goals';
import {planSourcesSchema} from '../plan/stored';
import {
  checkInSchema,
  GOAL_TYPES,
  planSchema,
  sessionSchema,
} from '../plan/types';
import {defineEndpoint} from './endpoint';
import {
  dateField,
  idField,
  momentField,
  textField,
  timeZoneField,
} from './fields';
import {listWorkoutsBetween} from './workouts';

const MOST_WEEKLY_MIN = 7 * MOST_DAILY_MIN;

const WEEKLY_RANGE = `Weekly minutes must be a whole number from ${FEWEST_WEEKLY_MIN} to ${MOST_WEEKLY_MIN}.`;
const DISTANCE_RANGE = 'A race must be from 1 to 100 km (0.7 to 62 miles).';

export const weeklyMinutesField = z
  .int(WEEKLY_RANGE)
  .min(FEWEST_WEEKLY_MIN, WEEKLY_RANGE)
  .max(MOST_WEEKLY_MIN, WEEKLY_RANGE);

export const raceDistanceField = z
  .number(DISTANCE_RANGE)
  .min(1000, DISTANCE_RANGE)
  .max(100_000, DISTANCE_RANGE)
  .overwrite(Math.round);

function ratingField(name: string) {
  const message = `Rate your ${name} from 1 to 5.`;
  return z.int(message).min(1, message).max(5, message);
}

/** A write that waited in the outbox says when the athlete made it. */
const madeAt = momentField.optional();

const goalBody = z
  .object({
    id: idField,
    type: z.enum(GOAL_TYPES),
    targetDate: dateField.nullish(),
    raceDistanceM: raceDistanceField.nullish(),
    baselineWeeklyMin: weeklyMinutesField,
    daysAvailable: z
      .array(z.literal(WEEKDAYS, 'Days run from 1 (Monday) to 7 (Sunday).'))
      .max(50),
    newToRunning: z.boolean().optional(),
    timeZone: timeZoneField,
    madeAt,
  })
  .refine(
    goal => !isRaceType(goal.type) || goal.targetDate,
    'A race needs a date.',
  )
  .refine(
    goal => goal.type !== 'race_other' || goal.raceDistanceM,
    'Give the distance of your race.',
  );

const checkInBody = z.object({
  id: idField,
  date: dateField,
  sleep: ratingField('sleep'),
  soreness: ratingField('soreness'),
  injured: z.boolean(),
  injuryArea: textField('The injured area', 60).nullish(),
  madeAt,
});

const editBase = z.object({id: idField, madeAt});
const sessionId = z.string().max(100);

const editBody = z.discriminatedUnion('type', [
  editBase.extend({type: z.enum(['skip', 'ease', 'restore']), sessionId}),
  editBase.extend({type: z.literal('swap'), sessionId, toDate: dateField}),
  editBase.extend({type: z.literal('clear_injury')}),
]);

const raceBody = z
  .object({
    id: idField,
    date: dateField,
    distanceM: raceDistanceField,
    elapsedS: z.int().min(1).max(1_000_000),
    madeAt,
  })
  .superRefine(({distanceM, elapsedS}, context) => {
    const message = raceTimeProblem(distanceM, elapsedS);
    if (message) {
      context.addIssue({code: 'custom', message});
    }
  });

export type GoalRequest = z.output<typeof goalBody>;

export const setGoal = defineEndpoint({
  method: 'POST',
  path: '/goals',
  summary: 'Set or change the goal and build its plan; past sessions are kept',
  access: ['app'],
  body: goalBody,
  response: planSchema,
});

export const getPlan = defineEndpoint({
  method: 'GET',
  path: '/plan',
  summary: 'The plan as of today, from six weeks back; 404 when there is none',
  access: ['app'],
  response: planSchema,
});

export const getPlanSources = defineEndpoint({
  method: 'GET',
  path: '/plan/sources',
  summary:
    'The stored plan and its workouts, from which the app works out each day',
  access: ['app'],
  response: planSourcesSchema,
});

export const listPastSessions = defineEndpoint({
  method: 'GET',
  path: '/plan/archive',
  summary: 'Sessions from before the date that the plan keeps them from',
  access: ['app'],
  query: listWorkoutsBetween.query,
  response: z.object({items: z.array(sessionSchema)}),
});

export const editPlan = defineEndpoint({
  method: 'POST',
  path: '/plan/edits',
  summary: 'Skip, ease, restore or swap a session, or clear an injury',
  access: ['app'],
  body: editBody,
});

export const saveCheckIn = defineEndpoint({
  method: 'POST',
  path: '/check-ins',
  summary: 'Score a day and adapt the plan; a second one that day replaces it',
  access: ['app'],
  body: checkInBody,
  response: checkInSchema,
});

export const saveRace = defineEndpoint({
  method: 'POST',
  path: '/races',
  summary: 'Record a race time, which sets paces and may achieve the goal',
  access: ['app'],
  body: raceBody,
});
