import {z} from 'zod';
import {daysBetween} from '../calendar';
import {EFFORTS} from '../track/bestEfforts';
import {encodedRouteSchema} from '../track/routeCodec';
import {ACTIVITIES} from '../workout/activity';
import {defineEndpoint} from './endpoint';
import {
  dateField,
  idField,
  idParams,
  momentField,
  requiredTextField,
  textField,
  timeZoneField,
} from './fields';
import {pageOf, pageQuery} from './paging';

export const TITLE_LIMIT = 100;
export const NOTES_LIMIT = 2000;
// Generous, because a recording may lie paused and forgotten for weeks.
export const LONGEST_WORKOUT_S = 366 * 24 * 3600;
export const TOO_LONG = 'A workout must finish within a year of its start.';
export const FARTHEST_WORKOUT_M = 5_000_000;
const LONGEST_RANGE_DAYS = 400;

const typeField = z.enum(ACTIVITIES);
const secondsField = z.number().min(0).max(LONGEST_WORKOUT_S, TOO_LONG);
const metresField = z
  .number()
  .min(0)
  .max(FARTHEST_WORKOUT_M, 'A workout can cover up to 5,000 km.');
const heartRateField = z.number().min(1).max(300);
const stepCountField = z.int().min(0).max(10_000_000);
const effortField = z.int().min(1).max(10);
export const titleField = textField('The title', TITLE_LIMIT);
const notesField = textField('The notes', NOTES_LIMIT);

const exerciseSchema = z.object({name: z.string(), done: z.boolean()});
const stepsSchema = z.object({walk: stepCountField, run: stepCountField});

export const bestEffortSchema = z.object({
  effort: z.enum(EFFORTS),
  distanceM: z.number(),
  elapsedS: z.number(),
});

export type Exercise = z.output<typeof exerciseSchema>;

/** What lists, totals and plans need of a workout. */
export const summarySchema = z.object({
  id: z.string(),
  type: typeField,
  title: z.string(),
  startAt: z.string(),
  /** The calendar date where and when it started. */
  date: z.string(),
  source: z.enum(['phone', 'watch', 'import']),
  durationS: z.number(),
  movingS: z.number(),
  distanceM: z.number().nullable(),
  distanceEstimated: z.boolean(),
  effort: z.number().nullable(),
});

export type WorkoutSummary = z.output<typeof summarySchema>;

export const workoutSchema = summarySchema.extend({
  userId: z.string(),
  externalId: z.string().nullable(),
  deviceId: z.string().nullable(),
  timeZone: z.string(),
  consoleDistanceM: z.number().nullable(),
  elevGainM: z.number().nullable(),
  avgHr: z.number().nullable(),
  maxHr: z.number().nullable(),
  /** False while the title is ours or a file's, not the athlete's. */
  titleEdited: z.boolean(),
  notes: z.string(),
  exercises: z.array(exerciseSchema),
  steps: stepsSchema.nullable(),
  /** Only outdoor runs have any. */
  bestEfforts: z.array(bestEffortSchema),
  /** Changes whenever the route does; null without one. */
  routeId: z.string().nullable(),
});

export type Workout = z.output<typeof workoutSchema>;

const detailSchema = workoutSchema.extend({
  /** Seconds in each zone, by the athlete's present maximum heart rate. */
  hrZonesS: z.array(z.number()).nullable(),
  /** Cut in the athlete's present units. */
  splits: z.array(
    z.object({
      index: z.number(),
      distanceM: z.number(),
      durationS: z.number(),
      avgHr: z.number().nullable(),
    }),
  ),
});

/** Past the tier's history window, a list names a workout but gives no figures. */
const listedSchema = z.discriminatedUnion('locked', [
  summarySchema.extend({locked: z.literal(false)}),
  summarySchema
    .pick({id: true, type: true, title: true, startAt: true, date: true})
    .extend({locked: z.literal(true)}),
]);

export type ListedWorkout = z.output<typeof listedSchema>;

export const uploadSchema = z.object({
  id: idField,
  type: typeField,
  startAt: momentField,
  timeZone: timeZoneField,
  /** From start to finish, pauses included. */
  durationS: secondsField,
  movingS: secondsField,
  /** Two recordings from one device are never merged. */
  deviceId: requiredTextField('The device id', 100).nullish(),
  distanceM: metresField.nullish(),
  distanceEstimated: z.boolean().optional(),
  consoleDistanceM: metresField.positive().nullish(),
  /** This and the heart rates are read from the route when left out. */
  elevGainM: metresField.nullish(),
  avgHr: heartRateField.nullish(),
  maxHr: heartRateField.nullish(),
  effort: effortField.nullish(),
  /** Left out, it follows the type and hour, as in "Morning run". */
  title: titleField.optional(),
  notes: notesField.optional(),
  exercises: z
    .array(exerciseSchema.extend({name: requiredTextField('An exercise', 100)}))
    .max(100)
    .optional(),
  steps: stepsSchema.nullish(),
  route: encodedRouteSchema.nullish(),
  /** Typed in, not recorded, so it is wanted even if its like was deleted. */
  byHand: z.boolean().optional(),
});

export type WorkoutUpload = z.output<typeof uploadSchema>;

const editSchema = z
  .object({
    /** An edit whose id was seen before is not applied again. */
    editId: idField,
    /** Empty returns to the default title. */
    title: titleField,
    notes: notesField,
    effort: effortField.nullable(),
    type: typeField,
    consoleDistanceM: metresField.positive(),
    /** The part to keep. */
    trim: z
      .object({fromAt: momentField, toAt: momentField})
      .refine(
        ({fromAt, toAt}) => Date.parse(fromAt) < Date.parse(toAt),
        'The part to keep must end after it starts.',
      ),
  })
  .partial();

export type WorkoutEdit = z.output<typeof editSchema>;

export const uploadWorkout = defineEndpoint({
  method: 'POST',
  path: '/workouts',
  summary: 'Store a finished workout; repeating the call changes nothing',
  access: ['app', 'watch'],
  body: uploadSchema,
  response: z.object({
    outcome: z.enum(['imported', 'merged', 'duplicate', 'deleted']),
    /** The workout that now holds the recording; null once deleted. */
    workoutId: z.string().nullable(),
  }),
});

export const editWorkout = defineEndpoint({
  method: 'PATCH',
  path: '/workouts/:id',
  summary: 'Change title, notes, effort, type or console distance, or trim',
  access: ['app'],
  params: idParams,
  body: editSchema,
});

export const deleteWorkout = defineEndpoint({
  method: 'DELETE',
  path: '/workouts/:id',
  summary: 'Delete a workout for good, locked or not',
  access: ['app'],
  params: idParams,
});

export const listWorkouts = defineEndpoint({
  method: 'GET',
  path: '/workouts',
  summary: 'History, newest first',
  access: ['app'],
  query: pageQuery.extend({type: typeField.optional()}),
  response: pageOf(listedSchema),
});

export const listWorkoutsBetween = defineEndpoint({
  method: 'GET',
  path: '/workouts/by-date',
  summary: 'Every workout from one local date to another, oldest first',
  access: ['app'],
  query: z
    .object({from: dateField, to: dateField})
    .refine(
      ({from, to}) => daysBetween(from, to) < LONGEST_RANGE_DAYS,
      `Ask for up to ${LONGEST_RANGE_DAYS} days at a time.`,
    ),
  response: z.object({items: z.array(listedSchema)}),
});

export const getWorkout = defineEndpoint({
  method: 'GET',
  path: '/workouts/:id',
  summary: 'One workout with its splits and heart-rate zones',
  access: ['app'],
  params: idParams,
  response: detailSchema,
});

export const getWorkoutRoute = defineEndpoint({
  method: 'GET',
  path: '/workouts/:id/route',
  summary: "A workout's points, with heart rate and pauses",
  access: ['app'],
  params: idParams,
  response: z.object({route: encodedRouteSchema.nullable()}),
});
